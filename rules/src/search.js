// How a search finds a car: each word typed must begin a word of its make, model, variant or year.
import { spellingKey } from './typed.js';
import { findMake } from './vehicles.js';

const wordsOf = (text) => text.split(/\s+/).map(spellingKey).filter(Boolean);

/** The words to search, each after a space. `CX-5` gives `cx5`, `cx` and `5`. */
export function searchTextOf({ year, make, model, variant }) {
  const words = [year, make, model, variant].filter(Boolean).flatMap((fact) => {
    const spaced = String(fact).replace(/-|(?<=\d)(?=\D)|(?<=\D)(?=\d)/g, ' ');
    return [spellingKey(fact), ...wordsOf(String(fact)), ...wordsOf(spaced)];
  });
  return [...new Set(words)].map((word) => ` ${word}`).join('');
}

/** A search's `words`, with a make's alias resolved, and its `code` for plates and VINs. */
export function readSearch(typed) {
  const words = findMake(typed) ? [typed] : wordsOf(typed);
  return {
    words: words.map((word) => spellingKey(findMake(word) ?? word)),
    code: spellingKey(typed).toUpperCase(),
  };
}
