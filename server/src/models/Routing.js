// Which dealerships each listing went to.
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { idsOf } from '../utils/idsOf.js';
import { noteDealershipChange, noteMarketChange } from './Badge.js';

/** Routes each of the listings to each of the dealerships that does not have it yet. */
async function insert(db, listingIds, dealershipIds) {
  if (!listingIds.length || !dealershipIds.length) return;
  const pairs = db
    .selectFrom(['listings as l', 'dealerships as d'])
    .select(['l.id as listingId', 'd.id as dealershipId', 'l.publishedAt', 'l.closesAt'])
    .where(isAnyOf(db, 'l.id', listingIds))
    .where(isAnyOf(db, 'd.id', dealershipIds));
  await db
    // eslint-disable-next-line no-restricted-syntax -- Both callers advance a version.
    .insertInto('routings')
    .columns(['listingId', 'dealershipId', 'publishedAt', 'closesAt'])
    .expression(pairs)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Routes a listing that opens at this `version` of the market. */
export async function insertForListing(db, { listingId, version }, dealershipIds) {
  await noteMarketChange(db, { version, listingId, change: 1 });
  await insert(db, [listingId], dealershipIds);
}

export async function insertForDealership(db, dealershipId, listingIds) {
  await insert(db, listingIds, [dealershipId]);
  await noteDealershipChange(db, { dealershipId });
}

/** A query with a row if the listing is known to the dealership. A quote outlasts its routing. */
export function linkBetween(db, { listingId, dealershipId }) {
  const linksIn = (table) =>
    db
      .selectFrom(table)
      .select('listingId')
      .where('listingId', '=', listingId)
      .where('dealershipId', '=', dealershipId);
  return linksIn('routings').unionAll(linksIn('quotes')).limit(sql.lit(1));
}

const selectLink = compileOnce(linkBetween);

export const reaches = async (db, listingId, dealershipId) =>
  (await selectLink(db, { listingId, dealershipId })).length > 0;

const selectReached = compileOnce((db, { listingId, dealershipIds }) =>
  db
    .selectFrom('dealerships as d')
    .select('d.id')
    .where(isAnyOf(db, 'd.id', dealershipIds))
    .where(linkBetween(db, { listingId, dealershipId: sql.ref('d.id') }), 'is not', null),
);

/** Those of the dealerships to which the listing is known. */
export const filterReached = async (db, listingId, dealershipIds) =>
  idsOf(await selectReached(db, { listingId, dealershipIds }));

const routedTo = (db, listingId) =>
  db.selectFrom('routings').select('dealershipId').where('listingId', '=', listingId);

export const listDealershipIds = async (db, listingId) =>
  (await routedTo(db, listingId).execute()).map(({ dealershipId }) => dealershipId);

const stopWaitingOn = (db, listingId) =>
  // eslint-disable-next-line no-restricted-syntax -- A quote advances a version below, and an ending has done so.
  db.updateTable('routings').set({ waiting: 0 }).where('listingId', '=', listingId);

const stopOneWaiting = compileOnce((db, { listingId, dealershipId }) =>
  stopWaitingOn(db, listingId).where('dealershipId', '=', dealershipId),
);

/** Takes a listing out of one dealership's New. */
export async function stopWaiting(db, routing) {
  await stopOneWaiting(db, routing);
  await noteDealershipChange(db, routing);
}

/** Does that for up to `limit` of the dealerships that still have an ended listing, and resolves to how many. */
export async function stopWaitingOfSome(db, listingId, limit) {
  const some = routedTo(db, listingId).where('waiting', '=', 1).limit(limit);
  const { numUpdatedRows } = await stopWaitingOn(db, listingId)
    .where('dealershipId', 'in', some)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

export const removeOfListing = (db, listingId) =>
  // eslint-disable-next-line no-restricted-syntax -- Only for a long-closed listing, which is in no badge.
  db.deleteFrom('routings').where('listingId', '=', listingId).execute();
