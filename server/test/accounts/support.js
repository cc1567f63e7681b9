// Shared by the tests of accounts.
import { createWorkers } from '../../src/adapters/workers.js';
import { PASSWORD } from '../support/market.js';

export const NEW_PASSWORD = 'another sample password';

export const statusesOf = (replies) => replies.map(({ status }) => status).sort();

export const times = (count, call) => Promise.all(Array.from({ length: count }, call));

export const tryLogin = ({ nobody }, email, password = PASSWORD) =>
  nobody.request('post', '/auth/login', { email, password });

export const tryCode = ({ nobody }, code, password = PASSWORD) =>
  nobody.request('post', '/auth/activate', { code, password });

/** Real workers that count their bcrypt runs, and run `afterCheck` once before a check returns. */
export function watchedWorkers() {
  const real = createWorkers({ passwordCost: 4 });
  const workers = {
    ...real,
    runs: 0,
    hashPassword(password) {
      workers.runs += 1;
      return real.hashPassword(password);
    },
    async checkPassword(password, hash) {
      workers.runs += 1;
      const { afterCheck } = workers;
      workers.afterCheck = null;
      const isRight = await real.checkPassword(password, hash);
      await afterCheck?.();
      return isRight;
    },
  };
  return workers;
}
