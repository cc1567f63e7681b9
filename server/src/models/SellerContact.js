// The seller behind a listing.

export const find = (db, listingId) =>
  db
    .selectFrom('sellerContacts')
    .select(['name', 'phone', 'suburb'])
    .where('listingId', '=', listingId)
    .executeTakeFirst();

export const save = (db, listingId, values) =>
  db
    .insertInto('sellerContacts')
    .values({ listingId, ...values })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet(values))
    .execute();
