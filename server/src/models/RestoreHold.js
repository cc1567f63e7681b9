// The hold on a restored database, and what it keeps from happening.
import { HELD_EXPIRY, expiryOf } from '@dealer-car-buying/rules/lifecycle';
import { sql } from 'kysely';
import { changing } from './Listing.js';

const TIMES_OF_ACTIVITY = { events: 'at', quoteRevisions: 'at', smsMessages: 'storedAt' };

const isOpen = sql`status = 'open'`;

async function lastActivityIn(db) {
  let latest = null;
  for (const [table, column] of Object.entries(TIMES_OF_ACTIVITY)) {
    const { at } = await db.selectFrom(table).select(db.fn.max(column).as('at')).executeTakeFirst();
    if (at > latest) latest = at;
  }
  return latest;
}

/** Also ends every sign-in and link, since any of them may have been ended after the backup. */
export async function place(db, restoredAt) {
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('mails').where('codeHash', 'is not', null).execute();
  await db.deleteFrom('accessCodes').execute();
  // Staff can then still record a deal on a car whose window has closed since.
  await changing(db).set({ expiresAt: HELD_EXPIRY }).where(isOpen).execute();
  await db.deleteFrom('restoreHolds').execute();
  const lastActivityAt = await lastActivityIn(db);
  await db.insertInto('restoreHolds').values({ restoredAt, lastActivityAt }).execute();
}

export const find = (db) => db.selectFrom('restoreHolds').selectAll().executeTakeFirst();

/** Finds the hold and locks it, so that it cannot be lifted until the transaction ends. */
export const findAndKeep = (db) =>
  db
    .updateTable('restoreHolds')
    .set({ restoredAt: sql`"restoredAt"` })
    .returningAll()
    .executeTakeFirst();

const countOf = (db, table, condition) =>
  db.selectFrom(table).select(db.fn.countAll().as('count')).where(condition);

/** What would be sent, or would expire, once the hold is lifted. */
export const countWaiting = (db, now) =>
  db
    .selectNoFrom([
      countOf(db, 'smsMessages', sql`status = 'queued'`).as('waitingTexts'),
      countOf(db, 'mails', sql`"expiresAt" > ${now}`).as('waitingMails'),
      countOf(db, 'listings', isOpen).as('openListings'),
      countOf(db, 'listings', sql`${isOpen} and "closesAt" <= ${now}`).as('closedListings'),
    ])
    .executeTakeFirst();

/** Resolves to whether there was a hold to lift. */
export async function lift(db) {
  const { numDeletedRows } = await db.deleteFrom('restoreHolds').executeTakeFirst();
  // Reading them by an update locks them, so that no choice comes or goes before the new expiry.
  const held = await changing(db)
    .where(isOpen)
    .where('expiresAt', '=', HELD_EXPIRY)
    .returning(['id', 'closesAt', 'choiceAt'])
    .execute();
  for (const listing of held) {
    const expiresAt = expiryOf(listing);
    await changing(db).set({ expiresAt }).where('id', '=', listing.id).execute();
  }
  return numDeletedRows > 0;
}
