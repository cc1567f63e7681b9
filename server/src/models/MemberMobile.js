// A dealer's confirmed mobile, the code on its way to a new one, and the mobiles that said STOP.

const exists = async (query) => Boolean(await query.select('phone').limit(1).executeTakeFirst());

const saveIn = (table) => (db, values) =>
  db
    .insertInto(table)
    .values(values)
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(values))
    .execute();

const removeFrom = (table) => (db, memberId) =>
  db.deleteFrom(table).where('memberId', '=', memberId).execute();

export const find = (db, memberId) =>
  db
    .selectFrom('memberMobiles as mobile')
    .leftJoin('stoppedMobiles as stopped', 'stopped.phone', 'mobile.phone')
    .selectAll('mobile')
    .select('stopped.phone as stoppedPhone')
    .where('mobile.memberId', '=', memberId)
    .executeTakeFirst()
    .then((mobile) => mobile && { ...mobile, isStopped: Boolean(mobile.stoppedPhone) });

export const save = saveIn('memberMobiles');

export const update = (db, memberId, values) =>
  db.updateTable('memberMobiles').set(values).where('memberId', '=', memberId).execute();

export const isConfirmed = (db, phone) =>
  exists(db.selectFrom('memberMobiles').where('phone', '=', phone));

const liveCodes = (db, now) => db.selectFrom('mobileCodes').where('expiresAt', '>', now);

export const findCode = (db, memberId, now) =>
  liveCodes(db, now).selectAll().where('memberId', '=', memberId).executeTakeFirst();

export const hasLiveCode = (db, phone, now) =>
  exists(liveCodes(db, now).where('phone', '=', phone));

export const saveCode = saveIn('mobileCodes');

export const removeCode = removeFrom('mobileCodes');

export const removeExpiredCodes = (db, now) =>
  db.deleteFrom('mobileCodes').where('expiresAt', '<=', now).execute();

/** Forgets a member's mobile, and any that they were confirming. */
export async function remove(db, memberId) {
  await removeFrom('memberMobiles')(db, memberId);
  await removeCode(db, memberId);
}

export const isStopped = (db, phone) =>
  exists(db.selectFrom('stoppedMobiles').where('phone', '=', phone));

/** Resolves to whether that changed anything, as `resume` does. */
export const stop = async (db, phone) =>
  Boolean(
    await db
      .insertInto('stoppedMobiles')
      .values({ phone })
      .onConflict((conflict) => conflict.doNothing())
      .returning('phone')
      .executeTakeFirst(),
  );

export const resume = async (db, phone) =>
  Boolean(
    await db
      .deleteFrom('stoppedMobiles')
      .where('phone', '=', phone)
      .returning('phone')
      .executeTakeFirst(),
  );
