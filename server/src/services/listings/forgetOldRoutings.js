// Drops a long-closed listing's routing and read marks, which would otherwise outgrow all else.
import * as Listing from '../../models/Listing.js';
import * as ListingRead from '../../models/ListingRead.js';
import * as Reach from '../../models/Reach.js';
import * as Routing from '../../models/Routing.js';

export async function forgetOldRoutings(context) {
  const listing = await Listing.findDueToForget(context.db, context.clock.now());
  if (!listing) return false;
  await context.transact(async ({ db }) => {
    if (!(await Listing.lock(db, listing.id)).forgetRoutingAt) return;
    const finalReach = JSON.stringify(await Reach.measure(db, listing.id));
    await Listing.update(db, listing.id, { forgetRoutingAt: null, finalReach });
    await Routing.removeOfListing(db, listing.id);
    await ListingRead.removeOfListing(db, listing.id);
  });
  return true;
}
