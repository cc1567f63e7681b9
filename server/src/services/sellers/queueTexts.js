// Writes texts to the outbox, in the transaction of their cause and under their thread's lock.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS, REPLIES } from '@dealer-car-buying/rules/sellerWording';
import { URGENCY } from '@dealer-car-buying/rules/textDelivery';
import * as Deal from '../../models/Deal.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { appendText } from './threads.js';

/** What sellers are told about the operator. */
export const operatorOf = ({ settings }) => ({
  name: settings.OPERATOR_NAME,
  contact: settings.OPERATOR_CONTACT,
  cost: settings.SELLER_COST,
});

/** After a STOP, only its confirmation may be sent. During a pause, only staff's own texts may. */
export function mayText({ canText, optedOut, paused }, kind) {
  if (!canText) return false;
  return optedOut ? kind === 'stopped' : !paused || kind === 'staff';
}

/** `kind` is question, reply, stopped, news, menu or staff. Resolves to the text, or null. */
export async function queueText(tx, thread, values) {
  if (!mayText(thread, values.kind)) return null;
  // A local or practice text is stored as sent, so that setting a real gateway later cannot send it.
  const staysHere = tx.sms.isLocal || thread.practice;
  if (!staysHere) tx.signal({ topic: 'outbox' });
  return appendText(tx, thread, {
    direction: 'out',
    ...(staysHere ? { status: 'sent', sentAt: tx.clock.now() } : { status: 'queued' }),
    ...values,
  });
}

/** Sends the notice (who we are, and how to opt out) by itself, if the seller has not had it. */
export async function giveNotice(tx, thread, listingId) {
  if (thread.hasNotice) return;
  const body = REPLIES.notice(operatorOf(tx));
  if (await queueText(tx, thread, { kind: 'news', body, listingId })) thread.hasNotice = 1;
}

/** A text never reached the seller. If it carried the notice, the next one must. */
export function noteLostText(tx, thread, { body }) {
  if (body.startsWith(REPLIES.notice(operatorOf(tx)))) thread.hasNotice = 0;
}

/** The changes to a text that is about to go: it gains the notice if an earlier text lost that. */
export function withLostNotice(tx, thread, { kind, body }) {
  if (thread.hasNotice || !['question', 'reply', 'news'].includes(kind)) return {};
  thread.hasNotice = 1;
  const notice = REPLIES.notice(operatorOf(tx));
  return body.startsWith(notice) ? {} : { body: `${notice}\n${body}` };
}

/** Cancels the thread's unsent texts that have the given column values. */
export async function cancelTexts(tx, thread, values) {
  const cancelled = await SmsMessage.cancelQueued(tx.db, thread.phone, values);
  cancelled.forEach((text) => noteLostText(tx, thread, text));
}

/** News of a listing, which the day's limit does not hold back. */
export const sendNews = (tx, thread, listing, body) =>
  queueText(tx, thread, { kind: 'news', body, listingId: listing.id });

async function describeSale({ db, clock }, listing) {
  const status = statusAt(listing, clock.now());
  if (status === 'open') {
    return isQuotingOpen(listing, clock.now()) ? NEWS.live(listing) : NEWS.choiceWaiting(listing);
  }
  if (status !== 'accepted') return NEWS[status](listing);
  const deal = await Deal.findOfListing(db, listing.id);
  return deal.fellThroughAt ? NEWS.fellThrough(listing) : NEWS.accepted(listing, deal);
}

/** Tells the seller how far the sale has got. */
export async function sendSaleNews(tx, thread, listing) {
  await queueText(tx, thread, {
    kind: 'news',
    body: await describeSale(tx, listing),
    listingId: listing.id,
    urgency: listing.status === 'accepted' ? URGENCY.deal : URGENCY.news,
  });
}
