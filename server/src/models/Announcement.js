// Announcements, and the notification of each that every member of its audience gets.
import { sql } from 'kysely';

/**
 * Takes the next sequence number and holds its lock until the transaction ends. So announcements
 * commit in the order of their numbers, and a stream that resumes after one misses none.
 */
export async function takeSequence(db) {
  const { value } = await db
    .updateTable('counters')
    .set({ value: sql`value + 1` })
    .where('name', '=', 'announcements')
    .returning('value')
    .executeTakeFirst();
  return value;
}

/** The audience is the active members of those `dealershipIds` that are active, or staff for null. */
export async function insert(db, announcement, dealershipIds) {
  const sequence = await takeSequence(db);
  await db
    .insertInto('announcements')
    .values({ sequence, ...announcement })
    .execute();
  const members = db
    .selectFrom('members as m')
    .select(['m.id', sql.lit(sequence).as('sequence')])
    .where('m.status', '=', 'active');
  const audience = dealershipIds
    ? members
        .innerJoin('dealerships as d', 'd.id', 'm.dealershipId')
        .where('d.id', 'in', dealershipIds)
        .where('d.status', '=', 'active')
    : members.where('m.dealershipId', 'is', null);
  await db
    .insertInto('notifications')
    .columns(['memberId', 'sequence'])
    .expression(audience)
    .execute();
}
