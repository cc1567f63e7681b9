// Takes quotes off sellers' menus: one that was mistyped, or all of an inactive dealership's.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import * as Listing from '../../models/Listing.js';
import * as Quote from '../../models/Quote.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import {
  lockListing,
  lockListingFor,
  requireDecisionSeen,
  settleRequests,
  withoutChoice,
} from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';

async function takeOffMenu(tx, member, { listing, quote, reason }) {
  const { dealershipId, offerNumber, amount } = quote;
  const wasChosen = listing.choiceOfferNumber === offerNumber;
  await Quote.setStatus(tx.db, quote.id, 'withdrawn');
  const updated = await Listing.update(tx.db, listing.id, {
    ...(wasChosen && withoutChoice(listing)),
    quoteCount: listing.quoteCount - 1,
  });
  const about = { listingId: listing.id, dealershipId };
  await recordEvent(tx, member, 'quote_withdrawn', { ...about, offerNumber, amount, reason });
  await settleRequests(tx, { ...about, kind: 'withdrawal' }, 'withdrawn');
  tx.signal({ topic: 'quoteCount', listingId: listing.id });
  await tx.sellerNews.offerWithdrawn(tx, updated, { offerNumber, wasChosen });
}

export const withdrawQuote = (context, member, listingId, { quoteId, reason, ...seen }) =>
  context.transact(async (tx) => {
    const listing = await lockListingFor(tx, listingId, 'withdrawQuote');
    const quotes = await Quote.listOfListing(tx.db, listingId);
    const quote = quotes.find(({ id }) => id === quoteId);
    found(quote, 'Quote');
    if (quote.status !== 'active') {
      throw new Refusal('wrong_status', 'That quote is already withdrawn');
    }
    const moved = `That quote is now offer ${quote.offerNumber}, at ${formatDollars(quote.amount)}`;
    requireSeen(seen.amount, quote.amount, moved);
    requireSeen(seen.offerNumber, quote.offerNumber, moved);
    await requireDecisionSeen(tx, listing, seen.decisionVersion);
    await takeOffMenu(tx, member, { listing, quote, reason });
    await announceToDealerships(tx, 'quote_withdrawn', listing, [quote.dealershipId]);
  });

/**
 * Withdraws the active quotes of a dealership that the caller has locked. That includes those
 * whose expiry is not yet recorded, since a text still to be read may hold their listing open.
 */
export async function withdrawQuotesOf(tx, member, { id: dealershipId, status }) {
  const reason = `Dealership ${status}`;
  const listings = [];
  for (const { listingId } of await Quote.listActiveOfDealership(tx.db, dealershipId)) {
    listings.push(await lockListing(tx, listingId));
  }
  for (const listing of listings) {
    // The quote may have been accepted or withdrawn while its listing's lock was awaited.
    const quote = await Quote.findOwn(tx.db, { listingId: listing.id, dealershipId });
    if (quote.status === 'active') await takeOffMenu(tx, member, { listing, quote, reason });
  }
}
