// Emails that asked for a password reset, whether or not they have an account.

export const insert = (db, email) =>
  db
    .insertInto('resetRequests')
    .values({ email })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const listSome = (db, limit) =>
  db.selectFrom('resetRequests').select('email').limit(limit).execute();

/** Resolves to the request, unless another process took it first. */
export const take = (db, email) =>
  db.deleteFrom('resetRequests').where('email', '=', email).returningAll().executeTakeFirst();
