// Keeps the thousands commas right while one digit is added to, or taken from, a grouped number.
import { formatNumber } from '@dealer-car-buying/rules/formats';

const WELL_GROUPED = /^\$?[1-9]\d{0,2}(?:,\d{3})+(?: ?km)?$/;
const NUMBER = /\d[\d,]*|,[\d,]+/;

const digitsOf = (text) => text.replace(/\D/g, '');

const lacksOneDigitOf = (longer, shorter) =>
  [...longer].some(
    (mark, at) => /\d/.test(mark) && longer.slice(0, at) + longer.slice(at + 1) === shorter,
  );

/** `after` is what an edit made of `before`. Commas that were typed from scratch are left alone. */
export function regroup(before, after) {
  const isOneDigit = lacksOneDigitOf(before, after) || lacksOneDigitOf(after, before);
  if (!WELL_GROUPED.test(before) || !isOneDigit) return after;
  // Leading zeros get no commas, so that a new first digit can be typed in front of them.
  return after.replace(NUMBER, (number) =>
    digitsOf(number).startsWith('0') ? digitsOf(number) : formatNumber(digitsOf(number)),
  );
}

/** Where the caret goes in `regrouped`, if it was at `caret` in `typed`: after the same digit. */
export function caretAfterRegrouping(typed, caret, regrouped) {
  const keptCount = typed.slice(0, caret).replaceAll(',', '').length;
  let position = 0;
  while (regrouped.slice(0, position).replaceAll(',', '').length < keptCount) position += 1;
  return position;
}
