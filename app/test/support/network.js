// The phone's network, which a test can change: what gets through, and what NetInfo reports of it.
import { AxiosError, getAdapter } from 'axios';

const listeners = new Set();
const openStreams = new Set();
let reported;
let isUp = true;
let sentVersion = null;

export function addNetworkListener(listener) {
  listeners.add(listener);
  listener(reported);
  return () => listeners.delete(listener);
}

/** Brings the network up or down unknown to NetInfo, as happens to a suspended app on iOS. */
export function setNetworkUnnoticed(isConnected) {
  isUp = isConnected;
  if (!isUp) openStreams.forEach((stream) => stream.destroy());
}

export function setNetwork(state) {
  setNetworkUnnoticed(state.isConnected);
  reported = state;
  listeners.forEach((listener) => listener(state));
}

/** Ties a Node request to the network, so that it breaks when that is down. */
export function overNetwork(call) {
  if (!isUp) call.destroy();
  openStreams.add(call.on('close', () => openStreams.delete(call)));
}

function requireNetwork() {
  if (!isUp) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Makes the app pass for another version wherever it names its own, or for itself with null. */
export const setSentVersion = (version) => void (sentVersion = version);

/** An axios adapter that makes real requests, but not while the network is down. */
export async function sendOverNetwork(config) {
  requireNetwork();
  if (sentVersion && config.headers['App-Version']) config.headers['App-Version'] = sentVersion;
  return getAdapter('http')(config).finally(requireNetwork);
}
