// The offer that a seller has chosen by text. It waits on the listing until staff act on it.
import { HELD_EXPIRY, expiryOf } from '@dealer-car-buying/rules/lifecycle';
import * as Listing from '../../models/Listing.js';
import { announceToStaff } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';

/** The listing's expiry with this choice, or none. Under a restore's hold it does not change. */
const expiryWith = ({ closesAt, expiresAt }, choiceAt) =>
  expiresAt === HELD_EXPIRY ? expiresAt : expiryOf({ closesAt, choiceAt });

/** The values that clear a listing's waiting choice. */
export const withoutChoice = (listing) => ({
  choiceOfferNumber: null,
  choiceAt: null,
  choiceMessageId: null,
  expiresAt: expiryWith(listing, null),
});

/** Holds a choice on a listing that the caller has locked, in place of any earlier one. */
export async function holdChoice(tx, listing, { offerNumber, at, messageId }) {
  await Listing.update(tx.db, listing.id, {
    choiceOfferNumber: offerNumber,
    choiceAt: at,
    choiceMessageId: messageId,
    expiresAt: expiryWith(listing, at),
  });
  await recordEvent(tx, null, 'choice_received', { listingId: listing.id, offerNumber });
  await announceToStaff(tx, 'choice_waiting', listing);
}
