// What the server keeps for its own upkeep.
import { createIndex, createTable } from '../schema.js';

export async function up(db) {
  await createTable(
    db,
    'requestCounts',
    { minute: 'bigint not null', key: 'text not null', count: 'bigint not null' },
    ['primary key (minute, key)'],
  );

  // An erasure notes its photo files here in its transaction, so that a crash leaves none behind.
  await createTable(db, 'unfinishedErasures', {
    id: 'uuid primary key',
    storageKeys: 'text not null',
  });
  await createIndex(db, 'phoneEdits', 'events', ['details', 'listingId'], {
    where: `kind = 'seller_edited' and details like '%"field":"phone"%'`,
  });
}
