// Signing in and out, and knowing who is behind a token.
import * as Session from '../../models/Session.js';
import { Refusal } from '../../utils/errors.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';
import { lockAccounts, requireAccess } from './access.js';
import { isPasswordCurrent, tryPassword } from './tryPassword.js';

/** Read from the database on every request, so that losing access takes effect at once. */
export const memberForToken = async ({ db }, token) =>
  requireAccess(token && (await Session.findMember(db, hashSecret(token))));

/** Signs a member in inside the caller's transaction, which an inactive dealership rolls back. */
export async function startSession(tx, memberId) {
  const token = newSecret();
  await Session.insert(tx.db, {
    tokenHash: hashSecret(token),
    memberId,
    createdAt: tx.clock.now(),
  });
  return { token, member: await memberForToken(tx, token) };
}

export async function signIn(context, credentials) {
  const member = await tryPassword(context, credentials);
  if (!member) throw new Refusal('wrong_credentials');
  return context.transact(async (tx) => {
    await lockAccounts(tx);
    if (!(await isPasswordCurrent(tx, member))) throw new Refusal('wrong_credentials');
    return startSession(tx, member.id);
  });
}

export const signOut = (context, member) =>
  context.transact(async (tx) => {
    await Session.remove(tx.db, member.tokenHash);
    tx.signal({ topic: 'access' });
  });

/** The token goes to this device, and the streams that another member has on it end. */
export async function claimPushToken(context, member, pushToken) {
  const [holder] = await Session.listHolders(context.db, [pushToken]);
  if (holder?.tokenHash === member.tokenHash) return;
  await context.transact(async (tx) => {
    await lockAccounts(tx);
    await Session.movePushToken(tx.db, pushToken, member.tokenHash);
    tx.signal({ topic: 'access', pushToken });
  });
}
