// What the server keeps for its own upkeep.
import { createTable } from '../schema.js';

export async function up(db) {
  await createTable(
    db,
    'requestCounts',
    { minute: 'bigint not null', key: 'text not null', count: 'bigint not null' },
    ['primary key (minute, key)'],
  );

  // An erasure notes its photo files here in its transaction, so that a crash leaves none behind.
  await createTable(db, 'discardedPhotos', { discardedKey: 'text primary key' });
}
