// A member reads a listing, passes on it or takes the pass back. Each gives the new badge.
import * as ListingRead from '../../models/ListingRead.js';
import { countBadge, requireRouted } from './dealerViews.js';

/** Marks the listing read. `isPassed`, when given, also passes on it or undoes that. */
export async function markListing(context, member, listingId, isPassed) {
  await requireRouted(context, member, listingId);
  const readAt = context.clock.now();
  const pass = isPassed === undefined ? {} : { passedAt: isPassed ? readAt : null };
  await ListingRead.save(context.db, { memberId: member.id, listingId, readAt, ...pass });
  context.signals.emit({ topic: 'read', listingId, memberId: member.id });
  return countBadge(context, member);
}
