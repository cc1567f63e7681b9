// A member's filter on New, and New's orders. A filter never changes routing or the badge.
import { POSTCODE_FIELD, choiceField, dollarsField, numberField, readFields } from './fields.js';
import { formatDollars, formatKilometres } from './formats.js';
import { AMOUNT, EARLIEST_YEAR, ODOMETER_KM } from './limits.js';
import { parseKilometres, parseWholeNumber } from './typed.js';
import { BODY_TYPES, findBodyType } from './vehicles.js';

const YEARS = { min: EARLIEST_YEAR, max: 2100 };
const DISTANCE_KM = { min: 0, max: 10_000 };

const bodyTypeField = choiceField('Body type', BODY_TYPES, findBodyType);

const bodyTypesField = {
  ...bodyTypeField,
  read(typed) {
    const names = [typed].flat().flatMap((each) => String(each).split(','));
    const results = names.filter((name) => name.trim()).map(bodyTypeField.read);
    const value = BODY_TYPES.filter((type) => results.some((result) => result.value === type));
    return results.find(({ error }) => error) ?? { value };
  },
};

export const FILTER_FIELDS = {
  yearFrom: numberField('Year', YEARS, { parse: parseWholeNumber, format: String }),
  kmTo: numberField('Kilometres', ODOMETER_KM, { parse: parseKilometres }),
  priceTo: dollarsField('Price', { ...AMOUNT, min: 0 }),
  bodyTypes: bodyTypesField,
  near: POSTCODE_FIELD,
  withinKm: numberField('Distance', DISTANCE_KM, { parse: parseKilometres }),
};

/** Reads a whole filter into `{ values, errors }`. What is left out or blank is off. */
export function readFilter(typed) {
  const { values, errors } = readFields(FILTER_FIELDS, typed);
  const filter = Object.fromEntries(
    Object.keys(FILTER_FIELDS).map((name) => [name, values[name] ?? null]),
  );
  if (filter.withinKm !== null && !filter.near && !errors.near) {
    errors.near = 'Enter the postcode that the distance is from';
  }
  return {
    values: {
      ...filter,
      bodyTypes: filter.bodyTypes ?? [],
      limitsAlerts: Boolean(typed.limitsAlerts),
    },
    errors,
  };
}

/** Each part of a filter that can hide a car. A car whose place is unknown is never too far. */
const LIMITS = {
  yearFrom: {
    allows: (card, year) => card.year >= year,
    describe: (year) => `${year} or newer`,
  },
  kmTo: {
    allows: (card, km) => card.odometerKm <= km,
    describe: (km) => `Up to ${formatKilometres(km)}`,
  },
  priceTo: {
    allows: (card, price) => card.askingPrice <= price,
    describe: (price) => `Up to ${formatDollars(price)}`,
  },
  bodyTypes: {
    allows: (card, types) => types.includes(card.bodyType),
    describe: (types) => types.join(', '),
  },
  withinKm: {
    allows: (_card, km, distanceKm) => (distanceKm ?? 0) <= km,
    describe: (km, { near }) => `Within ${formatKilometres(km)} of ${near}`,
  },
};

const LIMIT_NAMES = Object.keys(LIMITS);

const isSet = (value) => (value ?? null) !== null && value.length !== 0;

const limitsOf = (filter) => LIMIT_NAMES.filter((name) => isSet(filter?.[name]));

/** Whether the filter can hide a car. A postcode alone only shows distances. */
export const isFilterOn = (filter) => limitsOf(filter).length > 0;

/** Makes the test of a car, which is given its `distanceKm` if the card does not hold it. */
export function filterFor(filter) {
  const limits = limitsOf(filter).map((name) => [LIMITS[name].allows, filter[name]]);
  return (card, distanceKm = card.distanceKm) =>
    limits.every(([allows, limit]) => allows(card, limit, distanceKm));
}

export const fitsFilter = (card, filter) => filterFor(filter)(card);

export const describeFilter = (filter) =>
  limitsOf(filter).map((name) => LIMITS[name].describe(filter[name], filter));

/** The filter as the parameters of `GET /listings`. */
export function filterParams(filter) {
  const { bodyTypes, limitsAlerts, ...rest } = filter ?? {};
  const params = { ...rest, bodyType: bodyTypes?.join(',') };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => isSet(value)));
}

const EARTH_RADIUS_KM = 6371;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Whole kilometres in a straight line, or null if either position is unknown. */
export function kilometresBetween(from, to) {
  if (!isSet(from?.latitude) || !isSet(to?.latitude)) return null;
  const haversineOf = (name) => Math.sin(radians(to[name] - from[name]) / 2) ** 2;
  const narrowing = Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude));
  const haversine = haversineOf('latitude') + narrowing * haversineOf('longitude');
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine)));
}

const timeOf = (time) => new Date(time).getTime();

/** For each order of New, a card's place in it, lowest first. Times may be ISO text or numbers. */
export const NEW_SORT_VALUES = {
  newest: (card) => -timeOf(card.publishedAt),
  ending: (card) => timeOf(card.closesAt),
  price: (card) => card.askingPrice,
  km: (card) => card.odometerKm,
  distance: (card, distanceKm = card.distanceKm) => distanceKm ?? DISTANCE_KM.max,
};
