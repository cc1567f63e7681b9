// Whether the server can be reached and will serve this app, and how far its clock is from this device's.
import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { serverAnswers: true, needsUpdate: false, clockOffsetMs: 0 },
  reducers: {
    reachabilityChanged(state, { payload: serverAnswers }) {
      state.serverAnswers = serverAnswers;
    },
    updateNeedChanged(state, { payload: needsUpdate }) {
      state.needsUpdate = needsUpdate;
    },
    clockCompared(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  selectors: {
    selectOffline: (connection) => !connection.serverAnswers,
    selectNeedsUpdate: (connection) => connection.needsUpdate,
    selectClockOffset: (connection) => connection.clockOffsetMs,
  },
});

export const { reachabilityChanged, updateNeedChanged, clockCompared } = connectionSlice.actions;
export const { selectOffline, selectNeedsUpdate, selectClockOffset } = connectionSlice.selectors;
