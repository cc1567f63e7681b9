// The traces that an erasure leaves, which tell devices what to forget.
import { hash } from 'node:crypto';
import { sql } from 'kysely';

/** A hash so short that about a hundred Australian mobiles share it, so it gives no number away. */
const shortHashOf = (phone) => hash('sha256', phone).slice(0, 5);

export const notePhone = (db, phone, at) =>
  db
    .insertInto('erasedPhones')
    .values({ mark: shortHashOf(phone), at })
    .execute();

/** Whether a phone with this mark was erased after `since`, and this one has no texts now. */
export const isPhoneErased = async (db, phone, since) =>
  Boolean(
    await db
      .selectFrom('erasedPhones')
      .select('at')
      .where('mark', '=', shortHashOf(phone))
      .where('at', '>', since)
      .where(sql`not exists (select 1 from "smsMessages" where phone = ${phone})`)
      .executeTakeFirst(),
  );

const listIdsAmong = async (db, table, ids, condition = sql`true`) =>
  ids.length
    ? db.selectFrom(table).select('id').where('id', 'in', ids).where(condition).execute()
    : [];

export const listErasedListings = (db, ids) =>
  listIdsAmong(db, 'listings', ids, sql`"sellerErasedAt" is not null`);

export const listStoredTexts = (db, ids) => listIdsAmong(db, 'smsMessages', ids);
