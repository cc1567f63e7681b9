// The app's life on a phone: in front or behind, its timers, and the tasks that run without a screen.
// As in React Native's JavaTimerManager, timers stop behind a paused activity unless a task runs.
import { setTimeout as realDelay } from 'node:timers/promises';
import { AppRegistry, AppState, NativeModules } from 'react-native';

const stateListeners = new Set();
const headlessTasks = new Map();
const backgroundTasks = new Map();
let isBehind = false;
let runningTaskCount = 0;
let overdue = [];

/** The options of Android's foreground service while it runs, or else null. */
export const service = { options: null };

const areTimersStopped = () => isBehind && !runningTaskCount;

function fireOverdue() {
  if (!areTimersStopped()) overdue.splice(0).forEach(({ fire }) => fire());
}

function stopInBackground(set, clear) {
  const [start, end] = [global[set], global[clear]];
  global[set] = (callback, delay, ...values) => {
    const fire = () => callback(...values);
    const timer = start(() => {
      if (!areTimersStopped()) fire();
      else if (!overdue.some((each) => each.timer === timer)) overdue.push({ timer, fire });
    }, delay);
    return timer;
  };
  global[clear] = (timer) => {
    overdue = overdue.filter((each) => each.timer !== timer);
    end(timer);
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  isBehind = state === 'background';
  [...stateListeners].forEach(({ listener }) => listener(state));
  fireOverdue();
}

async function withTimers(task) {
  runningTaskCount += 1;
  fireOverdue();
  await task();
  runningTaskCount -= 1;
}

/** What Android does at the service's start, and again in a new process after killing the old. */
export function runService(options) {
  service.options = options;
  withTimers(headlessTasks.get(options.taskName)()).then(() => (service.options = null));
}

export const defineTask = (name, task) => backgroundTasks.set(name, task);

export const runBackgroundTask = (name) => withTimers(backgroundTasks.get(name));

/** Waits for `check` to stop throwing. Testing Library's waitFor needs timers, which may be stopped. */
export async function eventually(check) {
  for (const giveUpAt = Date.now() + 20_000; ; await realDelay(20)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
    }
  }
}

export function installLifecycle() {
  stopInBackground('setTimeout', 'clearTimeout');
  stopInBackground('setInterval', 'clearInterval');
  AppState.addEventListener = (type, listener) => {
    const subscription = { listener, remove: () => stateListeners.delete(subscription) };
    if (type === 'change') stateListeners.add(subscription);
    return subscription;
  };
  AppRegistry.registerHeadlessTask = (name, provider) => headlessTasks.set(name, provider);
  NativeModules.RNBackgroundActions = {
    async start(options) {
      if (isBehind) throw Error('startForegroundService() not allowed');
      runService(options);
    },
  };
}
