// How a search finds a car: each word typed must begin a word of its make, model, variant or year.
import { spellingKey } from './typed.js';
import { MAKE_ALIASES, findMake } from './vehicles.js';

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
