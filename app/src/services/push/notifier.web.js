// The browser's notifications. The page's title carries the badge, since there is no icon.
const shown = new Set();
const tapHandlers = new Set();

/** A browser has no link to its settings, and may be running at an empty desk. */
export const TRAY = { countsAsSeen: false, openSettings: null };

/** Resolves to granted, denied or undetermined, or to unavailable where none can ever show. */
export async function readPermission() {
  if (!window.isSecureContext || !window.Notification) return 'unavailable';
  const { permission } = window.Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

export const askPermission = () => window.Notification.requestPermission();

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
    tapHandlers.forEach((onTap) => onTap({ kind, listingId }));
  };
}

export const clearTray = async () => shown.forEach((notification) => notification.close());

export async function setIconBadge() {}

export function watchTaps(onTap) {
  tapHandlers.add(onTap);
  return () => tapHandlers.delete(onTap);
}
