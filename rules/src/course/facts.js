// Files a text's facts and pictures under a car. No change goes unseen.
import { PICTURES_AHEAD, mentionsVin, writtenBy } from '../conversation.js';
import { MAX_NOTE_LENGTH, PHOTO_COUNT } from '../limits.js';
import { noted } from '../questionWording.js';
import { carsUnderWay, factsOf, isUnfinished, lacksPictures, moveTo } from './cars.js';
import { QUESTION_FACTS, questionOf } from './questions.js';
import { cause, closeTasks, hasTask, ofCar, openTask, say } from './turn.js';

const OF_THE_MODEL = ['bodyType', 'variant'];
const CONDITION = [...QUESTION_FACTS.condition, 'conditionNote'];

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
function newsIn(turn, known, { facts, how }) {
  const hasNewModel = facts.model !== undefined && facts.model !== known.model;
  const isSuburbInName = facts.suburb && known.name?.endsWith(` ${facts.suburb}`);
  const isNews = ([name, value]) => {
    if (known[name] === undefined) return true;
    if (known[name] === value || isDelayed(turn)) return false;
    if (name === 'conditionNote') return !known[name].includes(value);
    // A first name does not replace the full name, unless the surname has turned out to be the suburb.
    if (name === 'name' && known.name.split(' ').includes(value))
      return how.name === 'correction' || isSuburbInName;
    // NO answers only what the question on condition still asked.
    if (CONDITION.includes(name) && turn.thread.question === 'condition' && !value)
      return how[name] === 'correction';
    return how[name] !== 'implied' || (hasNewModel && !CONDITION.includes(name));
  };
  return Object.fromEntries(Object.entries(facts).filter(isNews));
}

export function repeatBack(turn, car, facts) {
  say(turn, noted(facts, carsUnderWay(turn).length > 1 && factsOf(turn, car)));
}

/** Staff own a listing's facts, so a different one is theirs to weigh. */
function reportChanges(turn, car, known, news, { how }) {
  const stated = Object.keys(news).filter((name) => how[name] !== 'implied');
  // The words come with the task about money owing or a write-off.
  const hasFlag = stated.some((name) => QUESTION_FACTS.condition.includes(name));
  for (const field of stated.filter((name) => !hasFlag || name !== 'conditionNote')) {
    const change = { field, from: known[field] ?? null, to: news[field] };
    openTask(turn, 'changedFact', car, { change });
    turn.needsStaff = true;
  }
}

function applyChanges(turn, car, known, news, { how, sources, place, isKnownSuburb }) {
  if (news.model && known.model) {
    for (const name of OF_THE_MODEL.filter((each) => !how[each])) setFact(turn, car, name);
  }
  for (const [name, value] of Object.entries(news)) {
    const addsToNote = name === 'conditionNote' && known[name] && how[name] !== 'correction';
    const whole = addsToNote ? `${known[name]}. ${value}`.slice(0, MAX_NOTE_LENGTH) : value;
    setFact(turn, car, name, whole, sources[name]);
  }
  if (news.suburb) {
    car.course.postcode = place?.postcode;
    car.course.suburbCheck = isKnownSuburb || car.course.suburbCheck ? 'done' : 'due';
  }
  const answered = Object.keys(news).map(questionOf).filter(Boolean);
  const { question } = turn.thread;
  car.course.lastAnswered = answered.includes(question)
    ? question
    : (answered.at(-1) ?? car.course.lastAnswered);
}

function reopen(turn, car) {
  if (car.stage === 'ready') moveTo(turn, car, 'confirming');
  turn.hasProgress = true;
}

export function takeFacts(turn, car, statement) {
  const known = factsOf(turn, car);
  const news = newsIn(turn, known, statement);
  const names = Object.keys(news);
  if (!names.length) return;
  if (car.listingId) return reportChanges(turn, car, known, news, statement);

  applyChanges(turn, car, known, news, statement);
  reopen(turn, car);
  const changed = names.filter((name) => known[name] !== undefined);
  if (changed.length) {
    repeatBack(turn, car, Object.fromEntries(changed.map((name) => [name, news[name]])));
  } else {
    turn.added = news;
  }
}

/** The seller says that these are wrong and gives no others, so they are asked for again. */
export function forgetFacts(turn, car, names) {
  if (!names.length || car.listingId) return;
  const wrong = names.some((name) => CONDITION.includes(name)) ? [...names, ...CONDITION] : names;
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
  cause(turn, 'filePictures', { messageIds, carId: car.id, isVin: false });
  car.pictureCount += count;
  if (!lacksPictures(car)) closeTasks(turn, ['needsPhotos'], ofCar(car));
  if (car.listingId || car.stage === 'over') openTask(turn, 'pictures', car);
}

/** Pictures can arrive just before the rego of the car that they show, so staff are asked whose they are. */
export function doubtLatestPictures(turn) {
  const isDoubted = ({ kind, carId, messageId, openedAt }) =>
    kind === 'pictures' && carId && messageId && turn.now - openedAt < PICTURES_AHEAD;
  const doubted = turn.tasks.filter(isDoubted);
  closeTasks(turn, ['pictures'], isDoubted);
  for (const { messageId } of doubted) {
    cause(turn, 'filePictures', { messageIds: [messageId], carId: null, isVin: false });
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
  cause(turn, 'filePictures', { messageIds: [message.id], carId: car.id, isVin: true });
  if (factsOf(turn, car).vin) return;
  if (!hasTask(turn, 'vinPhoto', car)) openTask(turn, 'vinPhoto', car);
  if (isUnfinished(car)) skip(turn, car, 'vin');
}
