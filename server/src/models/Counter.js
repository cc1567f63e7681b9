// Named counters. Advancing one also locks it until the transaction ends.
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce.js';

export async function advance(db, name) {
  const { value } = await db
    .updateTable('counters')
    .set({ value: sql`value + 1` })
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirst();
  return value;
}

const selectValue = compileOnce((db, { name }) =>
  db.selectFrom('counters').select('value').where('name', '=', name),
);

export const read = async (db, name) => (await selectValue(db, { name }))[0].value;
