// What the listing use cases tell the seller's conversation. Each runs under the listing's lock.
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import { reminderAt } from '@dealer-car-buying/rules/menuTiming';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import * as Menu from '../../models/Menu.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { sendMenu, tellOfferGone } from './menus.js';
import { cancelTexts, giveNotice, sendNews } from './queueTexts.js';
import { sendStanding } from './standing.js';
import {
  changeSellerThread,
  changeThread,
  handToStaff,
  leaveQueue,
  makeSearchable,
  startEnquiry,
  stopAsking,
  stopWaitingOnSeller,
} from './threads.js';

const SETTLED_BY_DRAFT = ['readyForDraft', 'unclear', 'anotherCar', 'pictures'];
const SETTLED_BY_ENDING = ['choiceInDoubt', 'unclearChoice', 'wantsToWithdraw', 'optedOut'];

/** A thread shows only its most pressing reason, so settling that one can uncover another. */
function leaveQueueIfSettled(tx, thread, reasons) {
  if (!thread.question) stopWaitingOnSeller(thread);
  if (!reasons.includes(thread.staffReason)) return;
  leaveQueue(thread);
  if (thread.wantsToWithdraw) handToStaff(tx, thread, 'wantsToWithdraw');
  const isPastQuestions = !thread.isAsking || thread.question === 'photos';
  if (isPastQuestions && !thread.listingId) handToStaff(tx, thread, 'readyForDraft');
}

async function tieEnquiryTo(tx, thread, listing) {
  const isSameCar = thread.listingId
    ? [listing.id, listing.relistedFromId].includes(thread.listingId)
    : thread.facts.registration === listing.registration;
  // A relisting must not take over the enquiry about another car.
  if (listing.relistedFromId && !isSameCar && thread.activeAt) return;
  if (thread.listingId && !isSameCar) startEnquiry(tx, thread);
  Object.assign(thread, { listingId: listing.id, closed: 0, activeAt: tx.clock.now() });
  stopAsking(thread);
  leaveQueueIfSettled(tx, thread, SETTLED_BY_DRAFT);
  await cancelTexts(tx, thread, { kind: 'question' });
  await SmsPicture.tieToListing(tx.db, thread);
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
      await cancelTexts(tx, thread, { listingId: listing.id });
      leaveQueueIfSettled(tx, thread, SETTLED_BY_ENDING);
    });
  }
  if (!phone) return;
  await changeThread(tx, phone, async (thread) => {
    await tieEnquiryTo(tx, thread, listing);
    if (previousPhone) thread.hasNotice = 0;
    await giveNotice(tx, thread, listing.id);
    if (listing.status !== 'draft') await sendStanding(tx, thread, listing);
    if (listing.quoteCount) await sendMenu(tx, thread, listing);
  });
  await listingEdited(tx, listing);
}

async function settleEnded(tx, thread, listing) {
  await cancelTexts(tx, thread, { listingId: listing.id, kind: 'menu' });
  const listings = await Thread.listListings(tx.db, thread.phone);
  // With another car still listed, the seller may have meant that one.
  if (listings.some(({ status }) => !hasEnded(status))) return;
  thread.wantsToWithdraw = 0;
  leaveQueueIfSettled(tx, thread, SETTLED_BY_ENDING);
}

/** The listing has a new status, or its deal has fallen through. */
export async function tellSeller(tx, listing) {
  const isEnding = hasEnded(listing.status);
  const isLive = listing.status === 'open';
  if (isEnding) await Menu.remove(tx.db, listing.id);
  if (isLive) {
    const remindAt = reminderAt(listing, tx.settings.SMS_QUIET_HOURS);
    await Menu.insert(tx.db, { listingId: listing.id, remindAt });
  }
  await changeSellerThread(tx, listing, async (thread) => {
    if (isEnding) await settleEnded(tx, thread, listing);
    if (isLive) leaveQueueIfSettled(tx, thread, ['pictures']);
    await sendStanding(tx, thread, listing);
  });
}

/** A quote was made or raised. */
export async function offersChanged(tx, listing) {
  if (await Menu.markChanged(tx.db, listing.id, tx.clock.now())) tx.signal({ topic: 'menu' });
}

/** An offer left the menu. `wasChosen` says that the seller had already chosen it. */
export const offerWithdrawn = (tx, listing, { offerNumber, wasChosen }) =>
  changeSellerThread(tx, listing, async (thread) => {
    if (wasChosen) {
      await sendNews(tx, thread, listing, NEWS.choiceWithdrawn(listing, offerNumber));
      await sendMenu(tx, thread, listing);
    } else {
      await tellOfferGone(tx, thread, listing, offerNumber);
      await offersChanged(tx, listing);
    }
  });

/** Staff dismissed the choice that `listing` still shows. The seller was told to expect word. */
export const choiceDismissed = (tx, listing) =>
  changeSellerThread(tx, listing, (thread) => {
    leaveQueueIfSettled(tx, thread, ['choiceInDoubt']);
    if (thread.optedOut) handToStaff(tx, thread, 'optedOut');
    return sendNews(tx, thread, listing, NEWS.choiceDismissed(listing));
  });

/** Staff tried to record an offer that no longer stands, so the seller needs the menu afresh. */
export const resendMenu = (tx, listing) =>
  changeSellerThread(tx, listing, (thread) => sendMenu(tx, thread, listing));
