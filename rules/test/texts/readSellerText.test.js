// What holds for every text: reactions, opt-outs, the length limit, and seeded properties.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { AMOUNT, isWithin, ODOMETER_KM } from '../../src/limits.js';
import { STATE_CODES } from '../../src/states.js';
import { LONGEST_TEXT, readSellerText } from '../../src/texts/readSellerText.js';
import { loadTexts, MENU } from './labelledTexts.js';

const NOTHING = {
  facts: {},
  intent: null,
  choice: null,
  unavailableOffer: null,
  needsCar: false,
  isReaction: false,
};
const AT_THE_MENU = { question: 'offer', offers: MENU };
const SEEDED = { seed: 4, numRuns: 400 };

const samples = loadTexts(new URL('fixtures/samples.jsonl', import.meta.url)).map(
  ({ text }) => text,
);
const sampleWord = fc.constantFrom(...samples.flatMap((text) => text.split(' ')));
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.array(sampleWord, { maxLength: 6 }).map((words) => words.join(' ')),
  fc.tuple(sampleWord, fc.nat(600)).map(([word, times]) => `${word} `.repeat(times)),
);
const anyQuestion = fc.constantFrom(
  ...['registration', 'state', 'odometerKm', 'askingPrice', 'name', 'suburb', 'photos', 'offer'],
  null,
);

describe('reactions', () => {
  const quoted = 'Offer 2 is now $19,250. Reply STOP to opt out';
  for (const text of [
    `Liked “${quoted}”`,
    `Questioned "${quoted}"`,
    `Removed a like from “${quoted}”`,
    `Reacted 🔥 to “${quoted}”`,
    `\u200a\u200b👍\u200b to “\u200a${quoted}\u200a”\u200a`,
    `Removed 😂 from “${quoted}”`,
    'Loved an image',
  ]) {
    it(`reads nothing from ${text}`, () => {
      assert.deepEqual(readSellerText(text, AT_THE_MENU), { ...NOTHING, isReaction: true });
    });
  }

  it('does not take a sentence for one', () => {
    const reading = readSellerText('Loved this car. Rego ABC123', { question: 'registration' });
    assert.deepEqual(reading, { ...NOTHING, facts: { registration: 'ABC123' } });
  });
});

describe('opting out', () => {
  it('takes each word that carriers take for STOP, whatever was asked', () => {
    const keyword = fc.constantFrom('STOP', 'stopall', 'Unsubscribe', 'CANCEL', 'end', 'Quit.');
    const optsOut = (text, question) =>
      assert.deepEqual(readSellerText(text, { question }), { ...NOTHING, intent: 'stop' });
    fc.assert(fc.property(keyword, anyQuestion, optsOut), SEEDED);
  });

  it('comes before a wish to withdraw', () => {
    assert.equal(readSellerText('sold it. stop texting me', AT_THE_MENU).intent, 'stop');
  });
});

describe('any text', () => {
  it('is read up to the length limit and no further', () => {
    const read = (length) => readSellerText('2'.padEnd(length), AT_THE_MENU);
    assert.equal(read(LONGEST_TEXT).choice.offerNumber, 2);
    assert.deepEqual(read(LONGEST_TEXT + 1), NOTHING);
    assert.deepEqual(read(5_000_000), NOTHING);
  });

  it('yields only standing offers and facts that a listing can hold', () => {
    const isSound = (text, question, offers) => {
      const { facts, choice, unavailableOffer } = readSellerText(text, { question, offers });
      const standing = offers.map(({ offerNumber }) => offerNumber);
      assert.ok(!choice || standing.includes(choice.offerNumber));
      assert.ok(!standing.includes(unavailableOffer));
      assert.match(facts.registration ?? 'NONE', /^[A-Z\d]{2,9}$/);
      assert.ok(!facts.state || STATE_CODES.includes(facts.state));
      assert.ok(isWithin(facts.odometerKm ?? 0, ODOMETER_KM));
      assert.ok(isWithin(facts.askingPrice ?? AMOUNT.min, AMOUNT));
    };
    fc.assert(fc.property(anyText, anyQuestion, fc.subarray(MENU), isSound), SEEDED);
  });

  it('chooses nothing once it holds a word that is not understood', () => {
    const choice = fc.constantFrom('2', 'accept offer 1 for $18,000', 'ill take number 4 thanks');
    const spoils = (text, unknown, at) => {
      const spoilt = text.split(' ').toSpliced(at, 0, unknown).join(' ');
      assert.equal(readSellerText(spoilt, AT_THE_MENU).choice, null);
    };
    fc.assert(fc.property(choice, fc.stringMatching(/^zq[a-z]{1,6}$/), fc.nat(5), spoils), SEEDED);
  });

  it('gives the same figure however it is grouped, and none if it was not asked for', () => {
    const readsAlike = (km, separator) => {
      const text = km.toLocaleString('en-AU').replace(',', separator);
      assert.deepEqual(readSellerText(text, { question: 'odometerKm' }).facts, { odometerKm: km });
      assert.deepEqual(readSellerText(text, { question: null }), NOTHING);
    };
    const reading = fc.integer({ min: 2100, max: ODOMETER_KM.max });
    fc.assert(fc.property(reading, fc.constantFrom('', ',', ' ', '.'), readsAlike), SEEDED);
  });

  it('gives the same plate whatever its case and spacing', () => {
    const readsAlike = (letters, digits, separator) => {
      const text = `rego ${letters}${separator}${digits}`;
      const { facts } = readSellerText(text, { question: 'registration' });
      assert.equal(facts.registration, `${letters}${digits}`.toUpperCase());
    };
    const letters = fc.stringMatching(/^[bcdBCD][qzQZ][a-zA-Z]$/);
    const separator = fc.constantFrom('', ' ', '-', '.', ' - ');
    fc.assert(fc.property(letters, fc.stringMatching(/^\d{3}$/), separator, readsAlike), SEEDED);
  });
});
