// What was done to accounts and dealerships, and each erasure, for admins to read.
import { AUDIT_AREAS } from '@dealer-car-buying/rules/auditTrail';
import * as Event from '../../models/Event.js';
import * as Member from '../../models/Member.js';

export async function listAuditTrail({ db }, { area, ...filter }) {
  const { rows, next } = await Event.listAuditPage(db, { ...filter, kinds: AUDIT_AREAS[area] });
  const members = await Member.listByIds(db, rows.map(({ memberId }) => memberId).filter(Boolean));
  const withMember = (event) => ({
    ...event,
    member: members.find(({ id }) => id === event.memberId),
  });
  return { rows: rows.map(withMember), next };
}
