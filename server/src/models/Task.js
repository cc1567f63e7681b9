// What staff have to see to on a thread. A row changes only under its thread's lock.
import { v7 as newId } from 'uuid';
import { compileOnce } from '../tuning/compileOnce.js';

const toTask = (row) => ({ ...row, change: JSON.parse(row.change) });

const open = (db) => db.selectFrom('tasks').selectAll().where('closedAt', 'is', null).orderBy('id');

export const insert = (db, { change, ...values }) =>
  db
    .insertInto('tasks')
    .values({ id: newId(), ...values, change: change ? JSON.stringify(change) : null })
    .execute();

const selectOpen = compileOnce((db, { phone }) => open(db).where('phone', '=', phone));

/** A phone's open tasks, oldest first. */
export const listOpen = async (db, phone) => (await selectOpen(db, { phone })).map(toTask);

export const listOpenOfPhones = async (db, phones) =>
  (await open(db).where('phone', 'in', phones).execute()).map(toTask);

/** Changes those of a phone's open tasks that have the given column values. */
export const updateOpen = (db, phone, matching, values) =>
  db
    .updateTable('tasks')
    .set(values)
    .where('closedAt', 'is', null)
    .where((eb) => eb.and({ phone, ...matching }))
    .execute();
