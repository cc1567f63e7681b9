// Reads what a car is: its year, make, model and variant.
import { MODEL_KEYS, findBadge, modelOfKey } from '../../models.js';
import { isOneSlipFrom, spellingKey } from '../../typed.js';
import { MAKES, MAKE_ALIASES } from '../../vehicles.js';
import { fewWords, phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES } from '../words/names.js';
import { isFeatureWord } from './features.js';
import { isStateWord } from './state.js';

// prettier-ignore
const NICKNAMES = {
  BMW: ['beemer', 'bimmer', 'beamer'], Subaru: ['subi', 'subie', 'suby'], Mitsubishi: ['mitsi', 'mitsy', 'mitsu', 'mitzi'],
  Volkswagen: ['volksy', 'vdub', 'volkswagon', 'volks'], Toyota: ['yota', 'toyo'], Hyundai: ['hundai', 'hyundi', 'hiundai'],
  Peugeot: ['pug', 'pugeot'], Suzuki: ['zook'], Kia: ['kai'], Ford: ['frod'],
};
const MAKE_BY_KEY = new Map(
  MAKES.flatMap((make) =>
    [make, ...(MAKE_ALIASES[make] ?? []), ...(NICKNAMES[make] ?? [])].map((name) => [
      spellingKey(name),
      make,
    ]),
  ),
);
const MAKE_KEYS = [...MAKE_BY_KEY.keys()];

/** Names of makes and models that are as likely to be a word, a name or a place. */
const DOUBTFUL =
  wordSet(`smart mini ram kai pug genesis lotus mercedes jac focus escape spark territory
  golf jazz swift liberty outback accent venue soul carnival express leaf city legend insight odyssey
  compass discovery defender seal shark dolphin cannon rapid superb master partner expert journey born daily
  echo crown courier transit explorer laser tribute bravo excel mentor colt rosa patrol sierra cooper rex
  tasman leon zoe ora alto eos combo nova viva volt aqua cruiser beetle caddy delta rocky spider scenic
  senator grange pursuit california ghost phantom continental serena silvia apollo gemini eclipse dore disco`);
const LONGEST_NAME_WORDS = 4;
const SHORTEST_MISSPELT = 5;
const MOST_CARS = 4;

const ENGINE_BADGE = phrase(
  'a badge that names an engine or a series',
  `(?:tdi|tsi|tfsi|cdi|sdv|tdv|td|sd|xdrive|sdrive)\\d{1,3}[a-z]?, \\d{2,3}(?:tsi|tdi|tfsi|cdi|cgi|gti|series), \\d{2,3} (?:series|tsi|tdi|tfsi),
  [1-6]\\.\\d(?: ?(?:l|lt|ltr|litre|i|t|d|r|is|il))?, (?:mk|mark|series|gen) ?(?:\\d|i{1,3}), [fhvg]?[dz]j\\d{2,3}r?, my\\d\\d, [46] ?cyl(?:inder)?, [24]wd`,
  ['TDI420', '110TSI', '200 series', '3.2L'],
);
const NOT_FOR_SALE = phrase(
  'words that make a car some other one',
  `(?:buying|getting|upgrad(?:ed|ing|e)|bought a|ordered|(?:a|our|my|the) new|replac(?:ed|ing|e)|trad(?:ed|ing|e)|swap(?:ped|ping)?|not|isnt|than|drives|hit by|to get)${fewWords(3)}$`,
  ['upgrading to a', 'just bought a new'],
);
const YEAR = phrase('a year', `(?:my)?(?:19[5-9]|20[0-3])\\d, (?:my)?[0-29]\\d`, [
  '2016',
  '08',
  'MY19',
]);
const NOT_THE_YEAR = phrase(
  'words before a year that is not the build year',
  `(?:since|until|till?|(?<!built |made |manufactured )in|from(?<!its from)|expires?|rego|due|bought|of|not|[a-z]{3,7}(?:ber|ary)|march|april|may|june|july|august|or)$`,
  ['had it since', 'rego until March'],
);
const YEAR_LABEL = phrase(
  'a label before a year',
  `(?:year|yr|built|build|made|manufactured|model)(?: is| in| date| its| should be| to){0,2}(?: an?)?$, (?:its|it is|is) an?$`,
  ['year is', 'its a'],
);

