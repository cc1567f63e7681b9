// The car that follows this one in the list that it was opened from.
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { SHORTLIST } from '../../constants/dealerViews';
import { listingsApi } from '../../store/listings/listingsApi';
import {
  selectAsOf,
  selectCar,
  selectCarsIn,
  selectFreshness,
  selectNewView,
} from '../../store/listings/selectors';
import { orderOf } from '../../store/listings/views';

const CARS_LOADED_AHEAD = 5;

const { cars: lists } = listingsApi.endpoints;

/** Nothing scrolls the list while its cars are taken one by one, so its next page is asked for here. */
const loadAhead = (view, id) => (dispatch, getState) => {
  const state = getState();
  const page = lists.select(view)(state).data?.pages.at(-1);
  const car = selectCar(state, id);
  if (!car || !page?.nextCursor || selectFreshness(state, 'new') === 'behind') return;
  if (orderOf(view, selectAsOf(state))(car, page.items.at(-CARS_LOADED_AHEAD)) < 0) return;
  dispatch(lists.initiate(view, { direction: 'forward', subscribe: false }));
};

/**
 * Gives its id. After the last comes the first. There is none when the list holds no other car, or
 * for a car that was already quoted on when it was opened: that dealer has come to raise.
 */
export function useNextCar(id, isFromShortlist) {
  const store = useStore();
  const [cameToRaise] = useState(() => Boolean(selectCar(store.getState(), id)?.myQuote));
  const view = useSelector((state) => (isFromShortlist ? SHORTLIST.new : selectNewView(state)));

  useEffect(() => {
    if (!cameToRaise) store.dispatch(loadAhead(view, id));
  }, [store, view, id, cameToRaise]);

  return useSelector((state) => {
    const car = selectCar(state, id);
    if (cameToRaise || !car) return undefined;
    const compare = orderOf(view, selectAsOf(state));
    const others = selectCarsIn(state, view).filter((other) => other.id !== id && !other.passed);
    return (others.find((other) => compare(other, car) > 0) ?? others[0])?.id;
  });
}
