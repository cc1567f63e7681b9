// Who is signed in. `me` and the badge are kept on the device, so the app can open offline.
import { createSlice } from '@reduxjs/toolkit';
import { serverEventReceived, sessionEnded } from './events';

const initialState = {
  restored: false,
  token: null,
  me: null,
  badge: 0,
  erasuresChecked: 0,
  endedBecause: null,
  tokenUnreadable: false,
};

function storeMe(state, { badge, now: _now, ...me }) {
  state.me = me;
  state.badge = badge;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRestored(state, { payload: token }) {
      state.token = token;
      state.restored = true;
      state.tokenUnreadable = false;
    },
    tokenReadFailed(state) {
      state.tokenUnreadable = true;
    },
    sessionStarted(state, { payload: { token, me } }) {
      state.token = token;
      state.endedBecause = null;
      storeMe(state, me);
    },
    meReceived(state, { payload: me }) {
      storeMe(state, me);
    },
    erasuresChecked(state, { payload: erasureCount }) {
      state.erasuresChecked = erasureCount;
    },
    badgeChanged(state, { payload: badge }) {
      state.badge = badge;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (_, { payload: endedBecause = null }) => ({
        ...initialState,
        restored: true,
        endedBecause,
      }))
      .addCase(serverEventReceived, (state, { payload }) => {
        state.badge = payload.badge ?? state.badge;
      }),
  selectors: {
    selectRestored: (session) => session.restored,
    selectTokenUnreadable: (session) => session.tokenUnreadable,
    selectToken: (session) => session.token,
    selectMe: (session) => session.me,
    selectBadge: (session) => session.badge,
    selectErasuresChecked: (session) => session.erasuresChecked,
    selectEndedBecause: (session) => session.endedBecause,
  },
});

export const {
  tokenRestored,
  tokenReadFailed,
  sessionStarted,
  meReceived,
  erasuresChecked,
  badgeChanged,
} = sessionSlice.actions;
export const {
  selectRestored,
  selectTokenUnreadable,
  selectToken,
  selectMe,
  selectBadge,
  selectErasuresChecked,
  selectEndedBecause,
} = sessionSlice.selectors;
