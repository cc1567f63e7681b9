// Invites a person, and lets them choose their first password.
import { DAY } from '@dealer-car-buying/rules/durations';
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import { Refusal } from '../../utils/errors.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';
import { recordEvent } from '../recordEvent.js';
import { startSession } from './sessions.js';

const INVITATION_LIFE = 7 * DAY;

/** Adds a pending member inside the caller's transaction. */
export async function invite(tx, inviter, { dealershipId, role, email, displayName }) {
  if (await Member.findActiveByEmail(tx.db, email)) throw new Refusal('email_in_use');
  const now = tx.clock.now();
  const member = await Member.insert(tx.db, {
    dealershipId,
    role,
    email,
    displayName: displayName ?? email.split('@')[0],
    createdAt: now,
  });
  const code = newSecret();
  await AccessCode.insert(tx.db, {
    codeHash: hashSecret(code),
    purpose: 'invitation',
    memberId: member.id,
    expiresAt: now + INVITATION_LIFE,
  });
  await recordEvent(tx, inviter, 'member_invited', { dealershipId, memberId: member.id, role });
  return { member, code, link: `${tx.publicUrl}/app/activate?code=${code}`, mailed: false };
}

export async function activate(context, { code, password }) {
  const passwordHash = await context.workers.hashPassword(password);
  return context.transact(async (tx) => {
    const accessCode = await AccessCode.take(tx.db, hashSecret(code), tx.clock.now());
    if (!accessCode) throw new Refusal('bad_code');
    await Member.activate(tx.db, accessCode.memberId, passwordHash);
    return startSession(tx, accessCode.memberId);
  });
}
