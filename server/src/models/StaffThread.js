// Threads as Intake queues and searches them. A waiting choice puts a thread in that queue alone.
import { ENQUIRY_LIFE } from '@dealer-car-buying/rules/conversation';
import { sql } from 'kysely';
import { valueOf } from './Counter.js';
import { toThread } from './Thread.js';
import { fetchPage } from './paging.js';
import { anyOf, conditionsOn, containing, lookUp, phoneDigitsOf } from './searching.js';

const waitingChoices = (db, now) =>
  db
    .selectFrom('listings as l')
    .innerJoin('sellerContacts as seller', 'seller.listingId', 'l.id')
    // As a subquery, so that SQLite starts from these few and not from every seller.
    .where('l.id', 'in', db.selectFrom('listings').select('id').where('choiceAt', 'is not', null))
    .where('l.expiresAt', '>', now);

/** Every choice that waits for staff, oldest first, with the seller's own words. */
export const listChoices = (db, now) =>
  waitingChoices(db, now)
    .leftJoin('smsMessages as m', 'm.id', 'l.choiceMessageId')
    .select(['seller.phone', 'l.id as listingId', 'l.choiceOfferNumber as offerNumber'])
    .select(['l.choiceAt as at', 'm.body as text', 'l.registration'])
    .orderBy('l.choiceAt')
    .execute();

function inQueue(db, queue, now) {
  const choosers = waitingChoices(db, now).select('seller.phone');
  if (queue === 'choice') return sql`t.phone in ${choosers}`;
  const since = queue === 'waiting' ? now - ENQUIRY_LIFE : 0;
  return sql`t.queue = ${queue} and t."waitingSince" > ${since} and t.phone not in ${choosers}`;
}

/** Narrows a query of threads to a queue, and gives it with that queue's order. */
function narrowTo(db, threads, queue, now) {
  const key = 't.phone';
  if (queue === 'all') return [threads, { by: 't.lastAt', key }];
  if (queue !== 'choice') {
    return [
      threads.where(inQueue(db, queue, now)),
      { by: 't.waitingSince', key, direction: 'asc' },
    ];
  }
  const choosers = waitingChoices(db, now)
    .select(['seller.phone', sql`min(l."choiceAt")`.as('at')])
    .groupBy('seller.phone');
  return [
    threads.innerJoin(choosers.as('chooser'), 'chooser.phone', key),
    { by: 'chooser.at', key, direction: 'asc' },
  ];
}

/** A name, plate or VIN as searches compare it: letters and digits only, so never a wildcard. */
export const searchKeyOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

async function matchesSearch(db, typed) {
  const words = typed.split(' ').map(searchKeyOf).filter(Boolean);
  const digits = phoneDigitsOf(typed);
  const searches = [
    words.length && containing('searchText', ...words),
    digits && containing('phone', digits),
  ];
  const found = await lookUp(db, { table: 'threads', key: 'phone' }, searches.filter(Boolean));
  return anyOf(conditionsOn(db, 't', 'phone', found));
}

/** The name on the phone's latest listing, by which a seller is known while a second car begins. */
const earlierName = (db) =>
  db
    .selectFrom('sellerContacts as earlier')
    .select('earlier.name')
    .whereRef('earlier.phone', '=', 't.phone')
    .where('earlier.name', 'is not', null)
    .orderBy('earlier.listingId', 'desc')
    .limit(1)
    .as('earlierName');

const selectThreads = (db) =>
  db
    .selectFrom('threads as t')
    .leftJoin('members as claimer', (join) =>
      join.onRef('claimer.id', '=', 't.claimedById').on('claimer.status', '=', 'active'),
    )
    .leftJoin('sellerContacts as own', (join) =>
      join.onRef('own.listingId', '=', 't.listingId').onRef('own.phone', '=', 't.phone'),
    )
    .leftJoin('listings as car', 'car.id', 'own.listingId')
    .selectAll('t')
    .select(earlierName(db))
    .select(['claimer.displayName as claimedByName', 'own.name as sellerName', 'car.registration']);

export const find = async (db, phone) =>
  toThread(await selectThreads(db).where('t.phone', '=', phone).executeTakeFirst());

export async function listPage(db, { queue, q, cursor }, now) {
  const threads = q ? selectThreads(db).where(await matchesSearch(db, q)) : selectThreads(db);
  const { rows, next } = await fetchPage(...narrowTo(db, threads, queue, now), cursor);
  return { rows: rows.map(toThread), next };
}

export function countByQueue(db, now) {
  const count = db.selectFrom('threads as t').select(sql`count(*)`.as('count'));
  const counts = ['choice', 'reply', 'waiting'].map((queue) =>
    count.where(inQueue(db, queue, now)).as(queue),
  );
  return db.selectNoFrom([...counts, valueOf(db, 'threads').as('all')]).executeTakeFirst();
}
