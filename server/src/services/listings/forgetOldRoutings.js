// Drops a long-closed listing's routing and read marks, which would otherwise outgrow all else.
import * as Listing from '../../models/Listing.js';
import * as ListingRead from '../../models/ListingRead.js';
import * as Routing from '../../models/Routing.js';

export async function forgetOldRoutings(context) {
  const listing = await Listing.findDueToForget(context.db, context.clock.now());
  if (!listing) return false;
  await context.transact(async ({ db }) => {
    await Listing.update(db, listing.id, { forgetRoutingAt: null });
    await Routing.removeOfListing(db, listing.id);
    await ListingRead.removeOfListing(db, listing.id);
  });
  return true;
}
