// Runs each job on its interval, and at once when a signal says that it has work.
import { createWakeLoop } from '../utils/wakeLoop.js';

/** A job is `{ name, everyMs, wakeOn?, run }`. `run` resolves to true while it has more to do. */
function startJob(context, { name, everyMs, wakeOn = [], run }) {
  const { wake, stop } = createWakeLoop(async () => {
    try {
      return await run(context);
    } catch (error) {
      context.log.error({ job: name, err: error }, 'a job failed and will run again');
      return false;
    }
  });
  const timer = setInterval(wake, everyMs);
  const unsubscribers = wakeOn.map((topic) => context.signals.on(topic, wake));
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
  for (const { run } of [...jobs, ...jobs]) while (await run(context));
}
