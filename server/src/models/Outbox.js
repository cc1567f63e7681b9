// Outbound texts as a queue, and those whose outcome is still open.
import { sql } from 'kysely';

const isQueued = (table) => sql`${sql.ref(`${table}.status`)} = 'queued'`;

/** Each phone's next text, if due, most urgent first. A phone with an unread text is skipped. */
export function listSendable(db, now, limit) {
  const others = db
    .selectFrom('smsMessages as other')
    .select('other.position')
    .whereRef('other.phone', '=', 'm.phone');
  const earlier = others.where(isQueued('other')).whereRef('other.position', '<', 'm.position');
  return db
    .selectFrom('smsMessages as m')
    .select(['m.id', 'm.phone', 'm.kind', 'm.listingId', 'm.attempts', 'm.storedAt'])
    .where(isQueued('m'))
    .where('m.dueAt', '<=', now)
    .where(sql`not exists ${earlier}`)
    .where(sql`not exists ${others.where(sql`other.status = 'unread'`)}`)
    .orderBy('m.urgency')
    .orderBy('m.dueAt')
    .orderBy('m.id')
    .limit(limit)
    .execute();
}

const updateQueued = (db, values) =>
  db.updateTable('smsMessages').set(values).where(isQueued('smsMessages'));

/** Makes a phone's waiting texts at least this urgent, since a later one cannot pass them. */
export const raiseUrgency = (db, phone, urgency) =>
  updateQueued(db, { urgency }).where('phone', '=', phone).where('urgency', '>', urgency).execute();

export const updateIfQueued = (db, id, values) =>
  updateQueued(db, values).where('id', '=', id).execute();

/** Ends the waits of texts that the gateway could not be given. */
export const hurryRetries = (db, now) =>
  updateQueued(db, { dueAt: now })
    .where('dueAt', '>', now)
    .where('attempts', '>', 0)
    .where('copies', '=', 0)
    .execute();

/** A phone's texts since `sentAt` that its gateway has queued and not yet reported on. */
export const listAwaitingReport = (db, phone, sentAt) =>
  db
    .selectFrom('smsMessages')
    .select(['placeInLine', 'sentAt'])
    .where('phone', '=', phone)
    // Written so that the phone's index is used, and not that of all unconfirmed texts.
    .where(sql`unconfirmed || '' in ('handed', 'on_phone')`)
    .where('sentAt', '>=', sentAt)
    .execute();

/** Lets a phone's texts go that were waiting for a report on the one before. */
export const release = (db, phone, now) =>
  updateQueued(db, { dueAt: now })
    .where('phone', '=', phone)
    .where('attempts', '=', 0)
    .where('placeInLine', '>', 0)
    .execute();

/** Marks the texts that were handed over before `sentAt` and still have no report. */
export const markOverdue = (db, sentAt) =>
  db
    .updateTable('smsMessages')
    .set({ unconfirmed: 'on_phone' })
    .where(sql`unconfirmed = 'handed'`)
    .where('sentAt', '<=', sentAt)
    .returning('phone')
    .execute();

export const findOverdueSince = (db, sentAt) =>
  db
    .selectFrom('smsMessages')
    .select('sentAt')
    .where(sql`unconfirmed = 'on_phone'`)
    .where('sentAt', '>', sentAt)
    .limit(1)
    .executeTakeFirst();
