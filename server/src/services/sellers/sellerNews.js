// What the listing use cases tell the seller's conversation. They are handed this module as
// `tx.sellerNews`, so that listings need not import sellers. Each runs under the listing's lock.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import { reminderAt } from '@dealer-car-buying/rules/menuTiming';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import * as Menu from '../../models/Menu.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { retriesEndAt } from '../sms/index.js';
import { advance } from './course.js';
import { sendMenu, tellOfferGone } from './menus.js';
import { sendNews } from './queueTexts.js';
import { changeSellerThread, changeThread, makeSearchable } from './threads.js';

// How long a text may take to reach us while we are up.
const CARRIER_DELAY = 30 * SECOND;

const stepSellerThread = (tx, listing, type) =>
  changeSellerThread(tx, listing, (thread) => advance(tx, thread, { type, listing }));

/** Steps the seller's thread, and lets staff find it by the listing's plate, VIN and seller. */
async function tellOfDetails(tx, event) {
  const { listing } = event;
  const seller = await SellerContact.find(tx.db, listing.id);
  if (!seller?.phone) return;
  await changeThread(tx, seller.phone, async (thread) => {
    await advance(tx, thread, event);
    makeSearchable(thread, seller.name, listing.registration, listing.vin);
  });
}

export const listingEdited = (tx, listing) => tellOfDetails(tx, { type: 'listingEdited', listing });

/**
 * The listing has a seller's phone for the first time, or a different one, or none. `carId` is the
 * texted car that it was made from, if it was.
 */
export async function sellerPhoneChanged(tx, listing, { previousPhone, carId }) {
  if (previousPhone) {
    await changeThread(tx, previousPhone, (thread) =>
      advance(tx, thread, { type: 'unlisted', listing }),
    );
  }
  await tellOfDetails(tx, { type: 'listed', listing, carId, isMoved: Boolean(previousPhone) });
}

/** The listing has a new status, or its deal has fallen through. */
export async function tellSeller(tx, listing) {
  if (hasEnded(listing.status)) await Menu.remove(tx.db, listing.id);
  if (listing.status === 'open') {
    const remindAt = reminderAt(listing, tx.settings.SMS_QUIET_HOURS);
    await Menu.insert(tx.db, { listingId: listing.id, remindAt });
  }
  await stepSellerThread(tx, listing, 'listingStatus');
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

/** Staff dismissed the choice that `listing` still shows. */
export const choiceDismissed = (tx, listing) => stepSellerThread(tx, listing, 'choiceDismissed');

/** Staff tried to record an offer that was withdrawn, so the seller needs the menu afresh. */
export const resendMenu = (tx, listing) =>
  changeSellerThread(tx, listing, (thread) => sendMenu(tx, thread, listing));

/** Whether a text that may be a choice has yet to arrive or be read, so that expiry must wait. */
export async function mayChoiceBeOnItsWay(tx, listing) {
  if (!listing.quoteCount || listing.choiceAt) return false;
  if (!tx.sms.isLocal) {
    const inTimeUntil = listing.closesAt + CARRIER_DELAY;
    if (tx.clock.now() < Math.max(inTimeUntil, await retriesEndAt(tx, inTimeUntil))) return true;
  }
  // Under the thread's lock, a text that is being stored is either found here or stored as late.
  const unread = await changeSellerThread(tx, listing, ({ phone }) =>
    SmsMessage.findNextUnread(tx.db, phone),
  );
  return Boolean(unread) && unread.at < listing.closesAt;
}
