// Runs each job on its interval, and at once when a signal says that it has work.

/** A job is `{ name, everyMs, wakeOn?, run }`. `run` resolves to true while it has more to do. */
function startJob(context, { name, everyMs, wakeOn = [], run }) {
  let running = null;
  let isWanted = false;
  let isStopped = false;

  async function drain() {
    while (isWanted && !isStopped) {
      isWanted = false;
      try {
        if (await run(context)) isWanted = true;
      } catch (error) {
        context.log.error({ job: name, err: error }, 'a job failed and will run again');
      }
      // SQLite answers without yielding, so a long backlog would otherwise starve requests.
      await new Promise(setImmediate);
    }
    running = null;
  }

  function wake() {
    isWanted = true;
    running ??= new Promise(setImmediate).then(drain);
  }

  const timer = setInterval(wake, everyMs);
  const unsubscribers = wakeOn.map((topic) => context.signals.on(topic, wake));
  wake();

  return async () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    await running;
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
