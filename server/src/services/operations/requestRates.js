// Counts requests a minute. Each process counts in memory, so that no request waits for a count,
// and a job trades its counts with the other processes through the database.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as RequestCount from '../../models/RequestCount.js';

const ROWS_PER_WRITE = 2000;

export const minuteOf = (time) => Math.floor(time / MINUTE);

export const createRequestRates = () => ({ minute: 0, tallies: new Map() });

/** Counts one request under `key`, and gives that key's total for this minute. */
export function countRequest({ requestRates: rates, clock }, key) {
  const minute = minuteOf(clock.now());
  if (minute !== rates.minute) Object.assign(rates, { minute, tallies: new Map() });
  if (!rates.tallies.has(key)) rates.tallies.set(key, { shared: 0, unshared: 0 });
  const tally = rates.tallies.get(key);
  return tally.shared + ++tally.unshared;
}

export async function shareRequestCounts({ requestRates: { minute, tallies }, db, settings }) {
  // SQLite has one server process, and nobody to share with.
  if (!settings.DATABASE_URL) return;
  // In one order, so that two processes cannot deadlock on the rows.
  const keys = [...tallies.keys()].filter((key) => tallies.get(key).unshared).sort();
  while (keys.length) {
    const rows = keys
      .splice(0, ROWS_PER_WRITE)
      .map((key) => ({ minute, key, count: tallies.get(key).unshared }));
    const totals = await RequestCount.add(db, rows);
    for (const { key, count } of rows) tallies.get(key).unshared -= count;
    for (const { key, count } of totals) tallies.get(key).shared = count;
  }
}

export async function forgetRequestCounts({ db, clock }) {
  await RequestCount.removeBefore(db, minuteOf(clock.now()) - 1);
}
