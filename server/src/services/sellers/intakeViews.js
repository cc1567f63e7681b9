// Gathers what staff see in Intake.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as Car from '../../models/Car.js';
import * as Mail from '../../models/Mail.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as StaffThread from '../../models/StaffThread.js';
import * as Task from '../../models/Task.js';
import * as Thread from '../../models/Thread.js';
import * as ThreadQueue from '../../models/ThreadQueue.js';
import { found } from '../../utils/errors.js';
import { listGatewayWarnings } from '../sms/index.js';

const SLOW_OUTBOX = 2 * MINUTE;

/** Each thread as `{ thread, cars, tasks, listings, queued, texts }`. `texts` are its choices' words. */
async function withRecords(db, threads, now) {
  if (!threads.length) return [];
  const phones = threads.map(({ phone }) => phone);
  const [cars, tasks, listings, reasons] = await Promise.all([
    Car.listOfPhones(db, phones),
    Task.listOpenOfPhones(db, phones),
    Thread.listListingsOfPhones(db, phones),
    ThreadQueue.listReasons(db, phones, now),
  ]);
  const choiceIds = listings.map(({ choiceMessageId }) => choiceMessageId).filter(Boolean);
  const texts = await StaffThread.listBodies(db, choiceIds);
  return threads.map((thread) => {
    const isOwn = ({ phone }) => phone === thread.phone;
    return {
      thread,
      cars: cars.filter(isOwn),
      tasks: tasks.filter(isOwn),
      listings: listings.filter(isOwn),
      queued: reasons.find(isOwn),
      texts,
      now,
    };
  });
}

export async function listThreads({ db, clock }, filter) {
  const now = clock.now();
  const [{ rows, next }, counts] = await Promise.all([
    StaffThread.listPage(db, filter, now),
    StaffThread.countByQueue(db, now),
  ]);
  return { page: { rows: await withRecords(db, rows, now), next }, counts, now };
}

/** A page of a thread's texts, with its pictures. */
export async function listTexts({ db }, phone, cursor) {
  const [page, pictures] = await Promise.all([
    StaffThread.listTexts(db, phone, cursor),
    SmsPicture.listOfPhone(db, phone),
  ]);
  if (!page.rows.length) found(await Thread.find(db, phone), 'Thread');
  return { page, pictures };
}

export async function viewThread(context, phone) {
  const { db, clock } = context;
  const thread = found(await StaffThread.find(db, phone), 'Thread');
  // The tasks are read first, so that none is shown without the text that it is about.
  const [view] = await withRecords(db, [thread], clock.now());
  const { page, pictures } = await listTexts(context, phone);
  const quotedIds = new Set([
    thread.course.nameSource,
    ...view.tasks.map(({ messageId }) => messageId),
    ...view.cars.flatMap(({ sources }) => Object.values(sources)),
  ]);
  const olderIds = [...quotedIds].filter((id) => id && !page.rows.some((text) => text.id === id));
  const texts = [...view.texts, ...page.rows, ...(await StaffThread.listBodies(db, olderIds))];
  return { ...view, texts, page, pictures };
}

export async function viewStatus(context) {
  const { db, clock, settings, sms, mailer } = context;
  const queuedAt = await SmsMessage.oldestQueuedAt(db);
  return {
    smsGateway: settings.SMS_GATEWAY,
    receivesPictures: sms.receivesPictures,
    pictureNumber: settings.SMS_PICTURE_NUMBER ?? null,
    warnings: await listGatewayWarnings(context),
    mailConfigured: Boolean(mailer),
    mailFailing: await Mail.isFailing(db, clock.now()),
    textsWaitingSince: queuedAt && clock.now() - queuedAt > SLOW_OUTBOX ? queuedAt : null,
  };
}
