// An owner limits what a manager may quote on one car. Quotes that are already in still stand.
import * as Member from '../../models/Member.js';
import { Refusal, found } from '../../utils/errors.js';
import { changesBetween } from '../recordEvent.js';
import { lockAccounts } from './access.js';
import { recordAccountEvent } from './accountEvents.js';

export const limitQuotes = (context, owner, memberId, values) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, owner);
    const member = await Member.find(tx.db, memberId);
    found(member?.dealershipId === owner.dealershipId, 'Member');
    if (member.role !== 'manager')
      throw new Refusal('forbidden', 'Only a manager can have a limit');
    if (member.status === 'removed') {
      throw new Refusal('wrong_status', `${member.displayName} was removed`);
    }
    const changes = changesBetween(member, values);
    if (!changes.length) return member;
    await recordAccountEvent(tx, owner, 'member_edited', member, { changes });
    tx.signal({ topic: 'account', memberId });
    return Member.update(tx.db, memberId, values);
  });
