// Gives a slice's reducer its lifetime: kept on the device or not, and wiped when the session ends.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, persistReducer } from 'redux-persist';
import { sessionEnded } from './events';

export const wipedAtSignOut = (reducer) => (state, action) =>
  reducer(sessionEnded.match(action) ? undefined : state, action);

/**
 * Each slice has its own entry in storage, so one that grows too large cannot lose the others.
 * A slice that changes what it stores adds a function to `migrations`, from the last shape to the
 * new one. Their count is its version, and the device runs those that it has not yet run.
 */
export const keptOnDevice = (key, reducer, { migrations = [], ...options } = {}) =>
  persistReducer(
    {
      key,
      storage: AsyncStorage,
      timeout: 0,
      version: migrations.length,
      migrate: createMigrate(Object.fromEntries(migrations.map((step, at) => [at + 1, step]))),
      ...options,
    },
    reducer,
  );
