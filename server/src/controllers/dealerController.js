// The three tabs, a listing's detail, and what a dealer does with a listing.
import { monthOf } from '@dealer-car-buying/rules/months';
import { presentDealerListing, writeTab } from '../presenters/dealerPresenter.js';
import { presentAllDeals, presentOwnDeals } from '../presenters/dealsPresenter.js';
import * as views from '../services/listings/dealerViews.js';
import * as marks from '../services/listings/markListing.js';
import { saveFilter } from '../services/listings/newTab.js';
import { askToWithdraw, reportProblem } from '../services/quotes/dealerRequests.js';
import { completeDeal } from '../services/quotes/deals.js';
import { placeQuote } from '../services/quotes/placeQuote.js';

function sendCsv(response, fileName, csv) {
  response.attachment(fileName).set('Cache-Control', 'no-store').send(csv);
}

const replyWithListing = async (...view) =>
  presentDealerListing(await views.viewDealerListing(...view));

export const listTab = async (context, { member, query }) =>
  writeTab(await views.viewTab(context, member, query));

export const listOpenQuotes = async (context, { member, params, query }) =>
  writeTab(await views.viewOpenQuotesOf(context, member, params.id, query.cursor));

export const show = (context, { member, params }) => replyWithListing(context, member, params.id);

export const keepFilter = async (context, { member, body }) => ({
  filter: await saveFilter(context, member, body),
});

const marking =
  (passed) =>
  async (context, { member, params }) => ({
    badge: await marks.markListing(context, member, params.id, passed),
  });

export const markRead = marking();
export const pass = marking(true);
export const undoPass = marking(false);

export const passTheRest = (context, { member, body }) => marks.passTheRest(context, member, body);

export const undoPassTheRest = (context, { member, params }) =>
  marks.undoPassTheRest(context, member, params.id);

/** Runs a use case on the listing in the path, with what `inputOf` takes from the request. */
const onListing = (useCase, inputOf) => async (context, request) => {
  await useCase(context, request.member, request.params.id, inputOf(request));
  return show(context, request);
};

export const star = onListing(marks.setStar, () => true);
export const unstar = onListing(marks.setStar, () => false);
export const addNote = onListing(marks.addNote, ({ body }) => body.body);
export const removeNote = onListing(marks.removeNote, ({ params }) => params.noteId);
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
  const csv = presentOwnDeals(await views.listOwnDeals(context, member, month));
  sendCsv(response, month ? `deals-${month}.csv` : 'deals.csv', csv);
}

export async function exportAllDeals(context, { query, response }) {
  const month = query.month ?? monthOf(context.clock.now());
  sendCsv(
    response,
    `deals-${month}.csv`,
    await presentAllDeals(views.listAllDeals(context, month)),
  );
}
