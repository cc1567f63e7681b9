// The phone's network as NetInfo reports it, which a test can change.
const listeners = new Set();
let current;

export function addNetworkListener(listener) {
  listeners.add(listener);
  listener(current);
  return () => listeners.delete(listener);
}

export function setNetwork(state) {
  current = state;
  listeners.forEach((listener) => listener(state));
}
