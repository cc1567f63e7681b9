// Signing in and out, and knowing who is behind a token.
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import * as AccessCode from '../../models/AccessCode.js';
import * as Allowance from '../../models/Allowance.js';
import * as Session from '../../models/Session.js';
import { Refusal } from '../../utils/errors.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';
import { lockAccounts, requireAccess } from './access.js';
import { isPasswordCurrent, tryPassword } from './tryPassword.js';

/** How long a sign-in lasts unused. Staff can see every seller's details, so theirs end sooner. */
const IDLE_LIFE = { dealer: 90 * DAY, staff: 14 * DAY };

const NOTE_USE_EVERY = HOUR;

/**
 * Read from the database on every request, so that losing access takes effect at once. Requests that
 * arrive together in one `queue` share a query, and queues take turns.
 */
export async function memberForToken({ db, clock, log, batchSessions }, token, queue) {
  const findAll = (tokenHashes) => Session.findMembers(db, tokenHashes);
  const member = token && (await batchSessions(queue, hashSecret(token), findAll));
  if (!member) throw new Refusal('signed_out');
  const idleFor = clock.now() - member.usedAt;
  if (idleFor >= IDLE_LIFE[member.dealershipId ? 'dealer' : 'staff']) {
    throw new Refusal('signed_out', 'You were signed out after a long time away. Sign in again');
  }
  requireAccess(member);
  // A time from the future, left by a clock that was wrong, would lengthen the sign-in's life.
  if (Math.abs(idleFor) >= NOTE_USE_EVERY) {
    // A full disk must not stop members from reading.
    await Session.noteUse(db, member.tokenHash, clock.now()).catch((error) =>
      log.warn({ err: error }, 'the use of a sign-in was not noted'),
    );
  }
  return member;
}

/** Signs a member in, in the caller's transaction. Refuses if their dealership is inactive. */
export async function startSession(tx, memberId) {
  const token = newSecret();
  await Session.insert(tx.db, {
    tokenHash: hashSecret(token),
    memberId,
    createdAt: tx.clock.now(),
    usedAt: tx.clock.now(),
  });
  const member = await Session.findMember(tx.db, hashSecret(token));
  requireAccess(member);
  return { token, member };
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

/** A token's hash can only end its sign-in, so a device may keep it after dropping the token. */
export async function signOut(context, tokenHash) {
  if (!(await Session.findMember(context.db, tokenHash))) return;
  await context.transact(async (tx) => {
    await Session.remove(tx.db, tokenHash);
    tx.signal({ topic: 'access' });
  });
}

/** Gives the push token to this sign-in, and ends any streams that another member opened with it. */
export async function claimPushToken(context, member, pushToken) {
  const [holder] = await Session.listHolders(context.db, [pushToken]);
  if (holder?.tokenHash === member.tokenHash) return;
  await context.transact(async (tx) => {
    await lockAccounts(tx);
    await Session.movePushToken(tx.db, pushToken, member.tokenHash);
    tx.signal({ topic: 'access', pushToken });
  });
}

/** Drops ended sign-ins, dead codes and the counts of limits whose window has passed. */
export async function forgetExpired({ db, clock }) {
  await AccessCode.removeExpired(db, clock.now());
  await Allowance.removeExpired(db, clock.now());
  await Session.removeUnusedSince(db, {
    dealer: clock.now() - IDLE_LIFE.dealer,
    staff: clock.now() - IDLE_LIFE.staff,
  });
}
