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

/** Has a menu that is being held back looked at again now. */
export const reconsider = (db, listingId, now) =>
  db
    .updateTable('menus')
    .set({ dueAt: now })
    .where('listingId', '=', listingId)
    .where('dueAt', '>', now)
    .execute();

/** The listings whose `time`, `dueAt` or `remindAt`, has come. */
export const listDue = (db, time, now, limit) =>
  db
    .selectFrom('menus')
    .select('listingId')
    .where(time, '<=', now)
    .orderBy(time)
    .limit(limit)
    .execute();
