// Opens the database that the settings name.
import path from 'node:path';
import { Kysely } from 'kysely';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFileIn = (folder) => path.join(folder, 'database.sqlite');

/** PostgreSQL with DATABASE_URL, else SQLite in DATA_DIR, or in memory when DATA_DIR is null. */
export function connectDatabase({ DATABASE_URL, DATA_DIR, DATABASE_TIMEOUT_SECONDS }, log) {
  const dialect = DATABASE_URL
    ? postgresDialect(DATABASE_URL, log, DATABASE_TIMEOUT_SECONDS)
    : sqliteDialect(DATA_DIR && sqliteFileIn(DATA_DIR));
  return new Kysely({ dialect });
}
