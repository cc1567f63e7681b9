// Staff look up where a car is kept.
import { findPlace, suggestPlaces } from '@dealer-car-buying/rules/places';

/** `match` is the place that a listing would get from this suburb and state alone. */
export const suggest = (_context, { query: { q = '', state } }) => ({
  items: suggestPlaces(q, state),
  nextCursor: null,
  match: findPlace(q, state),
});
