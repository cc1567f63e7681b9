// The editor's fields, and what Verify and Publish need.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { readField, readFields } from '../src/fields.js';
import { LISTING_FIELDS, REASON_FIELD, SELLER_FIELDS } from '../src/listingFields.js';
import { publishChecklist, verifyChecklist } from '../src/publishing.js';
import { anyText, forAll } from './property.js';

const NOW = Date.parse('2027-03-01T01:00:00Z');
const CAR = {
  registration: 'ABC123',
  state: 'VIC',
  vin: 'WVWZZZAUZKW123456',
  year: 2019,
  make: 'Volkswagen',
  model: 'Golf',
  bodyType: 'Hatch',
  odometerKm: 0,
  askingPrice: 18_500,
};
const SELLER = { name: 'Sam Sample', phone: '+61491570006', suburb: 'Geelong' };

const errorOf = (name, typed, now = NOW) => readField(LISTING_FIELDS[name], typed, now).error;
const missing = (checklist) => checklist.filter(({ done }) => !done).map(({ key }) => key);

describe('listing fields', () => {
  it('holds each number to its bounds', () => {
    const bounds = { year: [1950, 2028], odometerKm: [0, 999_999], askingPrice: [500, 2_000_000] };
    for (const [name, [min, max]] of Object.entries(bounds)) {
      const isRefused = (value) => Boolean(errorOf(name, value));
      assert.deepEqual([min - 1, min, max, max + 1].map(isRefused), [true, false, false, true]);
    }
  });

  it('starts the year and the day when Australia does', () => {
    assert.ok(errorOf('year', 2029, Date.parse('2027-12-31T12:59:00Z')));
    assert.equal(errorOf('year', 2029, Date.parse('2027-12-31T13:00:00Z')), undefined);
    assert.equal(errorOf('ppsrDate', '2/3/2027', Date.parse('2027-03-01T22:00:00Z')), undefined);
    assert.match(errorOf('ppsrDate', '2/3/2027'), /future/);
  });

  it("gives Darwin's postcode back the zero that a number drops", () => {
    assert.deepEqual(readField(LISTING_FIELDS.postcode, 800), { value: '0800' });
    assert.match(errorOf('postcode', '300'), /four digits/);
  });

  it('takes any 17 characters but I, O and Q as a VIN, with no check digit', () => {
    forAll(fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/), fc.constantFrom(...'ioQ'), (vin, letter) => {
      assert.deepEqual(readField(LISTING_FIELDS.vin, vin.toLowerCase()), { value: vin });
      assert.match(errorOf('vin', letter + vin.slice(1)), /I, O or Q/);
      assert.match(errorOf('vin', vin.slice(1)), /this has 16/);
    });
  });

  it('refuses a phone number in every free text that dealers see', () => {
    const typed = 'call 0491 570 006';
    for (const name of ['make', 'model', 'variant', 'colour', 'conditionNotes'])
      assert.match(errorOf(name, typed), /cannot hold a phone number/);
    assert.match(readField(SELLER_FIELDS.suburb, typed).error, /cannot hold a phone number/);
  });

  it('clears a blank, skips what was not sent, and insists on a required field', () => {
    assert.deepEqual(readFields(LISTING_FIELDS, { model: ' ', year: null }, NOW), {
      values: { model: null, year: null },
      errors: {},
    });
    assert.deepEqual(readField(REASON_FIELD, ' \n'), { error: 'Reason is required' });
  });

  it('gives a message, or a value that reads back the same, for anything typed', () => {
    const fields = fc.constantFrom(...Object.values(LISTING_FIELDS));
    const typed = fc.oneof(anyText, fc.string(), fc.double(), fc.integer({ min: 0, max: 3000 }));
    forAll(fields, typed, (field, input) => {
      const { value, error } = readField(field, input, NOW);
      if (error) assert.equal(typeof error, 'string');
      else assert.deepEqual(readField(field, value, NOW), { value: value || (value ?? null) });
    });
  });
});

describe('checklists', () => {
  it('names exactly what is missing, and counts 0 km as given', () => {
    forAll(fc.subarray(Object.keys(CAR)), fc.nat(5), (absent, photoCount) => {
      const car = { ...CAR, ...Object.fromEntries(absent.map((name) => [name, null])) };
      assert.deepEqual(missing(publishChecklist(car, SELLER, photoCount)), [
        ...absent,
        ...(photoCount < 3 ? ['photos'] : []),
      ]);
      assert.deepEqual(
        missing(verifyChecklist(car)),
        absent.filter((name) => ['registration', 'state', 'vin'].includes(name)),
      );
    });
  });

  it('needs the seller, and a date with any PPSR result', () => {
    assert.deepEqual(missing(publishChecklist({ ...CAR, ppsrResult: 'Theft recorded' }, null, 3)), [
      'seller.name',
      'seller.phone',
      'seller.suburb',
      'ppsrDate',
    ]);
  });
});
