// One-time codes for invitations, password resets and the first admin, known by their hashes.

export const insert = (db, values) => db.insertInto('accessCodes').values(values).execute();

/** Uses a code up, and gives it if it was still good. */
export const take = (db, codeHash, now) =>
  db
    .deleteFrom('accessCodes')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
