// Starts one server process: builds the adapters, listens and runs the jobs.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { closeContext, openContext } from './src/context.js';
import { createApp } from './src/createApp.js';
import { JOBS } from './src/jobs/index.js';
import { startJobs } from './src/jobs/runner.js';
import { createAdminFromSettings } from './src/services/accounts/firstAdmin.js';

function addressOf(server) {
  const { address, port } = server.address();
  if (['0.0.0.0', '::'].includes(address)) return `http://localhost:${port}`;
  return `http://${address.includes(':') ? `[${address}]` : address}:${port}`;
}

/** Resolves once requests are answered. `parts` replaces parts of the context. */
export async function startServer(settings, { jobs = JOBS, ...parts } = {}) {
  const context = await openContext(settings, parts);
  const server = createServer(createApp(context));
  try {
    await createAdminFromSettings(context);
    await once(server.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await closeContext(context);
    throw error;
  }
  const url = addressOf(server);
  context.publicUrl = (settings.PUBLIC_URL ?? url).replace(/\/+$/, '');
  const stopJobs = startJobs(context, jobs);

  async function stop() {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await Promise.all([closed, stopJobs()]);
    await closeContext(context);
  }
  return { url, context, stop };
}
