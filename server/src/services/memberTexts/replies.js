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

/** A dealer may be selling a car of their own. All of their texts then go to the conversation. */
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

/** Obeys a STOP or START. Resolves to the text that confirms it, if anything changed. */
async function obey(tx, phone, consent) {
  if (consent === 'start') return (await MemberMobile.resume(tx.db, phone)) && resumedText(tx);
  if (!(await MemberMobile.stop(tx.db, phone))) return false;
  await MemberText.removeOfPhone(tx.db, phone);
  return stoppedText(tx);
}

/**
 * Acts on a text from a dealer's mobile. Resolves to true if that settles it, and to false if it
 * must go on to the sellers' conversation. A repeat of a text does no harm.
 */
export async function takeDealersReply(tx, { phone, body }) {
  const isConfirmed = await MemberMobile.isConfirmed(tx.db, phone);
  const isDealersMobile =
    isConfirmed || (await MemberMobile.hasLiveCode(tx.db, phone, tx.clock.now()));
  const isStopped = await MemberMobile.isStopped(tx.db, phone);
  if (!isDealersMobile && !isStopped) return false;

  // Any number can be sent a code, so a phone with a thread is a seller's until it is confirmed.
  const thread = await Thread.find(tx.db, phone);
  const isSeller =
    OFFERS_A_CAR.test(body) || (thread && (!isConfirmed || (await isSelling(tx, thread))));
  const { consent } = readText(body);
  // Nobody reads dealers' replies, so one that only might mean STOP counts as STOP.
  const isAboutConsent = consent && !(consent === 'maybe' && isSeller);
  const confirmation = isAboutConsent && (await obey(tx, phone, consent));
  // STOP and START cover all of our texts, so they also go to any thread, which then confirms them.
  const changesThread = thread && consent === (thread.optedOut ? 'start' : 'stop');
  if (isSeller || changesThread || !(isDealersMobile || consent)) return false;

  if (confirmation) await answer(tx, phone, confirmation, 5);
  else if (!consent && !isStopped) await answer(tx, phone, unreadReplyText(tx), 1);
  return true;
}
