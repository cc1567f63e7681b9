// Signed-in devices, each known by the hash of its token, and each with at most one push token.
import { compileOnce } from '../tuning/compileOnce.js';
import { MARKET_VERSION } from './Badge.js';

export const insert = (db, values) => db.insertInto('sessions').values(values).execute();

const signedInMembers = (db) =>
  db
    .selectFrom('sessions as s')
    .innerJoin('members as m', 'm.id', 's.memberId')
    .leftJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .select(['m.id', 'm.role', 'm.status', 'm.dealershipId', 'm.displayName'])
    .select(['m.notificationsEnabled', 's.tokenHash', 'd.status as dealershipStatus'])
    .select(['m.filter', 'm.quoteLimit', 's.pushToken', 's.usedAt'])
    .select(['d.badgeVersion', MARKET_VERSION.as('marketVersion')]);

const selectMember = compileOnce((db, { tokenHash }) =>
  signedInMembers(db).where('s.tokenHash', '=', tokenHash),
);

export const findMember = async (db, tokenHash) => (await selectMember(db, { tokenHash }))[0];

export const noteUse = (db, tokenHash, usedAt) =>
  db.updateTable('sessions').set({ usedAt }).where('tokenHash', '=', tokenHash).execute();

export const listMembers = (db, tokenHashes) =>
  signedInMembers(db).where('s.tokenHash', 'in', tokenHashes).execute();

export const listHolders = async (db, pushTokens) =>
  pushTokens.length
    ? db.selectFrom('sessions').selectAll().where('pushToken', 'in', pushTokens).execute()
    : [];

export async function movePushToken(db, pushToken, tokenHash) {
  const sessions = db.updateTable('sessions');
  await sessions.set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
  await sessions.set({ pushToken }).where('tokenHash', '=', tokenHash).execute();
}

export const remove = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const removeOfMember = (db, memberId, keptTokenHash = '') =>
  db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '<>', keptTokenHash)
    .execute();

export const removeOfDealership = (db, dealershipId) =>
  db
    .deleteFrom('sessions')
    .where(
      'memberId',
      'in',
      db.selectFrom('members').select('id').where('dealershipId', '=', dealershipId),
    )
    .execute();

/** Removes dealers' and staff's sessions, each by their own time. */
export function removeUnusedSince(db, { dealer, staff }) {
  const staffIds = db.selectFrom('members').select('id').where('dealershipId', 'is', null);
  return db
    .deleteFrom('sessions')
    .where('usedAt', '<=', staff)
    .where((eb) => eb.or([eb('usedAt', '<=', dealer), eb('memberId', 'in', staffIds)]))
    .execute();
}
