// Owners manage their dealership's members, and admins manage anyone.
import { can } from '@dealer-car-buying/rules/roles';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import { lockAccounts } from './access.js';
import { recordAccountEvent } from './accountEvents.js';
import { issueCode } from './codes.js';
import { withInvitations } from './invitationStatus.js';
import { invite, sendInvitation } from './invitations.js';
import { effectsOfRemoving, endMembership, requireRemovable } from './removal.js';

/** The actor's own team: their dealership's members, or the staff. */
export async function listTeam(context, actor, cursor) {
  const { rows, next } = await Member.listPage(context.db, actor.dealershipId, cursor);
  return { rows: await withInvitations(context, rows), next };
}

export const inviteMember = (context, actor, invitee) =>
  context.transact(async (tx) => {
    if (invitee.dealershipId) {
      const { name, status } = found(
        await Dealership.lock(tx.db, invitee.dealershipId),
        'Dealership',
      );
      if (status === 'closed') throw new Refusal('wrong_status', `${name} is closed`);
    }
    return invite(tx, actor, invitee);
  });

/** For an owner, another dealership's member does not exist. */
async function findInReach({ db }, actor, memberId) {
  const member = await Member.find(db, memberId);
  const isInReach = can(actor.role, 'administer') || member?.dealershipId === actor.dealershipId;
  return found(isInReach && member, 'Member');
}

/** A use case on one member. */
const managing = (work) => (context, actor, memberId, input) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, actor);
    return work(tx, actor, await findInReach(tx, actor, memberId), input);
  });

function requireStatus(member, status) {
  if (member.status === status) return;
  const explanations = {
    pending: 'has not accepted their invitation yet. Resend it instead',
    active: 'has already joined',
    removed: 'was removed. Invite them again',
  };
  throw new Refusal('wrong_status', `${member.displayName} ${explanations[member.status]}`);
}

export const resendInvitation = managing((tx, actor, member) => {
  requireStatus(member, 'pending');
  return sendInvitation(tx, actor, member);
});

export const issueResetLink = managing(async (tx, actor, member) => {
  requireStatus(member, 'active');
  await recordAccountEvent(tx, actor, 'reset_issued', member);
  return issueCode(tx, actor, 'reset', member);
});

/** What removing a member would void or leave, or why they cannot be removed. */
export async function previewRemoval(context, actor, memberId) {
  const member = await findInReach(context, actor, memberId);
  await requireRemovable(context, actor, member);
  return effectsOfRemoving(context, member);
}

export const removeMember = managing(async (tx, actor, member, seenVersion) => {
  if (member.status === 'removed') return { member };
  await requireRemovable(tx, actor, member);
  const effects = await effectsOfRemoving(tx, member);
  requireSeen(seenVersion, effects.version, 'What this removal does has changed. Read it again');
  const details = { voidedLinkCount: effects.voidedLinks.length };
  return { member: await endMembership(tx, actor, member, details), effects };
});
