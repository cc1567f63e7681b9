// Opens and closes a thread's tasks, under its lock.
import * as Task from '../../models/Task.js';

const CONCERNS = ['kind', 'messageId', 'carId', 'listingId'];

/** `kind` is a key of TASK_KINDS. A task that is open already is not opened twice. */
export async function openTask(tx, thread, task) {
  const isSame = (other) => CONCERNS.every((name) => other[name] === (task[name] ?? null));
  if ((await Task.listOpen(tx.db, thread.phone)).some(isSame)) return;
  await Task.insert(tx.db, { ...task, phone: thread.phone, openedAt: tx.clock.now() });
}

/** Closes the tasks that match, such as `{ kind, messageId }`, because their remedy has happened. */
export const closeTasks = (tx, thread, matching) =>
  Task.updateOpen(tx.db, thread.phone, matching, { closedAt: tx.clock.now() });
