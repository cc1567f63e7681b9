// The questions in their order, and which of them is being asked.
import { CONDITION_FLAGS } from '../carFacts.js';
import { bodyTypesOf } from '../models.js';
import { CONFIRM_AGAIN, QUESTIONS, QUESTIONS_AGAIN, aboutCar } from '../questionWording.js';
import { carWithId, carsUnderWay, currentCar, factsOf, lacksPictures, moveTo } from './cars.js';

/** Each question, with the facts that answer it. */
export const QUESTION_FACTS = {
  registration: ['registration'],
  state: ['state'],
  vehicle: ['year', 'make', 'model', 'bodyType'],
  odometerKm: ['odometerKm'],
  askingPrice: ['askingPrice'],
  condition: CONDITION_FLAGS,
  vin: ['vin'],
  name: ['name'],
  suburb: ['suburb'],
};

export const questionOf = (fact) =>
  Object.keys(QUESTION_FACTS).find((question) => QUESTION_FACTS[question].includes(fact));

/** The car that the current question is about. */
export function askedCar(state) {
  const { otherCar } = state.thread.course;
  return otherCar ? carWithId(state, otherCar.carId) : currentCar(state);
}

export function nextQuestion(turn, car) {
  if (turn.thread.course.otherCar) return 'whichCar';
  const facts = factsOf(turn, car);
  const { skipped = [], suburbCheck } = car.course;
  const lacking = [
    ...Object.keys(QUESTION_FACTS).filter((question) =>
      QUESTION_FACTS[question].some((name) => facts[name] === undefined),
    ),
    suburbCheck === 'due' && 'suburb',
    turn.pictures.way !== 'none' && lacksPictures(car) && 'photos',
  ];
  return lacking.find((question) => question && !skipped.includes(question)) ?? 'confirm';
}

function detailsFor(turn, car) {
  const facts = factsOf(turn, car);
  return {
    facts,
    pictures: turn.pictures,
    pictureCount: car.pictureCount,
    bodyTypes: facts.make && facts.model ? bodyTypesOf(facts.make, facts.model) : [],
    doubtsSuburb: car.course.suburbCheck === 'due',
    otherCar: turn.thread.course.otherCar?.facts,
  };
}

/**
 * A key that changes whenever an answer would mean something else. A YES counts only for the facts that
 * were read back, while the photos are one question however many are still needed.
 */
function questionKeyOf(turn, car) {
  const question = nextQuestion(turn, car);
  const details = detailsFor(turn, car);
  if (question === 'confirm') return JSON.stringify([car.id, details.facts]);
  return JSON.stringify([car.id, question === 'photos' ? null : QUESTIONS[question](details)]);
}

/** Whether what we would ask now is what we asked last. */
export const isStillAsked = (turn, car) => turn.thread.course.asked === questionKeyOf(turn, car);

/** Makes the next question the current one, and gives `{ words, isNew }`. */
export function putQuestion(turn, car, form) {
  const { thread } = turn;
  const question = nextQuestion(turn, car);
  const isNew = form === 'afresh' || !isStillAsked(turn, car);
  if (isNew) Object.assign(thread.course, { asked: questionKeyOf(turn, car), misses: 0 });
  Object.assign(thread, { question, carId: car.id });
  if (question !== 'whichCar') moveTo(turn, car, question === 'confirm' ? 'confirming' : 'asking');

  const details = detailsFor(turn, car);
  if (!isNew && form === 'again') return { words: QUESTIONS_AGAIN[question](details), isNew };
  if (!isNew && question === 'confirm') return { words: CONFIRM_AGAIN, isNew };
  const needsNaming =
    carsUnderWay(turn).length > 1 && !['registration', 'confirm', 'whichCar'].includes(question);
  const words = QUESTIONS[question](details);
  return { words: needsNaming ? `${aboutCar(details.facts)} ${words}` : words, isNew };
}
