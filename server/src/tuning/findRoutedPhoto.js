// Every routed phone asks for a new car's photo at once. Those that wait together share two queries.
import * as Photo from '../models/Photo.js';
import * as Routing from '../models/Routing.js';
import { found } from '../utils/errors.js';

/** Resolves to the photo, if there is one. A listing that was not routed to the dealership is refused. */
export async function findRoutedPhoto({ db, batchPhotos }, dealershipId, listingId, photoId) {
  async function findForAll(dealershipIds) {
    const [photo, routedIds] = await Promise.all([
      Photo.find(db, listingId, photoId),
      Routing.filterReached(db, listingId, dealershipIds),
    ]);
    return dealershipIds.map((id) => ({ photo, isRouted: routedIds.includes(id) }));
  }
  const { photo, isRouted } = await batchPhotos(listingId + photoId, dealershipId, findForAll);
  found(isRouted, 'Listing');
  return photo;
}