export const isEngineBadge = (plain) => ENGINE_BADGE.isIn(plain);
const isDoubtful = (key) => DOUBTFUL.has(key) || /^\d+$|^[a-z]{1,2}$/.test(key) || isEveryday(key);
export const isCarWord = (plain) =>
  MAKE_BY_KEY.has(plain) || (Boolean(modelOfKey(plain)) && !isDoubtful(plain));

const isUnfamiliar = (plain) =>
  /^[a-z][a-z\d]{1,15}$/.test(plain) &&
  !isEveryday(plain) &&
  !isFeatureWord(plain) &&
  !isStateWord(plain) &&
  !isPlateLike(plain);
const isPlateLike = (plain) => /^(?=.{0,6}\d)(?=.{0,6}[a-z])[a-z\d]{5,7}$/.test(plain);

/** The longest name that `lookUp` knows at a word, or else, with `keys`, one that is a slip away. */
function nameAt(message, at, lookUp, keys) {
  for (const span of message.spansFrom(at, LONGEST_NAME_WORDS)) {
    const key = message.plainOf(span, '');
    // In "Mazda 3 23 000" the digits are not one name.
    const joinsNumbers = /\d \d{2}/.test(message.plainOf(span));
    const value = !joinsNumbers && lookUp(key);
    if (value) return { ...span, key, value };
  }
  const typed = message.plainAt(at);
  if (!keys || !message.isOpen(at) || typed.length < SHORTEST_MISSPELT || !isUnfamiliar(typed))
    return null;
  if (GIVEN_NAMES.has(typed) || findBadge(typed) || modelOfKey(typed)) return null;
  const key = keys.find((each) => each.length > 3 && isOneSlipFrom(typed, each) && lookUp(each));
  return key ? { from: at, to: at + 1, key, value: lookUp(key) } : null;
}

const isYearAt = (message, at) => /^(?:19[5-9]|20[0-3])\d$/.test(message.plainAt(at));

function badgeAt(message, at) {
  const isBadge = (span) =>
    findBadge(message.plainOf(span, '')) ||
    (span.to - span.from < 3 && message.plainOf(span).replace(ENGINE_BADGE.regexp, '') === '');
  return message.spansFrom(at, 3).find(isBadge);
}

/** The badges from a word on, as their makers spell them. */
function badgesFrom(message, from, takesUnlisted) {
  const names = [];
  let to = from;
  while (names.length < 5 && message.isOpen(to)) {
    const isUnlisted =
      takesUnlisted &&
      !message.startsClause(to) &&
      isUnfamiliar(message.plainAt(to)) &&
      !MAKE_BY_KEY.has(message.plainAt(to));
    const span = badgeAt(message, to) ?? (isUnlisted && { from: to, to: to + 1 });
    if (!span) break;
    names.push(findBadge(message.plainOf(span, '')) ?? spelt(message, span));
    to = span.to;
  }
  return { from, to, names };
}

const spelt = (message, span) =>
  message
    .typedOf(span)
    .replace(/[a-z\d]{1,30}/gi, (word) =>
      /\d/.test(word) || word.length < 4
        ? word.toUpperCase()
        : word[0].toUpperCase() + word.slice(1).toLowerCase(),
    );

