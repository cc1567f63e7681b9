// Sorts a seller's listings by how far along they are.
import { hasEnded, statusAt } from '@dealer-car-buying/rules/lifecycle';
import { idsOf } from '../../utils/idsOf.js';

/** Whether a listing is a draft, verified or open, and not yet past its expiry. */
export const isUnderWay = ({ clock }, listing) => !hasEnded(statusAt(listing, clock.now()));

/** The listings stored as open, which are the ones locked while a text is read. */
export const openIdsOf = (listings) => idsOf(listings.filter(({ status }) => status === 'open'));
