// Dealerships, the people who sign in, and their sessions and one-time codes.
import { createIndex, createTable, refuseDeletes } from '../schema.js';

export async function up(db) {
  await createTable(
    db,
    'dealerships',
    {
      id: 'uuid primary key',
      name: `text not null check (name <> '')`,
      sortName: 'text not null',
      licenceNumber: 'text not null',
      phone: 'text',
      states: 'text not null',
      bodyTypes: 'text not null',
      makes: 'text not null',
      status: `text not null check (status in ('active', 'suspended', 'closed'))`,
      closedAt: 'bigint',
      createdAt: 'bigint not null',
      version: 'bigint not null default 0',
    },
    [`check ((status = 'closed') = ("closedAt" is not null))`],
  );
  await createIndex(db, 'dealershipsByName', 'dealerships', ['sortName', 'id']);
  await refuseDeletes(db, 'dealerships');

  await createTable(db, 'authUsers', { id: 'uuid primary key', passwordHash: 'text not null' });

  await createTable(
    db,
    'members',
    {
      id: 'uuid primary key',
      dealershipId: 'uuid references dealerships',
      authUserId: 'uuid references "authUsers"',
      email: 'text not null',
      displayName: `text not null check ("displayName" <> '')`,
      role: `text not null check (role in ('owner', 'manager', 'staff', 'admin'))`,
      status: `text not null check (status in ('pending', 'active', 'removed'))`,
      notificationsEnabled: 'smallint not null default 1',
      createdAt: 'bigint not null',
    },
    [
      `check ((role in ('staff', 'admin')) = ("dealershipId" is null))`,
      `check (status <> 'active' or "authUserId" is not null)`,
    ],
  );
  await createIndex(db, 'oneActiveMemberPerEmail', 'members', ['email'], {
    unique: true,
    where: `status = 'active'`,
  });
  await createIndex(db, 'membersByDealership', 'members', ['dealershipId', 'status']);
  await createIndex(db, 'membersByAuthUser', 'members', ['authUserId']);
  await refuseDeletes(db, 'members');

  await createTable(db, 'sessions', {
    tokenHash: 'text primary key',
    memberId: 'uuid not null references members',
    pushToken: 'text unique',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'sessionsByMember', 'sessions', ['memberId']);

  await createTable(db, 'accessCodes', {
    codeHash: 'text primary key',
    purpose: `text not null check (purpose in ('invitation', 'reset', 'firstAdmin'))`,
    memberId: 'uuid references members',
    issuedById: 'uuid references members',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'accessCodesByMember', 'accessCodes', ['memberId']);
  await createIndex(db, 'accessCodesByExpiry', 'accessCodes', ['expiresAt']);

  await createTable(db, 'resetRequests', { email: 'text primary key' });

  await createTable(db, 'allowances', {
    key: 'text primary key',
    used: 'integer not null',
    resetsAt: 'bigint not null',
  });
  await createIndex(db, 'allowancesByReset', 'allowances', ['resetsAt']);
}
