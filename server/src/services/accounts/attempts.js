// Limits on guessing passwords and codes, and on mail that users can cause.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as Allowance from '../../models/Allowance.js';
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
  deletionMailsByMember: 3,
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
