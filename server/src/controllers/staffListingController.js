// Staff take a listing from draft to deal. Every action answers with the listing as it now is.
import { presentStaffListing, presentStaffListings } from '../presenters/staffListingPresenter.js';
import { createDraft, editListing } from '../services/listings/editListing.js';
import { publishListing } from '../services/listings/publishListing.js';
import { relistListing } from '../services/listings/relistListing.js';
import { matchingDealershipIds } from '../services/listings/routing.js';
import {
  countStaffListings,
  listStaffListings,
  viewStaffListing,
} from '../services/listings/staffViews.js';
import { verifyListing } from '../services/listings/verifyListing.js';
import { withdrawListing } from '../services/listings/withdrawListing.js';
import { acceptOffer, dismissChoice } from '../services/quotes/acceptOffer.js';
import { recordFallThrough } from '../services/quotes/finishDeal.js';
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

export const relist = async (context, { member, params }) =>
  replyWithListing(context, (await relistListing(context, member, params.id)).id);

export const previewRouting = async (context, { query }) => ({
  count: (await matchingDealershipIds(context, query)).length,
});

export const edit = actingOnListing(editListing);
export const verify = actingOnListing(verifyListing);
export const publish = actingOnListing(publishListing);
export const withdraw = actingOnListing(withdrawListing);
export const accept = actingOnListing(acceptOffer);
export const dismiss = actingOnListing(dismissChoice);
export const withdrawOneQuote = actingOnListing(withdrawQuote);
export const fallThrough = actingOnListing(recordFallThrough);
