// Files a text's facts and pictures under a car. Each change is repeated back, or put before staff.
import { CONDITION_FACTS, CONDITION_FLAGS } from '../carFacts.js';
import { PICTURES_AHEAD, mentionsVin, writtenBy } from '../conversation.js';
import { MAX_NOTE_LENGTH, PHOTO_COUNT } from '../limits.js';
import { noted } from '../questionWording.js';
import { carsUnderWay, factsOf, isUnfinished, lacksPictures, moveTo } from './cars.js';
import { questionOf } from './questions.js';
import { addEffect, closeTasks, ensureTask, ofCar, openTask, say } from './turn.js';

const OF_THE_MODEL = ['bodyType', 'variant'];

/** Whether a gateway's retry has brought this text after one that was written later. */
export const isDelayed = ({ message, thread }) => writtenBy(message) < thread.lastHeardAt;

/** What a text says of a car, in the form that can be kept until it is known which car. */
export const statementOf = ({ reading: { facts, how, place, isKnownSuburb }, message }) => ({
  facts,
  how,
  place,
  isKnownSuburb,
  sources: Object.fromEntries(Object.keys(facts).map((name) => [name, message.id])),
});

function setFact({ thread }, car, name, value, messageId) {
  if (name === 'name') {
    thread.name = value ?? null;
    thread.course.nameSource = messageId;
  } else if (value === undefined) {
    delete car.facts[name];
    delete car.sources[name];
  } else {
    car.facts[name] = value;
    car.sources[name] = messageId;
  }
}

/** The stated facts that are new or different. What is only implied may fill a gap, and no more. */
function newFactsIn(turn, known, { facts, how }) {
  const hasNewModel = facts.model !== undefined && facts.model !== known.model;
  const isSuburbInName = facts.suburb && known.name?.endsWith(` ${facts.suburb}`);
  const isNew = ([name, value]) => {
    if (known[name] === undefined) return true;
    if (known[name] === value || isDelayed(turn)) return false;
    if (name === 'conditionNote') return !known[name].includes(value);
    // A first name does not replace the full name, unless the surname has turned out to be the suburb.
    if (name === 'name' && known.name.split(' ').includes(value))
      return how.name === 'correction' || isSuburbInName;
    // The question on condition leaves out what is known, so a NO to it does not undo an earlier yes.
    if (CONDITION_FACTS.includes(name) && turn.thread.question === 'condition' && !value)
      return how[name] === 'correction';
    return how[name] !== 'implied' || (hasNewModel && !CONDITION_FACTS.includes(name));
  };
  return Object.fromEntries(Object.entries(facts).filter(isNew));
}

export function repeatBack(turn, car, facts) {
  say(turn, noted(facts, carsUnderWay(turn).length > 1 && factsOf(turn, car)));
}

/** Staff own a listing's facts, so a different one becomes a task. */
function reportChanges(turn, car, known, newFacts, { how }) {
  const stated = Object.keys(newFacts).filter((name) => how[name] !== 'implied');
  // The words come with the task about money owing or a write-off.
  const hasFlag = stated.some((name) => CONDITION_FLAGS.includes(name));
  for (const field of stated.filter((name) => !hasFlag || name !== 'conditionNote')) {
    const change = { field, from: known[field] ?? null, to: newFacts[field] };
    openTask(turn, 'changedFact', car, { change });
    turn.needsStaff = true;
  }
}

function applyChanges(turn, car, known, newFacts, { how, sources, place, isKnownSuburb }) {
  if (newFacts.model && known.model) {
    for (const name of OF_THE_MODEL.filter((each) => !how[each])) setFact(turn, car, name);
  }
  for (const [name, value] of Object.entries(newFacts)) {
    const addsToNote = name === 'conditionNote' && known[name] && how[name] !== 'correction';
    const whole = addsToNote ? `${known[name]}. ${value}`.slice(0, MAX_NOTE_LENGTH) : value;
    setFact(turn, car, name, whole, sources[name]);
  }
  if (newFacts.suburb) {
    car.course.postcode = place?.postcode;
    car.course.suburbCheck = isKnownSuburb || car.course.suburbCheck ? 'done' : 'due';
  }
  const answered = Object.keys(newFacts).map(questionOf).filter(Boolean);
  const { question } = turn.thread;
  car.course.lastAnswered = answered.includes(question)
    ? question
    : (answered.at(-1) ?? car.course.lastAnswered);
}

