// A dealership's first quote on a listing, or its raise.
import { findQuoteRefusal, standingAmount } from '@dealer-car-buying/rules/quotes';
import * as Dealership from '../../models/Dealership.js';
import * as Listing from '../../models/Listing.js';
import * as Quote from '../../models/Quote.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import * as Routing from '../../models/Routing.js';
import { Refusal } from '../../utils/errors.js';
import { recordAction } from '../actions.js';
import { lockListing, requireRouted } from '../listings/index.js';
import { announceToMembers } from '../notifications/index.js';

const INACTIVE = { code: 'dealership_inactive' };
const SETTLED = { code: 'action_settled' };
const KEY_REUSED = {
  code: 'invalid',
  message: 'That Idempotency-Key was already used for another amount',
};

/** Without these locks a quote could slip in behind the closure that withdraws the others. */
async function lockActiveDealerships({ db }, requests) {
  const activeIds = new Set();
  for (const id of requests.map(({ dealershipId }) => dealershipId).sort()) {
    if ((await Dealership.lock(db, id)).status === 'active') activeIds.add(id);
  }
  return activeIds;
}

async function takeOfferNumber({ db }, request) {
  await Routing.stopWaiting(db, request);
  return Listing.countNewOffer(db, request.listingId);
}

/** Resolves to `{ isSaved, isRaise, colleagueIds }`, or to `{ refusal }` having written nothing. */
async function placeOne(tx, listing, request) {
  const { listingId, dealershipId, memberId, amount, quoteLimit, action } = request;
  const quote = await Quote.findOwn(tx.db, request);
  // A request that was already saved, and only lost its reply, succeeds again.
  const isRepeat = quote?.amountUnderKey === amount;
  if (quote?.amountUnderKey && !isRepeat) return { refusal: KEY_REUSED };

  const now = tx.clock.now();
  const refusal = !isRepeat && findQuoteRefusal({ listing, quote, amount, now, quoteLimit });
  if (refusal) return { refusal };
  if (action && !(await recordAction(tx, action))) return { refusal: SETTLED };
  if (isRepeat) return { isSaved: false };

  const isRaise = standingAmount(quote) !== null;
  const offerNumber = isRaise ? quote.offerNumber : await takeOfferNumber(tx, request);
  const quoteId = await Quote.save(tx.db, { ...request, offerNumber, now });
  await QuoteRevision.insert(tx.db, { ...request, quoteId, offerNumber, at: now });
  tx.signal({ topic: 'listing', listingId, dealershipId, isRaise });
  if (!isRaise) tx.signal({ topic: 'quoteCount', listingId });
  const colleagueIds =
    isRaise && quote.colleagueId ? await Quote.listColleagueIds(tx.db, quoteId, memberId) : [];
  return { isSaved: true, isRaise, colleagueIds };
}

async function placeAll(tx, listingId, requests) {
  const activeIds = await lockActiveDealerships(tx, requests);
  const listing = await lockListing(tx, listingId);
  const outcomes = [];
  for (const request of requests) {
    const isActive = activeIds.has(request.dealershipId);
    outcomes.push(isActive ? await placeOne(tx, listing, request) : { refusal: INACTIVE });
  }
  if (outcomes.some(({ isSaved }) => isSaved)) await tx.sellerNews.offersChanged(tx, listing);
  // Announcements take the last lock, so they come after the seller's menu.
  for (const [index, { colleagueIds = [] }] of outcomes.entries()) {
    const { memberName, amount } = requests[index];
    await announceToMembers(tx, 'colleague_raised', listing, colleagueIds, { memberName, amount });
  }
  return outcomes;
}

/** Quotes that reach one listing together share a transaction, and so one flush to disk. */
export async function placeQuote(
  context,
  member,
  listingId,
  { amount, idempotencyKey = null, action },
) {
  await requireRouted(context, member, listingId);
  const { id: memberId, displayName: memberName, dealershipId, quoteLimit } = member;
  const { refusal, isRaise } = await context.batchQuotes(
    listingId,
    { listingId, dealershipId, memberId, memberName, quoteLimit, amount, idempotencyKey, action },
    (requests) => context.transact((tx) => placeAll(tx, listingId, requests)),
  );
  if (refusal) throw new Refusal(refusal.code, refusal.message);
  return { isRaise };
}
