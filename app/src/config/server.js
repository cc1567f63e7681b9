// How to call the server.
import { version } from '../../package.json';

export { SERVER_URL } from './serverUrl';

export const APP_VERSION = version;

/** Lets the server tell an app that is too old for it to update. */
export const VERSION_HEADER = { 'App-Version': APP_VERSION };

export const REQUEST_TIMEOUT_MS = 10_000;

/** The header that proves who is calling. */
export const bearer = (token) => ({ Authorization: `Bearer ${token}` });
