// Conditions that match a typed search. Their patterns hold only letters and digits.
import { readSearch } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';

/** Whether the listing aliased `l` matches by make, model, variant, year or rego. */
export function matchesCar(eb, typed) {
  const { words, code } = readSearch(typed);
  if (!code) return eb.lit(false);
  const beginsAWord = (word) => eb('l.searchText', 'like', `% ${word}%`);
  return eb.or([
    eb.and(words.map(beginsAWord)),
    beginsAWord(code.toLowerCase()),
    eb('l.registration', 'like', `%${code}%`),
  ]);
}

/** Whether a column holds `typed`, in any case, with no character taken as a wildcard. */
export const holdsText = (column, typed) =>
  sql`lower(${sql.ref(column)}) like lower(${`%${typed.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;

/** The digits that a typed phone number, or part of one, shares with its E.164 form. */
export const phoneDigitsOf = (typed) =>
  /^[+(\d][\d\s()-]{3,}$/.test(typed) ? typed.replace(/\D/g, '').replace(/^0/, '') : null;
