// Reads a seller's text. It only reports: what the text says, and which clauses it cannot account for.
import { readPuttingOff, readWhichCar, readYesOrNo } from './answers.js';
import { readKnownCar, sortByCar } from './cars.js';
import { readChoice } from './choice/readChoice.js';
import { readConsent } from './consent.js';
import { readCorrection, takeCorrectionWords } from './corrections.js';
import { readCondition } from './facts/condition.js';
import { readFeatures } from './facts/features.js';
import { readBareName, readIntroduction } from './facts/name.js';
import { readOdometerAndPrice, takeFigureOffers } from './facts/odometerAndPrice.js';
import { readLabelledPlates, readPersonalPlate, readStandardPlates } from './facts/plate.js';
import { readSignature, takeStaffNames } from './facts/signature.js';
import { readState } from './facts/state.js';
import {
  readAskedSuburb,
  readOtherSuburb,
  readSuburbAfterName,
  readUnaskedNameAndSuburb,
  takeLocale,
} from './facts/suburb.js';
import { readVehicle } from './facts/vehicle.js';
import { readVin } from './facts/vin.js';
import { Message } from './Message.js';
import { ownWordsOf } from './ownWords.js';
import { readKnownQuestions, readOtherQuestions } from './questions.js';
import { isHarmless, takeCourtesy, takeExcuses, takeSmallTalk } from './smallTalk.js';
import { tidyText } from './tidyText.js';
import { readConcerns, readKeyword, readWithdrawal } from './wishes.js';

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
function readRequests(message, scene) {
  const withdraw = readWithdrawal(message);
  const asks = readKnownQuestions(message, scene);
  const concerns = readConcerns(message);
  takeSmallTalk(message, scene);
  const puttingOff = readPuttingOff(message, scene);
  takeFigureOffers(message);
  concerns.push(...readOtherQuestions(message));
  takeCourtesy(message);
  takeCorrectionWords(message);
  const unsure = puttingOff.unsure || asks.includes('worth');
  return { withdraw, asks, concerns, ...puttingOff, unsure };
}

/** The facts that need no label, each reader leaving fewer words for the next. */
function readFacts(message, scene, earlier) {
  const findings = [...earlier];
  const has = (name) => findings.some((each) => each.name === name);
  findings.push(...readVehicle(message, scene));
  findings.push(...readStandardPlates(message, scene));
  if (!has('suburb') && !scene.expects('suburb'))
    findings.push(...readOtherSuburb(message, scene, has('name')));
  findings.push(...readState(message, scene));
  if (!has('registration')) findings.push(...readPersonalPlate(message, scene));
  findings.push(...readOdometerAndPrice(message, scene));
  const condition = readCondition(message, scene);
  findings.push(...condition.findings);
  const answer = readYesOrNo(message, scene);
  if (!has('name')) findings.push(...readBareName(message, scene, has('suburb')));
  if (!has('name') && !has('suburb') && !scene.facts.name && scene.isAsking && findings.length) {
    findings.push(...readUnaskedNameAndSuburb(message, scene));
  }
  if (!has('suburb')) findings.push(...readOtherSuburb(message, scene, has('name')));
  const name = findings.find((each) => each.name === 'name');
  if (name && !has('suburb') && scene.asked.includes('suburb') && !scene.facts.suburb) {
    findings.push(...readSuburbAfterName(message, scene, name));
  }
  if (has('suburb') || scene.asked.includes('suburb')) takeLocale(message);
  findings.push(...readFeatures(message, scene));
  return { findings, answer: condition.isClear ? 'no' : answer };
}

function howOf({ name, isImplied }, { asked, corrects, mayCorrect, facts, question }, isNewCar) {
  if (isImplied) return 'implied';
  // A new plate may be a second car, unless the seller plainly says that it is not.
  const isCorrecting = name === 'registration' ? corrects || question === 'confirm' : mayCorrect;
  if (isCorrecting && facts[name] !== undefined && !isNewCar) return 'correction';
  return asked.includes(name) ? 'answer' : 'labelled';
}

const mapFindings = (byName, valueOf) =>
  Object.fromEntries([...byName].map(([name, finding]) => [name, valueOf(finding)]));

