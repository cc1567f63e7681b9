// A dealership's stars, notes and requests; a member's filter and limit; what a finished deal cost.
import { carWordsOf } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';
import { addColumns, createIndex, createTable } from '../schema.js';

const LISTING = 'uuid not null references listings';
const DEALERSHIP = 'uuid not null references dealerships';

const BATCH_ROWS = 2000;

const NEW_COLUMNS = {
  members: {
    filter: 'text',
    filterLimitsAlerts: 'smallint not null default 0',
    quoteLimit: 'bigint',
  },
  dealerships: { badgeVersion: 'bigint not null default 0' },
  listings: { closingRemindedAt: 'bigint' },
  listingReads: { passId: 'uuid' },
  notifications: { isSilent: 'smallint not null default 0' },
  quoteRevisions: { memberName: `text not null default ''` },
  deals: { pricePaid: 'bigint', stockNumber: 'text' },
};

async function extendTables(db) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    await addColumns(db, table, columns);
  }
  const name = db
    .selectFrom('members')
    .select('displayName')
    .whereRef('members.id', '=', 'quoteRevisions.memberId');
  await db.updateTable('quoteRevisions').set({ memberName: name }).execute();

  await createIndex(db, 'listingsToRemindOf', 'listings', ['closesAt'], {
    where: `status = 'open' and "closingRemindedAt" is null`,
  });
  await createIndex(db, 'membersLimitingAlerts', 'members', ['dealershipId'], {
    where: '"filterLimitsAlerts" = 1',
  });
  await createIndex(db, 'passes', 'listingReads', ['memberId', 'listingId', 'passedAt'], {
    where: '"passedAt" is not null',
  });
  // With the status, a search of My Quotes need not read the quotes themselves.
  await db.schema.dropIndex('quotesByDealership').execute();
  await createIndex(db, 'quotesByDealership', 'quotes', [
    'dealershipId',
    'updatedAt',
    'listingId',
    'status',
  ]);
  await createIndex(db, 'dealsByAge', 'deals', ['acceptedAt']);
}

async function createWords(db) {
  // Without row ids, SQLite finds a row in one tree and not two.
  const layout = sql.raw(isPostgres(db) ? '' : 'without rowid');
  await sql`create table "listingWords" ("listingId" uuid primary key references listings,
            words text not null, registration text) ${layout}`.execute(db);
  const published = db
    .selectFrom('listings as l')
    .leftJoin('sellerContacts as place', 'place.listingId', 'l.id')
    .select(['l.id', 'registration', 'searchText', 'suburb', 'bodyType', 'transmission', 'fuel'])
    .where('publishedAt', 'is not', null)
    .orderBy('l.id')
    .limit(BATCH_ROWS);
  let cars = await published.execute();
  while (cars.length) {
    const rows = cars.map((car) => ({
      listingId: car.id,
      words: carWordsOf(car),
      registration: car.registration,
    }));
    await db.insertInto('listingWords').values(rows).execute();
    cars = await published.where('l.id', '>', cars.at(-1).id).execute();
  }
}

export async function up(db) {
  await extendTables(db);
  await createWords(db);

  await createTable(db, 'marketChanges', {
    version: 'bigint primary key',
    listingId: LISTING,
    change: 'smallint not null',
  });

  await createTable(db, 'stars', { dealershipId: DEALERSHIP, listingId: LISTING }, [
    'primary key ("dealershipId", "listingId")',
  ]);
  await createIndex(db, 'starsByListing', 'stars', ['listingId']);

  await createTable(db, 'listingNotes', {
    id: 'uuid primary key',
    listingId: LISTING,
    dealershipId: DEALERSHIP,
    memberName: 'text not null',
    body: 'text not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'notesByListing', 'listingNotes', ['listingId', 'dealershipId', 'id']);

  await createTable(
    db,
    'dealerRequests',
    {
      id: 'uuid primary key',
      kind: `text not null check (kind in ('problem', 'withdrawal'))`,
      listingId: LISTING,
      dealershipId: DEALERSHIP,
      memberName: 'text not null',
      reason: 'text',
      note: 'text',
      amount: 'bigint not null',
      createdAt: 'bigint not null',
      resolvedAt: 'bigint',
      outcome: 'text',
      answer: 'text',
    },
    ['check (("resolvedAt" is null) = (outcome is null))'],
  );
  await createIndex(db, 'requestsByListing', 'dealerRequests', ['listingId', 'dealershipId']);
  await createIndex(db, 'openDealerRequests', 'dealerRequests', ['listingId'], {
    where: '"resolvedAt" is null',
  });
}
