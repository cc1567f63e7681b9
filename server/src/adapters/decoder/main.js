// A decoder process. Its one argument is the memory that it may use, in bytes.
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../utils/errors.js';
import { makeSizes, shrink, unreadable } from './sizes.js';

const TASKS = { makeSizes, shrink };

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
// If the machine runs short of memory, Linux ends this process and not the server.
await writeFile('/proc/self/oom_score_adj', '1000').catch(() => {});

// A terminal or systemd signals every process at once, and the server still wants this picture.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

const watcher = new Worker(new URL('watchMemory.js', import.meta.url), {
  workerData: Number(process.argv[2]),
});
await once(watcher, 'message');

process.on('message', async ({ task, picture }) => {
  watcher.postMessage(true);
  const outcome = await TASKS[task](picture).then(
    (result) => ({ result }),
    (error) => {
      const { code, message } = error instanceof Refusal ? error : unreadable();
      return { refusal: { code, message } };
    },
  );
  watcher.postMessage(false);
  process.send({ ...outcome, memory: process.memoryUsage.rss() });
});
process.send('started');
