// The people who sign in: a dealership's owners and managers, and the operator's staff.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

export const insert = (db, values) =>
  db
    .insertInto('members')
    .values({ id: newId(), status: 'pending', ...values })
    .returningAll()
    .executeTakeFirst();

export const find = (db, id) =>
  db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst();

export const findActiveByEmail = (db, email) =>
  db
    .selectFrom('members as m')
    .innerJoin('authUsers as a', 'a.id', 'm.authUserId')
    .selectAll('m')
    .select('a.passwordHash')
    .where('m.email', '=', email)
    .where('m.status', '=', sql.lit('active'))
    .executeTakeFirst();

export const hasStaff = async (db) =>
  Boolean(
    await db
      .selectFrom('members')
      .select('id')
      .where('dealershipId', 'is', null)
      .executeTakeFirst(),
  );

export const listOfDealership = (db, dealershipId) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('dealershipId', '=', dealershipId)
    .orderBy('id')
    .execute();

export async function activate(db, id, passwordHash) {
  const authUserId = newId();
  await db.insertInto('authUsers').values({ id: authUserId, passwordHash }).execute();
  await db
    .updateTable('members')
    .set({ status: 'active', authUserId })
    .where('id', '=', id)
    .execute();
}
