// A dealership marks its deal completed, and may record what it paid and its stock number.
import * as Deal from '../../models/Deal.js';
import { Refusal, found } from '../../utils/errors.js';
import { lockListing } from '../listings/index.js';
import { changesBetween, recordEvent } from '../recordEvent.js';

/** Resolves to the listing's id. A second call keeps the time, and corrects what it is given. */
export const completeDeal = (context, member, dealId, details = {}) =>
  context.transact(async (tx) => {
    const findDeal = () => Deal.findOwn(tx.db, dealId, member.dealershipId);
    const { listingId, dealershipId } = found(await findDeal(), 'Deal');
    await lockListing(tx, listingId);
    const deal = await findDeal();
    if (deal.fellThroughAt) throw new Refusal('wrong_status', 'This deal has fallen through');
    if (deal.completedAt && !changesBetween(deal, details).length) return listingId;

    await Deal.update(tx.db, dealId, {
      ...details,
      completedAt: deal.completedAt ?? tx.clock.now(),
    });
    if (!deal.completedAt) await recordEvent(tx, member, 'completed', { listingId, dealershipId });
    tx.signal({ topic: 'listing', listingId, dealershipId });
    return listingId;
  });
