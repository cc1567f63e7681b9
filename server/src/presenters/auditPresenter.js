// An entry of the audit trail, for admins. It never names a seller.
import { pick } from '../utils/pick.js';
import { toIso } from './common.js';

const FIELDS = ['id', 'kind', 'actorName', 'dealershipId', 'dealershipName', 'dealershipStatus'];
const DETAILS = ['changes', 'reason', 'voidedLinkCount', 'listingCount', 'messageCount'];

export const presentAuditEntry = ({ member, memberName, ...event }) => ({
  ...pick(event, [...FIELDS, ...DETAILS]),
  at: toIso(event.at),
  member: member
    ? { name: memberName ?? member.displayName, email: member.email, role: member.role }
    : null,
});
