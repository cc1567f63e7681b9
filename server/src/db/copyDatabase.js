// Copies a whole database into an empty one of either kind. It asks the database for its tables
// and columns, so that none can be left out, and holds only a batch of rows at a time.
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { appliedMigrations, applyMigrations } from './migrate.js';

const BATCH_ROWS = 250;

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** Every table's name, with the names of its columns. SQLite's text indexes fill themselves. */
export async function listTables(db) {
  const query = isPostgres(db)
    ? sql`select table_name as "table", column_name as "column"
          from information_schema.columns join information_schema.tables using (table_schema, table_name)
          where table_schema = current_schema() and table_type = 'BASE TABLE'`
    : sql`select t.name as "table", c.name as "column"
          from pragma_table_list t, pragma_table_info(t.name) c
          where t.type = 'table' and t.name not like 'sqlite_%'`;
  const tables = new Map();
  for (const { table, column } of await rowsOf(db, query)) {
    tables.set(table, [...(tables.get(table) ?? []), column]);
  }
  return tables;
}

/** A query for the distinct values of `column`, in every table that has one of that name. */
export const selectFromEveryTable = async (db, column) =>
  [...(await listTables(db))]
    .filter(([, columns]) => columns.includes(column))
    .map(([table]) => db.selectFrom(table).select(column).where(column, 'is not', null).distinct())
    .reduce((all, next) => all.union(next));

/** Runs `read` on the database as it stands at one instant, without holding up its writers. */
const withSnapshot = (db, read) =>
  db.connection().execute(async (connection) => {
    const begin = isPostgres(db)
      ? sql`begin isolation level repeatable read read only`
      : sql`begin deferred`;
    await begin.execute(connection);
    const result = await read(connection);
    await sql`commit`.execute(connection);
    return result;
  });

async function* batchesFromPostgres(db, query) {
  await sql`declare copied no scroll cursor for ${query}`.execute(db);
  const fetchNext = () => rowsOf(db, sql`fetch ${sql.lit(BATCH_ROWS)} from copied`);
  for (let rows = await fetchNext(); rows.length; rows = await fetchNext()) yield rows;
  await sql`close copied`.execute(db);
}

async function* batchesFromSqlite(query) {
  let rows = [];
  for await (const row of query.stream()) {
    if (rows.push(row) < BATCH_ROWS) continue;
    yield rows;
    rows = [];
  }
  if (rows.length) yield rows;
}

/** A query's rows in batches. On PostgreSQL, `db` must be inside a snapshot. */
export const batchesOf = (db, query) =>
  isPostgres(db) ? batchesFromPostgres(db, query) : batchesFromSqlite(query);

/** Lets rows arrive in any order, and gives a function that checks their references at the end. */
async function postponeReferences(db) {
  if (!isPostgres(db)) {
    return async () => {
      const [broken] = await rowsOf(db, sql`select "table" from pragma_foreign_key_check limit 1`);
      if (broken) throw new Error(`A row of ${broken.table} refers to a row that is missing`);
    };
  }
  const references = await rowsOf(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
        from pg_constraint where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))`,
  );
  for (const { drop } of references) await sql.raw(drop).execute(db);
  return async () => {
    for (const { add } of references) await sql.raw(add).execute(db);
  };
}

async function copyTable(snapshot, tx, table) {
  let rowCount = 0;
  // A migration may have put in first rows.
  await tx.deleteFrom(table).execute();
  for await (const rows of batchesOf(snapshot, snapshot.selectFrom(table).selectAll())) {
    await tx.insertInto(table).values(rows).execute();
    rowCount += rows.length;
  }
  return rowCount;
}

/**
 * Gives `target` the schema and rows of `source` in one transaction, at the end of which `finish`
 * runs. Resolves to the row count.
 */
export async function copyDatabase(source, target, finish = undefined) {
  // SQLite takes this only outside a transaction.
  if (!isPostgres(target)) await sql`pragma foreign_keys = off`.execute(target);
  return withSnapshot(source, (snapshot) =>
    target.transaction().execute(async (tx) => {
      await applyMigrations(tx, await appliedMigrations(snapshot));
      const checkReferences = await postponeReferences(tx);
      let rowCount = 0;
      for (const table of (await listTables(snapshot)).keys()) {
        rowCount += await copyTable(snapshot, tx, table);
      }
      await checkReferences();
      await finish?.(tx);
      if (isPostgres(tx)) await sql`analyze`.execute(tx);
      return rowCount;
    }),
  );
}
