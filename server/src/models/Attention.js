// The listings that need a member of staff. It is worked out on every read, so no step can forget it.
import {
  ATTENTION_REASONS,
  DRAFT_LEFT_AFTER,
  HANDOVER_LATE_AFTER,
  MOST_COUNTED,
  WINDOW_LEFT,
} from '@dealer-car-buying/rules/attention';
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { isUnfinished } from './Deal.js';
import { allOf, mergePages, pageQuery, toPage } from './paging.js';

// Far past any real time, so that one number sorts by reason and then by the longest wait.
const RANK_STEP = 100_000_000_000_000;

const LISTING_ID_IN = { listings: 'id', deals: 'listingId', dealerRequests: 'listingId' };

// A source is the rows of a table for which a reason holds. It has held since `delay` after `at`.
const sourceIn =
  (table, alias) =>
  (at, where, delay = 0) => ({ table, alias, at, where, delay });

const ofListings = sourceIn('listings', 'l');
const ofDeals = sourceIn('deals', 'deal');

const ofRequests = (kind) =>
  sourceIn('dealerRequests', 'r')(
    sql`r."createdAt"`,
    sql`r."resolvedAt" is null and r.kind = ${sql.lit(kind)}`,
  );

function lateInWindow(reason, now, where) {
  const at = sql`(l."closesAt" - (l."closesAt" - l."publishedAt") / ${sql.lit(WINDOW_LEFT[reason])})`;
  return ofListings(
    at,
    sql`l.status = 'open' and l."closesAt" > ${now} and ${at} <= ${now} and ${where}`,
  );
}

// A car whose seller was erased cannot be relisted, and one that was typed in afresh need not be.
// Given `not exists`, PostgreSQL would read every listing instead of looking up each VIN.
const CAN_BE_RELISTED = sql`exists (select 1 from "sellerContacts" s where s."listingId" = l.id)
  and (select count(*) from listings later where later.vin = l.vin and later.id > l.id) = 0`;

const before = (now, ms) => sql`cast(${now} as bigint) - ${sql.lit(ms)}`;

const INACTIVE_DEALERSHIPS = sql`(select id from dealerships where status <> 'active')`;

/**
 * Each reason's sources, each of which has its own index. Only a dealer's request may hold for a
 * listing together with another source: `partsOfQueue` would list any other such listing twice.
 */
const sourcesAt = (now) => ({
  withdrawal_asked: [ofRequests('withdrawal')],
  seller_silent: [
    lateInWindow('seller_silent', now, sql`l."quoteCount" > 0 and l."choiceAt" is null`),
  ],
  problem: [ofRequests('problem')],
  dealership_inactive: [
    ofDeals(
      sql`deal."acceptedAt"`,
      sql`${isUnfinished} and deal."dealershipId" in ${INACTIVE_DEALERSHIPS}`,
    ),
  ],
  no_quotes: [lateInWindow('no_quotes', now, sql`l."quoteCount" = 0`)],
  unsold: [
    ofListings(sql`l."unsoldAt"`, sql`l."unsoldAt" is not null and ${CAN_BE_RELISTED}`),
    ofListings(
      sql`l."expiresAt"`,
      sql`l.status = 'open' and l."closesAt" <= ${now} and l."expiresAt" <= ${now}`,
    ),
  ],
  handover_late: [
    ofDeals(
      sql`deal."acceptedAt"`,
      sql`${isUnfinished} and deal."acceptedAt" <= ${before(now, HANDOVER_LATE_AFTER)}
        and deal."dealershipId" not in ${INACTIVE_DEALERSHIPS}`,
      HANDOVER_LATE_AFTER,
    ),
  ],
  unfinished_draft: [
    ofListings(
      sql`l."createdAt"`,
      sql`l.status in ('draft', 'verified') and l."createdAt" <= ${before(now, DRAFT_LEFT_AFTER)}`,
      DRAFT_LEFT_AFTER,
    ),
  ],
});

const isSetAside = (reason, listingId, since, now) =>
  sql`exists (select 1 from "setAside" aside
    where aside."listingId" = ${listingId} and aside.reason = ${sql.lit(reason)}
    and (aside.until is null or (aside.until > ${now} and aside.at >= ${since})))`;

/**
 * For each source, the `rows` that are not set aside. A row's position in the queue is `at` plus
 * `offset`. `readFrom` gives what to read in place of each table.
 */
const findingsAt = (db, now, readFrom = (table) => table) =>
  Object.entries(sourcesAt(now)).flatMap(([reason, sources]) =>
    sources.map(({ table, alias, at, where, delay }) => {
      const listingId = sql.ref(`${alias}.${LISTING_ID_IN[table]}`);
      const rows = db
        .selectFrom(`${readFrom(table)} as ${alias}`)
        .where(where)
        .where(sql`not ${isSetAside(reason, listingId, sql`${at} + ${sql.lit(delay)}`, now)}`);
      const offset = ATTENTION_REASONS.indexOf(reason) * RANK_STEP + delay;
      return { table, rows, listingId, at, offset };
    }),
  );

