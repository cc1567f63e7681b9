// The phone's notification tray and icon badge as expo-notifications shows them, for a test to read.
import { Platform } from 'react-native';

const IMPORTANCE = { NONE: 2, HIGH: 6 };
const tapListeners = new Set();

export const tray = {};

export const resetTray = () =>
  Object.assign(tray, {
    permission: 'granted',
    answer: 'granted',
    shown: [],
    alertCount: 0,
    badge: 0,
    tap: null,
    mutedChannels: [],
    hasPlaceOnIos: true,
    onDying: null,
  });

/** Taps a shown notification. With the app closed, that is the tap which launches it. */
export function tapNotification(request) {
  tray.tap = { notification: { date: 1, request } };
  tapListeners.forEach((listener) => listener(tray.tap));
}

/** Android drops what is posted to a muted channel, with no error. The same identifier replaces. */
function post(request) {
  // With `onDying` set, the process is killed before the call gets through.
  if (tray.onDying) return new Promise(() => tray.onDying());
  if (tray.mutedChannels.includes(request.trigger?.channelId)) return;
  const isReplaced = ({ identifier }) => identifier && identifier === request.identifier;
  tray.shown = [...tray.shown.filter((each) => !isReplaced(each)), request];
  tray.alertCount += 1;
}

export const expoNotifications = {
  AndroidImportance: IMPORTANCE,
  setNotificationHandler() {},
  // What the member chose for a channel outlasts what the app asks for.
  setNotificationChannelAsync: async (id, { name, importance }) => ({
    id,
    name,
    importance: tray.mutedChannels.includes(id) ? IMPORTANCE.NONE : importance,
  }),
  getPermissionsAsync: async () => ({
    status: tray.permission,
    canAskAgain: tray.permission !== 'denied',
    ...(Platform.OS === 'ios' && { ios: { allowsAlert: tray.hasPlaceOnIos } }),
  }),
  requestPermissionsAsync: async () => void (tray.permission = tray.answer),
  scheduleNotificationAsync: async (request) => post(request),
  dismissAllNotificationsAsync: async () => void (tray.shown = []),
  async setBadgeCountAsync(count) {
    tray.badge = count;
    if (count === 0 && Platform.OS === 'android') tray.shown = [];
  },
  getLastNotificationResponse: () => tray.tap,
  clearLastNotificationResponse: () => void (tray.tap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
