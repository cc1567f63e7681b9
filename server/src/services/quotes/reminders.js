// Reminds dealerships, once each time, of a car that is about to close and of an unfinished deal.
import { HOUR } from '@dealer-car-buying/rules/durations';
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import * as Marks from '../../models/Marks.js';
import * as Quote from '../../models/Quote.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';

// An hour before closing or, in a window of under four hours, as its last quarter begins.
const CLOSING_SOON = { lead: HOUR, parts: 4 };
const BATCH_SIZE = 50;

/** Tells the dealerships that have quoted on the car or starred it. */
async function remindOfListing(tx, listingId) {
  const listing = await lockListing(tx, listingId);
  if (listing.status !== 'open' || listing.closingRemindedAt) return;
  const now = tx.clock.now();
  await Listing.update(tx.db, listingId, { closingRemindedAt: now });
  if (now >= listing.closesAt) return;

  const quotes = await Quote.listActive(tx.db, listingId);
  const quotedIds = quotes.map(({ dealershipId }) => dealershipId);
  const starredIds = await Marks.listStarringDealershipIds(tx.db, listingId);
  const onlyStarredIds = starredIds.filter((id) => !quotedIds.includes(id));
  const tell = (dealershipIds, hasQuoted) =>
    announceToDealerships(tx, 'closing_soon', listing, dealershipIds, {
      now,
      hasQuoted,
      otherQuoteCount: listing.quoteCount - Number(hasQuoted),
    });
  await tell(quotedIds, true);
  await tell(onlyStarredIds, false);
}

export async function remindOfClosing(context) {
  const now = context.clock.now();
  const due = await Listing.listDueToRemind(context.db, {
    ...CLOSING_SOON,
    now,
    limit: BATCH_SIZE,
  });
  await workThrough(due, ({ id }) => context.transact((tx) => remindOfListing(tx, id)));
  return due.length > 0;
}

async function remindOfDeal(tx, listingId) {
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
  await workThrough(due, ({ listingId }) => context.transact((tx) => remindOfDeal(tx, listingId)));
  return due.length === BATCH_SIZE;
}
