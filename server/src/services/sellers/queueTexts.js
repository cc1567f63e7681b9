// Writes texts to the outbox, in the transaction of their cause and under their thread's lock.
import { REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as SmsMessage from '../../models/SmsMessage.js';
import { appendText } from './threads.js';

/** What sellers are told about the operator. */
export const operatorOf = ({ settings }) => ({
  name: settings.OPERATOR_NAME,
  contact: settings.OPERATOR_CONTACT,
  cost: settings.SELLER_COST,
});

/** Whether a text of this kind may go. Only its own confirmation follows a STOP, and only staff's a pause. */
export function mayText({ canText, optedOut, paused }, kind) {
  if (!canText) return false;
  return optedOut ? kind === 'stopped' : !paused || kind === 'staff';
}

/** `kind` is question, reply, stopped, news, menu or staff. Resolves to the text, or null. */
export async function queueText(tx, thread, values) {
  if (!mayText(thread, values.kind)) return null;
  // Such a text never joins the outbox, so no later change of gateway can send it.
  const staysHere = tx.sms.isLocal || thread.practice;
  if (!staysHere) tx.signal({ topic: 'outbox' });
  return appendText(tx, thread, {
    direction: 'out',
    ...(staysHere ? { status: 'sent', sentAt: tx.clock.now() } : { status: 'queued' }),
    ...values,
  });
}

/** Sends the notice by itself, if the seller has not had it. */
export async function giveNotice(tx, thread, listingId) {
  if (thread.hasNotice) return;
  const body = REPLIES.notice(operatorOf(tx));
  if (await queueText(tx, thread, { kind: 'news', body, listingId })) thread.hasNotice = 1;
}

/** A text never reached the seller. If it carried the notice, the next one must. */
export function noteLostText(tx, thread, { body }) {
  if (body.startsWith(REPLIES.notice(operatorOf(tx)))) thread.hasNotice = 0;
}

/** What to change in a text as it goes, if the one that carried the notice was lost after it was queued. */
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
