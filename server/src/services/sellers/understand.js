// Reads a text in the light of what its sender had really been sent by the time they wrote it.
import { MENU_LIFE, cameBefore } from '@dealer-car-buying/rules/conversation';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { readSellerText } from '@dealer-car-buying/rules/texts/readSellerText';
import * as SmsMessage from '../../models/SmsMessage.js';
import { openIdsOf } from './listingsOfSeller.js';
import { listStandingOffers } from './menus.js';
import { numberMayAnswerStaff } from './staffQuestions.js';

// A carrier that sends a text twice gives it two ids.
const REPEAT_WITHIN = 30 * SECOND;

/** The standing offers of an open listing that `menus` showed, with every amount shown. */
async function offersShown(tx, listing, menus) {
  const shown = menus
    .filter(({ listingId }) => listingId === listing.id)
    .flatMap(({ offers }) => JSON.parse(offers));
  return (await listStandingOffers(tx, listing))
    .map((offer) => ({
      ...offer,
      car: listing,
      amounts: shown.filter(([number]) => number === offer.offerNumber).map(([, amount]) => amount),
    }))
    .filter(({ amounts }) => amounts.length);
}

async function recallMenus(tx, message, listings) {
  const openIds = openIdsOf(listings);
  const menus = (await SmsMessage.listSentMenus(tx.db, message.phone)).filter(
    (menu) =>
      cameBefore(menu, message) &&
      (message.at - menu.sentAt < MENU_LIFE || openIds.includes(menu.listingId)),
  );
  const listingIds = new Set(menus.map(({ listingId }) => listingId));
  const cars = listings.filter(({ id }) => listingIds.has(id));
  const offers = [];
  for (const car of cars.filter(({ id }) => openIds.includes(id))) {
    offers.push(...(await offersShown(tx, car, menus)));
  }
  const otherCars = cars.filter(({ id }) => !offers.some(({ listingId }) => listingId === id));
  return { lastMenu: menus.at(-1), cars, offers, otherCars, carCount: listingIds.size };
}

/** Whether the text can be an answer to the thread's standing question. */
async function followsQuestion(tx, thread, message) {
  const asked = thread.question && (await SmsMessage.findQuestion(tx.db, thread));
  if (!asked || !cameBefore(asked, message)) return false;
  const last = await SmsMessage.findLastRead(tx.db, thread.phone);
  return last?.body !== message.body || Math.abs(message.at - last.at) > REPEAT_WITHIN;
}

const answersMenu = ({ choice, needsCar, unavailableOffer }) =>
  Boolean(choice || needsCar || unavailableOffer);

/** `readSellerText`'s reading, with the `offers` and `cars` that it was read against. */
export async function understand(tx, thread, { message, listings, isOver }) {
  // No question stands, but a rego would be the natural thing to send.
  const expectsPlate = isOver || (thread.isAsking && !thread.question);
  const { lastMenu, cars, ...menu } = await recallMenus(tx, message, listings);
  const readAs = (question, context) => ({
    ...readSellerText(message.body, { question, ...context }),
    offers: menu.offers,
    cars,
  });

  const isOnMenu = menu.offers.length > 0 || (cars.length > 0 && !thread.question);
  if (isOnMenu || (!thread.question && listings.some(({ status }) => status === 'open'))) {
    const isAsked = !lastMenu || !(await numberMayAnswerStaff(tx, message, lastMenu));
    // While we are asking about another car, a bare number could be for that one.
    const carCount = menu.carCount + (thread.question ? 1 : 0);
    const reading = readAs(isAsked ? 'offer' : null, { ...menu, carCount });
    if (answersMenu(reading)) return { ...reading, answersMenu: true };
    if (!thread.question && !expectsPlate) return reading;
  }
  if (await followsQuestion(tx, thread, message)) return readAs(thread.question);

  const asPlate = (expectsPlate || thread.question === 'registration') && readAs('registration');
  // Unasked, a word or a number by itself is not taken for a personalised plate.
  return /\d\D|\D\d/.test(asPlate?.facts?.registration ?? '') ? asPlate : readAs(null);
}
