// Which dealerships each listing went to.
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce.js';

/** Routes each of the listings to each of the dealerships. */
export async function insert(db, listingIds, dealershipIds) {
  if (!listingIds.length || !dealershipIds.length) return;
  const pairs = db
    .selectFrom(['listings as l', 'dealerships as d'])
    .select(['l.id as listingId', 'd.id as dealershipId', 'l.publishedAt', 'l.closesAt'])
    .where('l.id', 'in', listingIds)
    .where('d.id', 'in', dealershipIds);
  await db
    .insertInto('routings')
    .columns(['listingId', 'dealershipId', 'publishedAt', 'closesAt'])
    .expression(pairs)
    .execute();
}

// A quote keeps a listing known to its dealership after the routing is forgotten.
const selectLink = compileOnce((db, { listingId, dealershipId }) => {
  const linksIn = (table) =>
    db
      .selectFrom(table)
      .select('listingId')
      .where('listingId', '=', listingId)
      .where('dealershipId', '=', dealershipId);
  return linksIn('routings').unionAll(linksIn('quotes')).limit(sql.lit(1));
});

export const reaches = async (db, listingId, dealershipId) =>
  (await selectLink(db, { listingId, dealershipId })).length > 0;

export const listDealershipIds = async (db, listingId) =>
  (
    await db
      .selectFrom('routings')
      .select('dealershipId')
      .where('listingId', '=', listingId)
      .execute()
  ).map(({ dealershipId }) => dealershipId);

/** Takes a listing out of New, for one dealership or for all. */
export const stopWaiting = (db, listingId, dealershipId) =>
  db
    .updateTable('routings')
    .set({ waiting: 0 })
    .where('listingId', '=', listingId)
    .$if(Boolean(dealershipId), (query) => query.where('dealershipId', '=', dealershipId))
    .execute();

export const removeOfListing = (db, listingId) =>
  db.deleteFrom('routings').where('listingId', '=', listingId).execute();
