// The database as a whole.
import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';

export const ping = (db) => sql`select 1`.execute(db);

/**
 * Empties SQLite's journal, which still holds the old content of deleted rows. Resolves to false
 * if a reader in another process, such as a backup, stood in the way.
 */
export async function dropDeletedContent(db) {
  if (isPostgres(db)) return true;
  const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
  return !rows[0].busy;
}
