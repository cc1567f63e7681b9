// Text that dealers see must hold no phone number, yet notes are full of other digits.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { holdsPhoneNumber } from '../src/typed.js';
import { forAll } from './property.js';

const between = (min, max) => fc.integer({ min, max });
const digits = (count) => fc.stringMatching(new RegExp(`^[0-9]{${count}}$`));
const padded = (number) => String(number).padStart(2, '0');

/** Writes digits over the #s of a pattern. */
function fill(pattern, number) {
  const remaining = [...number];
  return pattern.replace(/#/g, () => remaining.shift());
}

// prettier-ignore
const PHONE_PATTERNS = [
  '0#########', '0### ### ###', '0###-###-###', '0###.###.###', '0###,###,###', '0###/###/###',
  '0### – ### – ###', '0### ######', '0# #### ####', '(0#) #### ####', '(0#)####-####',
  '0### ## ## ##', '0#.##.##.##.##', '0#-##-##-##-##', '0 # # # # # # # # #', '0###\n###\n###',
  '+61#########', '+61 ### ### ###', '61#########', '+61 # #### ####', '+61 (0)### ### ###',
  '0011 61 ### ### ###', 'O### ### ###',
];

const year = between(1990, 2029);
const [day, month] = [between(1, 28), between(1, 12)];
const withCommas = (min, max) => between(min, max).map((value) => value.toLocaleString('en-US'));
const phrase = (write, ...parts) => fc.tuple(...parts).map((values) => write(...values));
const date = fc.oneof(
  phrase((d, m, y) => `${padded(d)}/${padded(m)}/${y}`, day, month, year),
  phrase((d, m, y) => `${d}.${m}.${padded(y % 100)}`, day, month, year),
  phrase((d, m, y) => `${y}-${padded(m)}-${padded(d)}`, day, month, year),
  phrase((m, y) => `${padded(m)}/${y}`, month, year),
);
const distance = fc.oneof(withCommas(1000, 400_000), between(1000, 400_000));
const ordinaryPhrase = fc.oneof(
  date,
  phrase((when, km) => `serviced ${when} ${km} km`, date, distance),
  phrase((km) => `${km}km`, distance),
  phrase((price) => `$${price} spent`, fc.oneof(withCommas(50, 90_000), between(50, 90_000))),
  phrase((low) => `repair quoted at $${low}-${low + 500}`, between(1000, 9000)),
  phrase((first) => `services in ${first} ${first + 1} ${first + 2}`, year),
  phrase((first) => `one owner ${first}-${first + 3}`, year),
  phrase((built) => `Peugeot 3008 ${built}`, year),
  phrase((rim, made) => `tyres 225/45 ${rim} ${made} 6mm`, between(14, 22), year),
  fc.constantFrom('265/65R17 tyres', '2 keys', '3.2L 4x4', '3500 kg tow', 'VIN 6T1BF3FK20X412345'),
);
const note = (phrases) =>
  phrase((parts, mark) => parts.join(mark), phrases, fc.constantFrom(', ', '. ', '\n', '; '));

describe('holdsPhoneNumber', () => {
  it('catches a mobile or a landline in any spelling, among any other words', () => {
    const number = phrase((area, rest) => area + rest, fc.constantFrom(...'442378'), digits(8));
    const lead = fc.constantFrom('', 'Call ', 'ph:', 'Sam (', '85,000 km, mob');
    const tail = fc.constantFrom('', '.', ' after 5pm', ') 2 keys', ', 2019 model');
    forAll(fc.constantFrom(...PHONE_PATTERNS), number, lead, tail, (pattern, phone, ...ends) => {
      assert.ok(holdsPhoneNumber(ends.join(fill(pattern, phone))));
    });
  });

  it('catches numbers with no prefix, business numbers and full-width digits', () => {
    const texts = [
      '491 570 006',
      'ring 5550 1234',
      '55501234',
      '1300 975 707',
      '０４９１５７０００６',
    ];
    for (const text of [...texts, '0491,570,006', '04.00.12.10.11', '04 2019 2020'])
      assert.ok(holdsPhoneNumber(text), text);
  });

  it('lets dates, distances, prices, tyre sizes and years through', () => {
    forAll(note(fc.array(ordinaryPhrase, { minLength: 1, maxLength: 6 })), (text) => {
      assert.equal(holdsPhoneNumber(text), false);
    });
  });
});
