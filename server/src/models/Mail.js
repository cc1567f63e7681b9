// The outbox of mail. A row lasts only until it is sent.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

export const insert = (db, values) =>
  db
    .insertInto('mails')
    .values({ id: newId(), ...values })
    .execute();

/** Takes up to `limit` due mails, digests last, and hides them from others until `leaseEndsAt`. */
export async function claimDue(db, { now, leaseEndsAt, limit }) {
  const due = await db
    .selectFrom('mails')
    .select('id')
    .where(sql`"isDigest" in (0, 1)`)
    .where('dueAt', '<=', now)
    .orderBy('isDigest')
    .orderBy('dueAt')
    .limit(limit)
    .execute();
  if (!due.length) return [];
  const ids = due.map(({ id }) => id);
  return db
    .updateTable('mails')
    .set({ dueAt: leaseEndsAt, attempts: sql`attempts + 1` })
    .where('id', 'in', ids)
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();
}

/** Whether a mail is waiting again after it has been tried twice. */
export const isFailing = async (db, now) =>
  Boolean(
    await db
      .selectFrom('mails')
      .select('id')
      .where(sql`"isDigest" in (0, 1)`)
      .where('dueAt', '>', now)
      .where('attempts', '>', 1)
      .limit(1)
      .executeTakeFirst(),
  );

export const postpone = (db, id, dueAt) =>
  db.updateTable('mails').set({ dueAt }).where('id', '=', id).execute();

export const remove = (db, id) => db.deleteFrom('mails').where('id', '=', id).execute();
