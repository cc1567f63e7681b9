// Adds to a listing's history or, for an event that belongs to no listing, to the audit trail.
import * as Event from '../models/Event.js';

/** `actor` is null for the server itself. The screens that show its subject are refreshed. */
export async function recordEvent(tx, actor, kind, { listingId, dealershipId, ...details }) {
  await Event.insert(tx.db, {
    kind,
    listingId,
    dealershipId,
    actorId: actor?.id,
    actorName: actor?.displayName,
    details,
    at: tx.clock.now(),
  });
  tx.signal(listingId ? { topic: 'listing', listingId } : { topic: 'members', dealershipId });
}

/** The fields of `values` that differ from `before`, as `{ field, from, to }`. */
export const changesBetween = (before, values) =>
  Object.entries(values)
    .map(([field, to]) => ({ field, from: before?.[field] ?? null, to }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
