// Looking up suburbs, towns and postcodes.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  findPlace,
  locate,
  placeMisspeltAs,
  placesNamed,
  positionOfPostcode,
  suggestPlaces,
} from '../src/places.js';
import { LOCALITIES } from './localities.js';
import { anyText, forAll } from './property.js';

const labelOf = (place) => place && `${place.name} ${place.state} ${place.postcode}`;

it('finds every locality by its name, and a position for every postcode', () => {
  assert.equal(LOCALITIES.length, 15_265);
  for (const { name, state, postcode } of LOCALITIES) {
    assert.equal(placesNamed(name.toLowerCase(), { state, postcode })[0]?.name, name);
    assert.ok(positionOfPostcode(postcode).latitude < -9, postcode);
  }
});

it('takes a place as people write it', () => {
  const spellings = {
    'st. kilda': 'St Kilda VIC 3182',
    'Saint Kilda': 'St Kilda VIC 3182',
    'Mt Victoria': 'Mount Victoria NSW 2786',
    'east bentleigh': 'Bentleigh East VIC 3165',
    'pt cook': 'Point Cook VIC 3030',
    wagga: 'Wagga Wagga NSW 2650',
    'ohalloran hill': "O'Halloran Hill SA 5158",
    'Richmond, New South Wales': 'Richmond NSW 2753',
    'richmond 7025': 'Richmond TAS 7025',
  };
  for (const [typed, label] of Object.entries(spellings)) {
    assert.equal(labelOf(findPlace(typed, 'VIC')), label);
  }
});

it('does not guess between places of one name', () => {
  assert.equal(findPlace('Richmond'), null);
  assert.equal(findPlace('Richmond', 'ACT'), null);
  assert.deepEqual(locate({ suburb: 'Richmond', state: 'ACT' }), {
    postcode: null,
    latitude: null,
    longitude: null,
  });
  assert.ok(locate({ suburb: 'Richmond', state: 'ACT', postcode: '2753' }).longitude > 150);
});

it('puts a suburb that is newer than the table at its postcode', () => {
  assert.deepEqual(locate({ suburb: 'Newtownship', state: 'VIC', postcode: '3029' }), {
    postcode: '3029',
    ...positionOfPostcode('3029'),
  });
});

it('suggests the name itself first, then longer ones, and mends one slip', () => {
  const labels = suggestPlaces('frankston', 'VIC').map(labelOf);
  assert.deepEqual(labels.slice(0, 2), ['Frankston VIC 3199', 'Frankston South VIC 3199']);
  assert.equal(placeMisspeltAs('Frankstn', 'VIC').name, 'Frankston');
});

it('answers any text at all', () => {
  forAll(anyText, (typed) => Array.isArray(placesNamed(typed)) && findPlace(typed) !== undefined);
});
