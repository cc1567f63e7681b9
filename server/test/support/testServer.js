// The real server on a free port, with a data folder of its own.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { startServer } from '../../server.js';
import { createWorkers } from '../../src/adapters/workers.js';
import { readSettings } from '../../src/config/settings.js';
import { JOBS } from '../../src/jobs/index.js';
import { runUntilIdle } from '../../src/jobs/runner.js';
import { checkReply } from './checkReplies.js';
import { ADMIN_EMAIL, PASSWORD, WEBHOOK_SECRET, createMarket } from './market.js';

export const TEST_ENVIRONMENT = {
  PORT: '0',
  LOG_LEVEL: 'error',
  ADMIN_EMAIL,
  ADMIN_PASSWORD: PASSWORD,
  SMS_WEBHOOK_SECRET: WEBHOOK_SECRET,
  SMS_MENU_GAP_SECONDS: '0',
  SMS_QUIET_HOURS: 'off',
  // On a clock that stands still, a whole test falls in one minute.
  REQUESTS_PER_MINUTE: '1000000',
  UPLOADS_PER_MINUTE: '1000000',
  QUOTES_PER_MINUTE: '1000000',
  INBOUND_TEXTS_PER_MINUTE: '1000000',
};

// Noon in Sydney.
const FAKE_START = Date.parse('2027-03-01T01:00:00Z');

function createClock(isLive) {
  let offset = 0;
  const base = isLive ? Date.now : () => FAKE_START;
  return {
    now: () => base() + offset,
    advance: (milliseconds) => void (offset += milliseconds),
    set: (time) => void (offset = new Date(time) - base()),
  };
}

/**
 * By default the clock stands still and jobs run only in `runJobs()`. With `live` the clock ticks
 * and the jobs run by themselves. Either way `clock.advance` and `clock.set` move it. The result
 * also has everything from `createMarket`, unless it starts `withoutStaff`. Its data folder starts
 * as a copy of `template`, if one is given.
 */
export async function startTestServer({ env, live, withoutStaff, template, ...parts } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'dealer-car-buying-'));
  if (template) await cp(template, dataDir, { recursive: true });
  const clock = createClock(live);
  const server = { clock, dataDir, checkReply };
  let running;

  server.resume = async (newEnv) => {
    const PORT = server.url ? new URL(server.url).port : '0';
    const settings = readSettings({
      ...TEST_ENVIRONMENT,
      ...(withoutStaff && { ADMIN_EMAIL: undefined, ADMIN_PASSWORD: undefined }),
      DATA_DIR: dataDir,
      PORT,
      ...env,
      ...newEnv,
    });
    const workers = createWorkers({ passwordCost: 4 });
    running = await startServer(settings, { clock, workers, jobs: live ? JOBS : [], ...parts });
    Object.assign(server, { url: running.url, context: running.context });
    // Waiting for the disk proves nothing here. The tests of crashes run a server process, which does.
    if (!settings.DATABASE_URL) await sql`pragma synchronous = off`.execute(running.context.db);
  };

  /** Stops the server but keeps its data and port for `resume`. */
  server.pause = async () => {
    const stopping = running;
    running = null;
    await stopping?.stop();
    // Sockets are read between one turn and the next, so fetch then knows not to reuse its own.
    await nextTurn();
    await nextTurn();
  };

  server.stop = async () => {
    await server.pause();
    await rm(dataDir, { recursive: true, force: true });
  };

  server.runJobs = () => runUntilIdle(server.context, JOBS);

  await server.resume();
  return withoutStaff ? server : Object.assign(server, await createMarket(server));
}
