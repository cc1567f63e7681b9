// Editing a grouped figure moves its commas, and never its digits.
import { formatKilometres, formatNumber } from '@dealer-car-buying/rules/formats';
import * as fc from 'fast-check';
import { caretAfterRegrouping, regroup } from '../src/utils/regrouping';

const SEEDED = { seed: 5, numRuns: 500 };
const digitsOf = (text) => text.replace(/\D/g, '');

test('a digit typed anywhere in a figure is regrouped, with the caret after it', () => {
  const figure = fc.integer({ min: 1000, max: 999_999 });
  const property = fc.property(
    figure,
    fc.nat(),
    fc.integer({ min: 1, max: 9 }),
    (km, roll, digit) => {
      const before = formatKilometres(km);
      const at = roll % (formatNumber(km).length + 1);
      const typed = before.slice(0, at) + digit + before.slice(at);
      const after = regroup(before, typed);
      expect(after).toBe(formatKilometres(digitsOf(typed)));
      const caret = caretAfterRegrouping(typed, at + 1, after);
      expect(digitsOf(after.slice(0, caret))).toBe(digitsOf(typed.slice(0, at + 1)));
    },
  );
  fc.assert(property, SEEDED);
});

test.each([
  ['$21,000', '$21,00', '$2,100'],
  ['8,500 km', ',500 km', '500 km'],
  ['18,5', '18,50', '18,50'],
  ['$21,000', '18,50', '18,50'],
  ['1,000', '1,000,', '1,000,'],
])('%s edited into %s reads %s', (before, typed, after) => {
  expect(regroup(before, typed)).toBe(after);
});
