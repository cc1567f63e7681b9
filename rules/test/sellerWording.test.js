// Whatever names go into them, sellers' texts stay GSM-7 and short, and the menu stays true.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { toGsm } from '../src/gsm.js';
import { AMOUNT } from '../src/limits.js';
import { FULL_LIST_PARTS, MENU_PARTS, menuTexts } from '../src/offerMenu.js';
import { QUESTIONS, QUESTIONS_AGAIN, noted, nudge } from '../src/questionWording.js';
import {
  ANSWERS,
  MAX_SELLER_COST_LENGTH,
  NEWS,
  REPLIES,
  SAVED_REPLIES,
} from '../src/sellerWording.js';
import { STATE_CODES } from '../src/states.js';
import { anyText } from './property.js';

// Fewer runs than elsewhere, since the calculator takes milliseconds over each text.
const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 60 });

const CAR = {
  registration: 'ABC123',
  state: 'VIC',
  year: 2019,
  make: 'Toyota',
  model: 'Camry',
  closesAt: Date.parse('2027-04-05T00:00:00Z'),
  quoteCount: 1,
  choiceOfferNumber: 2,
};
const FACTS = {
  registration: 'ABC123',
  state: 'VIC',
  odometerKm: 85_000,
  askingPrice: 21_000,
  suburb: 'Geelong',
};
const ASKED = {
  facts: FACTS,
  pictureCount: 0,
  pictures: { way: 'here' },
  bodyTypes: [],
  otherCar: { registration: 'XYZ789' },
};
const DEAL = {
  offerNumber: 2,
  amount: 18_500,
  dealershipName: 'Sample Motors',
  dealershipLicenceNumber: 'LMCT 1001',
  dealershipPhone: '+61491570110',
};

const anyName = fc.oneof(anyText, fc.string({ size: 'max', maxLength: 80 }), fc.constant('ﷺ㎒™'));
const anyAmount = fc.integer(AMOUNT);
const anyCar = fc
  .record({ state: fc.constantFrom(...STATE_CODES), make: anyName, model: anyName })
  .map((car) => ({ ...CAR, ...car }));
const anyOffers = fc
  .array(fc.record({ amount: anyAmount, dealershipName: anyName }), {
    minLength: 1,
    maxLength: 45,
    size: 'max',
  })
  .map((offers) => offers.map((offer, index) => ({ ...offer, offerNumber: index + 1 })));

function assertFits(body, mostParts) {
  const { encodingName, segmentsCount } = new SegmentedMessage(body);
  assert.equal(encodingName, 'GSM-7', body);
  assert.ok(segmentsCount <= mostParts, `${segmentsCount} parts: ${body}`);
}

function everyText(operator, car, deal) {
  const {
    chosen,
    whichCar,
    unavailable,
    notYetSent,
    notice,
    help,
    dropped,
    withdrawing,
    withdrawWhich,
    ...plainReplies
  } = REPLIES;
  const { choiceWithdrawn, offerGone, accepted, ...news } = NEWS;
  const about = { name: operator, contact: deal.dealershipName };
  return [
    ...Object.values(plainReplies).map((wording) => wording(operator)),
    ...Object.values(news).map((wording) => wording(car, deal)),
    ...Object.values(ANSWERS).map((wording) => wording({ ...ASKED, operator: about })),
    ...[notice, help].map((wording) => wording(about)),
    ...[dropped, withdrawing, nudge].map((wording) => wording(car)),
    withdrawWhich(['ABC123', 'XYZ789']),
    QUESTIONS.confirm({
      ...ASKED,
      facts: { ...car, ...FACTS, conditionNote: deal.dealershipName },
    }),
    news.withdrawn({ ...car, withdrawnToCorrect: 1 }, deal),
    chosen(car, deal),
    noted({ ...FACTS, name: deal.dealershipName }),
    REPLIES.unclearChoice(false),
    whichCar([]),
    whichCar(['ABC123', 'XYZ789']),
    unavailable(3),
    notYetSent(3),
    choiceWithdrawn(car, 3),
    offerGone(car, 3),
    news.reminder({ ...car, quoteCount: 0 }),
    menuTexts({ operator, listing: car, offers: [] })[0].body,
  ];
}

