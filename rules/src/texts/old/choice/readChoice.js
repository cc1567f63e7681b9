// Decides which standing offer, if any, a text chooses.
import { matchChoice } from './choiceWording.js';
import { fitsCar, fitsDealership, outlineOf } from './outline.js';

/** No choice is wordier than this, in characters. */
const LONGEST_CHOICE = 200;
// Letters, digits and harmless punctuation. A question mark, a sum or an unknown emoji is not understood.
const PLAIN_CHARACTERS = /^[\p{L}\p{M}\d\s.,;:!'"()#$@&*-]+$/u;

function resolve(named, { offers, carCount, otherCars }) {
  const [number] = named.NUMBER;
  const isNamedCar = (car) => named.CAR.every((name) => fitsCar(name, car));
  const forCar = offers.filter(({ car }) => isNamedCar(car));
  if (named.CAR.length && !forCar.length && !otherCars.some(isNamedCar)) return {};
  const numbered = forCar.filter(({ offerNumber }) => !number || offerNumber === number);
  if (number && numbered.length === 0) return { unavailableOffer: number };

  const fitting = numbered.filter(
    ({ amounts, dealershipName }) =>
      named.AMOUNT.every((amount) => amounts.includes(amount)) &&
      named.DEALER.every((name) => fitsDealership(name, dealershipName)),
  );
  if (fitting.length === 0) return {};

  const countListings = (some) => new Set(some.map(({ listingId }) => listingId)).size;
  const hasOneCar = carCount <= 1 && countListings(offers) === 1;
  const namesOneCar =
    named.CAR.length > 0 && countListings(forCar) === 1 && !otherCars.some(isNamedCar);
  const namesOneAmount = named.AMOUNT.length > 0 && countListings(fitting) === 1;
  if (!hasOneCar && !namesOneCar && !namesOneAmount) return { needsCar: true };

  const [{ listingId, offerNumber }, rival] = fitting;
  return rival ? {} : { choice: { listingId, offerNumber } };
}

/** One of `{ choice }`, `{ unavailableOffer }` and `{ needsCar }`, or `{}` if nothing is chosen. */
export function readChoice(body, { question, offers, carCount, otherCars }) {
  const isAsked = question === 'offer';
  if (!isAsked && offers.length === 0) return {};
  if (body.length > LONGEST_CHOICE || !PLAIN_CHARACTERS.test(body)) return {};

  const { outline, named } = outlineOf(body, {
    dealershipNames: offers.map(({ dealershipName }) => dealershipName),
    cars: [...offers.map(({ car }) => car), ...otherCars],
  });
  const wording = matchChoice(outline);
  if (!wording) return {};

  const namesDetail = named.AMOUNT.length + named.DEALER.length > 0;
  const isChoice = named.NUMBER.length
    ? isAsked || wording.accepts || wording.namesOffer
    : wording.accepts && namesDetail;
  return isChoice ? resolve(named, { offers, carCount, otherCars }) : {};
}
