// Limits on guessing passwords and codes, and on mail that users can cause.
import { isPasswordTooLong } from '@dealer-car-buying/rules/accounts';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as Allowance from '../../models/Allowance.js';
import * as Member from '../../models/Member.js';
import { Refusal } from '../../utils/errors.js';
import { hashSecret } from '../../utils/secrets.js';

const WINDOW_MINUTES = 15;

const MAX_ATTEMPTS = {
  passwordsForEmail: 10,
  passwordsFromAddress: 300,
  codesFromAddress: 30,
  resetsForEmail: 5,
  resetsFromAddress: 30,
  invitationMailsByOwner: 100,
};

export const limitOn = (name, ...subject) => ({
  key: `${name}:${hashSecret(subject.join(' '))}`,
  max: MAX_ATTEMPTS[name],
  windowMs: WINDOW_MINUTES * MINUTE,
});

const tooMany = () =>
  new Refusal('too_many_requests', `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again`);

export async function countAttempt({ db, clock }, limit) {
  if (!(await Allowance.take(db, limit, clock.now()))) throw tooMany();
}

export async function refuseIfSpent({ db, clock }, limit) {
  if (await Allowance.spentUntil(db, limit, clock.now())) throw tooMany();
}

const lastInLine = new Map();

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
