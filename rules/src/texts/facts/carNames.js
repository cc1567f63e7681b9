// Finds the makes, models and badges ("SR5", "Maxx Sport", "TDI420") that words spell or misspell.
import { MODEL_KEYS, findBadge, modelOfKey } from '../../models.js';
import { isOneSlipFrom, spellingKey } from '../../typed.js';
import { MAKES, MAKE_ALIASES } from '../../vehicles.js';
import { phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES } from '../words/names.js';
import { isFeatureWord } from './features.js';
import { isStateWord } from './state.js';
import { isYearAt } from './year.js';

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
const MOST_BADGES = 5;

export const isDoubtful = (key) =>
  DOUBTFUL.has(key) || /^\d+$|^[a-z]{1,2}$/.test(key) || isEveryday(key);

/** Whether a word can only be a make or a model. */
export const isCarWord = (plain) =>
  MAKE_BY_KEY.has(plain) || (Boolean(modelOfKey(plain)) && !isDoubtful(plain));

/** Whether a word could be a make, model or badge that the table lacks. A plate could not. */
export const isUnlisted = (plain) =>
  /^(?:[a-z]{2,16}|[a-z]{1,2}\d{1,3})$/.test(plain) &&
  !(isEveryday(plain) || isFeatureWord(plain) || isStateWord(plain) || MAKE_BY_KEY.has(plain));

/** The longest name that `lookUp` knows at a word. Failing that, any of `keys` that the word misspells. */
function nameAt(message, at, lookUp, keys) {
  for (const span of message.spansFrom(at, LONGEST_NAME_WORDS)) {
    const key = message.plainOf(span, '');
    const value = lookUp(key);
    // "Mazda 3 23 000" is not a 323, and "11 grand is fair" is not a Grandis.
    if (value && !/\d \d{2}| (?:is|a|an|on|to|it|in|at)$/.test(message.plainOf(span)))
      return { ...span, key, value };
  }
  const typed = message.plainAt(at);
  const mayBeSlip =
    keys &&
    message.isUnclaimed(at) &&
    typed.length >= SHORTEST_MISSPELT &&
    (isUnlisted(typed) || typed.endsWith('tion'));
  if (!mayBeSlip || GIVEN_NAMES.has(typed) || findBadge(typed) || modelOfKey(typed)) return null;
  // People double the wrong letter: "Corrola", "Comodoor".
  const undoubled = (word) => word.replace(/(.)\1/g, '$1');
  const isNear = (each) =>
    isOneSlipFrom(typed, each) ||
    (each.at(-1) === typed.at(-1) && undoubled(each) === undoubled(typed));
  const key = keys.find(
    (each) => each.length > 3 && each[0] === typed[0] && isNear(each) && lookUp(each),
  );
  return key ? { from: at, to: at + 1, key, value: lookUp(key) } : null;
}

export const makeAt = (message, at, mendsSlips) =>
  nameAt(message, at, (key) => MAKE_BY_KEY.get(key), mendsSlips && MAKE_KEYS);

/** A bare number or letter is a model only of `knownMake`. Toyota's 86 is the exception. */
export function modelAt(message, at, knownMake, mendsSlips) {
  const lookUp = (key) =>
    (knownMake && modelOfKey(key, knownMake)) ||
    (/^\d+$|^[a-z]$/.test(key) && key !== '86' ? null : modelOfKey(key));
  return nameAt(message, at, lookUp, mendsSlips && MODEL_KEYS);
}

/** The model after a make, perhaps with a year or a series in between: "Holden 2009 VE Commodore". */
export function modelAfter(message, make) {
  const lookUp = (key) => modelOfKey(key, make.value);
  for (let at = make.to; at < make.to + 4 && message.isUnclaimed(at);) {
    const model = nameAt(message, at, lookUp, MODEL_KEYS);
    const isYear = isYearAt(message, at) && nameAt(message, at + 1, lookUp);
    if (model && !isYear) return model;
    const skipped = badgeAt(message, at) ?? (isYearAt(message, at) && { to: at + 1 });
    if (!skipped) return null;
    at = skipped.to;
  }
  return null;
}

/** A model that is not in the table is taken as it was typed. */
export function unlistedModelAt(message, at) {
  const plain = message.plainAt(at);
  const isNumber =
    /^[1-9]\d\d[a-jl-z]{0,2}$/.test(plain) && !/^\d|^k/.test(message.plainAt(at + 1));
  if (!message.isUnclaimed(at) || !(isNumber || (isUnlisted(plain) && !findBadge(plain))))
    return null;
  const hasNumber = /^\d$/.test(message.plainAt(at + 1)) && message.continues(at + 1);
  const span = { from: at, to: hasNumber ? at + 2 : at + 1 };
  return { ...span, value: { model: asOnBadge(message, span) } };
}

const ENGINE_BADGE = phrase(
  'a badge that names an engine or a series',
  `^(?:(?:tdi|tsi|tfsi|cdi|sdv|tdv|td|sd|xdrive|sdrive) ?\\d{1,3}[a-z]?|\\d{2,3} ?(?:tsi|tdi|tfsi|cdi|cgi|gti|series)|
  [1-6]\\.\\d(?: ?(?:l|lt|ltr|litre|i|t|d|r|is|il))?|(?:mk|mark|series|gen) ?(?:\\d|i{1,3})|
  [fhvg]?[dz]j\\d{2,3}r?|t3[0-3]|[2-5]\\d[di]|[46] ?cyl(?:inder)?|[24]wd)$`,
  ['TDI420', '110TSI', '200 series', '3.2L'],
);

export const isEngineBadge = (plain) => ENGINE_BADGE.isIn(plain);

/** Words as a maker would write them: "koral gli" as "Koral GLI". */
const asOnBadge = (message, span) =>
  message
    .typedOf(span)
    .replace(/[a-z\d]{1,30}/gi, (word) =>
      /\d/.test(word) || word.length < 4
        ? word.toUpperCase()
        : word[0].toUpperCase() + word.slice(1).toLowerCase(),
    );

const withMakersCase = (badge) =>
  badge
    .replace(/(?<=\d)I$/, 'i')
    .replace(/^([XS])DRIVE/i, (_, letter) => `${letter.toLowerCase()}Drive`)
    .replace('Tfsi', 'TFSI');

/** The span of the longest badge that starts at a word. */
export const badgeAt = (message, at) =>
  message
    .spansFrom(at, 3)
    .find((span) => findBadge(message.plainOf(span, '')) || isEngineBadge(message.plainOf(span)));

/** The run of badges from a word on, with their `names`. `alsoTakes` says which other words belong to it. */
export function badgesFrom(message, from, alsoTakes = () => false) {
  const names = [];
  let to = from;
  while (names.length < MOST_BADGES && message.isUnclaimed(to)) {
    const span = badgeAt(message, to) ?? (alsoTakes(to) && { from: to, to: to + 1 });
    if (!span) break;
    names.push(findBadge(message.plainOf(span, '')) ?? withMakersCase(asOnBadge(message, span)));
    to = span.to;
  }
  return { from, to, names };
}
