// Plays the sellers of a file such as fixtures/sellers.txt, which explains its own layout. A seller
// who is asked again answers plainly, and puts right the first wrong fact of each read-back.
import { readFileSync } from 'node:fs';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { spellingKey } from '@dealer-car-buying/rules/typed';
import { SAMPLE_VIN, sellerOf } from './conversation.js';

const MOST_TURNS = 24;
// prettier-ignore
const COLUMNS = ['opening', 'registration', 'vehicle', 'odometerKm', 'askingPrice', 'condition', 'vin', 'name', 'photos', 'confirm'];

function carOf(truthLine, textsLine) {
  const [registration, state, year, make, model, bodyType, km, price, marks, name, suburb] =
    truthLine.replace('+', '').split(',');
  const texts = textsLine.replaceAll('{V}', SAMPLE_VIN).split('|');
  return {
    truth: {
      ...{ registration, state, year, make, model, bodyType, odometerKm: km, askingPrice: price },
      ...{ financeOwing: marks.includes('F'), writtenOff: marks.includes('W'), name, suburb },
    },
    attempts: Object.fromEntries(
      COLUMNS.map((column, at) => [column, texts[at] ? texts[at].split('//') : []]),
    ),
  };
}

/** Each seller as a list of their cars. */
export function readSellers(file) {
  const lines = readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));
  const sellers = [];
  for (let at = 0; at < lines.length; at += 2) {
    if (!lines[at].startsWith('+')) sellers.push([]);
    sellers.at(-1).push(carOf(lines[at], lines[at + 1]));
  }
  return sellers;
}

const conditionOf = ({ financeOwing, writtenOff }) =>
  `${financeOwing ? 'there is' : 'no'} money owing, ${writtenOff ? 'it was' : 'never'} written off`;

const plainAnswers = (truth) => ({
  ...truth,
  registration: `${truth.registration} ${truth.state}`,
  vehicle: `${truth.year} ${truth.make} ${truth.model} ${truth.bodyType}`,
  condition: conditionOf(truth),
  vin: 'skip',
  name: `${truth.name}, ${truth.suburb}`,
  photos: '',
  confirm: 'yes',
});

const corrections = (truth) => ({
  registration: `the rego is ${truth.registration}`,
  state: `it's registered in ${truth.state}`,
  year: `it's a ${truth.year}`,
  make: `it's a ${truth.make} ${truth.model}`,
  model: `it's a ${truth.make} ${truth.model}`,
  bodyType: `it's a ${truth.bodyType}`,
  odometerKm: `it's done ${truth.odometerKm} km`,
  askingPrice: `the price is $${truth.askingPrice}`,
  financeOwing: conditionOf(truth),
  writtenOff: conditionOf(truth),
  name: `my name is ${truth.name}`,
  suburb: `the suburb is ${truth.suburb}`,
});

export const wrongFactsOf = (facts, truth) =>
  Object.keys(truth).filter(
    (name) => spellingKey(`${facts[name]}`) !== spellingKey(`${truth[name]}`),
  );

async function sellCar(market, seller, { truth, attempts }, carIndex) {
  const result = { truth, textCount: 0, wasSilenced: false, firstWrong: null };
  const left = structuredClone(attempts);
  let thread = { question: 'opening' };
  for (let turn = 0; thread.question && !thread.questionsHeld && turn < MOST_TURNS; turn += 1) {
    const { question, facts } = thread;
    const wrong = question === 'confirm' ? wrongFactsOf(facts, truth) : [];
    if (question === 'confirm') result.firstWrong ??= wrong.map((name) => [name, facts[name]]);
    // The answer to "is that right?" about a suburb that is not in the table.
    const isSuburbChecked = /is that right/i.test(thread.messages?.at(-1).body);
    const column = { state: 'registration', suburb: 'name' }[question] ?? question;
    const texts = wrong.length
      ? `No, ${corrections(truth)[wrong[0]]}`
      : question === 'whichCar'
        ? ['correction', 'another car'][carIndex]
        : isSuburbChecked && thread.messages.at(-1).body.includes(truth.suburb)
          ? 'yes'
          : (left[column].shift() ?? plainAnswers(truth)[question]);
    for (const text of texts.split(' >> ')) {
      market.clock.advance(MINUTE);
      await (question === 'photos' ? seller.show(3, text) : market.text(seller.phone, text));
      thread = await seller.thread();
      result.wasSilenced ||= thread.optedOut || thread.paused;
      result.textCount += 1;
    }
  }
  return { ...result, thread, car: thread.cars[carIndex] };
}

/** One result for each of the seller's cars. */
export async function playSeller(market, cars) {
  const seller = sellerOf(market);
  const results = [];
  for (const [at, car] of cars.entries()) results.push(await sellCar(market, seller, car, at));
  return results;
}
