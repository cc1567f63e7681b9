// What keeps lists and searches quick once there are hundreds of thousands of listings.
import { sql } from 'kysely';
import { createIndex } from '../schema.js';
import { createTextIndex } from '../textIndex.js';

const UNFINISHED = '"completedAt" is null and "fellThroughAt" is null';

export async function up(db) {
  await createTextIndex(db, 'listings', ['searchText', 'registration', 'vin']);
  await createTextIndex(db, 'sellerContacts', ['name', 'phone']);
  await createTextIndex(db, 'threads', ['searchText', 'phone']);

  const threadCount = db.selectFrom('threads').select(sql`count(*)`.as('count'));
  await db.insertInto('counters').values({ name: 'threads', value: threadCount }).execute();

  await createIndex(db, 'unfinishedDeals', 'deals', ['dealershipId', 'listingId'], {
    where: UNFINISHED,
  });
  await createIndex(db, 'inactiveDealerships', 'dealerships', ['id'], {
    where: `status <> 'active'`,
  });

  // The order of Deal Done, in the model's words.
  await sql
    .raw(
      `create index "dealsToDoFirst" on deals
       ("dealershipId", ("acceptedAt" + case when (${UNFINISHED}) then 100000000000000 else 0 end), "listingId")`,
    )
    .execute(db);

  // Set on a listing that has ended, until a job has cleared its routings' `waiting`.
  await db.schema
    .alterTable('listings')
    .addColumn('leavingNew', 'smallint', (column) => column.notNull().defaultTo(0))
    .execute();
  await createIndex(db, 'listingsLeavingNew', 'listings', ['id'], { where: '"leavingNew" = 1' });
}
