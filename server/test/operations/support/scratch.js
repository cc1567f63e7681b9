// Folders, databases and server processes that last as long as one test.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPostgres } from '../../support/postgres.js';
import { skipWithout } from '../../support/programs.js';
import { spawnServer } from '../../support/serverProcess.js';
import { TEST_ENVIRONMENT, startTestServer } from '../../support/testServer.js';

const endings = new WeakMap();

export const withPostgres = { skip: skipWithout('initdb', 'PostgreSQL') };

/** Like `t.after`, but what was started last is ended first. */
export function atEnd(t, end) {
  if (!endings.has(t)) {
    endings.set(t, []);
    t.after(async () => {
      for (const ending of endings.get(t)) await ending();
    });
  }
  endings.get(t).unshift(end);
}

export async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'dealer-car-buying-'));
  atEnd(t, () => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function scratchPostgres(t) {
  const postgres = await startPostgres({ fsync: 'off' });
  atEnd(t, postgres.stop);
  return postgres;
}

/** Settings for an empty install, on PostgreSQL if one is given. */
export const scratchInstall = async (t, postgres) => ({
  ...TEST_ENVIRONMENT,
  DATA_DIR: await scratchFolder(t),
  DATABASE_URL: await postgres?.createDatabase(),
});

export async function scratchServer(t, env) {
  const server = await startTestServer({ env });
  atEnd(t, server.stop);
  return server;
}

export async function scratchProcess(t, env) {
  const server = await spawnServer(env);
  atEnd(t, server.kill);
  return server;
}
