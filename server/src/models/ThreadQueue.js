// Intake's queues, each a view of choices, tasks and stages. A thread is in the first that has it.
import { LAPSE_AFTER } from '@dealer-car-buying/rules/conversation';
import { sql } from 'kysely';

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
  waiting: (now) => [
    sql`select phone, since from cars where ${UNLISTED} and stage <> 'ready'`,
    sql`select phone, "awaitedSince" as since from threads where "awaitedSince" > ${now - LAPSE_AFTER}`,
  ],
};

export const QUEUES = Object.keys(REASONS);

const allOf = (queries) => sql.join(queries, sql` union all `);

const rankedReasons = (now, queues, phones) =>
  allOf(
    queues.flatMap((queue, rank) =>
      REASONS[queue](now).map(
        (reason) => sql`select phone, since, ${sql.lit(rank)} as rank from (${reason}) reason
          ${phones ? sql`where phone in (${sql.join(phones)})` : sql``}`,
      ),
    ),
  );

/** A subquery of a queue's threads, as `phone` and `since`. */
export function membersOf(queue, now) {
  const rank = QUEUES.indexOf(queue);
  return sql`(
    select phone, min(since) as since from (${rankedReasons(now, QUEUES.slice(0, rank + 1))}) reasons
    group by phone having min(rank) = ${sql.lit(rank)})`;
}

export async function count(db, now) {
  const { rows } = await sql`
    select rank, count(*) as count
    from (select min(rank) as rank from (${rankedReasons(now, QUEUES)}) reasons group by phone) threads
    group by rank`.execute(db);
  const countOf = (rank) => rows.find((row) => row.rank === rank)?.count ?? 0;
  return Object.fromEntries(QUEUES.map((queue, rank) => [queue, countOf(rank)]));
}

/** Every reason for these threads to be queued, as `{ phone, queue, since }`. Each one's first decides. */
export async function listReasons(db, phones, now) {
  const { rows } = await sql`${rankedReasons(now, QUEUES, phones)} order by rank, since`.execute(
    db,
  );
  return rows.map(({ phone, rank, since }) => ({ phone, queue: QUEUES[rank], since }));
}
