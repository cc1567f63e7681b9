// Records what was done to an account, and by whom.
import { recordEvent } from '../recordEvent.js';

export function recordAccountEvent(tx, actor, kind, member, details) {
  const { id: memberId, displayName: memberName, dealershipId, role } = member;
  return recordEvent(tx, actor, kind, { dealershipId, memberId, memberName, role, ...details });
}
