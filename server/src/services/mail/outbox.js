// Mail is written in the transaction of its cause, then sent by a job that retries with back-off.
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { hasAccess, isInActiveTeam } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import * as Mail from '../../models/Mail.js';
import * as Member from '../../models/Member.js';
import { backOff } from '../../utils/backOff.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';

const BATCH_SIZE = 5;
// Longer than the mail server is given to answer, so that two processes never send one mail at once.
const LEASE = 3 * MINUTE;
const RETRY_WAITS = { first: 5 * SECOND, longest: 15 * MINUTE };

export const wantsNotifications = (member) => hasAccess(member) && member.notificationsEnabled;

/** `mail` is `{ subject, body, expiresAt }`, with `codeHash` or `isDigest` where they apply. */
export async function queueMail(tx, member, mail) {
  await Mail.insert(tx.db, { ...mail, memberId: member.id, dueAt: tx.clock.now() });
  tx.signal({ topic: 'mail' });
}

// A mail with a code needs no check of the member's status: removing them removes it.
const isStillWanted = (mail, member, now) =>
  mail.expiresAt > now && (mail.codeHash ? isInActiveTeam(member) : wantsNotifications(member));

/** A second code on the same terms as a live one. Whatever voids a member's codes voids both. */
const createSpareCode = (context, codeHash) =>
  context.transact(async (tx) => {
    await Member.lockAll(tx.db);
    const original = await AccessCode.findLive(tx.db, codeHash, tx.clock.now());
    if (!original) return undefined;
    const code = newSecret();
    await AccessCode.insert(tx.db, { ...original, codeHash: hashSecret(code) });
    return code;
  });

/**
 * The text to send, or undefined if its code has died. A mail is stored without its code, so that
 * no copy of the database opens an account. Only the process that issued the code remembers it.
 * Any other, or the same one after a restart, sends a spare.
 */
async function textOf(context, { body, codeHash }) {
  if (!codeHash) return body;
  const code = context.unmailedCodes.get(codeHash) ?? (await createSpareCode(context, codeHash));
  context.unmailedCodes.set(codeHash, code);
  return code && body.replace('?code=\n', `?code=${code}\n`);
}

/** Marks an invitation as bounced, unless a newer one has replaced it. */
const noteBounce = (context, { codeHash }, { id, dealershipId }) =>
  context.transact(async (tx) => {
    await Member.lockAll(tx.db);
    if (!(await AccessCode.findLive(tx.db, codeHash, tx.clock.now()))) return;
    await Member.update(tx.db, id, { invitationBounced: 1 });
    tx.signal({ topic: 'members', dealershipId });
  });

async function send(context, mail) {
  const { db, clock, log, mailer } = context;
  const member = await Member.find(db, mail.memberId);
  const text = isStillWanted(mail, member, clock.now()) && (await textOf(context, mail));
  try {
    if (text) await mailer.send({ to: member.email, subject: mail.subject, text });
  } catch ({ message: reason, isFinal }) {
    log.warn({ memberId: member.id, reason, isFinal }, 'a mail was not sent');
    const dueAt = clock.now() + backOff(mail.attempts, RETRY_WAITS);
    if (!isFinal) return Mail.postpone(db, mail.id, dueAt);
    if (member.status === 'pending') await noteBounce(context, mail, member);
  }
  context.unmailedCodes.delete(mail.codeHash);
  return Mail.remove(db, mail.id);
}

export async function sendDueMail(context) {
  if (!context.mailer) return false;
  const now = context.clock.now();

  const mails = await Mail.claimDue(context.db, { now, lease: LEASE, limit: BATCH_SIZE });
  await Promise.all(mails.map((mail) => send(context, mail)));
  return mails.length > 0;
}
