// The listings that need a member of staff. It is worked out on every read, so no step can forget it.
import {
  ATTENTION_REASONS,
  DRAFT_LEFT_AFTER,
  HANDOVER_LATE_AFTER,
  WINDOW_LEFT,
} from '@dealer-car-buying/rules/attention';
import { sql } from 'kysely';
import { isUnfinished } from './Deal.js';

// Far past any real time, so that one number sorts by reason and then by the longest wait.
const RANK_STEP = 100_000_000_000_000;

const ofListings = (since, where) => ({ table: 'listings', alias: 'l', key: 'id', since, where });

const ofDeals = (since, where) => ({
  table: 'deals',
  alias: 'deal',
  key: 'listingId',
  since,
  where: sql`${isUnfinished} and ${where}`,
});

const ofRequests = (kind) => ({
  table: 'dealerRequests',
  alias: 'r',
  key: 'listingId',
  since: sql`r."createdAt"`,
  where: sql`r."resolvedAt" is null and r.kind = ${sql.lit(kind)}`,
});

function lateInWindow(reason, now, where) {
  const since = sql`(l."closesAt" - (l."closesAt" - l."publishedAt") / ${sql.lit(WINDOW_LEFT[reason])})`;
  return ofListings(
    since,
    sql`l.status = 'open' and l."closesAt" > ${now} and ${since} <= ${now} and ${where}`,
  );
}

// A car whose seller was erased cannot be relisted, and one that was typed in afresh need not be.
// Given `not exists`, PostgreSQL would read every listing instead of looking up each VIN.
const CAN_BE_RELISTED = sql`exists (select 1 from "sellerContacts" s where s."listingId" = l.id)
  and (select count(*) from listings later where later.vin = l.vin and later.id > l.id) = 0`;

const INACTIVE_DEALERSHIPS = sql`(select id from dealerships where status <> 'active')`;

/** Where each reason's listings are found, and since when it has held. Each has its own index. */
const sourcesAt = (now) => ({
  withdrawal_asked: [ofRequests('withdrawal')],
  seller_silent: [
    lateInWindow('seller_silent', now, sql`l."quoteCount" > 0 and l."choiceAt" is null`),
  ],
  problem: [ofRequests('problem')],
  dealership_inactive: [
    ofDeals(sql`deal."acceptedAt"`, sql`deal."dealershipId" in ${INACTIVE_DEALERSHIPS}`),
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
      sql`(deal."acceptedAt" + ${sql.lit(HANDOVER_LATE_AFTER)})`,
      sql`deal."acceptedAt" <= ${now - HANDOVER_LATE_AFTER}
        and deal."dealershipId" not in ${INACTIVE_DEALERSHIPS}`,
    ),
  ],
  unfinished_draft: [
    ofListings(
      sql`(l."createdAt" + ${sql.lit(DRAFT_LEFT_AFTER)})`,
      sql`l.status in ('draft', 'verified') and l."createdAt" <= ${now - DRAFT_LEFT_AFTER}`,
    ),
  ],
});

const isSetAside = (reason, listingId, since, now) =>
  sql`exists (select 1 from "setAside" aside
    where aside."listingId" = ${listingId} and aside.reason = ${sql.lit(reason)}
    and (aside.until is null or (aside.until > ${now} and aside.at >= ${since})))`;

// The limit is never reached. It makes the database fetch these few rows first, by their ids.
const rowsOf = ({ table, key }, listingIds) =>
  listingIds
    ? sql`(select * from ${sql.table(table)}
        where ${sql.ref(key)} in (${sql.join(listingIds)}) limit 1000000)`
    : sql.table(table);

/** A row of `listingId` and `position` for every reason that holds, of all listings or of some. */
function reasonsAt(now, listingIds) {
  const selects = Object.entries(sourcesAt(now)).flatMap(([reason, sources]) =>
    sources.map((source) => {
      const { alias, key, since, where } = source;
      const listingId = sql.ref(`${alias}.${key}`);
      const rank = sql.lit(ATTENTION_REASONS.indexOf(reason) * RANK_STEP);
      return sql`select ${listingId} as "listingId", ${since} + ${rank} as position
        from ${rowsOf(source, listingIds)} as ${sql.table(alias)}
        where ${where} and not ${isSetAside(reason, listingId, since, now)}`;
    }),
  );
  return sql`(${sql.join(selects, sql` union all `)})`.as('reasons');
}

/** A subquery of the listings that need attention, each with the `position` that orders them. */
export const queue = (db, now) =>
  db
    .selectFrom(reasonsAt(now))
    .select(['listingId', sql`min(position)`.as('position')])
    .groupBy('listingId');

export async function count(db, now) {
  const query = db.selectFrom(reasonsAt(now)).select(sql`count(distinct "listingId")`.as('count'));
  return (await query.executeTakeFirst()).count;
}

/** Every `{ listingId, reason, since }` of these listings, the most pressing first. */
export async function listOfListings(db, listingIds, now) {
  if (!listingIds.length) return [];
  const rows = await db
    .selectFrom(reasonsAt(now, listingIds))
    .selectAll()
    .orderBy('position')
    .execute();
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
