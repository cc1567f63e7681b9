// Members who have asked for their account to be deleted.
import { sql } from 'kysely';

const MOST_LISTED = 100;

const asking = (db) => db.selectFrom('members as m').where(sql`m."deletionAskedAt" is not null`);

/** The oldest first. */
export const list = (db) =>
  asking(db)
    .leftJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .selectAll('m')
    .select(['d.name as dealershipName', 'd.status as dealershipStatus'])
    .orderBy('m.deletionAskedAt')
    .limit(MOST_LISTED)
    .execute();

export const count = async (db) =>
  (
    await asking(db)
      .select(sql`count(*)`.as('count'))
      .executeTakeFirst()
  ).count;
