// Gathers what staff see in Intake.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as Mail from '../../models/Mail.js';
import * as Photo from '../../models/Photo.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as StaffThread from '../../models/StaffThread.js';
import * as Thread from '../../models/Thread.js';
import { found } from '../../utils/errors.js';
import { listGatewayWarnings } from '../sms/warnings.js';

const SLOW_OUTBOX = 2 * MINUTE;

export async function listThreads({ db, clock }, filter) {
  const now = clock.now();
  const [page, counts, choices] = await Promise.all([
    StaffThread.listPage(db, filter, now),
    StaffThread.countByQueue(db, now),
    StaffThread.listChoices(db, now),
  ]);
  return { page, counts, choices, now };
}

export async function viewThread({ db, clock }, phone) {
  const now = clock.now();
  const thread = found(await StaffThread.find(db, phone), 'Thread');
  const [messages, pictures, listings, choices, photos] = await Promise.all([
    SmsMessage.listLatest(db, phone),
    SmsPicture.listOfPhone(db, phone),
    Thread.listListings(db, phone),
    StaffThread.listChoices(db, now),
    thread.listingId ? Photo.listOfListing(db, thread.listingId) : [],
  ]);
  return { thread, messages, pictures, listings, choices, photos, now };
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
