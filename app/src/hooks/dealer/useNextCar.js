// The car that follows this one in New, as the dealer has searched and sorted it.
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectListing, selectNewFilter, selectViewItems } from '../../store/listings/selectors';

const selectNewIds = (state) => selectViewItems(state, selectNewFilter(state)).map(({ id }) => id);

/**
 * Gives its id. After the last comes the first. There is none when New holds no other car, or for
 * a car that was already quoted on when it was opened: that dealer has come to raise.
 */
export function useNextCar(id) {
  const store = useStore();
  // A quoted car leaves New, so its place is noted while it is still there.
  const [following] = useState(() => {
    if (selectListing(store.getState(), id)?.myQuote) return null;
    const ids = selectNewIds(store.getState());
    return new Set(ids.slice(ids.indexOf(id) + 1));
  });

  return useSelector((state) => {
    if (!following) return undefined;
    const others = selectNewIds(state).filter((other) => other !== id);
    return others.find((other) => following.has(other)) ?? others[0];
  });
}
