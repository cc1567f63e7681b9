// Removes what is stored about a seller, and notes what is left to do outside the database.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import * as Counter from './Counter.js';
import { isUnfinished } from './Deal.js';

// The same words as in the index `phoneEdits`, so that the index is used.
const IS_PHONE_EDIT = sql`kind = 'seller_edited' and details like '%"field":"phone"%'`;

const pictureIdsOf = (db, phone) =>
  db.selectFrom('smsPictures').select('id').where('phone', '=', phone);

/** The ids of the listings that are this phone's, or that show a picture from it, in order. */
export async function listListingIds(db, phone) {
  const rows = await db
    .selectFrom('sellerContacts')
    .select('listingId')
    .where('phone', '=', phone)
    .union(
      db.selectFrom('photos').select('listingId').where('pictureId', 'in', pictureIdsOf(db, phone)),
    )
    .execute();
  return rows.map(({ listingId }) => listingId).sort();
}

/** These listings, each with its seller and with who, if anyone, awaits its handover. */
export const listListings = async (db, ids) =>
  ids.length
    ? db
        .selectFrom('listings as l')
        .leftJoin('sellerContacts as seller', 'seller.listingId', 'l.id')
        .leftJoin('deals as deal', (join) =>
          join.onRef('deal.listingId', '=', 'l.id').on(isUnfinished),
        )
        .leftJoin('dealerships as d', 'd.id', 'deal.dealershipId')
        .select(['l.id', 'l.status', 'l.year', 'l.make', 'l.model', 'l.registration'])
        .select(['seller.name as sellerName', 'seller.phone as sellerPhone', 'd.name as awaitedBy'])
        .where('l.id', 'in', ids)
        .orderBy('l.id')
        .execute()
    : [];

/** A thread's name and counts, and the facts of its cars that have no listing. */
export async function describeThread(db, phone) {
  const rowsOf = (table, column) => db.selectFrom(table).select(column).where('phone', '=', phone);
  const thread = await rowsOf('threads', ['name', 'messageCount']).executeTakeFirst();
  const cars = await rowsOf('cars', 'facts').where('listingId', 'is', null).orderBy('id').execute();
  return {
    name: thread?.name,
    messageCount: thread?.messageCount ?? 0,
    pictureCount: (await pictureIdsOf(db, phone).execute()).length,
    cars: cars
      .map(({ facts }) => JSON.parse(facts))
      .filter(({ registration, make }) => registration ?? make),
  };
}

/** The ids of the listings whose history says that they once had this phone. */
export async function listFormerListingIds(db, phone) {
  const rows = await db
    .selectFrom('events')
    .select('listingId')
    .where(IS_PHONE_EDIT)
    .where('details', 'like', `%${JSON.stringify(phone)}%`)
    .execute();
  return rows.map(({ listingId }) => listingId);
}

/** Removes the phone's pictures and the photos made from them. Resolves to their files' keys. */
export async function removePictures(db, phone) {
  const photos = await db
    .deleteFrom('photos')
    .where('pictureId', 'in', pictureIdsOf(db, phone))
    .returning('storageKey')
    .execute();
  const pictures = await db
    .deleteFrom('smsPictures')
    .where('phone', '=', phone)
    .returning(['storageKey', 'rawKey'])
    .execute();
  const keys = [...photos, ...pictures].flatMap(({ storageKey, rawKey }) => [storageKey, rawKey]);
  return [...new Set(keys.filter(Boolean))];
}

/** Resolves to how many texts went. An opt-out stays, on an otherwise empty thread. */
export async function removeThread(db, { phone, canText, optedOut, consentAt, lastAt }) {
  // The report still counts these cars, by when each was first texted about.
  const firstTexts = db
    .selectFrom('cars')
    .select('textedAt')
    .where('phone', '=', phone)
    .where('textedAt', 'is not', null);
  await db.insertInto('erasedCars').columns(['textedAt']).expression(firstTexts).execute();
  await db.deleteFrom('cars').where('phone', '=', phone).execute();
  await db.deleteFrom('tasks').where('phone', '=', phone).execute();
  await db.deleteFrom('expectedMessages').where('phone', '=', phone).execute();
  const texts = await db.deleteFrom('smsMessages').where('phone', '=', phone).executeTakeFirst();
  await db.deleteFrom('threads').where('phone', '=', phone).execute();
  if (optedOut) {
    await db
      .insertInto('threads')
      .values({ phone, canText, optedOut, consentAt, lastAt })
      .execute();
  } else await Counter.advance(db, 'threads', -1);
  return Number(texts.numDeletedRows);
}

/** Resolves to the ids of the listings that lost their seller. */
export async function removeContacts(db, phone) {
  const rows = await db
    .deleteFrom('sellerContacts')
    .where('phone', '=', phone)
    .returning('listingId')
    .execute();
  return rows.map(({ listingId }) => listingId);
}

/** Passes the details of a listing's events of these kinds through `rewrite`. */
export async function rewriteEvents(db, listingId, kinds, rewrite) {
  const events = await db
    .selectFrom('events')
    .select(['id', 'details'])
    .where('listingId', '=', listingId)
    .where('kind', 'in', kinds)
    .execute();
  for (const event of events) {
    const details = JSON.stringify(rewrite(JSON.parse(event.details)));
    await db.updateTable('events').set({ details }).where('id', '=', event.id).execute();
  }
}

export const replaceFallThroughReason = (db, listingId, fellThroughReason) =>
  db
    .updateTable('deals')
    .set({ fellThroughReason })
    .where('listingId', '=', listingId)
    .where('fellThroughReason', 'is not', null)
    .execute();

/** Dealers' notes and requests, and staff's answers, are free text that may name the seller. */
export async function removeDealersWords(db, listingId, erased) {
  await db.deleteFrom('listingNotes').where('listingId', '=', listingId).execute();
  for (const column of ['note', 'answer']) {
    await db
      .updateTable('dealerRequests')
      .set({ [column]: erased })
      .where('listingId', '=', listingId)
      .where(column, 'is not', null)
      .execute();
  }
}

/** Phones with something to erase, no handover awaited, and no text or listing since `time`. */
export function listDormant(db, time, limit) {
  const listings = db
    .selectFrom('sellerContacts as seller')
    .innerJoin('listings as l', 'l.id', 'seller.listingId')
    .select('l.id')
    .whereRef('seller.phone', '=', 't.phone');
  const awaitsHandover = sql`exists (select 1 from deals deal where deal."listingId" = l.id and ${isUnfinished})`;
  const inUse = listings.where(
    sql`(l.status in ('verified', 'open') or ${awaitsHandover} or coalesce(l."endedAt", l."createdAt") >= ${time})`,
  );
  return db
    .selectFrom('threads as t')
    .select('t.phone')
    .where('t.lastAt', '<', time)
    .where(sql`(t."optedOut" = 0 or t."messageCount" > 0 or exists ${listings})`)
    .where(sql`not exists ${inUse}`)
    .orderBy('t.lastAt')
    .limit(limit)
    .execute();
}

export const addUnfinished = (db, storageKeys) =>
  db
    .insertInto('unfinishedErasures')
    .values({ id: newId(), storageKeys: JSON.stringify(storageKeys) })
    .execute();

export async function listUnfinished(db) {
  const rows = await db.selectFrom('unfinishedErasures').selectAll().execute();
  return rows.map(({ id, storageKeys }) => ({ id, storageKeys: JSON.parse(storageKeys) }));
}

export const finish = (db, id) =>
  db.deleteFrom('unfinishedErasures').where('id', '=', id).execute();
