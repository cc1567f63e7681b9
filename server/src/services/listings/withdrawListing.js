// Takes a listing off the market, because its seller has cancelled or so that it can be corrected.
import { formatCount } from '@dealer-car-buying/rules/formats';
import * as Listing from '../../models/Listing.js';
import { requireSeen } from '../../utils/errors.js';
import { recordEvent } from '../recordEvent.js';
import { requireDecisionSeen } from './decision.js';
import { endListing } from './endListing.js';
import { lockListingFor } from './lockListing.js';

/** Withdraws inside the caller's transaction. `toCorrect` means that the car is to be relisted. */
export async function withdraw(tx, member, id, { reason, toCorrect, ...seen }) {
  const listing = await lockListingFor(tx, id, toCorrect ? 'correct' : 'withdraw');
  await requireDecisionSeen(tx, listing, seen.decisionVersion);
  const offers = formatCount(listing.quoteCount, 'offer');
  requireSeen(seen.quoteCount, listing.quoteCount, `This listing now has ${offers}. Check first`);
  if (toCorrect) await Listing.update(tx.db, id, { withdrawnToCorrect: 1 });
  await recordEvent(tx, member, 'withdrawn', { listingId: id, reason, toCorrect });
  await endListing(tx, listing, { status: 'withdrawn' });
}

export const withdrawListing = (context, member, id, input) =>
  context.transact((tx) => withdraw(tx, member, id, input));
