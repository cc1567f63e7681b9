// What has become of a pending member's invitation.
import * as Member from '../../models/Member.js';

function statusOf(member, now) {
  if (member.dealershipStatus === 'closed') return 'cancelled';
  if (member.hasJoinedElsewhere) return 'joined_elsewhere';
  if (!(member.invitedUntil > now)) return 'expired';
  if (!member.hasCode) return 'cancelled';
  return member.invitationBounced ? 'bounced' : 'waiting';
}

/** The members, each pending one with its `invitation`. */
export async function withInvitations({ db, clock }, members) {
  const pendingIds = members.filter(({ status }) => status === 'pending').map(({ id }) => id);
  const invited = await Member.listInvited(db, pendingIds);
  const statuses = new Map(invited.map((member) => [member.id, statusOf(member, clock.now())]));
  return members.map((member) => ({ ...member, invitation: statuses.get(member.id) }));
}
