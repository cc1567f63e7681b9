// Records expiry and tells people. Reads and writes treat a listing as expired without waiting.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import * as Listing from '../../models/Listing.js';
import { recordEvent } from '../recordEvent.js';
import { mayHoldChoice } from '../sellers/mayHoldChoice.js';
import { endListing } from './endListing.js';
import { lockListing } from './lockListing.js';

const BATCH_SIZE = 50;

/** Resolves to whether it expired the listing. */
export async function expireIfDue(tx, id) {
  const listing = await lockListing(tx, id);
  const isDue = listing.status === 'open' && statusAt(listing, tx.clock.now()) === 'expired';
  if (!isDue || (await mayHoldChoice(tx, listing))) return false;
  await recordEvent(tx, null, 'expired', { listingId: id });
  await endListing(tx, listing, { status: 'expired' });
  return true;
}

export async function expireDueListings(context) {
  let hasExpiredAny = false;
  for (const { id } of await Listing.listDueToExpire(context.db, context.clock.now(), BATCH_SIZE)) {
    if (await context.transact((tx) => expireIfDue(tx, id))) hasExpiredAny = true;
  }
  return hasExpiredAny;
}
