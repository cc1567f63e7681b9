// A loop that sleeps until it is woken, and takes one turn at a time.
import { setImmediate as yieldToRequests } from 'node:timers/promises';

/**
 * `takeTurn` resolves to true while it has more to do, and must not reject. Any number of wakes
 * during a turn bring one more turn. `stop` resolves once the current turn is over.
 */
export function createWakeLoop(takeTurn) {
  let running = null;
  let isWanted = false;
  let isStopped = false;

  async function drain() {
    while (isWanted && !isStopped) {
      isWanted = false;
      if (await takeTurn()) isWanted = true;
      // SQLite answers without yielding, so a long backlog would otherwise starve requests.
      await yieldToRequests();
    }
    running = null;
  }

  return {
    wake() {
      isWanted = true;
      running ??= yieldToRequests().then(drain);
    },
    async stop() {
      isStopped = true;
      await running;
    },
  };
}
