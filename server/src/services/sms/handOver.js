// Hands one text to the gateway, and keeps track of this process's sends.
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND } from '@dealer-car-buying/rules/durations';
import * as Outbox from '../../models/Outbox.js';
import { returnPace, takePace } from './pace.js';

/** A busy Kannel can take a text and answer much later, and giving up early means a second copy. */
export const ANSWER_TIME = 45 * SECOND;
const STOP_GRACE = 10 * SECOND;
// Texts to dealers may use this much of a slow gateway's minute. The rest is kept for sellers.
const DEALERS_SHARE = 0.5;

export const createSending = () => ({
  // The promise of each send, by its text's id, and the AbortController of each call.
  underWay: new Map(),
  calls: new Set(),
  // How many sends in a row have failed, and when the first of them did.
  failures: 0,
  failingSince: null,
  // Set while this process cannot write to the database, and so cannot take texts.
  isCutOff: false,
});

/** Resolves to the sender's outcome, or to 'later' if the gateway surely does not have the text. */
export async function handOver(context, text) {
  const { sms, sending, publicUrl, log } = context;
  const call = new AbortController();
  const timer = setTimeout(() => call.abort(), ANSWER_TIME);
  sending.calls.add(call);
  try {
    return await sms.send(text, { publicUrl, signal: call.signal });
  } catch (error) {
    log.warn({ messageId: text.id, err: error }, 'the SMS gateway did not take a text');
    await returnPace(context, text.body);
    return 'later';
  } finally {
    clearTimeout(timer);
    sending.calls.delete(call);
  }
}

/**
 * Sends a text to a dealer, unless a seller's text is waiting. Resolves to 'sent', 'failed',
 * 'unknown' (do not send it again) or 'later' (try again).
 */
export async function sendWhenIdle(context, text) {
  const [sellersText] = await Outbox.listSendable(context.db, context.clock.now(), 1);
  if (sellersText) return 'later';
  const isPaced = Boolean(context.sms.partsAMinute);
  if (isPaced && !(await context.transact((tx) => takePace(tx, text.body, DEALERS_SHARE)))) {
    return 'later';
  }
  // In the gateway's own queue, too, it goes behind sellers' texts.
  const outcome = await handOver(context, { ...text, placeInLine: Infinity });
  return outcome === 'handed' ? 'sent' : outcome;
}

/** Lets the sends that are under way finish, and cuts off any that take long. */
export async function finishSending({ underWay, calls }) {
  const finished = Promise.all(underWay.values());
  await Promise.race([finished, delay(STOP_GRACE, null, { ref: false })]);
  calls.forEach((call) => call.abort());
  await finished;
}
