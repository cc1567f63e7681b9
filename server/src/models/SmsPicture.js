// The pictures that sellers text, and which car each is of. A picture is `raw` until it is opened.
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

const selectPictures = (db) =>
  db
    .selectFrom('smsPictures as p')
    .select([
      'p.id',
      'p.phone',
      'p.messageId',
      'p.carId',
      'p.isVin',
      'p.storageKey',
      'p.width',
      'p.height',
    ]);

/** A text's pictures. One that could not be opened has no storage key. */
export const listOfText = (db, messageId) =>
  selectPictures(db).where('p.messageId', '=', messageId).execute();

const opened = (db) => selectPictures(db).where('p.storageKey', 'is not', null);

export const find = (db, id) => opened(db).where('p.id', '=', id).executeTakeFirst();

/** A phone's pictures, oldest first. `listingId` is its car's listing, if that has it as a photo. */
export const listOfPhone = (db, phone) =>
  opened(db)
    .leftJoin('cars as car', 'car.id', 'p.carId')
    .leftJoin('photos as photo', (join) =>
      join.onRef('photo.pictureId', '=', 'p.id').onRef('photo.listingId', '=', 'car.listingId'),
    )
    .select('photo.listingId')
    .where('p.phone', '=', phone)
    .orderBy('p.id')
    .execute();

export const fileOfTexts = (db, messageIds, values) =>
  db.updateTable('smsPictures').set(values).where('messageId', 'in', messageIds).execute();

export const file = (db, id, values) =>
  db.updateTable('smsPictures').set(values).where('id', '=', id).execute();
