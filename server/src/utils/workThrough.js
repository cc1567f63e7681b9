// Works through a job's items so that one that fails holds up none of the others.
import { setImmediate as yieldToRequests } from 'node:timers/promises';

/**
 * Resolves to the results of `work`. If any item failed, it rejects once all have had their turn.
 * `putOff(item)` postpones one that failed, and resolves to when it is next due. The error carries
 * that time as `retryAt`, so that the job counts as failing until the item has been tried again.
 */
export async function workThrough(items, work, putOff = () => undefined) {
  const results = [];
  let failure;
  for (const item of items) {
    try {
      results.push(await work(item));
    } catch (error) {
      failure = Object.assign(error, { retryAt: (await putOff(item)) ?? error.retryAt });
    }
    await yieldToRequests();
  }
  if (failure) throw failure;
  return results;
}
