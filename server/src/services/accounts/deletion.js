// A member asks for their account to be deleted, and an admin does it.
import { DAY } from '@dealer-car-buying/rules/durations';
import { formatCount } from '@dealer-car-buying/rules/formats';
import * as Member from '../../models/Member.js';
import { Refusal, found } from '../../utils/errors.js';
import { deletionMail, queueMail } from '../mail/index.js';
import { lockAccounts } from './access.js';
import { countAttempt, limitOn } from './attempts.js';
import { recordAccountEvent } from './auditTrail.js';
import { effectsOfRemoving, endMembership, requireRemovable } from './removal.js';

const MOST_LISTED = 100;

async function mailAdmins(tx, member) {
  await countAttempt(tx, limitOn('deletionMailsByMember', member.id));
  for (const admin of await Member.listActiveAdmins(tx.db)) {
    await queueMail(tx, admin, { ...deletionMail(tx, member), expiresAt: tx.clock.now() + DAY });
  }
}

/** Asks, or takes the request back. The account works as before until an admin deletes it. */
export const setDeletionAsked = (context, actor, isAsked) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, actor);
    const member = await Member.find(tx.db, actor.id);
    if (isAsked === (member.deletionAskedAt !== null)) return;
    await Member.update(tx.db, member.id, { deletionAskedAt: isAsked ? tx.clock.now() : null });
    await recordAccountEvent(tx, actor, isAsked ? 'deletion_asked' : 'deletion_cancelled', member);
    if (isAsked && tx.mailer) await mailAdmins(tx, member);
  });

export async function listDeletionRequests(context) {
  const members = await Member.listAskingForDeletion(context.db, MOST_LISTED);
  return Promise.all(
    members.map(async (member) => ({
      member,
      leavesNoOwner:
        member.role === 'owner' &&
        member.status === 'active' &&
        (await effectsOfRemoving(context, member)).leavesNoOwner,
    })),
  );
}

/** Shown in Intake, so that any member of staff can prompt an admin. */
export async function listDeletionWarnings({ db }) {
  const count = await Member.countAskingForDeletion(db);
  const message = `${formatCount(count, 'request')} to delete an account. An admin answers on the Staff tab.`;
  return count ? [{ kind: 'deletion_asked', message }] : [];
}

/** The name stays, since quotes and history are attributed by it. All else about the person goes. */
export const deleteAccount = (context, actor, memberId) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, actor);
    const member = found(await Member.find(tx.db, memberId), 'Member');
    if (member.deletionAskedAt === null) {
      throw new Refusal('edit_conflict', `${member.displayName} is no longer asking for this`);
    }
    if (member.status !== 'removed') {
      await requireRemovable(tx, actor, member);
      await endMembership(tx, actor, member, { reason: 'Asked for their account to be deleted' });
    }
    await Member.update(tx.db, member.id, {
      email: '',
      filter: null,
      filterLimitsAlerts: 0,
      deletionAskedAt: null,
    });
    await recordAccountEvent(tx, actor, 'account_deleted', member);
  });
