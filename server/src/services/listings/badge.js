// The badge: how many open, routed, unquoted listings a member has not read.
import * as DealerListing from '../../models/DealerListing.js';

export const viewerOf = ({ clock }, member) => ({
  memberId: member.id,
  dealershipId: member.dealershipId,
  now: clock.now(),
});

/** Staff have none. */
export async function countBadge(context, member) {
  if (!member.dealershipId) return 0;
  return (await DealerListing.countBadge(context.db, viewerOf(context, member))).badge;
}

/**
 * The badge as it stood when the request's session was read, counted again only if it may differ.
 * Routing or ending a listing advances the market's version, and a quote or a read advances the
 * dealership's. Both come from the database with the session, so this holds across processes.
 */
export async function recallBadge({ db, badges }, member, viewer) {
  const version = `${member.marketVersion} ${member.dealershipVersion}`;
  const known = badges.get(member.id);
  if (known?.version === version && viewer.now < known.dropsAt) return known.badge;
  const { badge, dropsAt } = await DealerListing.countBadge(db, viewer);
  badges.set(member.id, { version, badge, dropsAt: dropsAt ?? Infinity });
  return badge;
}
