// What members are told. An announcement is worded once and has a notification per member.
import { createIndex, createTable } from '../schema.js';

export async function up(db) {
  await createTable(db, 'counters', { name: 'text primary key', value: 'bigint not null' });
  const counters = ['accounts', 'announcements', 'mailings'].map((name) => ({ name, value: 0 }));
  await db.insertInto('counters').values(counters).execute();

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
      sequence: 'bigint not null references announcements on delete cascade',
      mailDueAt: 'bigint',
    },
    // In this order an announcement's rows lie together, however many members it has.
    ['primary key (sequence, "memberId")'],
  );
  const awaitingMail = { where: '"mailDueAt" is not null' };
  await createIndex(db, 'notificationsToMail', 'notifications', ['mailDueAt'], awaitingMail);
  await createIndex(db, 'membersToMail', 'notifications', ['memberId', 'sequence'], awaitingMail);

  await createTable(db, 'mails', {
    id: 'uuid primary key',
    memberId: 'uuid not null references members',
    codeHash: 'text references "accessCodes" on delete cascade',
    subject: 'text not null',
    body: 'text not null',
    isDigest: 'smallint not null default 0',
    attempts: 'integer not null default 0',
    dueAt: 'bigint not null',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'mailsByDue', 'mails', ['isDigest', 'dueAt']);
  await createIndex(db, 'mailsByCode', 'mails', ['codeHash']);
}
