// The counts behind the operator's report. Each reads one index, over the times `{ from, until }`.
import { sql } from 'kysely';

const COUNT = sql`count(*)`.as('count');

const within = (db, table, column, { from, until }) =>
  db.selectFrom(table).where(column, '>=', from).where(column, '<', until);

const countOf = async (query) => (await query.select(COUNT).executeTakeFirst()).count;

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

/** Every first quote takes an offer number, so the last one counts a listing's quotes. */
export const listPublished = (db, times) =>
  within(db, 'listings', 'publishedAt', times)
    .select(['state', 'bodyType', 'lastOfferNumber as quoteCount'])
    .select(sql`"publishedAt" - ${STARTED_AT}`.as('msToPublish'))
    .execute();
