// Sends by mail and by text the notifications that no device of the member picked up in time.
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import { choicesTexting } from '@dealer-car-buying/rules/memberTexts';
import { NOTIFICATION_KINDS, isNewCar } from '@dealer-car-buying/rules/notifications';
import * as Allowance from '../../models/Allowance.js';
import * as Badge from '../../models/Badge.js';
import * as Counter from '../../models/Counter.js';
import * as Member from '../../models/Member.js';
import * as Missed from '../../models/MissedNotification.js';
import { workThrough } from '../../utils/workThrough.js';
import { wantsNotifications } from '../mail/index.js';
import { BY_MAIL, BY_TEXT } from './fallbackWays.js';

const PICK_UP_WAIT = 30 * SECOND;
const STALE_AFTER = DAY;
const MEMBERS_PER_RUN = 20;
const RETRY_AFTER = 30 * SECOND;

/** When a notification written now is to go each way, and under which choices it is texted. */
export function planFallback(context, kind) {
  const dueBy = (way) => (way.isOn(context) ? context.clock.now() + PICK_UP_WAIT : null);
  return { mailDueAt: dueBy(BY_MAIL), textDueAt: dueBy(BY_TEXT), choices: choicesTexting(kind) };
}

/** Devices of these members have shown `{ sequences }`, or all in the range `{ after, through }`. */
export async function notePickedUp(context, memberIds, shown) {
  const ways = [BY_MAIL, BY_TEXT].filter((way) => way.isOn(context));
  if (!ways.length || !memberIds.length) return;
  await context.transact(async ({ db }) => {
    for (const { due } of ways) await Missed.markPickedUp(db, due, memberIds, shown);
  });
}

async function keepStillNews({ db, clock }, member, notifications) {
  if (!notifications.length) return [];
  const viewer = { memberId: member.id, dealershipId: member.dealershipId, now: clock.now() };
  const listingIds = notifications.map(({ listingId }) => listingId);
  const unreadIds = new Set(await Badge.filterUnread(db, viewer, listingIds));
  return notifications.filter(({ kind, listingId, choiceAt, createdAt }) => {
    if (createdAt + STALE_AFTER <= viewer.now) return false;
    if (isNewCar({ kind })) return unreadIds.has(listingId);
    return !NOTIFICATION_KINDS[kind].needsWaitingChoice || choiceAt !== null;
  });
}

/** The kinds of one digest go in one message, named by its `noun`. Any other goes by itself. */
function gather(notifications) {
  const messages = new Map();
  for (const notification of notifications) {
    const { digest: noun, isWin } = NOTIFICATION_KINDS[notification.kind];
    const key = noun ?? notification.sequence;
    if (!messages.has(key)) messages.set(key, { noun, isWin, notifications: [] });
    messages.get(key).notifications.push(notification);
  }
  return messages.values();
}

/** Uses one of each limit. If any is spent it uses none, and gives the time when all allow more. */
async function takeOrWait({ db, clock }, limits) {
  const now = clock.now();
  const ends = [];
  for (const limit of limits) ends.push((await Allowance.spentUntil(db, limit, now)) ?? 0);
  if (ends.some(Boolean)) return Math.max(...ends);
  for (const limit of limits) await Allowance.take(db, limit, now);
  return null;
}

async function sendToMember(tx, way, memberId) {
  // Processes take turns, so that two of them never send the same notification.
  await Counter.advance(tx.db, 'mailings');
  const due = await Missed.listDue(tx.db, way.due, memberId, tx.clock.now());
  if (!due.length) return;
  const member = await Member.find(tx.db, memberId);
  const recipient = wantsNotifications(member) && (await way.reach(tx, member));
  const news = recipient ? await keepStillNews(tx, member, due.filter(recipient.wants)) : [];

  const held = new Set();
  for (const message of gather(news)) {
    const limits = message.noun ? recipient.digestLimits(message.noun) : [];
    const heldUntil = recipient.quietUntil(message) ?? (await takeOrWait(tx, limits));
    if (heldUntil) {
      await Missed.moveDue(tx.db, way.due, memberId, message.notifications, heldUntil);
      message.notifications.forEach((notification) => held.add(notification));
    } else {
      await recipient.queue(message);
    }
  }
  const settled = due.filter((notification) => !held.has(notification));
  await Missed.moveDue(tx.db, way.due, memberId, settled, null);
}

const sendingMissed = (way) => async (context) => {
  if (!way.isOn(context)) return false;
  const now = context.clock.now();
  const memberIds = await Missed.listMembersDue(context.db, way.due, now, MEMBERS_PER_RUN);
  await workThrough(
    memberIds,
    (memberId) => context.transact((tx) => sendToMember(tx, way, memberId)),
    async (memberId) => {
      const retryAt = context.clock.now() + RETRY_AFTER;
      await Missed.postpone(context.db, way.due, memberId, retryAt);
      return retryAt;
    },
  );
  return memberIds.length > 0;
};

export const mailMissedNotifications = sendingMissed(BY_MAIL);
export const textMissedNotifications = sendingMissed(BY_TEXT);
