// Records expiry and tells people. Reads and writes treat a listing as expired without waiting.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import * as Listing from '../../models/Listing.js';
import { workThrough } from '../../utils/workThrough.js';
import { recordEvent } from '../recordEvent.js';
import { endListing } from './endListing.js';
import { lockListing } from './lockListing.js';

// Enough that listings which cannot expire yet never fill a batch and starve the rest.
const BATCH_SIZE = 1000;

/** Resolves to whether it expired the listing. */
export async function expireIfDue(tx, id) {
  const listing = await lockListing(tx, id);
  const isDue = listing.status === 'open' && statusAt(listing, tx.clock.now()) === 'expired';
  if (!isDue || (await tx.sellerNews.mayChoiceBeOnItsWay(tx, listing))) return false;
  await recordEvent(tx, null, 'expired', { listingId: id });
  await endListing(tx, listing, { status: 'expired' });
  return true;
}

export async function expireDueListings(context) {
  const due = await Listing.listDueToExpire(context.db, context.clock.now(), BATCH_SIZE);
  const expired = await workThrough(due, ({ id }) => context.transact((tx) => expireIfDue(tx, id)));
  return expired.includes(true);
}
