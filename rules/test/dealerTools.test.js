// The filter, a car's condition, months and the dealer's search.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { conditionFlags, conditionOf } from '../src/condition.js';
import {
  describeFilter,
  filterParams,
  fitsFilter,
  isFilterOn,
  kilometresBetween,
  readFilter,
} from '../src/filter.js';
import { boundsOfMonth, monthOf, shiftMonth } from '../src/months.js';
import { matchesSearch } from '../src/search.js';
import { BODY_TYPES, PPSR_RESULTS } from '../src/vehicles.js';
import { anyCaseOf, anyText, forAll } from './property.js';

const CAR = {
  year: 2019,
  make: 'Toyota',
  model: 'Landcruiser',
  bodyType: 'SUV',
  registration: 'ABC123',
  suburb: 'St. Kilda',
  odometerKm: 85_000,
  askingPrice: 21_000,
};

describe('a filter', () => {
  it('is read as people type it, and is off until something is set', () => {
    const typed = { kmTo: '150k', priceTo: '$30,000', bodyTypes: ['suv', 'hatchback'], near: 800 };
    const { values, errors } = readFilter(typed);
    assert.deepEqual(errors, {});
    assert.deepEqual(describeFilter(values), ['Up to 150,000 km', 'Up to $30,000', 'Hatch, SUV']);
    assert.equal(values.near, '0800');
    assert.equal(isFilterOn(readFilter({ near: '3000', kmTo: ' ' }).values), false);
    assert.ok(fitsFilter(CAR, null));
    assert.deepEqual(Object.keys(readFilter({ withinKm: 50 }).errors), ['near']);
  });

  it('means the same once it has been sent as parameters', () => {
    const anyFilter = fc.record(
      {
        yearFrom: fc.integer({ min: 1950, max: 2030 }),
        kmTo: fc.nat(999_999),
        priceTo: fc.nat(2_000_000),
        bodyTypes: fc.subarray(BODY_TYPES),
        near: fc.constant('0800'),
      },
      { requiredKeys: [] },
    );
    forAll(anyFilter, (typed) => {
      const { values } = readFilter(typed);
      const { bodyType, ...sent } = Object.fromEntries(new URLSearchParams(filterParams(values)));
      assert.deepEqual(readFilter({ ...sent, bodyTypes: bodyType }).values, values);
    });
  });

  it('measures in a straight line, and never hides a car whose place is unknown', () => {
    const melbourne = { latitude: -37.8136, longitude: 144.9631 };
    assert.equal(kilometresBetween(melbourne, { latitude: -33.8688, longitude: 151.2093 }), 713);
    assert.equal(kilometresBetween(melbourne, { latitude: null, longitude: null }), null);
    const fitsAt = (distanceKm) => fitsFilter({ ...CAR, distanceKm }, { withinKm: 100 });
    assert.deepEqual([100, 101, null].map(fitsAt), [true, false, true]);
  });
});

describe("a car's condition", () => {
  const textsOf = (listing) => conditionOf(listing).map(({ text }) => text);

  it("says what is unknown, and labels the seller's word", () => {
    assert.deepEqual(textsOf({}), ['Not stated', 'Not stated', 'PPSR not searched']);
    assert.deepEqual(
      textsOf({ ppsrResult: 'Finance recorded', writtenOff: true, financeOwing: false }),
      [
        'Seller says yes · PPSR: none recorded',
        'PPSR: recorded · Seller says no',
        'PPSR: none recorded',
      ],
    );
  });

  it('never shows a car as clear that either source warns of', () => {
    const said = fc.constantFrom(true, false, null);
    const ppsrResult = fc.constantFrom(null, ...PPSR_RESULTS);
    forAll(fc.record({ ppsrResult, writtenOff: said, financeOwing: said }), (listing) => {
      const isRecorded = ![null, 'Nothing recorded'].includes(listing.ppsrResult);
      const unwarned = listing.ppsrResult ? 'clear' : 'unknown';
      const expected =
        isRecorded || listing.writtenOff || listing.financeOwing ? 'warning' : unwarned;
      assert.deepEqual([...new Set(conditionFlags(listing).map(({ level }) => level))], [expected]);
    });
  });
});

describe('a month', () => {
  it("begins at midnight on Sydney's clock", () => {
    const inSydney = new Intl.DateTimeFormat('sv', { timeZone: 'Australia/Sydney' });
    forAll(fc.nat(400), (count) => {
      const month = shiftMonth('2020-01', count);
      const { from, until } = boundsOfMonth(month);
      assert.deepEqual([from, until - 1].map(monthOf), [month, month]);
      assert.equal(inSydney.format(from), `${month}-01`);
      assert.notEqual(inSydney.format(from - 1), `${month}-01`);
    });
  });
});

describe("a dealer's search", () => {
  it('finds a car in any case and any order of its words', () => {
    const words = fc.shuffledSubarray(['toyota', 'land cruiser', 'st kilda', 'suv', '2019']);
    forAll(
      words.chain((chosen) => anyCaseOf(chosen.join('  '))),
      (typed) => assert.ok(matchesSearch(CAR, typed)),
    );
  });

  it('finds nothing with a word that the car lacks, whatever else is typed', () => {
    forAll(anyText, (typed) => assert.equal(matchesSearch(CAR, `mazda ${typed}`), false));
  });
});
