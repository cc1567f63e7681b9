// The database as a whole.
import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';

export const ping = (db) => sql`select 1`.execute(db);

const pragma = async (db, text) => (await sql.raw(`pragma ${text}`).execute(db)).rows[0];

/** SQLite's `file`, and the `uncopiedPages` of its journal. Null on PostgreSQL. */
export async function measureJournal(db) {
  if (isPostgres(db)) return null;
  const { log, checkpointed } = await pragma(db, 'wal_checkpoint(noop)');
  return { file: (await pragma(db, 'database_list')).file, uncopiedPages: log - checkpointed };
}

/**
 * Empties SQLite's journal, which still holds the old content of deleted rows. Resolves to false
 * if a reader in another process, such as a backup, stood in the way.
 */
export async function dropDeletedContent(db) {
  if (isPostgres(db)) return true;
  return db.connection().execute(async (connection) => {
    const { timeout } = await pragma(connection, 'busy_timeout');
    // Waiting for that reader would hold up every request.
    await pragma(connection, 'busy_timeout = 0');
    const { busy } = await pragma(connection, 'wal_checkpoint(truncate)').finally(() =>
      pragma(connection, `busy_timeout = ${timeout}`),
    );
    return !busy;
  });
}
