// One stream and one announcer for all who listen in this process: the screens, "Stay connected" and
// the background task. Each may start or end while another runs, and nothing may be shown twice.
import { createAnnouncer } from './announcer';
import { localPushChannel } from './localPushChannel';
import { createServerPushChannel } from './serverPushChannel';

let shared = null;

function startSharing({ token, memberId }) {
  const listeners = new Set();
  const tell = (name) => (news) => listeners.forEach((listener) => listener[name]?.(news));
  const channel = createServerPushChannel({ token, memberId, onRefused: tell('onRefused') });
  const announcer = createAnnouncer({ acknowledge: channel.acknowledge, onOpen: tell('onOpen') });
  const stopTests = localPushChannel.onReceive(announcer.receive);
  let disconnect = () => {};

  function reconnect() {
    if (!listeners.size) return;
    disconnect();
    disconnect = channel.onReceive((event) => {
      tell('onEvent')(event);
      return announcer.receive(event);
    });
  }

  async function leave(listener) {
    listeners.delete(listener);
    if (listeners.size) return;
    shared = shared?.token === token ? null : shared;
    [disconnect, stopTests, announcer.stop].forEach((stop) => stop());
    await announcer.finish();
  }

  return { token, listeners, reconnect, leave };
}

/**
 * Shows the member's notifications until `stop` is called. `listener` may have `onEvent(event)`,
 * `onOpen(notification)` for a toast's button, and `onRefused()` for when the server ends access.
 */
export function listen(session, listener) {
  if (shared?.token !== session.token) shared = startSharing(session);
  const { listeners, reconnect, leave } = shared;
  listeners.add(listener);
  // The socket of an app that was suspended is dead without a sign, so a newcomer never trusts it.
  reconnect();
  return { reconnect, stop: () => leave(listener) };
}
