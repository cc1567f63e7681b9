// When an open listing's menu and reminder are due. A row changes only under its listing's lock.
import { compileOnce } from '../tuning/compileOnce.js';

export const insert = (db, values) => db.insertInto('menus').values(values).execute();

export const find = (db, listingId) =>
  db.selectFrom('menus').selectAll().where('listingId', '=', listingId).executeTakeFirst();

export const update = (db, listingId, values) =>
  db.updateTable('menus').set(values).where('listingId', '=', listingId).execute();

export const remove = (db, listingId) =>
  db.deleteFrom('menus').where('listingId', '=', listingId).execute();

const setDue = compileOnce((db, { listingId, now }) =>
  db
    .updateTable('menus')
    .set({ dueAt: now })
    .where('listingId', '=', listingId)
    .where('dueAt', 'is', null)
    .returning('listingId'),
);

/** Notes a change, and resolves to whether it is the first since the last menu. */
export const markChanged = async (db, listingId, now) =>
  (await setDue(db, { listingId, now })).length > 0;

/** Makes a menu that is being held back due now, so that the job weighs it again. */
export const reconsider = (db, listingId, now) =>
  db
    .updateTable('menus')
    .set({ dueAt: now })
    .where('listingId', '=', listingId)
    .where('dueAt', '>', now)
    .execute();

/** The listings whose time has come in `column`: `dueAt`, `minorDueAt` or `remindAt`. */
export const listDue = (db, column, now, limit) =>
  db
    .selectFrom('menus')
    .select('listingId')
    .where(column, '<=', now)
    .orderBy(column)
    .limit(limit)
    .execute();
