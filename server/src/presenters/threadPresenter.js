// What staff are sent about sellers' threads.
import {
  currentCar,
  factsOf,
  isUnfinished,
  leadingCar,
  listingOf,
} from '@dealer-car-buying/rules/course/cars';
import { carTitle } from '@dealer-car-buying/rules/formats';
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import { VEHICLE_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { TASK_KINDS, byUrgency } from '@dealer-car-buying/rules/tasks';
import { shownStatus } from '@dealer-car-buying/rules/textDelivery';
import { pick } from '../utils/pick.js';
import { presentPage, toIso } from './common.js';

const FLAGS = ['optedOut', 'paused', 'closed', 'canText', 'practice'];
const NEEDED_TO_PUBLISH = [...Object.keys(VEHICLE_FIELDS), 'name', 'suburb'];

const bodyOf = ({ texts }, messageId) => texts.find(({ id }) => id === messageId)?.body ?? null;

const waitingChoiceOf = ({ listings, now }) =>
  listings
    .filter(({ choiceAt, expiresAt }) => choiceAt && expiresAt > now)
    .sort((a, b) => a.choiceAt - b.choiceAt)[0];

const presentChoice = (view, { id, choiceOfferNumber, choiceAt, choiceMessageId }) => ({
  listingId: id,
  offerNumber: choiceOfferNumber,
  text: bodyOf(view, choiceMessageId),
  at: toIso(choiceAt),
});

function presentCar(view, car) {
  const facts = factsOf(view, car);
  const title = facts.make || facts.model || facts.registration ? carTitle(facts) : 'Car';
  return { id: car.id, stage: car.stage, listingId: car.listingId, facts, title };
}

const presentTask = (task) => ({
  ...pick(task, ['id', 'kind', 'messageId', 'carId', 'listingId', 'note', 'change']),
  label: TASK_KINDS[task.kind],
  openedAt: toIso(task.openedAt),
});

/** Why a thread with no task is still before staff. */
function reasonWithoutTask({ thread, cars, queued }) {
  if (queued?.queue !== 'reply') return null;
  if (thread.paused) return 'Automatic texts are paused';
  const isReady = cars.some(({ stage }) => stage === 'ready');
  return isReady ? TASK_KINDS.readyForDraft : 'Draft not yet published';
}

function presentSummary(view) {
  const { thread, cars, queued } = view;
  const tasks = view.tasks.toSorted(byUrgency).map(presentTask);
  const chosen = waitingChoiceOf(view);
  const leading = leadingCar(view);
  const facts = leading ? factsOf(view, leading) : {};
  return {
    phone: thread.phone,
    question: thread.question,
    facts,
    sellerName: facts.name ?? thread.name,
    registration: chosen?.registration ?? facts.registration ?? null,
    ...Object.fromEntries(FLAGS.map((flag) => [flag, Boolean(thread[flag])])),
    wantsToWithdraw: tasks.some(({ kind }) => kind === 'wantsToWithdraw'),
    questionsHeld: Boolean(thread.course.isHeld) && cars.some(isUnfinished),
    queue: queued?.queue ?? null,
    waitingSince: toIso(queued?.since),
    needsStaff: Boolean(tasks.length || chosen),
    staffReason: tasks[0]?.label ?? reasonWithoutTask(view),
    choice: chosen ? presentChoice(view, chosen) : null,
    cars: cars.map((car) => presentCar(view, car)),
    tasks,
    claimedBy: thread.claimedByName && {
      id: thread.claimedById,
      displayName: thread.claimedByName,
    },
    lastMessage: thread.lastDirection && {
      direction: thread.lastDirection,
      body: thread.lastBody,
      at: toIso(thread.lastAt),
    },
  };
}

export const presentThreads = ({ page, counts, now }) => ({
  ...presentPage(page, presentSummary),
  counts,
  now: toIso(now),
});

const presentPicture = ({ id, width, height, carId, isVin, listingId }) => ({
  id,
  width,
  height,
  carId,
  isVin: Boolean(isVin),
  // The listing that has it as a photo.
  listingId,
  url: `/staff/pictures/${id}`,
  cardUrl: `/staff/pictures/${id}?size=card`,
});

const presentMessage = (message, pictures) => ({
  ...pick(message, ['id', 'direction', 'body', 'listingId', 'authorName']),
  at: toIso(message.at),
  status: shownStatus(message),
  practice: Boolean(message.practice),
  pictures: pictures.filter(({ messageId }) => messageId === message.id).map(presentPicture),
});

/** A page of texts, oldest first. */
export const presentTexts = ({ page, pictures }) =>
  presentPage(
    { ...page, rows: page.rows.toSorted((a, b) => a.at - b.at || a.position - b.position) },
    (message) => presentMessage(message, pictures),
  );

/** The text behind each fact, but for those that staff have since changed on the listing. */
function presentSources(view, car, facts) {
  const texted = { ...car.facts, name: view.thread.name };
  return Object.fromEntries(
    Object.entries({ ...car.sources, name: view.thread.course.nameSource })
      .filter(([name, messageId]) => messageId && facts[name] === texted[name])
      .map(([name, messageId]) => [name, { messageId, text: bodyOf(view, messageId) }]),
  );
}

function presentWholeCar(view, car) {
  const summary = presentCar(view, car);
  const listing = listingOf(view, car);
  const lacksPhotos = Math.max(car.pictureCount, listing?.photoCount ?? 0) < PHOTO_COUNT.min;
  return {
    ...summary,
    sources: presentSources(view, car, summary.facts),
    pictures: view.pictures.filter(({ carId }) => carId === car.id).map(presentPicture),
    listingStatus: listing ? statusAt(listing, view.now) : null,
    isCurrent: car === currentCar(view),
    isLapsed: Boolean(car.course.isLapsed),
    missing: [
      ...NEEDED_TO_PUBLISH.filter((name) => summary.facts[name] === undefined),
      ...(lacksPhotos ? ['photos'] : []),
    ],
  };
}

export function presentThread(view) {
  const summary = presentSummary(view);
  const { items: messages, nextCursor: olderCursor } = presentTexts(view);
  const leading = leadingCar(view);
  return {
    ...summary,
    cars: view.cars.map((car) => presentWholeCar(view, car)),
    tasks: summary.tasks.map((task) => ({ ...task, text: bodyOf(view, task.messageId) })),
    messages,
    olderCursor,
    lastMessageId: view.page.rows[0]?.id ?? null,
    listings: view.listings.map((listing) => ({
      ...pick(listing, ['id', 'registration']),
      status: statusAt(listing, view.now),
      title: carTitle(listing),
    })),
    currentListingId: leading?.listingId ?? null,
    pictures: view.pictures
      .filter(({ carId, isVin }) => carId === leading?.id && !isVin)
      .map(presentPicture),
    now: toIso(view.now),
  };
}

export const presentStatus = (status) => ({
  ...pick(status, ['smsGateway', 'receivesPictures', 'mailConfigured', 'mailFailing']),
  ...pick(status, ['pictureNumber', 'warnings']),
  textsWaitingSince: toIso(status.textsWaitingSince),
});
