// Staff take a listing from draft to deal. Every action answers with the listing as it now is.
import { findPlace, suggestPlaces } from '@dealer-car-buying/rules/places';
import {
  presentListingTexts,
  presentStaffListing,
  presentStaffListings,
} from '../presenters/staffListingPresenter.js';
import { createDraft, editListing } from '../services/listings/editListing.js';
import { addNote, setAside } from '../services/listings/followUp.js';
import { publishListing } from '../services/listings/publishListing.js';
import { correctListing, relistListing } from '../services/listings/relistListing.js';
import {
  countStaffListings,
  listListingTexts,
  listStaffListings,
  previewReach,
  viewStaffListing,
} from '../services/listings/staffViews.js';
import { verifyListing } from '../services/listings/verifyListing.js';
import { withdrawListing } from '../services/listings/withdrawListing.js';
import { acceptOffer, dismissChoice } from '../services/quotes/acceptOffer.js';
import { resolveRequest } from '../services/quotes/dealerRequests.js';
import { recordFallThrough, recordHandover } from '../services/quotes/deals.js';
import { withdrawQuote } from '../services/quotes/withdrawQuote.js';

export const replyWithListing = async (context, id) =>
  presentStaffListing(await viewStaffListing(context, id));

/** A handler that runs `useCase(context, member, listingId, input)` and shows the listing. */
export const actingOnListing =
  (useCase) =>
  async (context, { member, params: { id, ...otherIds }, body }) => {
    await useCase(context, member, id, { ...body, ...otherIds });
    return replyWithListing(context, id);
  };

export const list = async (context, { query }) =>
  presentStaffListings(await listStaffListings(context, query));

export const count = (context) => countStaffListings(context);

export const show = (context, { params }) => replyWithListing(context, params.id);

export const create = async (context, { member, body, headers }) => {
  const draft = await createDraft(context, member, body, headers['idempotency-key']);
  return replyWithListing(context, draft.id);
};

/** A handler that runs a use case which makes a new listing from this one, and shows the new one. */
const relisting =
  (useCase) =>
  async (context, { member, params, body }) =>
    replyWithListing(context, (await useCase(context, member, params.id, body)).id);

export const previewRouting = (context, { query }) => previewReach(context, query);

export const texts = async (context, { params }) =>
  presentListingTexts(await listListingTexts(context, params.id));

/** `match` is the place that a listing would get from this suburb and state alone. */
export const listPlaces = (_context, { query: { q = '', state } }) => ({
  items: suggestPlaces(q, state),
  nextCursor: null,
  match: findPlace(q, state),
});

export const relist = relisting(relistListing);
export const correct = relisting(correctListing);
export const edit = actingOnListing(editListing);
export const verify = actingOnListing(verifyListing);
export const publish = actingOnListing(publishListing);
export const withdraw = actingOnListing(withdrawListing);
export const accept = actingOnListing(acceptOffer);
export const dismiss = actingOnListing(dismissChoice);
export const withdrawOneQuote = actingOnListing(withdrawQuote);
export const fallThrough = actingOnListing(recordFallThrough);
export const complete = actingOnListing(recordHandover);
export const note = actingOnListing(addNote);
export const putAside = actingOnListing(setAside);
export const answer = actingOnListing(resolveRequest);
