// Words that describe a car, and model names that could pass for a plate or a figure.
import { BODY_TYPES, MAKES } from '../../../vehicles.js';
import { wordsOf } from '../clauses.js';
import { exactly, wordSet } from './wordList.js';

export const MAKE_WORDS = new Set(MAKES.flatMap(wordsOf));

const CAR_WORDS = new Set([
  ...MAKE_WORDS,
  ...BODY_TYPES.flatMap(wordsOf),
  ...wordSet(`
    accent accord amarok astra asx aurion barina camry captiva carnival cerato civic colorado
    commodore corolla cruze crv dmax elantra everest falcon fiesta focus forester fortuner getz golf
    hiace hilux hrv impreza jazz jimny kluger kona lancer landcruiser liberty mustang mux navara
    outback outlander pajero passat pathfinder patrol picanto polo prado prius pulsar qashqai ranger
    rio sorento sportage swift territory tiguan triton tucson vitara wrangler wrx xtrail yaris
    merc vw beemer subi hatchback car vehicle model series dual auto automatic manual diesel petrol
    hybrid turbo awd 4wd 2wd 4x4 4x2 sport white black silver grey blue red
  `),
]);

const MODEL_NAME = exactly(`
  (?:gl[abceks]|cl[aeks]|sl[ck]|eq[abces]|amg|crf|drz|cbr|ktm|wrx|sti)\\d\\d\\d?[a-z]?,
  (?:is|es|gs|ls|lx|nx|rx|ux|ct|rc|lc|np|ml|gl|sl)\\d\\d\\d[a-z]?,
  \\d\\d\\d?(?:tsi|tdi|tfsi|cdi|cgi|gti|gt|sel|sx|zx|z|[cs]?i|d|series),
  (?:cx|bt|mx|rx|xr|sv|sr|ix|xc|zs|mg|rs|ev|gt|gr|rav|cr|hr)\\d\\d?(?:gt|sp|t)?,
  [a-z]\\d\\d?\\d?, i\\d\\d(?:n|sr|cw), [a-z]\\d\\d\\d?(?:amg|cdi|cgi), [fhvg]?[dz]j\\d\\d\\d?r?`);

/** Whether a lower-case word is a model name with digits in it, such as cx5, glc300 or mazda3. */
export const isModelName = (word) =>
  MODEL_NAME.test(word) || (/\d/.test(word) && CAR_WORDS.has(word.replace(/\d/g, '')));

/** Whether a lower-case word names or describes a car. */
export const isCarWord = (word) => CAR_WORDS.has(word) || isModelName(word);
