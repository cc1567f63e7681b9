// How a search finds a car: each word typed must begin a word of its make, model, variant or year.
import { spellingKey } from './typed.js';
import { MAKE_ALIASES, findBodyType, findFuel, findMake, findTransmission } from './vehicles.js';

const JOINS = /-|(?<=\d)(?=\D)|(?<=\D)(?=\d)|(?<=[a-z])(?=[A-Z])/g;

const wordsOf = (text) => text.split(/\s+/).map(spellingKey).filter(Boolean);

/** The words to search, each after a space. `CX-5` gives `cx5`, `cx` and `5`. */
export function searchTextOf({ year, make, model, variant }) {
  const aliases = MAKE_ALIASES[findMake(make)] ?? [];
  const facts = [year, make, model, variant, ...aliases].filter(Boolean).map(String);
  const words = facts.flatMap((fact) => [
    spellingKey(fact),
    ...wordsOf(fact),
    ...wordsOf(fact.replace(JOINS, ' ')),
  ]);
  // People write the Mazda 3 as "Mazda3".
  if (make && model) words.push(spellingKey(make + model));
  return [...new Set(words)].map((word) => ` ${word}`).join('');
}

/**
 * A search's `words`, and its `code`: all of them run together, for plates, VINs and a name that
 * was typed apart, as "land cruiser" is.
 */
export const readSearch = (typed) => ({
  words: wordsOf(typed),
  code: spellingKey(typed).toUpperCase(),
});

const unhyphenatedWordsOf = (text) => wordsOf(text.replaceAll('-', ' '));

/** "hatchback" and "cvt" are looked for under their listed names too. */
const listedNamesOf = (word) =>
  [findBodyType, findTransmission, findFuel]
    .map((find) => find(word)?.toLowerCase().replace('-', ' '))
    .filter(Boolean);

/**
 * A dealer's search. Each of its `terms` is a list of beginnings, one of which must begin a word of
 * the car. Failing that, the whole `code` may begin a word or be part of the rego.
 */
export function readCarSearch(typed) {
  const words = unhyphenatedWordsOf(typed);
  const terms = words.map((word, index) => {
    // Joined to the word before it, so that "toyota land cruiser" finds a Landcruiser.
    const spellings = index ? [word, words[index - 1] + word] : [word];
    return [...new Set([...spellings, ...spellings.flatMap(listedNamesOf)])];
  });
  return { terms, code: words.join('') };
}

/** All the words of a car that a dealer's search reads, each after a space. */
export function carWordsOf(card) {
  const details = [card.suburb, card.bodyType, card.transmission, card.fuel].join(' ');
  return [card.searchText ?? searchTextOf(card), ...unhyphenatedWordsOf(details)].join(' ');
}

/** Makes the test of a car for a typed search. The server's SQL is built from the same reading. */
export function searchFor(typed) {
  if (!typed?.trim()) return () => true;
  const { terms, code } = readCarSearch(typed);
  if (!code) return () => false;
  return (card) => {
    const words = card.words ?? carWordsOf(card);
    const beginsAWord = (start) => words.includes(` ${start}`);
    return (
      terms.every((starts) => starts.some(beginsAWord)) ||
      beginsAWord(code) ||
      card.registration.includes(code.toUpperCase())
    );
  };
}

export const matchesSearch = (card, typed) => searchFor(typed)(card);
