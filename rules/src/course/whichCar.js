// Decides which car a text is about, and asks when a different plate or model could mean either of two things.
import { FRESH_START_AFTER, MAX_UNFINISHED_CARS } from '../conversation.js';
import { REPLIES } from '../sellerWording.js';
import {
  addCar,
  carWithId,
  carsTextMayMean,
  carsUnderWay,
  currentCar,
  factsOf,
  hasFacts,
  isUnfinished,
  lapsedCar,
  lastCarIfReady,
  listingOf,
  moveTo,
  onlyCarUnderWay,
} from './cars.js';
import {
  addPictures,
  forgetFacts,
  isDelayed,
  statementOf,
  takeFacts,
  takePictures,
  unfileLatestPictures,
} from './facts.js';
import { QUESTION_FACTS } from './questions.js';
import { closeTasks, openTask, say } from './turn.js';

/** Stands in for the car when only the seller can say whether a text is a correction or a second car. */
const ASK_WHICH = Symbol('ask which car');

const plateOf = (turn, car) => factsOf(turn, car).registration;

const holdsPlate = ({ message }, plate) =>
  Boolean(plate) && message.body.toUpperCase().replace(/\W/g, '').includes(plate);

const carWithPlate = (turn, plate) =>
  carsTextMayMean(turn).findLast((car) => plate && plateOf(turn, car) === plate);

/** "The first one", of two. */
function carByOrder(turn) {
  const underWay = carsUnderWay(turn);
  if (underWay.length !== 2 || turn.reading.facts.registration) return undefined;
  const [, which] =
    /\bthe (first|second|other) (?:one|car)\b/.exec(turn.message.body.toLowerCase()) ?? [];
  const other = underWay.find(({ id }) => id !== turn.thread.carId);
  return { first: underWay[0], second: underWay[1], other }[which];
}

/** The car that the text names. While we ask what a car is, a model is the answer, and names no other car. */
export function namedCar(turn) {
  const { reading, thread } = turn;
  const car = carWithId(turn, reading.carId);
  const isDescribing = reading.anotherCar || ['registration', 'vehicle'].includes(thread.question);
  const isNamed =
    car && (!isDescribing || reading.withdraw || holdsPlate(turn, plateOf(turn, car)));
  return isNamed ? car : carWithPlate(turn, reading.facts.registration) || carByOrder(turn);
}

/** The car that the text is about, if that is beyond doubt or the seller will be shown it. */
export const carMeant = (turn) =>
  namedCar(turn) ?? currentCar(turn) ?? onlyCarUnderWay(turn) ?? lastCarIfReady(turn);

/** Begins a car, or gives nothing if the seller has too many unfinished ones for texts to handle. */
export function startCar(turn) {
  if (turn.cars.filter(isUnfinished).length >= MAX_UNFINISHED_CARS) return undefined;
  const hasOthers = carsUnderWay(turn).length > 0;
  if (!hasOthers && turn.cars.length) turn.thread.hasNotice = 0;
  if (hasOthers && turn.message) say(turn, REPLIES.anotherCar());
  unfileLatestPictures(turn);
  turn.hasProgress = true;
  return addCar(turn);
}

function revive(turn, car) {
  if (car?.course.isLapsed) moveTo(turn, car, 'asking');
  return car;
}

const isNewSeller = (turn) =>
  !carsUnderWay(turn).length &&
  turn.cars.every(({ since }) => turn.now - since >= FRESH_START_AFTER);

/** "The other car is ABC123" may be the very one that we have just asked about. */
function isAlreadyBegun(turn, car) {
  if (!car || !isUnfinished(car) || car.facts.registration) return false;
  const { registration, make, bodyType } = turn.reading.facts;
  return !car.facts.make || turn.isRepeat || Boolean(registration && !make && !bodyType);
}

function corrects(turn, fact) {
  const { reading, thread } = turn;
  const refusesReadBack = thread.question === 'confirm' && reading.answer === 'no';
  return reading.how[fact] === 'correction' || refusesReadBack || isDelayed(turn);
}

/** The car for a plate that is none of the thread's. */
function carForNewPlate(turn, car) {
  if (!car || car.stage === 'over') return startCar(turn);
  if (!plateOf(turn, car) || corrects(turn, 'registration')) return car;
  if (!listingOf(turn, car)?.verifiedAt) return ASK_WHICH;
  // Staff have checked that car's plate, so this is another, unless it is a slip in a reply to the menu.
  const isSlip = turn.menu.offers.length && /\b(?:offer|option)\b/i.test(turn.message.body);
  return isSlip ? undefined : startCar(turn);
}

