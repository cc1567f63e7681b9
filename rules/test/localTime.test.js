// Holds the table of time zones to Node's copy of the time zone database.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { DAY, MINUTE } from '../src/durations.js';
import { localTime } from '../src/localTime.js';
import { STATES } from '../src/states.js';
import { forAll } from './property.js';

const FROM = Date.UTC(2020, 0, 1);
const ZONES = [undefined, ...Object.values(STATES).map(({ timeZone }) => timeZone)];

function assertAgrees(time, timeZone) {
  const written = new Date(time).toLocaleString('sv', { timeZone });
  const [year, month, day, hour, minute] = written.split(/\D/).map(Number);
  const weekday = new Date(Date.UTC(year, month - 1, day)).getUTCDay();
  assert.deepEqual(localTime(time, timeZone), { year, month, day, weekday, hour, minute });
}

describe('local time', () => {
  it('agrees with the database in every state, and on the device', () => {
    forAll(
      fc.integer({ min: FROM, max: FROM + 7300 * DAY }),
      fc.constantFrom(...ZONES),
      assertAgrees,
    );
  });

  it('changes the clocks at the right minute', () => {
    const changes = ['2027-04-03T16:00Z', '2027-10-02T16:00Z', '2028-09-30T16:00Z'];
    for (const change of changes.map(Date.parse)) {
      for (const minutes of [-1, 0, 29, 30]) {
        ZONES.forEach((timeZone) => assertAgrees(change + minutes * MINUTE, timeZone));
      }
    }
  });
});
