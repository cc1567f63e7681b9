// Calls that share one turn at a lock.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createBatches } from '../src/utils/batches.js';

describe('batches', () => {
  it("runs a key's items in order, in batches up to the size, and answers each", async () => {
    const add = createBatches(2);
    const runs = [];
    const double = async (items) => {
      runs.push(items);
      return items.map((item) => item * 2);
    };
    const calls = [
      add('a', 1, double),
      add('a', 2, double),
      add('b', 9, double),
      add('a', 3, double),
    ];
    assert.deepEqual(await Promise.all(calls), [2, 4, 18, 6]);
    assert.deepEqual(runs, [[1, 2], [9], [3]]);
  });

  it('fails those waiting behind a failed batch at once, and then starts afresh', async (test) => {
    const add = createBatches(1);
    const fail = test.mock.fn(() => Promise.reject(new Error('down')));
    await Promise.all([1, 2, 3].map((item) => assert.rejects(add('a', item, fail), /down/)));
    assert.equal(fail.mock.callCount(), 1);
    assert.equal(await add('a', 4, async (items) => items), 4);
  });
});
