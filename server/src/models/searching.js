// Conditions that match a typed search. No typed character reaches a pattern as a wildcard.
import { sql } from 'kysely';
import { isLike, selectLike } from '../db/textIndex.js';

// A search is `{ column, patterns, inAnyCase? }`: the column must be LIKE all of them.

// With more matches than this, reading newest first fills a page sooner than the index does.
const MOST_FROM_INDEX = 500;
const HAS_TRIGRAM = /[^%]{3}/;

export const containing = (column, ...parts) => ({
  column,
  patterns: parts.map((part) => `%${part}%`),
});

/** One condition for all that are not null, or null if there is none. */
export function anyOf(conditions) {
  const given = conditions.filter(Boolean);
  return given.length ? sql`(${sql.join(given, sql` or `)})` : null;
}

/** The same condition, but one that the database tests row by row, and makes no guesses from. */
export const unindexed = (condition) => sql`coalesce(${condition}, false)`;

/** The `key` of each of the rows that fit a search, or null if the term is common. */
async function findKeys(db, { table, key, most = MOST_FROM_INDEX }, search) {
  if (!search.patterns.some((pattern) => HAS_TRIGRAM.test(pattern))) return null;
  const rows = await selectLike(db, table, search)
    .select(`${table}.${key} as key`)
    .limit(most + 1)
    .execute();
  return rows.length > most ? null : rows.map((row) => row.key);
}

/**
 * Looks `searches` up in the text index of `{ table, key, alias, most? }`. Resolves to two conditions
 * for the rows aliased `alias`, which must meet one: `rare` names them by `key`, and `common` has
 * to be tested row by row. Either is null if no row can meet it.
 */
export async function lookUp(db, source, searches) {
  const { key, alias } = source;
  const found = await Promise.all(searches.map((search) => findKeys(db, source, search)));
  const keys = [...new Set(found.flatMap((some) => some ?? []))];
  const tests = searches
    .filter((_, at) => !found[at])
    .map((search) => unindexed(isLike(db, alias, search)));
  return {
    rare: keys.length ? sql`${sql.id(alias, key)} in (${sql.join(keys)})` : null,
    common: anyOf(tests),
  };
}

/** Whether a column holds `typed`, in any case, with no character taken as a wildcard. */
export const holdsText = (column, typed) =>
  sql`lower(${sql.ref(column)}) like lower(${`%${typed.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;

/** The digits that a typed phone number, or part of one, shares with its E.164 form. */
export const phoneDigitsOf = (typed) =>
  /^[+(\d][\d\s()-]{3,}$/.test(typed) ? typed.replace(/\D/g, '').replace(/^0/, '') : null;
