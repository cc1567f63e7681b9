// The newest copy of each car, from whichever reply or event brought it. Every list and listing is
// drawn from here, online and offline.
import { createSlice, current, isDraft } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { belongsIn, isWholeTab, listNameOf, orderOf } from './views';

const initialState = {
  // Kept on the device. `tabs` has each tab's last { updatedAt, summary, filter }, and `asOf` is
  // the server's time that the lists and the badge were last worked out for.
  snapshot: { cars: {}, tabs: {}, unsentReads: [], asOf: 0 },
  // The sequence number of each car's copy, and of the last reload of Deal Done: see receiving.js.
  sequences: {},
  dealsAskedSequence: 0,
  // The cars whose read was sent in this run, which an earlier reply must not make unread again.
  opened: {},
  // Each tab is `starting`, then `live`. From a gap until it has been reloaded, it is `behind`.
  freshness: { new: 'starting', quoted: 'starting', done: 'starting' },
  shownTab: 'new',
  newChoices: {},
  // What was last in each car's quote field.
  typedAmounts: {},
};

const plain = (value) => (isDraft(value) ? current(value) : value);

/** A card lacks what only the detail gives: the other photos, the notes and the quote's history. */
const combine = (older, newer) => ({
  ...older,
  ...newer,
  photos: older.photos.length > newer.photos.length ? older.photos : newer.photos,
  myQuote: newer.myQuote && { ...older.myQuote, ...newer.myQuote },
});

function storeCar({ snapshot: { cars, unsentReads }, sequences, opened }, received, sequence) {
  const isOpened = opened[received.id] || unsentReads.includes(received.id);
  const car = isOpened ? { ...received, unread: false } : received;
  const held = plain(cars[car.id]);
  if (sequence < sequences[car.id]) {
    if (held) cars[car.id] = copyWithStructuralSharing(held, combine(car, held));
    return;
  }
  const { missingFrom: _found, ...merged } = held ? combine(held, car) : car;
  // An unchanged car keeps its identity, so its card is not drawn again.
  cars[car.id] = copyWithStructuralSharing(held, merged);
  sequences[car.id] = sequence;
}

const missingFrom = (view, car) => ({
  ...car,
  missingFrom: [...(car.missingFrom ?? []), listNameOf(view)],
});

/** A page holds every car in its stretch of the list, so any other car there has left the list. */
function markMissingCars({ snapshot: { cars, asOf }, sequences }, { view, page, after, sequence }) {
  const compare = orderOf(view, asOf);
  const isCovered = (car) =>
    (!after || compare(car, after) > 0) &&
    (!page.nextCursor || compare(car, page.items.at(-1)) < 0);

  for (const car of Object.values(plain(cars))) {
    if (sequences[car.id] >= sequence || !belongsIn(view, car, asOf) || !isCovered(car)) continue;
    cars[car.id] = missingFrom(view, car);
  }
}

/** A seller stays on the device only if the server has given them again since the last gap. */
function dropUnconfirmedSellers(
  { snapshot: { cars }, sequences, dealsAskedSequence },
  { view, sequence },
) {
  for (const car of Object.values(plain(cars))) {
    const isConfirmed = sequences[car.id] >= Math.min(sequence, dealsAskedSequence);
    if (car.seller && !isConfirmed) cars[car.id] = { ...missingFrom(view, car), seller: null };
  }
}

export const snapshotSlice = createSlice({
  name: 'listings',
  initialState,
  reducers: {
    /** `after` is the last car of the page before. */
    pageReceived(state, { payload }) {
      const { view, page, after, sequence } = payload;
      const { snapshot } = state;
      snapshot.asOf = Date.parse(page.now);
      for (const car of page.items) storeCar(state, car, sequence);
      markMissingCars(state, payload);
      if (after || !isWholeTab(view)) return;
      snapshot.tabs[view.tab] = { updatedAt: page.now, summary: page.summary, filter: view.filter };
      if (view.tab === 'done') dropUnconfirmedSellers(state, payload);
    },
    carReceived(state, { payload: { car, sequence } }) {
      storeCar(state, car, sequence);
    },
    carPatched({ snapshot: { cars }, sequences }, { payload: { id, sequence, ...changes } }) {
      if (!cars[id]) return;
      Object.assign(cars[id], changes);
      if ('passed' in changes || 'starred' in changes) delete cars[id].missingFrom;
      if (sequence) sequences[id] = sequence;
    },
    carForgotten({ snapshot }, { payload: id }) {
      delete snapshot.cars[id];
    },
    distancesForgotten({ snapshot }) {
      for (const car of Object.values(snapshot.cars)) car.distanceKm = null;
    },
    carRead({ snapshot }, { payload: id }) {
      snapshot.cars[id].unread = false;
      snapshot.unsentReads.push(id);
    },
    readSent({ snapshot, opened }, { payload: id }) {
      opened[id] = true;
      snapshot.unsentReads = snapshot.unsentReads.filter((unsent) => unsent !== id);
    },
    windowsClosed({ snapshot }, { payload: now }) {
      snapshot.asOf = now;
    },
    fellBehind({ freshness }, { payload: tabs }) {
      for (const tab of tabs) freshness[tab] = 'behind';
    },
    caughtUp(state, { payload: { tabs, sequence } }) {
      for (const tab of tabs) state.freshness[tab] = 'live';
      if (tabs.includes('done')) state.dealsAskedSequence = sequence;
    },
    tabShown(state, { payload: tab }) {
      state.shownTab = tab;
    },
    amountTyped({ typedAmounts }, { payload: { id, typed } }) {
      if (typed) typedAmounts[id] = typed;
      else delete typedAmounts[id];
    },
    newChoicesChanged({ newChoices }, { payload: change }) {
      Object.assign(newChoices, change);
    },
  },
});

export const snapshotActions = snapshotSlice.actions;
