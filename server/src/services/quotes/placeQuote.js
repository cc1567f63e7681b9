// A dealership's first quote on a listing, or its raise.
import { findQuoteRefusal, standingAmount } from '@dealer-car-buying/rules/quotes';
import * as Dealership from '../../models/Dealership.js';
import * as Listing from '../../models/Listing.js';
import * as Quote from '../../models/Quote.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import * as Routing from '../../models/Routing.js';
import { Refusal } from '../../utils/errors.js';
import { lockListing } from '../listings/lockListing.js';
import { requireRouted } from '../listings/routing.js';
import { offersChanged } from '../sellers/sellerNews.js';

/** Whether this very request was already saved, and only its reply was lost. */
async function isRetry({ db }, request, amount) {
  const earlier = request.idempotencyKey && (await QuoteRevision.findByKey(db, request));
  if (earlier && earlier.amount !== amount) {
    throw new Refusal('invalid', 'That Idempotency-Key was already used for another amount');
  }
  return Boolean(earlier);
}

async function takeOfferNumber({ db }, listing, dealershipId) {
  const offerNumber = listing.lastOfferNumber + 1;
  await Listing.update(db, listing.id, {
    lastOfferNumber: offerNumber,
    quoteCount: listing.quoteCount + 1,
  });
  await Routing.stopWaiting(db, listing.id, dealershipId);
  return offerNumber;
}

export const placeQuote = (context, member, listingId, { amount, idempotencyKey = null }) =>
  context.transact(async (tx) => {
    const { id: memberId, dealershipId } = member;
    await requireRouted(tx, member, listingId);
    // Without this lock a quote could slip in behind the closure that withdraws the others.
    const dealership = await Dealership.lock(tx.db, dealershipId);
    if (dealership.status !== 'active') throw new Refusal('dealership_inactive');
    if (await isRetry(tx, { listingId, dealershipId, idempotencyKey }, amount)) return;

    const listing = await lockListing(tx, listingId);
    const quote = await Quote.findOwn(tx.db, listingId, dealershipId);

    const now = tx.clock.now();
    const refusal = findQuoteRefusal({ listing, quote, amount, now });
    if (refusal) throw new Refusal(refusal.code, refusal.message);

    const isRaise = standingAmount(quote) !== null;
    const offerNumber = isRaise
      ? quote.offerNumber
      : await takeOfferNumber(tx, listing, dealershipId);
    const quoteId = await Quote.stand(tx.db, {
      listingId,
      dealershipId,
      memberId,
      amount,
      offerNumber,
      now,
    });
    await QuoteRevision.insert(tx.db, {
      quoteId,
      offerNumber,
      amount,
      memberId,
      at: now,
      idempotencyKey,
    });
    await offersChanged(tx, listing);
    tx.signal({ topic: 'listing', listingId, dealershipId });
  });
