// A phone has the stream to itself. A suspended app's socket dies unnoticed, so it reconnects in front.
import { watchForeground } from './foreground';

/** `connect(handler)` opens the stream and returns a function that closes it, as this does. */
export function shareStream(_name, connect, handler) {
  let disconnect = connect(handler);
  const stopWatching = watchForeground(() => {
    disconnect();
    disconnect = connect(handler);
  });

  return () => {
    stopWatching();
    disconnect();
  };
}
