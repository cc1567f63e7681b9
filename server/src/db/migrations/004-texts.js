// Sellers' threads, their texts and pictures, and when each open listing's menu is due.
import { createIndex, createTable } from '../schema.js';

const FLAG = 'smallint not null default 0';
const COUNT = 'integer not null default 0';
const THREAD = 'text not null references threads';

async function createThreads(db) {
  await createTable(db, 'threads', {
    phone: 'text primary key',
    canText: FLAG,
    practice: FLAG,
    closed: FLAG,
    optedOut: FLAG,
    consentAt: 'bigint',
    wantsToWithdraw: FLAG,
    claimedById: 'uuid references members',

    // The current enquiry.
    enquiry: COUNT,
    listingId: 'uuid references listings',
    facts: `text not null default '{}'`,
    hasNotice: FLAG,
    isAsking: 'smallint not null default 1',
    question: 'text',
    questionPosition: 'integer',
    unclearCount: COUNT,
    activeAt: 'bigint',

    lastHeardAt: 'bigint',
    replyCount: COUNT,
    repliesSince: 'bigint',

    // What Intake lists, kept here so that a list reads no texts.
    staffReason: 'text',
    queue: `text check (queue in ('reply', 'waiting'))`,
    waitingSince: 'bigint',
    messageCount: COUNT,
    lastAt: 'bigint not null',
    lastDirection: 'text',
    lastBody: 'text',
    searchText: `text not null default ''`,
    version: 'bigint not null default 0',
  });
  await createIndex(db, 'threadsByAge', 'threads', ['lastAt', 'phone', 'searchText']);
  await createIndex(db, 'threadsByQueue', 'threads', ['queue', 'waitingSince', 'phone']);
  await createIndex(db, 'listingsWithChoice', 'listings', ['choiceAt'], {
    where: '"choiceAt" is not null',
  });
}

async function createTexts(db) {
  await createTable(
    db,
    'smsMessages',
    {
      id: 'uuid primary key',
      phone: THREAD,
      position: 'integer not null',
      direction: `text not null check (direction in ('in', 'out'))`,
      kind: 'text not null',
      status: `text not null check (status in ('unread', 'received', 'queued', 'sent', 'delivered', 'failed', 'cancelled'))`,
      body: 'text not null',
      at: 'bigint not null',
      storedAt: 'bigint not null',
      sentAt: 'bigint',
      listingId: 'uuid references listings',
      authorId: 'uuid references members',
      practice: FLAG,
      gatewayId: 'text',
      // A menu's offers as JSON, and its place in the full list if it is part of one.
      offers: 'text',
      page: 'integer',
      dueAt: 'bigint',
      attempts: COUNT,
    },
    ['unique (phone, position)'],
  );
  await createIndex(db, 'oneTextPerGatewayId', 'smsMessages', ['phone', 'gatewayId'], {
    unique: true,
    where: '"gatewayId" is not null',
  });
  for (const status of ['unread', 'queued']) {
    await createIndex(db, `${status}Texts`, 'smsMessages', ['phone', 'position', 'dueAt'], {
      where: `status = '${status}'`,
    });
  }

  await createTable(db, 'menus', {
    listingId: 'uuid primary key references listings',
    dueAt: 'bigint',
    remindAt: 'bigint',
    lastSentAt: 'bigint',
    lastOffers: `text not null default '[]'`,
  });
  for (const time of ['dueAt', 'remindAt']) {
    await createIndex(db, `menusBy${time}`, 'menus', [time], { where: `"${time}" is not null` });
  }
}

async function createPictures(db) {
  // `raw` holds a picture as it came, until its sizes are in the photo store.
  await createTable(db, 'smsPictures', {
    id: 'uuid primary key',
    phone: THREAD,
    messageId: 'uuid not null references "smsMessages"',
    enquiry: 'integer',
    listingId: 'uuid references listings',
    raw: 'bytea',
    storageKey: 'text',
    width: 'integer',
    height: 'integer',
  });
  await createIndex(db, 'picturesByPhone', 'smsPictures', ['phone']);
  await createIndex(db, 'picturesByMessage', 'smsPictures', ['messageId']);

  // The seller's picture that a listing's photo is a copy of.
  await db.schema.alterTable('photos').addColumn('pictureId', 'uuid').execute();
  await createIndex(db, 'photosByPicture', 'photos', ['pictureId'], {
    where: '"pictureId" is not null',
  });
}

export async function up(db) {
  await createThreads(db);
  await createTexts(db);
  await createPictures(db);
}
