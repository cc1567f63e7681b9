// The whole course of a seller's conversation, as one pure function. Read EVENTS, then TEXT_ROWS, then
// `talk` in talk.js, which takes an ordinary text. The questions and their order are in questions.js.
//
// Between steps, `thread.course` remembers:
//   asked, misses   what we last asked, and how many texts have missed it
//   isHeld          the questions wait, since staff have written or are needed
//   staffAsked      what staff last asked about, so that the answer goes to them
//   awaited         a question of ours beside the car's: `offerCar`, `withdrawalCar` or `dealerCall`
//   otherCar        facts and pictures kept apart until the seller says which car they are of
//   nameSource      the text that gave the seller's name
// and each `car.course`:
//   lastAnswered    the question whose answer "sorry, 185000" would correct
//   skipped         the questions that are not asked again
//   suburbCheck     `due` or `done`, for a suburb that is in no list; `postcode` for one that is
//   isUnheardOf     we changed to this car, and the seller has yet to speak of it
//   wasNudged, isLapsed, question, tellVerifiedAt, askOfCallAt   for its timers, in timers.js
import { isUnfinished, leadingCar } from './cars.js';
import { pause, start, stop } from './consent.js';
import { takePictures } from './facts.js';
import * as news from './listingNews.js';
import { answerMenuReply, answersMenu, doubtChoices, listOffers } from './offers.js';
import { composeReply } from './reply.js';
import * as staff from './staffActions.js';
import { passOnConcerns, passOnUnread, talk } from './talk.js';
import { answersDealerCall, runTimer, setTimers, takeDealerCallAnswer } from './timers.js';
import { isBeforeStaff, openTask } from './turn.js';
import { carMeant, namedCar } from './whichCar.js';
import {
  answersStaffOnWithdrawal,
  passOnWithdrawalAnswer,
  wantsToWithdraw,
  withdraw,
} from './withdrawal.js';

/** Everything that can happen to a thread. */
const EVENTS = {
  // From the seller
  text: hearText,
  fragment: hearFragment,

  // From staff
  staffReply: staff.sendReply,
  resolve: staff.closeShownTasks,
  resumeQuestions: staff.resumeQuestions,
  endQuestions: staff.endQuestions,
  anotherCar: staff.askAboutAnotherCar,
  dropCar: staff.dropCar,
  picturesAdded: staff.notePicturesAdded,
  pictureFiled: staff.notePictureFiled,
  resumeTexts: staff.endPause,
  stopTexts: stop,
  spam: staff.closeAsSpam,
  endPractice: staff.endPractice,

  // From a listing
  listed: news.takeListing,
  unlisted: news.loseListing,
  listingEdited: news.takeEdit,
  listingStatus: news.takeStatus,
  choiceDismissed: news.takeDismissal,

  // From the clock
  timer: runTimer,
};

const toStaff = (kind) => (turn) => turn.hasWords && openTask(turn, kind, carMeant(turn));

const says = (consent) => (turn) => turn.reading.consent === consent;

/** A seller's text meets the first row whose `when` fits it. Most reach the last. */
// prettier-ignore
const TEXT_ROWS = [
  { when: says('stop'),                                  act: stop },
  { when: ({ thread }) => !thread.canText,               act: (turn) => openTask(turn, 'cannotText') },
  { when: says('start'),                                 act: start },
  { when: says('maybe'),                                 act: pause },
  { when: answersMenu,                                   act: answerMenuReply },
  { when: answersStaffOnWithdrawal,                      act: passOnWithdrawalAnswer },
  { when: wantsToWithdraw,                               act: withdraw },
  { when: ({ thread }) => thread.consent === 'stopped',  act: toStaff('message') },
  { when: ({ reading }) => reading.keyword === 'offers', act: listOffers },
  { when: answersDealerCall,                             act: takeDealerCallAnswer },
  { when: () => true,                                    act: talk },
];

/** Staff closed the thread as spam. A rego opens it again, and consent is always heard. */
function isSpam({ thread, reading }) {
  if (reading.facts.registration && thread.canText) thread.closed = 0;
  return thread.closed && reading.consent !== (thread.consent === 'stopped' ? 'start' : 'stop');
}

// These only say which car or seller is meant.
const NAMING = ['registration', 'year', 'make', 'model', 'bodyType', 'name'];

/** Nothing goes unheard: whatever the row had no use for is put before staff. */
function passOnTheRest(turn, act) {
  const car = carMeant(turn);
  takePictures(turn, car);
  if (turn.hasBadPicture) openTask(turn, 'badPicture', car);
  if (act === talk) {
    // While texts are paused, nothing that the course would answer is answered.
    const isUnanswered = turn.thread.consent === 'paused' && turn.lines.length;
    if (isUnanswered && !isBeforeStaff(turn)) openTask(turn, 'message', car);
    return;
  }
  const { reading } = turn;
  if (act === stop && reading.withdraw) openTask(turn, 'wantsToWithdraw', car);
  if (isBeforeStaff(turn)) return;
  passOnConcerns(turn, car);
  passOnUnread(turn, car);
  const saysMore =
    reading.asks.length || Object.keys(reading.facts).some((name) => !NAMING.includes(name));
  if (saysMore && !isBeforeStaff(turn)) openTask(turn, 'message', car);
}

function hearText(turn) {
  const { thread, reading, message } = turn;
  turn.hasWords = !reading.isEmpty;
  const isBlank = !turn.hasWords && !turn.pictureCount && !turn.hasBadPicture;
  if (!isBlank && !isSpam(turn)) {
    // What staff or we last asked holds for one text.
    const { staffAsked, awaited } = thread.course;
    Object.assign(turn, { staffAsked, awaited });
    Object.assign(thread.course, { staffAsked: null, awaited: null });
    thread.awaitedSince = null;

    const { act } = TEXT_ROWS.find(({ when }) => when(turn));
    doubtChoices(turn);
    act(turn);
    passOnTheRest(turn, act);
    for (const car of turn.cars.filter(isUnfinished)) car.since = turn.now;
  }
  thread.lastHeardAt = Math.max(thread.lastHeardAt, message.at);
}

/** Part of a long text is never acted on, since the missing part could turn it around. */
function hearFragment(turn) {
  if (turn.thread.closed) return;
  doubtChoices(turn, true);
  openTask(turn, 'fragment');
}

/** The listing whose record the turn's texts belong in, if any. */
function listingMeant(turn) {
  const car = (turn.reading && namedCar(turn)) || leadingCar(turn);
  return turn.listingId ?? car?.listingId ?? null;
}

const copyOf = (value) => JSON.parse(JSON.stringify(value));

/**
 * @param state `{ thread, cars, tasks }`, which a step may change, and what it only reads: the
 *   phone's `listings`, `now`, `operator`, how `pictures` can arrive, `quietHours` and `newIds`.
 * @param event `{ type, … }`, where `type` is a key of EVENTS.
 * @returns The new `state`, in which a task without an id is new, the `effects` to carry out, and
 *   the `listingId` that the event concerned.
 */
export function step(state, event) {
  const { thread, cars, tasks, newIds } = state;
  const turn = {
    ...state,
    ...copyOf({ thread, cars, tasks, newIds }),
    ...event,
    lines: [],
    effects: [],
  };
  EVENTS[event.type](turn);
  composeReply(turn);
  setTimers(turn);
  const listingId = listingMeant(turn);
  return {
    listingId,
    state: { ...state, thread: turn.thread, cars: turn.cars, tasks: turn.tasks },
    effects: turn.effects.map((effect) =>
      effect.type === 'text' ? { listingId, ...effect } : effect,
    ),
  };
}
