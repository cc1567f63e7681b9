// The three tabs, a listing's detail, and what a dealer does with a listing.
import { presentDealerListing, presentTab } from '../presenters/dealerPresenter.js';
import { viewDealerListing, viewTab } from '../services/listings/dealerViews.js';
import { markListing } from '../services/listings/markListing.js';
import { completeDeal } from '../services/quotes/finishDeal.js';
import { placeQuote } from '../services/quotes/placeQuote.js';

const replyWithListing = async (context, member, id) =>
  presentDealerListing(await viewDealerListing(context, member, id));

export const listTab = async (context, { member, query }) =>
  presentTab(await viewTab(context, member, query));

export const show = (context, { member, params }) => replyWithListing(context, member, params.id);

const marking =
  (isPassed) =>
  async (context, { member, params }) => ({
    badge: await markListing(context, member, params.id, isPassed),
  });

export const markRead = marking();
export const pass = marking(true);
export const undoPass = marking(false);

export async function quote(context, { member, params, headers, body, action }) {
  await placeQuote(context, member, params.id, {
    amount: body.amount,
    idempotencyKey: headers['idempotency-key'],
    action,
  });
  return replyWithListing(context, member, params.id);
}

export const complete = async (context, { member, params }) =>
  replyWithListing(context, member, await completeDeal(context, member, params.id));
