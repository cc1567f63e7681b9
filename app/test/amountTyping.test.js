// The amount field's separators never change what was typed.
import { parseDollars } from '@dealer-car-buying/rules/typed';
import * as fc from 'fast-check';
import { editAmount, showAmount } from '../src/utils/amountTyping';

const SEEDED = { seed: 5, numRuns: 500 };

const paste = (text) => editAmount('', text);
const typeKeys = (keys) =>
  [...keys].reduce((typed, key) => editAmount(typed, showAmount(typed) + key), '');
const backspace = (typed) => editAmount(typed, showAmount(typed).slice(0, -1));

test.each([
  ['18,500', 18_500],
  ['$18 500', 18_500],
  ['18500.00', 18_500],
  ['1,250,000', 1_250_000],
  ['18,50', null],
  ['1850,0', null],
  ['18.500', null],
  ['18500.50', null],
  ['-18500', null],
])('%s gives %s, pasted or typed key by key', (text, amount) => {
  expect(parseDollars(paste(text))).toBe(amount);
  expect(parseDollars(typeKeys(text))).toBe(amount);
});

test('separators are added and moved as digits come and go', () => {
  expect(showAmount(typeKeys('1250000'))).toBe('1,250,000');
  expect(showAmount(typeKeys('18500.0'))).toBe('18,500.0');
  expect(showAmount(backspace('18500'))).toBe('1,850');
  expect(showAmount(editAmount('18500', '18500'))).toBe('1,500');
  expect(showAmount(editAmount('18500', '178,500'))).toBe('178,500');
});

test('any keys are kept exactly, and backspace takes back the last of them', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789,. '), minLength: 1 }), (keys) => {
      expect(typeKeys(keys)).toBe(keys);
      expect(backspace(keys)).toBe(keys.slice(0, -1));
    }),
    SEEDED,
  );
});