/** A model at a word or just after its series ("VE Commodore"), perhaps with a year in between. */
function modelAfter(message, from, make, mendsSlips) {
  const lookUp = (key) => modelOfKey(key, make);
  for (let at = from; at < from + 4 && message.isOpen(at);) {
    const model = nameAt(message, at, lookUp, mendsSlips && MODEL_KEYS);
    const isYear = isYearAt(message, at) && model && nameAt(message, at + 1, lookUp);
    if (model && !isYear) return model;
    const skipped = badgeAt(message, at) ?? (isYearAt(message, at) && { to: at + 1 });
    if (!skipped) return null;
    at = skipped.to;
  }
  return null;
}

/** A model that is not in the table is taken as it was typed. */
function unlistedModelAt(message, at) {
  const isName = isUnfamiliar(message.plainAt(at)) && !findBadge(message.plainAt(at));
  if (
    !message.isOpen(at) ||
    !(
      isName ||
      (/^[1-9]\d\d[a-z]{0,2}$/.test(message.plainAt(at)) &&
        !/k/.test(message.plainAt(at)) &&
        !message.continues(at + 1))
    )
  )
    return null;
  const span = {
    from: at,
    to: /^\d$/.test(message.plainAt(at + 1)) && message.continues(at + 1) ? at + 2 : at + 1,
  };
  return { ...span, value: { model: spelt(message, span), bodyTypes: [] } };
}

/** The make and model that start at a word, as `{ from, to, make, model }`, or null. */
function carAt(message, at, { isAsked, knownMake, mendsSlips }) {
  const make = nameAt(message, at, (key) => MAKE_BY_KEY.get(key), mendsSlips && MAKE_KEYS);
  const lookUp = (key) =>
    (knownMake && modelOfKey(key, knownMake)) ||
    (/^\d+$|^[a-z]$/.test(key) ? null : modelOfKey(key));
  const alone = nameAt(message, at, lookUp, mendsSlips && !make && MODEL_KEYS);
  const followsYear = isYearAt(message, at - 1);
  const isMeant = ({ key, to }) =>
    !isDoubtful(key) ||
    followsYear ||
    isYearAt(message, to) ||
    (isEveryday(key) || key.length < 3
      ? isAsked && message.words.length < 3
      : isAsked || /^(?:my|our|a)$/.test(message.plainAt(at - 1)));

  const model = make && modelAfter(message, make.to, make.value, true);
  if (make && (model?.to ?? make.to) >= (alone?.to ?? 0) && (model || (!alone && isMeant(make)))) {
    const unlisted =
      !model &&
      (isAsked || followsYear) &&
      !message.startsClause(make.to) &&
      unlistedModelAt(message, make.to);
    const named = model || unlisted || null;
    return { from: at, to: (named ?? make).to, make: make.value, model: named, makeEnd: make.to };
  }
  return alone && isMeant(alone)
    ? { from: at, to: alone.to, make: null, model: alone, makeEnd: at }
    : null;
}

function findingsOf(message, car, isAsked) {
  const { model } = car;
  const lead =
    model && model.from > car.makeEnd ? badgesFrom(message, car.makeEnd, false).names : [];
  const series = [car.from - 2, car.from - 1]
    .map((at) => badgeAt(message, at))
    .find(
      (span) =>
        span?.to === car.from &&
        message.plainOf(span).length > 1 &&
        !isEveryday(message.plainOf(span)),
    );
  const tail = model ? badgesFrom(message, car.to, isAsked) : { to: car.to, names: [] };
  const variant = [
    ...(series && model ? badgesFrom(message, series.from, false).names.slice(0, 1) : []),
    ...lead,
    ...tail.names,
  ].join(' ');
  const span = { from: model && series ? series.from : car.from, to: tail.to };
  for (let at = span.from; at < span.to; at += 1) {
    const isModel = model && at >= model.from && at < model.to;
    if (isModel || !isYearAt(message, at)) message.claim({ from: at, to: at + 1 }, 'vehicle');
  }
  const make = car.make ?? model.value.make;
  return [
    make && { name: 'make', value: make, span, isImplied: !car.make },
    model && { name: 'model', value: model.value.model, span },
    variant && { name: 'variant', value: variant, span },
  ].filter(Boolean);
}

