// What keeps staff's searches and the report quick over years of listings.
import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';
import { addColumns, createIndex, createTable } from '../schema.js';
import { createTextIndex, dropTextIndex } from '../textIndex.js';

const run = (db, statement) => sql.raw(statement).execute(db);

/** The database itself adds each new name, so that no write of a listing can forget to. */
async function keepCarNames(db) {
  const add = `insert into "carNames" values (new."searchText") on conflict do nothing;`;
  if (isPostgres(db)) {
    await run(
      db,
      `create function "addCarName"() returns trigger language plpgsql
       as $$ begin ${add} return null; end $$`,
    );
  }
  const action = isPostgres(db) ? 'execute function "addCarName"()' : `begin ${add} end`;
  const events = { carNamesInsert: 'insert', carNamesUpdate: 'update of "searchText"' };
  for (const [name, event] of Object.entries(events)) {
    await run(db, `create trigger "${name}" after ${event} on listings for each row ${action}`);
  }
}

/** Many listings share a year, make, model and variant, so a search reads each such name once. */
async function indexCarsByName(db) {
  await dropTextIndex(db, 'listings', ['searchText', 'registration', 'vin']);
  await createTextIndex(db, 'listings', ['registration', 'vin']);
  await createIndex(db, 'listingsByCarName', 'listings', [
    'searchText',
    'createdAt',
    'id',
    'status',
    'expiresAt',
  ]);
  await createTable(db, 'carNames', { searchText: 'text not null primary key' });
  await run(db, 'insert into "carNames" select distinct "searchText" from listings');
  await createTextIndex(db, 'carNames', ['searchText']);
  await keepCarNames(db);
}

/** With its listing's `createdAt`, a seller can be looked for newest first in one index. */
async function indexSellersByAge(db) {
  // Building the text index again is far quicker than updating it for every row.
  await dropTextIndex(db, 'sellerContacts', ['name', 'phone']);
  await addColumns(db, 'sellerContacts', { draftedAt: 'bigint not null default 0' });
  await run(
    db,
    `update "sellerContacts" set "draftedAt" = l."createdAt" from listings l where l.id = "listingId"`,
  );
  await createTextIndex(db, 'sellerContacts', ['name', 'phone']);
  await createIndex(db, 'sellersByAge', 'sellerContacts', [
    'draftedAt',
    'listingId',
    'name',
    'phone',
  ]);
}

/** Each car's time to publish is written down, so that the report need not look up its first text. */
async function storeTimesToPublish(db) {
  await createTable(db, 'timesToPublish', {
    publishedAt: 'bigint not null',
    ms: 'bigint not null',
  });
  const firstTextIn = (table) => `(select "textedAt" from "${table}"
    where "listingId" = l.id and "textedAt" is not null and l."relistedFromId" is null limit 1)`;
  await run(
    db,
    `insert into "timesToPublish"
     select "publishedAt", "publishedAt" - coalesce(${firstTextIn('cars')}, ${firstTextIn('erasedCars')}, "createdAt")
     from listings l where "publishedAt" is not null`,
  );
  await createIndex(db, 'timesByPublish', 'timesToPublish', ['publishedAt', 'ms']);
  await db.schema.dropIndex('erasedCarsFirstTexts').execute();
  await db.schema.alterTable('erasedCars').dropColumn('listingId').execute();
}

/** In the order of the report's groups, so that it sorts nothing. */
async function indexPublishedByKind(db) {
  await db.schema.dropIndex('publishedListings').execute();
  await createIndex(
    db,
    'publishedListings',
    'listings',
    ['state', 'bodyType', 'publishedAt', 'lastOfferNumber'],
    { where: '"publishedAt" is not null' },
  );
}

export async function up(db) {
  await indexCarsByName(db);
  await indexSellersByAge(db);
  await storeTimesToPublish(db);
  await indexPublishedByKind(db);
}
