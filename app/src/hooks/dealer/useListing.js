// One listing: from the snapshot at once, then from the server. Showing it marks it read.
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { listingsApi, loadListing, NOT_ON_RECONNECT } from '../../store/listings/listingsApi';
import { selectCar, selectFreshness } from '../../store/listings/selectors';
import { keepFirstPhoto, markRead } from '../../store/listings/upkeep';
import { FAILURES } from '../../utils/failures';
import { useOffline } from '../useConnection';

const { listing: details } = listingsApi.endpoints;

export function useListing(id) {
  const dispatch = useDispatch();
  const store = useStore();
  const offline = useOffline();
  const isBehind = useSelector((state) => selectFreshness(state, 'new')) === 'behind';
  const listing = useSelector((state) => selectCar(state, id));
  const selectRequest = useMemo(() => details.select(id), [id]);
  const error = useSelector((state) => selectRequest(state).error);
  const isHeld = Boolean(listing);
  // Both effects redraw the list underneath, so they wait until this screen has been drawn in full.
  const isDrawn = useDeferredValue(true, false);

  useEffect(() => {
    if (isBehind || !isDrawn) return undefined;
    const options = { forceRefetch: true, subscriptionOptions: NOT_ON_RECONNECT };
    const subscription = dispatch(details.initiate(id, options));
    return subscription.unsubscribe;
  }, [dispatch, id, isBehind, isDrawn]);

  useEffect(() => {
    if (!isHeld || !isDrawn) return;
    store.dispatch(markRead(id));
    store.dispatch(keepFirstPhoto(selectCar(store.getState(), id)));
  }, [store, id, isHeld, isDrawn]);

  return {
    listing,
    offline,
    error: offline ? FAILURES.unreachable : error,
    retry: () => dispatch(loadListing(id)),
  };
}
