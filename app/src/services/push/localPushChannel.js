// The local PushChannel: needs no server, and fires a test notification on demand.
import { setIconBadge } from './notifier';

const TEST_NOTIFICATION = {
  kind: 'test',
  title: 'Test notification',
  body: 'Notifications are working on this device.',
};

const handlers = new Set();

export const localPushChannel = {
  register: async () => 'local',
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  setBadge: setIconBadge,
  fire: () => handlers.forEach((handler) => handler(TEST_NOTIFICATION)),
};
