// Records what became of an outbound text, and lets staff settle one that failed or is in doubt.
import { canSendAgain, shownStatus } from '@dealer-car-buying/rules/textDelivery';
import * as Outbox from '../../models/Outbox.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { Refusal, found } from '../../utils/errors.js';
import { noteLostText, queueText } from './queueTexts.js';
import { changeThread, closeTasks, openTask } from './threads.js';

const NOT_YET_SENT = ['queued', 'cancelled'];

/**
 * What each outcome stores, and which statuses it `replaces`. Receipts come in any order, and a
 * long text has one for each part.
 */
const OUTCOMES = {
  handed: { status: 'sent', unconfirmed: 'handed', replaces: NOT_YET_SENT },
  unknown: { status: 'sent', unconfirmed: 'unknown', replaces: ['queued'], task: 'sendUnknown' },
  sent: { status: 'sent', replaces: [...NOT_YET_SENT, 'sent'] },
  delivered: { status: 'delivered', replaces: [...NOT_YET_SENT, 'sent'] },
  failed: { status: 'failed', replaces: ['queued', 'sent', 'delivered'], task: 'sendFailed' },
};

/** The caller holds the thread's lock. */
export async function applyOutcome(tx, thread, message, outcome) {
  const { status, unconfirmed = null, replaces, task } = OUTCOMES[outcome];
  if (!replaces.includes(message.status)) return;
  const messageId = message.id;
  await SmsMessage.update(tx.db, messageId, { status, unconfirmed });
  if (message.unconfirmed === 'unknown') {
    await closeTasks(tx, thread, { kind: 'sendUnknown', messageId });
  } else if (message.unconfirmed) {
    await Outbox.release(tx.db, thread.phone, tx.clock.now());
    tx.signal({ topic: 'outbox' });
  }
  if (status === 'failed') await noteLostText(tx, thread, message);
  // A carrier that acts on STOP itself refuses our confirmation, and there is nothing to put right.
  if (task && message.kind !== 'stopped') await openTask(tx, thread, { kind: task, messageId });
}

/** Runs `change(tx, thread, message)` on an outbound text, if there is one with this id. */
const onOutbound = (context, id, change) =>
  context.transact(async (tx) => {
    const { phone, direction } = (await SmsMessage.find(tx.db, id)) ?? {};
    if (direction !== 'out') return undefined;
    return changeThread(tx, phone, async (thread) => {
      const message = await SmsMessage.find(tx.db, id);
      return message && change(tx, thread, message);
    });
  });

/** `outcome` is a key of OUTCOMES. An unknown id is ignored. */
export const recordOutcome = (context, id, outcome) =>
  onOutbound(context, id, (tx, thread, message) => applyOutcome(tx, thread, message, outcome));

/** Makes staff's use case for a text whose shown status `appliesTo` accepts. */
const remedy = (appliesTo, change) => async (context, id) => {
  const changed = await onOutbound(context, id, async (tx, thread, message) => {
    if (!appliesTo(shownStatus(message))) {
      throw new Refusal('edit_conflict', 'That text has been settled already. Look at it again');
    }
    return change(tx, thread, message);
  });
  return found(changed, 'Text');
};

/** Staff know that a text in doubt arrived. Resolves to the text. */
export const confirmText = remedy(
  (status) => status === 'unknown',
  async (tx, thread, message) => {
    await applyOutcome(tx, thread, message, 'sent');
    return SmsMessage.find(tx.db, message.id);
  },
);

/** Queues a copy of the text, and resolves to it. A menu is worded afresh when it is sent. */
export const sendTextAgain = remedy(canSendAgain, async (tx, thread, message) => {
  const { id: messageId, kind, body, listingId, authorId, offers, page } = message;
  const copy = await queueText(tx, thread, { kind, body, listingId, authorId, offers, page });
  if (!copy) throw new Refusal('wrong_status', 'This seller cannot be texted now');
  await SmsMessage.update(tx.db, messageId, { status: 'cancelled', unconfirmed: null });
  for (const task of ['sendFailed', 'sendUnknown']) {
    await closeTasks(tx, thread, { kind: task, messageId });
  }
  return copy;
});
