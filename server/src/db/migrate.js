// Brings a database up to this release's schema.
import { sql } from 'kysely';
import { OperatorError } from '../utils/errors.js';
import { isPostgres } from './dialect.js';
import * as accounts from './migrations/001-accounts.js';
import * as listings from './migrations/002-listings.js';
import * as notifications from './migrations/003-notifications.js';
import * as texts from './migrations/004-texts.js';
import * as operations from './migrations/005-operations.js';
import * as speed from './migrations/006-speed.js';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-listings': listings,
  '003-notifications': notifications,
  '004-texts': texts,
  '005-operations': operations,
  '006-speed': speed,
};

const MIGRATION_LOCK = 4000;

/** The names of the migrations that a database has had, all of which this release must know. */
export async function appliedMigrations(db) {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  const unknown = rows.find(({ name }) => !Object.hasOwn(MIGRATIONS, name));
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
export async function applyMigrations(db, names = Object.keys(MIGRATIONS)) {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = await appliedMigrations(db);
  for (const name of names.filter((wanted) => !applied.includes(wanted))) {
    await MIGRATIONS[name].up(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

export const migrate = (db) => db.transaction().execute((tx) => applyMigrations(tx));
