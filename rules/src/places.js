// Australia's suburbs and towns, from data/localities.csv. It reads that file, so the app cannot import it.
import { readFileSync } from 'node:fs';
import { findState } from './states.js';
import { isOneSlipFrom, tidyLine } from './typed.js';

const SUGGESTION_COUNT = 8;
const SHORTEST_MISSPELT = 6;
// prettier-ignore
const SHORT_FORMS = new Map(Object.entries({
  saint: 'st', mt: 'mount', pt: 'port', nth: 'north', sth: 'south', hts: 'heights', hgts: 'heights',
  ck: 'creek', crk: 'creek', pk: 'park', bch: 'beach', upr: 'upper', lwr: 'lower', gdns: 'gardens',
}));
const COMPASS_POINTS = ['north', 'south', 'east', 'west'];

const wordsOf = (name) =>
  name
    .toLowerCase()
    .split(/[^a-z\d']+/)
    .filter(Boolean)
    .map((word) => SHORT_FORMS.get(word) ?? word.replaceAll("'", ''));

const keyOf = (name) => wordsOf(name).join('');

// Rows stay as text until they are asked for, and nothing is read until the first look-up.
let rowsByName;
let rowsByPostcode;

function indexRows(keyOfRow) {
  const csv = readFileSync(new URL('./data/localities.csv', import.meta.url), 'utf8');
  const index = new Map();
  for (const row of csv.trim().split('\n').slice(1)) {
    const key = keyOfRow(row.split(',', 3));
    index.set(key, index.has(key) ? `${index.get(key)}\n${row}` : row);
  }
  return index;
}

const byName = () => (rowsByName ??= indexRows(([name]) => keyOf(name)));
const byPostcode = () => (rowsByPostcode ??= indexRows(([, , postcode]) => postcode));

/** The places of some rows, with the most populous first. */
const placesIn = (rows) =>
  (rows ? rows.split('\n') : [])
    .map((row) => row.split(','))
    .sort((one, other) => other[5] - one[5])
    .map(([name, state, postcode, latitude, longitude, population]) => ({
      name,
      state,
      postcode,
      latitude: Number(latitude),
      longitude: Number(longitude),
      population: Number(population),
    }));

/** People say "East Bentleigh" for Bentleigh East, "Wagga" for Wagga Wagga and "Pt Cook" for Point Cook. */
function rowsNamed(name) {
  const [first = '', ...rest] = wordsOf(name);
  const key = first + rest.join('');
  const keys = [key];
  if (COMPASS_POINTS.includes(first)) keys.push(rest.join('') + first);
  if (COMPASS_POINTS.includes(rest.at(-1)))
    keys.push(rest.at(-1) + first + rest.slice(0, -1).join(''));
  if (/^pt\b/i.test(name)) keys.push(`point${rest.join('')}`);
  if (key.length > 4) keys.push(key + key, `${key}central`, `${key}city`);
  return keys.map((each) => byName().get(each)).find(Boolean);
}

/** Every place of this name, the most populous first, within the state or postcode if one is given. */
export function placesNamed(name, { state, postcode } = {}) {
  const places = placesIn(rowsNamed(name));
  const asSpelt = (place) => wordsOf(place.name).join(' ') === wordsOf(name).join(' ');
  const fitting = places.filter(
    (place) => (!state || place.state === state) && (!postcode || place.postcode === postcode),
  );
  return fitting.some(asSpelt) ? fitting.filter(asSpelt) : fitting;
}

/** "Richmond, Vic 3121" as its name, state and postcode. Mount Victoria is all name. */
function splitTyped(typed) {
  const words = tidyLine(typed.replaceAll(',', ' ')).split(' ');
  const postcode = /^\d{4}$/.test(words.at(-1)) ? words.pop() : undefined;
  const length = rowsNamed(words.join(' '))
    ? 0
    : [3, 2, 1].find((count) => findState(words.slice(-count).join(' ')));
  const state = length ? findState(words.splice(-length).join(' ')) : undefined;
  return { name: words.join(' '), state, postcode };
}

/**
 * The one place that is meant, or null if there is none or there are several.
 * The car's state settles a tie, but a car may be kept outside the state of its plate.
 */
export function findPlace(typed, carState) {
  const { name, ...within } = splitTyped(typed);
  const places = placesNamed(name, within);
  const likely = places.length > 1 ? places.filter(({ state }) => state === carState) : places;
  return likely.length === 1 ? likely[0] : null;
}

/** The only place in a state whose name is one slip of the thumb from this, or null. */
export function placeMisspeltAs(name, state) {
  const typed = keyOf(name);
  if (typed.length < SHORTEST_MISSPELT) return null;
  const near = [];
  for (const key of byName().keys()) {
    if (key[0] === typed[0] && isOneSlipFrom(typed, key)) near.push(byName().get(key));
  }
  const places = placesIn(near.join('\n')).filter((place) => !state || place.state === state);
  return places.length === 1 ? places[0] : null;
}

/** A few places for what has been typed so far: that very name first, then those in the car's state. */
export function suggestPlaces(typed, carState) {
  const { name, state, postcode } = splitTyped(typed);
  const start = keyOf(name);
  if (!start) return placesAt(postcode).slice(0, SUGGESTION_COUNT);
  const longer = [...byName().keys()].filter((key) => key !== start && key.startsWith(start));
  const homeFirst = (places) =>
    places.toSorted((one, other) => (other.state === carState) - (one.state === carState));
  const places = [
    ...homeFirst(placesIn(rowsNamed(name))),
    ...homeFirst(placesIn(longer.map((key) => byName().get(key)).join('\n'))),
  ];
  const distinct = new Map(places.map((place) => [Object.values(place).join(), place]));
  const fitting = [...distinct.values()].filter((place) => !state || place.state === state);
  const found = fitting.length ? fitting : [placeMisspeltAs(name, state ?? carState)];
  return found.filter(Boolean).slice(0, SUGGESTION_COUNT);
}

/** The places that share a postcode, the most populous first. */
const placesAt = (postcode) => placesIn(byPostcode().get(postcode));

/** Where most of a postcode's people live, or null if the table has no such postcode. */
export function positionOfPostcode(postcode) {
  const [place] = placesAt(postcode);
  return place ? { latitude: place.latitude, longitude: place.longitude } : null;
}

/** A listing's `postcode`, `latitude` and `longitude`, each null if it cannot be told. */
export function locate({ suburb, state, postcode }) {
  const place = postcode
    ? (findPlace(`${splitTyped(suburb ?? '').name} ${postcode}`, state) ??
      positionOfPostcode(postcode))
    : findPlace(suburb ?? '', state);
  return {
    postcode: postcode ?? place?.postcode ?? null,
    latitude: place?.latitude ?? null,
    longitude: place?.longitude ?? null,
  };
}
