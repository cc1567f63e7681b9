// Shows notifications in the tray, or else in a toast, and acknowledges those that could be seen.
import { showToast } from '../toast';
import { condense } from './condense';
import { isInFront } from './foreground';
import { readPermission, showInTray, TRAY } from './notifier';

const GATHER_MS = 250;
const MOST_IN_TRAY_AT_ONCE = 3;

/** Resolves to whether they were shown. A relayed one is shown by the tab that holds the stream. */
async function tryTray(notifications) {
  if ((await readPermission()) !== 'granted') return false;
  const own = notifications.filter(({ relayed }) => !relayed);
  for (const each of condense(own, MOST_IN_TRAY_AT_ONCE)) await showInTray(each);
  return true;
}

/** `acknowledge(eventId)` tells the server, and `onOpen(notification)` answers a toast's button. */
export function createAnnouncer({ acknowledge, onOpen }) {
  let arrived = [];
  let unshown = [];
  let owedId = null;
  let timer;

  function stop() {
    clearTimeout(timer);
    timer = undefined;
  }

  function toastUnshown() {
    const [notification] = condense(unshown, 1);
    const action = notification.listingId && { title: 'Open', onPress: () => onOpen(notification) };
    showToast(notification.title, { action, tone: 'news' });
    unshown = [];
  }

  /** Deals with all that waits. What nobody can see yet stays for the next call. */
  async function flush() {
    stop();
    const notifications = arrived;
    arrived = [];
    if (notifications.length && !(await tryTray(notifications).catch(() => false))) {
      unshown.push(...notifications);
    }
    owedId = notifications.findLast(({ id }) => id)?.id ?? owedId;

    if (unshown.length && isInFront()) toastUnshown();
    if (!owedId || unshown.length || !(isInFront() || TRAY.countsAsSeen)) return;
    const id = owedId;
    owedId = null;
    await acknowledge(id).catch(() => (owedId ??= id));
  }

  return {
    flush,
    /** Takes any event. A silent hint shows nothing, but is a chance to acknowledge again. */
    receive(event) {
      if (event.kind !== 'refresh') arrived.push(event);
      timer ??= setTimeout(flush, GATHER_MS);
    },
    stop,
  };
}
