// The counts behind the operator's report. Each reads one index, over the times `{ from, until }`.
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { BODY_TYPES } from '@dealer-car-buying/rules/vehicles';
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

/** Every first quote takes an offer number, so the last one counts a listing's quotes. */
export const sumPublished = (db, times) =>
  within(db, 'listings', 'publishedAt', times)
    .select(['state', 'bodyType', COUNT, sql`count(nullif("lastOfferNumber", 0))`.as('quoted')])
    .select(sql`sum("lastOfferNumber")`.as('quotes'))
    // Every value is named, since the index starts with these two.
    .where('state', 'in', STATE_CODES)
    .where('bodyType', 'in', BODY_TYPES)
    .groupBy(['state', 'bodyType'])
    .execute();

/** A relisting, and a listing that no text of the seller's began, start with their draft. */
export function noteTimeToPublish(db, { id, relistedFromId, createdAt, publishedAt }) {
  const firstText = db
    .selectFrom('cars')
    .select('textedAt')
    .where('listingId', '=', id)
    .where('textedAt', 'is not', null)
    .limit(1);
  const ms = relistedFromId
    ? publishedAt - createdAt
    : sql`${publishedAt} - coalesce(${firstText}, ${createdAt})`;
  return db.insertInto('timesToPublish').values({ publishedAt, ms }).execute();
}

/** They come as one text, since a row for each car would cost more than the rest of the report. */
export async function listTimesToPublish(db, times) {
  const { list } = await within(db, 'timesToPublish', 'publishedAt', times)
    .select(sql`string_agg(cast(ms as text), ',')`.as('list'))
    .executeTakeFirst();
  return JSON.parse(`[${list ?? ''}]`);
}