const answersQuestion = ({ thread, reading }) =>
  QUESTION_FACTS[thread.question]?.some((name) => name in reading.facts);

/** Another model, for a car whose own was settled, may be a second car just as another plate may. */
function hasOtherModel(turn, car) {
  const { model } = turn.reading.facts;
  if (!model || !car?.facts.model || model === car.facts.model) return false;
  const isSettled = !car.listingId && car.stage !== 'over' && turn.thread.question !== 'vehicle';
  return isSettled && !corrects(turn, 'model') && !answersQuestion(turn);
}

function findCar(turn) {
  const { reading } = turn;
  const plate = reading.facts.registration;
  const car = carMeant(turn);
  if (reading.anotherCar && !namedCar(turn))
    return isAlreadyBegun(turn, car) ? car : startCar(turn);
  if (plate && !carWithPlate(turn, plate)) return carForNewPlate(turn, car);
  if (!plate && hasOtherModel(turn, car)) return ASK_WHICH;
  return revive(turn, car ?? lapsedCar(turn)) ?? (isNewSeller(turn) ? startCar(turn) : undefined);
}

/** Keeps what the text brought apart from every car, until the seller says whose it is. */
function setAside(turn, car) {
  const { course } = turn.thread;
  const kept = course.otherCar ?? { carId: car.id, pictures: { messageIds: [], count: 0 } };
  const stated = statementOf(turn);
  for (const part of ['facts', 'how', 'sources']) kept[part] = { ...kept[part], ...stated[part] };
  if (stated.facts.suburb)
    Object.assign(kept, { place: stated.place, isKnownSuburb: stated.isKnownSuburb });
  kept.pictures.messageIds.push(turn.message.id);
  kept.pictures.count += turn.pictureCount;
  course.otherCar = kept;
  turn.arePicturesTaken = true;
}

/** Files what was set aside under `car`. */
export function settleOtherCar(turn, car) {
  const { otherCar } = turn.thread.course;
  turn.thread.course.otherCar = null;
  turn.thread.carId = car.id;
  takeFacts(turn, car, otherCar);
  addPictures(turn, car, otherCar.pictures);
  closeTasks(turn, ['whichCar']);
  turn.hasProgress = true;
}

function answerWhichCar(turn) {
  const { reading, thread } = turn;
  const first = carWithId(turn, thread.course.otherCar.carId);
  const otherPlate = thread.course.otherCar.facts.registration;
  const firstPlate = plateOf(turn, first);
  setAside(turn, first);
  const { facts } = thread.course.otherCar;
  if (otherPlate && facts.registration === firstPlate) facts.registration = otherPlate;

  const keepsFirst = otherPlate && holdsPlate(turn, firstPlate) && !holdsPlate(turn, otherPlate);
  if (keepsFirst && !reading.anotherCar) delete facts.registration;
  const isSame = keepsFirst || reading.sameCar || reading.how.registration === 'correction';
  const car = reading.anotherCar ? startCar(turn) : isSame && first;
  if (car) settleOtherCar(turn, car);
  return car || first;
}

function addSecondCar(turn, facts) {
  const car = carWithPlate(turn, facts.registration) || startCar(turn);
  if (!car) return openTask(turn, 'message');
  takeFacts(turn, car, statementOf({ ...turn, reading: { facts, how: {}, isKnownSuburb: true } }));
}

/** Files the text's facts and pictures, and gives the car that it is about, if any. */
export function fileText(turn) {
  const { reading, thread } = turn;
  if (thread.course.otherCar) return answerWhichCar(turn);

  const car = findCar(turn);
  if (car === ASK_WHICH) {
    const first = carMeant(turn);
    setAside(turn, first);
    // Staff could otherwise go ahead with a plate that the seller is correcting.
    if (!isUnfinished(first)) openTask(turn, 'whichCar', first);
    turn.hasProgress = true;
    return first;
  }
  if (!car || (car.stage === 'over' && !car.listingId)) {
    if (hasFacts(reading) || reading.anotherCar) {
      openTask(turn, 'message');
      turn.needsStaff = true;
    }
    takePictures(turn, car);
    return car;
  }

  // We have moved on to this car and the seller has yet to speak of it, so pictures could be of the last one.
  const isEither =
    car.course.isUnheardOf && !hasFacts(reading) && !namedCar(turn) && thread.question !== 'photos';
  if (!isEither) car.course.isUnheardOf = false;
  thread.carId = car.id;
  forgetFacts(turn, car, reading.wrongFacts);
  takeFacts(turn, car, statementOf(turn));
  takePictures(turn, isEither ? undefined : car);
  if (reading.otherFacts) addSecondCar(turn, reading.otherFacts);
  return car;
}
