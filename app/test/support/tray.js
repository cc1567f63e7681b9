// The phone's notification tray and icon badge as expo-notifications shows them, for a test to read.
const tapListeners = new Set();

export const tray = {};

export const resetTray = () =>
  Object.assign(tray, { permission: 'granted', answer: 'granted', shown: [], badge: 0, tap: null });

/** Taps a shown notification. With the app closed, that is the tap which launches it. */
export function tapNotification(request) {
  tray.tap = { notification: { date: 1, request } };
  tapListeners.forEach((listener) => listener(tray.tap));
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: async () => ({
    status: tray.permission,
    canAskAgain: tray.permission !== 'denied',
  }),
  requestPermissionsAsync: async () => void (tray.permission = tray.answer),
  scheduleNotificationAsync: async (request) => void tray.shown.push(request),
  dismissAllNotificationsAsync: async () => void (tray.shown = []),
  setBadgeCountAsync: async (count) => void (tray.badge = count),
  getLastNotificationResponse: () => tray.tap,
  clearLastNotificationResponse: () => void (tray.tap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
