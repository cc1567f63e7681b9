// Texts to dealers are written in the transaction of their cause, and wait behind sellers' texts.
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import * as Allowance from '../../models/Allowance.js';
import * as Member from '../../models/Member.js';
import * as MemberMobile from '../../models/MemberMobile.js';
import * as MemberText from '../../models/MemberText.js';
import { hashSecret } from '../../utils/secrets.js';
import { wantsNotifications } from '../mail/index.js';
import { sendWhenIdle } from '../sms/index.js';

const BATCH_SIZE = 10;
// Longer than a gateway is given to answer, so that two processes never send one text at once.
const LEASE = 2 * MINUTE;
const RETRY_WAIT = 3 * SECOND;

/** `text` is `{ phone, body, lifetime }`. An alert also has `memberId`, and perhaps `isDigest`. */
export async function queueMemberText(tx, { lifetime, ...text }) {
  const now = tx.clock.now();
  await MemberText.insert(tx.db, { ...text, dueAt: now, expiresAt: now + lifetime });
  tx.signal({ topic: 'memberTexts' });
}

/** Members may share a mobile, such as the yard's, which then gets each alert once. */
export async function queueAlert(tx, alert) {
  const key = `same alert:${hashSecret(`${alert.phone} ${alert.body}`)}`;
  const isFirst = await Allowance.take(tx.db, { key, max: 1, windowMs: MINUTE }, tx.clock.now());
  if (isFirst) await queueMemberText(tx, alert);
}

async function isStillWanted({ db, clock }, { memberId, phone, expiresAt }) {
  if (expiresAt <= clock.now()) return false;
  if (!memberId) return true;
  const mobile = await MemberMobile.find(db, memberId);
  const isReachable = mobile?.phone === phone && !mobile.isStopped;
  return isReachable && wantsNotifications(await Member.find(db, memberId));
}

/** Resolves to whether the text is done with. One that may have gone is never sent again. */
async function send(context, text) {
  const { id, phone, body, memberId } = text;
  const isWanted = await isStillWanted(context, text);
  const outcome = isWanted && (await sendWhenIdle(context, { id, phone, body }));
  if (outcome === 'later') {
    await MemberText.postpone(context.db, id, context.clock.now() + RETRY_WAIT);
    return false;
  }
  if (outcome === 'failed') context.log.warn({ memberId }, 'a text to a dealer was refused');
  await MemberText.remove(context.db, id);
  return true;
}

export async function sendMemberTexts(context) {
  const now = context.clock.now();

  const texts = await MemberText.claimDue(context.db, { now, lease: LEASE, limit: BATCH_SIZE });
  const done = await Promise.all(texts.map((text) => send(context, text)));
  return done.includes(true);
}
