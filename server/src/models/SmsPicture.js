// The pictures that sellers text.
import { v7 as newId } from 'uuid';

export const insert = (db, values) =>
  db
    .insertInto('smsPictures')
    .values({ id: newId(), ...values })
    .execute();

const converted = (db) =>
  db
    .selectFrom('smsPictures')
    .select(['id', 'messageId', 'enquiry', 'listingId', 'storageKey', 'width', 'height'])
    .where('storageKey', 'is not', null);

export const find = (db, id) => converted(db).where('id', '=', id).executeTakeFirst();

export const listOfPhone = (db, phone) =>
  converted(db).where('phone', '=', phone).orderBy('id').execute();

export const listRawIds = (db, messageId) =>
  db
    .selectFrom('smsPictures')
    .select('id')
    .where('messageId', '=', messageId)
    .where('raw', 'is not', null)
    .execute();

export const findRaw = (db, id) =>
  db.selectFrom('smsPictures').select('raw').where('id', '=', id).executeTakeFirst();

/** Swaps a picture's raw bytes for its stored files, unless another process already has. */
export const replaceRaw = (db, id, stored) =>
  db
    .updateTable('smsPictures')
    .set({ ...stored, raw: null })
    .where('id', '=', id)
    .where('raw', 'is not', null)
    .returning('id')
    .executeTakeFirst();

/** Gives up on a text's pictures that have yet to be opened. */
export const dropRaw = (db, messageId) =>
  db.updateTable('smsPictures').set({ raw: null }).where('messageId', '=', messageId).execute();

/** Files a text's pictures under the thread's enquiry, and gives their storage keys. */
export const fileUnder = (db, messageId, { enquiry, listingId }) =>
  db
    .updateTable('smsPictures')
    .set({ enquiry, listingId })
    .where('messageId', '=', messageId)
    .returning('storageKey')
    .execute();

/** Ties the pictures of the thread's enquiry to its listing. */
export const tieToListing = (db, { phone, enquiry, listingId }) =>
  db
    .updateTable('smsPictures')
    .set({ listingId })
    .where('phone', '=', phone)
    .where('enquiry', '=', enquiry)
    .execute();
