// Threads and their texts as Intake lists and searches them.
import { sql } from 'kysely';
import { valueOf } from './Counter.js';
import { toThread } from './Thread.js';
import * as ThreadQueue from './ThreadQueue.js';
import { fetchPage } from './paging.js';
import { anyOf, containing, lookUp, phoneDigitsOf, unindexed } from './searching.js';

const TEXTS_A_PAGE = 100;

/** A name, plate or VIN as searches compare it: letters and digits only, so never a wildcard. */
export const searchKeyOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

/** Resolves to the condition that a thread aliased `t` `matches`, and whether the term `isCommon`. */
async function readThreadSearch(db, typed) {
  const words = typed.split(' ').map(searchKeyOf).filter(Boolean);
  const digits = phoneDigitsOf(typed);
  const searches = [
    words.length && containing('searchText', ...words),
    digits && containing('phone', digits),
  ];
  const source = { table: 'threads', key: 'phone', alias: 't' };
  const { rare, common } = await lookUp(db, source, searches.filter(Boolean));
  return { matches: anyOf([rare, common]) ?? sql`false`, isCommon: Boolean(common) };
}

const selectThreads = (db) =>
  db
    .selectFrom('threads as t')
    .leftJoin('members as claimer', (join) =>
      join.onRef('claimer.id', '=', 't.claimedById').on('claimer.status', '=', 'active'),
    )
    .selectAll('t')
    .select('claimer.displayName as claimedByName');

export const find = async (db, phone) =>
  toThread(await selectThreads(db).where('t.phone', '=', phone).executeTakeFirst());

/** A queue's page is found first, so that only its own threads are read. */
async function fetchQueued(db, { queue, cursor }, search, now) {
  const members = db
    .selectFrom(ThreadQueue.membersOf(queue, now).as('queued'))
    .selectAll('queued')
    // A rare term's condition names phones, so only a common one has to read each thread.
    .$if(Boolean(search?.isCommon), (all) =>
      all.innerJoin('threads', 'threads.phone', 'queued.phone').select('threads.searchText'),
    );
  // Given a list of phones to join by, PostgreSQL would look each up in the far slower text index.
  const queued = db.selectFrom(members.as('t')).where(unindexed(search?.matches ?? sql`true`));
  const order = { by: 't.since', key: 't.phone', direction: 'asc' };
  const { rows, next } = await fetchPage(queued, order, cursor);
  const phones = rows.map(({ sortKey }) => sortKey);
  const threads = phones.length
    ? await selectThreads(db).where('t.phone', 'in', phones).execute()
    : [];
  return { rows: threads.sort((a, b) => phones.indexOf(a.phone) - phones.indexOf(b.phone)), next };
}

export async function listPage(db, filter, now) {
  const search = filter.q ? await readThreadSearch(db, filter.q) : null;
  const threads = search ? selectThreads(db).where(search.matches) : selectThreads(db);
  const { rows, next } = await (filter.queue === 'all'
    ? fetchPage(threads, { by: 't.lastAt', key: 't.phone' }, filter.cursor)
    : fetchQueued(db, filter, search, now));
  return { rows: rows.map(toThread), next };
}

export async function countByQueue(db, now) {
  const { all } = await db.selectNoFrom(valueOf(db, 'threads').as('all')).executeTakeFirst();
  return { ...(await ThreadQueue.count(db, now)), all };
}

/** A page of a thread's texts with their authors, last stored first, as `{ rows, next }`. */
export async function listTexts(db, phone, [before] = []) {
  const texts = await db
    .selectFrom('smsMessages as m')
    .leftJoin('members as author', 'author.id', 'm.authorId')
    .selectAll('m')
    .select('author.displayName as authorName')
    .where('m.phone', '=', phone)
    .$if(before !== undefined, (query) => query.where('m.position', '<', before))
    .orderBy('m.position', 'desc')
    .limit(TEXTS_A_PAGE + 1)
    .execute();
  const last = texts.length > TEXTS_A_PAGE && texts[TEXTS_A_PAGE - 1];
  return { rows: texts.slice(0, TEXTS_A_PAGE), next: last ? [last.position, last.id] : null };
}

/** The words of these texts, as `{ id, body }`. */
export const listBodies = async (db, ids) =>
  ids.length
    ? db.selectFrom('smsMessages').select(['id', 'body']).where('id', 'in', ids).execute()
    : [];
