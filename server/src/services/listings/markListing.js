// A member reads a listing, passes on it or takes the pass back. Each gives the new badge.
import * as Dealership from '../../models/Dealership.js';
import * as ListingRead from '../../models/ListingRead.js';
import { countBadge } from './badge.js';
import { requireRouted } from './routing.js';

/** Marks the listing read. `isPassed`, when given, also passes on it or undoes that. */
export async function markListing(context, member, listingId, isPassed) {
  await requireRouted(context, member, listingId);
  const readAt = context.clock.now();
  const pass = isPassed === undefined ? {} : { passedAt: isPassed ? readAt : null };
  await context.transact(async (tx) => {
    const saved = await ListingRead.save(tx.db, {
      memberId: member.id,
      listingId,
      readAt,
      ...pass,
    });
    // The lock advances the dealership's version, which voids the badge that a process remembers.
    if (saved) await Dealership.lock(tx.db, member.dealershipId);
    tx.signal({ topic: 'read', listingId, memberId: member.id });
  });
  return countBadge(context, member);
}
