// What keeps listings and deals from stalling: unsold cars, reminders and what staff set aside.
import { sql } from 'kysely';
import { addColumns, createIndex, createTable } from '../schema.js';

const DAY = 86_400_000;
const UNFINISHED = '"completedAt" is null and "fellThroughAt" is null';

/** Cars that went unsold in the last fortnight of trade are still worth a call. Older ones are not. */
async function markRecentUnsold(db) {
  const { latest } = await db
    .selectFrom('listings')
    .select(sql`max("endedAt")`.as('latest'))
    .executeTakeFirst();
  if (!latest) return;
  const since = latest - 14 * DAY;
  const isNotRelisted = sql`not exists (select 1 from listings r where r."relistedFromId" = listings.id)`;
  await sql`update listings set "unsoldAt" = "endedAt"
    where status = 'expired' and "endedAt" >= ${since} and ${isNotRelisted}`.execute(db);
  await sql`update listings
    set "unsoldAt" = (select "fellThroughAt" from deals where "listingId" = listings.id)
    where id in (select "listingId" from deals where "fellThroughAt" >= ${since})
    and ${isNotRelisted}`.execute(db);
}

export async function up(db) {
  await addColumns(db, 'listings', {
    // Set from an expiry or a fall-through until the car is relisted or set aside.
    unsoldAt: 'bigint',
    withdrawnToCorrect: 'smallint not null default 0',
    // The listing's reach as JSON, written when its routings are forgotten.
    finalReach: 'text',
  });
  await markRecentUnsold(db);
  await createIndex(db, 'unsoldListings', 'listings', ['unsoldAt', 'id', 'vin'], {
    where: '"unsoldAt" is not null',
  });
  // These indexes hold every column that Needs attention reads, or SQLite would pass them over.
  await createIndex(
    db,
    'openListingsByWindow',
    'listings',
    ['status', 'closesAt', 'publishedAt', 'quoteCount', 'choiceAt', 'expiresAt', 'id'],
    { where: `status = 'open'` },
  );

  await addColumns(db, 'deals', { remindAt: 'bigint' });
  await sql
    .raw(`update deals set "remindAt" = "acceptedAt" + ${DAY} where ${UNFINISHED}`)
    .execute(db);
  await createIndex(db, 'dealsToRemind', 'deals', ['remindAt'], {
    where: '"remindAt" is not null',
  });
  await createIndex(
    db,
    'unfinishedDealsByAge',
    'deals',
    ['acceptedAt', 'listingId', 'dealershipId', 'completedAt', 'fellThroughAt'],
    { where: UNFINISHED },
  );
  await db.schema.dropIndex('unfinishedDeals').execute();
  await createIndex(
    db,
    'unfinishedDeals',
    'deals',
    ['dealershipId', 'listingId', 'acceptedAt', 'completedAt', 'fellThroughAt'],
    { where: UNFINISHED },
  );

  await createTable(
    db,
    'setAside',
    {
      listingId: 'uuid not null references listings',
      reason: 'text not null',
      at: 'bigint not null',
      until: 'bigint',
    },
    ['primary key ("listingId", reason)'],
  );
}
