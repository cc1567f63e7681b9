// Adds to the history of a listing or a dealership.
import * as Event from '../models/Event.js';

/** `actor` is null for the server itself. A listing's event also refreshes staff's screens. */
export async function recordEvent(tx, actor, kind, { listingId, dealershipId, ...details }) {
  await Event.insert(tx.db, {
    kind,
    listingId,
    dealershipId,
    actorId: actor?.id,
    details,
    at: tx.clock.now(),
  });
  if (listingId) tx.signal({ topic: 'listing', listingId });
}

/** The fields of `values` that differ from `before`, as `{ field, from, to }`. */
export const changesBetween = (before, values) =>
  Object.entries(values)
    .map(([field, to]) => ({ field, from: before?.[field] ?? null, to }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
