// Owners manage their dealership's members, and admins manage anyone.
import { can } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import { Refusal, found } from '../../utils/errors.js';
import { endSessions, lockAccounts } from './access.js';
import { recordAccountEvent } from './accountEvents.js';
import { issueCode } from './codes.js';
import { invite, sendInvitation } from './invitations.js';

/** The actor's own team: their dealership's members, or the staff. */
export const listTeam = ({ db }, actor, cursor) => Member.listPage(db, actor.dealershipId, cursor);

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

/** A use case on one member. For an owner, another dealership's member does not exist. */
const managing = (work) => (context, actor, memberId) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, actor);
    const member = await Member.find(tx.db, memberId);
    const isInReach = can(actor.role, 'administer') || member?.dealershipId === actor.dealershipId;
    return work(tx, actor, found(isInReach && member, 'Member'));
  });

function requireStatus(member, status) {
  if (member.status === status) return;
  const standing = {
    pending: 'has not accepted their invitation yet. Resend it instead',
    active: 'has already joined',
    removed: 'was removed. Invite them again',
  };
  throw new Refusal('wrong_status', `${member.displayName} ${standing[member.status]}`);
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

async function requireRemovable({ db }, actor, member) {
  if (member.id === actor.id && member.role === 'owner') {
    throw new Refusal('forbidden', 'An owner cannot remove themselves');
  }
  if (member.role !== 'admin') return;
  if ((await Member.listActiveAdmins(db)).every(({ id }) => id === member.id)) {
    throw new Refusal('wrong_status', 'The last admin cannot be removed');
  }
}

export const removeMember = managing(async (tx, actor, member) => {
  if (member.status === 'removed') return member;
  await requireRemovable(tx, actor, member);
  await AccessCode.removeOfMember(tx.db, member.id);
  // They were shown each link that they issued, and could come back in through one.
  await AccessCode.removeIssuedBy(tx.db, member.id);
  await endSessions(tx, member.id);
  await recordAccountEvent(tx, actor, 'member_removed', member, {
    changes: [{ field: 'status', from: member.status, to: 'removed' }],
  });
  return Member.deactivate(tx.db, member);
});
