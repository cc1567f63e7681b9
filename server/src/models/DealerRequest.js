// What dealerships ask of the operator: a problem with a deal, or to withdraw a mistyped quote.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

const IS_OPEN = sql`"resolvedAt" is null`;

export const insert = (db, values) =>
  db
    .insertInto('dealerRequests')
    .values({ id: newId(), ...values })
    .execute();

/** Oldest first, each with its dealership's name and status. */
export const listOfListing = (db, listingId) =>
  db
    .selectFrom('dealerRequests as r')
    .innerJoin('dealerships as d', 'd.id', 'r.dealershipId')
    .selectAll('r')
    .select(['d.name as dealershipName', 'd.status as dealershipStatus'])
    .where('r.listingId', '=', listingId)
    .orderBy('r.id')
    .execute();

/** One dealership's requests on those listings, oldest first. */
export const listOwn = async (db, dealershipId, listingIds) =>
  listingIds.length
    ? db
        .selectFrom('dealerRequests')
        .selectAll()
        .where('listingId', 'in', listingIds)
        .where('dealershipId', '=', dealershipId)
        .orderBy('id')
        .execute()
    : [];

/** Ends the open requests whose columns equal those of `match`. */
export const resolve = (db, match, values) =>
  db
    .updateTable('dealerRequests')
    .set(values)
    .where(IS_OPEN)
    .where((eb) => eb.and(match))
    .execute();
