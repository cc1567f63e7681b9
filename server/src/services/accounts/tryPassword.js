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

async function findByPassword({ db, workers }, email, password) {
  const member = await Member.findActiveByEmail(db, email);
  if (member && !isPasswordTooLong(password)) {
    return (await workers.checkPassword(password, member.passwordHash)) ? member : null;
  }
  // Takes as long as a check would, so that the time does not show which emails have accounts.
  await workers.hashPassword(password);
  return null;
}

/**
 * The active member with this email and password, or null. A guess is counted before it is checked,
 * so that parallel guesses cannot pass the limit, and a right one is given back. Guesses take turns
 * so that many right ones at once do not fill the limit meanwhile.
 */
export function tryPassword(context, { email, password, address }) {
  const forEmail = limitOn('passwordsForEmail', address, email);
  const fromAddress = limitOn('passwordsFromAddress', address);
  return inTurn(forEmail.key, async () => {
    await refuseIfSpent(context, fromAddress);
    await countAttempt(context, forEmail);
    const member = await findByPassword(context, email, password);
    await (member ? Allowance.giveBack(context.db, forEmail) : countAttempt(context, fromAddress));
    return member;
  });
}

/** Whether the password that `tryPassword` accepted is still this member's. Needs the lock. */
export const isPasswordCurrent = async ({ db }, { email, passwordHash }) =>
  (await Member.findActiveByEmail(db, email))?.passwordHash === passwordHash;
