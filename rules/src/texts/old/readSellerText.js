// Reads a seller's text message. It never guesses: whatever is not clear is left unread.
import { readChoice } from './choice/readChoice.js';
import { clausesOf } from './clauses.js';
import { maskContactDetails } from './contactDetails.js';
import { readOdometerAndPrice } from './facts/odometerAndPrice.js';
import { readRegistration } from './facts/registration.js';
import { readSellerName } from './facts/sellerName.js';
import { readState } from './facts/state.js';
import { readSuburb } from './facts/suburb.js';
import { readIntent } from './intent/readIntent.js';
import { isReaction } from './reactions.js';
import { splitSignature, withoutFooter } from './signature.js';
import { tidyText } from './tidyText.js';

/** Nothing is read from a text of more characters than this (ten SMS parts), which bounds the work. */
export const LONGEST_TEXT = 1600;

function readFacts({ body, signer }, clauses, question, hasOffers) {
  const registration = readRegistration(clauses, question);
  const { odometerKm, askingPrice } = readOdometerAndPrice(body, question);
  const facts = {
    registration,
    state: readState(clauses, question, registration),
    odometerKm,
    // Once there are offers, an amount is haggling, unless we asked for the price of another car.
    askingPrice: hasOffers && question !== 'askingPrice' ? undefined : askingPrice,
    name: readSellerName(clauses, question) ?? signer,
    suburb: readSuburb(clauses, question),
  };
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));
}

/**
 * @param {string} text
 * @param {object} context
 * @param {?string} context.question The question that stands: a fact's name, 'photos' or 'offer'.
 *   With null, bare numbers and words are no answer.
 * @param {object[]} [context.offers] The standing offers that were sent to this phone, each
 *   `{ listingId, offerNumber, amounts, dealershipName, car: { registration, year, make, model } }`.
 * @param {number} [context.carCount] How many listings' menus went to this phone lately.
 * @param {object[]} [context.otherCars] The cars of those listings that have ended.
 * @returns {{ facts: object, intent: ?string, choice: ?object, unavailableOffer: ?number,
 *   needsCar: boolean, isReaction: boolean }}
 */
export function readSellerText(
  text,
  { question = null, offers = [], carCount = 1, otherCars = [] } = {},
) {
  const nothing = {
    facts: {},
    intent: null,
    choice: null,
    unavailableOffer: null,
    needsCar: false,
    isReaction: false,
  };
  const tidy = tidyText(text.slice(0, LONGEST_TEXT));
  if (isReaction(tidy)) return { ...nothing, isReaction: true };
  // A few characters unfold into many when tidied, so the limit holds for both forms.
  if (Math.max(text.length, tidy.length) > LONGEST_TEXT) return nothing;

  const message = splitSignature(maskContactDetails(withoutFooter(tidy)));
  const clauses = clausesOf(message.body);
  const intent = readIntent(clauses);
  const chosen = intent ? {} : readChoice(message.body, { question, offers, carCount, otherCars });
  const hasOffers = question === 'offer' || offers.length > 0;
  // A command or a choice is not also the answer to a question.
  const isAnswer = !intent && Object.keys(chosen).length === 0;
  const facts = readFacts(message, clauses, isAnswer ? question : null, hasOffers);
  return { ...nothing, facts, intent, ...chosen };
}
