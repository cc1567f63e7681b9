// What the listing use cases tell the seller's conversation. Each runs under the listing's lock.
import { isThanks } from '@dealer-car-buying/rules/conversation';
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import { reminderAt } from '@dealer-car-buying/rules/menuTiming';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import * as Deal from '../../models/Deal.js';
import * as Menu from '../../models/Menu.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { changeSellerThread, sendMenu } from './menus.js';
import { giveNotice, sendNews } from './outgoing.js';
import {
  changeThread,
  leaveQueue,
  makeSearchable,
  startEnquiry,
  stopAsking,
  stopWaitingOnSeller,
} from './threads.js';

// A real gateway may still hold a text that was sent in time: briefly as a rule, and until its
// next retry if we were down.
const CARRIER_DELAY = 30 * SECOND;
const RETRY_DELAY = 3 * MINUTE;

const SETTLED_BY_DRAFT = ['readyForDraft', 'unclear', 'anotherCar', 'pictures'];
const SETTLED_BY_ENDING = ['choiceInDoubt', 'unclearChoice', 'wantsToWithdraw', 'optedOut'];

function leaveQueueIfSettled(thread, reasons) {
  if (reasons.includes(thread.staffReason)) leaveQueue(thread);
  stopWaitingOnSeller(thread);
}

async function tieEnquiryTo(tx, thread, listing) {
  const isSameCar =
    thread.listingId && [listing.id, listing.relistedFromId].includes(thread.listingId);
  // A relisting must not take over the enquiry about another car.
  if (listing.relistedFromId && !isSameCar && thread.activeAt) return;
  if (thread.listingId && !isSameCar) startEnquiry(tx, thread);
  Object.assign(thread, { listingId: listing.id, closed: 0, activeAt: tx.clock.now() });
  stopAsking(thread);
  leaveQueueIfSettled(thread, SETTLED_BY_DRAFT);
  await SmsMessage.cancelQueued(tx.db, thread.phone, { kind: 'question' });
  await SmsPicture.tieToListing(tx.db, thread);
}

async function sendStep(tx, thread, listing, step) {
  const deal = step === 'accepted' ? await Deal.findOfListing(tx.db, listing.id) : null;
  await sendNews(tx, thread, listing, NEWS[step](listing, deal));
}

/** The listing's plate, VIN or seller's name may have changed. */
export async function listingEdited(tx, listing) {
  const seller = await SellerContact.find(tx.db, listing.id);
  if (!seller?.phone) return;
  await changeThread(tx, seller.phone, (thread) =>
    makeSearchable(thread, seller.name, listing.registration, listing.vin),
  );
}

/** The listing has a seller's phone for the first time, or a different one, or (null) none. */
export async function sellerPhoneChanged(tx, listing, { phone, previousPhone }) {
  if (previousPhone) {
    await changeThread(tx, previousPhone, async (thread) => {
      await SmsMessage.cancelQueued(tx.db, previousPhone, { listingId: listing.id });
      leaveQueueIfSettled(thread, SETTLED_BY_ENDING);
    });
  }
  if (!phone) return;
  await changeThread(tx, phone, async (thread) => {
    await tieEnquiryTo(tx, thread, listing);
    if (previousPhone) thread.hasNotice = 0;
    await giveNotice(tx, thread, listing.id);
    if (listing.status === 'accepted') await sendStep(tx, thread, listing, 'accepted');
    if (listing.status !== 'open') return;
    await sendStep(tx, thread, listing, 'live');
    if (listing.quoteCount) await sendMenu(tx, thread, listing);
  });
  await listingEdited(tx, listing);
}

async function settleEnded(tx, thread, listing) {
  await SmsMessage.cancelQueued(tx.db, thread.phone, { listingId: listing.id, kind: 'menu' });
  const listings = await Thread.listListings(tx.db, thread.phone);
  // With another car still listed, the seller may have meant that one.
  if (listings.some(({ status }) => !hasEnded(status))) return;
  thread.wantsToWithdraw = 0;
  leaveQueueIfSettled(thread, SETTLED_BY_ENDING);
}

/** `step` is verified, live, accepted, expired, withdrawn or fellThrough. */
export async function tellSeller(tx, listing, step) {
  const isEnding = step === listing.status && hasEnded(step);
  if (isEnding) await Menu.remove(tx.db, listing.id);
  if (step === 'live') {
    const remindAt = reminderAt(listing, tx.settings.SMS_QUIET_HOURS);
    await Menu.insert(tx.db, { listingId: listing.id, remindAt });
  }
  await changeSellerThread(tx, listing, async (thread) => {
    if (isEnding) await settleEnded(tx, thread, listing);
    if (step === 'live') leaveQueueIfSettled(thread, ['pictures']);
    await sendStep(tx, thread, listing, step);
  });
}

/** A quote was made or raised. */
export async function offersChanged(tx, listing) {
  if (await Menu.markChanged(tx.db, listing.id, tx.clock.now())) tx.signal({ topic: 'menu' });
}

/** An offer left the menu. `wasChosen` says that the seller had already chosen it. */
export async function offerWithdrawn(tx, listing, { offerNumber, wasChosen }) {
  if (!wasChosen) return offersChanged(tx, listing);
  return changeSellerThread(tx, listing, async (thread) => {
    await sendNews(tx, thread, listing, NEWS.choiceWithdrawn(listing, offerNumber));
    await sendMenu(tx, thread, listing);
  });
}

/** Staff dismissed the choice that `listing` still shows. The seller was told to expect word. */
export const choiceDismissed = (tx, listing) =>
  changeSellerThread(tx, listing, (thread) => {
    leaveQueueIfSettled(thread, ['choiceInDoubt']);
    return sendStep(tx, thread, listing, 'choiceDismissed');
  });

/** Staff tried to record an offer that no longer stands, so the seller needs the menu afresh. */
export const resendMenu = (tx, listing) =>
  changeSellerThread(tx, listing, (thread) => sendMenu(tx, thread, listing));

/** Whether a text that may be a choice has yet to arrive or be read, so that expiry must wait. */
export async function mayHoldChoice(tx, listing) {
  if (!listing.quoteCount || listing.choiceAt) return false;
  const arrivesBy = Math.max(listing.closesAt + CARRIER_DELAY, tx.startedAt + RETRY_DELAY);
  if (!tx.sms.isLocal && tx.clock.now() < arrivesBy) return true;
  // The thread's lock makes a text that is being stored right now either seen here, or late.
  const unread = await changeSellerThread(tx, listing, ({ phone }) =>
    SmsMessage.findNextUnread(tx.db, phone),
  );
  return Boolean(unread) && unread.at < listing.closesAt;
}

/** What staff's listing shows of the conversation. `laterText` may take the choice back. */
export async function describeSeller({ db }, { choiceMessageId }, phone) {
  const thread = phone && (await Thread.find(db, phone));
  const choice = choiceMessageId && (await SmsMessage.find(db, choiceMessageId));
  const later = choice ? await SmsMessage.listReceivedSince(db, choice) : [];
  return {
    optedOut: Boolean(thread?.optedOut),
    wantsToWithdraw: Boolean(thread?.wantsToWithdraw),
    choiceText: choice?.body ?? null,
    laterText: later.find(({ body }) => body && !isThanks(body))?.body ?? null,
  };
}
