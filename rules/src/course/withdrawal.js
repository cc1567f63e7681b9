// A wish to withdraw. It names its car, and only staff take a listing down.
import { REPLIES } from '../sellerWording.js';
import { carWithId, carsUnderWay, drop, factsOf, onlyCarUnderWay } from './cars.js';
import { ask, closeTasks, openTask, say } from './turn.js';
import { namedCar } from './whichCar.js';

export const wantsToWithdraw = (turn) =>
  turn.reading.withdraw ||
  (turn.awaited?.about === 'withdrawalCar' &&
    Boolean(namedCar(turn)) &&
    !turn.reading.unread.length &&
    turn.reading.answer !== 'no');

export function withdraw(turn) {
  const underWay = carsUnderWay(turn);
  const named = namedCar(turn);
  const namesUnknownCar = !named && turn.reading.facts.registration;
  const car = named ?? (namesUnknownCar ? undefined : onlyCarUnderWay(turn));
  if (car && turn.awaited?.about === 'withdrawalCar') {
    closeTasks(turn, ['wantsToWithdraw'], ({ carId }) => !carId);
  }
  openTask(turn, 'wantsToWithdraw', car);

  if (!car && underWay.length) {
    turn.thread.course.awaited = { about: 'withdrawalCar' };
    const plates = underWay.map((each) => factsOf(turn, each).registration).filter(Boolean);
    say(turn, REPLIES.withdrawWhich(plates));
  } else if (car && !car.listingId) {
    drop(turn, car);
    say(turn, REPLIES.dropped(car.facts));
    ask(turn);
  } else {
    say(turn, REPLIES.withdrawing(car && factsOf(turn, car)));
  }
}

export const answersStaffOnWithdrawal = ({ staffAsked }) => staffAsked === 'withdrawal';

/** Staff asked whether to withdraw, so the answer is theirs to read, whatever it says. */
export function passOnWithdrawalAnswer(turn) {
  const wish = turn.tasks.findLast(({ kind }) => kind === 'wantsToWithdraw');
  const car = namedCar(turn) ?? carWithId(turn, wish?.carId) ?? onlyCarUnderWay(turn);
  openTask(turn, 'withdrawalAnswer', car);
}
