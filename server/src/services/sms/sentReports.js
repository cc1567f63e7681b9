// For a gateway that queues texts itself, and reports later that each has gone.
import { DAY, MINUTE } from '@dealer-car-buying/rules/durations';
import * as GatewayNote from '../../models/GatewayNote.js';
import * as Outbox from '../../models/Outbox.js';

const REPORT_TIME = 2 * MINUTE;

const lastReportAt = async (db) => (await GatewayNote.read(db, 'sentReports')).at;

export const noteSentReport = ({ db, clock }) =>
  GatewayNote.write(db, 'sentReports', { at: clock.now() });

/**
 * `placeInLine` is how many of the phone's texts are ahead of its next one in the gateway's queue.
 * If there are any, and the gateway has ever sent a report, the next one stays in our outbox until
 * `heldUntil`, so that a STOP can still cancel it.
 */
export async function findPlaceInLine({ db, clock }, phone) {
  const ahead = await Outbox.listAwaitingReport(db, phone, clock.now() - DAY);
  if (!ahead.length) return { placeInLine: 0 };
  const latest = (column) => Math.max(...ahead.map((text) => text[column]));
  return {
    placeInLine: latest('placeInLine') + 1,
    heldUntil: (await lastReportAt(db)) && latest('sentAt') + REPORT_TIME,
  };
}

export async function markOverdueReports({ db, clock, signals }) {
  const overdue = await Outbox.markOverdue(db, clock.now() - REPORT_TIME);
  for (const { phone } of overdue) signals.emit({ topic: 'thread', phone });
}

/** Whether a text's report is overdue, and none has come for any text since. */
export async function areReportsMissing({ db, clock }) {
  const since = Math.max((await lastReportAt(db)) ?? 0, clock.now() - DAY);
  return Boolean(await Outbox.findOverdueSince(db, since - 1));
}
