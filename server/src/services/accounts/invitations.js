// Invites a person, and lets them choose a password with an invitation or reset code.
import { ROLE_LABELS, isInActiveTeam } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import { Refusal } from '../../utils/errors.js';
import { lockAccounts } from './access.js';
import { countAttempt, limitOn } from './attempts.js';
import { recordAccountEvent } from './auditTrail.js';
import { issueCode, redeemCode, withLiveCode } from './codes.js';
import { replacePassword } from './passwords.js';
import { endMembership } from './removal.js';
import { startSession } from './sessions.js';

/** A closed dealership never reopens, so its members' emails can be invited elsewhere. */
export const isEmailTakenBy = (account) =>
  Boolean(account) && account.dealershipStatus !== 'closed';

/** Refuses an email that is taken. Resolves to its account in a closed dealership, if it has one. */
async function requireUnusedEmail({ db }, email) {
  const account = await Member.findActiveByEmail(db, email);
  if (isEmailTakenBy(account)) throw new Refusal('email_in_use');
  return account;
}

export const insertMember = ({ db, clock }, { displayName, ...values }) =>
  Member.insert(db, {
    ...values,
    displayName: displayName ?? values.email.split('@')[0],
    createdAt: clock.now(),
  });

/**
 * Gives a pending member a new code. The caller holds the accounts lock. Removing the inviter later
 * voids the code only if it `isShown` to them.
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

function invitationStatusOf(member, now) {
  if (member.dealershipStatus === 'closed') return 'cancelled';
  if (member.hasJoinedElsewhere) return 'joined_elsewhere';
  if (!(member.invitedUntil > now)) return 'expired';
  if (!member.hasCode) return 'cancelled';
  return member.invitationBounced ? 'bounced' : 'waiting';
}

/** Gives each pending member the status of their `invitation`. */
export async function withInvitations({ db, clock }, members) {
  const pendingIds = members.filter(({ status }) => status === 'pending').map(({ id }) => id);
  const invited = await Member.listInvited(db, pendingIds);
  const statuses = new Map(
    invited.map((member) => [member.id, invitationStatusOf(member, clock.now())]),
  );
  return members.map((member) => ({ ...member, invitation: statuses.get(member.id) }));
}

async function acceptInvitation(tx, member, passwordHash) {
  const former = await requireUnusedEmail(tx, member.email);
  if (former) await endMembership(tx, null, former, { reason: 'Accepted a new invitation' });
  await Member.activate(tx.db, member.id, passwordHash);
  await AccessCode.removeOfMember(tx.db, member.id);
  await recordAccountEvent(tx, member, 'member_joined', member);
}

/** Says whom a link is for, without using it up. It refuses a link that would not work. */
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
