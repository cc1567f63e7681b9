// Notifications that wait to be mailed or texted. Each way has a column, `due`, with the time when
// it is to go, which is null once a device has picked it up or that way has dealt with it.
import { sql } from 'kysely';

// In this form the column's partial indexes are used.
const awaits = (due) => sql`${sql.ref(due)} is not null`;

const setDue = (db, due, time) =>
  db
    .updateTable('notifications')
    .set({ [due]: time })
    .where(awaits(due));

/** Settles those with the given `sequences`, or else those in the range. */
export const markPickedUp = (db, due, memberIds, { sequences, after, through }) =>
  setDue(db, due, null)
    .where('memberId', 'in', memberIds)
    .where((is) =>
      sequences ? is('sequence', 'in', sequences) : is.between('sequence', after + 1, through),
    )
    .execute();

/** The members of the `limit` notifications that have waited longest. */
export async function listMembersDue(db, due, now, limit) {
  const rows = await db
    .selectFrom('notifications')
    .select('memberId')
    .where(awaits(due))
    .where(due, '<=', now)
    .orderBy(due)
    .limit(limit)
    .execute();
  return [...new Set(rows.map(({ memberId }) => memberId))];
}

const CAR = [
  'year',
  'make',
  'model',
  'bodyType',
  'odometerKm',
  'askingPrice',
  'latitude',
  'longitude',
];

/** Oldest first, each with its car's facts and the time of any seller's choice that waits on it. */
export const listDue = (db, due, memberId, now) =>
  db
    .selectFrom('notifications as n')
    .innerJoin('announcements as a', 'a.sequence', 'n.sequence')
    .innerJoin('listings as l', 'l.id', 'a.listingId')
    .selectAll('a')
    .select([...CAR, 'choiceAt'].map((column) => `l.${column}`))
    .where('n.memberId', '=', memberId)
    .where(awaits(due))
    .where(due, '<=', now)
    .orderBy('n.sequence')
    .execute();

/** Moves those that still wait to `time`, or settles them with null. */
export async function moveDue(db, due, memberId, notifications, time) {
  if (!notifications.length) return;
  const sequences = notifications.map(({ sequence }) => sequence);
  await setDue(db, due, time)
    .where('memberId', '=', memberId)
    .where('sequence', 'in', sequences)
    .execute();
}

/** Makes all that wait for a member wait until `time` at least. */
export const postpone = (db, due, memberId, time) =>
  setDue(db, due, time).where('memberId', '=', memberId).where(due, '<', time).execute();
