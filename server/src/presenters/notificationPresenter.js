// What the event stream carries.
import { pick } from '../utils/pick.js';
import { presentCard } from './dealerPresenter.js';

const HINT_FIELDS = [
  ...['topic', 'listingId', 'phone'],
  ...['isRead', 'passed', 'isRaise', 'hasEnded', 'status', 'otherQuoteCount'],
];

/** Only the event of a new car has one, and it is null if the car has since left New. */
const presentNewCar = (seen) => seen && presentCard(seen, seen.now);

export const presentNotification = (announcement, badge, newCar) => ({
  ...pick(announcement, ['kind', 'listingId', 'title', 'body']),
  badge,
  listing: presentNewCar(newCar),
});

export const presentHint = (hint, badge, newCar) => ({
  kind: 'refresh',
  ...pick(hint, HINT_FIELDS),
  badge,
  listing: presentNewCar(newCar),
});
