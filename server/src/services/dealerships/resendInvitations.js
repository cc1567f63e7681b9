// Invites again, all together, the owners of the active dealerships where nobody has ever signed in.
import * as Member from '../../models/Member.js';
import { requireSeen } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';
import { inShortSlices } from '../../utils/inSlices.js';
import { lockAccounts, sendInvitation } from '../accounts/index.js';

export const countAwaitedOwners = ({ db }) => Member.countAwaitedOwners(db);

/** Skips any of the owners who have joined or been removed since they were listed. */
async function inviteAgain(tx, admin, owners) {
  await lockAccounts(tx, admin);
  const invitations = [];
  for (const owner of await Member.listAwaitedOwners(tx.db, idsOf(owners))) {
    invitations.push(await sendInvitation(tx, admin, owner, { isShown: !tx.mailer }));
  }
  return invitations;
}

/** Resolves to the invitations. `seenCount` is how many the admin was told would go. */
export async function resendInvitations(context, admin, seenCount) {
  const awaited = await Member.listAwaitedOwners(context.db);
  requireSeen(seenCount, awaited.length, 'The list of owners has changed. Check it and try again');
  const invitations = [];
  await inShortSlices(awaited, async (owners) => {
    invitations.push(...(await context.transact((tx) => inviteAgain(tx, admin, owners))));
  });
  return invitations;
}
