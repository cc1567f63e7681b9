// Turns a gateway's timestamps into our own time.
import { learnOffset, precisionAt } from '@dealer-car-buying/rules/clockOffset';
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import * as GatewayNote from '../../models/GatewayNote.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { findOutage } from './downtime.js';

const NOTE_PREFIX = 'clock:';

async function wasHeldByOutage(tx, writtenAt) {
  const outage = await findOutage(tx);
  return outage?.from <= writtenAt && writtenAt <= outage.to;
}

/**
 * How late the seller's previous text seemed by its stamp, to compare this one with. It counts only
 * if we replied to it or took it as on time. Other sellers' carriers may keep other clocks.
 */
async function findWitness({ db }, thread) {
  const last = await SmsMessage.findLastStamped(db, thread.phone);
  if (!last || (thread.lastDirection !== 'out' && last.storedAt - last.at >= SECOND)) return null;
  return { lag: last.storedAt - last.stampedAt, since: last.storedAt };
}

/** When a text that `source` stamped `sentAt` was written. */
export async function timeOfWriting(tx, thread, { source, sentAt }) {
  const now = tx.clock.now();
  if (!sentAt || !source) return Math.min(sentAt ?? now, now);
  const known = await GatewayNote.read(tx.db, NOTE_PREFIX + source);
  let learnt = known;
  const lag = now - sentAt;
  const isPrompt = lag < (known.offset ?? 0) + SECOND;
  if (isPrompt || !(await wasHeldByOutage(tx, sentAt + (known.offset ?? 0)))) {
    learnt = learnOffset(known, {
      lag,
      now,
      witness: !isPrompt && (await findWitness(tx, thread)),
      looksLikeReply:
        thread.lastDirection === 'out' && thread.lastHeardAt < sentAt && sentAt < thread.lastAt,
      // A caller of the plain webhook gives any time that it likes.
      isFromCarrier: source !== 'inbound',
    });
    if (learnt.run || known.run || learnt.offset !== 0 || known.offset !== 0) {
      await GatewayNote.write(tx.db, NOTE_PREFIX + source, { ...learnt, at: now });
    }
  }
  if (!learnt.offset) return Math.min(sentAt, now);
  // The offset is only as exact as the stamps, so a text that close to it was written just now.
  return lag < learnt.offset + precisionAt(learnt.offset) ? now : sentAt + learnt.offset;
}

/** The most that any gateway in recent use is behind. */
export async function largestOffset({ db, clock }) {
  const notes = await GatewayNote.listStartingWith(db, NOTE_PREFIX);
  const recent = notes.filter(({ at }) => clock.now() - at < 7 * DAY);
  return Math.max(0, ...recent.map(({ offset = 0 }) => offset));
}
