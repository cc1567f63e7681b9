// Runs one use case in one transaction, and sends its signals only once that has committed.
import { isDeadlock } from './dialect.js';

const MAX_ATTEMPTS = 3;

/**
 * `work` gets a copy of the context whose `db` is the transaction, with `signal(signal)` added.
 * docs/architecture.md gives the order of locks. One that deadlocks all the same is run again.
 */
export async function transact(context, work, attempt = 1) {
  const signals = [];
  const signal = (message) => signals.push(message);
  try {
    const result = await context.db
      .transaction()
      .execute((db) => work({ ...context, db, signal, transact: null }));
    signals.forEach(context.signals.emit);
    return result;
  } catch (error) {
    if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    context.log.warn('a transaction deadlocked and is being run again');
    return transact(context, work, attempt + 1);
  }
}
