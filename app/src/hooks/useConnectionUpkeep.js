// Watches the network, probes a lost server until it answers, and catches up when it does.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { watchNetwork } from '../services/network';
import { baseApi } from '../store/baseApi';
import { probeServer } from '../store/clientListener';
import { networkChanged, selectHasNetwork, selectServerAnswers } from '../store/connectionSlice';
import { selectToken } from '../store/sessionSlice';
import { refreshMe } from '../store/sessionThunks';

const PROBE_EVERY_MS = 2000;

export function useConnectionUpkeep() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const hasNetwork = useSelector(selectHasNetwork);
  const serverAnswers = useSelector(selectServerAnswers);
  const online = hasNetwork && serverAnswers;

  useEffect(() => watchNetwork((connected) => dispatch(networkChanged(connected))), [dispatch]);

  useEffect(() => {
    if (!hasNetwork || serverAnswers) return undefined;
    const timer = setInterval(probeServer, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, serverAnswers]);

  useEffect(() => {
    if (online) dispatch(baseApi.internalActions.onOnline());
  }, [dispatch, online]);

  useEffect(() => {
    if (!token || !online) return undefined;
    dispatch(refreshMe());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(refreshMe());
    });
    return () => subscription.remove();
  }, [dispatch, token, online]);
}
