// Builds a listing's menu from its active offers, and sends menus and reminders when due.
import { MENU_LIFE } from '@dealer-car-buying/rules/conversation';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { menuDueAt, minorChangeDueAt } from '@dealer-car-buying/rules/menuTiming';
import { menuTexts } from '@dealer-car-buying/rules/offerMenu';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import * as Menu from '../../models/Menu.js';
import * as Quote from '../../models/Quote.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { workThrough } from '../../utils/workThrough.js';
import { lockListing } from '../listings/index.js';
import { queueText, sendNews } from './queueTexts.js';
import { changeSellerThread } from './threads.js';

const BATCH_SIZE = 50;
const OUTBOX_WAIT = 2 * SECOND;
const RETRY_AFTER = 5 * SECOND;

const encodeOffers = (offers) =>
  JSON.stringify(offers.map(({ offerNumber, amount }) => [offerNumber, amount]));

/** The menu's `texts` as of now, each `{ body, offers }`, and what to store once they are `sent`. */
export async function buildMenu(tx, thread, listing, isFullList) {
  const now = tx.clock.now();
  const offers = await Quote.listActive(tx.db, listing.id);
  const sentMenus = await SmsMessage.listSentMenus(tx.db, thread.phone);
  const isFirst = !sentMenus.some(({ listingId }) => listingId === listing.id);
  const hasOtherCars = sentMenus.some(
    ({ listingId, sentAt }) => listingId !== listing.id && now - sentAt < MENU_LIFE,
  );
  const operator = tx.settings.OPERATOR_NAME;
  const texts = menuTexts({ operator, listing, offers, hasOtherCars, isFullList, isFirst });
  return {
    texts: texts.map((text) => ({ body: text.body, offers: encodeOffers(text.offers) })),
    // A first offer goes out at once, however lately the seller was told that there are none.
    sent: {
      dueAt: null,
      minorDueAt: null,
      lastSentAt: offers.length ? now : null,
      lastOffers: encodeOffers(offers),
    },
  };
}

/** Sends the menu now, whatever the gap and the hour, if the seller can still choose from it. */
export async function sendMenu(tx, thread, listing, { isFullList = false } = {}) {
  if (!isQuotingOpen(listing, tx.clock.now())) return;
  const { texts, sent } = await buildMenu(tx, thread, listing, isFullList);
  await Menu.update(tx.db, listing.id, sent);
  for (const [index, text] of texts.entries()) {
    const page = isFullList ? index : null;
    await queueText(tx, thread, { ...text, kind: 'menu', listingId: listing.id, page });
  }
}

/** How long the gap since `lastSentAt`, and the night, hold a menu back. */
function waitForMenu({ clock, settings }, { lastHeardAt }, listing, lastSentAt) {
  const now = clock.now();
  const gap = settings.SMS_MENU_GAP_SECONDS * SECOND;
  const quietHours = settings.SMS_QUIET_HOURS;
  return menuDueAt({ listing, now, lastSentAt, lastHeardAt, gap, quietHours }) - now;
}

/** Says that an offer on the last menu has gone, unless it is night or a new menu can go now. */
export async function tellOfferGone(tx, thread, listing, offerNumber) {
  if (!isQuotingOpen(listing, tx.clock.now())) return;
  const { lastOffers, lastSentAt } = await Menu.find(tx.db, listing.id);
  const wasOnMenu = JSON.parse(lastOffers).some(([number]) => number === offerNumber);
  const isNight = waitForMenu(tx, thread, listing, null) > 0;
  if (wasOnMenu && !isNight && waitForMenu(tx, thread, listing, lastSentAt) > 0) {
    await sendNews(tx, thread, listing, NEWS.offerGone(listing, offerNumber));
  }
}

/** Whether every offer that the seller has seen is still active, and none has passed the top one. */
function isMinorChange(offers, lastOffers) {
  const seen = JSON.parse(lastOffers);
  const top = Math.max(...seen.map(([, amount]) => amount));
  const isActive = ([number]) => offers.some(({ offerNumber }) => offerNumber === number);
  return seen.every(isActive) && offers.every(({ amount }) => amount <= top);
}

async function sendMenuIfDue(tx, thread, listing, menu) {
  const offers = await Quote.listActive(tx.db, listing.id);
  if (encodeOffers(offers) === menu.lastOffers) return;
  const now = tx.clock.now();
  const gap = tx.settings.SMS_MENU_GAP_SECONDS * SECOND;
  const minorDueAt = minorChangeDueAt({ listing, lastSentAt: menu.lastSentAt, gap });
  // A minor change waits under `minorDueAt`, so that a better offer can still set `dueAt`.
  if (minorDueAt > now && isMinorChange(offers, menu.lastOffers)) {
    await Menu.update(tx.db, listing.id, { minorDueAt });
    return;
  }
  // A menu that is still in the outbox takes in the change when it is sent.
  const ownMenu = { kind: 'menu', listingId: listing.id };
  const dueAt = (await SmsMessage.findQueued(tx.db, thread.phone, ownMenu))
    ? now + OUTBOX_WAIT
    : now + waitForMenu(tx, thread, listing, menu.lastSentAt);
  await (dueAt > now ? Menu.update(tx.db, listing.id, { dueAt }) : sendMenu(tx, thread, listing));
}

async function remind(tx, thread, listing) {
  if (!listing.choiceAt) await sendNews(tx, thread, listing, NEWS.reminder(listing));
}

/** Clears the menu's `column` if its time has come, and runs `act` if quoting is still open. */
async function actIfDue(tx, listingId, column, act) {
  const listing = await lockListing(tx, listingId);
  const menu = await Menu.find(tx.db, listingId);
  if (!menu?.[column] || menu[column] > tx.clock.now()) return;
  await Menu.update(tx.db, listingId, { [column]: null });
  if (!isQuotingOpen(listing, tx.clock.now())) return;
  // Most raises only put the next menu off, which must not make every Intake screen reload.
  const change = (thread) => act(tx, thread, listing, menu);
  await changeSellerThread(tx, listing, change, { onlyTexts: true });
}

/** Makes a job that runs `act` on each listing whose time in `column` has come. */
const whenDue = (column, act) => async (context) => {
  const due = await Menu.listDue(context.db, column, context.clock.now(), BATCH_SIZE);
  await workThrough(
    due,
    ({ listingId }) => context.transact((tx) => actIfDue(tx, listingId, column, act)),
    async ({ listingId }) => {
      const retryAt = context.clock.now() + RETRY_AFTER;
      await Menu.update(context.db, listingId, { [column]: retryAt });
      return retryAt;
    },
  );
  return due.length === BATCH_SIZE;
};

const sendChangedMenus = whenDue('dueAt', sendMenuIfDue);
const sendMinorChanges = whenDue('minorDueAt', sendMenuIfDue);

export const sendDueMenus = async (context) =>
  (await workThrough([sendChangedMenus, sendMinorChanges], (send) => send(context))).includes(true);

export const sendDueReminders = whenDue('remindAt', remind);
