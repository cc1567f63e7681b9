// What the event stream carries.
import { pick } from '../utils/pick.js';

export const presentNotification = (announcement, badge) => ({
  ...pick(announcement, ['kind', 'listingId', 'title', 'body']),
  badge,
});

export const presentHint = (hint, badge) => ({
  kind: 'refresh',
  ...pick(hint, ['topic', 'listingId', 'phone']),
  badge,
});
