// Keeps the signed-in member's push channel open: live updates, notifications, taps and the badge.
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setBackgroundRefresh } from '../services/push/backgroundRefresh';
import { watchForeground } from '../services/push/foreground';
import { listen } from '../services/push/listening';
import {
  askPermissionUnprompted,
  clearTray,
  setIconBadge,
  watchTaps,
} from '../services/push/notifier';
import { stayConnected } from '../services/push/stayConnected';
import { serverEventReceived } from '../store/events';
import { selectBadge } from '../store/sessionSlice';
import { useOffline } from './useConnection';
import { useSession } from './useSession';

// The app works by refresh alone, so a device that refuses one of these is not worth an error.
const ignore = () => {};

/** Runs `work` now and each time the app comes to the front, and returns a function that stops it. */
function nowAndInFront(work) {
  const run = () => work()?.catch(ignore);
  run();
  return watchForeground(run);
}

/** `openScreen(name, params)` must wait by itself for a session that is still being restored. */
export function usePush(openScreen) {
  const dispatch = useDispatch();
  const { restored, token, me, can } = useSession();
  const offline = useOffline();
  const badge = useSelector(selectBadge);
  const memberId = me?.id;
  const listingScreen = can('runIntake') ? 'ListingEditor' : 'ListingDetail';
  const listening = useRef(null);

  const openListing = useCallback(
    ({ listingId: id }) => id && openScreen(listingScreen, { id }),
    [openScreen, listingScreen],
  );

  useEffect(() => watchTaps(openListing), [openListing]);

  useEffect(() => {
    if (!token) return undefined;
    const onEvent = (event) => dispatch(serverEventReceived(event));
    const own = listen({ token, memberId }, { onEvent, onOpen: openListing });
    listening.current = own;
    return () => void own.stop();
  }, [dispatch, token, memberId, openListing]);

  // Coming back online ends the wait for the next attempt.
  useEffect(() => (offline ? () => listening.current?.reconnect() : undefined), [offline]);

  useEffect(
    () => (restored ? nowAndInFront(() => setIconBadge(badge)) : undefined),
    [restored, badge],
  );

  useEffect(() => {
    if (!restored) return undefined;
    setBackgroundRefresh(Boolean(token)).catch(ignore);
    (token ? askPermissionUnprompted() : clearTray()).catch(ignore);
    if (token) return nowAndInFront(() => stayConnected?.resume());
    stayConnected?.turnOff().catch(ignore);
    return undefined;
  }, [restored, token]);
}
