// Decides which standing offer, if any, a text chooses.
import { AMOUNT } from '../limits.js';
import { findMake } from '../vehicles.js';
import { ACCEPTS, CHOICE, NAMES_OFFER } from './choiceWording.js';
import { NUMBER_WORDS, figureOf } from './facts/figures.js';
import { withoutCourtesy } from './smallTalk.js';
import { wordsOf } from './tokens.js';
import { isEveryday } from './words/everydayWords.js';

/** No choice is wordier than this, in characters. */
const LONGEST_CHOICE = 200;
// Letters, digits and harmless punctuation. A question mark, a sum or an unknown emoji is not understood.
const PLAIN_CHARACTERS = /^[\p{L}\p{M}\d\s.,;:!'"()#$@&*-]+$/u;
const LONGEST_NAME_WORDS = 8;
const SPELLING = [
  // Only "no 4" and "no. 4" say number; "no, 4" and "no thanks 4" start with a refusal.
  [/\bno\b(?!\.? ?#?(?:\d|two|three|four|five))/gi, 'refusal'],
  [/\b(offer|option|opt|number|no|accept)(?=\d)/gi, '$1 '],
  // An apology may be a refusal or a correction.
  [/\bsorry\b/gi, 'refusal'],
  [/[#&]/g, ' '],
  [/@/g, ' at '],
  // Text-speak: "happy 2 accept", "thanks 4 that".
  [
    /\b(want|like|happy|going|have|ok|okay|good|love) 2 (?=accept|go|take|lock|confirm)/gi,
    '$1 to ',
  ],
  [/\b(thanks|thx|ta|cheers|you) 4 (?=[a-z])/gi, '$1 for '],
  [/(?<=\d) (?=000\b|k\b|grand\b|dollars\b)|(?<=\$) |(?<=\$\d{1,3}) (?=\d{3}\b)/gi, ''],
];
/** The words after which "one" is an offer's number. */
const BEFORE_NUMBER_ONE = /^(?:|offer|option|number|no|accept|with)$/;

const squash = (name) => wordsOf(String(name ?? '')).join('');

/** Whether a name, in lower case without spaces, is a car's plate, make or model. */
function fitsCar(name, { registration, year, make, model }) {
  const descriptions = [make, model, wordsOf(model)[0], `${make} ${model}`];
  const names = [registration, ...descriptions, ...descriptions.map((each) => `${year} ${each}`)];
  return names.some((each) => squash(each) === name) || findMake(name) === make;
}

/** Whether a name, in lower case without spaces, is a dealership's name or its first words. */
function fitsDealership(name, dealershipName) {
  const words = wordsOf(dealershipName.replace('&', ' '));
  return words.some((_, last) => {
    const start = words.slice(0, last + 1);
    const isDistinctive = last === words.length - 1 || !start.every(isEveryday);
    return isDistinctive && [name, name.replace(/s$/, '')].includes(start.join(''));
  });
}

/** The longest name of a dealership or car that starts at `words[start]`. */
function dealerOrCarAt(words, start, { dealershipNames, cars }) {
  for (let end = Math.min(start + LONGEST_NAME_WORDS, words.length); end > start; end -= 1) {
    const name = words.slice(start, end).join('');
    // Alone, these are numbers and amounts, even with a 2000 Mazda 3 or a Two Wells Motors in play.
    if (/^\d{1,5}$/.test(name) || NUMBER_WORDS.has(name)) continue;
    if (cars.some((car) => fitsCar(name, car))) return { kind: 'CAR', value: name, end };
    if (dealershipNames.some((each) => fitsDealership(name, each))) {
      return { kind: 'DEALER', value: name, end };
    }
  }
  return null;
}

function numberOrAmountAt(words, start) {
  const word = words[start];
  const end = start + 1;
  if (/^[1-9]\d{0,2}$/.test(word) && Number(word) < AMOUNT.min) {
    return { kind: 'NUMBER', value: Number(word), end };
  }
  // In "the Ford one" and "I'll take one", "one" is not a number.
  if (
    NUMBER_WORDS.get(word) &&
    (word !== 'one' || BEFORE_NUMBER_ONE.test(words[start - 1] ?? ''))
  ) {
    return { kind: 'NUMBER', value: NUMBER_WORDS.get(word), end };
  }
  const figure = figureOf(word);
  const isAmount = figure?.value >= AMOUNT.min && figure.unit !== 'km';
  return isAmount ? { kind: 'AMOUNT', value: figure.value, end } : null;
}

/** The `outline` of a text, with each thing that it names as its kind, and the things `named`. */
function outlineOf(body, known) {
  const text = SPELLING.reduce((said, spelling) => said.replace(...spelling), body);
  const words = withoutCourtesy(wordsOf(text).join(' ')).split(' ');
  const named = { NUMBER: [], AMOUNT: [], DEALER: [], CAR: [] };
  const outline = [];
  for (let at = 0; at < words.length;) {
    const thing = dealerOrCarAt(words, at, known) ?? numberOrAmountAt(words, at);
    if (thing) named[thing.kind].push(thing.value);
    outline.push(thing?.kind ?? words[at]);
    at = thing?.end ?? at + 1;
  }
  return { outline: outline.join(' '), named };
}

/** Finds the one offer that fits everything that the text names. */
function findOffer(named, { offers, carCount, otherCars }) {
  const [number] = named.NUMBER;
  const isNamedCar = (car) => named.CAR.every((name) => fitsCar(name, car));
  const forCar = offers.filter(({ car }) => isNamedCar(car));
  if (named.CAR.length && !forCar.length && !otherCars.some(isNamedCar)) return null;
  const numbered = forCar.filter(({ offerNumber }) => !number || offerNumber === number);
  if (number && numbered.length === 0) return { unavailableOffer: number };

  const fitting = numbered.filter(
    ({ amounts, dealershipName }) =>
      named.AMOUNT.every((amount) => amounts.includes(amount)) &&
      named.DEALER.every((name) => fitsDealership(name, dealershipName)),
  );
  if (fitting.length === 0) return null;

  const countListings = (some) => new Set(some.map(({ listingId }) => listingId)).size;
  const hasOneCar = carCount <= 1 && countListings(offers) === 1;
  const namesOneCar =
    named.CAR.length > 0 && countListings(forCar) === 1 && !otherCars.some(isNamedCar);
  const namesOneAmount = named.AMOUNT.length > 0 && countListings(fitting) === 1;
  if (!hasOneCar && !namesOneCar && !namesOneAmount)
    return { needsCar: true, offerNumber: number ?? null };

  const [{ listingId, offerNumber }, rival] = fitting;
  return rival ? null : { choice: { listingId, offerNumber } };
}

/** One of `{ choice }`, `{ unavailableOffer }` and `{ needsCar, offerNumber }`, or null if nothing is chosen. */
export function readChoice(body, { question, offers, carCount, otherCars, isAsking }) {
  const isAtMenu = question === 'offer';
  if (!isAtMenu && offers.length === 0) return null;
  if (body.length > LONGEST_CHOICE || !PLAIN_CHARACTERS.test(body)) return null;

  const { outline, named } = outlineOf(body, {
    dealershipNames: offers.map(({ dealershipName }) => dealershipName),
    cars: [...offers.map(({ car }) => car), ...otherCars],
  });
  if (!CHOICE.test(`${outline} `)) return null;

  const accepts = ACCEPTS.isIn(outline);
  const namesOffer = NAMES_OFFER.isIn(outline);
  const namesDetail = named.AMOUNT.length + named.DEALER.length > 0;
  // While we are asking about another car, "I'll take 19000" is its price.
  if (isAsking && !namesOffer && !named.CAR.length && !named.DEALER.length) return null;
  const isChoice = named.NUMBER.length ? isAtMenu || accepts || namesOffer : accepts && namesDetail;
  return isChoice ? findOffer(named, { offers, carCount, otherCars }) : null;
}
