// Clears the routings of listings that have ended. New and the badge leave those out meanwhile, so
// that no acceptance has to wait for a thousand rows to change.
import * as Listing from '../../models/Listing.js';
import * as Routing from '../../models/Routing.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from './lockListing.js';

const LISTINGS_PER_RUN = 20;
// Each is on a page of its own, and on SQLite every call waits for the step that is under way.
const ROUTINGS_PER_STEP = 40;

async function clearSome(tx, id) {
  await lockListing(tx, id);
  const clearedCount = await Routing.stopWaitingOfSome(tx.db, id, ROUTINGS_PER_STEP);
  if (clearedCount < ROUTINGS_PER_STEP) await Listing.update(tx.db, id, { leavingNew: 0 });
}

export async function clearEndedFromNew(context) {
  const ended = await Listing.listLeavingNew(context.db, LISTINGS_PER_RUN);
  await workThrough(ended, ({ id }) => context.transact((tx) => clearSome(tx, id)));
  return ended.length > 0;
}
