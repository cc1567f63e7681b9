// Acts on a reply to the menu. A choice only waits for staff; nothing here accepts an offer.
import { MAX_REASKS } from '@dealer-car-buying/rules/conversation';
import { expiryOf } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { REPLIES } from '@dealer-car-buying/rules/sellerWording';
import { holdChoice } from '../listings/choice.js';
import { listStandingOffers, sendMenu } from './menus.js';
import { reply, sendNews, takeReplyAllowance } from './outgoing.js';
import { handToStaff } from './threads.js';

function refuseAsLate(tx, thread) {
  handToStaff(tx, thread, 'lateChoice');
  return reply(tx, thread, REPLIES.tooLate());
}

async function takeChoice(tx, thread, message, { choice, offers }) {
  const offer = offers.find(
    ({ listingId, offerNumber }) =>
      listingId === choice.listingId && offerNumber === choice.offerNumber,
  );
  const { car: listing, offerNumber } = offer;
  const isRepeat = listing.choiceOfferNumber === offerNumber;
  const canBeRecorded = tx.clock.now() < expiryOf({ ...listing, choiceAt: message.at });
  if (isRepeat) return reply(tx, thread, REPLIES.chosen(listing, offer));
  if (message.at >= listing.closesAt || !canBeRecorded) {
    if (listing.choiceAt) handToStaff(tx, thread, 'choiceInDoubt');
    return refuseAsLate(tx, thread);
  }
  // Gateways' retries reorder texts, and the one written last is the seller's word.
  if (message.at < listing.choiceAt) return undefined;
  if (message.at < thread.lastHeardAt) handToStaff(tx, thread, 'choiceInDoubt');

  thread.unclearCount = 0;
  await sendNews(tx, thread, listing, REPLIES.chosen(listing, offer));
  return holdChoice(tx, listing, { offerNumber, at: message.at, messageId: message.id });
}

function askWhichCar(tx, thread, cars) {
  thread.unclearCount += 1;
  if (thread.unclearCount > MAX_REASKS) return handToStaff(tx, thread, 'unclearChoice');
  const plates = cars.map(({ registration }) => registration);
  return reply(tx, thread, REPLIES.whichCar(new Set(plates).size === cars.length ? plates : []));
}

/** `reading` has a `choice`, `needsCar` or an `unavailableOffer`. */
export async function answerMenuReply(tx, thread, message, { reading, listings }) {
  if (reading.choice) return takeChoice(tx, thread, message, reading);
  if (listings.some(({ choiceAt }) => choiceAt)) handToStaff(tx, thread, 'choiceInDoubt');

  const open = listings.filter((listing) => isQuotingOpen(listing, tx.clock.now()));
  if (!open.length) {
    // A number after the sale is no late choice, but it is something that staff should see.
    const isSold = reading.cars[0]?.status === 'accepted';
    return isSold ? handToStaff(tx, thread, 'message') : refuseAsLate(tx, thread);
  }
  if (reading.needsCar) return askWhichCar(tx, thread, reading.cars);

  const number = reading.unavailableOffer;
  const standing = open.length === 1 ? await listStandingOffers(tx, open[0]) : [];
  const isStanding = standing.some(({ offerNumber }) => offerNumber === number);
  await reply(tx, thread, REPLIES[isStanding ? 'notYetSent' : 'unavailable'](number));
  for (const listing of open) {
    if (takeReplyAllowance(tx, thread)) await sendMenu(tx, thread, listing);
  }
  return undefined;
}
