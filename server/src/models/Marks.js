// What a dealership puts on a car for itself: its star and its notes.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

/** Adds the viewer's read and pass, and their dealership's star and notes, to the listing `l`. */
export function withMarks(query, { memberId, dealershipId }) {
  const notes = sql`from "listingNotes" where "listingId" = l.id and "dealershipId" = ${dealershipId}`;
  return query
    .leftJoin('listingReads as seen', (join) =>
      join.onRef('seen.listingId', '=', 'l.id').on('seen.memberId', '=', memberId),
    )
    .leftJoin('stars as star', (join) =>
      join.onRef('star.listingId', '=', 'l.id').on('star.dealershipId', '=', dealershipId),
    )
    .select(['seen.readAt', 'seen.passedAt', 'star.listingId as starredId'])
    .select(sql`(select body ${notes} order by id desc limit 1)`.as('note'))
    .select(sql`(select count(*) ${notes})`.as('noteCount'));
}

export const addStar = (db, star) =>
  db
    .insertInto('stars')
    .values(star)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const removeStar = (db, star) =>
  db
    .deleteFrom('stars')
    .where((eb) => eb.and(star))
    .execute();

export async function listStarringDealershipIds(db, listingId) {
  const stars = await db
    .selectFrom('stars')
    .selectAll()
    .where('listingId', '=', listingId)
    .execute();
  return stars.map(({ dealershipId }) => dealershipId);
}

export const addNote = (db, values) =>
  db
    .insertInto('listingNotes')
    .values({ id: newId(), ...values })
    .execute();

/** Oldest first. */
export const listNotes = (db, { listingId, dealershipId }) =>
  db
    .selectFrom('listingNotes')
    .selectAll()
    .where('listingId', '=', listingId)
    .where('dealershipId', '=', dealershipId)
    .orderBy('id')
    .execute();

export const removeNote = (db, { id, listingId, dealershipId }) =>
  db
    .deleteFrom('listingNotes')
    .where((eb) => eb.and({ id, listingId, dealershipId }))
    .execute();
