// Reads what a car is: its year, make, model and variant.
import { findBadge } from '../../models.js';
import { fewWords, phrase } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import {
  badgeAt,
  badgesFrom,
  isDoubtful,
  isUnlisted,
  makeAt,
  modelAfter,
  modelAt,
  unlistedModelAt,
} from './carNames.js';
import { NUMBER_WORDS } from './figures.js';
import { isYearAt, readSpokenYears, readYears } from './year.js';

const MOST_CARS = 4;
const MOST_WORDS_SEARCHED = 100;
const MOST_WORDS_MENDED = 20;

const NOT_FOR_SALE = phrase(
  'words that make a car some other one',
  `(?:buying|getting(?! rid)|upgrad(?:ed|ing|e)|bought a|ordered|(?:a|our|my|the) new|replac(?:ed|ing|e)|
  trad(?:ed|ing|e)|swap(?:ped|ping)?|than|drives|hit by|to get(?! rid))(?! .{0,30}sell)${fewWords(3)}$,
  (?:not|isnt)(?: an?| the)?$`,
  ['upgrading to a', 'just bought a new'],
);

/** A name such as Focus or Golf needs a year beside it, "my" before it, or our question. */
function isMeantAsCar(message, { from, to, key }, isAsked) {
  // Mazda has a Two and a Three, but "two keys" and "three door" are neither.
  if (NUMBER_WORDS.has(key)) return isAsked && message.words.length === 1;
  if (!isDoubtful(key) || isYearAt(message, from - 1) || isYearAt(message, to)) return true;
  if (key === 'mg') return isAsked || /^(?:my|our|an)$/.test(message.plainAt(from - 1));
  if (key.length < 3 || /^(?:up|note|carry|daily)$/.test(key))
    return isAsked && message.words.length < 3;
  return isAsked || (!isEveryday(key) && /^(?:my|our|a)$/.test(message.plainAt(from - 1)));
}

/** The car whose name starts at a word, as `{ from, to, make, model }` with a span for each, or null. */
function carAt(message, at, { isAsked, knownMake, mendsSlips }) {
  const listed = modelAt(message, at, knownMake);
  const make = makeAt(message, at, mendsSlips && !listed);
  const alone = listed ?? (mendsSlips && !make ? modelAt(message, at, knownMake, true) : null);
  const model = make && modelAfter(message, make);
  if (model && model.to >= (alone?.to ?? 0)) return { from: at, to: model.to, make, model };
  if (alone) return isMeantAsCar(message, alone, isAsked) ? { ...alone, model: alone } : null;
  if (!make || !isMeantAsCar(message, make, isAsked)) return null;
  const mayBeUnlisted = (isAsked || isYearAt(message, at - 1)) && message.continues(make.to);
  const unlisted = mayBeUnlisted ? unlistedModelAt(message, make.to) : null;
  return { from: at, to: (unlisted ?? make).to, make, model: unlisted };
}

/** Many badges are also a letter or an everyday word, such as S or Active. */
const isClearBadge = (message, span) =>
  span && message.plainOf(span).length > 1 && !isEveryday(message.plainOf(span));

/** The badges before, within and after a car's name, with the span that they bring it to. */
function variantOf(message, car, takesUnlisted) {
  if (!car.model) return { from: car.from, to: car.to, names: [] };
  const series = [car.from - 2, car.from - 1]
    .map((at) => badgeAt(message, at))
    .find((span) => span?.to === car.from && isClearBadge(message, span));
  const before = series ? badgesFrom(message, series.from).names.slice(0, 1) : [];
  const within =
    car.make && car.model.from > car.make.to ? badgesFrom(message, car.make.to).names : [];
  const isOwnWord = (at) =>
    takesUnlisted &&
    !message.startsClause(at) &&
    isUnlisted(message.plainAt(at)) &&
    !/^\d{3}$/.test(message.plainAt(at + 1));
  const after = badgesFrom(message, car.to, isOwnWord);
  const names = [...before, ...within, ...after.names];
  return { from: (series ?? car).from, to: after.to, names };
}

function findingsOf(message, car, takesUnlisted) {
  const { make, model } = car;
  const { names, ...span } = variantOf(message, car, takesUnlisted);
  if (model) message.claim(model, 'vehicle');
  for (let at = span.from; at < span.to; at += 1) {
    if (!isYearAt(message, at)) message.claim({ from: at, to: at + 1 }, model ? 'vehicle' : 'make');
  }
  return [
    { name: 'make', value: make?.value ?? model.value.make, span, isImplied: !make },
    { name: 'model', value: model?.value.model, span },
    { name: 'variant', value: names.join(' '), span },
  ].filter(({ value }) => value);
}

