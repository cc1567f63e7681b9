// Keeps a dealer's cars in step with the server: what each event changes, and catching up after a gap.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { fitsFilter, isFilterOn } from '@dealer-car-buying/rules/filter';
import { catchUpDelay, hiddenTabsDelay } from '@dealer-car-buying/rules/reconnecting';
import { createAction } from '@reduxjs/toolkit';
import { baseApi } from '../baseApi';
import { selectOffline } from '../connectionSlice';
import { screensOutdated, serverEventReceived } from '../events';
import { startListening } from '../listeners';
import { selectMe } from '../sessionSlice';
import { refreshMe } from '../sessionThunks';
import { loadListing } from './listingsApi';
import { listingTag, listTag, nextSequence, receiveBadge } from './receiving';
import { selectCar, selectFreshness, selectSavedFilter, selectShownTab } from './selectors';
import { snapshotActions } from './snapshotSlice';
import { TABS } from './views';

// A stream that has been down sends many events in a row, which one reload answers.
const BURST_MS = 50;
const MOST_LOADED_SINGLY = 3;
const RECOUNT_GAP_MS = 15 * SECOND;

const isDealer = (state) => Boolean(selectMe(state)?.dealership);
const canAsk = (state) => isDealer(state) && !selectOffline(state);

/** Reloads the first page of these tabs' lists. The listing on screen goes with New. */
export const catchUp = (tabs) => (dispatch) => {
  const sequence = nextSequence();
  const tags = [...tabs.map(listTag), tabs.includes('new') && 'DealerListing'];
  dispatch(baseApi.util.invalidateTags(tags.filter(Boolean)));
  dispatch(snapshotActions.caughtUp({ tabs, sequence }));
};

const catchUpIfBehind = (tab) => (dispatch, getState) => {
  if (selectFreshness(getState(), tab) === 'behind' && canAsk(getState())) dispatch(catchUp([tab]));
};

export const showTab = (tab) => (dispatch) => {
  dispatch(snapshotActions.tabShown(tab));
  dispatch(catchUpIfBehind(tab));
};

/** Asks for one catch-up, no sooner than the milliseconds given. A later call takes its place. */
export const gapNoticed = createAction('listings/gapNoticed');

const listingChanged = createAction('listings/listingChanged');
const hiddenCountOutdated = createAction('listings/hiddenCountOutdated');

const patch = (id, fields) => snapshotActions.carPatched({ id, ...fields });

/** Those who quoted need the outcome. For the rest the car just leaves, unless it is on screen. */
function ended({ listingId: id, status }, held) {
  if (held?.myQuote) return held.status === 'open' || held.seller ? [listingChanged(id)] : [];
  return [
    patch(id, { status, sequence: nextSequence() }),
    baseApi.util.invalidateTags([listingTag(id)]),
  ];
}

/** The actions that each kind of event leads to, given the car as the device holds it. */
const CHANGES = {
  card: ({ listing }) => [snapshotActions.carReceived({ car: listing, sequence: nextSequence() })],
  quoteCount: ({ listingId, otherQuoteCount }) => [patch(listingId, { otherQuoteCount })],
  read: ({ listingId, passed }) => [
    patch(listingId, { unread: false, ...(passed !== undefined && { passed }) }),
  ],
  ended,
  listing: ({ listingId }) => [listingChanged(listingId)],
  account: () => [refreshMe()],
  connected: () => [gapNoticed(0)],
  many: () => [gapNoticed(0)],
  other: () => [],
};

function kindOf({ topic = 'listing', listing, listingId, hasEnded, isRead }) {
  if (listing) return 'card';
  if (['account', 'connected'].includes(topic)) return topic;
  // A new car's event has a null card once the car has left New again.
  if (listing === null || !(topic in CHANGES)) return 'other';
  if (!listingId) return 'many';
  if (hasEnded) return 'ended';
  return isRead ? 'read' : topic;
}

/** Whether the event can have moved a car that the filter hides. Only the server knows all of them. */
function mayMoveHiddenCount(event, held, filter) {
  const kind = kindOf(event);
  const mayMove =
    kind === 'read' ? event.passed !== undefined : ['ended', 'listing'].includes(kind);
  return mayMove && isFilterOn(filter) && !(held && fitsFilter(held, filter));
}

startListening({
  actionCreator: serverEventReceived,
  effect({ payload: event }, { dispatch, getState }) {
    if (!isDealer(getState())) return;
    dispatch(receiveBadge(event.badge, nextSequence()));
    const held = selectCar(getState(), event.listingId);
    for (const action of CHANGES[kindOf(event)](event, held)) dispatch(action);
    const filter = selectSavedFilter(getState());
    if (mayMoveHiddenCount(event, held, filter)) dispatch(hiddenCountOutdated());
  },
});

let recountedAt = 0;
let isRecountDue = false;

startListening({
  actionCreator: hiddenCountOutdated,
  async effect(_, { dispatch, getState, delay }) {
    if (isRecountDue) return;
    isRecountDue = true;
    const rest = Math.max(0, recountedAt + RECOUNT_GAP_MS - Date.now());
    await delay(Math.min(rest, RECOUNT_GAP_MS) + catchUpDelay(Math.random()));
    isRecountDue = false;
    recountedAt = Date.now();
    if (canAsk(getState())) dispatch(baseApi.util.invalidateTags([listTag('new')]));
  },
});

const burst = new Set();

startListening({
  actionCreator: listingChanged,
  async effect({ payload: id }, { dispatch, getState, delay }) {
    const isFirst = burst.size === 0;
    burst.add(id);
    if (!isFirst) return;
    await delay(BURST_MS);
    const ids = [...burst];
    burst.clear();
    if (!isDealer(getState())) return;
    if (ids.length > MOST_LOADED_SINGLY) dispatch(gapNoticed(0));
    else for (const each of ids) dispatch(loadListing(each));
  },
});

startListening({
  actionCreator: gapNoticed,
  async effect({ payload: leastMs }, { dispatch, getState, cancelActiveListeners, delay }) {
    cancelActiveListeners();
    await delay(leastMs + catchUpDelay(Math.random()));
    const state = getState();
    if (!canAsk(state)) return;
    const canWait = (tab) =>
      !['new', selectShownTab(state)].includes(tab) && selectFreshness(state, tab) !== 'starting';
    const hidden = TABS.filter(canWait);
    dispatch(snapshotActions.fellBehind(hidden));
    dispatch(catchUp(TABS.filter((tab) => !canWait(tab))));
    if (hidden.length === 0) return;
    await delay(hiddenTabsDelay(Math.random()));
    for (const tab of hidden) dispatch(catchUpIfBehind(tab));
  },
});

startListening({
  actionCreator: screensOutdated,
  effect(_, { dispatch, getState }) {
    if (!isDealer(getState())) return;
    dispatch(catchUp(TABS));
    dispatch(refreshMe());
  },
});
