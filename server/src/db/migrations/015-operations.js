// The hold that a restore leaves, until an admin releases it. It has one row, or none.
import { createTable } from '../schema.js';

export async function up(db) {
  await createTable(db, 'restoreHolds', {
    restoredAt: 'bigint primary key',
    lastActivityAt: 'bigint',
  });
}
