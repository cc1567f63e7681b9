// Records what is done to accounts, and lists the whole audit trail for admins.
import { AUDIT_AREAS } from '@dealer-car-buying/rules/auditTrail';
import * as Event from '../../models/Event.js';
import * as Member from '../../models/Member.js';
import { recordEvent } from '../recordEvent.js';

export function recordAccountEvent(tx, actor, kind, member, details) {
  const { id: memberId, displayName: memberName, dealershipId, role } = member;
  return recordEvent(tx, actor, kind, { dealershipId, memberId, memberName, role, ...details });
}

/** The events about accounts and dealerships, and each erasure. */
export async function listAuditTrail({ db }, { area, ...filter }) {
  const { rows, next } = await Event.listAuditPage(db, { ...filter, kinds: AUDIT_AREAS[area] });
  const members = await Member.listByIds(db, rows.map(({ memberId }) => memberId).filter(Boolean));
  const withMember = (event) => ({
    ...event,
    member: members.find(({ id }) => id === event.memberId),
  });
  return { rows: rows.map(withMember), next };
}
