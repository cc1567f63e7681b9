// Keeps a listing from expiring while its seller's choice may still be on its way.
import { SECOND } from '@dealer-car-buying/rules/durations';
import * as SmsMessage from '../../models/SmsMessage.js';
import { retriesEndAt } from '../sms/index.js';
import { changeSellerThread } from './threads.js';

// A real gateway may still hold a text that was sent in time: briefly as a rule, and until its
// next retry if we were down.
const CARRIER_DELAY = 30 * SECOND;

/** Whether a text that may be a choice has yet to arrive or be read, so that expiry must wait. */
export async function mayHoldChoice(tx, listing) {
  if (!listing.quoteCount || listing.choiceAt) return false;
  if (!tx.sms.isLocal) {
    const inTimeUntil = listing.closesAt + CARRIER_DELAY;
    if (tx.clock.now() < Math.max(inTimeUntil, await retriesEndAt(tx, inTimeUntil))) return true;
  }
  // The thread's lock makes a text that is being stored right now either seen here, or late.
  const unread = await changeSellerThread(tx, listing, ({ phone }) =>
    SmsMessage.findNextUnread(tx.db, phone),
  );
  return Boolean(unread) && unread.at < listing.closesAt;
}
