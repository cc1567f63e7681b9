// Slices overlap, so whoever waits for them must not carry on while one is still at work.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { inSlices } from '../src/utils/inSlices.js';

test('a slice starts while the one before it is still waiting', async () => {
  let release;
  const lastHasStarted = new Promise((resolve) => (release = resolve));
  const ended = [];
  await inSlices([1, 2, 3, 4, 5], 2, async (slice) => {
    if (slice.includes(5)) release();
    await lastHasStarted;
    ended.push(slice);
  });
  assert.deepEqual(ended.sort(), [[1, 2], [3, 4], [5]]);
});

test('a failure starts no more slices, and is thrown once the others have ended', async () => {
  const ended = [];
  const work = async ([item]) => {
    if (item === 'failing') throw new Error('A sample failure');
    await delay(20);
    ended.push(item);
  };
  await assert.rejects(inSlices(['slow', 'failing', 'later'], 1, work), /A sample failure/);
  assert.deepEqual(ended, ['slow']);
});
