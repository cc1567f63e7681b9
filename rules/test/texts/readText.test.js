// What holds for every text: our own words, consent, places, the limits, and seeded properties.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { AMOUNT, isWithin, ODOMETER_KM } from '../../src/limits.js';
import { STATE_CODES } from '../../src/states.js';
import { LONGEST_TEXT, readText } from '../../src/texts/readText.js';
import { LOCALITIES } from '../localities.js';
import { forAll } from '../property.js';
import { COROLLA, loadTexts, MENU, QUESTIONS, settingAt } from './labelledTexts.js';

const OUR_MENU = `Dealer Car Buying: offers for your 2017 Toyota Corolla (BZK418)
2) $19,250 Westgate Auto Group
1) $18,000 Bayside Motors
To accept, reply with the offer's number by Fri 8 Jan, 10:00 am VIC time. STOP to opt out.`;
const AT_THE_MENU = { question: 'offer', offers: MENU, ourTexts: [OUR_MENU] };

const sampleWord = fc.constantFrom(
  ...loadTexts('samples.jsonl').flatMap(({ text }) => text.split(' ')),
);
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.array(sampleWord, { maxLength: 12 }).map((words) => words.join(' ')),
  fc.tuple(sampleWord, fc.nat(200)).map(([word, times]) => `${word} `.repeat(times)),
);

/** Any question, with any of the earlier answers, and perhaps another car that has offers. */
const anySetting = fc
  .constantFrom(...QUESTIONS)
  .map(settingAt)
  .chain((setting) =>
    fc
      .tuple(fc.subarray(Object.entries(setting.facts)), fc.subarray(MENU))
      .map(([facts, offers]) => ({
        ...setting,
        facts: Object.fromEntries(facts),
        cars: offers.length ? [{ id: 'corolla', ...COROLLA }, ...setting.cars] : setting.cars,
        offers,
      })),
  );

describe('our own words', () => {
  for (const text of [
    'Liked “Offer 2 is now $19,250. Reply STOP to opt out”',
    `Removed a like from “${OUR_MENU}”`,
    `\u200a\u200b👍\u200b to “\u200a${OUR_MENU}\u200a”\u200a`,
    `Aimé “${OUR_MENU}”`,
    `„${OUR_MENU.slice(0, 50)}…“ gefällt mir`,
    `Đã thích “${OUR_MENU}”`,
    `喜欢“${OUR_MENU}”`,
    'Loved an image',
    OUR_MENU,
  ]) {
    it(`are nothing in ${text.slice(0, 30)}`, () => assert.ok(readText(text, AT_THE_MENU).isEmpty));
  }

  it('leave the choice that was pasted with them', () => {
    for (const text of [`${OUR_MENU}\n2`, `2 ${OUR_MENU}`, `"${OUR_MENU}" offer 2 please`]) {
      const { choice, consent } = readText(text, AT_THE_MENU);
      assert.deepEqual([choice?.offerNumber, consent], [2, null], text);
    }
  });

  it('are not a sentence that begins as a reaction does', () => {
    const { facts } = readText('Loved this car. Rego ABC123', { question: 'registration' });
    assert.deepEqual(facts, { registration: 'ABC123' });
  });
});

describe('consent', () => {
  it('takes each word that carriers take for STOP, whatever was asked', () => {
    const keyword = fc.constantFrom('STOP', 'stopall', 'Unsubscribe', 'CANCEL', 'end', 'Quit.');
    forAll(keyword, anySetting, (text, setting) => readText(text, setting).consent === 'stop');
  });

  it('is reported beside a wish to withdraw', () => {
    const { consent, withdraw } = readText('sold it. stop texting me', AT_THE_MENU);
    assert.deepEqual([consent, withdraw], ['stop', true]);
  });
});

