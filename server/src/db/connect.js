// Opens the database that the settings name.
import path from 'node:path';
import { Kysely } from 'kysely';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** PostgreSQL with DATABASE_URL, else SQLite in DATA_DIR, or in memory when DATA_DIR is null. */
export function connectDatabase({ DATABASE_URL, DATA_DIR }, log) {
  const dialect = DATABASE_URL
    ? postgresDialect(DATABASE_URL, log)
    : sqliteDialect(DATA_DIR && path.join(DATA_DIR, 'database.sqlite'));
  return new Kysely({ dialect });
}
