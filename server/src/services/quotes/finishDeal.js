// Staff record how a deal ended: the car changed hands, or it fell through.
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import { Refusal, requireSeen } from '../../utils/errors.js';
import { lockListing, settleRequests } from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';

async function lockStandingDeal(tx, listingId) {
  const listing = await lockListing(tx, listingId);
  const deal = await Deal.findOfListing(tx.db, listingId);
  if (!deal) throw new Refusal('wrong_status', 'This listing has no deal');
  if (deal.fellThroughAt) throw new Refusal('wrong_status', 'This deal has fallen through');
  return { listing, deal };
}

export const recordFallThrough = (context, member, listingId, { reason, isCompleted }) =>
  context.transact(async (tx) => {
    const { listing, deal } = await lockStandingDeal(tx, listingId);
    const { dealershipId } = deal;
    requireSeen(
      isCompleted,
      Boolean(deal.completedAt),
      'This deal has since been marked Completed',
    );
    await Deal.update(tx.db, deal.id, { fellThroughAt: tx.clock.now(), fellThroughReason: reason });
    await Listing.update(tx.db, listingId, { unsoldAt: tx.clock.now() });
    await recordEvent(tx, member, 'fell_through', { listingId, dealershipId, reason });
    await settleRequests(tx, { listingId, kind: 'problem' }, 'fell_through');
    await tx.sellerNews.tellSeller(tx, listing);
    await announceToDealerships(tx, 'deal_fell_through', listing, [dealershipId]);
  });

/** Staff learn that the car changed hands, and the dealership has not said so or no longer can. */
export const recordHandover = (context, member, listingId) =>
  context.transact(async (tx) => {
    const { deal } = await lockStandingDeal(tx, listingId);
    if (deal.completedAt) return;
    const { dealershipId } = deal;
    await Deal.update(tx.db, deal.id, { completedAt: tx.clock.now() });
    await recordEvent(tx, member, 'completed', { listingId, dealershipId });
    tx.signal({ topic: 'listing', listingId, dealershipId });
  });
