// How much of a limit has been used in its current window. Every process shares these rows.
import { sql } from 'kysely';

/** Uses one of `max`, and tells whether there was one left. The first use starts the window. */
export async function take(db, { key, max, windowMs }, now) {
  const isFresh = sql`(allowances."resetsAt" <= ${now} or allowances.used = 0)`;
  const taken = await db
    .insertInto('allowances')
    .values({ key, used: 1, resetsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          used: sql`case when ${isFresh} then 1 else allowances.used + 1 end`,
          resetsAt: sql`case when ${isFresh} then excluded."resetsAt" else allowances."resetsAt" end`,
        })
        .where(sql`${isFresh} or allowances.used < ${max}`),
    )
    .returning('key')
    .executeTakeFirst();
  return Boolean(taken);
}

export const giveBack = (db, { key }) =>
  db
    .updateTable('allowances')
    .set({ used: sql`used - 1` })
    .where('key', '=', key)
    .where('used', '>', 0)
    .execute();

/** When the window ends if the limit is used up, otherwise undefined. */
export async function spentUntil(db, { key, max }, now) {
  const spent = await db
    .selectFrom('allowances')
    .select('resetsAt')
    .where('key', '=', key)
    .where('used', '>=', max)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return spent?.resetsAt;
}

export const removeExpired = (db, now) =>
  db.deleteFrom('allowances').where('resetsAt', '<=', now).execute();
