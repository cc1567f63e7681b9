// Changing a password, and asking for a reset when it is forgotten.
import { hasAccess } from '@dealer-car-buying/rules/roles';
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import * as ResetRequest from '../../models/ResetRequest.js';
import { refuseFields } from '../../utils/errors.js';
import { workThrough } from '../../utils/workThrough.js';
import { endSessions, lockAccounts } from './access.js';
import { countAttempt, limitOn } from './attempts.js';
import { recordAccountEvent } from './auditTrail.js';
import { issueCode } from './codes.js';
import { isPasswordCurrent, tryPassword } from './tryPassword.js';

const REQUESTS_PER_RUN = 20;
const WRONG_PASSWORD = { currentPassword: 'That is not your current password' };

/** Also ends the member's other sign-ins and voids their reset links. */
export async function replacePassword(tx, member, passwordHash, keptTokenHash) {
  await Member.setPasswordHash(tx.db, member, passwordHash);
  await AccessCode.removeOfMember(tx.db, member.id);
  await endSessions(tx, member.id, keptTokenHash);
  await recordAccountEvent(tx, member, 'password_changed', member);
}

export async function changeOwnPassword(context, { id, tokenHash }, input) {
  const { currentPassword, password, address } = input;
  const { email } = await Member.find(context.db, id);
  const member = await tryPassword(context, { email, password: currentPassword, address });
  if (member?.id !== id) refuseFields(WRONG_PASSWORD);
  const passwordHash = await context.workers.hashPassword(password);
  await context.transact(async (tx) => {
    await lockAccounts(tx, member);
    if (!(await isPasswordCurrent(tx, member))) refuseFields(WRONG_PASSWORD);
    await replacePassword(tx, member, passwordHash, tokenHash);
  });
}

/** Only notes the email, so that neither the reply nor its timing shows who has an account. */
export async function requestReset(context, { email, address }) {
  await countAttempt(context, limitOn('resetsFromAddress', address));
  await countAttempt(context, limitOn('resetsForEmail', email));
  if (context.mailer) await ResetRequest.insert(context.db, email);
}

async function sendResetLink(tx, email) {
  await lockAccounts(tx);
  if (!(await ResetRequest.take(tx.db, email))) return;
  const member = await Member.findActiveByEmail(tx.db, email);
  if (hasAccess(member)) await issueCode(tx, null, 'reset', member);
}

export async function answerResetRequests(context) {
  const requests = await ResetRequest.listSome(context.db, REQUESTS_PER_RUN);
  await workThrough(requests, ({ email }) => context.transact((tx) => sendResetLink(tx, email)));
  return requests.length > 0;
}
