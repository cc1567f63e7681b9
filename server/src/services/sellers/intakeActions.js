// What staff do to a thread. Each use case takes `(context, member, phone, input)`.
import { MAX_UNFINISHED_CARS } from '@dealer-car-buying/rules/conversation';
import { carWithId, isUnfinished } from '@dealer-car-buying/rules/course/cars';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Thread from '../../models/Thread.js';
import { Refusal, found } from '../../utils/errors.js';
import { advance, loadState } from './course.js';
import { changeThread, isUnderWay } from './threads.js';

const onThread = (change) => (context, member, phone, input) =>
  context.transact(async (tx) => {
    found(await Thread.find(tx.db, phone), 'Thread');
    return changeThread(tx, phone, (thread) => change(tx, thread, { ...input, member }));
  });

/** Makes a use case of one step of the course. `eventOf(state, input, tx)` gives it, or refuses. */
const asStep = (eventOf) =>
  onThread(async (tx, thread, input) => {
    const state = await loadState(tx, thread);
    await advance(tx, thread, await eventOf(state, input, tx), state);
  });

function requireTextable({ canText, optedOut }) {
  if (!canText) {
    throw new Refusal(
      'wrong_status',
      'This sender is not an Australian mobile and cannot be texted',
    );
  }
  if (optedOut) {
    throw new Refusal('wrong_status', 'This seller has opted out, and gets no texts until START');
  }
}

function requireAskable(thread) {
  requireTextable(thread);
  if (thread.paused) {
    throw new Refusal('wrong_status', 'Automatic texts are paused. Resume them first');
  }
}

async function requireUnchanged({ db }, { phone }, afterMessageId) {
  const seen = await SmsMessage.find(db, afterMessageId);
  if (seen?.phone !== phone || (await SmsMessage.findWrittenAfter(db, phone, seen.position))) {
    throw new Refusal('edit_conflict', 'This thread changed while you were typing. Read it first');
  }
}

export const sendReply = asStep(
  async ({ thread }, { member, body, afterMessageId, taskIds }, tx) => {
    requireTextable(thread);
    if (afterMessageId) await requireUnchanged(tx, thread, afterMessageId);
    return { type: 'staffReply', body, taskIds, authorId: member.id, member };
  },
);

/** A claim tells colleagues who is on the thread. Anyone may take it over, or release it. */
export const claimThread = onThread((_tx, thread, { member }) => {
  thread.claimedById = member.id;
});

export const releaseThread = onThread((_tx, thread) => {
  thread.claimedById = null;
});

export const resolveThread = asStep((_state, { member, taskIds }) => ({
  type: 'resolve',
  taskIds,
  member,
}));

export const closeThread = asStep(({ listings }, { member }, tx) => {
  if (listings.some((listing) => isUnderWay(tx, listing))) {
    throw new Refusal('wrong_status', 'This seller has a listing under way. Withdraw it first');
  }
  return { type: 'spam', member };
});

export const startAnotherCar = asStep(({ thread, cars }) => {
  requireAskable(thread);
  if (cars.filter(isUnfinished).length >= MAX_UNFINISHED_CARS) {
    throw new Refusal(
      'wrong_status',
      `This seller has ${MAX_UNFINISHED_CARS} unfinished cars. Finish or drop one first`,
    );
  }
  return { type: 'anotherCar' };
});

export const dropCar = asStep((state, { member, carId }) => {
  if (found(carWithId(state, carId), 'Car').listingId) {
    throw new Refusal('wrong_status', 'This car has a listing. Withdraw that instead');
  }
  return { type: 'dropCar', carId, member };
});

export const steerQuestions = asStep(({ thread, cars }, { action }) => {
  const mayBeAsked = (car) =>
    isUnfinished(car) || (action === 'resume' && car.stage === 'over' && !car.listingId);
  if (!cars.some(mayBeAsked)) {
    throw new Refusal('edit_conflict', 'There is no car to ask about now');
  }
  if (action === 'resume') requireAskable(thread);
  return { type: action === 'resume' ? 'resumeQuestions' : 'endQuestions' };
});

/** Staff can record a STOP on any thread, but only the seller can undo one. */
export const setConsent = asStep(({ thread }, { member, action }) => {
  if (action === 'resume' && !thread.paused) {
    throw new Refusal('edit_conflict', 'This thread is no longer paused. Read it again');
  }
  return { type: action === 'resume' ? 'resumeTexts' : 'stopTexts', member };
});
