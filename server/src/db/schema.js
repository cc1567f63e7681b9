// Shorthand for migrations. Times are bigint milliseconds, flags 0 or 1, and lists JSON text.
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const run = (db, statement) => sql.raw(statement).execute(db);

/** Creates a table from `{ column: definition }` and its table constraints. */
export function createTable(db, table, columns, constraints = []) {
  const definitions = Object.entries(columns).map(
    ([name, definition]) => `"${name}" ${definition}`,
  );
  return run(db, `create table "${table}" (${[...definitions, ...constraints].join(', ')})`);
}

/** Adds columns from `{ column: definition }`. */
export async function addColumns(db, table, columns) {
  for (const [name, definition] of Object.entries(columns)) {
    await run(db, `alter table "${table}" add column "${name}" ${definition}`);
  }
}

/** Creates an index. A query uses a partial one only if it states `where` with literals. */
export function createIndex(db, name, table, columns, { unique = false, where } = {}) {
  const index = db.schema.createIndex(name).on(table).columns(columns);
  const partial = where ? index.where(sql.raw(where)) : index;
  return (unique ? partial.unique() : partial).execute();
}

/** Makes the database itself refuse to delete any row of a table. */
export async function refuseDeletes(db, table) {
  const trigger = `create trigger "${table}AreKept" before delete on "${table}" for each row`;
  const message = `'${table} are kept for the record and cannot be deleted'`;
  if (!isPostgres(db)) return run(db, `${trigger} begin select raise(abort, ${message}); end`);
  await run(
    db,
    `create function "${table}AreKept"() returns trigger language plpgsql
     as $$ begin raise exception ${message}; end $$`,
  );
  return run(db, `${trigger} execute function "${table}AreKept"()`);
}
