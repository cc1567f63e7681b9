// The counts behind the operator's report. Each reads one index, over the times `{ from, until }`.
import { sql } from 'kysely';

const COUNT = sql`count(*)`.as('count');

const within = (db, table, column, { from, until }) =>
  db.selectFrom(table).where(column, '>=', from).where(column, '<', until);

const countOf = async (query) => (await query.select(COUNT).executeTakeFirst()).count;

/** When the first car was texted about or drafted, or Infinity if none has been. */
export async function findFirstTime(db) {
  const columns = { cars: 'textedAt', erasedCars: 'textedAt', listings: 'createdAt' };
  let first = Infinity;
  for (const [table, column] of Object.entries(columns)) {
    const earliest = db.selectFrom(table).select(db.fn.min(column).as('at'));
    const { at } = await earliest.where(column, 'is not', null).executeTakeFirst();
    first = Math.min(first, at ?? Infinity);
  }
  return first;
}

export const countTexted = async (db, times) =>
  (await countOf(within(db, 'cars', 'textedAt', times))) +
  (await countOf(within(db, 'erasedCars', 'textedAt', times)));

export const countDrafted = (db, times) => countOf(within(db, 'listings', 'createdAt', times));

export const countCompleted = (db, times) => countOf(within(db, 'deals', 'completedAt', times));

export const sumAccepted = (db, times) =>
  within(db, 'deals', 'acceptedAt', times)
    .select([COUNT, sql`cast(coalesce(sum(amount), 0) as bigint)`.as('value')])
    .executeTakeFirst();

const firstTextIn = (table) => sql`(select "textedAt" from ${sql.table(table)}
  where "listingId" = listings.id and "textedAt" is not null and listings."relistedFromId" is null limit 1)`;

// A relisting, and a listing that no text of the seller's began, start with their draft.
const STARTED_AT = sql`coalesce(${firstTextIn('cars')}, ${firstTextIn('erasedCars')}, "createdAt")`;

/**
 * The published cars of each state and body type. Every first quote takes an offer number, so the
 * last one counts a listing's quotes. A row for each car would cost more than the rest together, so
 * their times to publish come as one list.
 */
export async function sumPublished(db, times) {
  const rows = await within(db, 'listings', 'publishedAt', times)
    .select(['state', 'bodyType', sql`count(nullif("lastOfferNumber", 0))`.as('quoted')])
    .select(sql`sum("lastOfferNumber")`.as('quotes'))
    .select(sql`string_agg(cast("publishedAt" - ${STARTED_AT} as text), ',')`.as('waits'))
    .groupBy(['state', 'bodyType'])
    .execute();
  return rows.map((row) => ({ ...row, waits: JSON.parse(`[${row.waits}]`) }));
}
