// Signed-in devices, each known by the hash of its token.
import { compileOnce } from '../db/compileOnce.js';

export const insert = (db, values) => db.insertInto('sessions').values(values).execute();

const selectMember = compileOnce((db, { tokenHash }) =>
  db
    .selectFrom('sessions as s')
    .innerJoin('members as m', 'm.id', 's.memberId')
    .leftJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .select(['m.id', 'm.role', 'm.status', 'm.dealershipId', 'm.displayName'])
    .select(['s.tokenHash', 'd.status as dealershipStatus'])
    .where('s.tokenHash', '=', tokenHash),
);

export const findMember = async (db, tokenHash) => (await selectMember(db, { tokenHash }))[0];

export const remove = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const removeOfDealership = (db, dealershipId) =>
  db
    .deleteFrom('sessions')
    .where(
      'memberId',
      'in',
      db.selectFrom('members').select('id').where('dealershipId', '=', dealershipId),
    )
    .execute();
