// Intake's queues, each a view of choices, tasks and stages. A thread is in the first that has it.
import { LAPSE_AFTER } from '@dealer-car-buying/rules/conversation';
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';

// The same words as in the index `unlistedCars`, so that the index is used.
const UNLISTED = sql`stage <> 'drafted' and stage <> 'over'`;

// As a subquery, so that SQLite starts from these few listings and not from every seller.
const sellersOf = (since, listings) => sql`
  select seller.phone, l.${sql.id(since)} as since
  from listings l join "sellerContacts" seller on seller."listingId" = l.id
  where l.id in (select id from listings where ${listings}) and seller.phone is not null`;

/** For each queue, its reasons to hold a thread, as queries of `phone` and `since`. */
const REASONS = {
  choice: (now) => [sellersOf('choiceAt', sql`"choiceAt" is not null and "expiresAt" > ${now}`)],
  reply: () => [
    sql`select phone, "openedAt" as since from tasks where "closedAt" is null`,
    sql`select phone, since from cars where ${UNLISTED} and stage = 'ready'`,
    sellersOf('createdAt', sql`status in ('draft', 'verified')`),
    sql`select phone, "consentAt" as since from threads where paused = 1`,
  ],
  waiting: () => [sql`select phone, since from cars where ${UNLISTED} and stage <> 'ready'`],
};

export const QUEUES = Object.keys(REASONS);

const allOf = (queries) => sql.join(queries, sql` union all `);
const rankOf = (queue) => sql.lit(QUEUES.indexOf(queue));

/** The reasons of the queues up to `last`, as `phone`, `since` and the queue's `rank`. */
const rankedReasons = (now, last = 'waiting') =>
  allOf(
    QUEUES.slice(0, QUEUES.indexOf(last) + 1).flatMap((queue) =>
      REASONS[queue](now).map(
        (reason) => sql`select phone, since, ${rankOf(queue)} as rank from (${reason}) reason`,
      ),
    ),
  );

/**
 * One more reason to be in Waiting: the seller owes us an answer. It holds for most queued threads
 * and gives each only one row, so those that have no other reason are never grouped.
 */
const awaitedWhere = (now, condition) => sql`
  select phone, "awaitedSince" as since, ${rankOf('waiting')} as rank from threads
  where "awaitedSince" > cast(${now} as bigint) - ${sql.lit(LAPSE_AFTER)} and ${condition}`;

const onlyAwaited = (now) => awaitedWhere(now, sql`phone not in (select phone from reasons)`);

/** A subquery of a queue's threads, as `phone` and `since`. */
export function membersOf(queue, now) {
  const firstHeldBy = (reasons) => sql`
    select phone, min(since) as since from (${reasons}) held
    group by phone having min(rank) = ${rankOf(queue)}`;
  if (queue !== 'waiting') return sql`(${firstHeldBy(rankedReasons(now, queue))})`;

  const alsoAwaited = awaitedWhere(now, sql`phone in (select phone from reasons)`);
  return sql`(with reasons as materialized (${rankedReasons(now)})
    ${firstHeldBy(sql`select * from reasons union all ${alsoAwaited}`)}
    union all select phone, since from (${onlyAwaited(now)}) awaited)`;
}

const selectCounts = compileOnce((db, { now }) => {
  const counts = sql`(with reasons as materialized (${rankedReasons(now)})
    select rank, count(*) as count
    from (select min(rank) as rank from reasons group by phone) held group by rank
    union all select ${rankOf('waiting')}, count(*) from (${onlyAwaited(now)}) awaited)`;
  return db.selectFrom(counts.as('counts')).selectAll();
});

export async function count(db, now) {
  const rows = await selectCounts(db, { now });
  const counts = Object.fromEntries(QUEUES.map((queue) => [queue, 0]));
  for (const row of rows) counts[QUEUES[row.rank]] += row.count;
  return counts;
}

const selectReasons = compileOnce((db, { phones, now }) => {
  const reasons = sql`(${rankedReasons(now)} union all ${awaitedWhere(now, sql`true`)})`;
  return db
    .selectFrom(reasons.as('reasons'))
    .selectAll()
    .where(isAnyOf(db, 'phone', phones))
    .orderBy('rank')
    .orderBy('since');
});

/** Every reason for these threads to be queued, as `{ phone, queue, since }`. Each one's first decides. */
export async function listReasons(db, phones, now) {
  const rows = await selectReasons(db, { phones, now });
  return rows.map(({ phone, rank, since }) => ({ phone, queue: QUEUES[rank], since }));
}
