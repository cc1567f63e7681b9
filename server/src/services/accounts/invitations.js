// Invites a person, and lets them choose a password with an invitation or reset code.
import { ROLE_LABELS } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import { Refusal } from '../../utils/errors.js';
import { lockAccounts } from './access.js';
import { recordAccountEvent } from './accountEvents.js';
import { countAttempt, limitOn } from './attempts.js';
import { issueCode, redeemCode } from './codes.js';
import { replacePassword } from './passwords.js';
import { startSession } from './sessions.js';

async function requireUnusedEmail({ db }, email) {
  if (await Member.findActiveByEmail(db, email)) throw new Refusal('email_in_use');
}

export const insertMember = ({ db, clock }, { displayName, ...values }) =>
  Member.insert(db, {
    ...values,
    displayName: displayName ?? values.email.split('@')[0],
    createdAt: clock.now(),
  });

/** Gives a pending member a new code. The caller holds the accounts lock. */
export async function sendInvitation(tx, inviter, member) {
  await requireUnusedEmail(tx, member.email);
  if (tx.mailer && inviter.dealershipId) {
    await countAttempt(tx, limitOn('invitationMailsByOwner', inviter.id));
  }
  await recordAccountEvent(tx, inviter, 'member_invited', member);
  return issueCode(tx, inviter, 'invitation', member);
}

/**
 * Adds a pending member inside the caller's transaction; a null `dealershipId` means staff.
 * Inviting someone who is already pending in that team resends their invitation.
 */
export async function invite(tx, inviter, { dealershipId = null, role, email, displayName }) {
  await lockAccounts(tx, inviter);
  const pending = await Member.findPending(tx.db, dealershipId, email);
  if (pending && pending.role !== role) {
    throw new Refusal(
      'email_in_use',
      `That email is already invited as ${ROLE_LABELS[pending.role]}. Remove that invitation first`,
    );
  }
  if (pending && displayName) await Member.update(tx.db, pending.id, { displayName });
  const { id } = pending ?? (await insertMember(tx, { dealershipId, role, email, displayName }));
  return sendInvitation(tx, inviter, await Member.find(tx.db, id));
}

async function acceptInvitation(tx, member, passwordHash) {
  await requireUnusedEmail(tx, member.email);
  await Member.activate(tx.db, member.id, passwordHash);
  await AccessCode.removeOfMember(tx.db, member.id);
  await recordAccountEvent(tx, member, 'member_joined', member);
}

export const activate = (context, input) =>
  redeemCode(context, ['invitation', 'reset'], input, async (tx, { accessCode, passwordHash }) => {
    const member = await Member.find(tx.db, accessCode.memberId);
    const setPassword = accessCode.purpose === 'reset' ? replacePassword : acceptInvitation;
    await setPassword(tx, member, passwordHash);
    return startSession(tx, member.id);
  });
