// Drops a long-closed listing's routing and read marks, which would otherwise outgrow all else.
import * as Listing from '../../models/Listing.js';
import * as ListingRead from '../../models/ListingRead.js';
import * as Reach from '../../models/Reach.js';
import * as Routing from '../../models/Routing.js';
import { workThrough } from '../../utils/workThrough.js';

const BATCH_SIZE = 50;
// Each read mark is on a page of its own, so a thousand at once would hold up other requests.
const READS_PER_STEP = 100;

async function forgetSome({ db }, id) {
  const listing = await Listing.lock(db, id);
  if (!listing.forgetRoutingAt) return;
  if (!listing.finalReach) {
    await Listing.update(db, id, { finalReach: JSON.stringify(await Reach.measure(db, id)) });
  }
  if ((await ListingRead.removeSomeOfListing(db, id, READS_PER_STEP)) === READS_PER_STEP) return;
  await Routing.removeOfListing(db, id);
  await Listing.update(db, id, { forgetRoutingAt: null });
}

export async function forgetOldRoutings(context) {
  const due = await Listing.listDueToForget(context.db, context.clock.now(), BATCH_SIZE);
  await workThrough(due, ({ id }) => context.transact((tx) => forgetSome(tx, id)));
  return due.length > 0;
}
