// The ways in which people write the states.
import { STATE_CODES, STATES } from '../../../states.js';
import { anyOf } from './wordList.js';

const INFORMAL = {
  NSW: 'n s w, new south w[a-z]+s, newsouthwales',
  VIC: 'v i c, vict, vicco, victorian, vicotria, victora, victroia, vitoria',
  QLD: 'q l d, q land, qland, queens land, qu?ee?n+s?lan?d, quensland',
  WA: 'w a, west(?:er?n)? (?:aus[a-z]*|oz)',
  SA: 's a, (?:south|sth) (?:aus[a-z]*|oz)',
  TAS: 't a s, tass?ie, tassy, tazz?ie, ta[sz]manian?',
  ACT: 'a c t, aust[a-z]* capital territory',
  NT: 'n t, (?:northern|nthn|nth|north) terr?[a-z]*',
};

const spellingsOf = (code) =>
  anyOf(`${code}, ${STATES[code].name}, ${INFORMAL[code]}`.toLowerCase());

const STATE_NAME = new RegExp(
  `^(?:${STATE_CODES.map((code) => `(${spellingsOf(code)})`).join('|')})(?= |$)`,
);
const LONGEST_NAME_WORDS = 3;

/** The state whose name starts at `words[start]`, as `{ code, start, end }`, or null. */
export function stateAt(words, start) {
  const match = STATE_NAME.exec(words.slice(start, start + LONGEST_NAME_WORDS).join(' '));
  if (!match) return null;
  const [name, ...byState] = match;
  return { code: STATE_CODES[byState.indexOf(name)], start, end: start + name.split(' ').length };
}

/** Every state that the words name. */
export const statesIn = (words) => words.map((_, start) => stateAt(words, start)).filter(Boolean);
