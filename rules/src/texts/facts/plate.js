// Reads number plates, and tells them from the badges, dates and figures that look like them.
import { findBadge } from '../../models.js';
import { CONTACT, DATE } from '../tokens.js';
import { anyOf, fewWords, phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { isCarWord, isEngineBadge } from './carNames.js';
import { isStateWord } from './state.js';

// The general issues of every state, past and present: A is a letter and N a digit.
const STANDARD_SHAPES = wordSet(`AANNAA AAANNA AAANNN NAANAA NNNAAA NNNAAN NAAANNN ANNNAAA ANNAA
  AANNNN NAANNN AAANNAA`);
const LONGEST_PLATE = 9;
const MOST_PLATES = 4;
const MOST_WORDS_SEARCHED = 40;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const MEASURE =
  anyOf(`k, ks, kms?, klms?, kgs?, kw, kwh, hp, cc, ltr?, mths?, months?, m, yrs?, years?,
  wks?, weeks?, days?, hrs, mins?, st, nd, rd, th, ono, neg, aud, ish, kph, mph, grand, wd, cyl, dr, door,
  seats?, seater, odd, series`);
const NOT_A_PLATE = phrase(
  'a date or a measure, which only looks like a plate',
  `\\d{1,2}(?:st|nd|rd|th)?${MONTH}[a-z]{0,6}\\d{0,4}, ${MONTH}(?:\\d{1,2}|20\\d\\d),
  (?:march|april|june|july|sept)\\d{1,4}, \\d{1,7}${MEASURE}, (?:aud|exp)\\d{1,6},
  2(?:day|moro|morrow|nite|night), 4sale, ${CONTACT}, ${DATE}`,
  ['14MAR', '120kms', '12months'],
);
const LABEL = phrase(
  'a label before a plate',
  `(?:(?:personali[sz]ed|custom|private|vanity|licen[cs]e|number) )?(?:rego|reggo|regi?|regos|registrati?on|rejo|personali[sz]ed|
  plates?|numberplate)(?: number| no| num| plates?)?(?: (?:is|iz|are|r|reads|says|its|should be|actually|to)){0,3}`,
  ['rego is', 'personalised number plates'],
);
const DISOWNED = phrase(
  'words that make a plate some other one, or a code',
  `(?:not|isnt|wasnt|was|old (?:rego|plates?)(?: were| is)?|used to be|instead of|ignore|dont use|sold|code|
  claim(?: no)?|ref|(?:heard|ad|you)${fewWords(1)} on)$`,
  ['the plate isnt', 'heard you on'],
);
const DISOWNED_AFTER = phrase('the same, after it', `^(?:was|is my (?:wifes|husbands|old)|promo)`, [
  'was the old one',
]);

const hasStandardShape = (plate) =>
  plate.length > 4 &&
  plate.length < 8 &&
  STANDARD_SHAPES.has(plate.replace(/[a-z]/g, 'A').replace(/\d/g, 'N'));

/**
 * How much a span looks like a plate, or null if it cannot be one: `standard` for a general issue,
 * `wordy` for one with a word in it ("due 153"), `mixed` for other letters with digits, and `odd`
 * for letters or digits alone.
 */
function shapeOf(message, span) {
  const plate = message.plainOf(span, '');
  if (!/^[a-z\d]{2,9}$/.test(plate)) return null;
  const words = message.wordsIn(span);
  const isSplit = words.length > 1;
  const isShouted = ({ typed }) =>
    isSplit && typed === typed.toUpperCase() && /[a-z]/.test(message.source);
  const hasWord = words.some(
    (word) => word.plain.length > 1 && isEveryday(word.plain) && !isShouted(word),
  );
  const holds = (test) => words.some(({ plain }) => test(plain));
  if (hasStandardShape(plate)) {
    const isMeasure = NOT_A_PLATE.isIn(plate) && /[a-z]/.test(message.typedOf(span));
    if (isMeasure || /^\d{3}kms? /.test(message.plainOf(span))) return null;
    return hasWord || isStateWord(words[0].plain) ? 'wordy' : 'standard';
  }
  if (hasWord || NOT_A_PLATE.isIn(plate) || words.length > 3) return null;
  if (holds((plain) => isStateWord(plain) || isCarWord(plain) || NOT_A_PLATE.isIn(plain)))
    return null;
  if (holds((plain) => /^(?:19|20)\d\d$|^[ai]$/.test(plain) || hasStandardShape(plain)))
    return null;
  if (/\d/.test(plate) && /[a-z]/.test(plate)) return 'mixed';
  // Two words with no digit are more likely a plate and a name than one plate.
  return !isSplit || words.every(isShouted) || /^\d+$/.test(plate) ? 'odd' : null;
}

/** The best plate that starts at a word, trying each kind of shape in turn. */
function plateAt(message, at, shapes) {
  const mayBeSpeltOut = at < 4 && message.plainAt(at + 1).length === 1;
  const spans = message
    .spansFrom(at, mayBeSpeltOut ? LONGEST_PLATE : 3)
    .filter((span) => shapes.includes('odd') || hasStandardShape(message.plainOf(span, '')))
    .map((span) => ({ ...span, shape: shapeOf(message, span) }));
  return shapes.map((shape) => spans.find((span) => span.shape === shape)).find(Boolean);
}

function foundPlate(message, span) {
  message.claim(span, 'plate');
  return { name: 'registration', value: message.plainOf(span, '').toUpperCase(), span };
}

/** In "ABC123 or ABC132", the seller does not know. */
const isOneOfTwo = (message, span) =>
  /^or(?: is it| maybe)? \S{0,6}\d/.test(message.after(span)) ||
  /\d\S{0,6} or(?: is it| maybe)?$/.test(message.before(span));

function plateAfterLabel(message, label, isExpected) {
  if (/\bold$/.test(message.before(label, 1))) return null;
  const at =
    isStateWord(message.plainAt(label.to)) && !plateAt(message, label.to, ['wordy'])
      ? label.to + 1
      : label.to;
  const span = plateAt(message, at, ['standard', 'wordy', 'mixed', 'odd']);
  if (!span || isOneOfTwo(message, span) || /\d[/.]\d/.test(message.typedOf(span))) return null;
  if (span.shape === 'wordy') return /^\d{3}\b/.test(message.after(span)) ? null : span;
  if (span.shape !== 'odd')
    return /^\d{3}xxx$/.test(message.plainOf(span)) && !isExpected ? null : span;
  // "Rego ran out" has no plate, so a word of letters alone must end its clause or lead to the state.
  const endsThere = !message.continues(span.to) || isStateWord(message.plainAt(span.to));
  return isExpected && endsThere && message.plainOf(span, '').length > 2 ? span : null;
}

/** "RAV 444 vic": a plate that is all of the text but for its state needs no label. */
function wholeTextPlate(message) {
  const others = message.words.flatMap(({ plain }, at) =>
    message.isUnclaimed(at) && !isStateWord(plain) ? [at] : [],
  );
  const span = others.length && plateAt(message, others[0], ['standard', 'wordy']);
  return span && span.to > others.at(-1) ? [foundPlate(message, span)] : [];
}

/** These are read before anything that their letters might spell. */
export function readLabelledPlates(message, { expects }) {
  const isExpected = expects('registration');
  const plates = message
    .find(LABEL)
    .slice(0, MOST_PLATES)
    .flatMap((label) => {
      const span = plateAfterLabel(message, label, isExpected);
      if (span && !isStateWord(message.plainAt(label.to))) message.claim(label, 'plate');
      return span ? [{ ...foundPlate(message, span), label }] : [];
    });
  return plates.length || !isExpected ? plates : wholeTextPlate(message);
}

/** A general issue counts anywhere, unless it reads as a figure (142xxx) or a badge (TDI420). */
export function readStandardPlates(message, { expects, question }) {
  const plates = [];
  const isFigureAsked = ['odometerKm', 'askingPrice'].includes(question);
  for (let at = 0, tries = 0; at < message.words.length && tries < MOST_WORDS_SEARCHED; at += 1) {
    if (!/\d/.test(message.plainAt(at) + message.plainAt(at + 1)) || message.plainAt(at).length > 7)
      continue;
    tries += 1;
    const span = plateAt(message, at, ['standard']);
    if (!span || isOneOfTwo(message, span)) continue;
    if (DISOWNED.isIn(message.before(span, 3)) || DISOWNED_AFTER.isIn(message.after(span, 3)))
      continue;
    const plain = message.plainOf(span);
    const isFigure =
      /^\d{3} ?(?:xxx|ooo)$/.test(plain) || (isFigureAsked && /^\d{3} \D|\D \d{3}$/.test(plain));
    const isBadge = isEngineBadge(plain) || findBadge(plain);
    const followsMake = message.roleAt(at - 1) === 'make' && !message.startsClause(at);
    const isAnswer = expects('registration') && !plain.endsWith('xxx');
    const isPlate = followsMake
      ? isStateWord(message.plainAt(span.to))
      : !isBadge && (isAnswer || !isFigure);
    if (isPlate) plates.push(foundPlate(message, span));
  }
  return plates;
}

/** A personalised plate with no label counts only as the answer to our question. */
export function readPersonalPlate(message, { expects, asksFor }) {
  if (!expects('registration')) return [];
  const isPlate = (span) => {
    const plate = message.plainOf(span, '');
    const isAlone = !message.continues(span.from) && !message.continues(span.to);
    const isBesideState = message.isBeside(span, 'state');
    const isBesideCar = message.isBeside(span, 'make', 'vehicle');
    const namesCar = isCarWord(plate) || findBadge(plate) || isEngineBadge(plate);
    if (namesCar || (isBesideCar && !isBesideState) || message.hasQuestionMark(span)) return false;
    if (span.shape === 'mixed')
      return plate.length > 3 && (isBesideState || isAlone || /\bits$/.test(message.before(span)));
    // The Northern Territory's older plates are six digits.
    if (/^\d+$/.test(plate)) return plate.length === 6 && !plate.endsWith('00') && isAlone;
    const isWholeText =
      message.words.length - (span.to - span.from) < 2 && !/[a-z]/.test(message.typedOf(span));
    const standsOut = isAlone && (isBesideState || isWholeText);
    return asksFor('registration') && plate.length > 2 && standsOut;
  };
  const span = message
    .positions(MOST_WORDS_SEARCHED)
    .map((at) => plateAt(message, at, ['mixed', 'odd']))
    .find((each) => each && isPlate(each));
  return span ? [foundPlate(message, span)] : [];
}
