// How a seller is asked about a car, and how its facts are repeated back.
import { CONDITION_FACTS } from './carFacts.js';
import { capitalise, formatDollars, formatKilometres } from './formats.js';
import { toGsm } from './gsm.js';
import { PHOTO_COUNT } from './limits.js';
import { carOf, nameOf, picturePlaceOf } from './sellerWording.js';

const NOTE_SHOWN = 200;
const SORRY = "Sorry, we didn't get that.";

const lower = (words) => words.replace(/\b[A-Z][a-z]/g, (start) => start.toLowerCase());
const asGiven = (words) => nameOf(String(words), '...');
const listOf = (words, last) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${last} `);

const photosOf = (count, more = '') => `${count} ${more}photo${count === 1 ? '' : 's'}`;

function quoted(note) {
  const words = toGsm(note);
  return `"${words.length > NOTE_SHOWN ? `${words.slice(0, NOTE_SHOWN)}...` : words}"`;
}

const FACT_WORDS = {
  year: asGiven,
  make: asGiven,
  model: asGiven,
  variant: asGiven,
  bodyType: lower,
  transmission: lower,
  fuel: lower,
  colour: (colour) => lower(asGiven(colour)),
  registration: (plate) => `rego ${plate}`,
  state: (state) => `registered in ${state}`,
  odometerKm: formatKilometres,
  askingPrice: (amount) => `asking ${formatDollars(amount)}`,
  financeOwing: (isOwing) => (isOwing ? 'money owing' : 'no money owing'),
  writtenOff: (was) => (was ? 'has been written off' : 'never written off'),
  conditionNote: quoted,
  vin: (vin) => `VIN ${vin}`,
  name: (name) => `name ${asGiven(name)}`,
  suburb: (suburb) => `car in ${asGiven(suburb)}`,
};

const wordsFor = (facts, names = Object.keys(FACT_WORDS)) =>
  names.filter((name) => facts[name] !== undefined).map((name) => FACT_WORDS[name](facts[name]));

/** `car` is named when the seller has several. */
export const noted = (facts, car) =>
  `Noted${car ? ` for your ${carOf(car)}` : ''}: ${wordsFor(facts).join(', ')}.`;

export const aboutCar = (facts) => `About your ${carOf(facts)}:`;

export const nudge = (facts) => `Still selling your ${carOf(facts)}? If not, just ignore this.`;

function readBack({ facts, pictureCount }) {
  const title = wordsFor(facts, ['year', 'make', 'model', 'variant', 'bodyType']).join(' ');
  const condition = wordsFor(facts, CONDITION_FACTS);
  const lines = [
    [title, ...wordsFor(facts, ['transmission', 'fuel', 'colour'])],
    wordsFor(facts, ['registration', 'state']),
    wordsFor(facts, ['odometerKm', 'askingPrice']),
    facts.conditionNote ? condition : [...condition, 'no damage or faults'],
    wordsFor(facts, ['vin']),
    wordsFor(facts, ['name', 'suburb']),
    pictureCount ? [photosOf(pictureCount)] : [],
  ];
  return [
    'Please check:',
    ...lines.filter((words) => words.length).map((words) => capitalise(words.join(', '))),
    "Reply YES if that's all right, or tell us what to change.",
  ].join('\n');
}

function vehicle({ facts, bodyTypes }) {
  const lacking = ['year', 'make', 'model'].filter((name) => !facts[name]);
  if (lacking.length === 3) return "What's the year, make, model and body type (such as sedan)?";
  if (lacking.length) return `What's the car's ${listOf(lacking, 'and')}?`;
  const options = bodyTypes.length ? bodyTypes : ['Sedan', 'Hatch', 'SUV', 'Ute', 'Wagon', 'Van'];
  return `Which body type is it: ${listOf(options.map(lower), 'or')}?`;
}

function condition({ facts }) {
  const asks = [
    facts.financeOwing === undefined && 'is there money owing on it',
    facts.writtenOff === undefined && 'has it ever been written off',
    `does it have any ${facts.conditionNote ? 'other ' : ''}damage or faults`,
  ].filter(Boolean);
  return `${capitalise(listOf(asks, 'or'))}? Tell us what, or reply NO if not.`;
}

function whichCar({ facts, otherCar }) {
  const [ours, theirs] = [facts, otherCar].map(({ registration, make, model }) =>
    otherCar.registration ? `rego ${registration}` : `the ${asGiven(`${make ?? ''} ${model}`)}`,
  );
  return `We have ${ours}. Is ${theirs} a correction, or a second car? Reply CORRECTION or SECOND CAR.`;
}

const VIEWS = 'the front, the back, a side, the inside and the odometer';

/** Each takes `{ facts, pictureCount, pictures, bodyTypes, doubtsSuburb, otherCar }`. */
export const QUESTIONS = {
  registration: () => "What's the rego (number plate) and state of the car you want to sell?",
  state: () => 'Which state is it registered in?',
  vehicle,
  odometerKm: () => 'How many kilometres are on the odometer?',
  askingPrice: () => "What's your asking price?",
  condition,
  vin: ({ pictures }) =>
    `What's the VIN? It has 17 characters and is on your rego papers. ${pictures.way === 'here' ? 'A photo of it will do, or' : "If it's not handy,"} reply SKIP.`,
  name: ({ facts }) =>
    facts.suburb ? "What's your name?" : "What's your name, and which suburb is the car in?",
  suburb: ({ facts, doubtsSuburb }) =>
    doubtsSuburb
      ? `We couldn't find the suburb ${asGiven(facts.suburb)}. Is that right? Reply YES, or send it again.`
      : 'Which suburb is the car in?',
  photos: ({ pictures, pictureCount }) =>
    `Please text at least ${photosOf(PHOTO_COUNT.min - pictureCount, pictureCount ? 'more ' : '')} to ${picturePlaceOf(pictures)}. Dealers want ${VIEWS}.`,
  confirm: readBack,
  whichCar,
};

/** Stands in for a read-back that the seller has already. */
export const CONFIRM_AGAIN =
  'Reply YES if the details we sent are right, or tell us what to change.';

/** After a text that did not answer. */
export const QUESTIONS_AGAIN = {
  registration: () => `${SORRY} Please send just the rego, as it is on the plate.`,
  state: () => 'Sorry, which state is it registered in: NSW, VIC, QLD, WA, SA, TAS, ACT or NT?',
  vehicle: (asked) => `${SORRY} ${vehicle(asked)}`,
  odometerKm: () => `${SORRY} Please send the odometer reading in full, as one number in km.`,
  askingPrice: () =>
    'Please send your asking price in full, as one amount in dollars. A rough figure will do.',
  condition: () =>
    'Which applies: money owing, written off, or damage or faults? Tell us in a few words, or reply NO if none does.',
  vin: () => 'Sorry, a VIN has 17 letters and digits, with no I, O or Q. Try again, or reply SKIP.',
  name: () => `${SORRY} Please send just your name.`,
  suburb: () => `${SORRY} Please send just the suburb that the car is in.`,
  photos: (asked) => `${QUESTIONS.photos(asked)} If you can't, reply SKIP.`,
  confirm: () => 'What should we change? Send the right detail, such as "95,000 km", or reply YES.',
  whichCar: (asked) => `${SORRY} ${QUESTIONS.whichCar(asked)}`,
};
