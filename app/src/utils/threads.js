// What the screens work out from a seller's thread.
import { formatPhone } from '@dealer-car-buying/rules/formats';

const STAGE_PILLS = {
  asking: { label: 'Being asked about' },
  confirming: { label: 'Seller to confirm' },
  ready: { label: 'Ready for a draft', tone: 'amber' },
  over: { label: 'Not going ahead' },
};

export const sellerTitle = ({ sellerName, phone }) => sellerName ?? formatPhone(phone);

/** The phone, unless the title is the phone already. */
export const sellerSubtitle = ({ sellerName, phone }) => sellerName && formatPhone(phone);

export const canBeTexted = ({ canText, optedOut }) => canText && !optedOut;

/** Where a car stands that has no listing yet. */
export const stagePillOf = ({ stage, isLapsed }) =>
  isLapsed ? { label: 'Seller went quiet' } : STAGE_PILLS[stage];

/** The rego, unless the title is the rego already. */
export const plateOf = ({ title, facts }) => facts.registration !== title && facts.registration;

/** A name that tells two cars of one model apart. */
export const carName = (car) => (plateOf(car) ? `${car.title} (${plateOf(car)})` : car.title);

export const canDraft = ({ listingId, stage }) => !listingId && stage !== 'over';

export const carOf = ({ cars }, { carId, listingId }) =>
  cars.find((car) => car.id === carId || (listingId && car.listingId === listingId));

/** The cars that are not over, or else the latest. */
export function carsInPlay({ cars }) {
  const unfinished = cars.filter(({ stage }) => stage !== 'over');
  return unfinished.length ? unfinished : cars.slice(-1);
}

/** The car that staff most likely opened the thread for. */
export const mostPressingCar = (thread) =>
  [thread.choice, ...thread.tasks].map((need) => need && carOf(thread, need)).find(Boolean) ??
  carsInPlay(thread).at(-1);

const isByAPerson = ({ direction, authorName }) => direction === 'in' || Boolean(authorName);

/** The texts on screen as a reply is begun. It lists ids, as a late text can land among others. */
export const textsSeenIn = ({ lastMessageId, messages }) => ({
  lastMessageId,
  textIds: messages.filter(isByAPerson).map(({ id }) => id),
});

/** The latest text that a person, not the server, has added since `textsSeenIn` was taken. */
export const textSince = ({ messages }, { textIds }) =>
  messages.findLast((message) => isByAPerson(message) && !textIds.includes(message.id));
