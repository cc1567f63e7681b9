// A listing's postcode and position, from which a dealer's distance to the car is worked out.
import { locate } from '@dealer-car-buying/rules/places';
import { createIndex } from '../schema.js';

const COLUMNS = { postcode: 'text', latitude: 'double precision', longitude: 'double precision' };

export async function up(db) {
  for (const [name, type] of Object.entries(COLUMNS)) {
    await db.schema.alterTable('listings').addColumn(name, type).execute();
  }
  await locateStoredListings(db);
}

export async function locateStoredListings(db) {
  // Without it, each suburb below would read every seller.
  await createIndex(db, 'sellersBySuburb', 'sellerContacts', ['suburb', 'listingId']);
  const stored = await db
    .selectFrom('sellerContacts as seller')
    .innerJoin('listings', 'listings.id', 'seller.listingId')
    .select(['seller.suburb', 'listings.state'])
    .where('seller.suburb', 'is not', null)
    .distinct()
    .execute();
  for (const { suburb, state } of stored) {
    const place = locate({ suburb, state });
    if (!place.postcode) continue;
    await db
      .updateTable('listings')
      .set(place)
      .where(
        'id',
        'in',
        db.selectFrom('sellerContacts').select('listingId').where('suburb', '=', suburb),
      )
      .where('state', state ? '=' : 'is', state)
      .execute();
  }
  await db.schema.dropIndex('sellersBySuburb').execute();
}
