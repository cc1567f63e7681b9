// Keeps the session token in the browser's storage, as the web has no secure store.
const KEY = 'sessionToken';

export const readToken = async () => window.localStorage.getItem(KEY);
export const writeToken = async (token) => window.localStorage.setItem(KEY, token);
export const eraseToken = async () => window.localStorage.removeItem(KEY);
