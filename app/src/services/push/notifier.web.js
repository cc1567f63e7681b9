// The browser's notifications. The page's title carries the badge, since there is no icon.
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

export const askPermission = () =>
  window.Notification.requestPermission().then(permissionWatchers.tell);

export const watchPermission = permissionWatchers.add;

/** A browser may ask only on a tap. */
export async function askPermissionUnprompted() {}

/** Showing the same event again replaces it. */
export async function showInTray({ id, title, body, kind, listingId }) {
  const notification = new window.Notification(title, { body, tag: id });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapWatchers.tell({ kind, listingId });
  };
}

export const clearTray = async () => shown.forEach((notification) => notification.close());

export async function setIconBadge() {}

export const watchTaps = tapWatchers.add;
