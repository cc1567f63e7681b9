// Invites a person, and lets them choose a password with an invitation or reset code.
import { ROLE_LABELS, isInActiveTeam } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import { Refusal } from '../../utils/errors.js';
import { lockAccounts } from './access.js';
import { recordAccountEvent } from './accountEvents.js';
import { countAttempt, limitOn } from './attempts.js';
import { issueCode, redeemCode, withLiveCode } from './codes.js';
import { replacePassword } from './passwords.js';
import { endMembership } from './removal.js';
import { startSession } from './sessions.js';

/** Whether an account keeps its email from being invited. Closure is final, so it frees them all. */
export const holdsEmail = (account) => Boolean(account) && account.dealershipStatus !== 'closed';

/** Resolves to the email's account in a closed dealership, if it has one. */
async function requireUnusedEmail({ db }, email) {
  const account = await Member.findActiveByEmail(db, email);
  if (holdsEmail(account)) throw new Refusal('email_in_use');
  return account;
}

export const insertMember = ({ db, clock }, { displayName, ...values }) =>
  Member.insert(db, {
    ...values,
    displayName: displayName ?? values.email.split('@')[0],
    createdAt: clock.now(),
  });

/**
 * Gives a pending member a new code. The caller holds the accounts lock. A code that is only mailed,
 * and not shown to the inviter, outlives the inviter's removal.
 */
export async function sendInvitation(tx, inviter, member, { isShown = true } = {}) {
  if (member.dealershipStatus === 'closed') {
    throw new Refusal('wrong_status', `${member.dealershipName} is closed`);
  }
  await requireUnusedEmail(tx, member.email);
  if (tx.mailer && inviter.dealershipId) {
    await countAttempt(tx, limitOn('invitationMailsByOwner', inviter.id));
  }
  await recordAccountEvent(tx, inviter, 'member_invited', member);
  const issued = await issueCode(tx, isShown ? inviter : null, 'invitation', member);
  await Member.update(tx.db, member.id, { invitedUntil: issued.expiresAt, invitationBounced: 0 });
  return issued;
}

/**
 * Adds a pending member inside the caller's transaction; a null `dealershipId` means staff.
 * Inviting someone who is already pending in that team resends their invitation.
 */
export async function invite(tx, inviter, invitee, options) {
  const { dealershipId = null, role, email, displayName } = invitee;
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
  return sendInvitation(tx, inviter, await Member.find(tx.db, id), options);
}

async function acceptInvitation(tx, member, passwordHash) {
  const former = await requireUnusedEmail(tx, member.email);
  if (former) await endMembership(tx, null, former, { reason: 'Accepted a new invitation' });
  await Member.activate(tx.db, member.id, passwordHash);
  await AccessCode.removeOfMember(tx.db, member.id);
  await recordAccountEvent(tx, member, 'member_joined', member);
}

/** Whom a link is for, or the refusal that using it would meet. It stays unused. */
export const checkLink = (context, input) =>
  withLiveCode(context, ['invitation', 'reset', 'firstAdmin'], input, async (accessCode) => {
    const { purpose, memberId } = accessCode;
    const member = memberId && (await Member.find(context.db, memberId));
    if (member && !isInActiveTeam(member)) throw new Refusal('dealership_inactive');
    if (purpose === 'invitation') await requireUnusedEmail(context, member.email);
    return { purpose, member };
  });

export const activate = (context, input) =>
  redeemCode(context, ['invitation', 'reset'], input, async (tx, { accessCode, passwordHash }) => {
    const member = await Member.find(tx.db, accessCode.memberId);
    const setPassword = accessCode.purpose === 'reset' ? replacePassword : acceptInvitation;
    await setPassword(tx, member, passwordHash);
    return startSession(tx, member.id);
  });
