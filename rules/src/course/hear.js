// Gives the reader its setting, so that a text is read as a reply to what the seller was last sent: a
// question, a menu, or neither.
import { isQuestion } from '../conversation.js';
import { readText } from '../texts/readText.js';
import {
  carsTextMayMean,
  carsUnderWay,
  factsOf,
  hasFacts,
  lapsedCar,
  lastCarIfReady,
} from './cars.js';
import { askedCar } from './questions.js';

// Few private cars cost this much, and most have gone this far.
const LEAST_UNASKED_KM = 60_000;
const QUESTIONS_BEFORE_FIGURES = ['state', 'vehicle'];

// Unasked, a word or a number by itself is not taken for a personalised plate.
const isPlainlyPlate = (plate) => /\d\D|\D\d/.test(plate ?? '');

export const isMenuReply = ({ choice, needsCar, unavailableOffer }) =>
  Boolean(choice || needsCar || unavailableOffer);

/** Whoever is thanked in a reply to staff is one of them, whatever name their account has. */
const namesThankedIn = (text) =>
  /\b(?:thanks|thank you|cheers|ta) ([a-z]{2,20})[.!]?$/i.exec(text.trim())?.slice(1) ?? [];

/** Gives `readAs(question, more)`, which reads the text as if that question had been asked. */
function readerOf(state, text, car, { menu, ourTexts, staffNames, question }) {
  const { thread } = state;
  const spokenOf = car ?? lastCarIfReady(state);
  const doubtsSuburb = question === 'suburb' && car.course.suburbCheck === 'due';
  const setting = {
    lastAnswered: spokenOf?.course.lastAnswered,
    facts: spokenOf ? factsOf(state, spokenOf) : thread.name ? { name: thread.name } : {},
    cars: carsTextMayMean(state).map((each) => ({ ...factsOf(state, each), id: each.id })),
    offers: menu.offers,
    otherCars: menu.otherCars,
    carCount: menu.carCount,
    ourTexts,
    staffNames: [...staffNames, ...(thread.course.staffAsked ? namesThankedIn(text) : [])],
    pending: isQuestion(thread.course.staffAsked) ? 'staff' : doubtsSuburb ? 'suburb' : null,
  };
  return (asked, more) => readText(text, { ...setting, question: asked, ...more });
}

/** `takesBareNumber` is false if the number could answer something that staff asked. Otherwise it is a choice. */
const readAsMenuReply = (readAs, { takesBareNumber }, carCount) =>
  takesBareNumber ? readAs('offer', { carCount, pending: null }) : readAs(null, { carCount });

/**
 * A seller who runs ahead sends the kilometres and then the price. Each is taken only where its size
 * leaves little doubt, and is repeated back.
 */
function readFigureAhead(readAs, { facts }, menu) {
  const name = ['odometerKm', 'askingPrice'].find((each) => facts[each] === undefined);
  if (!name) return undefined;
  const reading = readAs(name);
  const figure = reading.facts[name];
  const fits =
    name === 'odometerKm'
      ? figure >= LEAST_UNASKED_KM
      : figure < LEAST_UNASKED_KM && !menu.offers.length;
  return fits && !reading.unread.length ? reading : undefined;
}

/** Reads a text while a question about a car is being asked. It may still be a reply to a menu. */
function hearAnswer({ thread }, text, car, readAs, { menu, question, sawQuestion }) {
  const reading = readAs(sawQuestion ? question : null);
  if (isMenuReply(reading)) return reading;
  const mayRunAhead = sawQuestion && QUESTIONS_BEFORE_FIGURES.includes(question);
  const figure = mayRunAhead && !hasFacts(reading) && readFigureAhead(readAs, car, menu);
  if (figure) return figure;

  const isOfferNumber = question !== 'whichCar' && /^\d\d?$/.test(text.trim());
  const mayBeForMenu =
    isOfferNumber || reading.unread.length || thread.course.awaited?.about === 'offerCar';
  if (!menu.offers.length || !mayBeForMenu) return reading;
  // A number could be about the car that we are asking about, unless a menu has come since.
  // Counting that car too has the seller asked which car they mean.
  const isForMenuAlone = menu.isLatest && !hasFacts(reading);
  const asMenuReply = readAsMenuReply(readAs, menu, menu.carCount + (isForMenuAlone ? 0 : 1));
  return isMenuReply(asMenuReply) ? asMenuReply : reading;
}

/** Reads a text while nothing is being asked. It may be a reply to a menu, or a new car's plate. */
function hearUnasked(state, readAs, { menu }) {
  const hasMenu = menu.cars.length > 0 || state.listings.some(({ status }) => status === 'open');
  const reading = hasMenu ? readAsMenuReply(readAs, menu, menu.carCount) : readAs(null);
  if (isMenuReply(reading) || !reading.unread.length || reading.carId) return reading;
  const asPlate = readAs('registration');
  const isWhole = !carsUnderWay(state).length || !asPlate.unread.length;
  return isPlainlyPlate(asPlate.facts.registration) && isWhole ? asPlate : reading;
}

/** Gives the reader's reading of `text`. `recalled` is what the seller had been sent by then. */
export function hear(state, text, recalled) {
  const { thread } = state;
  const asked = askedCar(state);
  const car = asked ?? lapsedCar(state);
  const heard = { ...recalled, question: asked ? thread.question : car?.course.question };
  const readAs = readerOf(state, text, car, heard);

  if (thread.course.awaited?.about === 'dealerCall' && readAs(null).answer) return readAs(null);
  return heard.question
    ? hearAnswer(state, text, car, readAs, heard)
    : hearUnasked(state, readAs, heard);
}
