// The seller behind a listing.

export const find = (db, listingId) =>
  db
    .selectFrom('sellerContacts')
    .select(['name', 'phone', 'suburb'])
    .where('listingId', '=', listingId)
    .executeTakeFirst();

const draftedAtOf = (db, listingId) =>
  db.selectFrom('listings').select('createdAt').where('id', '=', listingId);

export const save = (db, listingId, values) =>
  db
    .insertInto('sellerContacts')
    .values({ listingId, draftedAt: draftedAtOf(db, listingId), ...values })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet(values))
    .execute();
