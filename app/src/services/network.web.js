// Tells whether the browser has a network. In Chromium, NetInfo ignores these two events.
const EVENTS = ['online', 'offline'];

/** Calls `onChange(connected)` now and on each change, and returns a function that stops it. */
export function watchNetwork(onChange) {
  const report = () => onChange(window.navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
