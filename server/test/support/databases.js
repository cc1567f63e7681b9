// Runs a suite once on each database.
import { describe } from 'node:test';
import { skipWithout } from './programs.js';
import { suiteServers } from './suiteServers.js';

/** `defineTests` gets the database's `name`, and the `start` of suiteServers.js. */
export function describeOnBothDatabases(title, defineTests) {
  for (const name of ['SQLite', 'PostgreSQL']) {
    const onPostgres = name === 'PostgreSQL';
    describe(`${title} (${name})`, { skip: onPostgres && skipWithout('initdb', name) }, () => {
      defineTests({ name, start: suiteServers({ onPostgres }).start });
    });
  }
}
