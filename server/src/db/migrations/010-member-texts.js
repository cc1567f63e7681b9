// Dealers' mobiles and the texts that go to them, and members' requests to be deleted.
import { addColumns, createIndex, createTable } from '../schema.js';

const MEMBER = 'uuid primary key references members';

async function createMobiles(db) {
  await createTable(db, 'memberMobiles', {
    memberId: MEMBER,
    phone: 'text not null',
    choice: `text not null check (choice in ('outcomes', 'cars'))`,
    state: 'text not null',
  });
  await createIndex(db, 'mobilesByPhone', 'memberMobiles', ['phone']);

  await createTable(db, 'mobileCodes', {
    memberId: MEMBER,
    phone: 'text not null',
    codeHash: 'text not null',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'codesByPhone', 'mobileCodes', ['phone']);

  // STOP belongs to the phone, so that entering the number again does not undo it.
  await createTable(db, 'stoppedMobiles', { phone: 'text primary key' });
}

async function createOutbox(db) {
  await createTable(db, 'memberTexts', {
    id: 'uuid primary key',
    // Null for a code or an answer, which go whatever the member's settings.
    memberId: 'uuid references members',
    phone: 'text not null',
    body: 'text not null',
    isDigest: 'smallint not null default 0',
    attempts: 'integer not null default 0',
    dueAt: 'bigint not null',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'memberTextsByDue', 'memberTexts', ['isDigest', 'dueAt']);
  await createIndex(db, 'memberTextsByPhone', 'memberTexts', ['phone']);

  await addColumns(db, 'notifications', { textDueAt: 'bigint' });
  const awaitingText = { where: '"textDueAt" is not null' };
  await createIndex(db, 'notificationsToText', 'notifications', ['textDueAt'], awaitingText);
  await createIndex(db, 'membersToText', 'notifications', ['memberId', 'sequence'], awaitingText);
}

export async function up(db) {
  await createMobiles(db);
  await createOutbox(db);

  await addColumns(db, 'members', { deletionAskedAt: 'bigint' });
  await createIndex(db, 'deletionRequests', 'members', ['deletionAskedAt'], {
    where: '"deletionAskedAt" is not null',
  });
}
