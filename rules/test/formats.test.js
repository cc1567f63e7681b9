// How money, distances, times and cars are written.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '../src/durations.js';
import {
  carTitle,
  formatCount,
  formatDate,
  formatDay,
  formatDollars,
  formatKilometres,
  formatMoment,
  formatPhone,
  formatTimeLeft,
} from '../src/formats.js';
import { STATES } from '../src/states.js';
import { parseDay, parseDollars, parseKilometres } from '../src/typed.js';
import { forAll } from './property.js';

const NOW = Date.parse('2027-04-03T00:00:00Z');
const times = fc.integer({ min: NOW, max: NOW + 3650 * DAY });

describe('formats', () => {
  it('writes figures and days so that they can be typed back', () => {
    forAll(fc.nat(2_000_000), times, (number, time) => {
      assert.equal(formatDollars(number), `$${number.toLocaleString('en-AU')}`);
      assert.equal(parseDollars(formatDollars(number)), number);
      assert.equal(parseKilometres(formatKilometres(number)), number);
      const day = new Date(time).toISOString().slice(0, 10);
      assert.equal(parseDay(formatDay(day)), day);
    });
  });

  it("counts down on the server's clock, so a slow phone still shows 2 minutes", () => {
    const closesAt = new Date(NOW + 2 * MINUTE).toISOString();
    assert.equal(formatTimeLeft(closesAt, NOW), '2m left');
    assert.equal(formatTimeLeft(closesAt, NOW + 400), '2m left');
    // The phone's own time, 5 minutes slow, would mislead.
    assert.equal(formatTimeLeft(closesAt, NOW - 5 * MINUTE), '7m left');
  });

  it('says Closed from closing and never before, and never shows zero', () => {
    forAll(fc.integer({ min: 1, max: 3 * DAY }), (gap) => {
      assert.match(formatTimeLeft(NOW + gap, NOW), /^[1-9]\d*(d \d+h|h \d+m|m|s) left$/);
      assert.equal(formatTimeLeft(NOW, NOW + gap - 1), 'Closed');
    });
    assert.deepEqual(
      [1, 59 * SECOND, HOUR - 1, 28 * HOUR].map((gap) => formatTimeLeft(NOW + gap, NOW)),
      ['1s left', '59s left', '1h 0m left', '1d 4h left'],
    );
  });

  it("writes a moment in the car's time zone, across the end of daylight saving", () => {
    assert.equal(formatMoment(NOW, STATES.NSW.timeZone), 'Sat 3 Apr, 11:00 am');
    assert.equal(formatMoment(NOW + 48 * HOUR, STATES.NSW.timeZone), 'Mon 5 Apr, 10:00 am');
    assert.equal(formatMoment(NOW + 48 * HOUR, STATES.WA.timeZone), 'Mon 5 Apr, 8:00 am');
    assert.equal(formatMoment(NOW + HOUR, STATES.NSW.timeZone), 'Sat 3 Apr, 12:00 pm');
    assert.equal(formatMoment(NOW + 13 * HOUR, STATES.NSW.timeZone), 'Sun 4 Apr, 12:00 am');
    assert.equal(formatDate(NOW + 13 * HOUR, STATES.NSW.timeZone), '04/04/2027');
    forAll(times, fc.constantFrom(...Object.values(STATES)), (time, { timeZone }) => {
      assert.match(formatMoment(time, timeZone), /^\w{3} \d\d? \w{3}, \d\d?:\d\d [ap]m$/);
    });
  });

  it('names cars, counts and phones', () => {
    const cars = [
      { year: 2019, make: 'Kia', model: 'Rio' },
      { year: 2019, registration: 'ABC123' },
      {},
    ];
    assert.deepEqual(cars.map(carTitle), ['2019 Kia Rio', 'ABC123', 'New listing']);
    assert.deepEqual(
      [1, 2].map((count) => formatCount(count, 'other quote')),
      ['1 other quote', '2 other quotes'],
    );
    assert.deepEqual(['+61491570006', 'CARRIER'].map(formatPhone), ['0491 570 006', 'CARRIER']);
  });
});
