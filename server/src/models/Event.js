// The record of who did what, and when. Rows are only ever added.
import { v7 as newId } from 'uuid';

export const insert = (db, { details = {}, ...values }) =>
  db
    .insertInto('events')
    .values({ id: newId(), details: JSON.stringify(details), ...values })
    .execute();

export async function listOfListing(db, listingId) {
  const events = await db
    .selectFrom('events as e')
    .leftJoin('members as m', 'm.id', 'e.actorId')
    .leftJoin('dealerships as d', 'd.id', 'e.dealershipId')
    .select(['e.id', 'e.kind', 'e.at', 'e.details', 'm.displayName as actorName'])
    .select(['d.name as dealershipName', 'd.status as dealershipStatus'])
    .where('e.listingId', '=', listingId)
    .execute();
  return events.map(({ details, ...event }) => ({ ...JSON.parse(details), ...event }));
}
