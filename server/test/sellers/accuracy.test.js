// Plays 200 whole conversations, put together by seed from phrasings.txt. A seller who is asked again
// answers plainly, and checks the read-back against the truth. ACCURACY_SEED gives 200 others.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { STATES } from '@dealer-car-buying/rules/states';
import { createRandom } from '../../../bench/data/random.js';
import { startTestServer } from '../support/testServer.js';
import { sellerOf } from './support/conversation.js';

const SEED = Number(process.env.ACCURACY_SEED ?? 2027);
const CONVERSATIONS = 200;
const MOST_TURNS = 24;

const PHRASINGS = Object.fromEntries(
  readFileSync(new URL('fixtures/phrasings.txt', import.meta.url), 'utf8')
    .split('\n\n[')
    .slice(1)
    .map((section) => section.trimEnd().split('\n'))
    .map(([heading, ...lines]) => [heading.slice(0, -1), lines]),
);

const listOf = (text) => text.split(', ');
const NAMES = listOf(
  'Sam, Priya Nair, Hope, Guy, Mei Chen, Van Nguyen, Dave, Karen Smith, Mohammed, Jo, Bill, Siobhan, Luca Rossi, April',
);
const MODELS = listOf(
  'Toyota/Corolla/Hatch, Toyota/Camry/Sedan, Toyota/RAV4/SUV, Ford/Ranger/Ute, Mazda/CX-5/SUV, Hyundai/i30/Hatch, Holden/Commodore/Wagon, Kia/Cerato/Sedan, Mitsubishi/Triton/Ute, Subaru/Forester/SUV, Volkswagen/Golf/Hatch, Nissan/X-Trail/SUV, Honda/Jazz/Hatch, Kia/Carnival/People Mover',
).map((row) => row.split('/'));
/** Each state's shape of plate, and some of its suburbs. */
const PLACES = {
  VIC: ['9AA9AA', 'Geelong, Carrum Downs, St Kilda, Sunshine, Point Cook, Sale'],
  NSW: ['AAA99A', 'Broken Hill, Orange, Parramatta, Dee Why, Wagga Wagga, Manly'],
  QLD: ['999AAA', 'Toowoomba, Mount Isa, Surfers Paradise, Ipswich'],
  WA: ['1AAA999', 'Fremantle, Joondalup, Success'],
  SA: ['S999AAA', 'Glenelg, Mount Gambier, Elizabeth'],
};

function truthOf(random) {
  const state = random.oneOf(Object.keys(PLACES));
  const [make, model, bodyType] = random.oneOf(MODELS);
  const fill = (mark) =>
    random.text(1, [...(mark === 'A' ? 'BCDEFGHJKLMNPRSTVWXYZ' : '0123456789')]);
  return {
    registration: PLACES[state][0].replace(/[A9]/g, fill),
    ...{ state, make, model, bodyType },
    year: random.between(2012, 2020),
    odometerKm: random.between(25, 240) * 1000,
    askingPrice: random.between(4, 45) * 1000,
    financeOwing: random.chance(0.15),
    writtenOff: false,
    vin: `JTN${random.text(8, [...'ABCDEFGH0123456789'])}${random.between(100_000, 999_999)}`,
    name: random.oneOf(NAMES),
    suburb: random.oneOf(listOf(PLACES[state][1])),
  };
}

function wordsOf(truth) {
  const { registration: rego, odometerKm: km, askingPrice: price, vin } = truth;
  return {
    ...{ ...truth, rego, km, price, body: truth.bodyType.toLowerCase() },
    spacedRego: `${rego.slice(0, 3)} ${rego.slice(3)}`,
    spacedVin: `${vin.slice(0, 9)} ${vin.slice(9)}`,
    stateName: STATES[truth.state].name,
    shortYear: truth.year % 100,
    ...{
      kmK: km / 1000,
      kmCommas: formatNumber(km),
      kmSpaced: `${km / 1000} 000`,
      wrongKm: km + 3000,
    },
    ...{ priceK: price / 1000, priceCommas: formatNumber(price), wrongPrice: price - 1000 },
  };
}

