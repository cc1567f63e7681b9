// Files what a text says under the right enquiry: the current one, a new one, or none.
import { ENQUIRY_LIFE, writtenBy } from '@dealer-car-buying/rules/conversation';
import * as SmsPicture from '../../models/SmsPicture.js';
import { isUnderWay } from './listingsOfSeller.js';
import { handToStaff, makeSearchable, startEnquiry } from './threads.js';

function startAfresh(tx, thread, listings) {
  startEnquiry(tx, thread);
  if (!listings.some((listing) => isUnderWay(tx, listing))) thread.wantsToWithdraw = 0;
}

/** The current enquiry's `listing`, and whether the enquiry `isOver`, so that a rego starts another. */
export function reviewEnquiry(tx, thread, listings) {
  const isStale = Boolean(thread.activeAt) && tx.clock.now() - thread.activeAt >= ENQUIRY_LIFE;
  if (!thread.listingId) {
    if (isStale) startAfresh(tx, thread, listings);
    return { isOver: false };
  }
  const listing = listings.find(({ id }) => id === thread.listingId);
  const isOver = !listing || !isUnderWay(tx, listing) || (isStale && listing.status !== 'open');
  return { listing, isOver };
}

/** Adds a text's facts to the enquiry, and gives those that were new, or null. */
function joinFacts(thread, message, facts) {
  const before = thread.facts;
  // A text that a retry delayed must not undo a later correction.
  const isDelayed = writtenBy(message) < thread.lastHeardAt;
  thread.facts = isDelayed ? { ...facts, ...before } : { ...before, ...facts };
  makeSearchable(thread, facts.name, facts.registration);
  const changed = Object.entries(facts).filter(([name]) => thread.facts[name] !== before[name]);
  return changed.length ? Object.fromEntries(changed) : null;
}

async function takePictures(tx, thread, message) {
  const pictures = await SmsPicture.fileUnder(tx.db, message.id, thread);
  const hasBadOne = pictures.some(({ storageKey }) => !storageKey);
  if (hasBadOne && !thread.closed) handToStaff(tx, thread, 'badPicture');
  return pictures.some(({ storageKey }) => storageKey);
}

function takeFacts(tx, thread, { message, listings, listing, isOver, reading: { facts } }) {
  const plate = facts.registration;
  if (!plate) return { newFacts: joinFacts(thread, message, facts) };
  if (thread.canText) thread.closed = 0;

  // Word about a car that is on offer, or has just sold, is no new enquiry.
  const known = listings.find(
    (each) =>
      each.registration === plate &&
      (each.status === 'open'
        ? isUnderWay(tx, each)
        : each === listing && each.status === 'accepted'),
  );
  if (known && known !== listing) return {};
  if (isOver && !known) startAfresh(tx, thread, listings);

  const listedPlate = thread.listingId && listing.registration;
  const isAnotherCar = (listedPlate || thread.facts.registration || plate) !== plate;
  if (isAnotherCar && listedPlate) return { isAnotherCar };
  return { isAnotherCar, newFacts: joinFacts(thread, message, facts) };
}

/** Gives the text's `newFacts`, whether it `hasPictures`, and whether its rego `isAnotherCar`'s. */
export async function addToEnquiry(tx, thread, turn) {
  const taken = turn.reading.answersMenu ? {} : takeFacts(tx, thread, turn);
  return { ...taken, hasPictures: await takePictures(tx, thread, turn.message) };
}