const withPosition = ({ rows, listingId, at, offset }) =>
  rows.select([listingId.as('listingId'), sql`${at} + ${sql.lit(offset)}`.as('position')]);

/** A row of `listingId` and `position` for every reason of the listings whose id `isWanted`. */
function reasonsOf(db, now, isWanted) {
  // Each table's few rows are fetched first and once, by their ids.
  const fewOf = (table) => `${table}Few`;
  const withFew = Object.entries(LISTING_ID_IN).reduce(
    (query, [table, column]) =>
      query.with(
        (cte) => cte(fewOf(table)).materialized(),
        () => db.selectFrom(table).selectAll().where(isWanted(column)),
      ),
    db,
  );
  return withFew.selectFrom(allOf(findingsAt(db, now, fewOf).map(withPosition)).as('reasons'));
}

const WITH_OPEN_REQUEST = sql`(select "listingId" from "dealerRequests" where "resolvedAt" is null)`;

/**
 * Findings that between them hold each listing once, at its most pressing reason. Only the few
 * with a request have to be grouped, so a backlog is read in the order of its index, and not whole.
 */
function partsOfQueue(db, now) {
  const grouped = reasonsOf(db, now, (id) => sql`${sql.ref(id)} in ${WITH_OPEN_REQUEST}`)
    .select(['listingId', sql`min(position)`.as('position')])
    .groupBy('listingId');
  const withRequest = {
    rows: db.selectFrom(grouped.as('asked')),
    listingId: sql.ref('asked.listingId'),
    at: sql.ref('asked.position'),
    offset: 0,
  };
  const others = findingsAt(db, now)
    .filter(({ table }) => table !== 'dealerRequests')
    .map((part) => ({
      ...part,
      rows: part.rows.where(part.listingId, 'not in', WITH_OPEN_REQUEST),
    }));
  return [withRequest, ...others];
}

function queuePage(db, now, cursor, matches) {
  const pages = partsOfQueue(db, now).map(({ rows, listingId, at, offset }) => {
    const page = pageQuery(
      matches ? rows.where(matches(listingId)) : rows,
      { by: at, key: listingId, direction: 'asc' },
      cursor && [cursor[0] - offset, cursor[1]],
    );
    return db
      .selectFrom(page.as('page'))
      .select([sql`"sortValue" + ${sql.lit(offset)}`.as('sortValue'), 'sortKey']);
  });
  return mergePages(db, pages, 'asc');
}

const selectFirstPage = compileOnce((db, { now }) => queuePage(db, now));

/** A page whose `sortKey`s are listings. `matches(listingId)`, if given, makes a condition on them. */
export const listPage = async (db, now, cursor, matches) =>
  toPage(
    await (cursor || matches
      ? queuePage(db, now, cursor, matches).execute()
      : selectFirstPage(db, { now })),
  );

const selectCount = compileOnce((db, { now }) => {
  const counted = allOf(partsOfQueue(db, now).map(withPosition)).limit(sql.lit(MOST_COUNTED + 1));
  return db.selectFrom(counted.as('counted')).select(sql`count(*)`.as('count'));
});

/** Stops at one more than `MOST_COUNTED`. */
export const count = async (db, now) => (await selectCount(db, { now }))[0].count;

const selectOfListings = compileOnce((db, { listingIds, now }) =>
  reasonsOf(db, now, (id) => isAnyOf(db, id, listingIds))
    .selectAll()
    .orderBy('position'),
);

/** Every `{ listingId, reason, since }` of these listings, the most pressing first. */
export async function listOfListings(db, listingIds, now) {
  if (!listingIds.length) return [];
  const rows = await selectOfListings(db, { listingIds, now });
  return rows.map(({ listingId, position }) => ({
    listingId,
    reason: ATTENTION_REASONS[Math.floor(position / RANK_STEP)],
    since: position % RANK_STEP,
  }));
}

/** The dealers' requests that are open on these listings, oldest first. */
export const listOpenRequests = async (db, listingIds) =>
  listingIds.length
    ? db
        .selectFrom('dealerRequests as r')
        .innerJoin('dealerships as d', 'd.id', 'r.dealershipId')
        .selectAll('r')
        .select(['d.name as dealershipName', 'd.status as dealershipStatus'])
        .where('r.listingId', 'in', listingIds)
        .where('r.resolvedAt', 'is', null)
        .orderBy('r.id')
        .execute()
    : [];

/** `until` is null for good. */
export const setAside = (db, { listingId, reason, at, until }) =>
  db
    .insertInto('setAside')
    .values({ listingId, reason, at, until })
    .onConflict((conflict) => conflict.columns(['listingId', 'reason']).doUpdateSet({ at, until }))
    .execute();