/** A ready car has to be confirmed again after a change. */
function reopen(turn, car) {
  if (car.stage === 'ready') moveTo(turn, car, 'confirming');
  turn.hasProgress = true;
}

export function takeFacts(turn, car, statement) {
  const known = factsOf(turn, car);
  const newFacts = newFactsIn(turn, known, statement);
  const names = Object.keys(newFacts);
  if (!names.length) return;
  if (car.listingId) return reportChanges(turn, car, known, newFacts, statement);

  applyChanges(turn, car, known, newFacts, statement);
  reopen(turn, car);
  const changed = names.filter((name) => known[name] !== undefined);
  if (changed.length) {
    repeatBack(turn, car, Object.fromEntries(changed.map((name) => [name, newFacts[name]])));
  } else {
    turn.added = newFacts;
  }
}

/** The seller says that these are wrong and gives no others, so they are asked for again. */
export function forgetFacts(turn, car, names) {
  if (!names.length || car.listingId) return;
  const wrong = names.some((name) => CONDITION_FACTS.includes(name))
    ? [...names, ...CONDITION_FACTS]
    : names;
  for (const name of wrong) setFact(turn, car, name);
  if (names.includes('suburb')) car.course.suburbCheck = 'done';
  reopen(turn, car);
}

export function skip(turn, car, question) {
  car.course.skipped = [...(car.course.skipped ?? []), question];
  turn.hasProgress = true;
}

function showsVin({ thread, message, pictureCount, staffAsked }) {
  const isAsked = thread.question === 'vin' || staffAsked === 'vin';
  return pictureCount < PHOTO_COUNT.min && (isAsked || mentionsVin(message.body));
}

/** Puts pictures, given as `{ messageIds, count }`, among a car's photos. */
export function addPictures(turn, car, { messageIds, count }) {
  if (!count) return;
  addEffect(turn, 'filePictures', { messageIds, carId: car.id, isVin: false });
  car.pictureCount += count;
  if (!lacksPictures(car)) closeTasks(turn, ['needsPhotos'], ofCar(car));
  if (car.listingId || car.stage === 'over') openTask(turn, 'pictures', car);
}

/** Pictures can arrive just before the rego of the car that they show, so staff are asked whose they are. */
export function unfileLatestPictures(turn) {
  const isDoubted = ({ kind, carId, messageId, openedAt }) =>
    kind === 'pictures' && carId && messageId && turn.now - openedAt < PICTURES_AHEAD;
  const doubted = turn.tasks.filter(isDoubted);
  closeTasks(turn, ['pictures'], isDoubted);
  for (const { messageId } of doubted) {
    addEffect(turn, 'filePictures', { messageIds: [messageId], carId: null, isVin: false });
    openTask(turn, 'pictures', undefined, { messageId });
  }
}

/** Files the text's pictures. With no `car`, staff are asked whose they are. */
export function takePictures(turn, car) {
  const { message, pictureCount } = turn;
  if (!pictureCount || turn.arePicturesTaken) return;
  turn.arePicturesTaken = true;
  if (!car) return openTask(turn, 'pictures');
  if (!showsVin(turn)) {
    return addPictures(turn, car, { messageIds: [message.id], count: pictureCount });
  }
  addEffect(turn, 'filePictures', { messageIds: [message.id], carId: car.id, isVin: true });
  if (factsOf(turn, car).vin) return;
  ensureTask(turn, 'vinPhoto', car);
  if (isUnfinished(car)) skip(turn, car, 'vin');
}
