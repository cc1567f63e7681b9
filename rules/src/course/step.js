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
import { leadingCar, restartWaits } from './cars.js';
import { pause, start, stop } from './consent.js';
import { takePictures } from './facts.js';
import * as news from './listingNews.js';
import {
  answerMenuReply,
  answersMenu,
  flagWaitingChoices,
  listOffers,
  mayUndoChoice,
} from './offers.js';
import { composeReply } from './reply.js';
import * as staff from './staffActions.js';
import { passOnConcerns, passOnUnread, talk } from './talk.js';
import { answersDealerCall, runTimer, setTimers, takeDealerCallAnswer } from './timers.js';
import { openTask, staffWillSeeText } from './turn.js';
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
  text: takeText,
  fragment: takeFragment,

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

const passToStaff = (turn) => turn.hasWords && openTask(turn, 'message', carMeant(turn));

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
  { when: ({ thread }) => thread.consent === 'stopped',  act: passToStaff },
  { when: ({ reading }) => reading.keyword === 'offers', act: listOffers },
  { when: answersDealerCall,                             act: takeDealerCallAnswer },
  { when: () => true,                                    act: talk },
];

/** A thread that staff closed as spam is ignored, except for a change of consent. */
const isSpam = ({ thread, reading }) =>
  thread.closed && reading.consent !== (thread.consent === 'stopped' ? 'start' : 'stop');

// These only say which car or seller is meant.
const NAMING = ['registration', 'year', 'make', 'model', 'bodyType', 'name'];

/** Puts before staff whatever the row had no use for, so that nothing goes unheard. */
function passOnTheRest(turn, act) {
  const car = carMeant(turn);
  takePictures(turn, car);
  if (turn.hasBadPicture) openTask(turn, 'badPicture', car);
  if (act === talk) {
    // While texts are paused our reply is not sent, so staff have to answer instead.
    const isUnanswered = turn.thread.consent === 'paused' && turn.lines.length;
    if (isUnanswered && !staffWillSeeText(turn)) openTask(turn, 'message', car);
    return;
  }
  const { reading } = turn;
  if (act === stop && reading.withdraw) openTask(turn, 'wantsToWithdraw', car);
  if (staffWillSeeText(turn)) return;
  passOnConcerns(turn, car);
  passOnUnread(turn, car);
  const saysMore =
    reading.asks.length || Object.keys(reading.facts).some((name) => !NAMING.includes(name));
  if (saysMore && !staffWillSeeText(turn)) openTask(turn, 'message', car);
}

function takeText(turn) {
  const { thread, reading, message } = turn;
  turn.hasWords = !reading.isEmpty;
  const isBlank = !turn.hasWords && !turn.pictureCount && !turn.hasBadPicture;
  if (reading.facts.registration && thread.canText) thread.closed = 0;
  if (!isBlank && !isSpam(turn)) {
    // Only the very next text can answer what staff or we last asked.
    const { staffAsked, awaited } = thread.course;
    Object.assign(turn, { staffAsked, awaited });
    Object.assign(thread.course, { staffAsked: null, awaited: null });
    thread.awaitedSince = null;

    const { act } = TEXT_ROWS.find(({ when }) => when(turn));
    if (mayUndoChoice(turn)) flagWaitingChoices(turn);
    act(turn);
    passOnTheRest(turn, act);
    restartWaits(turn);
  }
  thread.lastHeardAt = Math.max(thread.lastHeardAt, message.at);
}

/** Part of a long text is never acted on, since the missing part could turn it around. */
function takeFragment(turn) {
  if (turn.thread.closed) return;
  flagWaitingChoices(turn);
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
