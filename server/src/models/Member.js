// The people who sign in: a dealership's owners and managers, and the operator's staff.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import * as Counter from './Counter.js';
import { fetchPage } from './paging.js';

/** Holds the lock on all accounts and their codes until the transaction ends. */
export const lockAll = (db) => Counter.advance(db, 'accounts');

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

export const listByIds = async (db, ids) =>
  ids.length ? db.selectFrom('members').selectAll().where('id', 'in', ids).execute() : [];

// Conditions on the member `m` and the dealership `d`, in the words of their partial indexes.
const IS_PENDING_OWNER = sql`m.status = 'pending' and m.role = 'owner'`;
const HAS_JOINED_ELSEWHERE = sql`exists (
  select 1 from members other left join dealerships theirs on theirs.id = other."dealershipId"
  where other.email = m.email and other.status = 'active' and coalesce(theirs.status, '') <> 'closed')`;
export const NOBODY_HAS_JOINED = sql`not exists (
  select 1 from members joined where joined."dealershipId" = d.id and joined."hasJoined" = 1)`;

/** These members, each with what decides whether their invitation can still be accepted. */
export const listInvited = async (db, ids) =>
  ids.length
    ? withDealership(db)
        .select(HAS_JOINED_ELSEWHERE.as('hasJoinedElsewhere'))
        .select(sql`exists (select 1 from "accessCodes" where "memberId" = m.id)`.as('hasCode'))
        .where('m.id', 'in', ids)
        .execute()
    : [];

export const findInvitedOwner = (db, email) =>
  withDealership(db)
    .where('m.email', '=', email)
    .where(IS_PENDING_OWNER)
    .where('d.status', '<>', 'closed')
    .executeTakeFirst();

/** The invited owners of active dealerships where nobody has ever signed in. */
const awaitedOwners = (db) =>
  withDealership(db)
    .where(IS_PENDING_OWNER)
    .where('d.status', '=', 'active')
    .where(NOBODY_HAS_JOINED)
    .where(sql`not ${HAS_JOINED_ELSEWHERE}`);

export const listAwaitedOwners = (db, ids) =>
  awaitedOwners(db)
    .$if(Boolean(ids), (all) => all.where('m.id', 'in', ids))
    .orderBy('d.sortName')
    .execute();

export async function countAwaitedOwners(db) {
  const counted = awaitedOwners(db).clearSelect().select(db.fn.countAll().as('count'));
  return (await counted.executeTakeFirst()).count;
}

export const hasStaff = async (db) => Boolean(await teamOf(db, null).limit(1).executeTakeFirst());

export const listActiveAdmins = (db) =>
  teamOf(db, null).where('m.status', '=', 'active').where('m.role', '=', 'admin').execute();

export const listOfDealership = (db, dealershipId) =>
  teamOf(db, dealershipId).orderBy('m.id').execute();

const ASKED_FOR_DELETION = sql`m."deletionAskedAt" is not null`;

export const listAskingForDeletion = (db, limit) =>
  withDealership(db).where(ASKED_FOR_DELETION).orderBy('m.deletionAskedAt').limit(limit).execute();

export async function countAskingForDeletion(db) {
  const counted = db.selectFrom('members as m').select(db.fn.countAll().as('count'));
  return (await counted.where(ASKED_FOR_DELETION).executeTakeFirst()).count;
}

// Far past any real time, so that one number sorts removed members after the rest.
const REMOVED_LAST = sql`(m."createdAt" + case when m.status = 'removed' then 100000000000000 else 0 end)`;

export const listPage = (db, dealershipId, cursor) =>
  fetchPage(teamOf(db, dealershipId), { by: REMOVED_LAST, key: 'm.id', direction: 'asc' }, cursor);

export async function activate(db, id, passwordHash) {
  const authUserId = newId();
  await db.insertInto('authUsers').values({ id: authUserId, passwordHash }).execute();
  await update(db, id, { status: 'active', authUserId, hasJoined: 1 });
}

export const setPasswordHash = (db, { authUserId }, passwordHash) =>
  db.updateTable('authUsers').set({ passwordHash }).where('id', '=', authUserId).execute();

/** The row stays, so that history keeps the name. The password does not. */
export async function deactivate(db, { id, authUserId }) {
  const member = await update(db, id, { status: 'removed', authUserId: null });
  await db.deleteFrom('authUsers').where('id', '=', authUserId).execute();
  return member;
}
