// Shows notifications in the tray, or else in a toast, and acknowledges those that could be seen.
import { isNewCar, isWin, MAX_SEEN_EVENTS } from '@dealer-car-buying/rules/notifications';
import { showToast } from '../toast';
import { isInFront, watchBackground, watchForeground } from './foreground';
import { findWhatTrayShows, showInTray, TRAY } from './notifier';

const GATHER_MS = 250;
// A new car reaches thousands of screens at once, and the server waits 30 s for their receipts.
const RECEIPT_SPREAD_MS = 10_000;
const MOST_IN_TRAY_AT_ONCE = 3;

function summarise(notifications) {
  const count = notifications.length;
  const onlyNewCars = notifications.every(isNewCar);
  return {
    id: notifications.at(-1).id,
    kind: onlyNewCars ? 'new_listing' : 'summary',
    title: onlyNewCars ? `${count} new cars` : `${count} updates`,
    body: `${notifications.at(-1).title}, and ${count - 1} more`,
  };
}

/** At most `limit` notifications. Wins are the last to be folded away, and come last, so on top. */
function condense(notifications, limit) {
  if (notifications.length <= limit) return notifications;
  const wins = notifications.filter(isWin).slice(0, limit - 1);
  return [summarise(notifications.filter((each) => !wins.includes(each))), ...wins];
}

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
  // Shown where nobody may be looking, and then seen but not yet reported to the server.
  let unseen = [];
  let seenIds = [];
  let receiptTimer;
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
    unseen.push(...unshown);
    unshown = [];
  }

  async function sendReceipt() {
    clearTimeout(receiptTimer);
    receiptTimer = undefined;
    const ids = seenIds.slice(-MAX_SEEN_EVENTS);
    seenIds = [];
    if (ids.length) await acknowledge(ids).catch(() => seenIds.unshift(...ids));
  }

  function noteSeen() {
    if (!isInFront() && !TRAY.countsAsSeen) return;
    const awaited = unseen.filter(({ id, needsReceipt }) => id && needsReceipt !== false);
    seenIds.push(...awaited.map(({ id }) => id));
    unseen = [];
    if (!seenIds.length) return;
    if (isInFront()) receiptTimer ??= setTimeout(sendReceipt, Math.random() * RECEIPT_SPREAD_MS);
    else sendReceipt();
  }

  /** What nobody can see yet stays for the next call. */
  async function show() {
    if (arrived.length) {
      await gather();
      const notifications = arrived;
      arrived = [];
      const shown = await tryTray(notifications).catch(() => []);
      unseen.push(...shown);
      unshown.push(...notifications.filter((each) => !shown.includes(each)));
    }
    if (unshown.length && isInFront()) toastUnshown();
    noteSeen();
  }

  function hurry() {
    endGathering();
    sendReceipt();
  }

  const showInTurn = () => (showing = showing.then(show));
  const watchers = [watchForeground(showInTurn), watchBackground(hurry)];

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
    finish: () => showing.then(sendReceipt),
    stop: () => watchers.forEach((stop) => stop()),
  };
}
