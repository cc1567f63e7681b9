// Conditions that match a typed search. No typed character reaches a pattern as a wildcard.
import { readSearch } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';
import { isLike, selectLike } from '../db/textIndex.js';

// A search is `{ column, patterns, inAnyCase? }`: the column must be LIKE all of them.

// With more matches than this, reading newest first fills a page sooner than the index does.
const MOST_FROM_INDEX = 1500;
const HAS_TRIGRAM = /[^%]{3}/;

export const containing = (column, ...parts) => ({
  column,
  patterns: parts.map((part) => `%${part}%`),
});

/** The searches of which a listing must fit one to match by make, model, variant, year or rego. */
export function carSearches(typed) {
  const { words, code } = readSearch(typed);
  if (!code) return [];
  const beginning = (starts) => containing('searchText', ...starts.map((start) => ` ${start}`));
  return [
    beginning(words),
    ...(words.length > 1 ? [beginning([code.toLowerCase()])] : []),
    containing('registration', code),
  ];
}

// The coalesce keeps PostgreSQL from guessing that few rows fit, and reading all of them to sort.
const fits = (db, alias, search) => sql`coalesce(${isLike(db, alias, search)}, false)`;

export const anyOf = (conditions) => (eb) => eb.or(conditions);

export const fitsAny = (db, alias, searches) =>
  anyOf(searches.map((search) => fits(db, alias, search)));

async function findKeys(db, { table, key }, search) {
  if (!search.patterns.some((pattern) => HAS_TRIGRAM.test(pattern))) return null;
  const rows = await selectLike(db, table, search)
    .select(`${table}.${key} as key`)
    .limit(MOST_FROM_INDEX + 1)
    .execute();
  return rows.length > MOST_FROM_INDEX ? null : rows.map((row) => row.key);
}

/**
 * Looks `searches` up in the text index of `{ table, key }`. Resolves to the `keys` of the rows that
 * fit a rare one, and to the `common` ones, which the caller must test row by row.
 */
export async function lookUp(db, source, searches) {
  const found = await Promise.all(searches.map((search) => findKeys(db, source, search)));
  return {
    keys: found.flatMap((keys) => keys ?? []),
    common: searches.filter((_, index) => !found[index]),
  };
}

/** Conditions for what `lookUp` found, on the table aliased `alias`. A row must meet one. */
export const conditionsOn = (db, alias, key, { keys, common }) => [
  ...(keys.length ? [sql`${sql.ref(`${alias}.${key}`)} in (${sql.join(keys)})`] : []),
  ...common.map((search) => fits(db, alias, search)),
];

/** Whether a column holds `typed`, in any case, with no character taken as a wildcard. */
export const holdsText = (column, typed) =>
  sql`lower(${sql.ref(column)}) like lower(${`%${typed.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;

/** The digits that a typed phone number, or part of one, shares with its E.164 form. */
export const phoneDigitsOf = (typed) =>
  /^[+(\d][\d\s()-]{3,}$/.test(typed) ? typed.replace(/\D/g, '').replace(/^0/, '') : null;
