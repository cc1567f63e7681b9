// A thread's cars: their stages, their facts, and which of them is being asked about.
import { CONDITION_FLAGS, FACT_LABELS } from '../carFacts.js';
import { FRESH_START_AFTER } from '../conversation.js';
import { PHOTO_COUNT } from '../limits.js';
import { closeTasks, ensureTask, ofCar } from './turn.js';

/** Takes a car or a reading. */
export const hasFacts = ({ facts }) => Object.keys(facts).length > 0;

export const isUnfinished = ({ stage }) => stage === 'asking' || stage === 'confirming';

export const carWithId = ({ cars }, id) => cars.find((car) => car.id === id);

export const listingOf = ({ listings }, car) => listings.find(({ id }) => id === car.listingId);

export const carOfListing = ({ cars }, id) => cars.find(({ listingId }) => listingId === id);

export const carsUnderWay = ({ cars }) => cars.filter(({ stage }) => stage !== 'over');

export function onlyCarUnderWay(state) {
  const [car, second] = carsUnderWay(state);
  return second ? undefined : car;
}

/** The car last spoken of, if it is waiting for its draft. The seller can still correct it. */
export const lastCarIfReady = ({ cars, thread }) =>
  cars.find(({ id, stage }) => id === thread.carId && stage === 'ready');

/** The car being asked about: the one last spoken of, or else the oldest that is unfinished. */
export function currentCar(state) {
  const last = carWithId(state, state.thread.carId);
  return last && isUnfinished(last) ? last : state.cars.find(isUnfinished);
}

/** The car that stands for a thread: the one being asked about, or else the latest. */
export const leadingCar = (state) =>
  currentCar(state) ?? carsUnderWay(state).at(-1) ?? state.cars.at(-1);

/** The lapsed car that a text would take up again if it names no other. */
export const lapsedCar = (state) =>
  carsUnderWay(state).length ? undefined : state.cars.findLast(({ course }) => course.isLapsed);

/** The cars that a text can be about. A sale counts for a while, so that word of it does not begin a new car. */
export const carsTextMayMean = (state) =>
  state.cars.filter((car) => {
    const { status, endedAt } = listingOf(state, car) ?? {};
    const isJustSold = status === 'accepted' && state.now - endedAt < FRESH_START_AFTER;
    return car.stage !== 'over' || car.course.isLapsed || isJustSold;
  });

/** The facts that a listing holds. It comes with its seller's `name` and `suburb`. */
export function factsOfListing(listing) {
  const facts = {};
  for (const name of Object.keys(FACT_LABELS)) {
    const value = listing[name === 'conditionNote' ? 'sellerConditionWords' : name] ?? null;
    if (value !== null) facts[name] = CONDITION_FLAGS.includes(name) ? Boolean(value) : value;
  }
  return facts;
}

/** What is known of a car. Once it has a listing, the listing's facts replace the seller's. */
export function factsOf(state, car) {
  const { name } = state.thread;
  const listing = listingOf(state, car);
  // Node 20 is many times slower to add to a spread copy, and Intake does this for every row.
  return Object.assign({}, car.facts, name && { name }, listing && factsOfListing(listing));
}

/** `since` is when its wait began, and `course` what the questions have to remember about it. */
export function addCar(turn) {
  const car = {
    id: turn.newIds.shift(),
    stage: 'asking',
    facts: {},
    sources: {},
    course: {},
    listingId: null,
    textedAt: turn.message && !turn.thread.practice ? turn.now : null,
    since: turn.now,
    dueAt: null,
    pictureCount: 0,
  };
  turn.cars.push(car);
  return car;
}

export function moveTo(turn, car, stage) {
  if (car.stage === stage) return;
  if (car.stage === 'ready') closeTasks(turn, ['readyForDraft'], ofCar(car));
  Object.assign(car, { stage, since: turn.now });
  car.course.isLapsed = false;
  const { course } = turn.thread;
  if (stage === 'over' && course.otherCar?.carId === car.id) course.otherCar = null;
}

/** Starts the wait for each unfinished car's nudge and lapse again. */
export function restartWaits(turn) {
  for (const car of turn.cars.filter(isUnfinished)) car.since = turn.now;
}

export const lacksPictures = ({ pictureCount }) => pictureCount < PHOTO_COUNT.min;

export function makeReady(turn, car) {
  moveTo(turn, car, 'ready');
  ensureTask(turn, 'readyForDraft', car);
  if (lacksPictures(car)) ensureTask(turn, 'needsPhotos', car);
}

/** Gives up a car that has no listing. */
export function drop(turn, car) {
  moveTo(turn, car, 'over');
  car.course.isLapsed = false;
  closeTasks(turn, ['needsPhotos', 'vinPhoto'], ofCar(car));
}
