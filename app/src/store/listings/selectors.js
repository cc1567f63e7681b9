// What the dealer's hooks read from the snapshot.
import { isQuotingOpen, standingAmount } from '@dealer-car-buying/rules/quotes';
import { parseDollars } from '@dealer-car-buying/rules/typed';
import { createSelector } from '@reduxjs/toolkit';
import { selectMe } from '../sessionSlice';
import { belongsIn, orderOf } from './views';

export const selectSnapshot = (state) => state.listings.snapshot;
const selectCars = (state) => selectSnapshot(state).cars;

export const selectAsOf = (state) => selectSnapshot(state).asOf;
export const selectCar = (state, id) => selectCars(state)[id];
export const selectTab = (state, tab) => selectSnapshot(state).tabs[tab];
export const selectUnsentRead = (state) => selectSnapshot(state).unsentReads[0];
export const selectFreshness = (state, tab) => state.listings.freshness[tab];
export const selectShownTab = (state) => state.listings.shownTab;
export const selectSavedFilter = (state) => selectMe(state)?.filter ?? undefined;

/** New as the member has searched, sorted and filtered it. */
export const selectNewView = createSelector(
  [(state) => state.listings.newChoices, selectSavedFilter],
  ({ q, sort }, filter) => ({
    tab: 'new',
    q,
    sort: sort === 'distance' && !filter?.near ? undefined : sort,
    filter,
  }),
);

/** Every car on the device that belongs in a view, in order. `view` must keep its identity. */
export const selectCarsIn = createSelector(
  [selectCars, selectAsOf, (_, view) => view],
  (cars, asOf, view) =>
    Object.values(cars)
      .filter((car) => belongsIn(view, car, asOf))
      .sort(orderOf(view, asOf)),
);

export const selectOpenCars = createSelector([selectCars, selectAsOf], (cars, asOf) =>
  Object.values(cars).filter((car) => isQuotingOpen(car, asOf)),
);

/** When the next quoting window closes, or Infinity. */
export const selectNextClosing = createSelector([selectOpenCars], (cars) =>
  cars.reduce((soonest, { closesAt }) => Math.min(soonest, Date.parse(closesAt)), Infinity),
);

/** The cars that went live after `time`, and that only the view's filter keeps out of it. */
export const selectHiddenSince = (state, view, time) =>
  selectOpenCars(state).filter((car) => {
    const isIn = (filter) => belongsIn({ ...view, filter }, car, selectAsOf(state));
    return car.publishedAt > time && isIn(undefined) && !isIn(view.filter);
  });

/** What was left in a car's quote field, unless the dealership has since quoted as much. */
export function selectTypedAmount(state, { id, myQuote }) {
  const typed = state.listings.typedAmounts[id] ?? '';
  const amount = parseDollars(typed) ?? Infinity;
  return amount <= (standingAmount(myQuote) ?? 0) || amount === myQuote?.amount ? '' : typed;
}
