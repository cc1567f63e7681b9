// Named counters. Advancing one also locks it until the transaction ends.
import { sql } from 'kysely';
import { compileOnce } from '../tuning/compileOnce.js';

export async function advance(db, name, step = 1) {
  const { value } = await db
    .updateTable('counters')
    .set({ value: sql`value + ${step}` })
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirst();
  return value;
}

/** A subquery of a counter's value. */
export const valueOf = (db, name) =>
  db.selectFrom('counters').select('value').where('name', '=', name);

const selectValue = compileOnce((db, { name }) => valueOf(db, name));

export const read = async (db, name) => (await selectValue(db, { name }))[0].value;
