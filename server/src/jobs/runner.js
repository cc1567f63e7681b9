// Runs each job on its interval, and at once when a signal says that it has work.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { isHeld } from '../services/operations/index.js';
import { createWakeLoop } from '../utils/wakeLoop.js';

const RETRY_AFTER = 10 * SECOND;

/**
 * A job is `{ name, everyMs, wakeOn?, runsWhileHeld?, run }`. `run` resolves to true while it has
 * more to do. Under a restore's hold only those run that are marked `runsWhileHeld`.
 */
async function runJob(context, { name, run, runsWhileHeld }) {
  const { failuresByJob } = context.serverState;
  const startedAt = context.clock.now();
  try {
    if (!runsWhileHeld && (await isHeld(context))) return false;
    const hasMore = await run(context);
    if (startedAt >= failuresByJob.get(name)?.retryAt) failuresByJob.delete(name);
    return hasMore;
  } catch (error) {
    const count = (failuresByJob.get(name)?.count ?? 0) + 1;
    failuresByJob.set(name, { count, retryAt: error.retryAt ?? 0 });
    throw error;
  }
}

function startJob(context, job) {
  let retry;
  const { wake, stop } = createWakeLoop(() =>
    runJob(context, job).catch((error) => {
      context.log.error({ job: job.name, err: error }, 'a job failed and will run again');
      clearTimeout(retry);
      retry = setTimeout(wake, RETRY_AFTER).unref();
      return false;
    }),
  );
  const timer = setInterval(wake, job.everyMs);
  const unsubscribers = (job.wakeOn ?? []).map((topic) => context.signals.on(topic, wake));
  wake();

  return () => {
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return stop();
  };
}

/** Starts the jobs, and gives a function that stops them once their current runs finish. */
export function startJobs(context, jobs) {
  const stoppers = jobs.map((job) => startJob(context, job));
  return () => Promise.all(stoppers.map((stop) => stop()));
}

/** Runs the jobs in turn until none has more to do. A second pass takes up what the first caused. */
export async function runUntilIdle(context, jobs) {
  for (const job of [...jobs, ...jobs]) while (await runJob(context, job));
}
