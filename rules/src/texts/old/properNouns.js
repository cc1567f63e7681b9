// Tells whether words can be a name, and writes them as one.
import { wordsOf } from './clauses.js';
import { isCarWord } from './words/carWords.js';
import { isEveryday } from './words/everydayWords.js';
import { GIVEN_NAMES } from './words/givenNames.js';
import { stateAt } from './words/stateWords.js';
import { wordSet } from './words/wordList.js';

const LONGEST_NAME_WORDS = 4;
const LONGEST_WORD = 24;
const LETTERS = /^\p{L}[\p{L}\p{M}'-]*$/u;
const TITLES = wordSet('mr mrs ms miss dr');
// Surnames that are also everyday or car words count after a given name.
const SURNAMES = wordSet(`
  white black grey ford holden van price day best love low do to he ha an long good early house
  banks waters means keys peoples miles fair free hope cash close keen case swift`);

export const isCapitalised = (typed) => /^\p{Lu}/u.test(typed);

/** Whether a typed word is one that we have no other meaning for. */
export function isUnfamiliar(typed) {
  const word = wordsOf(typed).join('');
  if (!LETTERS.test(typed) || typed.length > LONGEST_WORD || /(.)\1\1/.test(word)) return false;
  return /[aeiouy]|^ng$|[^a-z]/.test(word) && !isEveryday(word) && !isCarWord(word);
}

/** Whether a typed word is a common given name. */
export const isGivenName = (typed) => GIVEN_NAMES.has(typed.toLowerCase());

/** Whether typed words can be a person's name. */
export function canBeName(typedWords) {
  const parts = typedWords.filter((typed) => !TITLES.has(typed.toLowerCase()));
  const [first, ...rest] = parts;
  if (!first || parts.length > LONGEST_NAME_WORDS) return false;
  // "Will do" and "will advise" are promises.
  if (
    /^will$/i.test(first) &&
    !rest.every((typed) => isCapitalised(typed) && isUnfamiliar(typed))
  ) {
    return false;
  }
  const fitsLater = (typed) =>
    isUnfamiliar(typed) ||
    isGivenName(typed) ||
    /^[b-tv-w]$/i.test(typed) ||
    (SURNAMES.has(typed.toLowerCase()) && (isGivenName(first) || isCapitalised(typed)));
  const isInitial = /^[A-HJ-Z]{1,2}$/.test(first) && rest.length > 0 && rest.every(isUnfamiliar);
  return (isGivenName(first) || isUnfamiliar(first) || isInitial) && rest.every(fitsLater);
}

/** Whether typed words are a name even though none was asked for. */
export const isSurelyName = (typedWords) =>
  canBeName(typedWords) &&
  isGivenName(typedWords[0]) &&
  typedWords.length <= 2 &&
  typedWords.every((typed) => isCapitalised(typed) === isCapitalised(typedWords[0])) &&
  !stateAt(wordsOf(typedWords.at(-1)), 0);

function capitaliseWord(typed) {
  if (/^\p{Lu}.*\p{Ll}/u.test(typed)) return typed;
  return typed
    .toLowerCase()
    .replace(/(?<=^|-|^[od]'|^mc)\p{L}/gu, (letter) => letter.toUpperCase());
}

/** "mary-jane o'brien" as "Mary-Jane O'Brien". Capitals chosen with care (MacLeod) are kept. */
export const capitalise = (typedWords) => typedWords.map(capitaliseWord).join(' ');

/** The words of a piece of text with hyphenated names kept whole. */
export const nameWordsOf = (text) => text.split(/[ :"*]+/).filter((word) => /[^-]/.test(word));
