// Who has access, and the lock under which that changes.
import { isInActiveTeam } from '@dealer-car-buying/rules/roles';
import * as Member from '../../models/Member.js';
import * as Session from '../../models/Session.js';
import { Refusal } from '../../utils/errors.js';

export function requireAccess(member) {
  if (member?.status !== 'active') throw new Refusal('signed_out');
  if (!isInActiveTeam(member)) throw new Refusal('dealership_inactive');
  return member;
}

/**
 * Changes to accounts are few and short, so they share one lock. Take it before any listing's.
 * It refuses an `actor` who lost access while waiting for it.
 */
export async function lockAccounts(tx, actor) {
  await Member.lockAll(tx.db);
  if (actor) requireAccess(await Member.find(tx.db, actor.id));
}

/** Signs a member out everywhere, or everywhere else, and ends those devices' streams. */
export async function endSessions(tx, memberId, keptTokenHash) {
  await Session.removeOfMember(tx.db, memberId, keptTokenHash);
  tx.signal({ topic: 'access' });
}
