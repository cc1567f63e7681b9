// Reminds a dealership, once, of a deal that it has not finished.
import * as Deal from '../../models/Deal.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';

const BATCH_SIZE = 50;

async function remind(tx, listingId) {
  const listing = await lockListing(tx, listingId);
  const { id, dealershipId, ...deal } = await Deal.findOfListing(tx.db, listingId);
  if (!deal.remindAt) return;
  await Deal.update(tx.db, id, { remindAt: null });
  if (deal.completedAt || deal.fellThroughAt || deal.dealershipStatus !== 'active') return;
  await recordEvent(tx, null, 'dealer_reminded', { listingId, dealershipId });
  await announceToDealerships(tx, 'deal_reminder', listing, [dealershipId]);
}

export async function remindOfDeals(context) {
  const due = await Deal.listDueForReminder(context.db, context.clock.now(), BATCH_SIZE);
  await workThrough(due, ({ listingId }) => context.transact((tx) => remind(tx, listingId)));
  return due.length === BATCH_SIZE;
}