/** "2012 Zastava Koral", or just "Koral" once the make is known. */
function readUnlisted(message, knownMake) {
  const at = message.words.findIndex(
    ({ plain }, index) => message.isOpen(index) && isUnfamiliar(plain) && !findBadge(plain),
  );
  const hasYear = message.words.some((_, index) => isYearAt(message, index));
  if (at < 0 || !(hasYear || (knownMake && message.words.length < 5))) return [];
  const model = message.continues(at + 1) && !knownMake && unlistedModelAt(message, at + 1);
  const car = model
    ? {
        from: at,
        to: model.to,
        make: spelt(message, { from: at, to: at + 1 }),
        model,
        makeEnd: at + 1,
      }
    : { ...unlistedModelAt(message, at), model: unlistedModelAt(message, at), makeEnd: at };
  return findingsOf(message, car, true);
}

function readYears(message, { expects, question }, cars) {
  const isBesideCar = ({ from, to }) =>
    [from - 1, to].some((at) => message.words[at]?.role === 'vehicle');
  return message
    .find(YEAR)
    .slice(0, 12)
    .flatMap((span) => {
      const digits = span.plain.replace('my', '');
      const [before, after] = [message.before(span), message.after(span)];
      if (NOT_THE_YEAR.isIn(before) || /^(?:or|to|k|kms?|ono|dollars|bucks|\d{3})\b/.test(after))
        return [];
      const isLabelled = YEAR_LABEL.isIn(before) || /^(?:model|build)\b/.test(after);
      const isExpected = expects('year') || question === 'confirm';
      const isShortYear =
        message.words[span.to]?.role === 'vehicle' ||
        (isExpected &&
          (after === 'model' ||
            (isLabelled && !after) ||
            message.words.length === 1 ||
            (isBesideCar(span) && !after)));
      const isYear =
        digits.length === 2
          ? isShortYear
          : isLabelled || isBesideCar(span) || isExpected || (cars.length > 0 && digits % 50 > 0);
      if (!isYear) return [];
      message.claim(span, 'fact');
      return [{ name: 'year', value: Number(digits.padStart(4, digits < 40 ? '20' : '19')), span }];
    });
}

/** Findings of `year`, `make`, `model` and `variant`. */
export function readVehicle(message, scene) {
  const { expects, facts, question } = scene;
  const isAsked = expects('model');
  const isOpenToIt = isAsked || question === 'confirm';
  const findings = [];
  let knownMake = isOpenToIt ? facts.make : undefined;
  let count = 0;
  for (let at = 0; at < message.words.length && count < MOST_CARS; at += 1) {
    const mendsSlips = at < 30 && (isAsked || isYearAt(message, at - 1));
    const car =
      message.isOpen(at) && carAt(message, at, { isAsked: isOpenToIt, knownMake, mendsSlips });
    if (!car) continue;
    count += 1;
    if (NOT_FOR_SALE.isIn(message.before(car)))
      message.claim(message.pieceAround(car, 2), 'smallTalk');
    else findings.push(...findingsOf(message, car, scene.asked.includes('model')));
    knownMake = car.make ?? knownMake;
  }
  const hasModel = findings.some(({ name }) => name === 'model');
  if (scene.asked.includes('model') && !hasModel && !facts.model)
    findings.push(...readUnlisted(message, knownMake));
  if (isOpenToIt && !findings.some(({ name }) => name === 'variant')) {
    const isBadge = (span) => span && message.plainOf(span).length > 1;
    const first = message.words
      .slice(0, 30)
      .map((_, at) => badgeAt(message, at))
      .find((span) => isBadge(span) && !isEveryday(message.plainOf(span)));
    const span = first && badgesFrom(message, first.from, false);
    if (span) {
      message.claim(span, 'vehicle');
      findings.push({ name: 'variant', value: span.names.join(' '), span });
    }
  }
  return [...findings, ...readYears(message, scene, findings)];
}
