// Has each stored text read once, in the order in which its phone wrote them.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { URGENCY } from '@dealer-car-buying/rules/textDelivery';
import * as Menu from '../../models/Menu.js';
import * as Outbox from '../../models/Outbox.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { backOff } from '../../utils/backOff.js';
import { inTurn } from '../../utils/inTurn.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from '../listings/index.js';
import { advance, loadState } from './course.js';
import { abandonPictures, convertPictures } from './pictures.js';
import { changeThread, openIdsOf, openTask } from './threads.js';
import { understand } from './understand.js';

const BATCH_SIZE = 20;
const MAX_ATTEMPTS = 8;
const RETRY_WAITS = { first: SECOND };

async function eventOf(tx, state, message) {
  if (message.kind !== 'text') return { type: 'fragment', message };
  const pictures = await SmsPicture.listOfText(tx.db, message.id);
  const pictureCount = pictures.filter(({ storageKey }) => storageKey).length;
  return {
    type: 'text',
    message,
    pictureCount,
    hasBadPicture: pictureCount < pictures.length,
    ...(await understand(tx, state, message, pictures.length > 0)),
  };
}

/** Takes one text through the conversation. Resolves to the id of the listing that it is about. */
async function converse(tx, thread, message) {
  const state = await loadState(tx, thread);
  const { listingId } = await advance(tx, thread, await eventOf(tx, state, message), state);
  // The seller is awake, so a menu need not wait for morning.
  for (const id of openIdsOf(state.listings)) {
    await Menu.reconsider(tx.db, id, tx.clock.now());
    tx.signal({ topic: 'menu' });
  }
  return listingId;
}

async function lockOpenListings(tx, phone) {
  const listings = await Thread.listListings(tx.db, phone);
  for (const id of openIdsOf(listings).sort()) await lockListing(tx, id);
}

/** Marks a text read. `settle(tx, thread, message)` acts on it, and may give its listing's id. */
const markRead = (context, { id, phone }, settle) =>
  context.transact(async (tx) => {
    await lockOpenListings(tx, phone);
    await changeThread(tx, phone, async (thread) => {
      // Another process may have read it, or stored an earlier one, while the locks were awaited.
      const message = await SmsMessage.findNextUnread(tx.db, phone);
      if (message?.id !== id) return;
      const listingId = await settle(tx, thread, message);
      await SmsMessage.update(tx.db, id, { listingId, status: 'received' });
      if (tx.sms.isLocal) return;
      // The seller expects an answer, so everything queued for them becomes urgent.
      await Outbox.raiseUrgency(tx.db, phone, URGENCY.answer);
      tx.signal({ topic: 'outbox' });
    });
  });

async function read(context, message, attempts) {
  // The last attempt reads the words without the pictures, since the words may say STOP.
  await (attempts < MAX_ATTEMPTS ? convertPictures : abandonPictures)(context, message.id);
  // A text that keeps failing goes to staff unread, so that it does not block those behind it.
  if (attempts > MAX_ATTEMPTS) {
    return markRead(context, message, async (tx, thread) => {
      await openTask(tx, thread, { kind: 'unreadText', messageId: message.id });
    });
  }
  return markRead(context, message, converse);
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
    // If an earlier text came meanwhile, this one is still unread, and need not wait to be retried.
    await SmsMessage.endWait(db, message.id, clock.now());
  }
}

/** Reads a phone's unread texts. `countedId` is a text that was stored with one attempt counted. */
export const readTextsOf = (context, phone, countedId) =>
  inTurn(context.phonesBeingRead, phone, () => readInOrder(context, phone, countedId));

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
