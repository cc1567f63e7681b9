// Turns a gateway's timestamps into our own time.
import { learnOffset } from '@dealer-car-buying/rules/clockOffset';
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import * as GatewayNote from '../../models/GatewayNote.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { findOutage } from './downtime.js';

const NOTE_PREFIX = 'clock:';

async function wasHeldByOutage(tx, writtenAt) {
  const outage = await findOutage(tx);
  return outage?.from <= writtenAt && writtenAt <= outage.to;
}

/** Whether the text with this id is on the thread, and we have texted since. */
async function isAnswered({ db }, thread, messageId) {
  const message = messageId && (await SmsMessage.find(db, messageId));
  return message?.phone === thread.phone && thread.lastDirection === 'out';
}

/** When a text that `source` stamped `sentAt` was written. It will be stored under `id`. */
export async function timeOfWriting(tx, thread, { id, source, sentAt }) {
  const now = tx.clock.now();
  if (!sentAt || !source) return Math.min(sentAt ?? now, now);
  const known = await GatewayNote.read(tx.db, NOTE_PREFIX + source);
  let learnt = known;
  const lag = now - sentAt;
  const isPrompt = lag < (known.offset ?? 0) + SECOND;
  if (isPrompt || !(await wasHeldByOutage(tx, sentAt + (known.offset ?? 0)))) {
    const answersUs = !isPrompt && (await isAnswered(tx, thread, known.messageId));
    // A caller of the plain webhook gives any time that it likes.
    learnt = learnOffset(known, { lag, now, answersUs, mayBeTimeZone: source !== 'inbound' });
    if (learnt.run || known.run || learnt.offset !== 0 || known.offset !== 0) {
      await GatewayNote.write(tx.db, NOTE_PREFIX + source, { ...learnt, messageId: id, at: now });
    }
  }
  if (!learnt.offset) return Math.min(sentAt, now);
  // The offset is only as exact as the stamps, so a text within a second of it was written just now.
  return lag < learnt.offset + SECOND ? now : sentAt + learnt.offset;
}

/** The most that any gateway in recent use is behind. */
export async function largestOffset({ db, clock }) {
  const notes = await GatewayNote.listStartingWith(db, NOTE_PREFIX);
  const recent = notes.filter(({ at }) => clock.now() - at < 7 * DAY);
  return Math.max(0, ...recent.map(({ offset = 0 }) => offset));
}
