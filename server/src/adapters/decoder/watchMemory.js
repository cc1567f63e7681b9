// Ends the decoder process once it passes its limit of memory. This is a thread of its own, since
// a decoder that is at work cannot be interrupted.
import { parentPort, workerData as limit } from 'node:worker_threads';

const EVERY_MS = 5;

function check() {
  if (process.memoryUsage.rss() > limit) process.kill(process.pid, 'SIGKILL');
}

let timer;
parentPort.on('message', (isAtWork) => {
  clearInterval(timer);
  if (isAtWork) timer = setInterval(check, EVERY_MS);
});
parentPort.postMessage('watching');
