// Texts in both directions. Unread ones are the inbox, and queued ones the outbox.
import { urgencyOfKind } from '@dealer-car-buying/rules/textDelivery';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { raiseUrgency } from './Outbox.js';

const MOST_LATER_TEXTS = 100;

const hasStatus = (status, table = 'm') => sql`${sql.ref(`${table}.status`)} = ${sql.lit(status)}`;
// The same test as `wentOut` in rules/src/textDelivery.js.
const wentOut = sql`(m.status in ('sent', 'delivered') or (m.status = 'queued' and m.copies > 0))`;

const textsOf = (db, phone) => db.selectFrom('smsMessages as m').where('m.phone', '=', phone);
const latestOf = (db, phone) => textsOf(db, phone).selectAll('m').orderBy('m.position', 'desc');
const firstOf = (query) => query.limit(1).executeTakeFirst();

export async function insert(db, values) {
  const urgency = values.urgency ?? urgencyOfKind(values.kind);
  if (values.status === 'queued') await raiseUrgency(db, values.phone, urgency);
  return db
    .insertInto('smsMessages')
    .values({ id: newId(), ...values, urgency })
    .returningAll()
    .executeTakeFirst();
}

export const find = (db, id) =>
  db.selectFrom('smsMessages').selectAll().where('id', '=', id).executeTakeFirst();

export const update = (db, id, values) =>
  db.updateTable('smsMessages').set(values).where('id', '=', id).returningAll().executeTakeFirst();

export const findByGatewayId = (db, phone, gatewayId) =>
  textsOf(db, phone).select('m.id').where('m.gatewayId', '=', gatewayId).executeTakeFirst();

export const findLastStamped = (db, phone) =>
  firstOf(latestOf(db, phone).where('m.stampedAt', 'is not', null));

/** The gateway's ids of a phone's texts that it stamped with this time. */
export const listGatewayIdsAt = (db, phone, stampedAt) =>
  textsOf(db, phone).select('m.gatewayId').where('m.stampedAt', '=', stampedAt).execute();

/** The last text that a person, seller or staff, added after `position`. */
export const findWrittenAfter = (db, phone, position) =>
  firstOf(
    latestOf(db, phone)
      .where('m.position', '>', position)
      .where((eb) => eb.or([eb('m.direction', '=', 'in'), eb('m.kind', '=', 'staff')])),
  );

/** The seller's other texts from the time of `message` on, last stored first. */
export const listReceivedSince = (db, { id, phone, at, position }) =>
  latestOf(db, phone)
    .where('m.direction', '=', 'in')
    .where('m.id', '<>', id)
    .where(sql`(m.at, m.position) > (${at}, ${position})`)
    .limit(MOST_LATER_TEXTS)
    .execute();

/** The earliest written of a phone's texts that have yet to be read. */
export const findNextUnread = (db, phone) =>
  firstOf(
    textsOf(db, phone).selectAll().where(hasStatus('unread')).orderBy('m.at').orderBy('m.position'),
  );

/** Makes a text that is still unread due at once. */
export const endWait = (db, id, dueAt) =>
  db
    .updateTable('smsMessages')
    .set({ dueAt })
    .where('id', '=', id)
    .where(hasStatus('unread', 'smsMessages'))
    .execute();

/** `hasPictures` picks the phones that have pictures yet to be opened, or the others. */
export function listPhonesWithUnread(db, now, { hasPictures, limit }) {
  const withPictures = db.selectFrom('smsPictures').select('phone').where('raw', 'is not', null);
  return db
    .selectFrom('smsMessages as m')
    .select('m.phone')
    .where(hasStatus('unread'))
    .where('m.phone', hasPictures ? 'in' : 'not in', withPictures)
    .groupBy('m.phone')
    .having(sql`max(m."dueAt")`, '<=', now)
    .limit(limit)
    .execute();
}

/** The menus with offers in them that went to a phone, oldest first. */
export const listSentMenus = (db, phone) =>
  textsOf(db, phone)
    .select(['m.listingId', 'm.offers', 'm.sentAt', 'm.position'])
    .where('m.offers', '<>', '[]')
    .where(wentOut)
    .orderBy('m.position')
    .execute();

/** One of a phone's unsent texts that has the given column values. */
export const findQueued = (db, phone, values) =>
  firstOf(
    textsOf(db, phone)
      .select('m.id')
      .where(hasStatus('queued'))
      .where((eb) => eb.and(values)),
  );

/** Cancels a phone's unsent texts that have the given column values, and gives their bodies. */
export const cancelQueued = (db, phone, values = {}) =>
  db
    .updateTable('smsMessages')
    .set({ status: 'cancelled' })
    .where(hasStatus('queued', 'smsMessages'))
    .where((eb) => eb.and({ phone, ...values }))
    .returning('body')
    .execute();

export async function oldestQueuedAt(db) {
  const { storedAt } = await db
    .selectFrom('smsMessages as m')
    .select(sql`min(m."storedAt")`.as('storedAt'))
    .where(hasStatus('queued'))
    .executeTakeFirst();
  return storedAt;
}