describe('wording', () => {
  it('asks each question, and gives each saved reply, in one part', () => {
    const { confirm, ...questions } = QUESTIONS;
    const asked = [questions, QUESTIONS_AGAIN].flatMap(Object.values).map((ask) => ask(ASKED));
    for (const body of [...asked, ...SAVED_REPLIES.map((saved) => saved.body)]) assertFits(body, 1);
  });

  it('opens in two parts, however long the settings are', () => {
    const words = (maxLength) => fc.string({ minLength: 1, maxLength, size: 'max' });
    forAll(words(40), words(200), words(MAX_SELLER_COST_LENGTH), (name, contact, cost) =>
      assertFits(REPLIES.notice({ name, contact, cost }), 2),
    );
    assertFits(
      REPLIES.notice({
        name: 'n'.repeat(40),
        contact: 'c'.repeat(200),
        cost: 'c'.repeat(MAX_SELLER_COST_LENGTH),
      }),
      2,
    );
  });

  it('confirms a sale, with what happens next, in three parts', () => {
    assertFits(NEWS.accepted(CAR, DEAL), 3);
  });

  it('says everything else in two parts, with nothing left unfilled', () => {
    for (const body of everyText('Dealer Car Buying', CAR, DEAL)) {
      assertFits(body, 2);
      assert.doesNotMatch(body, /undefined|null|NaN|object/);
    }
  });

  it('stays GSM-7 whatever the names', () => {
    forAll(anyName, anyCar, anyName, (operator, car, name) => {
      const deal = { ...DEAL, dealershipName: name, dealershipLicenceNumber: name };
      everyText(operator, car, deal).forEach((body) => assertFits(body, 5));
    });
  });

  it('writes a name with the nearest letters that a phone can show', () => {
    assert.equal(toGsm('Škoda Citroën Café'), 'Skoda Citroen Café');
    assert.equal(toGsm('O’Brien’s – “Best”™ 🚗 Łódź'), `O'Brien's - "Best" Lodz`);
    assert.equal(toGsm('Sample\n9) $99,000'), 'Sample 9) $99,000');
  });

  it("gives the closing time in the car's own zone", () => {
    assert.match(NEWS.live({ ...CAR, state: 'NSW' }), /Mon 5 Apr, 10:00 am NSW time/);
    assert.match(NEWS.live({ ...CAR, state: 'WA' }), /Mon 5 Apr, 8:00 am WA time/);
  });
});

describe('the menu', () => {
  const linesOf = (body) =>
    [...body.matchAll(/^(\d+)\) \$([\d,]+) \S/gm)].map(([, number, amount]) => [
      Number(number),
      Number(amount.replaceAll(',', '')),
    ]);
  const pairsOf = (offers) => offers.map(({ offerNumber, amount }) => [offerNumber, amount]);
  const ranked = (offers) => pairsOf(offers).sort((a, b) => b[1] - a[1]);

  it('fits a few parts, leads with the best offers and says how many more there are', () => {
    forAll(anyName, anyCar, anyOffers, fc.boolean(), (operator, listing, offers, hasOtherCars) => {
      const [text, another] = menuTexts({ operator, listing, offers, hasOtherCars });
      const lines = linesOf(text.body);
      assert.equal(another, undefined);
      assertFits(text.body, MENU_PARTS);
      assert.ok(lines.length > 0);
      assert.deepEqual(lines, ranked(offers).slice(0, lines.length));
      assert.deepEqual(lines, pairsOf(text.offers));
      const more = /^Reply OFFERS to see (\d+) more/m.exec(text.body)?.[1] ?? 0;
      assert.equal(lines.length + Number(more), offers.length);
    });
  });

  it('lists every offer once in the full list', () => {
    forAll(anyCar, anyOffers, (listing, offers) => {
      const texts = menuTexts({ operator: 'Sample', listing, offers, isFullList: true });
      texts.forEach(({ body }) => assertFits(body, FULL_LIST_PARTS));
      assert.deepEqual(
        texts.flatMap(({ body }) => linesOf(body)),
        ranked(offers),
      );
    });
  });
});

it("gives a seller the dealership's stored phone only if it can be dialled", () => {
  const textWith = (dealershipPhone) => NEWS.accepted(CAR, { ...DEAL, dealershipPhone });
  assert.match(textWith('(03) 5550 1234'), /LMCT 1001, phone \(03\) 5550 1234\)/);
  assert.equal(textWith('call reception'), textWith(null));
});
