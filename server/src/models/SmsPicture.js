// The pictures that sellers text.
import { v7 as newId } from 'uuid';

export const insert = (db, values) =>
  db
    .insertInto('smsPictures')
    .values({ id: newId(), ...values })
    .execute();

export const listRawIds = (db, messageId) =>
  db
    .selectFrom('smsPictures')
    .select('id')
    .where('messageId', '=', messageId)
    .where('raw', 'is not', null)
    .execute();

export const findRaw = (db, id) =>
  db.selectFrom('smsPictures').select(['raw', 'rawKey']).where('id', '=', id).executeTakeFirst();

/** Swaps a picture's raw bytes for its stored files, unless another process already has. */
export const replaceRaw = (db, id, stored) =>
  db
    .updateTable('smsPictures')
    .set({ ...stored, raw: null })
    .where('id', '=', id)
    .where('raw', 'is not', null)
    .returning('id')
    .executeTakeFirst();

export const dropRaw = (db, messageId) =>
  db
    .updateTable('smsPictures')
    .set({ raw: null })
    .where('messageId', '=', messageId)
    .returning('rawKey')
    .execute();
