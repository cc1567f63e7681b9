// A dealer's listings: each held once by id, and the lists that show them. Only `cache` is kept.
import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { dropUnconfirmedSellers, placeOf, putOnTop, takeListing, withKeptTail } from './merging';
import { keyOf } from './views';

const initialState = {
  // `asOf` is the server's time that the lists and the badge were last worked out for.
  cache: { byId: {}, views: {}, unsentReads: [], asOf: 0 },
  // The request that each listing last came from.
  tickets: {},
  // Each goes up when what it names may have changed on the server.
  versions: { new: 0, quoted: 0, done: 0, details: 0 },
  // For each view: { version, busy, wantsMore, error }.
  requests: {},
  newFilter: { tab: 'new' },
  // What was last in each car's quote field.
  typedAmounts: {},
};

function outdate(state, names) {
  for (const name of names) if (name) state.versions[name] += 1;
}

function takePage(state, { key, items, nextCursor, summary, now, ticket }) {
  items.forEach((listing) => takeListing(state, listing, ticket));
  state.cache.asOf = Date.parse(now);
  state.requests[key] = { ...state.requests[key], busy: null };
  return { ids: items.map(({ id }) => id), nextCursor, summary, updatedAt: now };
}

export const listingsSlice = createSlice({
  name: 'listings',
  initialState,
  reducers: {
    viewRequested(state, { payload: filter }) {
      state.requests[keyOf(filter)] = { version: state.versions[filter.tab], busy: 'top' };
    },
    viewReceived(state, { payload: { keepsTail, ...page } }) {
      const { views } = state.cache;
      const fresh = takePage(state, page);
      views[page.key] = keepsTail ? withKeptTail(fresh, views[page.key]) : fresh;
      if (page.key === keyOf({ tab: 'done' })) dropUnconfirmedSellers(state, page.ticket);
    },
    moreRequested(state, { payload: key }) {
      Object.assign(state.requests[key], { busy: 'more', wantsMore: false });
    },
    moreDeferred(state, { payload: key }) {
      state.requests[key].wantsMore = true;
    },
    moreReceived(state, { payload: page }) {
      const view = state.cache.views[page.key];
      const { ids, nextCursor } = takePage(state, page);
      Object.assign(view, { ids: [...new Set([...view.ids, ...ids])], nextCursor });
    },
    viewFailed(state, { payload: { key, error } }) {
      if (state.requests[key]) Object.assign(state.requests[key], { busy: null, error });
    },
    listingReceived(state, { payload: { listing, now, ticket } }) {
      const placeNow = () => placeOf(state.cache.byId[listing.id], Date.parse(now));
      const before = placeNow();
      takeListing(state, { ...listing, detailed: true }, ticket);
      const after = placeNow();
      if (shallowEqual(before, after)) return;
      outdate(state, [before.tab, after.tab]);
      if (listing.myQuote) putOnTop(state, after.tab, listing.id);
    },
    listingForgotten(state, { payload: id }) {
      delete state.cache.byId[id];
    },
    listingRead({ cache }, { payload: id }) {
      cache.byId[id].unread = false;
      cache.unsentReads.push(id);
    },
    readSent({ cache }, { payload: id }) {
      cache.unsentReads = cache.unsentReads.filter((unsent) => unsent !== id);
    },
    passChanged(state, { payload: { id, passed, ticket } }) {
      if (!state.cache.byId[id]) return;
      state.cache.byId[id].passed = passed;
      state.tickets[id] = ticket;
    },
    windowsClosed(state, { payload: now }) {
      state.cache.asOf = now;
      outdate(state, ['new', 'quoted']);
    },
    /** Names the versions to raise, or raises them all. */
    outdated(state, { payload: names = Object.keys(state.versions) }) {
      outdate(state, names);
    },
    amountTyped({ typedAmounts }, { payload: { id, typed } }) {
      if (typed) typedAmounts[id] = typed;
      else delete typedAmounts[id];
    },
    newFilterChanged(state, { payload: change }) {
      Object.assign(state.newFilter, change);
    },
  },
});

export const listingActions = listingsSlice.actions;
