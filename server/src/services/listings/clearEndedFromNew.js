// Clears the routings of listings that have ended. New and the badge leave those out meanwhile, so
// that no acceptance has to wait for a thousand rows to change.
import * as Listing from '../../models/Listing.js';
import * as Routing from '../../models/Routing.js';
import { lockListing } from './lockListing.js';

const BATCH_SIZE = 100;

export async function clearEndedFromNew(context) {
  const listing = await Listing.findLeavingNew(context.db);
  if (!listing) return false;
  await context.transact(async (tx) => {
    await lockListing(tx, listing.id);
    const clearedCount = await Routing.stopWaitingOfSome(tx.db, listing.id, BATCH_SIZE);
    if (clearedCount < BATCH_SIZE) await Listing.update(tx.db, listing.id, { leavingNew: 0 });
  });
  return true;
}
