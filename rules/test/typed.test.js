// Numbers, codes and days as people type them.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { AMOUNT, ODOMETER_KM } from '../src/limits.js';
import {
  parseDay,
  parseDollars,
  parseKilometres,
  parseWholeNumber,
  tidyCode,
  tidyLine,
} from '../src/typed.js';
import { anyCaseOf, anyText, forAll } from './property.js';

const separator = fc.constantFrom('', ',', ' ', '\u00a0', '\u202f');
const grouped = (number, mark) => number.toLocaleString('en-US').replaceAll(',', mark);

describe('typed numbers', () => {
  it('reads the usual spellings of $18,500, and refuses a slip', () => {
    assert.deepEqual(['18,500', '$18 500', '18500.00', '18,50'].map(parseDollars), [
      18_500,
      18_500,
      18_500,
      null,
    ]);
  });

  it('reads any amount with any sign, separator and zero cents', () => {
    const sign = fc.constantFrom('', '$', '$ ', ' $', 'A$', 'AUD ', 'aud $');
    const cents = fc.constantFrom('', '.00', '.0', ' ', ' AUD');
    forAll(fc.integer(AMOUNT), sign, separator, cents, (amount, before, mark, after) => {
      assert.equal(parseDollars(before + grouped(amount, mark) + after), amount);
    });
  });

  it('reads any distance with any unit', () => {
    const unit = fc.constantFrom('', 'km', ' km', ' KM', ' kms', 'klms', ' kilometres', ' km.');
    forAll(fc.integer(ODOMETER_KM), separator, unit, (distance, mark, after) => {
      assert.equal(parseKilometres(grouped(distance, mark) + after), distance);
    });
  });

  it('takes k as thousands, unless the thousands are already there', () => {
    forAll(fc.integer({ min: 5, max: 9999 }), (hundreds) => {
      assert.equal(parseDollars(`$${hundreds / 10}k`), hundreds * 100);
    });
    for (const typed of ['85k', '85k km', '85000k', '85,000 ks'])
      assert.equal(parseKilometres(typed), 85_000, typed);
    assert.equal(parseDollars('18500k'), null);
  });

  it('never guesses at cents, a misplaced comma or other notations', () => {
    forAll(fc.integer(AMOUNT), fc.integer({ min: 1, max: 99 }), (amount, cents) => {
      assert.equal(parseDollars(`${amount}.${cents}`), null);
      assert.equal(parseDollars(`${amount},${cents}`), null);
    });
    for (const typed of ['18.500', '1,8500', '-500', '1e4', '0x500', '18-19k', '', '$', '85 miles'])
      assert.deepEqual([parseDollars(typed), parseKilometres(typed)], [null, null], typed);
  });

  it('gives a whole number or null for anything', () => {
    forAll(fc.oneof(anyText, fc.stringMatching(/^[\d,. k]{1,12}$/)), (typed) => {
      const value = parseWholeNumber(typed);
      assert.ok(value === null || (Number.isInteger(value) && value >= 0));
    });
  });
});

describe('typed lines and codes', () => {
  it('leaves no control character or spare space, and is then stable', () => {
    forAll(anyText, (typed) => {
      const line = tidyLine(typed);
      assert.doesNotMatch(line, /\p{Cc}|^ | $| {2}/u);
      assert.equal(tidyLine(line), line);
    });
  });

  it('reads a code in any case with any marks between, and never swaps O and 0', () => {
    const mark = fc.constantFrom('', ' ', '-', '.', '·', '–', '\u200b');
    forAll(anyCaseOf('O0ABC123'), mark, (typed, between) => {
      assert.equal(tidyCode([...typed].join(between)), 'O0ABC123');
    });
  });

  it('drops the invisible marks that a pasted number brings', () => {
    assert.equal(tidyLine('\u202a0491\u00a0570\u00a0006\u202c'), '0491 570 006');
  });
});

describe('typed days', () => {
  const range = { min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true };

  it('reads any day, day first or in ISO form', () => {
    forAll(fc.date(range), fc.constantFrom('/', '-', '.', ' '), (date, mark) => {
      const iso = date.toISOString().slice(0, 10);
      const [year, month, day] = iso.split('-');
      const name = date.toLocaleString('en-US', { month: 'long', timeZone: 'UTC' });
      const spellings = [
        [day, month, year],
        [Number(day), Number(month), year.slice(2)],
        [day, name, year],
        [Number(day), name.slice(0, 3).toUpperCase(), year],
      ];
      for (const typed of [iso, ...spellings.map((parts) => parts.join(mark))])
        assert.equal(parseDay(typed), iso, typed);
    });
  });

  it('never rolls a day that does not exist into another', () => {
    const part = fc.integer({ min: 0, max: 99 });
    forAll(part, fc.integer({ min: 0, max: 14 }), (day, month) => {
      const length = [0, 31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month] ?? 0;
      assert.equal(parseDay(`${day}/${month}/2027`) !== null, day >= 1 && day <= length);
    });
    for (const typed of ['3/2027', '14/3', '14 Smarch 2027', '14/3/202', '1/1/0027', 'soon'])
      assert.equal(parseDay(typed), null, typed);
  });
});
