// One row per sender: where their conversation stands.
import { sql } from 'kysely';
import { compileOnce } from '../tuning/compileOnce.js';
import * as Counter from './Counter.js';

/**
 * One phone's conversation. Its cars and tasks are rows of their own.
 *
 * @typedef {object} Thread
 * @property {string} phone E.164, or a sender's name. `canText` is 1 for an Australian mobile.
 * @property {0|1} optedOut The seller stopped our texts. `paused` holds only the automatic ones.
 * @property {0|1} closed Staff closed it as spam.
 * @property {0|1} practice Only staff have spoken for it, so nothing is really sent.
 * @property {?string} carId The car that is being asked about.
 * @property {?string} question What the seller was last asked, until they answer it.
 * @property {object} course What the step table in rules/src/course remembers between texts.
 * @property {number} messageCount Also the position of the latest text.
 * @property {number} version Goes up each time that the row is locked.
 */

export const toThread = (row) => row && { ...row, course: JSON.parse(row.course) };

export const find = async (db, phone) =>
  toThread(
    await db.selectFrom('threads').selectAll().where('phone', '=', phone).executeTakeFirst(),
  );

const upsert = compileOnce((db, { phone, canText, now }) =>
  db
    .insertInto('threads')
    .values({ phone, canText, lastAt: now })
    .onConflict((conflict) =>
      conflict.column('phone').doUpdateSet({ version: sql`threads.version + 1` }),
    )
    .returningAll(),
);

/** Holds a phone's thread until the transaction ends, starting one if there is none. */
export async function lock(db, values) {
  const [thread] = await upsert(db, values);
  // Intake shows how many threads there are, which is too many to count each time.
  if (thread.version === 0) await Counter.advance(db, 'threads');
  return toThread(thread);
}

export const save = (db, { phone, course, ...values }) =>
  db
    .updateTable('threads')
    .set({ ...values, course: JSON.stringify(course) })
    .where('phone', '=', phone)
    .execute();

const selectListings = (db) =>
  db
    .selectFrom('sellerContacts as seller')
    .innerJoin('listings as l', 'l.id', 'seller.listingId')
    .selectAll('l')
    .select(['seller.phone', 'seller.name', 'seller.suburb'])
    .orderBy('l.createdAt', 'desc')
    .orderBy('l.id', 'desc');

const selectOfPhone = compileOnce((db, { phone }) =>
  selectListings(db).where('seller.phone', '=', phone),
);

/** The listings whose seller has this phone, newest first, with the seller's name and suburb. */
export const listListings = (db, phone) => selectOfPhone(db, { phone });

export const listListingsOfPhones = (db, phones) =>
  selectListings(db).where('seller.phone', 'in', phones).execute();
