// Reads a seller's text. It only reports: what the text says, and which clauses it cannot account for.
import { readPuttingOff, readWhichCar } from './answers.js';
import { readKnownCar, sortByCar } from './cars.js';
import { readChoice } from './choice.js';
import { readConsent } from './consent.js';
import { readCorrection, takeCorrectionWords } from './corrections.js';
import { takeFigureOffers } from './facts/odometerAndPrice.js';
import { readLabelledFacts, readOtherFacts } from './facts/readFacts.js';
import { readSignature, takeStaffNames } from './facts/signature.js';
import { readAskedSuburb } from './facts/suburb.js';
import { holdsBack, readLeftovers } from './leftovers.js';
import { Message } from './Message.js';
import { ownWordsOf } from './ownWords.js';
import { PHRASES } from './phrases.js';
import { readKnownQuestions, readOtherQuestions } from './questions.js';
import { takeCourtesy, takeExcuses, takeSmallTalk } from './smallTalk.js';
import { tidyText } from './tokens.js';
import { readConcerns, readKeyword, readWithdrawal } from './wishes.js';

/**
 * @typedef {object} Setting What each part of the reader is given: the keys in docs/reader.md, and these.
 * @property {boolean} isAsking We are asking about a car, or this text opens the conversation.
 * @property {(fact: string) => boolean} asksFor Whether our question asks for a fact.
 * @property {string[]} deniedFacts The facts that the text calls wrong.
 * @property {string[]} correctableFacts The facts that a bare value in a correction can be.
 * @property {(fact: string) => boolean} expects Whether a fact is asked for or correctable.
 * @property {boolean} corrects The text says that it is a correction: "oops", "not 85000".
 * @property {boolean} mayCorrect It does, or it hints at one ("actually"), or it answers the read-back.
 * @property {boolean} mayOnlyApologise It only has a word such as "sorry", which can open an answer too.
 * @property {boolean} isUnsure The seller says that they do not know. It is set once requests are read.
 */

/** A longer text (ten SMS parts), or one of more words, goes to staff unread, which bounds the work. */
export const LONGEST_TEXT = 1600;
export const MOST_WORDS = 160;

// prettier-ignore
const NO_SETTING = {
  question: null, lastAnswered: null, pending: null, facts: {}, cars: [],
  offers: [], carCount: 1, otherCars: [], ourTexts: [], staffNames: [],
};

// prettier-ignore
const nothingRead = () => ({
  isEmpty: false, facts: {}, how: {}, otherFacts: null, place: null, isKnownSuburb: false,
  answer: null, wrongFacts: [], skip: false, unsure: false, later: false,
  choice: null, unavailableOffer: null, needsCar: false, offerNumber: null,
  carId: null, anotherCar: false, sameCar: false,
  consent: null, withdraw: false, keyword: null, asks: [], concerns: [], smallTalk: false, unread: [],
});

function readWithoutWords(text) {
  if (/[👍👌✅✔]/u.test(text)) return { answer: 'yes', smallTalk: true };
  if (/[👎❌]/u.test(text)) return { answer: 'no' };
  return text.includes('?') ? { asks: ['how'] } : { smallTalk: true };
}

/** What the seller wants or asks, and their courtesies. All of it is claimed before most facts are read. */
function readRequests(message, setting) {
  const withdraw = readWithdrawal(message);
  const asks = readKnownQuestions(message, setting);
  const concerns = readConcerns(message);
  takeSmallTalk(message, setting);
  const puttingOff = readPuttingOff(message, setting);
  takeFigureOffers(message);
  concerns.push(...readOtherQuestions(message));
  takeCourtesy(message);
  takeCorrectionWords(message);
  const unsure = puttingOff.unsure || asks.includes('worth');
  return { withdraw, asks, concerns, ...puttingOff, unsure };
}

/** How a fact was given: `implied`, as a `correction`, as the `answer` to our question, or `labelled`. */
function howOf({ name, isImplied }, { asksFor, corrects, mayCorrect, facts, question }, isNewCar) {
  if (isImplied) return 'implied';
  // A new plate may be a second car, unless the seller plainly says that it is not.
  const isCorrecting = name === 'registration' ? corrects || question === 'confirm' : mayCorrect;
  if (isCorrecting && facts[name] !== undefined && !isNewCar) return 'correction';
  return asksFor(name) ? 'answer' : 'labelled';
}

