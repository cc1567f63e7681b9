// Staff record the offer that the seller chose, or dismiss a choice that should not stand.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import * as Quote from '../../models/Quote.js';
import { Refusal } from '../../utils/errors.js';
import { withoutChoice } from '../listings/choice.js';
import { endListing } from '../listings/endListing.js';
import { lockListing, lockListingFor } from '../listings/lockListing.js';
import { announceToDealerships } from '../notifications/announce.js';
import { recordEvent } from '../recordEvent.js';
import { choiceDismissed, resendMenu } from '../sellers/sellerNews.js';

async function makeDeal(tx, member, listing, quote) {
  const { id: quoteId, dealershipId, amount, offerNumber } = quote;
  const byText = listing.choiceOfferNumber === offerNumber;
  const acceptedAt = tx.clock.now();
  if (acceptedAt >= listing.closesAt && !byText) {
    throw new Refusal(
      'quoting_closed',
      'Quoting has closed, so only the offer that the seller chose in time can be recorded',
    );
  }
  await Quote.setStatus(tx.db, quoteId, 'accepted');
  await Deal.insert(tx.db, { listingId: listing.id, dealershipId, quoteId, amount, acceptedAt });
  await recordEvent(tx, member, 'accepted', {
    listingId: listing.id,
    dealershipId,
    offerNumber,
    amount,
    byText,
  });
  await endListing(tx, listing, { status: 'accepted', acceptedQuoteId: quoteId });
  await announceToDealerships(tx, 'won', listing, [dealershipId]);
}

/** `amount`, when given, is what staff confirmed; the deal is only made if it still stands. */
export async function acceptOffer(context, member, listingId, { offerNumber, amount }) {
  const isAccepted = await context.transact(async (tx) => {
    const listing = await lockListingFor(tx, listingId, 'accept');
    const quotes = await Quote.listOfListing(tx.db, listingId);
    const quote = quotes.find(
      (each) => each.offerNumber === offerNumber && each.status === 'active',
    );
    if (!quote) {
      if (offerNumber <= listing.lastOfferNumber) await resendMenu(tx, listing);
      return false;
    }
    if (amount !== undefined && amount !== quote.amount) {
      throw new Refusal(
        'edit_conflict',
        `Offer ${offerNumber} now stands at ${formatDollars(quote.amount)}. Confirm that amount`,
      );
    }
    await makeDeal(tx, member, listing, quote);
    return true;
  });
  // Refused only now, so that the fresh menu is committed.
  if (!isAccepted) throw new Refusal('offer_unavailable', `Offer ${offerNumber} is not standing`);
}

export const dismissChoice = (context, member, listingId) =>
  context.transact(async (tx) => {
    const listing = await lockListing(tx, listingId);
    if (!listing.choiceAt)
      throw new Refusal('wrong_status', 'No choice is waiting on this listing');
    await Listing.update(tx.db, listingId, withoutChoice(listing));
    await recordEvent(tx, member, 'choice_dismissed', {
      listingId,
      offerNumber: listing.choiceOfferNumber,
    });
    await choiceDismissed(tx, listing);
  });
