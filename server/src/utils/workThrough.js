// Works through a job's items so that one that fails holds up none of the others.
import { setImmediate as yieldToRequests } from 'node:timers/promises';

/** Resolves to the results of `work`. If any item failed, it rejects once all have had their turn. */
export async function workThrough(items, work) {
  const results = [];
  const failures = [];
  for (const item of items) {
    try {
      results.push(await work(item));
    } catch (error) {
      failures.push(error);
    }
    await yieldToRequests();
  }
  if (failures.length) throw failures[0];
  return results;
}
