// Mails the notifications that no device of the member picked up in time.
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import * as Allowance from '../../models/Allowance.js';
import * as Badge from '../../models/Badge.js';
import * as Counter from '../../models/Counter.js';
import * as Member from '../../models/Member.js';
import * as Notification from '../../models/Notification.js';
import { viewerOf } from '../caches/badges.js';
import { notificationMail } from '../mail/mailWording.js';
import { queueMail, wantsNotifications } from '../mail/outbox.js';

const PICK_UP_WAIT = 30 * SECOND;
const DIGEST_GAP = 15 * MINUTE;
const STALE_AFTER = DAY;
const MEMBERS_PER_RUN = 20;

/** These kinds are gathered, each digest at its own pace. Any other kind is mailed at once. */
const DIGESTS = [
  { noun: 'new car', kinds: ['new_listing'] },
  { noun: 'closed quote', kinds: ['lost', 'expired', 'withdrawn'] },
];

const digestOf = ({ kind }) => DIGESTS.find(({ kinds }) => kinds.includes(kind));

/** When a notification written now is to be mailed. Without a mail server it never is. */
export const mailDueAtFor = ({ mailer, clock }) => (mailer ? clock.now() + PICK_UP_WAIT : null);

/** Devices of these members have shown their notifications in the range `{ after, through }`. */
export async function notePickedUp(context, memberIds, range) {
  if (!context.mailer || !memberIds.length) return;
  await context.transact(({ db }) => Notification.markPickedUp(db, memberIds, range));
}

async function keepWorthMailing(tx, member, due) {
  if (!wantsNotifications(member)) return [];
  const viewer = viewerOf(tx, member);
  const listingIds = due.map(({ listingId }) => listingId);
  const unreadIds = new Set(await Badge.filterUnread(tx.db, viewer, listingIds));
  return due.filter(({ kind, listingId, choiceAt, createdAt }) => {
    if (createdAt + STALE_AFTER <= viewer.now) return false;
    if (kind === 'new_listing') return unreadIds.has(listingId);
    return kind !== 'choice_waiting' || choiceAt !== null;
  });
}

async function mailMember(tx, memberId) {
  const now = tx.clock.now();
  const due = await Notification.listDueMail(tx.db, memberId, now);
  if (!due.length) return;
  const member = await Member.find(tx.db, memberId);
  const worthMailing = await keepWorthMailing(tx, member, due);
  const queue = (notifications, digest) =>
    queueMail(tx, member, {
      ...notificationMail(tx, member, notifications, digest?.noun),
      isDigest: digest ? 1 : 0,
      expiresAt: now + STALE_AFTER,
    });

  for (const notification of worthMailing) {
    if (!digestOf(notification)) await queue([notification]);
  }
  const held = new Set();
  for (const digest of DIGESTS) {
    const gathered = worthMailing.filter((notification) => digestOf(notification) === digest);
    if (!gathered.length) continue;
    const pace = { key: `${digest.noun} digest:${memberId}`, max: 1, windowMs: DIGEST_GAP };
    if (await Allowance.take(tx.db, pace, now)) {
      await queue(gathered, digest);
    } else {
      const nextDigestAt = await Allowance.spentUntil(tx.db, pace, now);
      await Notification.setMailDue(tx.db, memberId, gathered, nextDigestAt ?? now);
      gathered.forEach((notification) => held.add(notification));
    }
  }
  const settled = due.filter((notification) => !held.has(notification));
  await Notification.setMailDue(tx.db, memberId, settled, null);
}

export async function mailMissedNotifications(context) {
  if (!context.mailer) return false;
  const now = context.clock.now();
  const memberIds = await Notification.listMembersDueMail(context.db, now, MEMBERS_PER_RUN);
  if (!memberIds.length) return false;
  await context.transact(async (tx) => {
    // Processes take turns, so that two of them never mail the same notification.
    await Counter.advance(tx.db, 'mailings');
    for (const memberId of memberIds) await mailMember(tx, memberId);
  });
  return true;
}
