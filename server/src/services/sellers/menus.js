// Builds a listing's menu from the offers that stand, and sends menus and reminders when due.
import { MENU_LIFE } from '@dealer-car-buying/rules/conversation';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { menuDueAt } from '@dealer-car-buying/rules/menuTiming';
import { menuTexts } from '@dealer-car-buying/rules/offerMenu';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import * as Menu from '../../models/Menu.js';
import * as Quote from '../../models/Quote.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { lockListing } from '../listings/lockListing.js';
import { queueText, sendNews } from './outgoing.js';
import { changeThread, waitOnSeller } from './threads.js';

const BATCH_SIZE = 50;
const OUTBOX_WAIT = 2 * SECOND;

export const listStandingOffers = async ({ db }, listing) =>
  (await Quote.listOfListing(db, listing.id)).filter(({ status }) => status === 'active');

const encodeOffers = (offers) =>
  JSON.stringify(offers.map(({ offerNumber, amount }) => [offerNumber, amount]));

/** Runs `change(thread)` on the thread of the listing's seller, if it has one. */
export async function changeSellerThread(tx, listing, change) {
  const seller = await SellerContact.find(tx.db, listing.id);
  return seller?.phone ? changeThread(tx, seller.phone, change) : undefined;
}

/** The menu's texts as they stand now, as `{ body, offers }`. The caller is about to send them. */
export async function buildMenu(tx, thread, listing, isFullList) {
  const now = tx.clock.now();
  const offers = await listStandingOffers(tx, listing);
  const hasOtherCars = (await SmsMessage.listSentMenus(tx.db, thread.phone)).some(
    ({ listingId, sentAt }) => listingId !== listing.id && now - sentAt < MENU_LIFE,
  );
  const operator = tx.settings.OPERATOR_NAME;
  const texts = menuTexts({ operator, listing, offers, hasOtherCars, isFullList });
  return {
    texts: texts.map((text) => ({ body: text.body, offers: encodeOffers(text.offers) })),
    // A first offer goes out at once, however lately the seller was told that there are none.
    sent: { dueAt: null, lastSentAt: offers.length ? now : null, lastOffers: encodeOffers(offers) },
  };
}

/** Sends the menu now, whatever the gap and the hour, if the seller can still choose from it. */
export async function sendMenu(tx, thread, listing, { isFullList = false } = {}) {
  if (!isQuotingOpen(listing, tx.clock.now())) return;
  const { texts, sent } = await buildMenu(tx, thread, listing, isFullList);
  await Menu.update(tx.db, listing.id, sent);
  for (const [index, text] of texts.entries()) {
    const page = isFullList ? index : null;
    const values = { ...text, kind: 'menu', listingId: listing.id, page };
    if ((await queueText(tx, thread, values)) && listing.quoteCount) waitOnSeller(tx, thread);
  }
}

async function sendMenuIfDue(tx, thread, listing, menu) {
  if (encodeOffers(await listStandingOffers(tx, listing)) === menu.lastOffers) return;
  const now = tx.clock.now();
  // A menu that is still in the outbox takes in the change when it is sent.
  const ownMenu = { kind: 'menu', listingId: listing.id };
  const dueAt = (await SmsMessage.findQueued(tx.db, thread.phone, ownMenu))
    ? now + OUTBOX_WAIT
    : menuDueAt({
        listing,
        now,
        lastSentAt: menu.lastSentAt,
        lastHeardAt: thread.lastHeardAt,
        gap: tx.settings.SMS_MENU_GAP_SECONDS * SECOND,
        quietHours: tx.settings.SMS_QUIET_HOURS,
      });
  await (dueAt > now ? Menu.update(tx.db, listing.id, { dueAt }) : sendMenu(tx, thread, listing));
}

async function remind(tx, thread, listing) {
  if (!listing.choiceAt) await sendNews(tx, thread, listing, NEWS.reminder(listing));
}

/** A job that clears each `time` that has come, and then runs `act` if the listing is still open. */
const whenDue = (time, act) => async (context) => {
  const due = await Menu.listDue(context.db, time, context.clock.now(), BATCH_SIZE);
  for (const { listingId } of due) {
    await context.transact(async (tx) => {
      const listing = await lockListing(tx, listingId);
      const menu = await Menu.find(tx.db, listingId);
      if (!menu?.[time] || menu[time] > tx.clock.now()) return;
      await Menu.update(tx.db, listingId, { [time]: null });
      if (!isQuotingOpen(listing, tx.clock.now())) return;
      await changeSellerThread(tx, listing, (thread) => act(tx, thread, listing, menu));
    });
  }
  return due.length === BATCH_SIZE;
};

export const sendDueMenus = whenDue('dueAt', sendMenuIfDue);

export const sendDueReminders = whenDue('remindAt', remind);
