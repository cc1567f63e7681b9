// The latest word on each car, from whichever reply or event brought it. Every list and listing is
// drawn from here, online and offline. Replies can overtake each other, so each comes with its
// `turn`, and the later turn wins.
import { createSlice, current, isDraft } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { belongsIn, isWholeTab, listNameOf, orderOf } from './views';

const initialState = {
  // Kept on the device. `tabs` has each tab's last { updatedAt, summary, filter }, and `asOf` is
  // the server's time that the lists and the badge were last worked out for.
  snapshot: { cars: {}, tabs: {}, unsentReads: [], asOf: 0 },
  turns: {},
  dealsAskedTurn: 0,
  // The cars whose read was sent in this run, which an earlier reply must not make unread again.
  opened: {},
  // Each tab is `starting`, then `live`. From a gap until it has been reloaded, it is `behind`.
  links: { new: 'starting', quoted: 'starting', done: 'starting' },
  shownTab: 'new',
  newChoices: {},
  // What was last in each car's quote field.
  typedAmounts: {},
};

const plain = (value) => (isDraft(value) ? current(value) : value);

/** A card lacks what only the detail gives: the other photos, the notes and the quote's history. */
const joined = (older, newer) => ({
  ...older,
  ...newer,
  photos: older.photos.length > newer.photos.length ? older.photos : newer.photos,
  myQuote: newer.myQuote && { ...older.myQuote, ...newer.myQuote },
});

function takeCar({ snapshot: { cars, unsentReads }, turns, opened }, heard, turn) {
  const isOpened = opened[heard.id] || unsentReads.includes(heard.id);
  const car = isOpened ? { ...heard, unread: false } : heard;
  const held = plain(cars[car.id]);
  if (turn < turns[car.id]) {
    if (held) cars[car.id] = copyWithStructuralSharing(held, joined(car, held));
    return;
  }
  const { missingFrom: _found, ...merged } = held ? joined(held, car) : car;
  // An unchanged car keeps its identity, so its card is not drawn again.
  cars[car.id] = copyWithStructuralSharing(held, merged);
  turns[car.id] = turn;
}

const missingFrom = (view, car) => ({
  ...car,
  missingFrom: [...(car.missingFrom ?? []), listNameOf(view)],
});

/** A page is the whole truth about its stretch of the list, so a car that it lacks has left. */
function noteMissing({ snapshot: { cars, asOf }, turns }, { view, page, after, turn }) {
  const compare = orderOf(view, asOf);
  const isCovered = (car) =>
    (!after || compare(car, after) > 0) &&
    (!page.nextCursor || compare(car, page.items.at(-1)) < 0);

  for (const car of Object.values(plain(cars))) {
    if (turns[car.id] >= turn || !belongsIn(view, car, asOf) || !isCovered(car)) continue;
    cars[car.id] = missingFrom(view, car);
  }
}

/** A seller stays on the device only if the server has given them again since the last gap. */
function dropUnconfirmedSellers({ snapshot: { cars }, turns, dealsAskedTurn }, { view, turn }) {
  for (const car of Object.values(plain(cars))) {
    const isConfirmed = turns[car.id] >= Math.min(turn, dealsAskedTurn);
    if (car.seller && !isConfirmed) cars[car.id] = { ...missingFrom(view, car), seller: null };
  }
}

export const snapshotSlice = createSlice({
  name: 'listings',
  initialState,
  reducers: {
    /** `after` is the last car of the page before. */
    pageHeard(state, { payload }) {
      const { view, page, after, turn } = payload;
      const { snapshot } = state;
      snapshot.asOf = Date.parse(page.now);
      for (const car of page.items) takeCar(state, car, turn);
      noteMissing(state, payload);
      if (after || !isWholeTab(view)) return;
      snapshot.tabs[view.tab] = { updatedAt: page.now, summary: page.summary, filter: view.filter };
      if (view.tab === 'done') dropUnconfirmedSellers(state, payload);
    },
    carHeard(state, { payload: { car, turn } }) {
      takeCar(state, car, turn);
    },
    carPatched({ snapshot: { cars }, turns }, { payload: { id, turn, ...changes } }) {
      if (!cars[id]) return;
      Object.assign(cars[id], changes);
      if ('passed' in changes || 'starred' in changes) delete cars[id].missingFrom;
      if (turn) turns[id] = turn;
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
    fellBehind({ links }, { payload: tabs }) {
      for (const tab of tabs) links[tab] = 'behind';
    },
    caughtUp(state, { payload: { tabs, turn } }) {
      for (const tab of tabs) state.links[tab] = 'live';
      if (tabs.includes('done')) state.dealsAskedTurn = turn;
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
