// A view is one of the server's lists under one filter: { tab, q?, sort?, status?, passed? }.
import { quoteStanding, tabOf } from '@dealer-car-buying/rules/quotes';
import { readSearch, searchTextOf } from '@dealer-car-buying/rules/search';

export const TABS = ['new', 'quoted', 'done'];

export const keyOf = ({ tab, q, sort, status, passed }) =>
  JSON.stringify({ tab, q, sort, status, passed });

/** Whether a listing is still in a view, so that a card leaves without waiting for the server. */
export function belongsIn({ tab, status, passed = false }, listing, now) {
  if (!listing || tabOf(listing, now) !== tab) return false;
  if (tab === 'new') return listing.passed === passed;
  return !status || quoteStanding(listing, now) === status;
}

function matches(listing, { words, code }) {
  const text = searchTextOf(listing);
  const beginsAWord = (word) => text.includes(` ${word}`);
  return Boolean(code) && (words.every(beginsAWord) || listing.registration.includes(code));
}

const SORT_VALUES = {
  ending: (listing) => Date.parse(listing.closesAt),
  price: (listing) => listing.askingPrice,
  km: (listing) => listing.odometerKm,
};

/** Searches and sorts what the device holds, for when the server cannot be asked. */
export function narrowOnDevice(listings, { q, sort }) {
  const found = listings.filter((listing) => !q || matches(listing, readSearch(q)));
  const valueOf = SORT_VALUES[sort];
  return valueOf ? found.sort((one, other) => valueOf(one) - valueOf(other)) : found;
}
