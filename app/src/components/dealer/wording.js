// The lines that several of the dealer's screens write about a listing.
import { formatCount, formatDollars, formatKilometres } from '@dealer-car-buying/rules/formats';
import { joinFacts } from '../../utils/joinFacts';

export const describeBuild = ({ variant, bodyType, transmission, fuel }) =>
  joinFacts(variant, bodyType, transmission, fuel);

export const describePlace = ({ suburb, state }) => (suburb ? `${suburb}, ${state}` : state);

/** Nothing when the member has given no postcode, or the car's place is unknown. */
export const describeDistance = ({ distanceKm = null }) =>
  distanceKm === null ? null : `${formatKilometres(distanceKm)} away`;

export const describeRivals = ({ otherQuoteCount }) => formatCount(otherQuoteCount, 'other quote');

/** `$2,500 under asking`. */
export function compareWithAsking(amount, { askingPrice }) {
  if (amount === askingPrice) return 'Matches the asking price';
  const side = amount < askingPrice ? 'under' : 'over';
  return `${formatDollars(Math.abs(amount - askingPrice))} ${side} asking`;
}
