// Which listings each member has opened, and which of those they passed on.
import { noteDealershipChange } from './Badge.js';

const ROWS_AN_INSERT = 1000;

// The `readAt` of a listing that was passed on with many others, without being opened.
const UNOPENED = 0;

const SAME_READ = ['memberId', 'listingId'];

/** Keeps the first `readAt`. `passedAt` changes only when it is given. */
export async function save(db, viewer, listingId, { passedAt }) {
  const saved = await db
    .insertInto('listingReads')
    .values({ memberId: viewer.memberId, listingId, readAt: viewer.now, passedAt })
    .onConflict((conflict) =>
      passedAt === undefined
        ? conflict
            .columns(SAME_READ)
            .doUpdateSet({ readAt: viewer.now })
            .where('listingReads.readAt', '=', UNOPENED)
        : conflict.columns(SAME_READ).doUpdateSet({ passedAt, passId: null }),
    )
    .returning('listingId')
    .executeTakeFirst();
  if (saved) await noteDealershipChange(db, viewer);
}

/** Passes on many listings as one, which `undoPass` can take back. */
export async function passAll(db, viewer, listingIds, passId) {
  await noteDealershipChange(db, viewer);
  const { memberId, now } = viewer;
  for (let start = 0; start < listingIds.length; start += ROWS_AN_INSERT) {
    const rows = listingIds
      .slice(start, start + ROWS_AN_INSERT)
      .map((listingId) => ({ memberId, listingId, readAt: UNOPENED, passedAt: now, passId }));
    await db
      .insertInto('listingReads')
      .values(rows)
      .onConflict((conflict) => conflict.columns(SAME_READ).doUpdateSet({ passedAt: now, passId }))
      .execute();
  }
}

/** Those that had not been read are unread again. Resolves to how many passes were undone. */
export async function undoPass(db, viewer, passId) {
  await noteDealershipChange(db, viewer);
  const ofPass = (eb) => eb.and({ memberId: viewer.memberId, passId });
  const { numDeletedRows } = await db
    .deleteFrom('listingReads')
    .where(ofPass)
    .where('readAt', '=', UNOPENED)
    .executeTakeFirst();
  const { numUpdatedRows } = await db
    .updateTable('listingReads')
    .set({ passedAt: null, passId: null })
    .where(ofPass)
    .executeTakeFirst();
  return Number(numDeletedRows + numUpdatedRows);
}

/** Removes up to `limit`, and resolves to how many. */
export async function removeSomeOfListing(db, listingId, limit) {
  const readers = db
    .selectFrom('listingReads')
    .select('memberId')
    .where('listingId', '=', listingId);
  const { numDeletedRows } = await db
    // eslint-disable-next-line no-restricted-syntax -- Only for a long-closed listing, which is in no badge.
    .deleteFrom('listingReads')
    .where('listingId', '=', listingId)
    .where('memberId', 'in', readers.limit(limit))
    .executeTakeFirst();
  return Number(numDeletedRows);
}