/** "2012 Zastava Koral", or just "Koral" once the make is known. */
function readUnlisted(message, knownMake) {
  const first = message
    .positions(MOST_WORDS_MENDED)
    .map((at) => unlistedModelAt(message, at))
    .find((span) => span && (knownMake || /^\D/.test(span.value.model)));
  if (!first) return [];
  const isBesideYear = [first.from - 1, first.to, first.to + 1].some((at) => isYearAt(message, at));
  if (!isBesideYear && !(knownMake && message.words.length < 5)) return [];
  const second = !knownMake && message.continues(first.to) && unlistedModelAt(message, first.to);
  const make = second ? { ...first, value: first.value.model } : null;
  const model = second || first;
  return findingsOf(message, { from: first.from, to: model.to, make, model }, true);
}

/** "It's the SR5", where the model is known already. */
function readLoneVariant(message) {
  const first = message
    .positions(MOST_WORDS_MENDED)
    .map((at) => badgeAt(message, at))
    .find((span) => isClearBadge(message, span));
  if (!first) return [];
  const span = badgesFrom(message, first.from);
  message.claim(span, 'vehicle');
  return [{ name: 'variant', value: span.names.join(' '), span }];
}

const JOINS_CARS = /^(?:and|plus|also|or|other|second|no|actually|wait)$/;

/** In "Kluger 2018 GX", and in "2018 GX" of a Kluger, GX is a badge although it is also a Lexus. */
const isBadgeOfKnownCar = (message, car, hasModel) =>
  hasModel &&
  !car.make &&
  Boolean(findBadge(message.plainOf(car, ''))) &&
  !/\b(?:and|plus|also|other|second)\b/.test(message.before(car, 3));

/** In "Commodore 2012 Calais" and "a HiLux with a Ranger tub", the second model is not a second car. */
function isPartOfFirstCar(message, car, first) {
  const between = message.words.slice(first.span.to, car.from + 1);
  if (between.some(({ plain, gap }) => JOINS_CARS.test(plain) || /[\n.;]/.test(gap))) return false;
  if (followsOnlyYear(message, car, first)) return true;
  const hasFigure = between.slice(0, -1).some(({ plain }) => /\d{2}/.test(plain));
  return !hasFigure && !isYearAt(message, car.to);
}

/** Whether two models have only a year between them, and neither has another: "Commodore 2012 Calais". */
const followsOnlyYear = (message, car, first) =>
  !car.make &&
  car.from === first.span.to + 1 &&
  !message.startsClause(first.span.to) &&
  isYearAt(message, first.span.to) &&
  !isYearAt(message, first.span.from - 1) &&
  !isYearAt(message, car.to);

/** A slip in spelling is mended only beside a year, or in a short answer to our question. */
function mayBeMisspeltAt(message, at, { expects }) {
  const isAnswer =
    message.words.length < 7 || isYearAt(message, at + 1) || isYearAt(message, at + 2);
  return at < MOST_WORDS_MENDED && (isYearAt(message, at - 1) || (expects('model') && isAnswer));
}

/** Findings of `year`, `make`, `model` and `variant`. */
export function readVehicle(message, setting) {
  const { expects, asksFor, facts, question } = setting;
  const isAsked = expects('model') || question === 'confirm';
  const findings = isAsked ? readSpokenYears(message) : [];
  const has = (name) => findings.some((each) => each.name === name);
  let knownMake = isAsked ? facts.make : undefined;
  const end = Math.min(message.words.length, MOST_WORDS_SEARCHED);
  for (let at = 0, count = 0; at < end && count < MOST_CARS; at += 1) {
    const mendsSlips = !has('model') && mayBeMisspeltAt(message, at, setting);
    const car = message.isUnclaimed(at) && carAt(message, at, { isAsked, knownMake, mendsSlips });
    // "Finance with Toyota" says nothing of a car that we know already.
    if (!car || (!car.model && facts.make && !expects('model') && !setting.mayCorrect)) continue;
    count += 1;
    const first = findings.findLast(({ name }) => name === 'model');
    const isKnownOfAnotherMake = isAsked && facts.model && car.model?.value.make !== facts.make;
    if (isBadgeOfKnownCar(message, car, first || isKnownOfAnotherMake)) continue;
    if (NOT_FOR_SALE.isIn(message.before(car))) {
      const from = isYearAt(message, at - 1) ? at - 1 : at;
      message.claim({ from, to: car.to }, 'smallTalk');
    } else if (car.model && first && !setting.corrects && isPartOfFirstCar(message, car, first)) {
      const isNext = car.from === first.span.to || followsOnlyYear(message, car, first);
      if (!isNext || car.make) continue;
      message.claim(car, 'vehicle');
      findings.push({ name: 'variant', value: car.model.value.model, span: car });
    } else {
      findings.push(...findingsOf(message, car, asksFor('model')));
      knownMake = car.make?.value ?? knownMake;
    }
  }
  if (asksFor('model') && !has('model') && !facts.model)
    findings.push(...readUnlisted(message, knownMake));
  if (isAsked || has('model')) findings.push(...readLoneVariant(message));
  return [...findings, ...readYears(message, setting, findings.length > 0)];
}
