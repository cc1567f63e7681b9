// An ordinary text: its facts are filed, its questions answered or passed on, and ours go on.
import { MAX_REASKS, isQuestion, isThanks } from '../conversation.js';
import { ANSWERS, REPLIES } from '../sellerWording.js';
import { currentCar, hasFacts, lacksPictures, makeReady } from './cars.js';
import { resume } from './consent.js';
import { forgetFacts, repeatBack, skip } from './facts.js';
import { askedCar, isStillAsked } from './questions.js';
import {
  ask,
  closeTasks,
  hasTask,
  ofCar,
  openTask,
  say,
  staffWillSeeText,
  textHasTask,
} from './turn.js';
import { fileText } from './whichCar.js';

/** Each kind of concern that the reader reports, with its task and what the seller is told. */
const CONCERNS = {
  question: ['question', REPLIES.passedOn],
  listingRequest: ['listingRequest', REPLIES.passedOn],
  call: ['wantsCall', REPLIES.willCall],
  secondThoughts: ['secondThoughts', REPLIES.secondThoughts],
};

const OPTIONAL_QUESTIONS = ['vin', 'photos'];
// A longer text may say more than a try at the answer, so its task stays after the question is answered.
const WORDS_IN_A_TRY = 4;

const isBrief = ({ message }) => message.body.trim().split(/\s+/).length <= WORDS_IN_A_TRY;
const holdsDigit = ({ message }) => /\d/.test(message.body);
const hasConcern = ({ reading }, kind) => reading.concerns.some((each) => each.kind === kind);

/** Whether the text is only thanks or a greeting, and answers nothing that staff asked. */
export function isCourtesy(turn) {
  const { reading, message, staffAsked } = turn;
  if (isQuestion(staffAsked)) return false;
  const saysMore = reading.unread.length || reading.concerns.length || reading.answer === 'no';
  return isThanks(message.body) || (reading.smallTalk && isBrief(turn) && !saysMore);
}

export function passOnConcerns(turn, car) {
  for (const { kind, words } of turn.reading.concerns) {
    openTask(turn, CONCERNS[kind][0], car, { note: words });
  }
}

export function passOnUnread(turn, car, kind = 'message') {
  const { unread } = turn.reading;
  if (unread.length) openTask(turn, kind, car, { note: unread.join(' … ') });
}

/** Takes a YES, a NO or a SKIP for the current question. */
function takeAnswer(turn, car) {
  const { reading, thread } = turn;
  const { question } = thread;
  if (!turn.sawQuestion || isQuestion(turn.staffAsked)) return;
  if (turn.hasProgress || car !== currentCar(turn)) return;
  if (OPTIONAL_QUESTIONS.includes(question)) {
    if (reading.skip || reading.unsure || reading.answer === 'no') skip(turn, car, question);
  } else if (question === 'suburb' && car.course.suburbCheck === 'due') {
    if (reading.answer === 'no') forgetFacts(turn, car, ['suburb']);
    else if (reading.answer === 'yes' || reading.facts.suburb) {
      car.course.suburbCheck = 'done';
      turn.hasProgress = true;
    }
  } else if (question === 'confirm' && reading.answer === 'yes') {
    const hasDoubt = reading.unread.length || reading.later || hasConcern(turn, 'secondThoughts');
    if (hasDoubt || !isStillAsked(turn, car)) return;
    makeReady(turn, car);
    say(turn, lacksPictures(car) ? REPLIES.readyButPhotos() : REPLIES.ready());
    turn.hasProgress = true;
  }
}

function answerKnownQuestions(turn, car) {
  const { asks, keyword } = turn.reading;
  if (keyword === 'help') say(turn, REPLIES.help(turn.operator));
  for (const topic of asks) say(turn, ANSWERS[topic](turn));
  if (asks.includes('cost') && !turn.operator.cost) openTask(turn, 'question', car);
  return keyword === 'help' || asks.length > 0;
}

/** Tells the seller that a person will read their text and, if they have offers, that none was accepted. */
function acknowledge(turn) {
  const { reading, menu } = turn;
  const lines = reading.concerns.map(({ kind }) => CONCERNS[kind][1]());
  if (turn.needsStaff) lines.push(REPLIES.passedOn());
  const [line] = lines.filter((each) => each !== REPLIES.passedOn());
  // Someone who is pulling out is not told how to accept.
  const isOfMenu = !askedCar(turn) || textHasTask(turn, 'unclearChoice');
  const isNearOffer = menu.offers.length && isOfMenu && !hasTask(turn, 'wantsToWithdraw');

  if (line) say(turn, line);
  else if (textHasTask(turn, 'choiceInDoubt')) say(turn, REPLIES.choiceInDoubt());
  else if (isNearOffer && (lines.length || textHasTask(turn, 'unclearChoice'))) {
    const words = REPLIES.unclearChoice(menu.cars.length > 1);
    // It is said once, but again to anyone who may think that they have named an offer.
    if (turn.lastSent !== words || holdsDigit(turn)) say(turn, words);
    else if (lines.length) say(turn, REPLIES.passedOn());
  } else if (lines.length) say(turn, REPLIES.passedOn());
}

