// A member's view of their own account, and what they may change in it.
import * as Counter from '../../models/Counter.js';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import { changesBetween } from '../recordEvent.js';
import { recordAccountEvent } from './auditTrail.js';

export async function viewOwnAccount(context, { id, dealershipId }) {
  const [member, dealership, erasureCount] = await Promise.all([
    Member.find(context.db, id),
    dealershipId && Dealership.find(context.db, dealershipId),
    Counter.read(context.db, 'erasures'),
  ]);
  return { member, dealership, erasureCount, settings: context.settings, now: context.clock.now() };
}

export async function editOwnAccount(context, member, values) {
  const changes = changesBetween(member, values);
  if (!changes.length) return;
  await context.transact(async (tx) => {
    await Member.update(tx.db, member.id, values);
    await recordAccountEvent(tx, member, 'member_edited', member, { changes });
  });
}
