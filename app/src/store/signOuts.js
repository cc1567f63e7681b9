// Sign-outs that the server has not heard of yet. The token is gone from the device at once; what
// is kept, across restarts, is a key that can only end its session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';

const PREFIX = 'signOut/';

export const isSignOutKey = (key) => key.startsWith(PREFIX);

export const rememberSignOut = (signOutKey) => AsyncStorage.setItem(PREFIX + signOutKey, 'due');

/** Tells the server of each one. Any that fails is tried again at the next connection. */
export async function finishSignOuts() {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  await Promise.allSettled(
    keys.filter(isSignOutKey).map(async (key) => {
      const data = { signOutKey: key.slice(PREFIX.length) };
      await request({ method: 'POST', url: ENDPOINTS.revokeSignIn, data });
      await AsyncStorage.removeItem(key);
    }),
  );
}
