// Keeps to the number of parts that a gateway may send in any minute, across all processes.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { SegmentedMessage } from 'sms-segments-calculator';
import * as GatewayNote from '../../models/GatewayNote.js';

const recentOf = ({ sends = [] }, now) => sends.filter(({ at }) => at <= now && now - at < MINUTE);

const total = (sends) => sends.reduce((sum, { parts }) => sum + parts, 0);

/**
 * Counts a text against the minute's allowance, of which it may fill only `share`. Resolves to
 * whether there was room. A transaction must take no other lock after this.
 */
export async function takePace({ db, sms, clock }, body, share = 1) {
  if (!sms.partsAMinute) return true;
  const at = clock.now();
  const sends = recentOf(await GatewayNote.lock(db, 'pace'), at);
  const parts = new SegmentedMessage(body).segmentsCount;
  if (sends.length && total(sends) + parts > sms.partsAMinute * share) return false;
  await GatewayNote.write(db, 'pace', { sends: [...sends, { at, parts }] });
  return true;
}

/** Takes back the count of a text that never reached the gateway. */
export async function returnPace(context, body) {
  if (!context.sms.partsAMinute) return;
  const { segmentsCount } = new SegmentedMessage(body);
  await context.transact(async ({ db }) => {
    const { sends = [] } = await GatewayNote.lock(db, 'pace');
    const index = sends.findLastIndex(({ parts }) => parts === segmentsCount);
    await GatewayNote.write(db, 'pace', { sends: sends.filter((_send, at) => at !== index) });
  });
}
