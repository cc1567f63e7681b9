// Invites again, all together, the owners of the active dealerships where nobody has ever signed in.
import * as Member from '../../models/Member.js';
import { requireSeen } from '../../utils/errors.js';
import { inShortSlices } from '../../utils/inSlices.js';
import { lockAccounts, sendInvitation } from '../accounts/index.js';

export const countAwaitedOwners = ({ db }) => Member.countAwaitedOwners(db);

/** Resolves to the invitations. `seenCount` is how many the admin was told would go. */
export async function resendInvitations(context, admin, seenCount) {
  const awaited = await Member.listAwaitedOwners(context.db);
  requireSeen(seenCount, awaited.length, 'The list of owners has changed. Check it and try again');
  const invitations = [];
  await inShortSlices(awaited, async (slice) => {
    const sent = await context.transact(async (tx) => {
      await lockAccounts(tx, admin);
      const ids = slice.map(({ id }) => id);
      const inThisSlice = [];
      for (const owner of await Member.listAwaitedOwners(tx.db, ids)) {
        inThisSlice.push(await sendInvitation(tx, admin, owner, { isShown: !tx.mailer }));
      }
      return inThisSlice;
    });
    invitations.push(...sent);
  });
  return invitations;
}
