// One member's copy of an announcement. MissedNotification.js has those that wait to be mailed or texted.
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';

const dueIf = (isWanted, time) =>
  sql`case when m."notificationsEnabled" = 1 and ${isWanted} then cast(${time} as bigint) end`;

/** Whether the member's mobile has one of the `choices`. */
const hasChosen = (choices) =>
  sql`exists (select 1 from "memberMobiles" as mobile
    where mobile."memberId" = m.id and mobile.choice in (${sql.join(choices)}))`;

/** The audience is the active members of active `dealershipIds`, or `memberIds`, or else staff. */
export function insertForAudience(db, values, { dealershipIds, memberIds }) {
  const { sequence, mailDueAt, textDueAt, choices } = values;
  const isTexted = textDueAt && choices.length ? hasChosen(choices) : sql`false`;
  const members = db
    .selectFrom('members as m')
    .select([
      'm.id',
      sql`cast(${sequence} as bigint)`.as('sequence'),
      dueIf(sql`true`, mailDueAt).as('mailDueAt'),
      dueIf(isTexted, textDueAt).as('textDueAt'),
    ])
    .where('m.status', '=', 'active');
  const dealers = members
    .innerJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .where('d.status', '=', 'active');
  const audience =
    (dealershipIds && dealers.where(isAnyOf(db, 'd.id', dealershipIds))) ??
    (memberIds && dealers.where('m.id', 'in', memberIds)) ??
    members.where('m.dealershipId', 'is', null);
  return db
    .insertInto('notifications')
    .columns(['memberId', 'sequence', 'mailDueAt', 'textDueAt'])
    .expression(audience)
    .execute();
}

/** These members' screens still hear of the announcement, but nothing alerts them. */
export const silence = (db, sequence, memberIds) =>
  db
    .updateTable('notifications')
    .set({ isSilent: 1, mailDueAt: null, textDueAt: null })
    .where('sequence', '=', sequence)
    .where('memberId', 'in', memberIds)
    .execute();

// Unless a mail or a text awaits it, a device need not say that it has shown a notification.
const NEEDS_RECEIPT = sql`case when coalesce(n."mailDueAt", n."textDueAt") is null then 0 else 1 end`;

export const listBetween = (db, after, through) =>
  db
    .selectFrom('notifications as n')
    .select(['memberId', 'sequence', 'isSilent', NEEDS_RECEIPT.as('needsReceipt')])
    .where('sequence', '>', after)
    .where('sequence', '<=', through)
    .orderBy('sequence')
    .execute();

/** The latest `limit` announcements to a member within a range, newest first. */
export const listLatest = compileOnce((db, { memberId, after, through, limit }) => {
  // One look-up per announcement. As a join it could read every member's notifications.
  const own = db
    .selectFrom('notifications as n')
    .whereRef('n.sequence', '=', 'a.sequence')
    .where('n.memberId', '=', memberId);
  return db
    .selectFrom('announcements as a')
    .selectAll()
    .select(own.select('n.isSilent').as('isSilent'))
    .select(own.select(NEEDS_RECEIPT.as('needsReceipt')).as('needsReceipt'))
    .where('a.sequence', '>', after)
    .where('a.sequence', '<=', through)
    .where(own.select('n.sequence'), 'is not', null)
    .orderBy('a.sequence', 'desc')
    .limit(limit);
});
