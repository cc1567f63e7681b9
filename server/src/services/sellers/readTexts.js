// Has each stored text read once, in the order in which its phone wrote them.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { URGENCY } from '@dealer-car-buying/rules/textDelivery';
import * as Outbox from '../../models/Outbox.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Thread from '../../models/Thread.js';
import { backOff } from '../../utils/backOff.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from '../listings/index.js';
import { converse } from './converse.js';
import { openIdsOf } from './listingsOfSeller.js';
import { abandonPictures, convertPictures } from './pictures.js';
import { openTask } from './tasks.js';
import { changeThread } from './threads.js';

const BATCH_SIZE = 20;
const MAX_ATTEMPTS = 8;
const RETRY_WAITS = { first: SECOND };

async function lockOpenListings(tx, phone) {
  const listings = await Thread.listListings(tx.db, phone);
  for (const id of openIdsOf(listings).sort()) await lockListing(tx, id);
}

/** Runs `settle(tx, thread, message)`, which gives the values that the text is stored as read with. */
const markRead = (context, { id, phone }, settle) =>
  context.transact(async (tx) => {
    await lockOpenListings(tx, phone);
    await changeThread(tx, phone, async (thread) => {
      // Another process may have read it, or stored an earlier one, while the locks were awaited.
      const message = await SmsMessage.findNextUnread(tx.db, phone);
      if (message?.id !== id) return;
      const values = await settle(tx, thread, message);
      await SmsMessage.update(tx.db, id, { ...values, status: 'received' });
      if (tx.sms.isLocal) return;
      // The seller is waiting now, even for a menu.
      await Outbox.raiseUrgency(tx.db, phone, URGENCY.answer);
      tx.signal({ topic: 'outbox' });
    });
  });

async function read(context, message, attempts) {
  // In the end the words are read without the pictures, since they may say STOP.
  await (attempts < MAX_ATTEMPTS ? convertPictures : abandonPictures)(context, message.id);
  // A text that keeps failing goes to staff unread, so that it does not block those behind it.
  if (attempts > MAX_ATTEMPTS) {
    return markRead(context, message, async (tx, thread) => {
      await openTask(tx, thread, { kind: 'unreadText', messageId: message.id });
    });
  }
  return markRead(context, message, async (...turn) => ({ listingId: await converse(...turn) }));
}

async function readInOrder(context, phone, countedId) {
  const { db, clock, log } = context;
  let message;
  while ((message = await SmsMessage.findNextUnread(db, phone))) {
    if (message.attempts && message.dueAt > clock.now()) return;
    // An attempt is counted before the work, so that one which ends the process counts too.
    const attempts = message.attempts + Number(message.id !== countedId);
    const dueAt = clock.now() + backOff(Math.min(attempts, MAX_ATTEMPTS), RETRY_WAITS);
    if (attempts > message.attempts) await SmsMessage.update(db, message.id, { attempts, dueAt });
    try {
      await read(context, message, attempts);
    } catch (error) {
      log.error({ messageId: message.id, err: error }, 'a text could not be read');
      await SmsMessage.update(db, message.id, { dueAt });
      return;
    }
    // An earlier text may have come meanwhile. Being overtaken is no failure, and brings no wait.
    await SmsMessage.endWait(db, message.id, clock.now());
  }
}

/** One at a time for each phone in this process. The attempt at `countedId` is counted already. */
export async function readTextsOf(context, phone, countedId) {
  const { phonesBeingRead } = context;
  const readNow = () => readInOrder(context, phone, countedId);
  const turn = phonesBeingRead.get(phone)?.then(readNow, readNow) ?? readNow();
  phonesBeingRead.set(phone, turn);
  await turn.finally(() => phonesBeingRead.get(phone) === turn && phonesBeingRead.delete(phone));
}

const readDue = (hasPictures) => async (context) => {
  const { db, clock, phonesBeingRead } = context;
  const limit = BATCH_SIZE + phonesBeingRead.size;
  const unread = await SmsMessage.listPhonesWithUnread(db, clock.now(), { hasPictures, limit });
  const due = unread.filter(({ phone }) => !phonesBeingRead.has(phone));
  await workThrough(due, ({ phone }) => readTextsOf(context, phone));
  return due.length >= BATCH_SIZE;
};

// Two jobs, so that a slow picture holds up nobody else's words.
export const readStoredTexts = readDue(false);
export const readStoredPictureMessages = readDue(true);
