// SQLite answers without yielding, so long work goes in slices, with other requests between them.
import { setImmediate as yieldToRequests } from 'node:timers/promises';

export async function inSlices(items, size, work) {
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
    await yieldToRequests();
  }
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
