// What the event stream carries, as JSON.
import { joinJson } from '../tuning/joinJson.js';
import { pick } from '../utils/pick.js';
import { writeCard } from './dealerPresenter.js';

const HINT_FIELDS = [
  ...['topic', 'listingId', 'phone'],
  ...['isRead', 'passed', 'isRaise', 'hasEnded', 'status', 'otherQuoteCount'],
];

/** Only the event of a new car has a `listing`, and it is null if the car has since left New. */
function writeEvent(fields, newCar) {
  if (newCar === undefined) return JSON.stringify(fields);
  return joinJson(fields, `"listing":${newCar && writeCard(newCar, newCar.now)}`);
}

export function writeNotification({ kind, listingId, title, body, needsReceipt }, badge, newCar) {
  const fields = { kind, listingId, title, body, needsReceipt: Boolean(needsReceipt), badge };
  return writeEvent(fields, newCar);
}

export const writeHint = (hint, badge, newCar) =>
  writeEvent({ kind: 'refresh', ...pick(hint, HINT_FIELDS), badge }, newCar);
