// Sellers who know the truth about their cars, and what they text. All of it is sample data.
import { formatDollars, formatKilometres } from '@dealer-car-buying/rules/formats';
import { sampleJpeg } from '../../support/market.js';
import { sellerOf } from '../support/conversation.js';

const NAMES = ['Sam', 'Priya', 'Hope', 'Guy', 'Mei Chen', 'Van'];
const SUBURBS = ['Geelong', 'Carrum Downs', 'St Kilda', 'Ballarat', 'Glen Waverley'];
const MODELS = [
  { make: 'Toyota', model: 'Camry', bodyType: 'Sedan' },
  { make: 'Ford', model: 'Ranger', bodyType: 'Ute' },
  { make: 'Mazda', model: 'CX-5', bodyType: 'SUV' },
  { make: 'Hyundai', model: 'i30', bodyType: 'Hatch' },
];

let serial = 0;

/** No two cars share a figure, and a picture's width says which car it is of. */
function newCar(random, model) {
  serial += 1;
  const truth = {
    ...model,
    registration: `${random.text(3, [...'BCDFGHJKLPRW'])}${100 + serial}`,
    state: 'VIC',
    year: random.between(2013, 2022),
    odometerKm: 60_000 + serial * 100,
    askingPrice: 9000 + serial * 10,
    financeOwing: random.chance(0.2),
    writtenOff: false,
    vin: `6T1BF3FK40X${String(serial).padStart(6, '0')}`,
    suburb: random.oneOf(SUBURBS),
  };
  return { truth, slips: [], pictureWidth: 64 + serial, isMentioned: false };
}

export const newSeller = (market, random) => ({
  ...sellerOf(market),
  name: random.oneOf(NAMES),
  cars: random.several(random.between(1, 2), MODELS).map((model) => newCar(random, model)),
  hasStopped: false,
  seen: null,
});

/** The seller's own car that a thread's car is. One with no plate yet is the next to be told of. */
export const ownCar = ({ cars }, { facts } = { facts: {} }) =>
  cars.find(({ truth }) => truth.registration === facts.registration) ??
  cars.find(({ isMentioned }) => !isMentioned);

export const PHRASINGS = {
  registration: ({ registration }) => [registration, `rego is ${registration} vic`],
  state: () => ['VIC', 'Victoria'],
  vehicle: ({ year, make, model, bodyType }) => [
    `${year} ${make} ${model} ${bodyType}`,
    `It's a ${year} ${model} ${bodyType}`.toLowerCase(),
  ],
  odometerKm: ({ odometerKm: km }) => [`${km}`, formatKilometres(km), `about ${km}kms`],
  askingPrice: ({ askingPrice: price }) => [`${price}`, `Hoping for ${formatDollars(price)}`],
  condition: ({ financeOwing }) =>
    financeOwing ? ['Still owe money on it', 'finance owing, no damage'] : ['No', 'nope, all good'],
  vin: ({ vin }) => [vin, `vin ${vin.toLowerCase()}`, 'SKIP'],
  name: ({ suburb }, name) => [`${name}, ${suburb}`, name],
  suburb: ({ suburb }) => [suburb, `It's in ${suburb}`],
};

/** How a figure is written in a read-back, and how the seller puts it right. */
export const FIGURES = {
  odometerKm: { shown: formatKilometres, corrected: (km) => `no, it has done ${km}km` },
  askingPrice: { shown: formatDollars, corrected: (price) => `the price should be $${price}` },
};

/** The seller goes by the text that they were sent, never by what the server holds. */
export function answerReadBack({ seen }, { truth }) {
  const readBack = seen.messages.findLast(({ body }) => body.includes('Please check:'))?.body ?? '';
  const wrong = Object.entries(FIGURES).find(
    ([name, { shown }]) => !readBack.includes(shown(truth[name])),
  );
  return wrong ? wrong[1].corrected(truth[wrong[0]]) : 'YES';
}

export const picturesOf = async ({ pictureWidth }, count) =>
  Array(count).fill(await sampleJpeg({ width: pictureWidth }));
