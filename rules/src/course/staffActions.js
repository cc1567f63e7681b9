// What staff do to a conversation. The server has already refused what is not allowed.
import { topicOfStaffText } from '../conversation.js';
import { ANSWERED_BY_REPLY } from '../tasks.js';
import {
  carWithId,
  carsUnderWay,
  currentCar,
  drop,
  hasFacts,
  isUnfinished,
  lacksPictures,
  makeReady,
  moveTo,
  restartWaits,
} from './cars.js';
import { resume } from './consent.js';
import { askedCar } from './questions.js';
import {
  addEffect,
  ask,
  cancelQueuedQuestions,
  closeTasks,
  ensureTask,
  hasTask,
  ofCar,
} from './turn.js';
import { settleOtherCar, startCar } from './whichCar.js';

/** Closes the tasks that staff were shown, or all of them. */
export function closeShownTasks(turn) {
  const { thread, taskIds } = turn;
  turn.tasks = turn.tasks.filter(({ id }) => taskIds && !taskIds.includes(id));
  if (!turn.tasks.length) thread.claimedById = null;
  // Staff have settled what a different plate meant, so it is asked no more.
  if (askedCar(turn) !== currentCar(turn) && !hasTask(turn, 'whichCar'))
    thread.course.otherCar = null;
}

export function sendReply(turn) {
  const { thread, body, taskIds, authorId } = turn;
  if (taskIds) turn.tasks = turn.tasks.filter(({ id }) => !taskIds.includes(id));
  else closeTasks(turn, ANSWERED_BY_REPLY);
  thread.closed = 0;
  const topic = topicOfStaffText(body, thread.question);
  // "No rush" after a question does not take the question back.
  const staffAsked = topic === 'remark' ? (thread.course.staffAsked ?? topic) : topic;
  Object.assign(thread.course, { staffAsked, isHeld: true, awaited: null });
  restartWaits(turn);
  addEffect(turn, 'notice');
  addEffect(turn, 'text', { kind: 'staff', body, authorId });
}

function askAfresh(turn) {
  turn.thread.course.staffAsked = null;
  restartWaits(turn);
  ask(turn, 'afresh');
}

/** With no car being asked about, it takes up the last one that lapsed or was given up. */
export function resumeQuestions(turn) {
  const car =
    currentCar(turn) ??
    turn.cars.findLast(({ stage, listingId }) => stage === 'over' && !listingId);
  if (car && !isUnfinished(car)) moveTo(turn, car, 'asking');
  askAfresh(turn);
}

export function endQuestions(turn) {
  const car = currentCar(turn);
  turn.thread.course.otherCar = null;
  cancelQueuedQuestions(turn);
  if (car) makeReady(turn, car);
  ask(turn);
}

export function askAboutAnotherCar(turn) {
  const { thread } = turn;
  const blank = turn.cars.find((car) => isUnfinished(car) && !hasFacts(car));
  const car = blank ?? startCar(turn);
  Object.assign(thread, { closed: 0, carId: car.id });
  if (thread.course.otherCar) settleOtherCar(turn, car);
  askAfresh(turn);
}

export function endPause(turn) {
  resume(turn);
  askAfresh(turn);
}

export function dropCar(turn) {
  const car = carWithId(turn, turn.carId);
  const wasAsked = car === currentCar(turn);
  drop(turn, car);
  closeTasks(turn, ['wantsToWithdraw', 'withdrawalAnswer', 'unclear'], ofCar(car));
  if (!wasAsked) return;
  cancelQueuedQuestions(turn);
  ask(turn);
}

export function closeAsSpam(turn) {
  for (const car of [...carsUnderWay(turn), ...turn.cars.filter(({ course }) => course.isLapsed)])
    drop(turn, car);
  turn.tasks = [];
  Object.assign(turn.thread, { closed: 1, claimedById: null, awaitedSince: null });
  if (turn.thread.consent === 'paused') turn.thread.consent = 'on';
  cancelQueuedQuestions(turn);
}

/** A practice thread's phone turns out to be a real seller's, who must not inherit its cars. */
export function endPractice(turn) {
  for (const car of turn.cars.filter(({ listingId }) => !listingId)) drop(turn, car);
  for (const car of turn.cars) car.since = 0;
  Object.assign(turn.thread, { name: null, hasNotice: 0, course: {} });
}

export function notePicturesAdded(turn) {
  closeTasks(turn, ['pictures'], ({ listingId }) => listingId === turn.listing.id);
}

/** Staff have said which car a picture is of. `isTextFiled` says that every picture of its text now has a car. */
export function notePictureFiled(turn) {
  const { carId, messageId, isTextFiled, isVin } = turn;
  const car = carWithId(turn, carId);
  if (isTextFiled)
    closeTasks(turn, ['pictures'], (task) => task.messageId === messageId && task.carId !== carId);
  if (car.listingId && !isVin) ensureTask(turn, 'pictures', car);
  if (!lacksPictures(car)) closeTasks(turn, ['needsPhotos'], ofCar(car));
  if (car === currentCar(turn) && turn.thread.question === 'photos' && !lacksPictures(car))
    ask(turn);
}
