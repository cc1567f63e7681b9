// Builds the store, restores what the device kept, and connects the API client to it.
import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';
import { connectClient } from '../api/client';
import { baseApi } from './baseApi';
import { createClientListener } from './clientListener';
import { connectionSlice } from './connectionSlice';
import './forgetErased';
import { listenerMiddleware } from './listeners';
import { listingEditsSlice } from './listingEditsSlice';
import './listings/followServer';
import { KEPT_SNAPSHOT } from './listings/keptSnapshot';
import { snapshotSlice } from './listings/snapshotSlice';
import { outcomesSlice } from './outcomesSlice';
import { createOutcomeTracker } from './outcomeTracker';
import { sessionSlice } from './sessionSlice';
import { restoreSession } from './sessionThunks';
import { keptOnDevice, wipedAtSignOut } from './sliceWrappers';
import { unsentRepliesSlice } from './unsentRepliesSlice';
import './unsentWork';

const createReducers = () => ({
  session: keptOnDevice('session', sessionSlice.reducer, {
    whitelist: ['me', 'badge', 'erasuresChecked'],
  }),
  connection: keptOnDevice('connection', connectionSlice.reducer, { whitelist: ['clockOffsetMs'] }),
  outcomes: keptOnDevice('outcomes', wipedAtSignOut(outcomesSlice.reducer)),
  unsentReplies: wipedAtSignOut(unsentRepliesSlice.reducer),
  listingEdits: wipedAtSignOut(listingEditsSlice.reducer),
  listings: keptOnDevice('listings', wipedAtSignOut(snapshotSlice.reducer), KEPT_SNAPSHOT),
  [baseApi.reducerPath]: baseApi.reducer,
});

// The development checks walk the whole state, which a long list makes slow without it being wrong.
const CHECKS = {
  immutableCheck: false,
  serializableCheck: {
    ignoredActions: [FLUSH, PERSIST, REHYDRATE],
    ignoredActionPaths: ['meta', 'payload.settled', 'payload.askNow'],
    ignoreState: true,
  },
};

export function createAppStore() {
  const store = configureStore({
    reducer: createReducers(),
    middleware: (defaults) =>
      defaults(CHECKS).prepend(listenerMiddleware).concat(baseApi.middleware),
  });
  const { track, resume } = createOutcomeTracker(store);
  connectClient({ ...createClientListener(store), track });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()).then(resume));
  return { store, persistor };
}
