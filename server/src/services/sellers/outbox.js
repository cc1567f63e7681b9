// Hands queued texts to the gateway, one at a time for each phone, and records what became of them.
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import * as Menu from '../../models/Menu.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { backOff } from '../../utils/backOff.js';
import { lockListing } from '../listings/lockListing.js';
import { buildMenu } from './menus.js';
import { mayText, noteLostText } from './queueTexts.js';
import { changeThread, handToStaff, previewOf } from './threads.js';

const BATCH_SIZE = 8;
// Longer than a gateway is given to answer, so that two processes never send one text at once.
const LEASE = 20 * SECOND;
const RETRY_WAITS = { first: SECOND, longest: 30 * SECOND };
const GIVE_UP_AFTER = DAY;

/** The statuses that each outcome may replace. Receipts come in any order, and a long text has several. */
const REPLACES = {
  sent: ['queued', 'cancelled'],
  delivered: ['queued', 'cancelled', 'sent'],
  failed: ['queued', 'sent', 'delivered'],
};

/** A queued menu's `{ body, offers }` as of now, or undefined if it is no longer worth sending. */
async function rebuildMenu(tx, thread, listing, { page, position }) {
  if (!isQuotingOpen(listing, tx.clock.now())) return undefined;
  const { texts, sent } = await buildMenu(tx, thread, listing, page !== null);
  // Only the text with the best offers brings the seller up to date.
  if (!page) await Menu.update(tx.db, listing.id, sent);
  const text = texts[page ?? 0];
  if (text && position === thread.messageCount) thread.lastBody = previewOf(text.body);
  return text;
}

/** Leases a text and gives it as it is to be sent, or null if it must not go now. */
async function claim(tx, { id, phone, kind, listingId }) {
  const listing = kind === 'menu' && (await lockListing(tx, listingId));
  return changeThread(tx, phone, async (thread) => {
    const message = await SmsMessage.find(tx.db, id);
    const now = tx.clock.now();
    if (message?.status !== 'queued' || message.dueAt > now) return null;
    // It may be a STOP.
    if (await SmsMessage.findNextUnread(tx.db, phone)) return null;

    const content =
      mayText(thread, kind) && (listing ? await rebuildMenu(tx, thread, listing, message) : {});
    if (!content) {
      await SmsMessage.update(tx.db, id, { status: 'cancelled' });
      return null;
    }
    const attempt = { sentAt: now, dueAt: now + LEASE, attempts: message.attempts + 1 };
    return SmsMessage.update(tx.db, id, { ...content, ...attempt });
  });
}

/** Records that an outbound text was sent, delivered or failed. An unknown id is ignored. */
export const recordOutcome = (context, id, status) =>
  context.transact(async (tx) => {
    const { phone, direction } = (await SmsMessage.find(tx.db, id)) ?? {};
    if (direction !== 'out') return;
    await changeThread(tx, phone, async (thread) => {
      const message = await SmsMessage.find(tx.db, id);
      if (!REPLACES[status].includes(message?.status)) return;
      await SmsMessage.update(tx.db, id, { status });
      if (status !== 'failed') return;
      noteLostText(tx, thread, message);
      handToStaff(tx, thread, 'sendFailed');
    });
  });

/** Resolves to whether the gateway was down. */
async function deliver(context, due) {
  const message = await context.transact((tx) => claim(tx, due));
  if (!message) return false;
  const { id, attempts, storedAt } = message;
  const outcome = await context.sms.send(message, context.publicUrl).catch((error) => {
    context.log.warn(
      { messageId: id, attempts, err: error },
      'the SMS gateway did not take a text',
    );
    return context.clock.now() - storedAt >= GIVE_UP_AFTER ? 'failed' : null;
  });
  const dueAt = context.clock.now() + backOff(attempts, RETRY_WAITS);
  await (outcome
    ? recordOutcome(context, id, outcome)
    : SmsMessage.update(context.db, id, { dueAt }));
  return !outcome;
}

export async function sendQueuedTexts(context) {
  const due = await SmsMessage.listSendable(context.db, context.clock.now(), BATCH_SIZE);
  const results = await Promise.allSettled(due.map((message) => deliver(context, message)));
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  // While the gateway is down, one batch a tick is enough to notice it come back.
  return results.some(({ value: wasDown }) => !wasDown);
}
