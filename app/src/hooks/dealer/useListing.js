// One listing: from the snapshot at once, then from the server. Showing it marks it read.
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { listingsApi, loadListing, NOT_ON_RECONNECT } from '../../store/listings/listingsApi';
import { selectCar, selectLink } from '../../store/listings/selectors';
import { keepFirstPhoto, markRead } from '../../store/listings/upkeep';
import { FAILURES } from '../../utils/failures';
import { useOffline } from '../useConnection';

// Asking the server, and redrawing the list underneath, can wait until this screen has been drawn.
const AFTER_FIRST_DRAW_MS = 60;

const { listing: details } = listingsApi.endpoints;

export function useListing(id) {
  const dispatch = useDispatch();
  const store = useStore();
  const offline = useOffline();
  const isBehind = useSelector((state) => selectLink(state, 'new')) === 'behind';
  const listing = useSelector((state) => selectCar(state, id));
  const selectRequest = useMemo(() => details.select(id), [id]);
  const error = useSelector((state) => selectRequest(state).error);
  const isHeld = Boolean(listing);

  useEffect(() => {
    if (isBehind) return undefined;
    const options = { forceRefetch: true, subscriptionOptions: NOT_ON_RECONNECT };
    let subscription;
    const subscribe = () => (subscription = dispatch(details.initiate(id, options)));
    const timer = setTimeout(subscribe, isHeld ? AFTER_FIRST_DRAW_MS : 0);
    return () => {
      clearTimeout(timer);
      subscription?.unsubscribe();
    };
  }, [dispatch, id, isBehind, isHeld]);

  useEffect(() => {
    if (!isHeld) return;
    const car = selectCar(store.getState(), id);
    setTimeout(() => {
      store.dispatch(markRead(id));
      store.dispatch(keepFirstPhoto(car));
    }, AFTER_FIRST_DRAW_MS);
  }, [store, id, isHeld]);

  return {
    listing,
    offline,
    error: offline ? FAILURES.unreachable : error,
    retry: () => dispatch(loadListing(id)),
  };
}
