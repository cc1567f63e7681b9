// Decides what one inbound text means for its thread. The caller holds the thread's lock, and
// those of its open listings.
import { ENQUIRY_LIFE, isThanks } from '@dealer-car-buying/rules/conversation';
import { hasEnded, statusAt } from '@dealer-car-buying/rules/lifecycle';
import { REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as Menu from '../../models/Menu.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { answerMenuReply } from './choices.js';
import { INTENTS } from './intents.js';
import { reply } from './outgoing.js';
import { continueQuestions } from './questions.js';
import { handToStaff, makeSearchable, startEnquiry, stopWaitingOnSeller } from './threads.js';
import { understand } from './understand.js';

/** The current enquiry's listing, and whether the enquiry is over, so that a rego starts another. */
function reviewEnquiry(tx, thread, listings) {
  const now = tx.clock.now();
  const isStale = Boolean(thread.activeAt) && now - thread.activeAt >= ENQUIRY_LIFE;
  if (!thread.listingId) {
    if (isStale) startEnquiry(tx, thread);
    return { isOver: false };
  }
  const listing = listings.find(({ id }) => id === thread.listingId);
  const status = listing && statusAt(listing, now);
  return { listing, isOver: !listing || hasEnded(status) || (isStale && status !== 'open') };
}

/** Adds a text's facts to the enquiry, and gives whether any was new. */
function joinFacts(thread, message, facts) {
  const before = thread.facts;
  // A text that a retry delayed must not undo a later correction.
  const isDelayed = message.at < thread.lastHeardAt;
  thread.facts = isDelayed ? { ...facts, ...before } : { ...before, ...facts };
  makeSearchable(thread, facts.name, facts.registration);
  return Object.keys(facts).some((name) => thread.facts[name] !== before[name]);
}

async function takePictures(tx, thread, message) {
  const pictures = await SmsPicture.fileUnder(tx.db, message.id, thread);
  const hasBadOne = pictures.some(({ storageKey }) => !storageKey);
  if (hasBadOne && !thread.closed) handToStaff(tx, thread, 'badPicture');
  return pictures.some(({ storageKey }) => storageKey);
}

/** A text that the server cannot act on goes to staff. Near an offer, the seller is told so. */
async function passOn(tx, thread, message, { reading, listings, reason }) {
  const hasWords = Boolean(message.body.trim());
  const hasChoice = listings.some(({ choiceAt }) => choiceAt);
  if (reason === 'anotherCar' || !hasWords || !(hasChoice || reading.offers.length)) {
    return handToStaff(tx, thread, hasChoice && hasWords ? 'choiceInDoubt' : reason);
  }
  const doubt = hasChoice ? 'choiceInDoubt' : 'unclearChoice';
  const isAlreadyTold = thread.staffReason === doubt;
  handToStaff(tx, thread, doubt);
  return isAlreadyTold ? undefined : reply(tx, thread, REPLIES[doubt]());
}

async function respond(tx, thread, message, { listings, listing, isOver, reading }) {
  const plate = reading.answersMenu ? undefined : reading.facts.registration;
  const isListedCar = plate === listing?.registration;
  if (plate && isOver && !(isListedCar && listing.status === 'accepted')) startEnquiry(tx, thread);
  if (plate && thread.canText) thread.closed = 0;

  const isAnotherCar = Boolean(plate && thread.listingId && listing?.registration) && !isListedCar;
  const hasNewFacts =
    !isAnotherCar && !reading.answersMenu && joinFacts(thread, message, reading.facts);
  const hasPictures = await takePictures(tx, thread, message);
  if (thread.closed && reading.intent !== 'stop') return undefined;
  if (!thread.canText) return handToStaff(tx, thread, 'cannotText');
  if (!hasPictures && thread.hasNotice && isThanks(message.body)) return undefined;

  stopWaitingOnSeller(thread);
  if (reading.intent) return INTENTS[reading.intent](tx, thread, message, listings);
  if (reading.answersMenu) return answerMenuReply(tx, thread, message, { reading, listings });
  if (thread.isAsking && !thread.optedOut) {
    const isProgress = hasNewFacts || hasPictures;
    if (listings.some(({ choiceAt }) => choiceAt) && !isProgress) {
      handToStaff(tx, thread, 'choiceInDoubt');
    }
    return continueQuestions(tx, thread, message, isProgress);
  }
  const reason = isAnotherCar ? 'anotherCar' : hasPictures ? 'pictures' : 'message';
  return passOn(tx, thread, message, { reading, listings, reason });
}

/** Resolves to the id of the listing that the text is about, or null. */
export async function converse(tx, thread, message) {
  const listings = await Thread.listListings(tx.db, thread.phone);
  const enquiry = reviewEnquiry(tx, thread, listings);
  const expectsPlate = enquiry.isOver || (thread.isAsking && !thread.question);
  const reading =
    message.kind === 'text' && (await understand(tx, thread, message, { listings, expectsPlate }));

  if (!reading && !thread.closed) {
    const hasChoice = listings.some(({ choiceAt }) => choiceAt);
    handToStaff(tx, thread, hasChoice ? 'choiceInDoubt' : 'fragment');
  } else if (reading && !reading.isReaction) {
    await respond(tx, thread, message, { listings, ...enquiry, reading });
  }

  const now = tx.clock.now();
  thread.lastHeardAt = Math.max(thread.lastHeardAt, message.at);
  if (!enquiry.isOver) thread.activeAt = now;
  // The seller is awake, so a menu need not wait for morning.
  for (const { id } of listings.filter(({ status }) => status === 'open')) {
    await Menu.reconsider(tx.db, id, now);
    tx.signal({ topic: 'menu' });
  }
  return reading.choice?.listingId ?? thread.listingId;
}
