// Writes texts to the outbox, in the transaction of their cause and under their thread's lock.
import { MAX_REPLIES_A_DAY } from '@dealer-car-buying/rules/conversation';
import { DAY } from '@dealer-car-buying/rules/durations';
import { REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as SmsMessage from '../../models/SmsMessage.js';
import { appendText, handToStaff } from './threads.js';

const noticeOf = ({ settings }) => REPLIES.notice(settings.OPERATOR_NAME);

/** Whether a text of this kind may go to the thread. Only its own confirmation follows a STOP. */
export const mayText = (thread, kind) =>
  Boolean(thread.canText) && (!thread.optedOut || kind === 'stopped');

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

/** Counts an automatic reply against the day's limit, which stops two machines texting forever. */
export function takeReplyAllowance(tx, thread) {
  const now = tx.clock.now();
  if (now - thread.repliesSince >= DAY) Object.assign(thread, { repliesSince: now, replyCount: 0 });
  if (thread.replyCount >= MAX_REPLIES_A_DAY) {
    handToStaff(tx, thread, 'tooManyReplies');
    return false;
  }
  thread.replyCount += 1;
  return true;
}

/** Answers a seller's text. An enquiry's first reply opens with the notice. */
export async function reply(tx, thread, body, kind = 'reply') {
  if (!mayText(thread, kind) || !takeReplyAllowance(tx, thread)) return;
  const notice = thread.hasNotice ? '' : `${noticeOf(tx)}\n`;
  thread.hasNotice = 1;
  await queueText(tx, thread, { kind, body: notice + body });
}

/** Sends the notice by itself, if this enquiry has not had it. */
export async function giveNotice(tx, thread, listingId = thread.listingId) {
  if (thread.hasNotice) return;
  const body = noticeOf(tx);
  if (await queueText(tx, thread, { kind: 'news', body, listingId })) thread.hasNotice = 1;
}

/** A text never reached the seller. If it carried the notice, the next one must. */
export function noteLostText(tx, thread, { body }) {
  if (body.startsWith(noticeOf(tx))) thread.hasNotice = 0;
}

/** Cancels the thread's unsent texts that have the given column values. */
export async function cancelTexts(tx, thread, values) {
  const cancelled = await SmsMessage.cancelQueued(tx.db, thread.phone, values);
  cancelled.forEach((text) => noteLostText(tx, thread, text));
}

/** News of a listing, which the day's limit does not hold back. */
export const sendNews = (tx, thread, listing, body) =>
  queueText(tx, thread, { kind: 'news', body, listingId: listing.id });
