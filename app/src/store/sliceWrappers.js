// Gives a slice's reducer its lifetime: kept on the device or not, and wiped when the session ends.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer } from 'redux-persist';
import { sessionEnded } from './events';

export const wipedAtSignOut = (reducer) => (state, action) =>
  reducer(sessionEnded.match(action) ? undefined : state, action);

/** Each slice has its own entry in storage, so one that grows too large cannot lose the others. */
export const keptOnDevice = (key, reducer, options) =>
  persistReducer({ key, storage: AsyncStorage, timeout: 0, ...options }, reducer);
