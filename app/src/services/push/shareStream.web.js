// Browsers allow six connections to a host, so tabs share one stream: the tab that was last in front
// holds it and relays its events. Web Locks would need HTTPS, which a private network may lack.
import { watchForeground } from './foreground';

/** `connect(handler)` opens the stream and returns a function that closes it, as this does. */
export function shareStream(name, connect, handler) {
  const otherTabs = new BroadcastChannel(name);
  let claimedAt = 0;
  let disconnect = null;

  function release() {
    disconnect?.();
    disconnect = null;
  }

  function claim() {
    release();
    // The fraction settles a tie between tabs that claim in the same millisecond.
    claimedAt = Date.now() + Math.random();
    otherTabs.postMessage({ claimedAt });
    disconnect = connect((event) => {
      otherTabs.postMessage({ event });
      return handler(event);
    });
  }

  function handOver() {
    if (disconnect) otherTabs.postMessage({ vacant: true });
    release();
  }

  otherTabs.onmessage = ({ data }) => {
    if (data.event) handler({ ...data.event, relayed: true });
    else if (data.vacant) claim();
    else if (data.claimedAt > claimedAt) release();
    // The other tab's claim was the older one, and it may not have heard ours.
    else if (disconnect) otherTabs.postMessage({ claimedAt });
  };
  const stopWatching = watchForeground(claim);
  window.addEventListener('pagehide', handOver);
  claim();

  return () => {
    stopWatching();
    window.removeEventListener('pagehide', handOver);
    handOver();
    otherTabs.close();
  };
}
