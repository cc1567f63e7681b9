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

/** Whom the live links that a member issued are for, but for the member's own. */
export const listIssuedBy = (db, issuerId, now) =>
  db
    .selectFrom('accessCodes as c')
    .innerJoin('members as m', 'm.id', 'c.memberId')
    .leftJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .select(['c.purpose', 'm.id', 'm.email', 'd.name as dealershipName'])
    .distinct()
    .where('c.issuedById', '=', issuerId)
    .where('c.memberId', '<>', issuerId)
    .where('c.expiresAt', '>', now)
    .orderBy('m.id')
    .execute();

const removeWhere = (column, operator) => (db, value) =>
  db.deleteFrom('accessCodes').where(column, operator, value).execute();

export const removeOfMember = removeWhere('memberId', '=');

export const removeIssuedBy = removeWhere('issuedById', '=');

export const removeOfPurpose = removeWhere('purpose', '=');

export const removeExpired = removeWhere('expiresAt', '<=');
