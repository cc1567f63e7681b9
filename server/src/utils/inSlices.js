// SQLite answers without yielding, so long work goes in slices, with other requests between them.
import { setImmediate as yieldToRequests } from 'node:timers/promises';

/**
 * Starts one slice in each turn of the event loop, so their waits for PostgreSQL overlap. The slices
 * must not depend on each other. A failure is thrown only once all of them have ended.
 */
export async function inSlices(items, size, work) {
  const running = [];
  const failures = [];
  for (let start = 0; start < items.length && !failures.length; start += size) {
    running.push(work(items.slice(start, start + size)).catch((error) => failures.push(error)));
    await yieldToRequests();
  }
  await Promise.all(running);
  if (failures.length) throw failures[0];
}

const SLICE_MS = 15;
const LARGEST_SLICE = 50;

/** For items whose cost varies widely: each slice is sized by how long the one before it took. */
export async function inShortSlices(items, work) {
  let start = 0;
  let size = 1;
  while (start < items.length) {
    const startedAt = performance.now();
    await work(items.slice(start, start + size));
    start += size;
    const fitting = Math.round((size * SLICE_MS) / (performance.now() - startedAt));
    size = Math.max(1, Math.min(fitting, 2 * size, LARGEST_SLICE));
    await yieldToRequests();
  }
}
