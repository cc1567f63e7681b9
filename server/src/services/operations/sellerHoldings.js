// What is held on a seller, and what stands in the way of erasing it.
import { carTitle } from '@dealer-car-buying/rules/formats';
import * as Erasure from '../../models/Erasure.js';

/** Why a listing holds the erasure up, if it does. */
function findObstacle(listing) {
  const { status, awaitedBy } = listing;
  const car = `The ${carTitle(listing)}`;
  if (['verified', 'open'].includes(status)) {
    return `${car} is ${status}. Withdraw it, or wait for it to end`;
  }
  return awaitedBy
    ? `${car} awaits handover to ${awaitedBy}, who need the seller's number. The deal must first be completed, or recorded as fallen through`
    : null;
}

/** `version` changes when there is another car or text than an admin was shown. */
export async function viewHoldings({ db }, phone) {
  const listings = await Erasure.listListings(db, await Erasure.listListingIds(db, phone));
  const { name, cars, messageCount, pictureCount } = await Erasure.describeThread(db, phone);
  const names = [name, ...listings.map((each) => each.sellerPhone === phone && each.sellerName)];
  return {
    phone,
    names: [...new Set(names.filter(Boolean))],
    cars: [...listings.map((each) => ({ ...each, obstacle: findObstacle(each) })), ...cars],
    messageCount,
    pictureCount,
    version: [listings.length, cars.length, messageCount].join('-'),
  };
}
