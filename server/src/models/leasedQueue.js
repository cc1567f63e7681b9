// The queries of an outbox for members, whose rows last only until they are sent.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

/** Always true. It lets a query on `dueAt` use the index that starts with `isDigest`. */
export const USES_DUE_INDEX = sql`"isDigest" in (0, 1)`;

export const leasedQueue = (table) => ({
  insert: (db, values) =>
    db
      .insertInto(table)
      .values({ id: newId(), ...values })
      .execute(),

  /** Takes up to `limit` due rows, digests last, and hides them from others for `lease` ms. */
  async claimDue(db, { now, lease, limit }) {
    const due = await db
      .selectFrom(table)
      .select('id')
      .where(USES_DUE_INDEX)
      .where('dueAt', '<=', now)
      .orderBy('isDigest')
      .orderBy('dueAt')
      .limit(limit)
      .execute();
    if (!due.length) return [];
    const ids = due.map(({ id }) => id);
    return db
      .updateTable(table)
      .set({ dueAt: now + lease, attempts: sql`attempts + 1` })
      .where('id', 'in', ids)
      .where('dueAt', '<=', now)
      .returningAll()
      .execute();
  },

  postpone: (db, id, dueAt) => db.updateTable(table).set({ dueAt }).where('id', '=', id).execute(),

  remove: (db, id) => db.deleteFrom(table).where('id', '=', id).execute(),
});
