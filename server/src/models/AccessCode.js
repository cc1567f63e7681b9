// One-time codes for invitations, password resets and the first admin, known by their hashes.
// Removing a code also removes its unsent mail.

export const insert = (db, values) => db.insertInto('accessCodes').values(values).execute();

export const findLive = (db, codeHash, now) =>
  db
    .selectFrom('accessCodes')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

const removeWhere = (column, operator) => (db, value) =>
  db.deleteFrom('accessCodes').where(column, operator, value).execute();

export const removeOfMember = removeWhere('memberId', '=');

export const removeIssuedBy = removeWhere('issuedById', '=');

export const removeOfPurpose = removeWhere('purpose', '=');

export const removeExpired = removeWhere('expiresAt', '<=');
