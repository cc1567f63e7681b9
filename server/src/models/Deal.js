// Deals: at most one per listing.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

/** Whether the deal aliased `deal` has neither been completed nor fallen through. */
export const isUnfinished = sql`(deal."completedAt" is null and deal."fellThroughAt" is null)`;

export const insert = (db, values) =>
  db
    .insertInto('deals')
    .values({ id: newId(), ...values })
    .execute();

export const findOwn = (db, id, dealershipId) =>
  db
    .selectFrom('deals')
    .selectAll()
    .where('id', '=', id)
    .where('dealershipId', '=', dealershipId)
    .executeTakeFirst();

export const findOfListing = (db, listingId) =>
  db
    .selectFrom('deals as deal')
    .innerJoin('dealerships as d', 'd.id', 'deal.dealershipId')
    .selectAll('deal')
    .select([
      'd.name as dealershipName',
      'd.status as dealershipStatus',
      'd.licenceNumber as dealershipLicenceNumber',
      'd.phone as dealershipPhone',
    ])
    .where('deal.listingId', '=', listingId)
    .executeTakeFirst();

export const findUnfinishedOfVin = (db, vin) =>
  db
    .selectFrom('listings as l')
    .innerJoin('deals as deal', 'deal.listingId', 'l.id')
    .innerJoin('dealerships as d', 'd.id', 'deal.dealershipId')
    .select('d.name as dealershipName')
    .where('l.vin', '=', vin)
    .where(isUnfinished)
    .executeTakeFirst();

export const listDueForReminder = (db, now, limit) =>
  db
    .selectFrom('deals')
    .select('listingId')
    .where('remindAt', '<=', now)
    .orderBy('remindAt')
    .limit(limit)
    .execute();

export const update = (db, id, values) =>
  db.updateTable('deals').set(values).where('id', '=', id).execute();

export const listUnfinished = (db, dealershipId) =>
  db
    .selectFrom('deals as deal')
    .innerJoin('listings as l', 'l.id', 'deal.listingId')
    .select(['deal.listingId', 'deal.amount', 'l.year', 'l.make', 'l.model'])
    .where('deal.dealershipId', '=', dealershipId)
    .where(isUnfinished)
    .orderBy('deal.acceptedAt')
    .execute();

/** A subquery of the listings whose deal is unfinished and whose dealership is not active. */
export const flaggedListingIds = (db) =>
  db
    .selectFrom('deals as deal')
    .select('deal.listingId')
    .where(
      'deal.dealershipId',
      'in',
      db
        .selectFrom('dealerships')
        .select('id')
        .where(sql`status <> 'active'`),
    )
    .where(isUnfinished);
