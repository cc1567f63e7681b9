// Choosing an offer: withdrawn offers, several cars, and replies that came unasked.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readText } from '../../src/texts/readText.js';
import { COROLLA, MENU } from './labelledTexts.js';

const MAZDA = { registration: '1QZ4KD', year: 2019, make: 'Mazda', model: '3' };
const HILUX = { registration: '731KXD', year: 2015, make: 'Toyota', model: 'HiLux SR5' };

const offerOn = (listingId, car, offerNumber, amount) => ({
  listingId,
  car,
  offerNumber,
  amounts: [amount],
  dealershipName: 'Bayside Motors',
});

/** What a text does about the offers, in a word or two. */
function outcomeOf(text, context) {
  const reading = readText(text, { question: 'offer', offers: MENU, ...context });
  if (reading.choice) return `${reading.choice.listingId} ${reading.choice.offerNumber}`;
  if (reading.unavailableOffer) return `no offer ${reading.unavailableOffer}`;
  return reading.needsCar ? 'which car' : 'nothing';
}

function check(title, context, cases) {
  describe(title, () => {
    for (const [text, outcome] of Object.entries(cases)) {
      it(`${text} → ${outcome}`, () => assert.equal(outcomeOf(text, context), outcome));
    }
  });
}

check(
  'one car',
  {},
  {
    3: 'no offer 3',
    'accept offer 12 please': 'no offer 12',
    'is 3 gone?': 'nothing',
    19250: 'nothing',
    'accept $19,250': 'corolla 2',
    'accept 2 for $18,600': 'corolla 2',
    'accept 2 for $18,000': 'nothing',
    "offer 4 from Kev's Cars": 'corolla 4',
    'offer 4 from Bayside': 'nothing',
    '2 for the corolla': 'corolla 2',
    '2 for the hilux': 'nothing',
  },
);

check(
  'two offers of the same amount',
  { offers: [1, 2].map((number) => offerOn('corolla', COROLLA, number, 18000)) },
  { 'accept 18000': 'nothing', 'accept 2 at 18000': 'corolla 2' },
);

check(
  'names that hold numbers',
  {
    offers: [
      { ...offerOn('old', { ...MAZDA, year: 2000 }, 1, 1500), dealershipName: 'Two Wells Motors' },
      offerOn('old', { ...MAZDA, year: 2000 }, 2, 1200),
    ],
  },
  {
    'accept two': 'old 2',
    'accept Two Wells Motors': 'old 1',
    '1 for 2000': 'nothing',
    '1 for the 2000 Mazda': 'old 1',
  },
);

check(
  'three open cars',
  {
    carCount: 3,
    offers: [
      ...MENU,
      offerOn('mazda', MAZDA, 1, 21000),
      offerOn('mazda', MAZDA, 3, 18000),
      offerOn('hilux', HILUX, 1, 18000),
    ],
  },
  {
    1: 'which car',
    2: 'which car',
    '1 toyota': 'which car',
    '2 toyota': 'which car',
    '1 for $18,000': 'which car',
    '1 Bayside Motors': 'which car',
    '1 corolla': 'corolla 1',
    '1 bzk 418': 'corolla 1',
    '1 1QZ4KD': 'mazda 1',
    '1QZ 4KD offer 3': 'mazda 3',
    'Hilux: 1 please': 'hilux 1',
    'offer 1 for the mazda 3': 'mazda 1',
    'mazda 3': 'nothing',
    '1 $21,000': 'mazda 1',
    '2 hilux': 'no offer 2',
    '1 corolla hilux': 'nothing',
  },
);

check(
  'a relisted car',
  { carCount: 2, otherCars: [COROLLA] },
  { 1: 'which car', '1 BZK418': 'which car', '1 corolla $18,000': 'corolla 1' },
);

check(
  'an earlier car whose listing has ended',
  { carCount: 2, otherCars: [HILUX] },
  { '1 toyota': 'which car', '1 corolla': 'corolla 1', '1 hilux': 'no offer 1' },
);

check(
  'a text sent before the menu',
  { question: null },
  { 2: 'nothing', '2 please': 'nothing', 'accept offer 2': 'corolla 2' },
);

check('no menu was sent', { question: 'odometerKm', offers: [] }, { 'offer 2': 'nothing' });
