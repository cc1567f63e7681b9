// Connects to the database, and tells the operator what to put right if it cannot be used.
import { sql } from 'kysely';
import { OperatorError } from '../utils/errors.js';
import { connectDatabase } from './connect.js';
import { isPostgres } from './dialect.js';
import { migrate } from './migrate.js';

/** Connects with no time limit on queries, as migrations and backups need. */
export async function reachDatabase({ DATABASE_URL, DATA_DIR }, log) {
  let db;
  try {
    db = connectDatabase({ DATABASE_URL, DATA_DIR }, log);
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const place = DATABASE_URL ? 'that DATABASE_URL names' : `in DATA_DIR (${DATA_DIR})`;
    throw new OperatorError(`Cannot open the database ${place}: ${error.message || error.code}`);
  }
}

/** The server's connection, to a database with this release's schema. */
export async function openDatabase(settings, log) {
  const db = await reachDatabase(settings, log);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  if (!isPostgres(db)) return db;
  await db.destroy();
  return connectDatabase(settings, log);
}
