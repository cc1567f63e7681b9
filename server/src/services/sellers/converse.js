// Decides what one inbound text means for its thread. The caller holds the thread's lock, and
// those of its open listings.
import { isThanks } from '@dealer-car-buying/rules/conversation';
import { REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as Menu from '../../models/Menu.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Thread from '../../models/Thread.js';
import { addToEnquiry, reviewEnquiry } from './enquiry.js';
import { INTENTS } from './intents.js';
import { openIdsOf } from './listingsOfSeller.js';
import { answerMenuReply } from './menuReplies.js';
import { continueQuestions } from './questions.js';
import { reply } from './queueTexts.js';
import { answersStaff } from './staffQuestions.js';
import { handToStaff, stopWaitingOnSeller } from './threads.js';
import { understand } from './understand.js';

const hasChoice = ({ listings }) => listings.some(({ choiceAt }) => choiceAt);
const hasWords = ({ message }) => Boolean(message.body.trim());

const needsNoAnswer = async (tx, thread, { message, hasPictures }) =>
  thread.hasNotice && !hasPictures && isThanks(message.body) && !(await answersStaff(tx, message));

/** Whether the text could be taking a waiting choice back. Only what plainly does not is let by. */
function mayUndoChoice(thread, turn) {
  const { reading, newFacts, hasPictures } = turn;
  if (reading.intent) return ['stop', 'withdraw'].includes(reading.intent);
  const answersQuestion = thread.isAsking && (newFacts || hasPictures);
  return hasWords(turn) && !reading.choice && !answersQuestion;
}

/** A text that the server cannot act on goes to staff. Near an offer, the seller is told so. */
async function passOn(tx, thread, turn) {
  // Someone who is pulling out is not told how to accept.
  if (thread.wantsToWithdraw && !hasChoice(turn)) return handToStaff(tx, thread, 'wantsToWithdraw');
  const { reading, isAnotherCar, hasPictures } = turn;
  const isNearOffer = hasWords(turn) && reading.offers.length > 0;
  const reason = isNearOffer ? 'unclearChoice' : hasPictures ? 'pictures' : 'message';
  handToStaff(tx, thread, isAnotherCar ? 'anotherCar' : reason);
  if (!isNearOffer) return undefined;

  const { cars, offers } = reading;
  const isChosen = offers.every(({ car }) => car.choiceAt);
  const body = isChosen ? REPLIES.choiceInDoubt() : REPLIES.unclearChoice(cars.length > 1);
  const lastSent = await SmsMessage.findLastOutbound(tx.db, thread.phone);
  return isChosen || lastSent?.body !== body ? reply(tx, thread, body) : undefined;
}

async function respond(tx, thread, turn) {
  const { intent, answersMenu } = turn.reading;
  const changesConsent = intent === (thread.optedOut ? 'start' : 'stop');
  if (thread.closed && !changesConsent) return undefined;
  if (!thread.canText) return handToStaff(tx, thread, 'cannotText');
  if (await needsNoAnswer(tx, thread, turn)) return undefined;

  stopWaitingOnSeller(thread);
  if (hasChoice(turn) && mayUndoChoice(thread, turn)) handToStaff(tx, thread, 'choiceInDoubt');
  if (intent) return INTENTS[intent](tx, thread, turn);
  if (answersMenu) return answerMenuReply(tx, thread, turn);
  if (thread.isAsking && !thread.optedOut) return continueQuestions(tx, thread, turn);
  return passOn(tx, thread, turn);
}

/**
 * Resolves to the id of the listing that the text is about, or null. The `turn` that is handed on
 * gathers what each step found: the phone's listings, the enquiry's state, the text's `reading`,
 * and what it added to the enquiry.
 */
export async function converse(tx, thread, message) {
  const listings = await Thread.listListings(tx.db, thread.phone);
  const turn = { message, listings, ...reviewEnquiry(tx, thread, listings) };

  if (message.kind === 'text') {
    turn.reading = await understand(tx, thread, turn);
    if (!turn.reading.isReaction) {
      await respond(tx, thread, { ...turn, ...(await addToEnquiry(tx, thread, turn)) });
    }
  } else if (!thread.closed) {
    handToStaff(tx, thread, hasChoice(turn) ? 'choiceInDoubt' : 'fragment');
  }

  const now = tx.clock.now();
  thread.lastHeardAt = Math.max(thread.lastHeardAt, message.at);
  if (!turn.isOver) thread.activeAt = now;
  // The seller is awake, so a menu need not wait for morning.
  for (const id of openIdsOf(listings)) {
    await Menu.reconsider(tx.db, id, now);
    tx.signal({ topic: 'menu' });
  }
  return turn.reading?.choice?.listingId ?? thread.listingId;
}
