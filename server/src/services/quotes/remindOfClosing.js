// One reminder, shortly before a car closes, to the dealerships that have quoted on it or starred it.
import { HOUR } from '@dealer-car-buying/rules/durations';
import * as Listing from '../../models/Listing.js';
import * as Marks from '../../models/Marks.js';
import * as Quote from '../../models/Quote.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from '../listings/index.js';
import { announceToDealerships } from '../notifications/index.js';

// An hour before closing or, in a window of under four hours, as its last quarter begins.
const TIMING = { lead: HOUR, parts: 4 };
const BATCH_SIZE = 50;

async function remind(tx, listingId) {
  const listing = await lockListing(tx, listingId);
  if (listing.status !== 'open' || listing.closingRemindedAt) return;
  const now = tx.clock.now();
  await Listing.update(tx.db, listingId, { closingRemindedAt: now });
  if (now >= listing.closesAt) return;

  const quotedIds = (await Quote.listOfListing(tx.db, listingId))
    .filter(({ status }) => status === 'active')
    .map(({ dealershipId }) => dealershipId);
  const starringIds = await Marks.listStarringDealershipIds(tx.db, listingId);
  const tell = (dealershipIds, hasQuoted) =>
    announceToDealerships(tx, 'closing_soon', listing, dealershipIds, {
      now,
      hasQuoted,
      otherQuoteCount: listing.quoteCount - Number(hasQuoted),
    });
  await tell(quotedIds, true);
  await tell(
    starringIds.filter((id) => !quotedIds.includes(id)),
    false,
  );
}

export async function remindOfClosing(context) {
  const now = context.clock.now();
  const due = await Listing.listDueToRemind(context.db, { ...TIMING, now, limit: BATCH_SIZE });
  await workThrough(due, ({ id }) => context.transact((tx) => remind(tx, id)));
  return due.length > 0;
}