describe('a seller with two cars', () => {
  const cars = [
    { id: 'camry', registration: 'ONE555', make: 'Toyota', model: 'Camry' },
    { id: 'hilux', registration: 'TWO666', make: 'Toyota', model: 'HiLux' },
  ];

  it('names the one to withdraw, by its plate or its model', () => {
    for (const text of ["I've sold the Camry privately. WITHDRAW ONE555", 'withdraw the camry']) {
      const { withdraw, carId, unread } = readText(text, { cars });
      assert.deepEqual([withdraw, carId, unread], [true, 'camry', []], text);
    }
    assert.equal(readText('withdraw the toyota', { cars }).carId, null);
    assert.equal(readText('two 666', { cars }).carId, 'hilux');
  });

  it("gives the second one's price even if the first has an offer of that amount", () => {
    const { choice, facts } = readText("I'll take 18000", {
      question: 'askingPrice',
      offers: MENU,
    });
    assert.deepEqual([choice, facts], [null, { askingPrice: 18000 }]);
  });
});

it('reads every locality, alone and after a name', () => {
  const misread = LOCALITIES.filter(({ name, state }) => {
    const alone = readText(name, { question: 'suburb', facts: { state, name: 'Priya' } });
    const named = readText(`Priya, ${name.toLowerCase()}`, { question: 'name', facts: { state } });
    const isRead = ({ facts, isKnownSuburb, unread }) =>
      facts.suburb === name && isKnownSuburb && !unread.length;
    return !isRead(alone) || !isRead(named) || named.facts.name !== 'Priya';
  });
  assert.deepEqual(misread, []);
});

describe('any text', () => {
  it('is read up to the length limit, and goes to staff beyond it', () => {
    const read = (length) => readText('2'.padEnd(length), AT_THE_MENU);
    assert.equal(read(LONGEST_TEXT).choice.offerNumber, 2);
    for (const { choice, unread } of [read(LONGEST_TEXT + 1), read(5_000_000)]) {
      assert.deepEqual([choice, unread], [null, ['2']]);
    }
  });

  it('yields only standing offers and facts that a listing can hold', () => {
    forAll(anyText, anySetting, (text, setting) => {
      const { facts, choice, unavailableOffer } = readText(text, setting);
      const standing = setting.offers.map(({ offerNumber }) => offerNumber);
      assert.ok(!choice || standing.includes(choice.offerNumber));
      assert.ok(!standing.includes(unavailableOffer));
      assert.match(facts.registration ?? 'NONE', /^[A-Z\d]{2,9}$/);
      assert.ok(!facts.state || STATE_CODES.includes(facts.state));
      assert.ok(isWithin(facts.odometerKm ?? 0, ODOMETER_KM));
      assert.ok(isWithin(facts.askingPrice ?? AMOUNT.min, AMOUNT));
    });
  });

  it('chooses nothing once it holds a word that is not understood', () => {
    const choice = fc.constantFrom('2', 'accept offer 1 for $18,000', 'ill take number 4 thanks');
    forAll(choice, fc.stringMatching(/^zq[a-z]{1,6}$/), fc.nat(5), (text, unknown, at) => {
      const spoilt = text.split(' ').toSpliced(at, 0, unknown).join(' ');
      const { choice: chosen, unread } = readText(spoilt, AT_THE_MENU);
      assert.deepEqual([chosen, unread.length > 0], [null, true]);
    });
  });

  it('gives the same figure however it is grouped, and none if it was not asked for', () => {
    const reading = fc.integer({ min: 2100, max: ODOMETER_KM.max });
    forAll(reading, fc.constantFrom('', ',', ' ', '.'), (km, separator) => {
      const text = km.toLocaleString('en-AU').replace(',', separator);
      assert.deepEqual(readText(text, { question: 'odometerKm' }).facts, { odometerKm: km });
      assert.deepEqual(readText(text).unread, [text]);
    });
  });

  it('gives the same plate whatever its case and spacing', () => {
    const letters = fc.stringMatching(/^[bcdBCD][qzQZ][a-zA-Z]$/);
    const separator = fc.constantFrom('', ' ', '-', '.', ' - ');
    forAll(letters, fc.stringMatching(/^\d{3}$/), separator, (start, digits, between) => {
      const { facts } = readText(`rego ${start}${between}${digits}`, { question: 'registration' });
      assert.equal(facts.registration, `${start}${digits}`.toUpperCase());
    });
  });
});
