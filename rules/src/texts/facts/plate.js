// Reads number plates and VINs.
import { findBadge } from '../../models.js';
import { CONTACT, DATE } from '../Message.js';
import { anyOf, phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { isStateWord } from './state.js';
import { isCarWord, isEngineBadge } from './vehicle.js';

// The general issues of every state, past and present: A is a letter and N a digit.
const STANDARD_SHAPES = wordSet(
  'AANNAA AAANNA AAANNN NAANAA NNNAAA NNNAAN NAAANNN ANNNAAA ANNAA AANNNN NAANNN AAANNAA',
);
const LONGEST_PLATE_WORDS = 3;
const VIN_LENGTH = 17;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATE_OR_MEASURE = phrase(
  'a date or a measure, which only looks like a plate',
  `\\d{1,2}(?:st|nd|rd|th)?${MONTH}[a-z]{0,6}\\d{0,4}, ${MONTH}(?:\\d{1,2}|20\\d\\d), (?:march|april|june|july|sept)\\d{1,4},
  \\d{1,7}${anyOf(`k, ks, kms?, klms?, kgs?, kw, kwh, hp, cc, ltr?, mths?, months?, m, yrs?, years?, wks?, weeks?, days?, hrs, mins?, st, nd, rd, th, ono, neg, aud, ish, kph, mph,
  grand, wd, cyl, dr, door, seats?, seater, odd, series`)}, (?:aud|exp)\\d{1,6}, 2(?:day|moro|morrow|nite|night), 4sale, ${CONTACT}, ${DATE}`,
  ['14MAR', '120kms', '12months'],
);
const LABEL = phrase(
  'a label before a plate',
  `(?:rego|reggo|regi?|regos|registration|rejo|plates?|numberplate)(?: number| no| num| plates?)?(?: (?:is|are|r|reads|says|was|its|should be|actually|to)){0,3}`,
  ['rego is', 'number plate'],
);
const DISOWNED = phrase(
  'words that make a plate some other one',
  `(?:not|isnt|wasnt|old (?:rego|plates?)(?: was| were| is)?|used to be|instead of)$`,
  ['the plate isnt'],
);
const VIN_LABEL = phrase('a label before a VIN', `(?:vin|chassis)(?: number| no)?(?: is)?`, [
  'VIN is',
]);

const hasStandardShape = (plate) =>
  STANDARD_SHAPES.has(plate.replace(/[a-z]/g, 'A').replace(/\d/g, 'N'));
const isShouted = (message, { typed }) =>
  typed === typed.toUpperCase() && /[a-z]/.test(message.source);

/** How sure it is that a span is a plate: 'standard', 'mixed' (letters and digits), 'odd' or null. */
function shapeOf(message, span) {
  const plate = message.plainOf(span, '');
  if (!/^[a-z\d]{2,9}$/.test(plate) || DATE_OR_MEASURE.isIn(plate)) return null;
  const words = message.wordsIn(span);
  const isWord = (word) => isEveryday(word.plain) || isStateWord(word.plain);
  const hasWord = words.some(
    (word) => word.plain.length > 1 && isWord(word) && !isShouted(message, word),
  );
  if (hasStandardShape(plate)) return hasWord || isStateWord(words[0].plain) ? 'wordy' : 'standard';
  if (hasWord || words.some(({ plain }) => isStateWord(plain) || isCarWord(plain))) return null;
  if (
    words.some(({ plain }) => /^(?:19|20)\d\d$|^[ai]$/.test(plain) || DATE_OR_MEASURE.isIn(plain))
  )
    return null;
  if (words.length > 1 && words.some(({ plain }) => hasStandardShape(plain))) return null;
  return /\d/.test(plate) && /[a-z]/.test(plate) ? 'mixed' : 'odd';
}

/** The best plate that starts at a word, trying each kind of shape in turn. */
function plateAt(message, at, shapes) {
  const spans = message
    .spansFrom(at, LONGEST_PLATE_WORDS)
    .map((span) => ({ ...span, shape: shapeOf(message, span) }));
  // Two words with no digit are more likely a plate and a name than one plate.
  const fits = (span) =>
    span.shape !== 'odd' ||
    span.to - span.from === 1 ||
    message.wordsIn(span).every((word) => isShouted(message, word));
  return shapes
    .map((shape) => spans.find((span) => span.shape === shape && fits(span)))
    .find(Boolean);
}

function found(message, span) {
  message.claim(span, 'plate');
  return { name: 'registration', value: message.plainOf(span, '').toUpperCase(), span };
}

/** "ABC 123 vic": a plate that is all of the text but for its state needs no label. */
function wholeTextPlate(message, shapes) {
  const others = message.words.flatMap(({ plain }, at) =>
    message.isOpen(at) && !isStateWord(plain) ? [at] : [],
  );
  const span = others.length && plateAt(message, others[0], shapes);
  return span && span.to > others.at(-1) ? [found(message, span)] : [];
}

/** Plates that follow a label. These are read before anything that their letters might spell. */
export function readLabelledPlates(message, { expects }) {
  const labelled = message
    .find(LABEL)
    .slice(0, 4)
    .flatMap((label) => {
      if (/\bold$/.test(message.before(label, 1))) return [];
      const at = isStateWord(message.plainAt(label.to)) ? label.to + 1 : label.to;
      const isSure = expects('registration') && !message.startsClause(at);
      const span = plateAt(message, at, ['standard', 'wordy', 'mixed', ...(isSure ? ['odd'] : [])]);
      const isFigure =
        span &&
        /^\d{1,5}$|^\d{3}xxx$/.test(message.plainOf(span, '')) &&
        !/ (?:is|are)$/.test(label.plain);
      if (
        !span ||
        isFigure ||
        (span.shape === 'wordy' &&
          message.continues(span.to) &&
          /^\d{3}$/.test(message.plainAt(span.to)))
      )
        return [];
      return [{ ...found(message, span), label }];
    });
  return labelled.length || !expects('registration')
    ? labelled
    : wholeTextPlate(message, ['standard', 'wordy']);
}

/** Plates with no label: a general issue anywhere, and any other as the answer to our question. */
export function readBarePlates(message, { expects, asked, question }, hasPlate) {
  const plates = [];
  for (let at = 0; at < message.words.length && plates.length < 4; at += 1) {
    if (!/\d/.test(message.plainAt(at) + message.plainAt(at + 1))) continue;
    const span = plateAt(message, at, ['standard']);
    if (!span || DISOWNED.isIn(message.before(span, 3))) continue;
    const plate = message.plainOf(span, '');
    const isFigure =
      /^\d{3}(?:xxx|ooo)$/.test(plate) ||
      (/^\d{3} \D|\D \d{3}$/.test(message.plainOf(span)) &&
        ['odometerKm', 'askingPrice'].includes(question));
    const isBadge = isEngineBadge(plate) || findBadge(plate);
    if (expects('registration') || !(isFigure || isBadge)) plates.push(found(message, span));
  }
  if (plates.length || hasPlate || !expects('registration')) return plates;

  const isAlone = (span) =>
    message.pieceAround(span).to === span.to && !message.continues(span.from);
  const isBesideState = ({ from, to }) =>
    [from - 1, to].some((at) => message.words[at]?.role === 'state');
  const isWholeText = ({ from, to }) =>
    message.pieces().length === 1 && message.words.length - (to - from) < 3;
  const span = message.words
    .slice(0, 40)
    .map((_, at) => plateAt(message, at, ['mixed', 'odd']))
    .find((each) => {
      if (!each) return false;
      const plate = message.plainOf(each, '');
      if (each.shape === 'mixed')
        return (
          plate.length > 3 &&
          (isBesideState(each) || isAlone(each) || /\bits$/.test(message.before(each)))
        );
      if (/^\d+$/.test(plate)) return plate.length === 6 && !plate.endsWith('00') && isAlone(each);
      const isCapitals = message.typedOf(each) === message.typedOf(each).toUpperCase();
      return (
        asked.includes('registration') &&
        isAlone(each) &&
        (isBesideState(each) || (isCapitals && isWholeText(each)))
      );
    });
  return span ? [found(message, span)] : [];
}

/** A VIN has no I, O or Q, so those are slips for 1 and 0. One of the wrong length is asked for again. */
export function readVin(message, { expects }) {
  const starts = message
    .find(VIN_LABEL)
    .map(({ to }) => to)
    .slice(0, 2);
  const isCode = ({ plain }) => /\d/.test(plain) || !isEveryday(plain) || plain.length < 3;
  for (let at = 0; at < message.words.length; at += 1) {
    const maySpread =
      starts.includes(at) || (expects('vin') && at < 12 && !isEveryday(message.plainAt(at)));
    if (!maySpread && message.plainAt(at).length < VIN_LENGTH - 3) continue;
    const spans = message
      .spansFrom(at, maySpread ? VIN_LENGTH : 1)
      .filter((span) => message.wordsIn(span).every(isCode));
    const codeOf = (span) => message.plainOf(span, '');
    const isLike = (span) =>
      /^[a-z\d]{12,20}$/.test(codeOf(span)) && /\d\D{0,3}\d\D{0,3}\d/.test(codeOf(span));
    const whole = spans.find(
      (span) => isLike(span) && codeOf(span).length === VIN_LENGTH && /[a-z]/.test(codeOf(span)),
    );
    const span = whole ?? (maySpread && spans.find(isLike));
    if (!span) continue;
    message.claim(span, whole || !expects('vin') ? 'fact' : 'unclear');
    if (!whole && !expects('vin')) message.release(span);
    const value = codeOf(span).replace(/[oq]/g, '0').replace(/i/g, '1').toUpperCase();
    return whole ? [{ name: 'vin', value, span }] : [];
  }
  return [];
}
