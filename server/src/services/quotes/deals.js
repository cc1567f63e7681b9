// How a deal ends: it is completed, by its dealership or by staff, or it falls through.
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import { lockListing, settleRequests } from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';
import { changesBetween, recordEvent } from '../recordEvent.js';

/** Locks a listing that has a deal, and refuses if that has fallen through. */
async function lockDeal(tx, listingId) {
  const listing = await lockListing(tx, listingId);
  const deal = await Deal.findOfListing(tx.db, listingId);
  if (!deal) throw new Refusal('wrong_status', 'This listing has no deal');
  if (deal.fellThroughAt) throw new Refusal('wrong_status', 'This deal has fallen through');
  return { listing, deal };
}

/** Another dealership's deal does not exist for the member. */
export async function lockOwnDeal(tx, member, dealId) {
  const { listingId } = found(await Deal.findOwn(tx.db, dealId, member.dealershipId), 'Deal');
  return lockDeal(tx, listingId);
}

/** `details` may hold the price paid and the stock number. A second call only corrects those. */
async function markCompleted(tx, member, deal, details = {}) {
  const { id, listingId, dealershipId, completedAt } = deal;
  if (completedAt && !changesBetween(deal, details).length) return;
  await Deal.update(tx.db, id, { ...details, completedAt: completedAt ?? tx.clock.now() });
  if (!completedAt) await recordEvent(tx, member, 'completed', { listingId, dealershipId });
  tx.signal({ topic: 'listing', listingId, dealershipId });
}

/** The dealership marks its deal completed. Resolves to the listing's id. */
export const completeDeal = (context, member, dealId, details) =>
  context.transact(async (tx) => {
    const { deal } = await lockOwnDeal(tx, member, dealId);
    await markCompleted(tx, member, deal, details);
    return deal.listingId;
  });

/** Staff learn that the car changed hands, and the dealership has not said so or no longer can. */
export const recordHandover = (context, member, listingId) =>
  context.transact(async (tx) => {
    const { deal } = await lockDeal(tx, listingId);
    await markCompleted(tx, member, deal);
  });

/** `isCompleted` is whether staff saw the deal as completed. */
export const recordFallThrough = (context, member, listingId, { reason, isCompleted }) =>
  context.transact(async (tx) => {
    const { listing, deal } = await lockDeal(tx, listingId);
    const { dealershipId, completedAt } = deal;
    requireSeen(isCompleted, Boolean(completedAt), 'This deal has since been marked Completed');
    await Deal.update(tx.db, deal.id, { fellThroughAt: tx.clock.now(), fellThroughReason: reason });
    await Listing.update(tx.db, listingId, { unsoldAt: tx.clock.now() });
    await recordEvent(tx, member, 'fell_through', { listingId, dealershipId, reason });
    await settleRequests(tx, { listingId, kind: 'problem' }, 'fell_through');
    await tx.sellerNews.tellSeller(tx, listing);
    await announceToDealerships(tx, 'deal_fell_through', listing, [dealershipId]);
  });
