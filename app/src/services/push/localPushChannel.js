// The local PushChannel: needs no server, and fires a test notification on demand.
import { setIconBadge } from './notifier';
import { createSubscribers } from './subscribers';

const TEST_NOTIFICATION = {
  kind: 'test',
  title: 'Test notification',
  body: 'Notifications are working on this device.',
};

const receivers = createSubscribers();

export const localPushChannel = {
  register: async () => 'local',
  onReceive: receivers.add,
  setBadge: setIconBadge,
  fire: () => receivers.tell(TEST_NOTIFICATION),
};
