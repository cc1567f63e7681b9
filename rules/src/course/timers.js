// What happens to a car when nobody writes: a nudge, a lapse, word of Verify, and the check on a dealer.
import { LAPSE_AFTER, NUDGE_AFTER } from '../conversation.js';
import { nextWakingTime } from '../menuTiming.js';
import { nudge } from '../questionWording.js';
import { NEWS, REPLIES } from '../sellerWording.js';
import { carWithId, currentCar, drop, factsOf, isUnfinished, listingOf } from './cars.js';
import { addEffect, ask, openTask, say } from './turn.js';

const whenAwake = (turn, car, time) =>
  nextWakingTime(Math.max(time, turn.now), factsOf(turn, car).state, turn.quietHours);

/** Each of a car's timers: when it is `due`, or nothing if it is not set, and what it does `then`. */
const TIMERS = [
  {
    due: (_turn, car) => isUnfinished(car) && car.since + LAPSE_AFTER,
    then(turn, car) {
      if (car === currentCar(turn)) car.course.question = turn.thread.question;
      drop(turn, car);
      car.course.isLapsed = true;
    },
  },
  {
    due: (turn, car) =>
      car === currentCar(turn) &&
      !car.course.wasNudged &&
      turn.thread.consent === 'on' &&
      // A seller who is waiting to hear from a person is not hurried by a machine.
      !(turn.thread.course.isHeld && turn.tasks.length) &&
      whenAwake(turn, car, car.since + NUDGE_AFTER),
    then(turn, car) {
      car.course.wasNudged = true;
      turn.urgency = 'nudge';
      turn.thread.course.staffAsked = null;
      say(turn, nudge(factsOf(turn, car)));
      ask(turn, 'afresh');
    },
  },
  {
    due: (_turn, car) => car.course.tellVerifiedAt,
    then(turn, car) {
      car.course.tellVerifiedAt = null;
      if (listingOf(turn, car)?.status === 'verified')
        addEffect(turn, 'news', { listingId: car.listingId });
    },
  },
  {
    due: (turn, car) => car.course.askOfCallAt && whenAwake(turn, car, car.course.askOfCallAt),
    then(turn, car) {
      const { deal, thread } = turn;
      car.course.askOfCallAt = null;
      if (!deal || deal.completedAt || deal.fellThroughAt || thread.consent !== 'on') return;
      thread.course.awaited = { about: 'dealerCall', carId: car.id };
      const body = NEWS.dealerCall(listingOf(turn, car), deal);
      addEffect(turn, 'text', { kind: 'news', body, listingId: car.listingId, urgency: 'nudge' });
    },
  },
];

export function runTimer(turn) {
  const car = carWithId(turn, turn.carId);
  if (car) TIMERS.find(({ due }) => (due(turn, car) || Infinity) <= turn.now)?.then(turn, car);
}

/** Works every car's next timer out afresh, so that no row has to remember to set one. */
export function setTimers(turn) {
  for (const car of turn.cars) {
    const times = TIMERS.map(({ due }) => due(turn, car)).filter(Boolean);
    car.dueAt = times.length ? Math.min(...times) : null;
  }
}

const DENIAL = /\b(?:no|nope|nah|not|nothing|never)\b|n['’]t\b/i;

const deniesCall = ({ reading, message }) =>
  reading.answer === 'no' || (reading.answer !== 'yes' && DENIAL.test(message.body));

export const answersDealerCall = (turn) =>
  turn.awaited?.about === 'dealerCall' && (turn.reading.answer === 'yes' || deniesCall(turn));

export function takeDealerCallAnswer(turn) {
  const isSilent = deniesCall(turn);
  if (isSilent) openTask(turn, 'dealerSilent', carWithId(turn, turn.awaited.carId));
  say(turn, isSilent ? REPLIES.dealerSilent() : REPLIES.dealerCalled());
  ask(turn, 'afresh');
}
