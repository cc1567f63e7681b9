// What staff do to a thread. Each use case takes `(context, member, phone, input)`.
import { readFields } from '@dealer-car-buying/rules/fields';
import { LISTING_FIELDS, SELLER_FIELDS } from '@dealer-car-buying/rules/listingFields';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Thread from '../../models/Thread.js';
import { Refusal, found } from '../../utils/errors.js';
import { insertDraft } from '../listings/editListing.js';
import { receiveText } from './inbox.js';
import { isUnderWay } from './listingsOfSeller.js';
import { drawPracticePictures } from './practice.js';
import { askNext } from './questions.js';
import { cancelTexts, giveNotice, queueText } from './queueTexts.js';
import { changeThread, leaveQueue, startEnquiry, stopAsking, waitOnSeller } from './threads.js';

const onThread = (change) => (context, member, phone, input) =>
  context.transact(async (tx) => {
    found(await Thread.find(tx.db, phone), 'Thread');
    return changeThread(tx, phone, (thread) => change(tx, thread, { ...input, member }));
  });

const listUnderWay = async (tx, { phone }) =>
  (await Thread.listListings(tx.db, phone)).filter((listing) => isUnderWay(tx, listing));

function requireTextable({ canText, optedOut }) {
  if (!canText) {
    throw new Refusal(
      'wrong_status',
      'This sender is not an Australian mobile and cannot be texted',
    );
  }
  if (optedOut) {
    throw new Refusal('wrong_status', 'This seller has opted out, and gets no texts until START');
  }
}

async function requireUnchanged({ db }, { phone }, afterMessageId) {
  const seen = await SmsMessage.find(db, afterMessageId);
  if (seen?.phone !== phone || (await SmsMessage.findWrittenAfter(db, phone, seen.position))) {
    throw new Refusal('edit_conflict', 'This thread changed while you were typing. Read it first');
  }
}

export const sendReply = onThread(async (tx, thread, { member, body, afterMessageId }) => {
  requireTextable(thread);
  if (afterMessageId) await requireUnchanged(tx, thread, afterMessageId);
  Object.assign(thread, { closed: 0, activeAt: tx.clock.now() });
  stopAsking(thread);
  leaveQueue(thread);
  waitOnSeller(tx, thread);
  await giveNotice(tx, thread);
  await queueText(tx, thread, { kind: 'staff', body, authorId: member.id });
});

/** A claim tells colleagues who is on the thread. Anyone may take it over, or release it. */
export const claimThread = onThread((_tx, thread, { member }) => {
  thread.claimedById = member.id;
});

export const releaseThread = onThread((_tx, thread) => {
  thread.claimedById = null;
});

const settle = (thread) =>
  Object.assign(leaveQueue(thread), { wantsToWithdraw: 0, claimedById: null });

export const resolveThread = onThread((_tx, thread) => settle(thread));

export const closeThread = onThread(async (tx, thread) => {
  if ((await listUnderWay(tx, thread)).length) {
    throw new Refusal('wrong_status', 'This seller has a listing under way. Withdraw it first');
  }
  stopAsking(settle(thread));
  thread.closed = 1;
  await cancelTexts(tx, thread, { kind: 'question' });
});

export const startAnotherEnquiry = onThread(async (tx, thread) => {
  requireTextable(thread);
  startEnquiry(tx, leaveQueue(thread));
  thread.closed = 0;
  await askNext(tx, thread);
});

/** Resolves to the enquiry's listing, which is made from its facts unless it is under way already. */
export const draftFromThread = (context, member, phone) =>
  context.transact(async (tx) => {
    found(await Thread.find(tx.db, phone), 'Thread');
    // Only locked and read here: `insertDraft` changes the thread itself.
    const thread = await changeThread(tx, phone, (locked) => locked);
    const current = (await listUnderWay(tx, thread)).find(({ id }) => id === thread.listingId);
    if (current) return current;
    const seller = { ...thread.facts, phone: thread.canText ? phone : null };
    return insertDraft(tx, member, {
      facts: readFields(LISTING_FIELDS, thread.facts, tx.clock.now()).values,
      seller: readFields(SELLER_FIELDS, seller).values,
    });
  });

/** Staff speak as a seller, to try the whole flow. */
export async function sendPracticeText(context, member, phone, { body, withPictures }) {
  if (!context.sms.isLocal) {
    throw new Refusal('wrong_status', 'Practice texts work only while no SMS gateway is set');
  }
  const pictures = withPictures ? await drawPracticePictures(context, phone) : [];
  return receiveText(context, { phone, body, pictures, author: member });
}
