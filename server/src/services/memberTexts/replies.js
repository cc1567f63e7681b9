// Dealers' alerts come from the number that sellers text, so their replies must be told apart.
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import { readText } from '@dealer-car-buying/rules/texts/readText';
import * as Allowance from '../../models/Allowance.js';
import * as MemberMobile from '../../models/MemberMobile.js';
import * as MemberText from '../../models/MemberText.js';
import * as Thread from '../../models/Thread.js';
import { hashSecret } from '../../utils/secrets.js';
import { queueMemberText } from './outbox.js';
import { resumedText, stoppedText, unreadReplyText } from './textWording.js';

const CONVERSATION_LASTS = 7 * DAY;
const ON_SALE = ['draft', 'verified', 'open'];
// Not just any "sell": "will he sell for less?" is a reply to an alert.
const OFFERS_A_CAR = /^\W*sell(?:ing)?\b|\bsell(?:ing)? (?:my|our)\b/i;

/** A dealer may sell a car of their own, and then nothing that they text may be swallowed. */
async function isSelling({ db, clock }, thread) {
  if (clock.now() - thread.lastAt < CONVERSATION_LASTS) return true;
  const listings = await Thread.listListings(db, thread.phone);
  return listings.some(({ status }) => ON_SALE.includes(status));
}

/** The limit keeps two automatic senders from answering each other for ever. */
async function answer(tx, phone, body, mostADay) {
  const limit = { key: `answers:${hashSecret(`${phone} ${body}`)}`, max: mostADay, windowMs: DAY };
  if (!(await Allowance.take(tx.db, limit, tx.clock.now()))) return;
  await queueMemberText(tx, { phone, body, lifetime: HOUR });
}

/** Resolves to the text that confirms it, if anything changed. */
async function obey(tx, phone, consent) {
  if (consent === 'start') return (await MemberMobile.resume(tx.db, phone)) && resumedText(tx);
  if (!(await MemberMobile.stop(tx.db, phone))) return false;
  await MemberText.removeOfPhone(tx.db, phone);
  return stoppedText(tx);
}

/**
 * Deals with an inbound text from a dealer's mobile, and resolves to whether that was all there was
 * to it. If not, it is a seller's. A repeat does no harm.
 */
export async function takeDealersReply(tx, { phone, body }) {
  const isConfirmed = await MemberMobile.isConfirmed(tx.db, phone);
  const isDealers = isConfirmed || (await MemberMobile.hasLiveCode(tx.db, phone, tx.clock.now()));
  const isStopped = await MemberMobile.isStopped(tx.db, phone);
  if (!isDealers && !isStopped) return false;

  // Any member can have a code sent to any number, so that alone never outweighs a thread.
  const thread = await Thread.find(tx.db, phone);
  const isSeller =
    OFFERS_A_CAR.test(body) || (thread && (!isConfirmed || (await isSelling(tx, thread))));
  const { consent } = readText(body);
  // Nobody reads these replies, so one that may mean STOP is taken to.
  const isAboutConsent = consent && !(consent === 'maybe' && isSeller);
  const confirmation = isAboutConsent && (await obey(tx, phone, consent));
  // STOP and START cover every text from us, so a past seller's thread hears them too, and confirms.
  const changesThread = thread && consent === (thread.optedOut ? 'start' : 'stop');
  if (isSeller || changesThread || !(isDealers || consent)) return false;

  if (confirmation) await answer(tx, phone, confirmation, 5);
  else if (!consent && !isStopped) await answer(tx, phone, unreadReplyText(tx), 1);
  return true;
}
