// Which car each of a seller's pictures is of.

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
