// Text that dealers see must not lead to the seller, yet notes are full of other digits.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { findContactDetail, findSellerName } from '../src/contactDetails.js';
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

const holdsPhoneNumber = (text) => findContactDetail(text)?.kind === 'a phone number';

describe('findContactDetail', () => {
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

  it('names the words, however they are disguised', () => {
    const hidden = [
      '0491 570 OO6',
      'O49l 57O OO6',
      '+61 491 570 006',
      '(03) 5550 1234',
      '5550-1234',
      'zero four nine one five seven zero double oh six',
      'zelda@example.com',
      'zelda @ example.com.au',
      'zelda at example dot com',
      'zelda@gmail',
      '0491 five seven zero 006',
      'oh four 91 570 00six',
      '0491x570x006',
      '0491 then 570 then 006',
      'zelda(at)example(dot)com',
      'zs99 [at] gmail',
      'zs99 @ example . com',
      'wa.me/zelda',
      'www.example.com/ad',
      'example.com.au',
    ];
    for (const words of hidden)
      assert.equal(findContactDetail(`Two keys. Try ${words} after 5`)?.words, words);
    assert.equal(findContactDetail('call 9500 9600').words, '9500 9600');
    for (const lead of ['part', 'quoted', 'part 04465-33471,'])
      assert.equal(findContactDetail(`${lead} 0491570006`).words, '0491570006');
  });

  it('takes a range of prices, part numbers and the shorthand of a service book', () => {
    const notes = [
      'Quoted 2500-3000 for repair',
      '2500 – 3000 to fix',
      'tyres 4500 5000',
      'Quoted 2499-3199 for repair',
      'Brake pads 04465-33471 fitted',
      'OEM part no. 92068246, invoice 20240312',
      'Serviced @ dealer.New tyres',
      'Serviced 04.03.2024 two keys one spare',
      'Oil 5W30, 3.0L V6',
      'serviced @ 90000',
      'timing belt@100k',
      'New tyres.Comes with mats',
      'one owner, two keys',
    ];
    for (const text of notes) assert.equal(findContactDetail(text), undefined, text);
  });

  it('lets dates, distances, prices, tyre sizes and years through', () => {
    forAll(note(fc.array(ordinaryPhrase, { minLength: 1, maxLength: 6 })), (text) => {
      assert.equal(findContactDetail(text), undefined);
    });
  });
});

describe('findSellerName', () => {
  it('finds the name, or a part that means the person', () => {
    const cases = [
      ['Call Zelda Sample after 5', 'Zelda Sample', 'Zelda Sample'],
      ['SAMPLE, zelda has the keys', 'Zelda Sample', 'SAMPLE, zelda'],
      ['Zelda says that it runs well', 'Zelda Sample', 'Zelda'],
      ['zelda is home after 5', 'Zelda Sample', 'zelda'],
      ['Look up ZeldaSample', 'Zelda Sample', 'ZeldaSample'],
      ['ask for mark', 'Mark Brown', 'mark'],
      ['Zoe’s first car', 'Zoë O’Neil', 'Zoe'],
    ];
    for (const [text, name, words] of cases) assert.equal(findSellerName(text, name), words);
  });

  it('lets through a name that is being said of the car', () => {
    for (const text of ['Small mark on the door', 'Mark on bonnet. Brown leather', 'Marked seats'])
      assert.equal(findSellerName(text, 'Mark Brown'), undefined, text);
    assert.equal(findSellerName('Zelda', 'Zelda Sample', { alone: false }), undefined);
    assert.equal(findSellerName('rusty sills, new power steering', 'Rusty Power'), undefined);
    assert.equal(findSellerName('Call Zelda', null), undefined);
  });
});
