// A dealer confirms a mobile by a texted code, and chooses what is sent to it.
import { randomInt } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { formatDuration } from '@dealer-car-buying/rules/formats';
import { CODE_LENGTH, CODE_MINUTES } from '@dealer-car-buying/rules/memberTexts';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import * as Allowance from '../../models/Allowance.js';
import * as Dealership from '../../models/Dealership.js';
import * as MemberMobile from '../../models/MemberMobile.js';
import * as Thread from '../../models/Thread.js';
import { Refusal, refuseFields } from '../../utils/errors.js';
import { hashSecret } from '../../utils/secrets.js';
import { lockAccounts } from '../accounts/index.js';
import { queueMemberText } from './outbox.js';
import { codeText } from './textWording.js';

const CODE_LIFE = CODE_MINUTES * MINUTE;

// Each code costs the operator a text, and lands on a phone that may be a stranger's.
const sendingLimits = (member, phone) => [
  { key: `codes in a row:${member.id}`, max: 1, windowMs: 30 * SECOND },
  { key: `codes by member:${member.id}`, max: 5, windowMs: DAY },
  { key: `codes by dealership:${member.dealershipId}`, max: 50, windowMs: DAY },
  { key: `codes to phone:${hashSecret(phone)}`, max: 5, windowMs: DAY },
];

const guessingLimit = (member) => ({
  key: `code guesses:${member.id}`,
  max: 5,
  windowMs: CODE_LIFE,
});

async function countOrRefuse({ db, clock }, limit, problem) {
  const now = clock.now();
  if (await Allowance.take(db, limit, now)) return;
  const wait = formatDuration((await Allowance.spentUntil(db, limit, now)) - now);
  throw new Refusal('too_many_requests', `${problem}. Try again in ${wait}`);
}

export const hashCode = (member, code) => hashSecret(`${member.id} ${code}`);

/** Until the member says, they are taken to be in the first state that their dealership buys in. */
const guessState = async (db, { dealershipId }) =>
  (await Dealership.find(db, dealershipId)).states[0] ?? STATE_CODES[0];

export async function viewMobile({ db, clock }, member) {
  const mobile = await MemberMobile.find(db, member.id);
  const code = await MemberMobile.findCode(db, member.id, clock.now());
  return { mobile, code, state: mobile?.state ?? (await guessState(db, member)) };
}

async function requireTextable({ db, sms }, phone) {
  if (sms.isLocal) throw new Refusal('wrong_status', 'This server is not set up to send texts');
  if ((await MemberMobile.isStopped(db, phone)) || (await Thread.find(db, phone))?.optedOut) {
    refuseFields({ phone: 'This mobile has texted us STOP. Text START from it first' });
  }
}

/** The member's earlier mobile goes on getting texts until the new one is confirmed. */
export const sendCode = (context, member, phone) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, member);
    await requireTextable(tx, phone);
    for (const limit of sendingLimits(member, phone)) {
      await countOrRefuse(tx, limit, 'No more codes can be sent just now');
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await MemberMobile.saveCode(tx.db, {
      memberId: member.id,
      phone,
      codeHash: hashCode(member, code),
      expiresAt: tx.clock.now() + CODE_LIFE,
    });
    await queueMemberText(tx, { phone, body: codeText(tx, code), lifetime: CODE_LIFE });
  });

export async function confirmMobile(context, member, { code, choice, state }) {
  // The guess is counted outside the transaction, which a wrong code rolls back.
  await countOrRefuse(context, guessingLimit(member), 'Too many wrong codes');
  await context.transact(async (tx) => {
    await lockAccounts(tx, member);
    const { code: sent, mobile, state: known } = await viewMobile(tx, member);
    if (!sent) refuseFields({ code: 'That code has expired. Ask for a new one' });
    if (sent.codeHash !== hashCode(member, code)) {
      refuseFields({ code: 'That is not the code that we last texted' });
    }
    await MemberMobile.removeCode(tx.db, member.id);
    await Allowance.giveBack(tx.db, guessingLimit(member));
    await MemberMobile.save(tx.db, {
      memberId: member.id,
      phone: sent.phone,
      choice: choice ?? mobile?.choice ?? 'outcomes',
      state: state ?? known,
    });
  });
}

export const chooseTexts = (context, member, values) =>
  context.transact(async ({ db }) => {
    if (!(await MemberMobile.find(db, member.id))) {
      throw new Refusal('wrong_status', 'Confirm a mobile first');
    }
    if (Object.keys(values).length) await MemberMobile.update(db, member.id, values);
  });

export const removeMobile = (context, member) =>
  context.transact(({ db }) => MemberMobile.remove(db, member.id));

export async function forgetOldMobileCodes({ db, clock }) {
  await MemberMobile.removeExpiredCodes(db, clock.now());
}
