import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR, SECOND } from '../src/durations.js';
import { retryDelay } from '../src/reconnecting.js';
import { forAll } from './property.js';

test('a device is back soon after an outage of any length, without asking all the time', () => {
  const outages = fc.oneof(fc.nat(10 * SECOND), fc.nat(HOUR));
  const randoms = fc.infiniteStream(fc.double({ min: 0, max: 1, noNaN: true }));
  forAll(outages, randoms, (outage, random) => {
    let [waited, tries] = [0, 0];
    while (waited <= outage) waited += retryDelay(tries++, random.next().value);
    assert.ok(waited - outage <= Math.min(0.5 * SECOND + outage / 2, 30 * SECOND));
    assert.ok(tries <= 21 + outage / (15 * SECOND));
  });
});
