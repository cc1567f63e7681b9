// What the dealer's hooks read from the listings slice.
import { isQuotingOpen, standingAmount, tabOf } from '@dealer-car-buying/rules/quotes';
import { parseDollars } from '@dealer-car-buying/rules/typed';
import { createSelector } from '@reduxjs/toolkit';
import { selectOffline } from '../connectionSlice';
import { keptIdsOf } from './keptCache';
import { belongsIn, keyOf, narrowOnDevice, TABS } from './views';

const selectCache = (state) => state.listings.cache;

export const selectListing = (state, id) => selectCache(state).byId[id];
export const selectView = (state, filter) => selectCache(state).views[keyOf(filter)];
export const selectRequest = (state, filter) => state.listings.requests[keyOf(filter)];
export const selectVersion = (state, name) => state.listings.versions[name];
export const selectUnsentRead = (state) => selectCache(state).unsentReads[0];
export const selectNewFilter = (state) => state.listings.newFilter;

/** What was left in a car's quote field, unless the dealership has since quoted as much. */
export function selectTypedAmount(state, { id, myQuote }) {
  const typed = state.listings.typedAmounts[id] ?? '';
  const isOvertaken = (parseDollars(typed) ?? Infinity) <= (standingAmount(myQuote) ?? 0);
  return isOvertaken ? '' : typed;
}

export const selectIsOutdated = (state, filter) => {
  const request = selectRequest(state, filter);
  return !request?.busy && request?.version !== selectVersion(state, filter.tab);
};

/** A view's listings. Offline, or until the server has answered, they come from the whole tab. */
export const selectViewItems = createSelector(
  [selectCache, selectOffline, (_, filter) => filter],
  ({ byId, views, asOf }, offline, filter) => {
    const within = (ids) => ids.map((id) => byId[id]).filter((one) => belongsIn(filter, one, asOf));
    const own = views[keyOf(filter)];
    if (own && !offline) return within(own.ids);
    const wholeTab = views[keyOf({ tab: filter.tab })]?.ids ?? [];
    const known = filter.passed ? Object.keys(byId) : [...(own?.ids ?? []), ...wholeTab];
    return narrowOnDevice(within([...new Set(known)]), filter);
  },
);

const selectOpenListings = createSelector([selectCache], ({ byId, asOf }) =>
  Object.values(byId).filter((listing) => isQuotingOpen(listing, asOf)),
);

/** When the next quoting window closes, or Infinity. */
export const selectNextClosing = createSelector([selectOpenListings], (listings) =>
  listings.reduce((soonest, { closesAt }) => Math.min(soonest, Date.parse(closesAt)), Infinity),
);

export const countUnreadClosedBy = (state, now) =>
  selectOpenListings(state).filter((listing) => listing.unread && !isQuotingOpen(listing, now))
    .length;

const needsAction = (listing, now) =>
  tabOf(listing, now) === 'done' ? !listing.deal.completedAt : isQuotingOpen(listing, now);

/** The next listing that is kept for offline use, may be acted on, and lacks its detail. */
export const selectIdToPrefetch = createSelector([selectCache], (cache) =>
  TABS.flatMap((tab) => keptIdsOf(cache, tab)).find((id) => {
    const listing = cache.byId[id];
    return !listing.detailed && needsAction(listing, cache.asOf);
  }),
);
