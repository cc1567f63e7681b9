// How many requests of each kind all server processes have counted in a minute.
import { sql } from 'kysely';

/** Adds `{ minute, key, count }` rows, and resolves to them with the totals of all processes. */
export const add = (db, rows) =>
  db
    .insertInto('requestCounts')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['minute', 'key'])
        .doUpdateSet({ count: sql`"requestCounts".count + excluded.count` }),
    )
    .returningAll()
    .execute();

export const removeBefore = (db, minute) =>
  db.deleteFrom('requestCounts').where('minute', '<', minute).execute();
