// The browser's notifications. The page's title carries the badge, and so does an installed app's icon.
import { createSubscribers } from './subscribers';

const shown = new Set();
const tapWatchers = createSubscribers();
const permissionWatchers = createSubscribers();

/** A browser has no link to its settings, and may be running at an empty desk. */
export const TRAY = { countsAsSeen: false, openSettings: null };

/** Resolves to granted, denied or undetermined, or to unavailable where none can ever show. */
export async function readPermission() {
  if (!window.isSecureContext || !window.Notification) return 'unavailable';
  const { permission } = window.Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

export const listMuted = async () => [];

/** Resolves to a test of whether the tray would show a notification. */
export async function findWhatTrayShows() {
  const permission = await readPermission();
  return () => permission === 'granted';
}

export const askPermission = () =>
  window.Notification.requestPermission().then(permissionWatchers.tell);

export const watchPermission = permissionWatchers.add;

/** A browser may ask only on a tap. */
export async function askPermissionUnprompted() {}

function showFromPage(title, options) {
  const notification = new window.Notification(title, options);
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapWatchers.tell(options.data);
  };
}

const findWorker = () => window.navigator.serviceWorker?.getRegistration('/app/');

/** Showing the same event again replaces it. */
export async function showInTray({ id, title, body, kind, listingId }) {
  const options = { body, tag: id, icon: '/app/icons/192.png', data: { kind, listingId } };
  try {
    showFromPage(title, options);
  } catch {
    // A phone's browser allows them only from a service worker. Nothing is sent through any relay.
    await (await findWorker()).showNotification(title, options);
  }
}

export async function clearTray() {
  const fromWorker = (await (await findWorker())?.getNotifications?.()) ?? [];
  [...shown, ...fromWorker].forEach((notification) => notification.close());
}

export const setIconBadge = async (count) => window.navigator.setAppBadge?.(count);

window.navigator.serviceWorker?.addEventListener('message', ({ data }) =>
  tapWatchers.tell(data.tapped),
);

export const watchTaps = tapWatchers.add;
