// Acts on STOP, START, HELP, OFFERS and a wish to withdraw.
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS, REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as SmsMessage from '../../models/SmsMessage.js';
import { sendMenu } from './menus.js';
import { queueText, reply, sendNews, takeReplyAllowance } from './outgoing.js';
import { askNext } from './questions.js';
import { handToStaff, stopAsking } from './threads.js';

const openOf = (tx, listings) =>
  listings.filter((listing) => isQuotingOpen(listing, tx.clock.now()));

/** Answers, and carries on with the questions if they are still being asked. */
const replyAndAsk = (tx, thread, body) =>
  thread.isAsking && !thread.optedOut ? askNext(tx, thread, body) : reply(tx, thread, body);

function flagListings(tx, thread, listings, reason) {
  if (listings.some(({ choiceAt }) => choiceAt)) handToStaff(tx, thread, 'choiceInDoubt');
  handToStaff(tx, thread, reason);
}

/** Records STOP or START, unless the other was written later. Gives whether anything changed. */
function setOptedOut(thread, message, optedOut) {
  if (message.at < thread.consentAt) return false;
  const hasChanged = thread.optedOut !== optedOut;
  Object.assign(thread, { optedOut, consentAt: message.at });
  return hasChanged;
}

async function stop(tx, thread, message, listings) {
  if (!setOptedOut(thread, message, 1)) return;
  await SmsMessage.cancelQueued(tx.db, thread.phone);
  if (listings.some(({ status }) => !hasEnded(status))) {
    flagListings(tx, thread, listings, 'optedOut');
  }
  const body = REPLIES.stopped(tx.settings.OPERATOR_NAME);
  await queueText(tx, thread, { kind: 'stopped', body });
}

const help = (tx, thread) => replyAndAsk(tx, thread, REPLIES.help(tx.settings.OPERATOR_NAME));

async function start(tx, thread, message, listings) {
  if (!setOptedOut(thread, message, 0)) {
    await (thread.isAsking ? replyAndAsk(tx, thread) : help(tx, thread));
    return;
  }
  await replyAndAsk(tx, thread, REPLIES.started(tx.settings.OPERATOR_NAME));
  for (const listing of openOf(tx, listings)) {
    await (listing.quoteCount
      ? sendMenu(tx, thread, listing)
      : sendNews(tx, thread, listing, NEWS.live(listing)));
  }
}

async function offers(tx, thread, _message, listings) {
  const open = openOf(tx, listings);
  if (!open.length) await replyAndAsk(tx, thread, REPLIES.nothingOpen());
  for (const listing of open) {
    if (takeReplyAllowance(tx, thread)) await sendMenu(tx, thread, listing, { isFullList: true });
  }
}

function withdraw(tx, thread, _message, listings) {
  thread.wantsToWithdraw = 1;
  stopAsking(thread);
  flagListings(tx, thread, listings, 'wantsToWithdraw');
  return reply(tx, thread, REPLIES.withdrawing());
}

/** Each takes `(tx, thread, message, listings)`. */
export const INTENTS = { stop, start, help, offers, withdraw };
