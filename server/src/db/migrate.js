// Brings a database up to this release's schema.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../utils/errors.js';
import { isPostgres } from './dialect.js';

const FOLDER = new URL('migrations/', import.meta.url);

/** Every file in the folder is a migration, and they run in the order of their names. */
const MIGRATION_NAMES = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.js'))
  .map((file) => path.basename(file, '.js'))
  .sort();

const MIGRATION_LOCK = 4000;

/** The names of the migrations that a database has had, all of which this release must know. */
export async function appliedMigrations(db) {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  const unknown = rows.find(({ name }) => !MIGRATION_NAMES.includes(name));
  if (unknown) {
    throw new OperatorError(
      `This database is from a newer release (it has migration ${unknown.name}). ` +
        'Nothing was changed. Install that release or a later one.',
    );
  }
  return rows.map(({ name }) => name);
}

/**
 * Applies those of `names` that are still to do, inside the caller's transaction. Kysely's own
 * migrator cannot join one, which a restore needs in order to be all or nothing.
 */
export async function applyMigrations(db, names = MIGRATION_NAMES) {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = await appliedMigrations(db);
  for (const name of names.filter((wanted) => !applied.includes(wanted))) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await up(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

export const migrate = (db) => db.transaction().execute((tx) => applyMigrations(tx));
