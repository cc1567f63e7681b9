// Loads a thread's state, takes one step of the conversation's course, and applies the result.
import { step } from '@dealer-car-buying/rules/course/step';
import { URGENCY } from '@dealer-car-buying/rules/textDelivery';
import { v7 as newId } from 'uuid';
import * as Car from '../../models/Car.js';
import * as Listing from '../../models/Listing.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Task from '../../models/Task.js';
import * as Thread from '../../models/Thread.js';
import { holdChoice } from '../listings/index.js';
import { sendMenu } from './menus.js';
import { cancelTexts, giveNotice, operatorOf, queueText, sendSaleNews } from './queueTexts.js';
import { makeSearchable } from './threads.js';

const consentOf = ({ optedOut, paused }) => (optedOut ? 'stopped' : paused ? 'paused' : 'on');

/** Where a seller can send pictures: to the number that they text, to another, or nowhere. */
function pictureWay({ settings, sms }) {
  if (settings.SMS_PICTURE_NUMBER) return { way: 'number', number: settings.SMS_PICTURE_NUMBER };
  return { way: sms.receivesPictures ? 'here' : 'none' };
}

/** The state that `step` takes. The caller holds the thread's lock. */
export async function loadState(tx, thread) {
  const { phone } = thread;
  return {
    thread: { ...thread, consent: consentOf(thread) },
    cars: await Car.listOfPhone(tx.db, phone),
    tasks: await Task.listOpen(tx.db, phone),
    listings: await Thread.listListings(tx.db, phone),
    now: tx.clock.now(),
    operator: operatorOf(tx),
    pictures: pictureWay(tx),
    quietHours: tx.settings.SMS_QUIET_HOURS,
    // One text can begin two cars.
    newIds: [newId(), newId()],
  };
}

async function saveCars(tx, thread, before, after) {
  for (const car of after.cars) {
    const old = before.cars.find(({ id }) => id === car.id);
    if (JSON.stringify(old) === JSON.stringify(car)) continue;
    await (old ? Car.update(tx.db, car) : Car.insert(tx.db, { ...car, phone: thread.phone }));
    makeSearchable(thread, thread.name, car.facts.registration, car.facts.vin);
  }
}

async function saveTasks(tx, { phone }, before, after, member) {
  for (const { id, listingId } of before.tasks) {
    const task = after.tasks.find((each) => each.id === id);
    const change = task
      ? task.listingId !== listingId && { listingId: task.listingId }
      : { closedAt: after.now, closedById: member?.id };
    if (change) await Task.updateOpen(tx.db, phone, { id }, change);
  }
  for (const task of after.tasks.filter(({ id }) => !id)) {
    await Task.insert(tx.db, { ...task, phone, openedAt: after.now });
  }
}

/** Each takes `(tx, thread, effect, listing)`, where `listing` is the one that the effect names. */
const EFFECTS = {
  text: (tx, thread, { kind, body, listingId, authorId, urgency }) =>
    queueText(tx, thread, { kind, body, listingId, authorId, urgency: URGENCY[urgency] }),
  notice: (tx, thread, { listingId }) => giveNotice(tx, thread, listingId),
  newQuestion: (_tx, thread) => (thread.questionPosition = thread.messageCount + 1),
  news: (tx, thread, _effect, listing) => sendSaleNews(tx, thread, listing),
  menu: (tx, thread, { isFullList }, listing) => sendMenu(tx, thread, listing, { isFullList }),
  cancelTexts: (tx, thread, { type, ...matching }) => cancelTexts(tx, thread, matching),
  filePictures: (tx, _thread, { messageIds, carId, isVin }) =>
    SmsPicture.fileOfTexts(tx.db, messageIds, { carId, isVin: Number(isVin) }),
  holdChoice: (tx, _thread, choice, listing) => holdChoice(tx, listing, choice),
  renewChoice: (tx, _thread, { listingId, at }) =>
    Listing.update(tx.db, listingId, { choiceAt: at }),
};

/**
 * Steps the thread through an event, and resolves to the step's result. Tasks that it closes are
 * closed by `member`. The caller holds the thread's lock, and may pass a `state` that it has loaded.
 */
export async function advance(tx, thread, { member, ...event }, state) {
  const before = state ?? (await loadState(tx, thread));
  const result = step(before, event);
  const { consent, ...values } = result.state.thread;
  Object.assign(thread, values, {
    optedOut: Number(consent === 'stopped'),
    paused: Number(consent === 'paused'),
  });
  await saveCars(tx, thread, before, result.state);
  await saveTasks(tx, thread, before, result.state, member);
  for (const effect of result.effects) {
    const listing = before.listings.find(({ id }) => id === effect.listingId);
    await EFFECTS[effect.type](tx, thread, effect, listing);
  }
  return result;
}
