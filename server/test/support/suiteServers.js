// A suite's test servers. Migrations, threads and decoders cost more than most tests do, so the
// suite pays for them once.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before } from 'node:test';
import { createImages } from '../../src/adapters/images.js';
import { createWorkers } from '../../src/adapters/workers.js';
import { openDatabase } from '../../src/db/openDatabase.js';
import { startPostgres } from './postgres.js';
import { startTestServer } from './testServer.js';

/** A part that a server uses, but does not close when it stops. */
const lent = (part) => ({ ...part, close() {} });

/**
 * Call it inside `describe`. `start(options)` resolves to a test server on an empty database, which
 * runs until `stopAll()` or the suite's end.
 */
export function suiteServers({ onPostgres } = {}) {
  const servers = [];
  const stopAll = () => Promise.all(servers.splice(0).map((server) => server.stop()));
  let postgres, template, images, workers;

  before(async () => {
    images = createImages();
    workers = createWorkers({ passwordCost: 4 });
    template = await mkdtemp(path.join(tmpdir(), 'dealer-car-buying-'));
    if (onPostgres) postgres = await startPostgres({ fsync: 'off' });
    // PostgreSQL makes each new database as a copy of template1.
    const settings = { DATA_DIR: template, DATABASE_URL: postgres?.urlOf('template1') };
    await (await openDatabase(settings, console)).destroy();
  });
  after(async () => {
    await stopAll();
    await Promise.all([postgres?.stop(), images.close(), workers.close()]);
    await rm(template, { recursive: true });
  });

  async function start({ env, ...options } = {}) {
    const server = await startTestServer({
      template,
      images: lent(images),
      workers: lent(workers),
      ...options,
      env: { DATABASE_URL: await postgres?.createDatabase(), ...env },
    });
    servers.push(server);
    return server;
  }
  return { start, stopAll };
}
