// Mail is written in the transaction of its cause, then sent by a job that retries with back-off.
import { HOUR, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import * as Mail from '../../models/Mail.js';
import * as Member from '../../models/Member.js';
import { hasAccess, isInActiveTeam } from '../accounts/access.js';
import { textOf } from './mailedCodes.js';

const SENT_AT_ONCE = 5;
const LEASE = 3 * MINUTE;
const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = HOUR / 4;

export const wantsNotifications = (member) => hasAccess(member) && member.notificationsEnabled;

/** `mail` is `{ subject, body, expiresAt }`, with `codeHash` or `isDigest` where they apply. */
export async function queueMail(tx, member, mail) {
  await Mail.insert(tx.db, { ...mail, memberId: member.id, dueAt: tx.clock.now() });
  tx.signal({ topic: 'mail' });
}

// A mail with a code needs no check of the member's status: removing them removes it.
const isStillWanted = (mail, member, now) =>
  mail.expiresAt > now && (mail.codeHash ? isInActiveTeam(member) : wantsNotifications(member));

async function send(context, mail) {
  const { db, clock, log, mailer } = context;
  const member = await Member.find(db, mail.memberId);
  const text = isStillWanted(mail, member, clock.now()) && (await textOf(context, mail));
  try {
    if (text) await mailer.send({ to: member.email, subject: mail.subject, text });
  } catch ({ message: reason, isFinal }) {
    log.warn({ memberId: member.id, reason, isFinal }, 'a mail was not sent');
    const wait = Math.min(FIRST_RETRY * 2 ** (mail.attempts - 1), LONGEST_RETRY);
    if (!isFinal) return Mail.postpone(db, mail.id, clock.now() + wait);
  }
  context.unmailedCodes.delete(mail.codeHash);
  return Mail.remove(db, mail.id);
}

export async function sendDueMail(context) {
  if (!context.mailer) return false;
  const now = context.clock.now();
  const lease = { now, leaseEndsAt: now + LEASE, limit: SENT_AT_ONCE };
  const mails = await Mail.claimDue(context.db, lease);
  await Promise.all(mails.map((mail) => send(context, mail)));
  return mails.length > 0;
}
