// The record of who did what, and when. Each row keeps the name that its actor had then.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { fetchPage } from './paging.js';

export const insert = (db, { details = {}, ...values }) =>
  db
    .insertInto('events')
    .values({ id: newId(), details: JSON.stringify(details), ...values })
    .execute();

const withDealership = (db) =>
  db
    .selectFrom('events as e')
    .leftJoin('dealerships as d', 'd.id', 'e.dealershipId')
    .select(['e.id', 'e.kind', 'e.at', 'e.details', 'e.actorName', 'e.dealershipId'])
    .select(['d.name as dealershipName', 'd.status as dealershipStatus']);

const fromRow = ({ details, ...event }) => ({ ...JSON.parse(details), ...event });

export const listOfListing = async (db, listingId) =>
  (await withDealership(db).where('e.listingId', '=', listingId).execute()).map(fromRow);

/** A page of the events that belong to no listing, newest first. */
export async function listAuditPage(db, { kinds, dealershipId, cursor }) {
  const query = withDealership(db)
    // In the words of the index `auditTrail`. Given "is null", SQLite takes another and sorts.
    .where(sql`not (e."listingId" is not null)`)
    .$if(Boolean(kinds), (all) => all.where('e.kind', 'in', kinds))
    .$if(Boolean(dealershipId), (all) => all.where('e.dealershipId', '=', dealershipId));
  const { rows, next } = await fetchPage(query, { by: 'e.at', key: 'e.id' }, cursor);
  return { rows: rows.map(fromRow), next };
}
