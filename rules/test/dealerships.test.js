// A dealership's phone and buying profile, as people type them.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as fc from 'fast-check';
import { DEALERSHIP_FIELDS } from '../src/dealerships.js';
import { PROFILE_FIELDS } from '../src/routing.js';
import { STATE_CODES } from '../src/states.js';
import { BODY_TYPES, MAKES } from '../src/vehicles.js';
import { forAll } from './property.js';

const readPhone = DEALERSHIP_FIELDS.phone.read;

it('takes a phone that a seller can call, and gives back a 0 or + that was dropped', () => {
  for (const phone of ['(03) 5550 1234', '+61 (0)3 5550-1234', '0491570006', '1300 975 707']) {
    assert.deepEqual(readPhone(phone), { value: phone });
  }
  assert.equal(readPhone('355501234').value, '0355501234');
  assert.equal(readPhone('61491570006').value, '+61491570006');
  for (const phone of ['call reception', '5550 1234', '03 5550 1234 or 1235', '0491 570 00']) {
    assert.ok(readPhone(phone).error, phone);
  }
});

it('reads any list of listed names, however it is separated', () => {
  const separator = fc.constantFrom(',', ', ', ';', ' / ', '|', '\n');
  for (const [name, all] of Object.entries({
    states: STATE_CODES,
    bodyTypes: BODY_TYPES,
    makes: MAKES,
  })) {
    const names = fc.shuffledSubarray(all, { minLength: 1 });
    const isRead = (chosen, between) =>
      assert.deepEqual(PROFILE_FIELDS[name].read([chosen.join(between).toLowerCase()]), {
        value: chosen,
      });
    forAll(names, separator, isRead);
  }
});

it('splits on a space or "and" only between listed names', () => {
  const makesIn = (typed) => PROFILE_FIELDS.makes.read([typed]).value;
  assert.deepEqual(makesIn('Toyota and Kia'), ['Toyota', 'Kia']);
  assert.deepEqual(makesIn('Land Rover, Lynk & Co'), ['Land Rover', 'Lynk & Co']);
  assert.deepEqual(makesIn('Any'), []);
  assert.deepEqual(PROFILE_FIELDS.states.read(['vic nsw']).value, ['VIC', 'NSW']);
});
