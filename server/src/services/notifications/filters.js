// A member's saved filter, as New and their alerts apply it.
import { filterFor, kilometresBetween } from '@dealer-car-buying/rules/filter';
import { positionOfPostcode } from '@dealer-car-buying/rules/places';

export const savedFilterOf = (member) => JSON.parse(member.filter ?? null);

/** Makes the function from a car to its distance from the filter's postcode, or null. */
export function distanceFrom(filter) {
  const origin = filter?.near && positionOfPostcode(filter.near);
  return (car) => (origin ? kilometresBetween(origin, car) : null);
}

export const isHiddenBy = (filter, car) => !filterFor(filter)(car, distanceFrom(filter)(car));
