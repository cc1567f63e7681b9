// Signing in and out, and knowing who is behind a token.
import * as Member from '../../models/Member.js';
import * as Session from '../../models/Session.js';
import { Refusal } from '../../utils/errors.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';

/** Read from the database on every request, so that losing access takes effect at once. */
export async function memberForToken({ db }, token) {
  const member = token && (await Session.findMember(db, hashSecret(token)));
  if (member?.status !== 'active') throw new Refusal('signed_out');
  if (member.dealershipId && member.dealershipStatus !== 'active')
    throw new Refusal('dealership_inactive');
  return member;
}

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

export async function signIn(context, { email, password }) {
  const member = await Member.findActiveByEmail(context.db, email);
  if (!member || !(await context.workers.checkPassword(password, member.passwordHash))) {
    throw new Refusal('wrong_credentials');
  }
  return context.transact((tx) => startSession(tx, member.id));
}

export const signOut = (context, member) =>
  context.transact(async (tx) => {
    await Session.remove(tx.db, member.tokenHash);
    tx.signal({ topic: 'access' });
  });
