// Replies to the menu. A choice only waits for staff; nothing here accepts an offer.
import { MAX_REASKS, writtenBy } from '../conversation.js';
import { expiryOf, hasEnded } from '../lifecycle.js';
import { isQuotingOpen } from '../quotes.js';
import { NEWS, REPLIES } from '../sellerWording.js';
import { carOfListing, carWithId, hasFacts, leadingCar } from './cars.js';
import { resume } from './consent.js';
import { isDelayed } from './facts.js';
import { isMenuReply } from './hear.js';
import { askedCar } from './questions.js';
import { mayReply } from './reply.js';
import { isCourtesy } from './talk.js';
import { addEffect, ask, openTask, say } from './turn.js';

const hasWaitingChoice = ({ now }, { choiceAt, expiresAt }) => Boolean(choiceAt) && now < expiresAt;

const openListingTask = (turn, kind, listing) =>
  openTask(turn, kind, listing && carOfListing(turn, listing.id), { listingId: listing?.id });

/** What the text says to a menu. After we ask "which car?", a car's name completes the number sent before. */
function menuReplyOf(turn) {
  const { reading, awaited, menu } = turn;
  const listingId = carWithId(turn, reading.carId)?.listingId;
  const namesOnlyCar =
    listingId &&
    !reading.choice &&
    !reading.withdraw &&
    !reading.unread.length &&
    !reading.concerns.length;
  if (awaited?.about !== 'offerCar' || !awaited.offerNumber || !namesOnlyCar) return reading;
  const { offerNumber } = awaited;
  const choice = { listingId, offerNumber };
  const wasShown = menu.offers.some(
    (offer) => offer.listingId === listingId && offer.offerNumber === offerNumber,
  );
  return wasShown ? { choice } : { unavailableOffer: offerNumber };
}

export const answersMenu = (turn) => isMenuReply(menuReplyOf(turn));

/** Whether the text could be taking a waiting choice back. Any text could, unless it is plainly something else. */
export function mayUndoChoice(turn) {
  const { reading, pictureCount } = turn;
  if (reading.withdraw || ['stop', 'maybe'].includes(reading.consent)) return true;
  if (!turn.hasWords || reading.consent || reading.keyword || menuReplyOf(turn).choice)
    return false;
  const isAnswer = hasFacts(reading) || reading.skip || reading.answer === 'yes' || pictureCount;
  return !(askedCar(turn) && isAnswer) && !isCourtesy(turn);
}

export function flagWaitingChoices(turn) {
  for (const listing of turn.listings.filter(({ choiceAt }) => choiceAt)) {
    openListingTask(turn, 'choiceInDoubt', listing);
  }
}

/** `chosen` is a listing whose earlier choice still waits, if there is one. */
function refuseAsLate(turn, chosen) {
  openListingTask(turn, chosen ? 'choiceInDoubt' : 'lateChoice', chosen || turn.menu.cars[0]);
  say(turn, REPLIES.tooLate());
  if (chosen) say(turn, NEWS.choiceWaiting(chosen));
}

function takeChoice(turn, { listingId, offerNumber }) {
  const { message, menu, now } = turn;
  const offer = menu.offers.find(
    (each) => each.listingId === listingId && each.offerNumber === offerNumber,
  );
  const listing = offer.car;
  const isInTime =
    message.at < listing.closesAt && now < expiryOf({ ...listing, choiceAt: message.at });
  turn.listingId = listingId;
  resume(turn, listingId);

  if (hasWaitingChoice(turn, listing) && listing.choiceOfferNumber === offerNumber) {
    if (isInTime && message.at > listing.choiceAt)
      addEffect(turn, 'renewChoice', { listingId, at: message.at });
    return say(turn, REPLIES.chosen(listing, offer));
  }
  if (!isInTime) return refuseAsLate(turn, hasWaitingChoice(turn, listing) && listing);
  // Gateways' retries reorder texts, and the one that was written last counts.
  if (writtenBy(message) < listing.choiceAt) return undefined;
  if (isDelayed(turn)) openListingTask(turn, 'choiceInDoubt', listing);

  addEffect(turn, 'text', {
    kind: 'news',
    body: REPLIES.chosen(listing, offer),
    listingId,
    urgency: 'deal',
  });
  addEffect(turn, 'holdChoice', { listingId, offerNumber, at: message.at, messageId: message.id });
}

function askWhichCar(turn) {
  const { thread, menu, reading, awaited } = turn;
  const tries = awaited?.about === 'offerCar' ? awaited.tries + 1 : 1;
  thread.course.awaited = { about: 'offerCar', offerNumber: reading.offerNumber, tries };
  if (tries > MAX_REASKS) return openTask(turn, 'unclearChoice');
  const plates = menu.cars.map(({ registration }) => registration);
  say(turn, REPLIES.whichCar(new Set(plates).size === plates.length ? plates : []));
}

export function answerMenuReply(turn) {
  const { listings, menu, now } = turn;
  const { choice, needsCar, unavailableOffer } = menuReplyOf(turn);
  if (choice) return takeChoice(turn, choice);

  const open = listings.filter((listing) => isQuotingOpen(listing, now));
  if (!open.length) {
    // A number after the sale is not a late choice, but staff should see it.
    if (menu.cars[0]?.status === 'accepted') return openListingTask(turn, 'message', menu.cars[0]);
    return refuseAsLate(
      turn,
      listings.find((listing) => hasWaitingChoice(turn, listing)),
    );
  }
  if (turn.thread.consent !== 'on') return openTask(turn, 'unclearChoice');
  if (needsCar) return askWhichCar(turn);

  const isUnsent = open.length === 1 && menu.unsentNumbers.includes(unavailableOffer);
  say(turn, REPLIES[isUnsent ? 'notYetSent' : 'unavailable'](unavailableOffer));
  for (const { id } of open) if (mayReply(turn)) addEffect(turn, 'menu', { listingId: id });
}

/** Answers OFFERS. It goes by the stored status, so a closed listing counts until its expiry is recorded. */
export function listOffers(turn) {
  resume(turn);
  // Ending a pause has already sent the menus.
  if (turn.effects.length) return;
  const wanted = turn.listings.filter(
    ({ id, status }) => !hasEnded(status) || id === leadingCar(turn)?.listingId,
  );
  if (!wanted.length) {
    say(turn, REPLIES.nothingOpen());
    ask(turn);
  }
  for (const listing of wanted.filter(() => mayReply(turn))) {
    const type = isQuotingOpen(listing, turn.now) ? 'menu' : 'news';
    addEffect(turn, type, { listingId: listing.id, isFullList: true });
  }
}
