// A listing's photos, in the order that dealers see them.
import { v7 as newId } from 'uuid';
import { compileOnce } from '../tuning/compileOnce.js';

export const insert = (db, values) =>
  db
    .insertInto('photos')
    .values({ ...values, id: newId() })
    .returningAll()
    .executeTakeFirst();

const selectOfListing = compileOnce((db, { listingId }) =>
  db.selectFrom('photos').selectAll().where('listingId', '=', listingId).orderBy('position'),
);

export const listOfListing = (db, listingId) => selectOfListing(db, { listingId });

const selectOne = compileOnce((db, { listingId, id }) =>
  db.selectFrom('photos').selectAll().where('id', '=', id).where('listingId', '=', listingId),
);

export const find = async (db, listingId, id) => (await selectOne(db, { listingId, id }))[0];

export const remove = (db, id) => db.deleteFrom('photos').where('id', '=', id).execute();

export async function putInOrder(db, ids) {
  for (const [position, id] of ids.entries()) {
    await db.updateTable('photos').set({ position }).where('id', '=', id).execute();
  }
}

/** A relisting shares its files with the listing that it came from. */
export const isStorageKeyUsed = async (db, storageKey) =>
  Boolean(
    await db
      .selectFrom('photos')
      .select('id')
      .where('storageKey', '=', storageKey)
      .executeTakeFirst(),
  );

/** Adds the first photo of the listing aliased `l` to a query, as `photoId` and its size. */
export const withFirstPhoto = (query) =>
  query
    .leftJoin('photos as p', (join) =>
      join.onRef('p.listingId', '=', 'l.id').on('p.position', '=', 0),
    )
    .select(['p.id as photoId', 'p.width as photoWidth', 'p.height as photoHeight']);
