// Runs a suite once on each database.
import { after, before, describe } from 'node:test';
import { startPostgres } from './postgres.js';
import { skipWithout } from './programs.js';
import { startTestServer } from './testServer.js';

/**
 * `defineTests` gets `{ name, start }`. `start(options)` resolves to a test server on an empty
 * database of that kind, which is stopped when the suite ends if the test has not stopped it.
 */
export function describeOnBothDatabases(title, defineTests) {
  for (const name of ['SQLite', 'PostgreSQL']) {
    const skip = name === 'PostgreSQL' && skipWithout('initdb', name);
    describe(`${title} (${name})`, { skip }, () => {
      const servers = [];
      let postgres;

      before(async () => {
        if (name === 'PostgreSQL') postgres = await startPostgres({ fsync: 'off' });
      });
      after(async () => {
        await Promise.all(servers.map((server) => server.stop()));
        await postgres?.stop();
      });

      async function start({ env, ...options } = {}) {
        const DATABASE_URL = await postgres?.createDatabase();
        const server = await startTestServer({ ...options, env: { DATABASE_URL, ...env } });
        servers.push(server);
        return server;
      }
      defineTests({ name, start });
    });
  }
}
