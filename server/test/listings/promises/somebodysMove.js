// It is always somebody's move: whatever is unfinished is on a clock, or in a queue of staff's.
// The times are written out again here, so that this does not just repeat the server's rules.
import assert from 'node:assert/strict';
import { DAY } from '@dealer-car-buying/rules/durations';

const since = (time, { now }) => Date.parse(now) - Date.parse(time);

/** Whose move it is without staff being called in; nothing if it has stalled. */
function moverOf(listing, thread) {
  const { status, deal, createdAt, publishedAt, closesAt, quoteCount } = listing;
  if (listing.requests.some(({ resolvedAt }) => !resolvedAt)) return null;
  if (status === 'withdrawn' || listing.relistedAsId) return 'nobody: it is over';
  if (status === 'draft' || status === 'verified')
    return since(createdAt, listing) < DAY && 'whoever is drafting it';
  if (status === 'open') {
    if (listing.choice) return thread.needsStaff && 'Intake';
    const gone = since(publishedAt, listing) / (Date.parse(closesAt) - Date.parse(publishedAt));
    return quoteCount ? gone < 0.75 && 'the seller' : gone < 0.5 && 'dealers';
  }
  if (!deal || deal.fellThroughAt) return null;
  if (deal.completedAt) return 'nobody: it is sold';
  return (
    deal.dealershipStatus === 'active' && since(deal.acceptedAt, listing) < 3 * DAY && 'the winner'
  );
}

const isSetAside = (listing) =>
  listing.timeline.some(
    ({ kind, attention, at }) =>
      kind === 'set_aside' && (attention === 'unsold' || since(at, listing) < 3 * DAY),
  );

/** `queued` is every row of Needs attention. A listing is there if, and only if, it has stalled. */
export function assertSomebodysMove(listing, thread, queued) {
  const mover = moverOf(listing, thread);
  const row = queued.find(({ id }) => id === listing.id);
  if (mover) assert.equal(row?.attention, undefined, `staff are called in on a move of ${mover}`);
  else
    assert.ok(row || isSetAside(listing), `a listing that is ${listing.status} has stalled unseen`);
}
