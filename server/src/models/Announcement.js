// Announcements: what happened to a listing, worded once for everyone who is told of it.
import * as Counter from './Counter.js';

/**
 * Takes the next sequence number and holds its lock until the transaction ends. So announcements
 * commit in the order of their numbers, and a stream that resumes after one misses none.
 */
export const takeSequence = (db) => Counter.advance(db, 'announcements');

export const lastSequence = (db) => Counter.read(db, 'announcements');

/** Resolves to the announcement's sequence number. */
export async function insert(db, announcement) {
  const sequence = await takeSequence(db);
  await db
    .insertInto('announcements')
    .values({ sequence, ...announcement })
    .execute();
  return sequence;
}

export const listBetween = (db, after, through) =>
  db
    .selectFrom('announcements')
    .selectAll()
    .where('sequence', '>', after)
    .where('sequence', '<=', through)
    .execute();

export const findOldest = (db) =>
  db.selectFrom('announcements').selectAll().orderBy('sequence').limit(1).executeTakeFirst();

/** Its notifications go with it. */
export const remove = (db, sequence) =>
  db.deleteFrom('announcements').where('sequence', '=', sequence).execute();
