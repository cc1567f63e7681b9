// Remembers when the server last could not take texts, since gateways deliver those late.
import { HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import * as GatewayNote from '../../models/GatewayNote.js';

// Several of Kannel's retries, and the first few of any gateway's.
const RETRY_MARGIN = 3 * MINUTE;
const LONGEST_WAIT = 12 * HOUR;

// The processes whose last note could not be written, as when the database is down.
const cutOff = new WeakSet();

const catchUpEnd = ({ sms }, { from, to }) =>
  to + RETRY_MARGIN + Math.min(sms.retriesFor?.(to - from) ?? 0, LONGEST_WAIT);

/** The last outage as `{ from, to }`, or undefined. One that began during another's catch-up extends it. */
export async function findOutage(context) {
  const { upAt, outage } = await GatewayNote.read(context.db, 'downtime');
  const backAt = cutOff.has(context.sending) ? context.clock.now() : context.startedAt;
  if (!(upAt < backAt)) return outage;
  const isCatchingUp = outage && upAt < catchUpEnd(context, outage);
  return { from: isCatchingUp ? outage.from : upAt, to: backAt };
}

export async function noteServerIsUp(context) {
  try {
    const note = { upAt: context.clock.now(), outage: await findOutage(context) };
    await GatewayNote.write(context.db, 'downtime', note);
    cutOff.delete(context.sending);
  } catch (error) {
    cutOff.add(context.sending);
    throw error;
  }
}

/** When the gateway will have had its chance to hand over every text that was written by `time`. */
export async function retriesEndAt(context, time) {
  const outage = await findOutage(context);
  const sinceStart = context.startedAt + RETRY_MARGIN;
  return outage?.from <= time ? Math.max(sinceStart, catchUpEnd(context, outage)) : sinceStart;
}
