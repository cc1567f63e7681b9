// Issues and redeems the single-use codes in invitation, reset and first-admin links.
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import { isInActiveTeam } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import { Refusal } from '../../utils/errors.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';
import { codeMail, queueMail } from '../mail/index.js';
import { lockAccounts } from './access.js';
import { countAttempt, limitOn, refuseIfSpent } from './attempts.js';

const PURPOSES = {
  invitation: { life: 7 * DAY, screen: 'activate' },
  reset: { life: HOUR, screen: 'activate' },
  firstAdmin: { life: HOUR, screen: 'setup' },
};

const linkTo = ({ publicUrl }, purpose, code = '') =>
  `${publicUrl}/app/${PURPOSES[purpose].screen}?code=${code}`;

export async function createCode(tx, purpose, people) {
  const code = newSecret();
  const stored = { codeHash: hashSecret(code), expiresAt: tx.clock.now() + PURPOSES[purpose].life };
  await AccessCode.insert(tx.db, { ...stored, purpose, ...people });
  return { code, link: linkTo(tx, purpose, code), stored };
}

/** Replaces the member's codes with one that it mails. `issuer` is who is shown it, or null. */
export async function issueCode(tx, issuer, purpose, member) {
  await AccessCode.removeOfMember(tx.db, member.id);
  const people = { memberId: member.id, issuedById: issuer?.id };
  const { code, link, stored } = await createCode(tx, purpose, people);
  const mailed = Boolean(tx.mailer) && isInActiveTeam(member);
  if (mailed) {
    tx.unmailedCodes.set(stored.codeHash, code);
    const mail = codeMail(tx, purpose, member, linkTo(tx, purpose));
    await queueMail(tx, member, { ...mail, ...stored });
  }
  return { member, code, link, mailed, expiresAt: stored.expiresAt };
}

async function findCode({ db, clock }, purposes, code) {
  const accessCode = await AccessCode.findLive(db, hashSecret(code), clock.now());
  if (!purposes.includes(accessCode?.purpose)) throw new Refusal('bad_code');
  return accessCode;
}

/** Runs `work(accessCode)` for a live code of one of `purposes`. A refusal counts as a guess. */
export async function withLiveCode(context, purposes, { code, address }, work) {
  const limit = limitOn('codesFromAddress', address);
  await refuseIfSpent(context, limit);
  try {
    return await work(await findCode(context, purposes, code));
  } catch (error) {
    if (error instanceof Refusal) await countAttempt(context, limit);
    throw error;
  }
}

/**
 * Runs `redeem(tx, { accessCode, passwordHash })`, which must void the code. The code is checked
 * before the slow hashing of the password, and again under the accounts lock.
 */
export const redeemCode = (context, purposes, input, redeem) =>
  withLiveCode(context, purposes, input, async () => {
    const passwordHash = await context.workers.hashPassword(input.password);
    return context.transact(async (tx) => {
      await lockAccounts(tx);
      return redeem(tx, { accessCode: await findCode(tx, purposes, input.code), passwordHash });
    });
  });
