// Brings a database up to this release's schema.
import { Migrator } from 'kysely';
import * as accounts from './migrations/001-accounts.js';
import * as listings from './migrations/002-listings.js';
import * as notifications from './migrations/003-notifications.js';
import * as texts from './migrations/004-texts.js';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-listings': listings,
  '003-notifications': notifications,
  '004-texts': texts,
};

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
