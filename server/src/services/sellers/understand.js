// Reads a text in the light of what its sender had really been sent by the time they wrote it.
import {
  MENU_LIFE,
  asksForCount,
  asksQuestion,
  asksWhichOffer,
  cameBefore,
} from '@dealer-car-buying/rules/conversation';
import { hear } from '@dealer-car-buying/rules/course/hear';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { wentOut } from '@dealer-car-buying/rules/textDelivery';
import * as Quote from '../../models/Quote.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as StaffThread from '../../models/StaffThread.js';
import { openIdsOf } from './threads.js';

// A carrier that sends a text twice gives it two ids.
const REPEAT_WITHIN = 30 * SECOND;
const QUOTABLE_TEXTS = 6;

/** An open listing's active offers, each with every amount at which `menus` showed it. */
async function offersOf(tx, listing, menus) {
  const shown = menus
    .filter(({ listingId }) => listingId === listing.id)
    .flatMap(({ offers }) => JSON.parse(offers));
  return (await Quote.listActive(tx.db, listing.id)).map((offer) => ({
    ...offer,
    car: listing,
    amounts: shown.filter(([number]) => number === offer.offerNumber).map(([, amount]) => amount),
  }));
}

/** After "How many keys?", a bare 2 is not offer 2, even if a menu has gone out in between. */
function numberMayAnswerStaff(texts, message, lastMenu) {
  const fromStaff = texts.filter(
    (text) => text.kind === 'staff' && wentOut(text) && cameBefore(text, message),
  );
  const heardAt = texts.find(({ status }) => status === 'received')?.position ?? 0;
  if (fromStaff.some(({ position, body }) => position > heardAt && asksForCount(body))) return true;
  const [last] = fromStaff;
  return (
    last?.position > lastMenu.position && asksQuestion(last.body) && !asksWhichOffer(last.body)
  );
}

/** What the menus that reached the seller before `message` had offered them. */
async function describeMenusSeen(tx, { listings }, message, texts) {
  const openIds = openIdsOf(listings);
  const sent = listings.length ? await SmsMessage.listSentMenus(tx.db, message.phone) : [];
  const menus = sent.filter(
    (menu) =>
      cameBefore(menu, message) &&
      (message.at - menu.sentAt < MENU_LIFE || openIds.includes(menu.listingId)),
  );
  const listingIds = new Set(menus.map(({ listingId }) => listingId));
  const cars = listings.filter(({ id }) => listingIds.has(id));
  const activeOffers = [];
  for (const listing of listings.filter(({ id }) => openIds.includes(id))) {
    activeOffers.push(...(await offersOf(tx, listing, menus)));
  }
  const offers = activeOffers.filter(({ amounts }) => amounts.length);
  return {
    cars,
    offers,
    carCount: listingIds.size,
    otherCars: cars.filter(({ id }) => !offers.some(({ listingId }) => listingId === id)),
    unsentNumbers: activeOffers
      .filter(({ amounts }) => !amounts.length)
      .map(({ offerNumber }) => offerNumber),
    isLatest:
      menus.at(-1)?.position > (texts.find(({ kind }) => kind === 'question')?.position ?? 0),
    takesBareNumber: !menus.length || !numberMayAnswerStaff(texts, message, menus.at(-1)),
  };
}

/** A second copy counts as a repeat. A third is the seller insisting. */
function repeatsLastText(texts, message) {
  const [last, earlier] = texts.filter(({ status }) => status === 'received');
  const isCopy = (a, b) => a?.body === b.body && Math.abs(a.at - b.at) <= REPEAT_WITHIN;
  return isCopy(last, message) && !isCopy(earlier, last);
}

/** What `step` needs of a text: its `reading`, and what had been sent when it was written. */
export async function understand(tx, state, message, hasPictures) {
  const { rows: texts } = await StaffThread.listTexts(tx.db, message.phone);
  const ours = texts.filter((text) => wentOut(text) || text.status === 'queued');
  const questions = ours.filter(
    ({ kind, position }) => kind === 'question' && position >= state.thread.questionPosition,
  );
  const isRepeat = !hasPictures && repeatsLastText(texts, message);
  const history = {
    menu: await describeMenusSeen(tx, state, message, texts),
    isRepeat,
    sawQuestion: !isRepeat && questions.some((text) => wentOut(text) && cameBefore(text, message)),
    isQuestionLost: !questions.length,
    lastSent: ours[0]?.body ?? '',
  };
  const reading = hear(state, message.body, {
    ...history,
    ourTexts: ours.slice(0, QUOTABLE_TEXTS).map(({ body }) => body),
    staffNames: [...new Set(ours.map(({ authorName }) => authorName).filter(Boolean))],
  });
  return { ...history, reading };
}
