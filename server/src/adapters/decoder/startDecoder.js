// The server's side of one decoder process, which takes one picture at a time.
import { fork } from 'node:child_process';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { Refusal } from '../../utils/errors.js';
import { OutageError } from '../../utils/outages.js';

const MB = 1024 ** 2;
const LIMITS = { memory: 700 * MB, time: 90 * SECOND };
const START_TIME = 30 * SECOND;
const IDLE_LIFE = 30 * SECOND;
// The HEIC decoder never gives memory back, so a process that has grown is replaced.
const MAX_IDLE_MEMORY = 200 * MB;

const tooHeavy = () =>
  new Refusal('too_large', 'That picture takes too much to open. Send a smaller copy, as a JPEG');

export function startDecoder({ memory, time } = LIMITS) {
  const child = fork(new URL('main.js', import.meta.url), [String(memory)], {
    execArgv: [],
    // It reads strangers' files, so it is told no secrets. One heap keeps its memory low.
    env: { MALLOC_ARENA_MAX: '1' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const ended = new Promise((resolve) => child.on('exit', resolve).on('error', resolve));
  let state = 'busy';
  let isServerStopping = false;
  let timer;
  let hear;
  child.on('message', (message) => hear(message));
  ended.then(() => {
    state = 'ended';
    clearTimeout(timer);
    hear(null);
  });

  /** The process's next message, or null if it ends first. */
  const nextMessage = () => new Promise((resolve) => (hear = resolve));
  const started = nextMessage();

  function kill() {
    state = 'ended';
    hear(null);
    child.kill('SIGKILL');
    return ended;
  }

  function killAfter(wait) {
    clearTimeout(timer);
    timer = setTimeout(kill, wait);
  }

  async function run(task, picture) {
    state = 'busy';
    killAfter(START_TIME);
    if (!(await started)) throw new OutageError('The picture decoder did not start');
    killAfter(time);
    child.send({ task, picture });
    const reply = await nextMessage();
    if (reply?.memory < MAX_IDLE_MEMORY) {
      state = 'idle';
      killAfter(IDLE_LIFE);
    } else {
      await kill();
    }
    if (!reply) throw isServerStopping ? new OutageError('The server is stopping') : tooHeavy();
    if (reply.refusal) throw new Refusal(reply.refusal.code, reply.refusal.message);
    return reply.result;
  }

  return {
    run,
    ended,
    isIdle: () => state === 'idle',
    stop() {
      isServerStopping = true;
      return kill();
    },
  };
}
