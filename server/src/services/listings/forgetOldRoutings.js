// Drops a long-closed listing's routing and read marks, which would otherwise outgrow all else.
import * as Listing from '../../models/Listing.js';
import * as ListingRead from '../../models/ListingRead.js';
import * as Reach from '../../models/Reach.js';
import * as Routing from '../../models/Routing.js';
import { workThrough } from '../../utils/workThrough.js';

const BATCH_SIZE = 50;

async function forget({ db }, id) {
  if (!(await Listing.lock(db, id)).forgetRoutingAt) return;
  const finalReach = JSON.stringify(await Reach.measure(db, id));
  await Listing.update(db, id, { forgetRoutingAt: null, finalReach });
  await Routing.removeOfListing(db, id);
  await ListingRead.removeOfListing(db, id);
}

export async function forgetOldRoutings(context) {
  const due = await Listing.listDueToForget(context.db, context.clock.now(), BATCH_SIZE);
  await workThrough(due, ({ id }) => context.transact((tx) => forget(tx, id)));
  return due.length > 0;
}
