// Whether the server can be reached, and how far its clock is from this device's.
import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true, clockOffsetMs: 0 },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    reachabilityChanged(state, { payload: serverAnswers }) {
      state.serverAnswers = serverAnswers;
    },
    clockCompared(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  selectors: {
    selectHasNetwork: (connection) => connection.hasNetwork,
    selectServerAnswers: (connection) => connection.serverAnswers,
    selectOffline: (connection) => !connection.hasNetwork || !connection.serverAnswers,
    selectClockOffset: (connection) => connection.clockOffsetMs,
  },
});

export const { networkChanged, reachabilityChanged, clockCompared } = connectionSlice.actions;
export const { selectHasNetwork, selectServerAnswers, selectOffline, selectClockOffset } =
  connectionSlice.selectors;
