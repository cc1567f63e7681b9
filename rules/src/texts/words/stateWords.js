// The ways in which people write the states.
import { STATES } from '../../states.js';
import { exactly } from './wordList.js';

const INFORMAL = {
  NSW: 'n s w, new south w[a-z]+s, newsouthwales',
  VIC: 'vict, vicco, victorian, vicotria, victora, victroia, vitoria',
  QLD: 'q l d, q land, qland, queens land, qu?ee?n+s?lan?d, quensland',
  WA: 'w a, west(?:ern)? (?:aus|aust|oz|austr[a-z]+)',
  SA: 's a, (?:south|sth) (?:aus|aust|oz|austr[a-z]+)',
  TAS: 'tass?ie, tassy, tazz?ie, ta[sz]manian?',
  ACT: 'a c t, aust[a-z]* capital territory',
  NT: 'n t, (?:northern|nthn|nth|north) terr?[a-z]*',
};

const SPELLINGS = Object.entries(STATES).map(([code, { name }]) => ({
  code,
  pattern: exactly(`${code}, ${name}, ${INFORMAL[code]}`.toLowerCase()),
}));

const LONGEST_NAME_WORDS = 3;

/** The state whose name starts at `words[start]`, as `{ code, start, end }`, or null. */
export function stateAt(words, start) {
  for (let end = Math.min(start + LONGEST_NAME_WORDS, words.length); end > start; end -= 1) {
    const phrase = words.slice(start, end).join(' ');
    const found = SPELLINGS.find(({ pattern }) => pattern.test(phrase));
    if (found) return { code: found.code, start, end };
  }
  return null;
}

/** Every state that the words name. */
export const statesIn = (words) => words.map((_, start) => stateAt(words, start)).filter(Boolean);
