// The people who sign in: a dealership's owners and managers, and the operator's staff.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { fetchPage } from './paging.js';

export const insert = (db, values) =>
  db
    .insertInto('members')
    .values({ id: newId(), status: 'pending', ...values })
    .returningAll()
    .executeTakeFirst();

export const update = (db, id, values) =>
  db.updateTable('members').set(values).where('id', '=', id).returningAll().executeTakeFirst();

const withDealership = (db) =>
  db
    .selectFrom('members as m')
    .leftJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .selectAll('m')
    .select(['d.name as dealershipName', 'd.status as dealershipStatus']);

/** A team is a dealership's members, or the staff when `dealershipId` is null. */
const teamOf = (db, dealershipId) =>
  withDealership(db).where('m.dealershipId', dealershipId ? '=' : 'is', dealershipId);

export const find = (db, id) => withDealership(db).where('m.id', '=', id).executeTakeFirst();

export const findActiveByEmail = (db, email) =>
  withDealership(db)
    .innerJoin('authUsers as a', 'a.id', 'm.authUserId')
    .select('a.passwordHash')
    .where('m.email', '=', email)
    .where('m.status', '=', sql.lit('active'))
    .executeTakeFirst();

export const findPending = (db, dealershipId, email) =>
  teamOf(db, dealershipId)
    .where('m.status', '=', 'pending')
    .where('m.email', '=', email)
    .executeTakeFirst();

export const hasStaff = async (db) => Boolean(await teamOf(db, null).limit(1).executeTakeFirst());

export const listActiveAdmins = (db) =>
  teamOf(db, null).where('m.status', '=', 'active').where('m.role', '=', 'admin').execute();

export const listOfDealership = (db, dealershipId) =>
  teamOf(db, dealershipId).orderBy('m.id').execute();

// Far past any real time, so that one number sorts removed members after the rest.
const REMOVED_LAST = sql`(m."createdAt" + case when m.status = 'removed' then 100000000000000 else 0 end)`;

export const listPage = (db, dealershipId, cursor) =>
  fetchPage(teamOf(db, dealershipId), { by: REMOVED_LAST, key: 'm.id', direction: 'asc' }, cursor);

export async function activate(db, id, passwordHash) {
  const authUserId = newId();
  await db.insertInto('authUsers').values({ id: authUserId, passwordHash }).execute();
  await update(db, id, { status: 'active', authUserId });
}

export const setPasswordHash = (db, { authUserId }, passwordHash) =>
  db.updateTable('authUsers').set({ passwordHash }).where('id', '=', authUserId).execute();

/** The row stays, so that history keeps the name. The password does not. */
export async function deactivate(db, { id, authUserId }) {
  const member = await update(db, id, { status: 'removed', authUserId: null });
  await db.deleteFrom('authUsers').where('id', '=', authUserId).execute();
  return member;
}