const mapFindings = (byName, valueOf) =>
  Object.fromEntries([...byName].map(([name, finding]) => [name, valueOf(finding)]));

/** Works out the rest of the `Setting`, which claims the words of a correction. */
function settingFor(message, given) {
  const isOpening = !given.question && !given.cars.length && !given.offers.length;
  const hasCarQuestion = ![null, 'offer'].includes(given.question);
  const isAsking = (isOpening || hasCarQuestion) && given.pending !== 'staff';
  return { ...given, isAsking, ...readCorrection(message, given) };
}

/** The order matters, since each part reads only the words that those before it left unclaimed. */
function readMessage(message, given) {
  const consent = readConsent(message, given);
  const keyword = readKeyword(message);
  takeExcuses(message);
  const setting = settingFor(message, given);
  takeStaffNames(message, setting);
  const { findings: signed, signatureAt } = readSignature(message, setting);
  const body = message.source.slice(0, message.words[signatureAt]?.start);
  const chosen = !consent && !keyword && readChoice(body, setting);
  if (chosen && !signed.length) return chosen;
  if (chosen) return { ...chosen, facts: { name: signed[0].value }, how: { name: 'labelled' } };

  const placed = readAskedSuburb(message, setting);
  const carId = readKnownCar(message, setting);
  const earlier = [...signed, ...placed, ...readLabelledFacts(message, setting)];
  const whichCar = readWhichCar(message, setting);
  const requests = readRequests(message, setting);
  setting.isUnsure = requests.unsure;
  const { findings, answer } = readOtherFacts(message, setting, earlier);
  const { first, second } = sortByCar(message, findings, setting, whichCar);
  const { questions, unread } = readLeftovers(message, setting);

  const anotherCar = whichCar.anotherCar && !second;
  const wrongFacts = setting.deniedFacts.filter((name) => !first.has(name));
  // "Yes, but" with something that we could not read confirms nothing.
  const hasReservation = unread.length > 0 && holdsBack(message);
  const isQualified = answer === 'yes' && (wrongFacts.length > 0 || hasReservation);
  return {
    ...requests,
    consent,
    keyword,
    carId,
    anotherCar,
    sameCar: whichCar.sameCar,
    facts: mapFindings(first, ({ value }) => value),
    how: mapFindings(first, (finding) => howOf(finding, setting, anotherCar)),
    otherFacts: second && mapFindings(second, ({ value }) => value),
    place: first.get('suburb')?.place ?? null,
    isKnownSuburb: first.get('suburb')?.isKnown ?? false,
    answer: isQualified ? null : answer,
    wrongFacts,
    concerns: [...requests.concerns, ...questions],
    smallTalk: message.hasRole('smallTalk', 'thanks'),
    unread,
  };
}

/** The setting and the reading are described in docs/reader.md. */
export function readText(text, partial = {}) {
  const known = Object.entries(partial).filter(([, value]) => (value ?? null) !== null);
  const given = { ...NO_SETTING, ...Object.fromEntries(known) };
  const tidy = tidyText(text.slice(0, LONGEST_TEXT));
  const tooLong = { ...nothingRead(), unread: [tidy.slice(0, 200)] };
  // A few characters unfold into many when tidied, so the limit holds for both forms.
  if (Math.max(text.length, tidy.length) > LONGEST_TEXT) return tooLong;
  const own = ownWordsOf(tidy, given.ourTexts);
  if (!own) return { ...nothingRead(), isEmpty: true };
  const message = new Message(own);
  if (message.words.length > MOST_WORDS) return tooLong;
  return {
    ...nothingRead(),
    ...(message.words.length ? readMessage(message, given) : readWithoutWords(text)),
  };
}

/**
 * A pattern is compiled when it is first used, and again for speed when it is next used, which would
 * slow the first texts. This does both in many short steps, between which a server can do other work.
 */
export function* stepsToPrepare() {
  for (const { examples, isIn } of PHRASES) yield [isIn(examples[0]), isIn(examples[0])];
  yield readText('ABC123 VIC, 2016 Amarok', { question: 'registration' });
  yield readText('Sam, Geelong', { question: 'name' });
}
