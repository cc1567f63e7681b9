// Which listings each member has opened, and which of those they passed on.

/** Keeps the first `readAt`. `passedAt` changes only when it is given. Resolves to any row written. */
export const save = (db, { memberId, listingId, readAt, passedAt }) =>
  db
    .insertInto('listingReads')
    .values({ memberId, listingId, readAt, passedAt })
    .onConflict((conflict) => {
      const sameRead = conflict.columns(['memberId', 'listingId']);
      return passedAt === undefined ? sameRead.doNothing() : sameRead.doUpdateSet({ passedAt });
    })
    .returning('listingId')
    .executeTakeFirst();

export const removeOfListing = (db, listingId) =>
  db.deleteFrom('listingReads').where('listingId', '=', listingId).execute();
