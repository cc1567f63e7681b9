// The cars that wait in a dealership's New: routed to it, open and not quoted on. A viewer is
// `{ memberId, dealershipId, now }`.
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { leavingNewIds } from './Listing.js';
import { withMarks } from './Marks.js';
import { pageQuery, toPage } from './paging.js';

// Only the first is in the words of the index `waitingRoutings`, so the second keeps a query off it.
const IS_WAITING = { byDealership: sql`r.waiting = 1`, byListing: sql`r.waiting <> 0` };

const keepWaiting = (db, routings, { dealershipId, now }, isWaiting = IS_WAITING.byDealership) =>
  routings
    .where('r.dealershipId', '=', dealershipId)
    .where(isWaiting)
    // As a subquery, so that PostgreSQL keeps one plan instead of planning for each new time.
    .where('r.closesAt', '>', sql`(select cast(${now} as bigint))`)
    .where('r.listingId', 'not in', leavingNewIds(db));

export const waitingFor = (db, viewer) => keepWaiting(db, db.selectFrom('routings as r'), viewer);

/** Gives each row the `id` and `version` of the listing `l`, and the viewer's marks on it. */
const marked = (waiting, viewer) => withMarks(waiting, viewer).select(['l.id', 'l.version']);

const markedFor = (db, viewer) =>
  marked(waitingFor(db, viewer).innerJoin('listings as l', 'l.id', 'r.listingId'), viewer);

const newestQuery = (db, viewer, cursor) =>
  pageQuery(
    markedFor(db, viewer).where('seen.passedAt', 'is', null),
    { by: 'r.publishedAt', key: 'r.listingId' },
    cursor,
  );

const selectFirstPage = compileOnce((db, viewer) => newestQuery(db, viewer));

/** A page of all that the viewer has not passed on, newest first. */
export const pageNewest = async (db, viewer, cursor) =>
  toPage(await (cursor ? newestQuery(db, viewer, cursor).execute() : selectFirstPage(db, viewer)));

export const listAmong = async (db, viewer, listingIds) =>
  listingIds.length ? markedFor(db, viewer).where('r.listingId', 'in', listingIds).execute() : [];

/** The same for many members at once. Each row has its `memberId`. */
export const listAmongForMembers = compileOnce((db, { memberIds, listingIds, now }) => {
  const viewer = { memberId: sql.ref('m.id'), dealershipId: sql.ref('m.dealershipId'), now };
  // Either database would otherwise read each member's whole list. SQLite keeps these joins' order.
  const routings = db
    .selectFrom('listings as l')
    .crossJoin('members as m')
    .crossJoin('routings as r')
    .whereRef('r.listingId', '=', 'l.id');
  return marked(keepWaiting(db, routings, viewer, IS_WAITING.byListing), viewer)
    .select('m.id as memberId')
    .where(isAnyOf(db, 'm.id', memberIds))
    .where(isAnyOf(db, 'l.id', listingIds));
});

/** The ids of the whole list: those not `passed` on, or else those that are, or the `starred`. */
export async function listIds(db, viewer, { passed, starred }) {
  const passes = db
    .selectFrom('listingReads')
    .select('listingId')
    .where('memberId', '=', viewer.memberId)
    .where('passedAt', 'is not', null);
  const stars = db
    .selectFrom('stars')
    .select('listingId')
    .where('dealershipId', '=', viewer.dealershipId);
  // Thousands of ids come back several times sooner as one text than as rows.
  const { ids } = await waitingFor(db, viewer)
    .select(sql`string_agg(cast(r."listingId" as text), ',')`.as('ids'))
    // The shortlist is the dealership's, so one member's pass does not take a car off it.
    .$if(passed || !starred, (all) => all.where('r.listingId', passed ? 'in' : 'not in', passes))
    .$if(starred !== undefined, (all) => all.where('r.listingId', starred ? 'in' : 'not in', stars))
    .executeTakeFirst();
  return ids?.split(',') ?? [];
}
