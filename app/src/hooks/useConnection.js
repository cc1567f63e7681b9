// Whether the server can be reached.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { watchNetwork } from '../services/network';
import { watchForeground } from '../services/push/foreground';
import { baseApi } from '../store/baseApi';
import { probeServer } from '../store/clientListener';
import { reachabilityChanged, selectOffline } from '../store/connectionSlice';
import { selectToken } from '../store/sessionSlice';
import { refreshMe } from '../store/sessionThunks';
import { finishSignOuts } from '../store/signOuts';

const PROBE_EVERY_MS = 2000;

/** True while the device has no network or the server cannot be reached. */
export const useOffline = () => useSelector(selectOffline);

/** Watches the network, probes a lost server until it answers, and catches up when it does. */
export function useConnectionUpkeep() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const online = !useSelector(selectOffline);

  useEffect(
    () => watchNetwork((connected) => connected || dispatch(reachabilityChanged(false))),
    [dispatch],
  );

  // Only a reply from the server counts as being back online. What a phone reports about its
  // network goes stale while the app is suspended.
  useEffect(() => {
    if (online) return undefined;
    const timer = setInterval(probeServer, PROBE_EVERY_MS);
    const stops = [
      () => clearInterval(timer),
      watchNetwork((connected) => connected && probeServer()),
      watchForeground(probeServer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [online]);

  useEffect(() => {
    if (!online) return;
    dispatch(baseApi.internalActions.onOnline());
    finishSignOuts();
  }, [dispatch, online]);

  useEffect(() => {
    if (!token || !online) return undefined;
    dispatch(refreshMe());
    return watchForeground(() => dispatch(refreshMe()));
  }, [dispatch, token, online]);
}
