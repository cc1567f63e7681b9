// Folds a burst of notifications, as after a gap, into a few that are worth an alert.
import { isNewCar, isWin } from '@dealer-car-buying/rules/notifications';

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
export function condense(notifications, limit) {
  if (notifications.length <= limit) return notifications;
  const wins = notifications.filter(isWin).slice(0, limit - 1);
  return [summarise(notifications.filter((each) => !wins.includes(each))), ...wins];
}
