// Acts on a reply to the menu. A choice only waits for staff; nothing here accepts an offer.
import { MAX_REASKS, writtenBy } from '@dealer-car-buying/rules/conversation';
import { expiryOf } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS, REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as Listing from '../../models/Listing.js';
import { holdChoice } from '../listings/choice.js';
import { listStandingOffers, sendMenu } from './menus.js';
import { reply, sendNews, takeReplyAllowance } from './queueTexts.js';
import { handToStaff } from './threads.js';

/** `chosen` is a listing whose earlier choice still waits, if there is one. */
function refuseAsLate(tx, thread, chosen) {
  handToStaff(tx, thread, chosen ? 'choiceInDoubt' : 'lateChoice');
  const lines = [REPLIES.tooLate(), chosen && NEWS.choiceWaiting(chosen)];
  return reply(tx, thread, lines.filter(Boolean).join('\n'));
}

const hasWaitingChoice = (tx, listing) =>
  Boolean(listing.choiceAt) && tx.clock.now() < listing.expiresAt;

async function takeChoice(tx, thread, { message, reading: { choice, offers } }) {
  const offer = offers.find(
    ({ listingId, offerNumber }) =>
      listingId === choice.listingId && offerNumber === choice.offerNumber,
  );
  const { car: listing, offerNumber } = offer;
  const isInTime =
    message.at < listing.closesAt &&
    tx.clock.now() < expiryOf({ ...listing, choiceAt: message.at });
  const isWaiting = hasWaitingChoice(tx, listing);

  // Gateways' retries reorder texts, and the one written last is the seller's word.
  if (isWaiting && listing.choiceOfferNumber === offerNumber) {
    const choiceAt = Math.max(listing.choiceAt, message.at);
    if (isInTime) await Listing.update(tx.db, listing.id, { choiceAt });
    return reply(tx, thread, REPLIES.chosen(listing, offer));
  }
  if (!isInTime) return refuseAsLate(tx, thread, isWaiting && listing);
  if (writtenBy(message) < listing.choiceAt) return undefined;
  if (writtenBy(message) < thread.lastHeardAt) handToStaff(tx, thread, 'choiceInDoubt');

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

/** The turn's `reading` has a `choice`, `needsCar` or an `unavailableOffer`. */
export async function answerMenuReply(tx, thread, turn) {
  const { reading, listings } = turn;
  if (reading.choice) return takeChoice(tx, thread, turn);

  const open = listings.filter((listing) => isQuotingOpen(listing, tx.clock.now()));
  if (!open.length) {
    // A number after the sale is no late choice, but it is something that staff should see.
    const isSold = reading.cars[0]?.status === 'accepted';
    const chosen = listings.find((listing) => hasWaitingChoice(tx, listing));
    return isSold ? handToStaff(tx, thread, 'message') : refuseAsLate(tx, thread, chosen);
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
