// The offer that a seller has chosen by text. It waits on the listing until staff act on it.
import { expiryOf } from '@dealer-car-buying/rules/lifecycle';
import * as Listing from '../../models/Listing.js';
import { announceToStaff } from '../notifications/announce.js';
import { recordEvent } from '../recordEvent.js';

/** The values that clear a listing's waiting choice. */
export const withoutChoice = ({ closesAt }) => ({
  choiceOfferNumber: null,
  choiceAt: null,
  choiceMessageId: null,
  expiresAt: closesAt,
});

/** Holds a choice on a listing that the caller has locked, in place of any earlier one. */
export async function holdChoice(tx, listing, { offerNumber, at, messageId }) {
  await Listing.update(tx.db, listing.id, {
    choiceOfferNumber: offerNumber,
    choiceAt: at,
    choiceMessageId: messageId,
    expiresAt: expiryOf({ closesAt: listing.closesAt, choiceAt: at }),
  });
  await recordEvent(tx, null, 'choice_received', { listingId: listing.id, offerNumber });
  await announceToStaff(tx, 'choice_waiting', listing);
}
