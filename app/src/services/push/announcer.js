// Shows notifications in the tray, or else in a toast, and acknowledges those that could be seen.
import { MAX_SEEN_EVENTS } from '@dealer-car-buying/rules/notifications';
import { showToast } from '../toast';
import { condense } from './condense';
import { isInFront, watchBackground, watchForeground } from './foreground';
import { findWhatTrayShows, showInTray, TRAY } from './notifier';

const GATHER_MS = 250;
const MOST_IN_TRAY_AT_ONCE = 3;

/** Resolves to those that were shown. A relayed one is shown by the tab that holds the stream. */
async function tryTray(notifications) {
  const showable = notifications.filter(await findWhatTrayShows());
  const own = showable.filter(({ relayed }) => !relayed);
  for (const each of condense(own, MOST_IN_TRAY_AT_ONCE)) await showInTray(each);
  return showable;
}

/** `acknowledge(eventIds)` tells the server, and `onOpen(notification)` answers a toast's button. */
export function createAnnouncer({ acknowledge, onOpen }) {
  let arrived = [];
  let unshown = [];
  let unacknowledged = [];
  let endGathering = () => {};
  let showing = Promise.resolve();

  // Android stops every timer of an app that is not in front, so only one in front waits for more.
  const gather = () =>
    new Promise((resolve) => {
      endGathering = resolve;
      if (isInFront()) setTimeout(resolve, GATHER_MS);
      else resolve();
    });

  function toastUnshown() {
    const [notification] = condense(unshown, 1);
    const action = notification.listingId && { title: 'Open', onPress: () => onOpen(notification) };
    showToast(notification.title, { action, tone: 'news' });
    unacknowledged.push(...unshown);
    unshown = [];
  }

  async function acknowledgeShown() {
    const shown = unacknowledged.filter(({ id }) => id).slice(-MAX_SEEN_EVENTS);
    if (!shown.length || !(isInFront() || TRAY.countsAsSeen)) return;
    unacknowledged = [];
    await acknowledge(shown.map(({ id }) => id)).catch(() => unacknowledged.unshift(...shown));
  }

  /** What nobody can see yet stays for the next call. */
  async function show() {
    if (arrived.length) {
      await gather();
      const notifications = arrived;
      arrived = [];
      const shown = await tryTray(notifications).catch(() => []);
      unacknowledged.push(...shown);
      unshown.push(...notifications.filter((each) => !shown.includes(each)));
    }
    if (unshown.length && isInFront()) toastUnshown();
    acknowledgeShown();
  }

  const showInTurn = () => (showing = showing.then(show));
  const watchers = [watchForeground(showInTurn), watchBackground(() => endGathering())];

  return {
    /**
     * Takes any event, and resolves once it has been dealt with. A silent hint shows nothing, but is
     * a chance to acknowledge again.
     */
    receive(event) {
      if (event.kind !== 'refresh') arrived.push(event);
      return showInTurn();
    },
    /** Resolves when all that has arrived is shown and the server knows, as far as can be. */
    finish: () => showing.then(acknowledgeShown),
    stop: () => watchers.forEach((stop) => stop()),
  };
}
