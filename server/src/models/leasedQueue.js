// The queries of an outbox for members, whose rows last only until they are sent.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

export const leasedQueue = (table) => ({
  insert: (db, values) =>
    db
      .insertInto(table)
      .values({ id: newId(), ...values })
      .execute(),

  /** Takes up to `limit` due rows, digests last, and hides them from others until `leaseEndsAt`. */
  async claimDue(db, { now, leaseEndsAt, limit }) {
    const due = await db
      .selectFrom(table)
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
      .updateTable(table)
      .set({ dueAt: leaseEndsAt, attempts: sql`attempts + 1` })
      .where('id', 'in', ids)
      .where('dueAt', '<=', now)
      .returningAll()
      .execute();
  },

  postpone: (db, id, dueAt) => db.updateTable(table).set({ dueAt }).where('id', '=', id).execute(),

  remove: (db, id) => db.deleteFrom(table).where('id', '=', id).execute(),
});
