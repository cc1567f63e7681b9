// Keeps the session token in the phone's secure store.
import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';

// A background refresh has to read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const eraseToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
