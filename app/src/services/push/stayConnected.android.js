// "Stay connected": a foreground service that holds the stream, and keeps timers running, while the
// app is closed. The library's own wrapper names the task anew at each start, so Android could not
// resume it in a new process; its native module is called directly instead.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { COLORS } from '../../constants/theme';
import { readToken } from '../tokenStore';
import { listen } from './listening';
import { setIconBadge } from './notifier';
import { createSubscribers } from './subscribers';

// Holds the id of the member who turned it on, since no screen may be there to say who that is.
const CHOICE_KEY = 'stayConnected';

const SERVICE = {
  taskName: 'stayConnected',
  taskTitle: 'Staying connected',
  taskDesc: 'You will be alerted while the app is closed.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: COLORS.brand,
  foregroundServiceType: ['specialUse'],
};

const stoppers = createSubscribers();
let runningCount = 0;

/** The service lasts as long as this does. */
async function holdStream() {
  const [memberId, token] = await Promise.all([AsyncStorage.getItem(CHOICE_KEY), readToken()]);
  if (!memberId || !token) return;
  let end;
  const ended = new Promise((resolve) => (end = resolve));
  const forgetStopper = stoppers.add(end);
  const onEvent = ({ badge }) => badge === undefined || setIconBadge(badge).catch(() => {});
  const { stop } = listen({ token, memberId }, { onEvent, onRefused: end });
  await ended;
  forgetStopper();
  await stop();
}

// A task that rejects is never reported as finished, which would leave the service running.
AppRegistry.registerHeadlessTask(SERVICE.taskName, () => async () => {
  runningCount += 1;
  await holdStream().catch(() => {});
  runningCount -= 1;
});

const isOn = async () => Boolean(await AsyncStorage.getItem(CHOICE_KEY));

/** Starts the service if it is wanted and has ended. Android allows that only to an app in front. */
async function resume() {
  if ((await isOn()) && !runningCount) await NativeModules.RNBackgroundActions.start(SERVICE);
}

async function turnOff() {
  await AsyncStorage.removeItem(CHOICE_KEY).finally(stoppers.tell);
}

async function turnOn(memberId) {
  await AsyncStorage.setItem(CHOICE_KEY, memberId);
  await resume().catch(async (error) => {
    await turnOff();
    throw error;
  });
}

export const stayConnected = { isOn, turnOn, turnOff, resume };
