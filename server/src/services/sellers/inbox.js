// Stores each inbound text before anything reads it, then has it read once, in its phone's order.
import { MAX_INBOUND_LENGTH, MAX_PICTURES_A_TEXT } from '@dealer-car-buying/rules/conversation';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { formatNumber } from '@dealer-car-buying/rules/formats';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { backOff } from '../../utils/backOff.js';
import { Refusal } from '../../utils/errors.js';
import { lockListing } from '../listings/lockListing.js';
import { converse } from './converse.js';
import { openIdsOf } from './listingsOfSeller.js';
import { convertPictures } from './pictures.js';
import { appendText, changeThread, handToStaff, startEnquiry } from './threads.js';

const BATCH_SIZE = 20;
const MAX_ATTEMPTS = 8;
const RETRY_WAITS = { first: SECOND };

const isLastAttempt = (attempts) => attempts + 1 >= MAX_ATTEMPTS;

function requireWithinLimits(body, pictures) {
  if (body.length > MAX_INBOUND_LENGTH) {
    const limit = formatNumber(MAX_INBOUND_LENGTH);
    throw new Refusal('too_large', `A text can be at most ${limit} characters`);
  }
  if (pictures.length > MAX_PICTURES_A_TEXT) {
    throw new Refusal('too_large', `A text can have at most ${MAX_PICTURES_A_TEXT} pictures`);
  }
}

/** Stores a text, unless its `gatewayId` has been seen. `author` marks staff's practice text. */
export function storeText(context, { phone, gatewayId, body, sentAt, pictures = [], ...marks }) {
  requireWithinLimits(body, pictures);
  return context.transact((tx) =>
    changeThread(tx, phone, async (thread) => {
      if (gatewayId && (await SmsMessage.findByGatewayId(tx.db, phone, gatewayId))) return;
      const { author, isFragment } = marks;
      // A phone that only staff have spoken for may be a stranger's, and is never really texted.
      if (thread.practice && !tx.sms.isLocal) startEnquiry(tx, thread);
      thread.practice = Number(Boolean(author && (thread.practice || !thread.lastHeardAt)));
      const { id: messageId } = await appendText(tx, thread, {
        direction: 'in',
        kind: isFragment ? 'fragment' : 'text',
        status: 'unread',
        body: body.replaceAll('\0', '').toWellFormed(),
        at: Math.min(sentAt ?? Infinity, tx.clock.now()),
        gatewayId,
        authorId: author?.id,
        practice: Number(Boolean(author)),
      });
      for (const raw of pictures) await SmsPicture.insert(tx.db, { phone, messageId, raw });
    }),
  );
}

async function lockOpenListings(tx, phone) {
  const listings = await Thread.listListings(tx.db, phone);
  for (const id of openIdsOf(listings).sort()) await lockListing(tx, id);
}

async function read(context, { id, phone, attempts }) {
  await convertPictures(context, id).catch((error) => {
    // In the end the words are read without the pictures, since they may say STOP.
    if (!isLastAttempt(attempts)) throw error;
  });
  await context.transact(async (tx) => {
    await lockOpenListings(tx, phone);
    await changeThread(tx, phone, async (thread) => {
      // Another process may have read it, or stored an earlier one, while the locks were awaited.
      const message = await SmsMessage.findNextUnread(tx.db, phone);
      if (message?.id !== id) return;
      const listingId = await converse(tx, thread, message);
      await SmsMessage.update(tx.db, id, { status: 'received', listingId });
      if (!tx.sms.isLocal) tx.signal({ topic: 'outbox' });
    });
  });
}

/** A text that keeps failing goes to staff unread, so that it does not block those behind it. */
const postpone = (context, { id, phone, attempts }) =>
  context.transact((tx) =>
    changeThread(tx, phone, (thread) => {
      const isGivenUp = isLastAttempt(attempts);
      if (isGivenUp) handToStaff(tx, thread, 'message');
      return SmsMessage.update(tx.db, id, {
        attempts: attempts + 1,
        dueAt: tx.clock.now() + backOff(attempts + 1, RETRY_WAITS),
        ...(isGivenUp && { status: 'received' }),
      });
    }),
  );

async function readTextsOf(context, phone) {
  let message;
  while ((message = await SmsMessage.findNextUnread(context.db, phone))) {
    if (message.attempts && message.dueAt > context.clock.now()) return;
    try {
      await read(context, message);
    } catch (error) {
      context.log.error({ messageId: message.id, err: error }, 'a text could not be read');
      await postpone(context, message);
    }
  }
}

/** Stores a text and tries to read it at once. Only a failure to store it is the caller's concern. */
export async function receiveText(context, text) {
  await storeText(context, text);
  await readTextsOf(context, text.phone).catch((error) =>
    context.log.error({ err: error }, 'a stored text was left for the job to read'),
  );
}

/** Stores a text and leaves it to the job, for a gateway that will not wait. */
export async function receiveTextForLater(context, text) {
  await storeText(context, text);
  context.signals.emit({ topic: 'inbox' });
}

export async function readStoredTexts(context) {
  const due = await SmsMessage.listPhonesWithUnread(context.db, context.clock.now(), BATCH_SIZE);
  for (const { phone } of due) await readTextsOf(context, phone);
  return due.length === BATCH_SIZE;
}
