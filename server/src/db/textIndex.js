// Trigram indexes, which find rows by any part of a text: pg_trgm in PostgreSQL, FTS5 in SQLite.
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const indexOf = (table) => `${table}ByText`;

const forPostgres = (table, columns) => [
  'create extension if not exists pg_trgm',
  ...columns.map(
    // Without fastupdate, no search has to read through a list of pending entries.
    (column) => `create index "${indexOf(table)}_${column}" on "${table}"
                 using gin ("${column}" gin_trgm_ops) with (fastupdate = off)`,
  ),
];

function forSqlite(table, columns) {
  const index = indexOf(table);
  const of = (row) => columns.map((column) => `${row}.${column}`);
  const add = `insert into ${index} (rowid, ${columns}) values (new.rowid, ${of('new')});`;
  const remove = `insert into ${index} (${index}, rowid, ${columns}) values ('delete', old.rowid, ${of('old')});`;
  return [
    `create virtual table ${index} using fts5(${columns}, content=${table}, tokenize=trigram, detail=column, columnsize=0)`,
    `insert into ${index} (${index}) values ('rebuild')`,
    // An erased seller must leave no trace in the index.
    `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
    `create trigger ${index}Insert after insert on ${table} begin ${add} end`,
    `create trigger ${index}Delete after delete on ${table} begin ${remove} end`,
    `create trigger ${index}Update after update of ${columns} on ${table}
     when (${of('old')}) is not (${of('new')}) begin ${remove} ${add} end`,
  ];
}

async function runAll(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export const createTextIndex = (db, table, columns) =>
  runAll(db, (isPostgres(db) ? forPostgres : forSqlite)(table, columns));

export function dropTextIndex(db, table, columns) {
  const index = indexOf(table);
  const triggers = ['Insert', 'Delete', 'Update'].map((event) => `drop trigger ${index}${event}`);
  return runAll(
    db,
    isPostgres(db)
      ? columns.map((column) => `drop index "${index}_${column}"`)
      : [...triggers, `drop table ${index}`],
  );
}

/** Whether a column of the table aliased `alias` fits all the LIKE `patterns`. */
export function isLike(db, alias, { column, patterns, inAnyCase }) {
  // SQLite's LIKE always ignores case. PostgreSQL's ILIKE is several times slower than its LIKE.
  const like = sql.raw(inAnyCase && isPostgres(db) ? 'ilike' : 'like');
  const conditions = patterns.map((pattern) => sql`${sql.id(alias, column)} ${like} ${pattern}`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** A query for the rows of `table` that fit such a search, found through its index. */
export function selectLike(db, table, search) {
  if (isPostgres(db)) return db.selectFrom(table).where(isLike(db, table, search));
  const index = indexOf(table);
  return db
    .selectFrom(index)
    .crossJoin(table)
    .whereRef(`${table}.rowid`, '=', `${index}.rowid`)
    .where(isLike(db, index, search));
}
