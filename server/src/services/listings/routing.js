// Sends listings to the dealerships that buy them, and keeps them from all others.
import { isMatch } from '@dealer-car-buying/rules/routing';
import * as Announcement from '../../models/Announcement.js';
import * as Badge from '../../models/Badge.js';
import * as Dealership from '../../models/Dealership.js';
import * as Listing from '../../models/Listing.js';
import * as ListingWords from '../../models/ListingWords.js';
import * as Routing from '../../models/Routing.js';
import { found } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';

// Routing shares the announcements' lock, so that a listing and a dealership that appear at the
// same moment still find each other, and none is routed a listing that has just ended.
const lockRouting = (tx) => Announcement.takeSequence(tx.db);

export async function matchingDealershipIds({ db }, listing) {
  const candidates = await Dealership.listCandidates(db, listing);
  return idsOf(candidates.filter((dealership) => isMatch(listing, dealership)));
}

/** Routes a listing at publish, and gives the ids of the dealerships that it reached. */
export async function routeListing(tx, listing) {
  await ListingWords.save(tx.db, listing.id);
  const version = await lockRouting(tx);
  const dealershipIds = await matchingDealershipIds(tx, listing);
  await Routing.insertForListing(tx.db, { listingId: listing.id, version }, dealershipIds);
  return dealershipIds;
}

/** Gives new or reinstated dealerships the matching listings that are already open. */
export async function routeOpenListings(tx, ...dealerships) {
  await lockRouting(tx);
  const listings = await Listing.listTakingQuotes(tx.db, tx.clock.now());
  for (const dealership of dealerships) {
    const matches = listings.filter((listing) => isMatch(listing, dealership));
    await Routing.insertForDealership(tx.db, dealership.id, idsOf(matches));
  }
}

/** Takes a listing that has ended out of every dealership's New tab. */
export async function endRouting(tx, listing) {
  const version = await lockRouting(tx);
  await Badge.noteMarketChange(tx.db, { version, listingId: listing.id, change: -1 });
  await Listing.update(tx.db, listing.id, { leavingNew: 1 });
  tx.signal({ topic: 'listing', listingId: listing.id, hasEnded: true, status: listing.status });
}

/** A listing that was not routed to a dealership does not exist for it. */
export async function requireRouted({ db }, member, listingId) {
  found(await Routing.reaches(db, listingId, member.dealershipId), 'Listing');
}
