// Hands queued texts to the gateway: the most urgent first, and one at a time for each phone.
import { setTimeout as delay } from 'node:timers/promises';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { URGENCY } from '@dealer-car-buying/rules/textDelivery';
import * as Menu from '../../models/Menu.js';
import * as Outbox from '../../models/Outbox.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { backOff } from '../../utils/backOff.js';
import { lockListing } from '../listings/index.js';
import { ANSWER_TIME, findPlaceInLine, handOver, takePace } from '../sms/index.js';
import { buildMenu } from './menus.js';
import { applyOutcome, recordOutcome } from './outcomes.js';
import { mayText, withLostNotice } from './queueTexts.js';
import { changeThread, previewOf } from './threads.js';

const SENDS_AT_ONCE = 8;
const LOOK_AGAIN_MS = 200;
// Longer than a gateway is given to answer, so that two processes never send one text at once.
const LEASE = ANSWER_TIME + 10 * SECOND;
const RETRY_WAITS = { first: SECOND, longest: 30 * SECOND };
const GIVE_UP_AFTER = DAY;
// After a send with no answer, a receipt gets this long to say that the text went.
const RECEIPT_TIME = MINUTE;
const MAX_COPIES = 2;
// This share of a slow gateway's minute is kept for answers, however much news is queued.
const KEPT_FOR_ANSWERS = 0.2;
// This many failures in a row, or failures for this long, mean that the fault is not in the texts.
const OUTAGE = { failures: 2 * SENDS_AT_ONCE, length: 5 * SECOND };

/** Rolls back a claim for which the gateway's minute has no room. */
class NoRoom extends Error {}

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

/** Leases a text and gives it as it is to be sent, or nothing if it must not go now. */
async function claim(tx, { id, phone, kind, listingId }) {
  const listing = kind === 'menu' && (await lockListing(tx, listingId));
  return changeThread(tx, phone, async (thread) => {
    const message = await SmsMessage.find(tx.db, id);
    const now = tx.clock.now();
    if (message?.status !== 'queued' || message.dueAt > now) return null;
    // An unread text may be a STOP, so it is read first.
    if (await SmsMessage.findNextUnread(tx.db, phone)) return null;
    if (message.copies >= MAX_COPIES) return applyOutcome(tx, thread, message, 'unknown');
    const { placeInLine, heldUntil } = await findPlaceInLine(tx, phone);
    if (heldUntil > now) {
      await SmsMessage.update(tx.db, id, { dueAt: heldUntil, placeInLine });
      return null;
    }

    const content =
      mayText(thread, kind) &&
      (listing
        ? await rebuildMenu(tx, thread, listing, message)
        : withLostNotice(tx, thread, message));
    if (!content) {
      await SmsMessage.update(tx.db, id, { status: 'cancelled' });
      return null;
    }
    const share = message.urgency > URGENCY.answer ? 1 - KEPT_FOR_ANSWERS : 1;
    if (!(await takePace(tx, content.body ?? message.body, share))) throw new NoRoom();
    // The copy is counted before it goes, so that not even crashes can send a third.
    const counts = { attempts: message.attempts + 1, copies: message.copies + 1 };
    const attempt = { ...counts, placeInLine, sentAt: now, dueAt: now + LEASE };
    return SmsMessage.update(tx.db, id, { ...content, ...attempt });
  });
}

async function retryLater(context, { id, storedAt }, values) {
  const now = context.clock.now();
  const dueAt = now + backOff(values.attempts, RETRY_WAITS);
  await Outbox.updateIfQueued(context.db, id, { ...values, dueAt });
  if (now - storedAt >= GIVE_UP_AFTER) await recordOutcome(context, id, 'failed');
}

/** After an outage it ends every back-off, since the most urgent texts have the longest by then. */
async function noteGatewayState({ sending, clock, db }, isUp) {
  const now = clock.now();
  const { failingSince } = sending;
  sending.failures = isUp ? 0 : sending.failures + 1;
  sending.failingSince = isUp ? null : (failingSince ?? now);
  if (isUp && failingSince && now - failingSince >= OUTAGE.length) {
    await Outbox.hurryRetries(db, now);
  }
}

async function send(context, message) {
  const { id, attempts, copies } = message;
  const outcome = await handOver(context, message);
  await noteGatewayState(context, outcome !== 'later');
  if (outcome === 'later') return retryLater(context, message, { attempts, copies: copies - 1 });
  if (outcome !== 'unknown') return recordOutcome(context, id, outcome);
  return Outbox.updateIfQueued(context.db, id, { dueAt: context.clock.now() + RECEIPT_TIME });
}

/** Starts a send. Resolves to false if the gateway's minute is full. */
async function startSending(context, due) {
  const { sending, log } = context;
  const logFailure = (error) => log.error({ messageId: due.id, err: error }, 'a text was not sent');
  try {
    const message = await context.transact((tx) => claim(tx, due));
    if (!message) return true;
    const sent = send(context, message).catch(logFailure);
    sending.underWay.set(due.id, sent);
    sent.then(() => sending.underWay.delete(due.id));
  } catch (error) {
    if (error instanceof NoRoom) return false;
    logFailure(error);
    await retryLater(context, due, { attempts: due.attempts + 1 });
  }
  return true;
}

/** Keeps up to SENDS_AT_ONCE sends under way, so that a slow one holds up no other. */
export async function sendQueuedTexts(context) {
  const { underWay } = context.sending;
  const room = Math.max(0, SENDS_AT_ONCE - underWay.size);
  const due = await Outbox.listSendable(context.db, context.clock.now(), room);
  let hasRoom = true;
  for (const text of due) hasRoom &&= await startSending(context, text);

  // While the gateway is down, one batch a tick is enough to notice it come back.
  const isDown = () => context.sending.failures >= OUTAGE.failures;
  const hasMore = underWay.size > 0 || (hasRoom && due.length > 0);
  if (underWay.size) {
    const sends = [...underWay.values()];
    const progress = isDown() ? Promise.all(sends) : Promise.race(sends);
    await Promise.race([progress, delay(LOOK_AGAIN_MS, null, { ref: false })]);
  }
  return hasMore && !isDown();
}
