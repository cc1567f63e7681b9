// One member's copy of an announcement. `mailDueAt` is set until it is picked up or mailed.
import { sql } from 'kysely';

const AWAITS_MAIL = sql`"mailDueAt" is not null`;

/** The audience is the active members of active `dealershipIds`, or `memberIds`, or else staff. */
export function insertForAudience(db, { sequence, mailDueAt }, { dealershipIds, memberIds }) {
  const dueIfWanted = sql`case when m."notificationsEnabled" = 1 then cast(${mailDueAt} as bigint) end`;
  const members = db
    .selectFrom('members as m')
    .select(['m.id', sql.lit(sequence).as('sequence'), dueIfWanted.as('mailDueAt')])
    .where('m.status', '=', 'active');
  const dealers = members
    .innerJoin('dealerships as d', 'd.id', 'm.dealershipId')
    .where('d.status', '=', 'active');
  const audience =
    (dealershipIds && dealers.where('d.id', 'in', dealershipIds)) ??
    (memberIds && dealers.where('m.id', 'in', memberIds)) ??
    members.where('m.dealershipId', 'is', null);
  return db
    .insertInto('notifications')
    .columns(['memberId', 'sequence', 'mailDueAt'])
    .expression(audience)
    .execute();
}

/** These members' screens still hear of the announcement, but nothing alerts them. */
export const silence = (db, sequence, memberIds) =>
  db
    .updateTable('notifications')
    .set({ isSilent: 1, mailDueAt: null })
    .where('sequence', '=', sequence)
    .where('memberId', 'in', memberIds)
    .execute();

export const listBetween = (db, after, through) =>
  db
    .selectFrom('notifications')
    .select(['memberId', 'sequence', 'isSilent'])
    .where('sequence', '>', after)
    .where('sequence', '<=', through)
    .orderBy('sequence')
    .execute();

/** The latest `limit` announcements to a member within a range, oldest first. */
export async function listLatest(db, memberId, { after, through, limit }) {
  // One look-up per announcement. As a join it could read every member's notifications.
  const own = db
    .selectFrom('notifications as n')
    .select('n.isSilent')
    .whereRef('n.sequence', '=', 'a.sequence')
    .where('n.memberId', '=', memberId);
  const latest = await db
    .selectFrom('announcements as a')
    .selectAll()
    .select(own.as('isSilent'))
    .where('a.sequence', '>', after)
    .where('a.sequence', '<=', through)
    .where(own, 'is not', null)
    .orderBy('a.sequence', 'desc')
    .limit(limit)
    .execute();
  return latest.reverse();
}

/** Settles those with the given `sequences`, or else those in the range. */
export const markPickedUp = (db, memberIds, { sequences, after, through }) =>
  db
    .updateTable('notifications')
    .set({ mailDueAt: null })
    .where('memberId', 'in', memberIds)
    .where((is) =>
      sequences ? is('sequence', 'in', sequences) : is.between('sequence', after + 1, through),
    )
    .where(AWAITS_MAIL)
    .execute();

/** The members of the `limit` notifications that have waited longest for their mail. */
export async function listMembersDueMail(db, now, limit) {
  const due = await db
    .selectFrom('notifications')
    .select('memberId')
    .where(AWAITS_MAIL)
    .where('mailDueAt', '<=', now)
    .orderBy('mailDueAt')
    .limit(limit)
    .execute();
  return [...new Set(due.map(({ memberId }) => memberId))];
}

/** Oldest first, each with the seller's choice that waits on its listing, if one does. */
export const listDueMail = (db, memberId, now) =>
  db
    .selectFrom('notifications as n')
    .innerJoin('announcements as a', 'a.sequence', 'n.sequence')
    .innerJoin('listings as l', 'l.id', 'a.listingId')
    .selectAll('a')
    .select('l.choiceAt')
    .where('n.memberId', '=', memberId)
    .where(AWAITS_MAIL)
    .where('n.mailDueAt', '<=', now)
    .orderBy('n.sequence')
    .execute();

/** Moves the mail of those that still await it to `mailDueAt`, or settles it with null. */
export async function setMailDue(db, memberId, notifications, mailDueAt) {
  if (!notifications.length) return;
  const sequences = notifications.map(({ sequence }) => sequence);
  await db
    .updateTable('notifications')
    .set({ mailDueAt })
    .where('memberId', '=', memberId)
    .where('sequence', 'in', sequences)
    .where(AWAITS_MAIL)
    .execute();
}
