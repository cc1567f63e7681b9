// Runs bcrypt, and the copying of SQLite's journal, off the thread that answers requests.
import { Tinypool } from 'tinypool';

const PASSWORD_COST = 11;

export function createWorkers({ passwordCost = PASSWORD_COST } = {}) {
  const pool = new Tinypool({
    filename: new URL('./workerTasks.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
  });
  return {
    hashPassword: (password) =>
      pool.run({ password, cost: passwordCost }, { name: 'hashPassword' }),
    checkPassword: (password, hash) => pool.run({ password, hash }, { name: 'checkPassword' }),
    copyJournal: (file) => pool.run(file, { name: 'copyJournal' }),
    close: () => pool.destroy(),
  };
}
