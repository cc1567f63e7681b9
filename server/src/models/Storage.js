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
  return db.connection().execute(async (connection) => {
    const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(connection)).rows[0];
    const { timeout } = await pragma('busy_timeout');
    // Waiting for that reader would hold up every request.
    await pragma('busy_timeout = 0');
    const { busy } = await pragma('wal_checkpoint(truncate)').finally(() =>
      pragma(`busy_timeout = ${timeout}`),
    );
    return !busy;
  });
}