/** Sorts what nobody claimed into small talk, questions and clauses that a person must read. */
function readRest(message, scene) {
  const rest = { questions: [], unread: [] };
  const clausesInTasks = new Set(
    message.words.filter(({ role }) => role === 'concern').map(({ clause }) => clause),
  );
  for (const piece of message.pieces()) {
    const clause = message.clauseAround(piece);
    const isWholeClause = piece.from === clause.from && piece.to === clause.to;
    const isBareQuestion = message.isAsked(piece) && isWholeClause && piece.to - piece.from > 2;
    const isInTask = clausesInTasks.has(message.words[piece.from].clause);
    if (isInTask || (!isBareQuestion && isHarmless(message, piece, scene))) {
      message.claim(piece, 'smallTalk');
    } else if (message.isAsked(piece))
      rest.questions.push({ kind: 'question', words: message.typedOf(clause) });
    else rest.unread.push(message.typedOf(clause));
  }
  return { ...rest, unread: [...new Set(rest.unread)] };
}

function readMessage(message, setting) {
  const consent = readConsent(message, setting);
  const keyword = readKeyword(message);
  takeExcuses(message);
  const isOpening = !setting.question && !setting.cars.length && !setting.offers.length;
  const hasCarQuestion = ![null, 'offer'].includes(setting.question);
  const isAsking = (isOpening || hasCarQuestion) && setting.pending !== 'staff';
  const scene = { ...setting, isAsking, ...readCorrection(message, setting) };
  takeStaffNames(message, scene);
  const { findings: signed, signatureAt } = readSignature(message, scene);
  const body = message.source.slice(0, message.words[signatureAt]?.start);
  const chosen = !consent && !keyword && readChoice(body, scene);
  if (chosen && !signed.length) return chosen;
  if (chosen) return { ...chosen, facts: { name: signed[0].value }, how: { name: 'labelled' } };

  const placed = readAskedSuburb(message, scene);
  const carId = readKnownCar(message, scene);
  const earlier = [
    ...signed,
    ...placed,
    ...readVin(message, scene),
    ...readLabelledPlates(message, scene),
    ...readIntroduction(message, scene),
  ];
  const whichCar = readWhichCar(message, scene);
  const requests = readRequests(message, scene);
  const { findings, answer } = readFacts(message, { ...scene, isUnsure: requests.unsure }, earlier);
  const { first, second } = sortByCar(message, findings, scene, whichCar);
  const { questions, unread } = readRest(message, scene);
  const anotherCar = whichCar.anotherCar && !second;
  const wrongFacts = scene.wrong.filter((name) => !first.has(name));
  // "Yes, but" with something that we could not read confirms nothing.
  const hasReservation =
    unread.length > 0 && /\b(?:but|except|apart|although)\b/i.test(message.source);
  const isQualified = answer === 'yes' && (wrongFacts.length > 0 || hasReservation);
  return {
    ...requests,
    consent,
    keyword,
    carId,
    anotherCar,
    sameCar: whichCar.sameCar,
    facts: mapFindings(first, ({ value }) => value),
    how: mapFindings(first, (finding) => howOf(finding, scene, anotherCar)),
    otherFacts: second && mapFindings(second, ({ value }) => value),
    place: first.get('suburb')?.place ?? null,
    isKnownSuburb: first.get('suburb')?.isKnown ?? false,
    answer: isQualified ? null : answer,
    wrongFacts,
    concerns: [...requests.concerns, ...questions],
    smallTalk: message.words.some(({ role }) => ['smallTalk', 'greeting', 'thanks'].includes(role)),
    unread,
  };
}

/** The setting and the reading are described in docs/reader.md. */
export function readText(text, given = {}) {
  const known = Object.entries(given).filter(([, value]) => value !== undefined && value !== null);
  const setting = { ...NO_SETTING, ...Object.fromEntries(known) };
  const tidy = tidyText(text.slice(0, LONGEST_TEXT));
  const tooLong = { ...nothingRead(), unread: [tidy.slice(0, 200)] };
  // A few characters unfold into many when tidied, so the limit holds for both forms.
  if (Math.max(text.length, tidy.length) > LONGEST_TEXT) return tooLong;
  const own = ownWordsOf(tidy, setting.ourTexts);
  if (!own) return { ...nothingRead(), isEmpty: true };
  const message = new Message(own);
  if (message.words.length > MOST_WORDS) return tooLong;
  return {
    ...nothingRead(),
    ...(message.words.length ? readMessage(message, setting) : readWithoutWords(text)),
  };
}