const PLAIN = {
  registration: 'Rego {rego}',
  state: 'It is registered in {state}',
  vehicle: '{year} {make} {model} {body}',
  odometerKm: '{km} km',
  askingPrice: 'Asking ${price}',
  condition: 'No money owing, never written off',
  conditionWithFinance: 'Money owing, never written off',
  vin: 'VIN {vin}',
  name: 'My name is {name}',
  suburb: 'The car is in {suburb}',
  photos: '',
  confirm: 'YES',
  whichCar: 'Correction',
};

/** What a right read-back says, by the question that puts it right. */
const READ_BACK = {
  registration: 'rego {rego},',
  state: 'registered in {state}',
  vehicle: '{year} {make} {model} {body}',
  odometerKm: '{kmCommas} km',
  askingPrice: 'asking ${priceCommas}',
  condition: '\nno money owing, never written off',
  conditionWithFinance: '\nmoney owing, never written off',
  name: 'name {name},',
  suburb: 'car in {suburb}\n',
};

async function play(market, random) {
  const truth = truthOf(random);
  const words = wordsOf(truth);
  const isLowerCase = random.chance(0.25);
  const filled = (phrasing) => phrasing.replace(/\{(\w+)\}/g, (_, name) => words[name]);
  const otherCondition = truth.financeOwing ? 'condition' : 'conditionWithFinance';
  const faultIn = (readBack) =>
    Object.keys(READ_BACK).find(
      (key) =>
        key !== otherCondition &&
        !readBack.toLowerCase().includes(filled(READ_BACK[key]).toLowerCase()),
    );

  const seller = sellerOf(market);
  const answered = new Set();
  const result = { truth, textCount: 0 };
  let thread = { question: 'opening', messages: [] };
  for (let turn = 0; thread.question && !thread.questionsHeld && turn < MOST_TURNS; turn += 1) {
    const topic = thread.question === otherCondition ? 'conditionWithFinance' : thread.question;
    const readBack =
      topic === 'confirm' &&
      thread.messages.findLast(({ body }) => body.includes('Please check:')).body;
    const fault = readBack && faultIn(readBack);
    if (readBack) result.atReadBack ??= { hasTask: thread.tasks.length > 0 };
    const isFirstTry = PHRASINGS[topic] && !answered.has(topic);
    const phrasing = fault
      ? `No. ${PLAIN[fault]}`
      : isFirstTry
        ? random.oneOf(PHRASINGS[topic])
        : PLAIN[topic];
    answered.add(topic);
    for (const text of filled(phrasing).split(' → ')) {
      market.clock.advance(MINUTE);
      const body = isLowerCase ? text.toLowerCase() : text;
      await (topic === 'photos' ? seller.show(3, body) : market.text(seller.phone, body));
      result.textCount += 1;
    }
    thread = await seller.thread();
  }
  return { ...result, thread };
}

const isReady = ({ thread }) => thread.cars.some(({ stage }) => stage === 'ready');

function hasWrongFact({ truth, thread: { facts } }) {
  const isRight = (name) => String(facts[name]).toLowerCase() === String(truth[name]).toLowerCase();
  return !Object.keys(truth).every((name) => isRight(name) || (name === 'vin' && !facts.vin));
}

it(`gets whole conversations to a right, ready car (seed ${SEED})`, async (t) => {
  const market = await startTestServer();
  t.after(market.stop);
  const random = createRandom(SEED);
  const results = [];
  while (results.length < CONVERSATIONS) results.push(await play(market, random));

  const reached = results.filter(({ atReadBack }) => atReadBack);
  const withNoTask = reached.filter(({ atReadBack }) => !atReadBack.hasTask);
  const counts = results.map(({ textCount }) => textCount).sort((a, b) => a - b);
  t.diagnostic(
    `${reached.length} reached the read-back, ${withNoTask.length} with no task; ` +
      `${results.filter(isReady).length} ready; median ${counts[CONVERSATIONS / 2]} texts`,
  );
  for (const note of new Set(
    results.flatMap(({ thread }) => thread.tasks.map((task) => task.note)),
  )) {
    if (note) t.diagnostic(`left to staff: ${note}`);
  }
  const textsOf = ({ thread }) => thread.messages.map(({ body }) => body);
  assert.deepEqual(results.filter(isReady).filter(hasWrongFact).map(textsOf), []);
  assert.deepEqual(
    results.filter(({ thread }) => thread.optedOut || thread.paused).map(textsOf),
    [],
  );
  assert.ok(reached.length >= 0.9 * CONVERSATIONS);
});
