// SQLite answers without yielding, so long work goes in slices, with other requests between them.
import { setImmediate as yieldToRequests } from 'node:timers/promises';

export async function inSlices(items, size, work) {
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
    await yieldToRequests();
  }
}
