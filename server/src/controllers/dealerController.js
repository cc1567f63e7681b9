// The three tabs, a listing's detail, and what a dealer does with a listing.
import { monthOf } from '@dealer-car-buying/rules/months';
import { presentDealerListing, writeTab } from '../presenters/dealerPresenter.js';
import { presentAllDeals, presentOwnDeals } from '../presenters/dealsPresenter.js';
import * as listings from '../services/listings/index.js';
import {
  askToWithdraw,
  completeDeal,
  placeQuote,
  reportProblem,
} from '../services/quotes/index.js';

function sendCsv(response, fileName, csv) {
  response.attachment(fileName).set('Cache-Control', 'no-store').send(csv);
}

const replyWithListing = async (...view) =>
  presentDealerListing(await listings.viewDealerListing(...view));

export const listTab = async (context, { member, query }) =>
  writeTab(await listings.viewTab(context, member, query));

export const listOpenQuotes = async (context, { member, params, query }) =>
  writeTab(await listings.viewOpenQuotesOf(context, member, params.id, query.cursor));

export const show = (context, { member, params }) => replyWithListing(context, member, params.id);

export const keepFilter = async (context, { member, body }) => ({
  filter: await listings.saveFilter(context, member, body),
});

const marking =
  (passed) =>
  async (context, { member, params }) => ({
    badge: await listings.markListing(context, member, params.id, passed),
  });

export const markRead = marking();
export const pass = marking(true);
export const undoPass = marking(false);

export const passTheRest = (context, { member, body }) =>
  listings.passTheRest(context, member, body);

export const undoPassTheRest = (context, { member, params }) =>
  listings.undoPassTheRest(context, member, params.id);

/** Runs a use case on the listing in the path, with what `inputOf` takes from the request. */
const onListing = (useCase, inputOf) => async (context, request) => {
  await useCase(context, request.member, request.params.id, inputOf(request));
  return show(context, request);
};

export const star = onListing(listings.setStar, () => true);
export const unstar = onListing(listings.setStar, () => false);
export const addNote = onListing(listings.addNote, ({ body }) => body.body);
export const removeNote = onListing(listings.removeNote, ({ params }) => params.noteId);
export const requestWithdrawal = onListing(askToWithdraw, ({ body }) => body);

export async function quote(context, { member, params, headers, body, action }) {
  const { isRaise } = await placeQuote(context, member, params.id, {
    amount: body.amount,
    idempotencyKey: headers['idempotency-key'],
    action,
  });
  return replyWithListing(context, member, params.id, { hasMovedBadge: !isRaise });
}

const onDeal =
  (useCase) =>
  async (context, { member, params, body }) =>
    replyWithListing(context, member, await useCase(context, member, params.id, body));

export const complete = onDeal(completeDeal);
export const report = onDeal(reportProblem);

export async function exportOwnDeals(context, { member, query: { month }, response }) {
  const csv = presentOwnDeals(await listings.listOwnDeals(context, member, month));
  sendCsv(response, month ? `deals-${month}.csv` : 'deals.csv', csv);
}

export async function exportAllDeals(context, { query, response }) {
  const month = query.month ?? monthOf(context.clock.now());
  sendCsv(
    response,
    `deals-${month}.csv`,
    await presentAllDeals(listings.listAllDeals(context, month)),
  );
}
