// What members are told. An announcement is worded once and has a notification per member.
import { createIndex, createTable } from '../schema.js';

export async function up(db) {
  await createTable(db, 'counters', { name: 'text primary key', value: 'bigint not null' });
  await db.insertInto('counters').values({ name: 'announcements', value: 0 }).execute();

  await createTable(db, 'announcements', {
    sequence: 'bigint primary key',
    kind: 'text not null',
    listingId: 'uuid not null references listings',
    title: 'text not null',
    body: 'text not null',
    createdAt: 'bigint not null',
  });

  await createTable(
    db,
    'notifications',
    {
      memberId: 'uuid not null references members',
      sequence: 'bigint not null references announcements',
    },
    ['primary key ("memberId", sequence)'],
  );
  await createIndex(db, 'notificationsBySequence', 'notifications', ['sequence']);
}
