// Staff take a listing from draft to deal. Every action answers with the listing as it now is.
import { findPlace, suggestPlaces } from '@dealer-car-buying/rules/places';
import {
  presentListingTexts,
  presentStaffListing,
  presentStaffListings,
} from '../presenters/staffListingPresenter.js';
import * as listings from '../services/listings/index.js';
import * as quotes from '../services/quotes/index.js';

export const replyWithListing = async (context, id) =>
  presentStaffListing(await listings.viewStaffListing(context, id));

/** A handler that runs `useCase(context, member, listingId, input)` and shows the listing. */
export const actingOnListing =
  (useCase) =>
  async (context, { member, params: { id, ...otherIds }, body }) => {
    await useCase(context, member, id, { ...body, ...otherIds });
    return replyWithListing(context, id);
  };

export const list = async (context, { query }) =>
  presentStaffListings(await listings.listStaffListings(context, query));

export const count = (context) => listings.countStaffListings(context);

export const show = (context, { params }) => replyWithListing(context, params.id);

export const create = async (context, { member, body, headers }) => {
  const draft = await listings.createDraft(context, member, body, headers['idempotency-key']);
  return replyWithListing(context, draft.id);
};

/** A handler that runs a use case which makes a new listing from this one, and shows the new one. */
const relisting =
  (useCase) =>
  async (context, { member, params, body }) =>
    replyWithListing(context, (await useCase(context, member, params.id, body)).id);

export const previewRouting = (context, { query }) => listings.previewReach(context, query);

export const texts = async (context, { params }) =>
  presentListingTexts(await listings.listListingTexts(context, params.id));

/** `match` is the place that a listing would get from this suburb and state alone. */
export const listPlaces = (_context, { query: { q = '', state } }) => ({
  items: suggestPlaces(q, state),
  nextCursor: null,
  match: findPlace(q, state),
});

export const relist = relisting(listings.relistListing);
export const correct = relisting(listings.correctListing);
export const edit = actingOnListing(listings.editListing);
export const verify = actingOnListing(listings.verifyListing);
export const publish = actingOnListing(listings.publishListing);
export const withdraw = actingOnListing(listings.withdrawListing);
export const accept = actingOnListing(quotes.acceptOffer);
export const dismiss = actingOnListing(quotes.dismissChoice);
export const withdrawOneQuote = actingOnListing(quotes.withdrawQuote);
export const fallThrough = actingOnListing(quotes.recordFallThrough);
export const complete = actingOnListing(quotes.recordHandover);
export const note = actingOnListing(listings.addStaffNote);
export const putAside = actingOnListing(listings.setAside);
export const answer = actingOnListing(quotes.resolveRequest);
