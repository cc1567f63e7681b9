// Staff record the offer that the seller chose, or dismiss a choice that should not stand.
import { takesAnyOffer } from '@dealer-car-buying/rules/lifecycle';
import { DEAL_REMINDER_AFTER } from '@dealer-car-buying/rules/attention';
import { formatDollars } from '@dealer-car-buying/rules/formats';
import * as Deal from '../../models/Deal.js';
import * as Event from '../../models/Event.js';
import * as Listing from '../../models/Listing.js';
import * as Quote from '../../models/Quote.js';
import { Refusal, requireSeen } from '../../utils/errors.js';
import {
  endListing,
  lockListing,
  lockListingFor,
  requireDecisionSeen,
  withoutChoice,
} from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';

async function makeDeal(tx, member, listing, quote) {
  const { id: quoteId, dealershipId, amount, offerNumber } = quote;
  const byText = listing.choiceOfferNumber === offerNumber;
  const acceptedAt = tx.clock.now();
  if (!byText && !takesAnyOffer(listing, acceptedAt)) {
    throw new Refusal(
      'quoting_closed',
      'Quoting has closed, so only the offer that the seller chose in time can be recorded',
    );
  }
  await Quote.setStatus(tx.db, quoteId, 'accepted');
  await Deal.insert(tx.db, {
    listingId: listing.id,
    dealershipId,
    quoteId,
    amount,
    acceptedAt,
    remindAt: acceptedAt + DEAL_REMINDER_AFTER,
  });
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

/** The seller may still believe in a withdrawn offer, so its first refusal sends them the menu. */
async function refreshMenuOnce(tx, member, listing, offerNumber) {
  if (offerNumber > listing.lastOfferNumber) return;
  const events = await Event.listOfListing(tx.db, listing.id);
  const kind = 'acceptance_refused';
  if (events.some((event) => event.kind === kind && event.offerNumber === offerNumber)) return;
  await recordEvent(tx, member, kind, { listingId: listing.id, offerNumber });
  await tx.sellerNews.resendMenu(tx, listing);
}

/** `amount` and `decisionVersion`, when given, are what staff saw. The deal is made only on those. */
export async function acceptOffer(context, member, listingId, { offerNumber, ...seen }) {
  const isAccepted = await context.transact(async (tx) => {
    const listing = await lockListingFor(tx, listingId, 'accept');
    await requireDecisionSeen(tx, listing, seen.decisionVersion);
    const quotes = await Quote.listOfListing(tx.db, listingId);
    const quote = quotes.find(
      (each) => each.offerNumber === offerNumber && each.status === 'active',
    );
    if (!quote) {
      await refreshMenuOnce(tx, member, listing, offerNumber);
      return false;
    }
    const raised = `Offer ${offerNumber} now stands at ${formatDollars(quote.amount)}`;
    requireSeen(seen.amount, quote.amount, `${raised}. Confirm that amount`);
    await makeDeal(tx, member, listing, quote);
    return true;
  });
  // Refused only now, so that the fresh menu is committed.
  if (!isAccepted) throw new Refusal('offer_unavailable', `Offer ${offerNumber} is not standing`);
}

export const dismissChoice = (context, member, listingId, seen = {}) =>
  context.transact(async (tx) => {
    const listing = await lockListing(tx, listingId);
    const offerNumber = listing.choiceOfferNumber;
    if (!offerNumber) throw new Refusal('wrong_status', 'No choice is waiting on this listing');
    requireSeen(seen.offerNumber, offerNumber, `The seller has since chosen offer ${offerNumber}`);
    await requireDecisionSeen(tx, listing, seen.decisionVersion);
    await Listing.update(tx.db, listingId, withoutChoice(listing));
    await recordEvent(tx, member, 'choice_dismissed', { listingId, offerNumber });
    await tx.sellerNews.choiceDismissed(tx, listing);
  });
