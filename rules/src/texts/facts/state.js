// Reads the state that a car is registered in. It is never inferred from a plate or a city.
import { STATE_CODES } from '../../states.js';
import { anyOf, fewWords, phrase } from '../phrases.js';

const SPELLINGS = {
  NSW: 'nsw, n s w, new south w[a-z]{2,5}s, newsouthwales, nws',
  VIC: 'vic, v i c, victorian?, vict, vicco, vicotria, victora, victroia, vitoria',
  QLD: 'qld, q l d, q ?land, queens land, qu?ee?n{1,2}s?lan?d, quensland, qsld, qlnd',
  WA: 'wa, w a, west(?:er?n)? (?:aus[a-z]{0,8}|oz)',
  SA: 'sa, s a, (?:south|sth) (?:aus[a-z]{0,8}|oz)',
  TAS: 'tas, t a s, tass?ie, tassy, tazz?ie, ta[sz]manian?',
  ACT: 'act, a c t, aust[a-z]{0,7} capital territory',
  NT: 'nt, n t, (?:northern|nthn|nth|north) terr?[a-z]{0,7}',
};

const STATE = phrase(
  'the name of a state',
  STATE_CODES.map((code) => `(?<${code}>${anyOf(SPELLINGS[code])})`).join(', '),
  ['NSW', 'south australia', 'tassie', 'qeensland'],
);
const ONLY_STATE = new RegExp(`^${STATE.regexp.source}$`);

const LABEL = phrase(
  'a label before the state',
  `(?:registered|regod|regoed|regd|rego|reg|registration|plates?|plated|state)(?: is| are| its| should be)?(?: in| from| with)?(?: the)?$`,
  ['registered in the'],
);
const LABEL_AFTER = phrase(
  'a label after the state',
  `^(?:rego|regod|reg|registered|registration|plates?|plated|car$)`,
  ['plates'],
);
const ELSEWHERE = phrase(
  'words that make a state somewhere else, or a person',
  `(?:live|living|moved|moving|move|going|bought|was|not|no longer|previously|based|located|holiday|work|
  brother|sister|daughter|will be)${fewWords(3)}$, (?:to|thanks|cheers)$`,
  ['moving to', 'I live in'],
);
const NOT_A_STATE_AFTER = phrase(
  'the same, after it',
  `^(?:here|is my|dealers?|or|side|originally)`,
  ['here'],
);

const MOST_STATES = 6;

export const isStateWord = (plain) => ONLY_STATE.test(plain);

/** Each unclaimed name of a state, as its span with its `code`. */
export const statesIn = (message) =>
  message
    .find(STATE)
    .map((span) => ({ ...span, code: STATE_CODES.find((code) => span.groups[code]) }));

/** 'sure' if a label or a plate is beside it, 'answer' if we asked, or else null. */
function certaintyOf(message, span, { expects, question }) {
  const before = message
    .before(span)
    .split(/\b(?:now|but) /)
    .at(-1);
  const after = message.after(span);
  const isDenied =
    /\bor$/.test(before) ||
    /\b(?:was|not|no longer)\b/.test(before) ||
    (message.roleAt(span.from - 1) === 'thanks' && span.plain === 'victoria');
  const isLabelled = LABEL.isIn(before) || LABEL_AFTER.isIn(after);
  const isElsewhere = ELSEWHERE.isIn(before) && !isLabelled;
  if (isDenied || isElsewhere || NOT_A_STATE_AFTER.isIn(after)) return null;
  if (isLabelled || message.isBeside(span, 'plate')) return 'sure';
  // In lower case and mid-sentence, these are more often "act", "was" and "it's a".
  const isWord =
    /^(?:act|wa|sa)$/.test(message.typedOf(span)) &&
    after &&
    !/\bin$/.test(before) &&
    question !== 'state';
  return (expects('state') || question === 'confirm') && !isWord ? 'answer' : null;
}

export function readState(message, setting) {
  const states = statesIn(message).slice(0, MOST_STATES);
  const certainties = states.map((span) => certaintyOf(message, span, setting));
  const best = certainties.includes('sure') ? 'sure' : 'answer';
  const meant = states.filter((_, index) => certainties[index] === best);
  for (const span of meant) message.claim(span, 'state');
  for (const span of setting.isAsking ? states : []) message.claim(span, 'smallTalk');
  return meant.map((span) => ({ name: 'state', value: span.code, span }));
}
