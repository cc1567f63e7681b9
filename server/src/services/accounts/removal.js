// Removing a member, and what that voids or leaves behind.
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import * as MemberMobile from '../../models/MemberMobile.js';
import { Refusal } from '../../utils/errors.js';
import { endSessions } from './access.js';
import { recordAccountEvent } from './auditTrail.js';

export async function requireRemovable({ db }, actor, member) {
  if (member.id === actor.id && member.role === 'owner') {
    throw new Refusal('forbidden', 'An owner cannot remove themselves');
  }
  if (member.role !== 'admin') return;
  if ((await Member.listActiveAdmins(db)).every(({ id }) => id === member.id)) {
    throw new Refusal('wrong_status', 'The last admin cannot be removed');
  }
}

/** An active owner needs another active one to take over. An invited owner needs any other. */
function isOnlyOwner(member, colleagues) {
  if (member.role !== 'owner' || member.dealershipStatus === 'closed') return false;
  const canTakeOver = ({ status }) => status === 'active' || member.status === 'pending';
  return !colleagues.some((other) => other.role === 'owner' && canTakeOver(other));
}

/** What removing the member would do. `version` changes when any of it does. */
export async function effectsOfRemoving({ db, clock }, member) {
  const voidedLinks = await AccessCode.listIssuedBy(db, member.id, clock.now());
  const team = member.dealershipId ? await Member.listOfDealership(db, member.dealershipId) : [];
  const colleagues = team.filter(({ id, status }) => id !== member.id && status !== 'removed');
  const leavesNoOwner = isOnlyOwner(member, colleagues);
  return {
    voidedLinks,
    leavesNoOwner,
    remainingMemberCount: colleagues.filter(({ status }) => status === 'active').length,
    version: [member.status, voidedLinks.length, leavesNoOwner].join('-'),
  };
}

/** Ends a member's access for good. The caller holds the accounts lock. */
export async function endMembership(tx, actor, member, details) {
  await AccessCode.removeOfMember(tx.db, member.id);
  // They were shown each link that they issued, and could come back in through one.
  await AccessCode.removeIssuedBy(tx.db, member.id);
  await endSessions(tx, member.id);
  await MemberMobile.remove(tx.db, member.id);
  await recordAccountEvent(tx, actor, 'member_removed', member, {
    changes: [{ field: 'status', from: member.status, to: 'removed' }],
    ...details,
  });
  return Member.deactivate(tx.db, member);
}
