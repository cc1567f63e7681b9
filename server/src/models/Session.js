// Signed-in devices, each known by the hash of its token, and each with at most one push token.
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { MARKET_VERSION } from './Badge.js';

export const insert = (db, values) => db.insertInto('sessions').values(values).execute();

const selectMembers = compileOnce((db, { tokenHashes }) =>
  db
    .selectFrom('sessions as s')
    .innerJoin('members as m', 'm.id', 's.memberId')
    .leftJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .select(['m.id', 'm.role', 'm.status', 'm.dealershipId', 'm.displayName'])
    .select(['m.notificationsEnabled', 's.tokenHash', 'd.status as dealershipStatus'])
    .select(['m.filter', 'm.quoteLimit', 's.pushToken', 's.usedAt'])
    .select(['d.badgeVersion', MARKET_VERSION.as('marketVersion')])
    .where(isAnyOf(db, 's.tokenHash', tokenHashes)),
);

/** The member behind each token's hash, in the same order, or undefined where there is none. */
export async function findMembers(db, tokenHashes) {
  const members = await selectMembers(db, { tokenHashes });
  const byToken = new Map(members.map((member) => [member.tokenHash, member]));
  return tokenHashes.map((tokenHash) => byToken.get(tokenHash));
}

export const findMember = async (db, tokenHash) => (await findMembers(db, [tokenHash]))[0];

export const noteUse = (db, tokenHash, usedAt) =>
  db.updateTable('sessions').set({ usedAt }).where('tokenHash', '=', tokenHash).execute();

const selectHolders = compileOnce((db, { pushTokens }) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where(isAnyOf(db, 'pushToken', pushTokens)),
);

export const listHolders = async (db, pushTokens) =>
  pushTokens.length ? selectHolders(db, { pushTokens }) : [];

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
