// Keeps all three tabs fresh and ready for offline use, whichever screen is showing.
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ALL_DONE, ALL_NEW, ALL_QUOTED } from '../../constants/dealerTabs';
import { keepAppShell } from '../../services/appShell';
import { selectClockOffset } from '../../store/connectionSlice';
import { listingActions } from '../../store/listings/listingsSlice';
import { closeWindows, prefetchListing, sendRead } from '../../store/listings/listingThunks';
import {
  selectIdToPrefetch,
  selectNextClosing,
  selectUnsentRead,
  selectVersion,
} from '../../store/listings/selectors';
import { useOffline } from '../useOffline';
import { useFreshView } from './useFreshView';

// Leaves a weak connection mostly free for what the dealer is doing.
const PREFETCH_GAP_MS = 150;

function useCatchingUp(offline) {
  const dispatch = useDispatch();

  useEffect(() => {
    const outdateAll = () => dispatch(listingActions.outdated());
    if (offline) return () => void outdateAll();
    const watch = AppState.addEventListener('change', (now) => now === 'active' && outdateAll());
    return () => watch.remove();
  }, [dispatch, offline]);
}

/** Works through the ids that `selectId` gives. One that fails is tried again when New changes. */
function useBacklog(selectId, thunk, { offline, gapMs = 0 }) {
  const dispatch = useDispatch();
  const id = useSelector(selectId);
  const version = useSelector((state) => selectVersion(state, 'new'));

  useEffect(() => {
    if (!id || offline) return undefined;
    const timer = setTimeout(() => dispatch(thunk(id)), gapMs);
    return () => clearTimeout(timer);
  }, [dispatch, thunk, id, offline, gapMs, version]);
}

function useClosingTimer() {
  const dispatch = useDispatch();
  const closing = useSelector(selectNextClosing);
  const offset = useSelector(selectClockOffset);
  const version = useSelector((state) => selectVersion(state, 'new'));

  useEffect(() => {
    if (closing === Infinity) return undefined;
    // The extra second covers the error in our reading of the server's clock.
    const wait = Math.min(closing + SECOND - offset - Date.now(), DAY);
    const timer = setTimeout(() => dispatch(closeWindows()), Math.max(0, wait));
    return () => clearTimeout(timer);
  }, [dispatch, closing, offset, version]);
}

export function useListingUpkeep() {
  const offline = useOffline();
  useCatchingUp(offline);
  useFreshView(ALL_NEW);
  useFreshView(ALL_QUOTED);
  useFreshView(ALL_DONE);
  useBacklog(selectUnsentRead, sendRead, { offline });
  useBacklog(selectIdToPrefetch, prefetchListing, { offline, gapMs: PREFETCH_GAP_MS });
  useClosingTimer();
  useEffect(() => void keepAppShell(), []);
}
