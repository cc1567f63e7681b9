// Has a text read against what stands: a question, a menu, something that staff asked, or nothing.
import { isQuestion } from '../conversation.js';
import { readText } from '../texts/readText.js';
import { carsInMind, carsUnderWay, factsOf, lapsedCar } from './cars.js';
import { askedCar } from './questions.js';

// Unasked, a word or a number by itself is not taken for a personalised plate.
const isPlainlyPlate = (plate) => /\d\D|\D\d/.test(plate ?? '');

const isMenuReply = ({ choice, needsCar, unavailableOffer }) =>
  Boolean(choice || needsCar || unavailableOffer);

/** Gives the reader's reading of `text`. */
export function hear(state, text, { menu, sawQuestion, ourTexts, staffNames }) {
  const { thread, listings } = state;
  const asked = askedCar(state);
  const car = asked ?? lapsedCar(state);
  const standing = asked ? thread.question : car?.course.question;
  const isStaffAsking = isQuestion(thread.course.staffAsked);
  const doubtsSuburb = standing === 'suburb' && car.course.suburbCheck === 'due';
  const spokenOf =
    car ?? state.cars.find(({ id, stage }) => id === thread.carId && stage === 'ready');

  const readAs = (question, more) =>
    readText(text, {
      question,
      lastAnswered: spokenOf?.course.lastAnswered,
      facts: spokenOf ? factsOf(state, spokenOf) : { ...(thread.name && { name: thread.name }) },
      cars: carsInMind(state).map((each) => ({ ...factsOf(state, each), id: each.id })),
      offers: menu.offers,
      otherCars: menu.otherCars,
      carCount: menu.carCount,
      ourTexts,
      staffNames,
      pending: isStaffAsking ? 'staff' : doubtsSuburb ? 'suburb' : null,
      ...more,
    });

  // A number for a menu is judged by what staff asked since that menu, which is not always their last text.
  const readAsMenuReply = (carCount) =>
    readAs(menu.takesBareNumber ? 'offer' : null, {
      carCount,
      ...(menu.takesBareNumber && { pending: null }),
    });

  const { awaited } = thread.course;
  if (awaited?.about === 'dealerCall' && readAs(null).answer) return readAs(null);

  if (standing) {
    const reading = readAs(sawQuestion ? standing : null);
    const isOfferNumber = standing !== 'whichCar' && /^\d\d?$/.test(text.trim());
    const mayBeForMenu = isOfferNumber || reading.unread.length || awaited?.about === 'offerCar';
    if (!menu.offers.length || !mayBeForMenu || isMenuReply(reading)) return reading;
    // While we ask about another car, a bare number could be for that one.
    const asMenuReply = readAsMenuReply(menu.carCount + 1);
    return isMenuReply(asMenuReply) ? asMenuReply : reading;
  }

  const hasMenu = menu.cars.length > 0 || listings.some(({ status }) => status === 'open');
  const reading = hasMenu ? readAsMenuReply(menu.carCount) : readAs(null);
  if (isMenuReply(reading) || !reading.unread.length || reading.carId) return reading;
  const asPlate = readAs('registration');
  const isWhole = !carsUnderWay(state).length || !asPlate.unread.length;
  return isPlainlyPlate(asPlate.facts.registration) && isWhole ? asPlate : reading;
}
