// What staff have to see to on a thread. A row changes only under its thread's lock.
import { v7 as newId } from 'uuid';

const toTask = (row) => ({ ...row, change: JSON.parse(row.change) });

const open = (db) => db.selectFrom('tasks').selectAll('tasks').where('closedAt', 'is', null);

export const insert = (db, { change, ...values }) =>
  db
    .insertInto('tasks')
    .values({ id: newId(), ...values, change: change ? JSON.stringify(change) : null })
    .execute();

/** A phone's open tasks, oldest first. */
export const listOpen = async (db, phone) =>
  (await open(db).where('phone', '=', phone).orderBy('id').execute()).map(toTask);

/** Closes those of a phone's open tasks that have the given column values. */
export const close = (db, phone, matching, values) =>
  db
    .updateTable('tasks')
    .set(values)
    .where('closedAt', 'is', null)
    .where((eb) => eb.and({ phone, ...matching }))
    .execute();
