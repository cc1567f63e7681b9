// PostgreSQL through a pool, shared by any number of server processes.
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNameOf } from './compileOnce.js';

// Times and counts are bigints, all well within a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Prepares the statements of `compileOnce`, so that PostgreSQL parses each once a connection. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const name = statementNameOf(text);
    return super.query(name ? { name, text } : text, values, callback);
  }
}

export function postgresDialect(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A dropped connection is an event on its client, and fatal to the process if nobody listens.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => log.warn({ err: error }, 'an idle database connection dropped'));
  return new PostgresDialect({ pool });
}
