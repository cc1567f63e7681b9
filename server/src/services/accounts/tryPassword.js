// Checks a password, within the limits on guessing.
import { isPasswordTooLong } from '@dealer-car-buying/rules/accounts';
import * as Allowance from '../../models/Allowance.js';
import * as Member from '../../models/Member.js';
import { inTurn } from '../../utils/inTurn.js';
import { countAttempt, limitOn, refuseIfSpent } from './attempts.js';

const guessesUnderWay = new Map();

async function isPasswordOf({ workers }, member, password) {
  if (member && !isPasswordTooLong(password)) {
    return workers.checkPassword(password, member.passwordHash);
  }
  // Takes as long as a check would, so that the time does not show which emails have accounts.
  await workers.hashPassword(password);
  return false;
}

/**
 * Resolves to the active member with this email and password, or null. A guess is counted before it
 * is checked, so that parallel guesses cannot pass the limit, and uncounted if it was right. Guesses
 * are checked one at a time, so that many right ones at once cannot fill the limit.
 */
export function tryPassword(context, { email, password, address }) {
  const fromAddress = limitOn('passwordsFromAddress', address);
  return inTurn(guessesUnderWay, `${address} ${email}`, async () => {
    await refuseIfSpent(context, fromAddress);
    const member = await Member.findActiveByEmail(context.db, email);
    // The password's hash is part of the key, so a reset ends a lockout at every address.
    const forEmail = limitOn('passwordsForEmail', address, email, member?.passwordHash);
    await countAttempt(context, forEmail);
    const isRight = await isPasswordOf(context, member, password);
    await (isRight ? Allowance.giveBack(context.db, forEmail) : countAttempt(context, fromAddress));
    return isRight ? member : null;
  });
}

/** Whether the password that `tryPassword` accepted is unchanged. Ask under the accounts lock. */
export const isPasswordCurrent = async ({ db }, { email, passwordHash }) =>
  (await Member.findActiveByEmail(db, email))?.passwordHash === passwordHash;
