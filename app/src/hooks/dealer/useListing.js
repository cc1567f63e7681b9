// One listing: from the cache at once, then from the server. Showing it marks it read.
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listingActions } from '../../store/listings/listingsSlice';
import { keepFirstPhoto, loadListing, markRead } from '../../store/listings/listingThunks';
import { selectListing, selectVersion } from '../../store/listings/selectors';
import { FAILURES } from '../../utils/failures';
import { useOffline } from '../useOffline';

// Asking the server, and redrawing the list underneath, can wait until this screen has been drawn.
const AFTER_FIRST_DRAW_MS = 60;

export function useListing(id) {
  const dispatch = useDispatch();
  const offline = useOffline();
  const listing = useSelector((state) => selectListing(state, id));
  const version = useSelector((state) => selectVersion(state, 'details'));
  const [error, setError] = useState();
  const isHeld = Boolean(listing);

  useEffect(() => {
    if (offline) return undefined;
    const load = () => dispatch(loadListing(id)).then(setError);
    const timer = setTimeout(load, isHeld ? AFTER_FIRST_DRAW_MS : 0);
    return () => clearTimeout(timer);
  }, [dispatch, id, offline, version, isHeld]);

  useEffect(() => {
    if (!isHeld) return;
    setTimeout(() => {
      dispatch(markRead(id));
      dispatch(keepFirstPhoto(id));
    }, AFTER_FIRST_DRAW_MS);
  }, [dispatch, id, isHeld]);

  return {
    listing,
    offline,
    error: offline ? FAILURES.unreachable : error,
    retry() {
      setError(undefined);
      dispatch(listingActions.outdated(['details']));
    },
  };
}
