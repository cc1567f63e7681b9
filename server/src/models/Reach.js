// How far a listing really went: who can see it, and who opened it, passed on it and quoted.
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';

/** Whether the dealership aliased `d` trades, and somebody there has taken up their invitation. */
const CAN_SEE = sql`(d.status = 'active' and exists
  (select 1 from members m where m."dealershipId" = d.id and m.status = 'active'))`;

const countOf = (query, name) => query.select(sql`count(*)`.as('count')).as(name);

/** How many of these dealerships would see a listing. */
export async function countAbleToSee(db, dealershipIds) {
  const able = db
    .selectFrom('dealerships as d')
    .where(isAnyOf(db, 'd.id', dealershipIds))
    .where(CAN_SEE);
  return (await db.selectNoFrom(countOf(able, 'able')).executeTakeFirst()).able;
}

/** Counts of dealerships. One that quoted has opened the listing, and has not passed on it. */
export function measure(db, listingId) {
  const routed = db.selectFrom('routings as r').where('r.listingId', '=', listingId);
  const quoters = db.selectFrom('quotes').select('dealershipId').where('listingId', '=', listingId);
  const readers = db
    .selectFrom('listingReads as read')
    .innerJoin('members as m', 'm.id', 'read.memberId')
    .select('m.dealershipId')
    .where('read.listingId', '=', listingId);
  const passers = readers.where('read.passedAt', 'is not', null);
  const rowsOf = (query) => db.selectFrom(query.as('those'));

  return db
    .selectNoFrom([
      countOf(routed, 'routed'),
      countOf(
        routed.innerJoin('dealerships as d', 'd.id', 'r.dealershipId').where(CAN_SEE),
        'canSee',
      ),
      countOf(rowsOf(readers.union(quoters)), 'opened'),
      countOf(rowsOf(passers.except(quoters)), 'passed'),
      countOf(rowsOf(quoters), 'quoted'),
    ])
    .executeTakeFirst();
}
