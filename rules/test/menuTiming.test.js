// When menus and reminders go out.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '../src/durations.js';
import { isQuietTime, menuDueAt, reminderAt } from '../src/menuTiming.js';
import { STATE_CODES } from '../src/states.js';
import { forAll } from './property.js';

const NIGHT = [21, 8];
const GAP = 5 * MINUTE;
const NOON = Date.parse('2027-03-01T12:00+11:00');

const dueAt = ({ state = 'NSW', closesAt = NOON + 400 * DAY, ...rest }) =>
  menuDueAt({ listing: { state, closesAt }, now: NOON, gap: GAP, quietHours: NIGHT, ...rest });

const anyTime = fc.integer({ min: NOON, max: NOON + 365 * DAY });
const anyState = fc.constantFrom(...STATE_CODES);
const anyHours = fc.tuple(fc.nat(23), fc.nat(23));

describe('menuDueAt', () => {
  it('is at once, or when the gap ends', () => {
    assert.equal(dueAt({ lastSentAt: null }), NOON);
    assert.equal(dueAt({ lastSentAt: NOON - GAP }), NOON);
    assert.equal(dueAt({ lastSentAt: NOON - MINUTE }), NOON + 4 * MINUTE);
  });

  it('shortens the gap to 30 s for the last 15 minutes', () => {
    assert.equal(dueAt({ lastSentAt: NOON, closesAt: NOON + 10 * MINUTE }), NOON + 30 * SECOND);
    assert.equal(dueAt({ lastSentAt: NOON, closesAt: NOON + 17 * MINUTE }), NOON + 2 * MINUTE);
  });

  it("waits for morning in the car's own zone, across a change of daylight saving", () => {
    const now = Date.parse('2027-04-03T22:10+11:00');
    assert.equal(dueAt({ now }), Date.parse('2027-04-04T08:00+10:00'));
    assert.equal(dueAt({ now, state: 'SA' }), Date.parse('2027-04-04T08:00+09:30'));
    assert.equal(dueAt({ now, state: 'WA' }), now);
  });

  it('does not wait if the window closes first or the seller has just texted', () => {
    const now = NOON + 11 * HOUR;
    assert.equal(dueAt({ now, closesAt: now + 5 * HOUR }), now);
    assert.equal(dueAt({ now, lastHeardAt: now - MINUTE }), now);
    assert.equal(dueAt({ now, lastHeardAt: now - HOUR }), now + 9 * HOUR);
  });

  it('never holds a menu past closing, and is settled when its time comes', () => {
    const left = fc.integer({ min: MINUTE, max: 2 * DAY });
    forAll(anyTime, left, fc.nat(HOUR), anyState, anyHours, (now, rest, ago, state, quietHours) => {
      const given = { state, quietHours, closesAt: now + rest, lastSentAt: now - ago };
      const due = dueAt({ ...given, now });
      assert.ok(due >= now && due < given.closesAt);
      assert.equal(dueAt({ ...given, now: due }), due);
    });
  });
});

describe('reminderAt', () => {
  it('is within the window, and never at night for a two-day one', () => {
    forAll(
      anyTime,
      anyState,
      fc.integer({ min: 4, max: 3 * DAY }),
      (publishedAt, state, length) => {
        const time = reminderAt({ state, publishedAt, closesAt: publishedAt + length }, NIGHT);
        assert.ok(time > publishedAt && time < publishedAt + length);
        if (length >= 2 * DAY) assert.equal(isQuietTime(time, state, NIGHT), false);
      },
    );
  });
});
