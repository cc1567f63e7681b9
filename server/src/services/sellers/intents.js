// Acts on STOP, START, HELP, OFFERS and a wish to withdraw.
import { writtenBy } from '@dealer-car-buying/rules/conversation';
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { REPLIES } from '@dealer-car-buying/rules/sellerWording';
import { sendMenu } from './menus.js';
import { askNext } from './questions.js';
import { cancelTexts, queueText, reply, takeReplyAllowance } from './queueTexts.js';
import { describeStanding, sendStanding } from './standing.js';
import { handToStaff, stopAsking } from './threads.js';

// By the stored status, so that a seller is still answered until the expiry is recorded and told.
const awaitsEnding = ({ status }) => !hasEnded(status);

/** The listings that a seller wants word of: those under way, and the current enquiry's. */
const isOfInterest = (thread, listing) => awaitsEnding(listing) || listing.id === thread.listingId;

/** Answers, and carries on with the questions if they are still being asked. */
const replyAndAsk = (tx, thread, body) =>
  thread.isAsking && !thread.optedOut ? askNext(tx, thread, body) : reply(tx, thread, body);

/** Records STOP or START, unless the other was written later. Gives whether anything changed. */
function setOptedOut(thread, message, optedOut) {
  if (writtenBy(message) < thread.consentAt) return false;
  const hasChanged = thread.optedOut !== optedOut;
  Object.assign(thread, { optedOut, consentAt: message.at });
  return hasChanged;
}

async function stop(tx, thread, { message, listings }) {
  if (!setOptedOut(thread, message, 1)) return;
  await cancelTexts(tx, thread);
  if (listings.some(awaitsEnding)) handToStaff(tx, thread, 'optedOut');
  const body = REPLIES.stopped(tx.settings.OPERATOR_NAME);
  await queueText(tx, thread, { kind: 'stopped', body });
}

const help = (tx, thread) => replyAndAsk(tx, thread, REPLIES.help(tx.settings.OPERATOR_NAME));

async function start(tx, thread, { message, listings }) {
  const stoppedAt = thread.consentAt;
  if (!setOptedOut(thread, message, 0)) {
    await (thread.isAsking ? replyAndAsk(tx, thread) : help(tx, thread));
    return;
  }
  await replyAndAsk(tx, thread, REPLIES.started(tx.settings.OPERATOR_NAME));
  // They heard nothing while they were opted out, not even of a sale.
  for (const listing of listings) {
    if (!isOfInterest(thread, listing) && listing.endedAt < stoppedAt) continue;
    const hasMenu = listing.quoteCount && isQuotingOpen(listing, tx.clock.now());
    await (hasMenu ? sendMenu : sendStanding)(tx, thread, listing);
  }
}

async function offers(tx, thread, { listings }) {
  const wanted = listings.filter((listing) => isOfInterest(thread, listing));
  if (!wanted.length) await replyAndAsk(tx, thread, REPLIES.nothingOpen());
  for (const listing of wanted) {
    if (!isQuotingOpen(listing, tx.clock.now())) {
      await reply(tx, thread, await describeStanding(tx, listing));
    } else if (takeReplyAllowance(tx, thread)) {
      await sendMenu(tx, thread, listing, { isFullList: true });
    }
  }
}

function withdraw(tx, thread) {
  thread.wantsToWithdraw = 1;
  stopAsking(thread);
  handToStaff(tx, thread, 'wantsToWithdraw');
  return reply(tx, thread, REPLIES.withdrawing());
}

/** Each takes `(tx, thread, turn)`. */
export const INTENTS = { stop, start, help, offers, withdraw };
