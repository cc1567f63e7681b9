// Keeps all three tabs fresh and ready for offline use, whichever screen is showing.
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { keepAppShell } from '../../services/appShell';
import { watchForeground } from '../../services/push/foreground';
import { selectClockOffset } from '../../store/connectionSlice';
import { gapNoticed } from '../../store/listings/followServer';
import { listingsApi, NOT_ON_RECONNECT, sendChange } from '../../store/listings/listingsApi';
import {
  selectAsOf,
  selectFreshness,
  selectNextClosing,
  selectSavedFilter,
  selectUnsentRead,
} from '../../store/listings/selectors';
import { snapshotActions } from '../../store/listings/snapshotSlice';
import { closeWindows, keepFirstPhoto, selectCarsNeedingPhoto } from '../../store/listings/upkeep';
import { TABS } from '../../store/listings/views';
import { useOffline } from '../useConnection';

// The stream's greeting asks for a catch-up too, and takes this one's place if it comes in time.
const WAIT_FOR_STREAM_MS = 5 * SECOND;
// Leaves a weak connection mostly free for what the dealer is doing.
const PHOTO_GAP_MS = 150;

function useCatchingUp(offline) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (offline) return void dispatch(snapshotActions.fellBehind(TABS));
    const noticeGap = () => dispatch(gapNoticed(WAIT_FOR_STREAM_MS));
    noticeGap();
    return watchForeground(noticeGap);
  }, [dispatch, offline]);
}

function useLoadedTab(view) {
  const skip = useSelector((state) => selectFreshness(state, view.tab)) !== 'live';
  const options = { ...NOT_ON_RECONNECT, refetchOnMountOrArgChange: false, skip };
  listingsApi.endpoints.cars.useInfiniteQuerySubscription(view, options);
}

/** A read that fails is sent again when a list next arrives. */
function useSendingReads(offline) {
  const dispatch = useDispatch();
  const id = useSelector(selectUnsentRead);
  const asOf = useSelector(selectAsOf);
  const sending = useRef(null);

  useEffect(() => {
    if (!id || offline || sending.current === id) return;
    sending.current = id;
    dispatch(sendChange('read', id)).catch(() => (sending.current = null));
  }, [dispatch, id, offline, asOf]);
}

function useKeepingPhotos(offline) {
  const store = useStore();
  const asOf = useSelector(selectAsOf);
  const kept = useRef(new Set());

  useEffect(() => {
    if (offline) return undefined;
    const cars = selectCarsNeedingPhoto(store.getState()).filter(({ id }) => !kept.current.has(id));
    let timer;
    async function keepNext() {
      const car = cars.shift();
      if (!car) return;
      await store.dispatch(keepFirstPhoto(car));
      kept.current.add(car.id);
      timer = setTimeout(keepNext, PHOTO_GAP_MS);
    }
    keepNext();
    return () => {
      cars.length = 0;
      clearTimeout(timer);
    };
  }, [store, offline, asOf]);
}

function useClosingTimer() {
  const dispatch = useDispatch();
  const closing = useSelector(selectNextClosing);
  const offset = useSelector(selectClockOffset);
  const asOf = useSelector(selectAsOf);

  useEffect(() => {
    if (closing === Infinity) return undefined;
    // The extra second covers the error in our reading of the server's clock.
    const wait = Math.min(closing + SECOND - offset - Date.now(), DAY);
    const timer = setTimeout(() => dispatch(closeWindows()), Math.max(0, wait));
    return () => clearTimeout(timer);
  }, [dispatch, closing, offset, asOf]);
}

export function useListingUpkeep() {
  const offline = useOffline();
  useCatchingUp(offline);
  useLoadedTab({ tab: 'new', filter: useSelector(selectSavedFilter) });
  useLoadedTab({ tab: 'quoted' });
  useLoadedTab({ tab: 'done' });
  useSendingReads(offline);
  useKeepingPhotos(offline);
  useClosingTimer();
  useEffect(() => void keepAppShell(), []);
}
