// Owners manage their dealership's members, and admins manage anyone.
import { can } from '@dealer-car-buying/rules/roles';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import { changesBetween } from '../recordEvent.js';
import { lockAccounts } from './access.js';
import { recordAccountEvent } from './auditTrail.js';
import { issueCode } from './codes.js';
import { invite, sendInvitation, withInvitations } from './invitations.js';
import { effectsOfRemoving, endMembership, requireRemovable } from './removal.js';

/** The actor's own team: their dealership's members, or the staff. */
export async function listTeam(context, actor, cursor) {
  const { rows, next } = await Member.listPage(context.db, actor.dealershipId, cursor);
  return { rows: await withInvitations(context, rows), next };
}

export const inviteMember = (context, actor, invitee) =>
  context.transact(async (tx) => {
    if (invitee.dealershipId) {
      const dealership = await Dealership.lock(tx.db, invitee.dealershipId);
      const { name, status } = found(dealership, 'Dealership');
      if (status === 'closed') throw new Refusal('wrong_status', `${name} is closed`);
    }
    return invite(tx, actor, invitee);
  });

/** For an owner, another dealership's member does not exist. */
async function findManaged({ db }, actor, memberId) {
  const member = await Member.find(db, memberId);
  const mayManage = can(actor.role, 'administer') || member?.dealershipId === actor.dealershipId;
  return found(mayManage && member, 'Member');
}

/** Makes a use case that changes one member, under the accounts lock. */
const onMember = (work) => (context, actor, memberId, input) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, actor);
    return work(tx, actor, await findManaged(tx, actor, memberId), input);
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

export const resendInvitation = onMember((tx, actor, member) => {
  requireStatus(member, 'pending');
  return sendInvitation(tx, actor, member);
});

export const issueResetLink = onMember(async (tx, actor, member) => {
  requireStatus(member, 'active');
  await recordAccountEvent(tx, actor, 'reset_issued', member);
  return issueCode(tx, actor, 'reset', member);
});

/** Limits what a manager may quote on one car. It leaves the quotes already made as they are. */
export const limitQuotes = onMember(async (tx, owner, member, values) => {
  if (member.role !== 'manager') throw new Refusal('forbidden', 'Only a manager can have a limit');
  if (member.status === 'removed') {
    throw new Refusal('wrong_status', `${member.displayName} was removed`);
  }
  const changes = changesBetween(member, values);
  if (!changes.length) return member;
  await recordAccountEvent(tx, owner, 'member_edited', member, { changes });
  tx.signal({ topic: 'account', memberId: member.id });
  return Member.update(tx.db, member.id, values);
});

/** What removing a member would void or leave, or why they cannot be removed. */
export async function previewRemoval(context, actor, memberId) {
  const member = await findManaged(context, actor, memberId);
  await requireRemovable(context, actor, member);
  return effectsOfRemoving(context, member);
}

export const removeMember = onMember(async (tx, actor, member, seenVersion) => {
  if (member.status === 'removed') return { member };
  await requireRemovable(tx, actor, member);
  const effects = await effectsOfRemoving(tx, member);
  requireSeen(seenVersion, effects.version, 'What this removal does has changed. Read it again');
  const details = { voidedLinkCount: effects.voidedLinks.length };
  return { member: await endMembership(tx, actor, member, details), effects };
});
