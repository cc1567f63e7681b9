// How to call the server.
export { SERVER_URL } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The header that proves who is calling. */
export const bearer = (token) => ({ Authorization: `Bearer ${token}` });
