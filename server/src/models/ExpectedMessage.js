// Picture messages that a gateway has announced. `dueAt` is when to give up on one's content.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

const awaited = (db) =>
  db.selectFrom('expectedMessages').selectAll().where('dueAt', 'is not', null);
const isNear = (column, at, within) =>
  sql`${sql.ref(column)} between ${at - within} and ${at + within}`;

export const insertOnce = (db, values) =>
  db
    .insertInto('expectedMessages')
    .values({ id: newId(), ...values })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const update = (db, id, values) =>
  db.updateTable('expectedMessages').set(values).where('id', '=', id).execute();

/** Claims the longest overdue one until `dueAt`, unless another process gets it first. */
export async function claimDue(db, now, dueAt) {
  const due = await awaited(db)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  if (!due) return undefined;
  return db
    .updateTable('expectedMessages')
    .set({ dueAt })
    .where('id', '=', due.id)
    .where('dueAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
}

export const listNear = (db, at, within) =>
  db
    .selectFrom('expectedMessages')
    .selectAll()
    .where(isNear('at', at, within))
    .execute();

/** A picture message from the same phone at about that time, not yet matched to an announcement. */
export const findArrival = (db, { phone, at }, within) =>
  db
    .selectFrom('smsMessages as m')
    .select('m.id')
    .where('m.phone', '=', phone)
    .where('m.gatewayId', 'like', 'mms:downloaded:%')
    .where(isNear('m.storedAt', at, within))
    .where(
      sql`not exists ${db
        .selectFrom('expectedMessages as other')
        .select('other.id')
        .whereRef('other.phone', '=', 'm.phone')
        .whereRef('other.messageId', '=', 'm.id')}`,
    )
    .orderBy('m.position')
    .limit(1)
    .executeTakeFirst();

export const removeSettledBefore = (db, at) =>
  db.deleteFrom('expectedMessages').where('at', '<', at).where('dueAt', 'is', null).execute();
