// Checks a password, within the limits on guessing.
import { isPasswordTooLong } from '@dealer-car-buying/rules/accounts';
import * as Allowance from '../../models/Allowance.js';
import * as Member from '../../models/Member.js';
import { countAttempt, limitOn, refuseIfSpent } from './attempts.js';

const lastInLine = new Map();

/** Runs `work` once all earlier work under the same `key` has settled. */
async function inTurn(key, work) {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  }
}

async function isPasswordOf({ workers }, member, password) {
  if (member && !isPasswordTooLong(password)) {
    return workers.checkPassword(password, member.passwordHash);
  }
  // Takes as long as a check would, so that the time does not show which emails have accounts.
  await workers.hashPassword(password);
  return false;
}

/**
 * The active member with this email and password, or null. A guess is counted before it is checked,
 * so that parallel guesses cannot pass the limit, and a right one is given back. Guesses take turns
 * so that many right ones at once do not fill the limit meanwhile.
 */
export function tryPassword(context, { email, password, address }) {
  const fromAddress = limitOn('passwordsFromAddress', address);
  return inTurn(`${address} ${email}`, async () => {
    await refuseIfSpent(context, fromAddress);
    const member = await Member.findActiveByEmail(context.db, email);
    // Guesses count against the password of their time, so a reset ends a lockout everywhere.
    const forEmail = limitOn('passwordsForEmail', address, email, member?.passwordHash);
    await countAttempt(context, forEmail);
    const isRight = await isPasswordOf(context, member, password);
    await (isRight ? Allowance.giveBack(context.db, forEmail) : countAttempt(context, fromAddress));
    return isRight ? member : null;
  });
}

/** Whether the password that `tryPassword` accepted is still this member's. Needs the lock. */
export const isPasswordCurrent = async ({ db }, { email, passwordHash }) =>
  (await Member.findActiveByEmail(db, email))?.passwordHash === passwordHash;
