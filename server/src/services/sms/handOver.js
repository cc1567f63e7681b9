// Hands one text to the gateway, and keeps track of this process's sends.
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { returnPace } from './pace.js';

/** A busy Kannel can take a text and answer much later, and giving up early means a second copy. */
export const ANSWER_TIME = 45 * SECOND;
const STOP_GRACE = 10 * SECOND;

/** `underWay` maps a text's id to its send. `failures` counts since the last success, from `failingSince`. */
export const createSending = () => ({
  underWay: new Map(),
  calls: new Set(),
  failures: 0,
  failingSince: null,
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

/** Lets the sends that are under way finish, and cuts off any that take long. */
export async function finishSending({ underWay, calls }) {
  const finished = Promise.all(underWay.values());
  await Promise.race([finished, delay(STOP_GRACE, null, { ref: false })]);
  calls.forEach((call) => call.abort());
  await finished;
}
