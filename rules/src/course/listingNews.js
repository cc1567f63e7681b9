// What becomes of a car, and of its tasks, as its listing moves on.
import { DEALER_CALL_WAIT, VERIFIED_NEWS_WAIT } from '../conversation.js';
import { hasEnded } from '../lifecycle.js';
import { NEWS } from '../sellerWording.js';
import {
  addCar,
  carOfListing,
  carWithId,
  currentCar,
  factsOfListing,
  listingOf,
  moveTo,
} from './cars.js';
import { flagOptOut } from './consent.js';
import {
  addEffect,
  ask,
  cancelQueuedQuestions,
  closeTasks,
  hasTask,
  ofCar,
  openTask,
} from './turn.js';

const ENDED_BY_REMOVAL = ['choiceInDoubt', 'wantsToWithdraw', 'withdrawalAnswer', 'optedOut'];
const NEEDED_TO_PUBLISH = ['needsPhotos', 'vinPhoto'];

const ofListing =
  ({ id }) =>
  ({ listingId }) =>
    listingId === id;

const SLIPS_IN_A_PLATE = 2;

/** Whether staff's plate could be the seller's with a slip put right, or either has none. */
const couldBeSame = (texted, typed) =>
  !texted ||
  !typed ||
  (texted.length === typed.length &&
    [...texted].filter((mark, at) => mark !== typed[at]).length <= SLIPS_IN_A_PLATE);

/** The car that a new listing is of. A plainly different plate is a different car. */
function findListedCar(turn) {
  const { listing } = turn;
  const plate = listing.registration;
  const unlisted = turn.cars.filter(
    (car) => !car.listingId && (car.stage !== 'over' || car.course.isLapsed),
  );
  const samePlate = unlisted.findLast(({ facts }) => facts.registration === plate);
  const [only, second] = unlisted.filter(({ stage }) => stage !== 'over');
  const isOnlyOne = only && !second && couldBeSame(only.facts.registration, plate);
  const relisted = listing.relistedFromId && carOfListing(turn, listing.relistedFromId);
  return samePlate ?? (relisted || (isOnlyOne && !listing.relistedFromId ? only : addCar(turn)));
}

/** A listing has this thread's phone for the first time. `carId` says which car it was made from. */
export function takeListing(turn) {
  const { listing, thread } = turn;
  const asked = currentCar(turn);
  const car = carWithId(turn, turn.carId) ?? findListedCar(turn);
  moveTo(turn, car, hasEnded(listing.status) ? 'over' : 'drafted');
  car.listingId = listing.id;
  Object.assign(thread, { closed: 0, name: thread.name ?? listingOf(turn, car).name });
  closeTasks(turn, ['unclear'], ofCar(car));
  for (const task of turn.tasks.filter(ofCar(car))) task.listingId = listing.id;
  flagOptOut(turn);
  if (thread.course.otherCar?.carId === car.id && !hasTask(turn, 'whichCar'))
    openTask(turn, 'whichCar', car);
  if (car === asked) {
    cancelQueuedQuestions(turn);
    ask(turn);
  }

  if (turn.isMoved) thread.hasNotice = 0;
  addEffect(turn, 'notice', { listingId: listing.id });
  if (listing.status !== 'draft') addEffect(turn, 'news', { listingId: listing.id });
  if (listing.quoteCount) addEffect(turn, 'menu', { listingId: listing.id });
}

/** Staff have found that the listing belongs to another phone. */
export function loseListing(turn) {
  const { listing } = turn;
  const car = carOfListing(turn, listing.id);
  addEffect(turn, 'cancelTexts', { listingId: listing.id });
  closeTasks(turn, [...ENDED_BY_REMOVAL, ...NEEDED_TO_PUBLISH], ofListing(listing));
  if (!car) return;
  moveTo(turn, car, 'over');
  Object.assign(car, { listingId: null, course: {} });
}

/** Closes the tasks whose new fact, or VIN, staff have now put in the listing. */
export function takeEdit(turn) {
  const listing = turn.listings.find(({ id }) => id === turn.listing.id);
  const facts = factsOfListing(listing);
  const isTaken = ({ field, from, to }) =>
    field === 'conditionNote' ? (facts[field] ?? null) !== from : facts[field] === to;
  closeTasks(turn, ['changedFact'], (task) => ofListing(listing)(task) && isTaken(task.change));
  if (listing.vin) closeTasks(turn, ['vinPhoto'], ofListing(listing));
}

function endCar(turn, car) {
  const { listing, listings, thread } = turn;
  addEffect(turn, 'cancelTexts', { listingId: listing.id, kind: 'menu' });
  thread.awaitedSince = null;
  if (car) moveTo(turn, car, 'over');
  // A sale does not settle a doubt about the choice, and a listing that is being corrected will be back.
  if (listing.status === 'accepted' || listing.withdrawnToCorrect) return;
  const isLast = listings.every(({ status }) => hasEnded(status));
  const isSettled = (task) => ofListing(listing)(task) || (isLast && !task.carId);
  closeTasks(turn, [...ENDED_BY_REMOVAL, ...NEEDED_TO_PUBLISH], isSettled);
  flagOptOut(turn);
}

/** The listing has a new status, or its deal has fallen through. */
export function takeStatus(turn) {
  const { listing, now } = turn;
  const car = carOfListing(turn, listing.id);
  const isVerified = listing.status === 'verified';
  if (car) {
    const isSold = listing.status === 'accepted' && car.stage !== 'over';
    car.course.tellVerifiedAt = isVerified ? now + VERIFIED_NEWS_WAIT : null;
    car.course.askOfCallAt = isSold ? now + DEALER_CALL_WAIT : null;
  }
  if (listing.status === 'open') closeTasks(turn, NEEDED_TO_PUBLISH, ofListing(listing));
  if (hasEnded(listing.status)) endCar(turn, car);
  if (!isVerified) addEffect(turn, 'news', { listingId: listing.id });
}

/** Staff dismissed the choice that `listing` still shows. The seller was told to expect word. */
export function takeDismissal(turn) {
  const { listing } = turn;
  closeTasks(turn, ['choiceInDoubt'], ofListing(listing));
  addEffect(turn, 'text', {
    kind: 'news',
    body: NEWS.choiceDismissed(listing),
    listingId: listing.id,
  });
}
