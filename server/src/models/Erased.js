// What is left to show that a seller was erased, by which devices know what to forget.
import { hash } from 'node:crypto';
import { sql } from 'kysely';

/** About a hundred of Australia's mobile numbers share each mark, so it gives no number away. */
const markOf = (phone) => hash('sha256', phone).slice(0, 5);

export const notePhone = (db, phone, at) =>
  db
    .insertInto('erasedPhones')
    .values({ mark: markOf(phone), at })
    .execute();

/** Whether a phone with this mark was erased after `since`, and this one has no texts now. */
export const isPhoneErased = async (db, phone, since) =>
  Boolean(
    await db
      .selectFrom('erasedPhones')
      .select('at')
      .where('mark', '=', markOf(phone))
      .where('at', '>', since)
      .where(sql`not exists (select 1 from "smsMessages" where phone = ${phone})`)
      .executeTakeFirst(),
  );

const among = async (db, table, ids, condition = sql`true`) =>
  ids.length
    ? db.selectFrom(table).select('id').where('id', 'in', ids).where(condition).execute()
    : [];

export const listErasedListings = (db, ids) =>
  among(db, 'listings', ids, sql`"sellerErasedAt" is not null`);

export const listStoredTexts = (db, ids) => among(db, 'smsMessages', ids);
