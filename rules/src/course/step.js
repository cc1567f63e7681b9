// The whole course of a seller's conversation, as one pure function over two tables.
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
import { passOnWithdrawalAnswer, wantsToWithdraw, withdraw } from './withdrawal.js';

const toStaff = (kind) => (turn) => turn.hasWords && openTask(turn, kind, carMeant(turn));

/** A seller's text meets the first row that fits it. */
const TEXT_ROWS = [
  [({ reading }) => reading.consent === 'stop', stop],
  [({ thread }) => !thread.canText, (turn) => openTask(turn, 'cannotText')],
  [({ reading }) => reading.consent === 'start', start],
  [({ reading }) => reading.consent === 'maybe', pause],
  [answersMenu, answerMenuReply],
  [({ staffAsked }) => staffAsked === 'withdrawal', passOnWithdrawalAnswer],
  [wantsToWithdraw, withdraw],
  [({ thread }) => thread.consent === 'stopped', toStaff('message')],
  [({ reading }) => reading.keyword === 'offers', listOffers],
  [answersDealerCall, takeDealerCallAnswer],
  [() => true, talk],
];

/** Staff closed the thread as spam. A rego opens it again, and consent is always heard. */
function isSpam({ thread, reading }) {
  if (reading.facts.registration && thread.canText) thread.closed = 0;
  return thread.closed && reading.consent !== (thread.consent === 'stopped' ? 'start' : 'stop');
}

/** Nothing goes unheard: whatever the row had no use for is put before staff. */
function passOnTheRest(turn, row) {
  const car = carMeant(turn);
  takePictures(turn, car);
  if (turn.hasBadPicture) openTask(turn, 'badPicture', car);
  if (row === talk) {
    // While texts are paused, nothing that the course would answer is answered.
    const isUnanswered = turn.thread.consent === 'paused' && turn.lines.length;
    if (isUnanswered && !isBeforeStaff(turn)) openTask(turn, 'message', car);
    return;
  }
  const { reading } = turn;
  if (row === stop && reading.withdraw) openTask(turn, 'wantsToWithdraw', car);
  if (isBeforeStaff(turn)) return;
  passOnConcerns(turn, car);
  passOnUnread(turn, car);
  const saysMore = reading.asks.length || Object.keys(reading.facts).some((name) => !NAMING.includes(name));
  if (saysMore && !isBeforeStaff(turn)) openTask(turn, 'message', car);
}

const NAMING = ['registration', 'year', 'make', 'model', 'bodyType', 'name'];

function hearText(turn) {
  const { thread, reading, message } = turn;
  turn.hasWords = !reading.isEmpty;
  const isBlank = !turn.hasWords && !turn.pictureCount && !turn.hasBadPicture;
  if (!isBlank && !isSpam(turn)) {
    // What staff or we last asked stands for one text.
    const { staffAsked, awaited } = thread.course;
    Object.assign(turn, { staffAsked, awaited });
    Object.assign(thread.course, { staffAsked: null, awaited: null });
    thread.awaitedSince = null;

    const [, row] = TEXT_ROWS.find(([fits]) => fits(turn));
    doubtChoices(turn);
    row(turn);
    passOnTheRest(turn, row);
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

const EVENTS = {
  text: hearText,
  fragment: hearFragment,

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

  listed: news.takeListing,
  unlisted: news.loseListing,
  listingEdited: news.takeEdit,
  listingStatus: news.takeStatus,
  choiceDismissed: news.takeDismissal,

  timer: runTimer,
};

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
  const turn = { ...state, ...copyOf({ thread, cars, tasks, newIds }), ...event, lines: [], effects: [] };
  EVENTS[event.type](turn);
  composeReply(turn);
  setTimers(turn);
  const listingId = listingMeant(turn);
  return {
    listingId,
    state: { ...state, thread: turn.thread, cars: turn.cars, tasks: turn.tasks },
    effects: turn.effects.map((effect) => effect.type === 'text' ? { listingId, ...effect } : effect),
  };
}
