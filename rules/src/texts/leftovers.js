// Decides whether the words that no part of the reader has claimed are harmless, or must go to staff.
import { findBadge, modelOfKey } from '../models.js';
import { findMake } from '../vehicles.js';
import { anyOf, phrase } from './phrases.js';
import { CONTACT, DATE, wordsOf } from './tokens.js';
import { isCarTalk, isEveryday, isGlue } from './words/everydayWords.js';

const FACT_ROLES = ['fact', 'plate', 'state', 'vehicle', 'make', 'name', 'place'];
const isCount = (word) => /^(?:\d{1,2}|20[0-3]\d)$/.test(word) || word === DATE;

const SERIES_CODE = /^(?:[a-z]{1,2}\d{1,3}[a-z]?|\d{2,3}(?:t|i|d|gt|l))$/;

const RESERVATION = phrase(
  'a word that holds something back from a yes',
  `but, except, although, though, tho, apart, aside, besides, other than`,
  ['yes apart from the colour'],
);
const DETAIL = anyOf(
  `prices?, asking, amount, figure, kms?, ks, klms, kilomet[a-z]{1,4}, odo[a-z]{0,6}, mileage, year, model, colou?r,
  rego, plates?, state`,
);
const ABOUT_A_DETAIL = phrase(
  'a detail of the read-back, or a change to one',
  `${DETAIL}, spelt, spell(?:ed|ing), more, less, lower, newer, older, changed?, update`,
  ['the price should be lower'],
);
const ONLY_AGREES = phrase(
  'a clause that names a detail or an update only to accept it',
  `^(?:(?:yes|yep|yeah|the|and|${DETAIL}) ){1,8}(?:is|are|looks?) (?:all |both )?(?:right|correct|fine|good)$,
  ^(?:yes )?thank(?:s| you) for the update$`,
  ['yes the rego is correct', 'price and kms are right', 'thanks for the update'],
);

export const holdsBack = (message) => RESERVATION.isIn(message.plainOf(message.whole));

/** "Yes, the kms are a bit more now" is all plain words, but it disputes the read-back. */
function disputesReadBack(message, piece) {
  const onlyAgrees = ONLY_AGREES.isIn(message.plainOf(message.clauseAround(piece)));
  const isAboutDetail = !onlyAgrees && ABOUT_A_DETAIL.isIn(message.plainOf(piece));
  if (!message.hasRole(...FACT_ROLES)) return isAboutDetail || holdsBack(message);
  // With a fact in the text, the piece may only label it: "but the price is 19k", "19k is the price".
  const isFactAt = (at) => FACT_ROLES.includes(message.roleAt(at));
  const labelsLast =
    isFactAt(piece.from - 1) && /^(?:as|is|for|on)$/.test(message.plainAt(piece.from));
  return isAboutDetail && message.hasRole('yes') && !isFactAt(piece.to) && !labelsLast;
}

/** A model or series that was too doubtful to take as a fact: "golf", "e46", "fg". */
const isCarName = (word) =>
  !isEveryday(word) &&
  !/^\d+$/.test(word) &&
  Boolean(modelOfKey(word) || findBadge(word) || SERIES_CODE.test(word));

/**
 * Whether staff need not see a piece. While we are asking about a car, the seller may praise
 * it and say why it is going. Later, anything beyond a courtesy or a fact may bear on the sale.
 */
export function isHarmless(message, piece, { isAsking, question, facts }) {
  const repeated = isAsking ? wordsOf(`${facts.name ?? ''} ${facts.suburb ?? ''}`) : [];
  const words = message
    .wordsIn(piece)
    .map(({ plain }) => plain)
    .filter((word) => !repeated.includes(word));
  if (words.every(isGlue)) return true;
  const roles = message.wordsIn(message.clauseAround(piece)).map(({ role }) => role);
  const isBesideFact = roles.some((role) => FACT_ROLES.includes(role));
  // One word where we asked for a name may be one that we took for a plain word.
  const mayBeName = question === 'name' && !roles.includes('name') && roles.length === 1;
  const isOfCar = (word) => isCarTalk(word) || (isAsking && !facts.odometerKm && isCarName(word));
  const isRemark = (isAsking || isBesideFact) && !mayBeName && words.some(isOfCar);
  // "Will send them tomorrow when it's light" only says more of the same.
  const putsOff = isAsking && roles.includes('later') && words.length < 8;
  if (question === 'confirm' && !putsOff && disputesReadBack(message, piece)) return false;
  const isSignature = words.length === 1 && message.words.length > 1;
  return words.every(
    (word) =>
      isGlue(word) ||
      (isBesideFact && /^(?:no|nah|nope|nothing)$/.test(word)) ||
      (isRemark && (isOfCar(word) || isCount(word) || findMake(word))) ||
      (putsOff && (isEveryday(word) || isCount(word))) ||
      (word === CONTACT && isSignature),
  );
}

/** Claims the harmless pieces, and gives the others as `questions` for staff and `unread` clauses. */
export function readLeftovers(message, setting) {
  const questions = [];
  const unread = new Set();
  const clausesInTasks = new Set(
    message.words.filter(({ role }) => role === 'concern').map(({ clause }) => clause),
  );
  for (const piece of message.pieces()) {
    const clause = message.clauseAround(piece);
    const isQuestion = message.hasQuestionMark(piece);
    const isWholeClause = piece.from === clause.from && piece.to === clause.to;
    const isWholeQuestion = isQuestion && isWholeClause && piece.to - piece.from > 2;
    const isInTask = clausesInTasks.has(message.words[piece.from].clause);
    if (isInTask || (!isWholeQuestion && isHarmless(message, piece, setting)))
      message.claim(piece, 'smallTalk');
    else if (isQuestion) questions.push({ kind: 'question', words: message.typedOf(clause) });
    else unread.add(message.typedOf(clause));
  }
  return { questions, unread: [...unread] };
}
