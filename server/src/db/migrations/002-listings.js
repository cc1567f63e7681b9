// Listings, where they were routed, and their quotes, deals and history.
import { createIndex, createTable } from '../schema.js';

const LISTING = 'uuid not null references listings';
const DEALERSHIP = 'uuid not null references dealerships';
const MEMBER = 'uuid not null references members';
const AMOUNT = 'bigint not null check (amount between 500 and 2000000)';

async function createListings(db) {
  await createTable(
    db,
    'listings',
    {
      id: 'uuid primary key',
      status: `text not null check (status in ('draft', 'verified', 'open', 'accepted', 'expired', 'withdrawn'))`,
      registration: 'text',
      state: 'text',
      vin: 'text check (length(vin) = 17)',
      year: 'integer check (year >= 1950)',
      make: 'text',
      model: 'text',
      bodyType: 'text',
      odometerKm: 'bigint check ("odometerKm" between 0 and 999999)',
      askingPrice: 'bigint check ("askingPrice" between 500 and 2000000)',
      variant: 'text',
      transmission: 'text',
      fuel: 'text',
      colour: 'text',
      keyCount: 'integer',
      serviceHistory: 'text',
      regoExpiry: 'text',
      conditionNotes: 'text',
      ppsrResult: 'text',
      ppsrDate: 'text',
      searchText: `text not null default ''`,
      createdByStaffId: MEMBER,
      createdAt: 'bigint not null',
      idempotencyKey: 'text',
      verifiedByStaffId: 'uuid references members',
      verifiedAt: 'bigint',
      publishedAt: 'bigint',
      closesAt: 'bigint',
      expiresAt: 'bigint',
      endedAt: 'bigint',
      forgetRoutingAt: 'bigint',
      acceptedQuoteId: 'uuid',
      relistedFromId: 'uuid references listings',
      choiceOfferNumber: 'integer',
      choiceAt: 'bigint',
      choiceMessageId: 'uuid',
      photoCount: 'integer not null default 0',
      routedCount: 'integer not null default 0',
      quoteCount: 'integer not null default 0 check ("quoteCount" >= 0)',
      lastOfferNumber: 'integer not null default 0',
      editVersion: 'bigint not null default 0',
      version: 'bigint not null default 0',
    },
    [
      `check ((status = 'accepted') = ("acceptedQuoteId" is not null))`,
      `check (status not in ('open', 'accepted', 'expired') or "closesAt" is not null)`,
    ],
  );
  await createIndex(db, 'oneLiveListingPerVin', 'listings', ['vin'], {
    unique: true,
    where: `status in ('verified', 'open')`,
  });
  await createIndex(db, 'oneRelisting', 'listings', ['relistedFromId'], {
    unique: true,
    where: '"relistedFromId" is not null',
  });
  await createIndex(db, 'oneDraftPerKey', 'listings', ['createdByStaffId', 'idempotencyKey'], {
    unique: true,
    where: '"idempotencyKey" is not null',
  });
  await createIndex(db, 'listingsByVin', 'listings', ['vin']);
  // It carries what staff search by, so that a search need not read the listings themselves.
  await createIndex(db, 'listingsByAge', 'listings', [
    'createdAt',
    'id',
    'searchText',
    'registration',
    'vin',
  ]);
  await createIndex(db, 'listingsByStatus', 'listings', ['status', 'createdAt', 'id']);
  await createIndex(db, 'listingsByExpiry', 'listings', ['expiresAt'], {
    where: `status = 'open'`,
  });
  await createIndex(db, 'listingsToForget', 'listings', ['forgetRoutingAt'], {
    where: '"forgetRoutingAt" is not null',
  });

  await createTable(db, 'sellerContacts', {
    listingId: 'uuid primary key references listings',
    name: 'text',
    phone: 'text',
    suburb: 'text',
  });
  await createIndex(db, 'sellerContactsByPhone', 'sellerContacts', ['phone']);

  await createTable(db, 'photos', {
    id: 'uuid primary key',
    listingId: LISTING,
    storageKey: 'text not null',
    position: 'integer not null',
    width: 'integer not null',
    height: 'integer not null',
    idempotencyKey: 'text',
  });
  await createIndex(db, 'photosByListing', 'photos', ['listingId', 'position']);
  await createIndex(db, 'photosByStorageKey', 'photos', ['storageKey']);
}

async function createRouting(db) {
  // `waiting` marks what is in New: the listing is open and the dealership has not quoted.
  await createTable(
    db,
    'routings',
    {
      listingId: LISTING,
      dealershipId: DEALERSHIP,
      publishedAt: 'bigint not null',
      closesAt: 'bigint not null',
      waiting: 'smallint not null default 1',
    },
    ['primary key ("listingId", "dealershipId")'],
  );
  await createIndex(
    db,
    'waitingRoutings',
    'routings',
    ['dealershipId', 'publishedAt', 'listingId', 'closesAt'],
    { where: 'waiting = 1' },
  );

  await createTable(
    db,
    'listingReads',
    { memberId: MEMBER, listingId: LISTING, readAt: 'bigint not null', passedAt: 'bigint' },
    ['primary key ("memberId", "listingId")'],
  );
  await createIndex(db, 'readsByListing', 'listingReads', ['listingId']);
}

async function createQuotes(db) {
  await createTable(
    db,
    'quotes',
    {
      id: 'uuid primary key',
      listingId: LISTING,
      dealershipId: DEALERSHIP,
      memberId: MEMBER,
      amount: AMOUNT,
      offerNumber: 'integer not null check ("offerNumber" > 0)',
      status: `text not null check (status in ('active', 'accepted', 'lost', 'expired', 'withdrawn'))`,
      createdAt: 'bigint not null',
      updatedAt: 'bigint not null',
    },
    ['unique ("listingId", "dealershipId")', 'unique ("listingId", "offerNumber")'],
  );
  await createIndex(db, 'quotesByDealership', 'quotes', ['dealershipId', 'updatedAt', 'listingId']);
  await createIndex(db, 'quotesByStanding', 'quotes', [
    'dealershipId',
    'status',
    'updatedAt',
    'listingId',
  ]);
  await createIndex(db, 'oneAcceptedQuote', 'quotes', ['listingId'], {
    unique: true,
    where: `status = 'accepted'`,
  });

  await createTable(
    db,
    'quoteRevisions',
    {
      id: 'uuid primary key',
      quoteId: 'uuid not null references quotes',
      offerNumber: 'integer not null',
      amount: AMOUNT,
      memberId: MEMBER,
      at: 'bigint not null',
      idempotencyKey: 'text',
    },
    ['unique ("quoteId", "offerNumber", amount)'],
  );

  await createTable(db, 'deals', {
    id: 'uuid primary key',
    listingId: `${LISTING} unique`,
    dealershipId: DEALERSHIP,
    quoteId: 'uuid not null references quotes',
    amount: AMOUNT,
    acceptedAt: 'bigint not null',
    completedAt: 'bigint',
    fellThroughAt: 'bigint',
    fellThroughReason: 'text',
  });
  await createIndex(db, 'dealsByDealership', 'deals', ['dealershipId', 'acceptedAt']);
}

async function createHistory(db) {
  await createTable(db, 'events', {
    id: 'uuid primary key',
    kind: 'text not null',
    listingId: 'uuid references listings',
    dealershipId: 'uuid references dealerships',
    actorId: 'uuid references members',
    details: 'text not null',
    at: 'bigint not null',
  });
  await createIndex(db, 'eventsByListing', 'events', ['listingId']);
}

export async function up(db) {
  await createListings(db);
  await createRouting(db);
  await createQuotes(db);
  await createHistory(db);
}