/** Asks again, or after the last try hands the seller over to staff. */
function countMiss(turn, car) {
  const { course } = turn.thread;
  course.misses = (course.misses ?? 0) + 1;
  const isLastTry = course.misses > MAX_REASKS;
  // A figure always says something, even when nobody asked for it.
  const hasFigure = holdsDigit(turn) && !hasFacts(turn.reading) && !turn.isRepeat;
  if ((isLastTry || hasFigure) && !staffWillSeeText(turn)) openTask(turn, 'unclear', car);
  if (!isLastTry) return ask(turn, turn.isRepeat ? 'plain' : 'again');
  if (!course.isHeld) say(turn, REPLIES.handedOver());
  course.isHeld = true;
}

/** The text left the current question as it was. */
function askAgain(turn, car, askedKnownQuestion) {
  const { reading, thread, staffAsked } = turn;
  if (turn.added) repeatBack(turn, car, turn.added);
  if (turn.isQuestionLost) return ask(turn, 'afresh');
  // The text was written before our question reached the seller.
  if (!turn.sawQuestion && !turn.isRepeat) return undefined;
  if (!turn.hasWords || (turn.pictureCount && !reading.unread.length)) {
    // Pictures come one text at a time, and need no reply each.
    const isAwaited = ['photos', 'confirm'].includes(thread.question);
    if (!turn.hasBadPicture && (isAwaited || turn.lastSent.startsWith(REPLIES.thanksForPictures())))
      return undefined;
    say(turn, turn.hasBadPicture ? REPLIES.badPicture() : REPLIES.thanksForPictures());
    return ask(turn);
  }
  if (reading.later) say(turn, REPLIES.noRush());
  const isAside =
    askedKnownQuestion ||
    reading.later ||
    reading.concerns.length ||
    staffAsked ||
    turn.hasProgress;
  if (isAside || turn.needsStaff) return ask(turn);
  // An answer that only repeats what we hold counts as a miss, or we would ask for ever.
  if (!isCourtesy(turn) || hasFacts(reading)) return countMiss(turn, car);
  return thread.course.isHeld || thread.question === 'photos' ? undefined : ask(turn);
}

/** A car still has questions to come. */
function continueQuestions(turn, car, askedKnownQuestion) {
  const asked = askedCar(turn);
  const hasMoved = !turn.thread.question || !isStillAsked(turn, asked);
  const isTry = !hasMoved && !turn.hasProgress && isBrief(turn) && !turn.staffAsked;
  const hasEarlierTask = turn.isRepeat && !turn.hasProgress;
  // "I accept" is about the car that has offers, and no answer about this one may close its task.
  const mayAccept =
    turn.menu.offers.length && /\b(?:accept|offer)\b/i.test(turn.reading.unread.join());
  if (mayAccept) {
    passOnUnread(turn, undefined, 'unclearChoice');
    turn.needsStaff = true;
  } else if (!hasEarlierTask) passOnUnread(turn, car, isTry ? 'unclear' : 'message');
  if (hasConcern(turn, 'secondThoughts')) turn.thread.course.isHeld = true;
  else if (hasMoved) ask(turn, 'afresh');
  else askAgain(turn, asked, askedKnownQuestion);
}

/** No question is being asked, so whatever is more than thanks or a known question is for staff. */
function passOnUnasked(turn, car, askedKnownQuestion) {
  const { reading, menu } = turn;
  const kind =
    menu.offers.length && !hasTask(turn, 'wantsToWithdraw') ? 'unclearChoice' : 'message';
  const confirmsAgain =
    car?.stage === 'ready' && reading.answer === 'yes' && !reading.unread.length;
  if (!turn.hasWords || isCourtesy(turn) || confirmsAgain) return;
  if (textHasTask(turn, 'choiceInDoubt')) return;
  if (reading.unread.length) passOnUnread(turn, car, kind);
  else if (
    !askedKnownQuestion &&
    !turn.hasProgress &&
    !turn.pictureCount &&
    !staffWillSeeText(turn)
  ) {
    openTask(turn, kind, car);
  }
}

export function talk(turn) {
  const { staffAsked, reading } = turn;
  const car = fileText(turn);
  if (car) takeAnswer(turn, car);
  // After a figure that we did not take, "sorry, 9000" corrects that one and no earlier answer.
  if (car && !turn.hasProgress && !turn.isRepeat && /\d/.test(reading.unread.join()))
    car.course.lastAnswered = null;
  if (turn.hasProgress && !hasConcern(turn, 'secondThoughts')) {
    resume(turn);
    if (car) closeTasks(turn, ['unclear'], ofCar(car));
  }
  const askedKnownQuestion = answerKnownQuestions(turn, car);
  passOnConcerns(turn, car);
  if (askedCar(turn)) continueQuestions(turn, car, askedKnownQuestion);
  else passOnUnasked(turn, car, askedKnownQuestion);

  const deniesListing = reading.wrongFacts.length && car?.listingId;
  if ((isQuestion(staffAsked) || deniesListing) && !staffWillSeeText(turn))
    openTask(turn, 'message', car);
  acknowledge(turn);
}
