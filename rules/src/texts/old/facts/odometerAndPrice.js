// Reads the odometer and the asking price. A figure counts only when the words around it are known.
import { isWithin } from '../../../limits.js';
import { clausesOf } from '../clauses.js';
import { figuresIn, maskRanges } from '../figures.js';
import { spellInDigits } from '../numberWords.js';
import { isUnfamiliar } from '../properNouns.js';
import { UNKNOWN_EMOJI } from '../tidyText.js';
import { isCarWord } from '../words/carWords.js';
import { stateAt } from '../words/stateWords.js';
import { exactly } from '../words/wordList.js';
import { isDoubted, onlyValue } from './doubt.js';
import {
  DISOWNS,
  FIGURE_FACTS,
  IDIOMS,
  NEUTRAL,
  SOMETHING_ELSE,
  SPOILS_AFTER,
} from './figureWording.js';
import { hasStandardShape } from './plateShapes.js';

const FACT_NAMES = Object.keys(FIGURE_FACTS);
const SMALLEST_FIGURE = 500;
const JOINS_A_RANGE = exactly('|to|or|and|maybe|between|from|(?:or|to) (?:maybe|even|about)');
const LATEST_TIME = 2359;
const LARGEST_MODEL_NUMBER = 5008;
const SERIOUS = { min: 1000, max: 499_999 };
const LAUGHTER = new RegExp(`\\b(?:lol|lmao|(?:ha)+)\\b|${UNKNOWN_EMOJI}`, 'i');
// "Sorry, was in a meeting" does not put the figure after it in the past.
const OWN_DOINGS = /^(?:sorry )?(?:i )?(?:was|had|didnt|cant)\b/;
const UNCLEAR = Symbol('unclear');

/** Which fact a figure would be: by its unit, else its label, else the question that stands. */
function factOf({ unit, before, after }, question) {
  const marked = (test) => FACT_NAMES.find((name) => test(FIGURE_FACTS[name]));
  const labelled =
    marked(({ label }) => label.test(before.join(' '))) ??
    marked(({ labelAfter }) => labelAfter.test(after.join(' ')));
  // Asked for kilometres, people do say "85 grand".
  if (unit === 'grand' && question === 'odometerKm') return labelled;
  if (unit) return marked(({ units }) => units.includes(unit));
  return labelled ?? FACT_NAMES.find((name) => name === question);
}

const describesCar = (word) => isCarWord(word) || hasStandardShape(word) || stateAt([word], 0);

const consonantsOf = (word) => word.replace(/(?<=.)[aeiou]/g, '').replace(/(.)\1/g, '$1');

/** Whether a word is one that may lead up to the figure, or a slip for one ("askng", "aprox"). */
function leadsUp(word, wording) {
  const known = [...NEUTRAL, ...wording.before];
  if (known.includes(word) || known.includes(`${word}g`)) return true;
  const sound = consonantsOf(word);
  return sound.length > 2 && isUnfamiliar(word) && known.map(consonantsOf).includes(sound);
}

/** Whether a figure is a year, a time, a postcode, a model or a count. A small one may start a range. */
function isIncidental({ value, unit, mayBeYear, before, after }, wording) {
  if (mayBeYear && value % 50 !== 0) return true;
  if (!unit && before.at(-1) === 'at' && value <= LATEST_TIME) return true;
  if (!unit && value < 10_000 && stateAt(before.slice(-1), 0)) return true;
  const namesModel =
    before.at(-1) === 'a' || [...before.slice(-1), ...after.slice(0, 1)].some(isCarWord);
  if (!unit && namesModel && value <= LARGEST_MODEL_NUMBER) return true;
  if (unit || !(value < SMALLEST_FIGURE)) return false;
  const standsAlone = before.every((word) => leadsUp(word, wording));
  return !(
    JOINS_A_RANGE.test(after.join(' ')) &&
    (standsAlone || JOINS_A_RANGE.test(before.at(-1)))
  );
}

/** A figure's value if it is stated as the fact, null if it is something else, or UNCLEAR. */
function judge(figure, fact, clauses, index) {
  const wording = FIGURE_FACTS[fact];
  const [before, after] = [figure.before.join(' '), figure.after.join(' ')];
  if (isIncidental(figure, wording)) return null;
  if (SOMETHING_ELSE.test(before) || SPOILS_AFTER.test(after)) return null;

  const [previous, next] = [-1, 1].map((step) => clauses[index + step]?.plain ?? '');
  const followsOtherTopic =
    SOMETHING_ELSE.test(previous.replace(OWN_DOINGS, '')) && !/\d/.test(previous);
  const isKnown = (word) => leadsUp(word, wording) || describesCar(word);
  const isIntroduced =
    wording.label.test(before) ||
    (figure.before.every(isKnown) && !followsOtherTopic && figure.before.at(-1) !== 'a');
  const isClosed = !after || wording.after.test(after) || describesCar(figure.after[0]);
  const isMeant =
    !clauses[index].isQuestion && !isDoubted(clauses, index, fact) && !DISOWNS.test(next);
  const isInRange = isWithin(figure.value, wording.range);
  return isIntroduced && isClosed && isMeant && isInRange ? figure.value : UNCLEAR;
}

/** `{ odometerKm, askingPrice }`, each only if every figure that could be it is clear and agrees. */
export function readOdometerAndPrice(body, question) {
  const text = IDIOMS.reduce((said, idiom) => said.replace(...idiom), spellInDigits(body));
  const clauses = clausesOf(maskRanges(text));
  const readings = { odometerKm: [], askingPrice: [] };
  clauses.forEach((clause, index) => {
    for (const figure of figuresIn(clause.text)) {
      const fact = factOf(figure, question);
      const reading = fact ? judge(figure, fact, clauses, index) : null;
      if (reading !== null) readings[fact].push(reading);
    }
  });
  const isUnclear = (value) =>
    value === UNCLEAR || (!isWithin(value, SERIOUS) && LAUGHTER.test(body));
  const settle = (values) => (values.some(isUnclear) ? undefined : onlyValue(values));
  return { odometerKm: settle(readings.odometerKm), askingPrice: settle(readings.askingPrice) };
}
