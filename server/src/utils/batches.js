// Lets calls that would queue for the same lock share one turn at it.
import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Gives `add(key, item, run)`. Items of one key wait while an earlier batch of it runs, and then go
 * to `run(items)` together, which resolves to a result for each. If it fails, so do those waiting.
 */
export function createBatches(maxSize) {
  const waitingByKey = new Map();

  async function drain(key, waiting, run) {
    while (waiting.length) {
      // Requests that have already arrived get to join.
      await nextTurn();
      const batch = waiting.splice(0, maxSize);
      const results = run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results.then((all) => all[index])));
      // In an outage, each batch would otherwise wait out a time limit of its own, one after another.
      await results.catch(() => waiting.splice(0).forEach(({ resolve }) => resolve(results)));
    }
    waitingByKey.delete(key);
  }

  return (key, item, run) =>
    new Promise((resolve) => {
      if (waitingByKey.has(key)) {
        waitingByKey.get(key).push({ item, resolve });
      } else {
        waitingByKey.set(key, [{ item, resolve }]);
        drain(key, waitingByKey.get(key), run);
      }
    });
}
