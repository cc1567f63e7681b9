// Remembers when the server last could not take texts, since gateways deliver those late.
import { HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import * as GatewayNote from '../../models/GatewayNote.js';

// Long enough for several of Kannel's retries, and for the first few of any other gateway's.
const RETRY_MARGIN = 3 * MINUTE;
const LONGEST_WAIT = 12 * HOUR;

/** When the gateway will have retried every text that an outage held up. */
const catchUpEnd = ({ sms }, { from, to }) =>
  to + RETRY_MARGIN + Math.min(sms.retriesFor?.(to - from) ?? 0, LONGEST_WAIT);

/** The last outage as `{ from, to }`, if any. It includes an earlier one not yet caught up. */
export async function findOutage(context) {
  const { upAt, outage } = await GatewayNote.read(context.db, 'downtime');
  const backAt = context.sending.isCutOff ? context.clock.now() : context.startedAt;
  if (!(upAt < backAt)) return outage;
  const isCatchingUp = outage && upAt < catchUpEnd(context, outage);
  return { from: isCatchingUp ? outage.from : upAt, to: backAt };
}

export async function noteServerIsUp(context) {
  try {
    const note = { upAt: context.clock.now(), outage: await findOutage(context) };
    await GatewayNote.write(context.db, 'downtime', note);
    context.sending.isCutOff = false;
  } catch (error) {
    context.sending.isCutOff = true;
    throw error;
  }
}

/** When the gateway will have had its chance to hand over every text that was written by `time`. */
export async function retriesEndAt(context, time) {
  const outage = await findOutage(context);
  const sinceStart = context.startedAt + RETRY_MARGIN;
  return outage?.from <= time ? Math.max(sinceStart, catchUpEnd(context, outage)) : sinceStart;
}
