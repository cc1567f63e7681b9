// Which dealerships match a car, and which searches do.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { readFields } from '../src/fields.js';
import { PROFILE_FIELDS, isMatch } from '../src/routing.js';
import { readSearch, searchTextOf } from '../src/search.js';
import { STATE_CODES } from '../src/states.js';
import { BODY_TYPES, MAKES, MAKE_ALIASES, tidyMake } from '../src/vehicles.js';
import { anyCaseOf, anyText, forAll } from './property.js';

const car = fc.record({
  state: fc.constantFrom(...STATE_CODES),
  bodyType: fc.constantFrom(...BODY_TYPES),
  make: fc.constantFrom(...MAKES),
});
const profile = fc.record({
  states: fc.subarray(STATE_CODES),
  bodyTypes: fc.subarray(BODY_TYPES),
  makes: fc.subarray(MAKES),
});

describe('routing', () => {
  it('matches when state, body type and make all do, and not when any one fails', () => {
    forAll(car, profile, (listing, others) => {
      const wanted = { states: listing.state, bodyTypes: listing.bodyType, makes: listing.make };
      const buyer = { status: 'active' };
      for (const [list, value] of Object.entries(wanted)) buyer[list] = [...others[list], value];
      assert.ok(isMatch(listing, buyer));
      assert.ok(isMatch(listing, { ...buyer, makes: [] }));

      for (const [list, value] of Object.entries(wanted)) {
        const rest = ['Other', ...others[list].filter((each) => each !== value)];
        assert.ok(!isMatch(listing, { ...buyer, [list]: rest }));
      }
      for (const status of ['suspended', 'closed'])
        assert.ok(!isMatch(listing, { ...buyer, status }));
    });
  });

  it('gives each make and alias its one spelling, in any case', () => {
    const pairs = MAKES.flatMap((make) =>
      [make, ...(MAKE_ALIASES[make] ?? [])].map((name) =>
        fc.tuple(anyCaseOf(name), fc.constant(make)),
      ),
    );
    forAll(fc.oneof(...pairs), ([typed, make]) => assert.equal(tidyMake(` ${typed} `), make));
    assert.deepEqual(['Škoda', 'mercedes benz', 'Lada'].map(tidyMake), [
      'Skoda',
      'Mercedes-Benz',
      'Lada',
    ]);
  });

  it('matches a make that is not listed, whatever its case', () => {
    const buyer = { status: 'active', states: ['NT'], bodyTypes: ['SUV'], makes: ['LADA'] };
    assert.ok(isMatch({ state: 'NT', bodyType: 'SUV', make: 'Lada' }, buyer));
  });

  it('reads a buying profile as typed, without repeats', () => {
    const typed = { states: ['vic', 'Victoria'], bodyTypes: ['hatchback'], makes: ['vw', 'VW'] };
    assert.deepEqual(readFields(PROFILE_FIELDS, typed).values, {
      states: ['VIC'],
      bodyTypes: ['Hatch'],
      makes: ['Volkswagen'],
    });
    const { errors } = readFields(PROFILE_FIELDS, { states: [], bodyTypes: ['boat'], makes: [] });
    assert.deepEqual(Object.keys(errors), ['states', 'bodyTypes']);
  });
});

describe('search', () => {
  const finds = (listing, typed) =>
    readSearch(typed).words.every((word) => searchTextOf(listing).includes(` ${word}`));

  it('finds a car at every keystroke of its title, in any order of words', () => {
    const model = fc.constantFrom('CX-5', 'LandCruiser Prado', 'i30', '3', 'D-MAX', 'C 200');
    forAll(fc.constantFrom(...MAKES), model, fc.nat(30), (make, name, length) => {
      const listing = { year: 2019, make, model: name };
      assert.ok(finds(listing, `2019 ${make} ${name}`.slice(0, length)));
      assert.ok(finds(listing, `${name} ${make}`.toUpperCase()));
      assert.ok(!finds(listing, `${make} zzz`));
    });
  });

  it('finds a car by its other names', () => {
    const cases = [
      ['Volkswagen', 'Golf', 'vw golf'],
      ['GWM', 'Cannon', 'great wall cannon'],
      ['Land Rover', 'Evoque', 'range rover evoque'],
      ['Toyota', 'LandCruiser', 'toyota land cruiser'],
      ['Mazda', '3', 'mazda3'],
      ['Mazda', 'CX-5', 'cx 5'],
      ['Skoda', 'Octavia', 'Škoda'],
    ];
    for (const [make, model, typed] of cases) assert.ok(finds({ make, model }, typed), typed);
  });

  it('keeps only letters and digits, so nothing typed can be a wildcard', () => {
    forAll(fc.oneof(anyText, fc.string()), (typed) => {
      const { words, code } = readSearch(typed);
      assert.match(words.join('') + code, /^[a-zA-Z\d]*$/);
    });
  });
});
