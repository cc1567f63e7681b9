// SQLite in one file, or in memory, with every commit flushed to disk.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const CACHE_KILOBYTES = 48_000;
// A job copies the journal on another thread. Past this many pages a commit does it, and waits.
const CHECKPOINT_PAGES = 20_000;

/** What to run in place of a statement from Kysely. */
function amended(text, connection) {
  // Taking the write lock first makes a transaction wait for a command in another process, not fail.
  if (text === 'begin') return 'begin immediate';
  // A full disk rolls the transaction back itself, and a second rollback would hide that error.
  if (text === 'rollback' && !connection.inTransaction) return 'select 1';
  return text;
}

// A list is bound as JSON, for `isAnyOf`.
const bound = (parameters) =>
  parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));

/** A statement as Kysely's driver uses it. */
function prepareOn(connection, text) {
  const statement = connection.prepare(text);
  return {
    reader: statement.reader,
    all: (parameters) => statement.all(bound(parameters)),
    run: (parameters) => statement.run(bound(parameters)),
    iterate: (parameters) => statement.iterate(bound(parameters)),
  };
}

function openFile(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  // SQLite gives its journal files the mode of the database file.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return new Database(file);
}

/** The dialect for `file`, or for a database in memory when `file` is null. */
export function sqliteDialect(file) {
  const connection = file ? openFile(file) : new Database(':memory:');
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma(`cache_size = -${CACHE_KILOBYTES}`);
  connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  // Overwrites deleted rows, so that an erased seller cannot be read back from the file.
  connection.pragma('secure_delete = ON');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => prepareOn(connection, text) });
  const prepare = (text) => statements.memo(amended(text, connection));
  return new SqliteDialect({ database: { prepare, close: () => connection.close() } });
}

/** Runs `work` on a backup's database, which is a single file with no journal left beside it. */
export async function withBackupFile(file, { readonly }, work) {
  const db = new Kysely({
    dialect: new SqliteDialect({ database: new Database(file, { readonly }) }),
  });
  return work(db).finally(() => db.destroy());
}
