// Starts one server process: builds the adapters, listens and runs the jobs.
import { closeContext, openContext } from './src/context.js';
import { createApp } from './src/createApp.js';
import { listen, publicUrlOf } from './src/httpServer.js';
import { JOBS } from './src/jobs/index.js';
import { startJobs } from './src/jobs/runner.js';
import { createAdminFromSettings } from './src/services/accounts/index.js';

/**
 * Resolves once requests are answered. `prepare` runs on the context before the first of them, and
 * `parts` replaces parts of the context.
 */
export async function startServer(
  settings,
  { jobs = JOBS, prepare = createAdminFromSettings, ...parts } = {},
) {
  const context = await openContext(settings, parts);
  let http;
  try {
    await prepare(context);
    http = await listen(createApp(context), settings);
  } catch (error) {
    await closeContext(context);
    throw error;
  }
  const { url } = http;
  context.publicUrl = publicUrlOf(settings, url);
  const stopJobs = startJobs(context, jobs);

  async function stop() {
    await Promise.all([context.streams.close(), http.close(), stopJobs()]);
    await closeContext(context);
  }
  return { url, context, stop };
}
