// Drops announcements, with their notifications, once no device would catch up on them.
import { DAY } from '@dealer-car-buying/rules/durations';
import * as Announcement from '../../models/Announcement.js';

const KEPT_FOR = 3 * DAY;

export async function forgetOldAnnouncements({ db, clock }) {
  const oldest = await Announcement.findOldest(db);
  if (!oldest || oldest.createdAt + KEPT_FOR > clock.now()) return false;
  await Announcement.remove(db, oldest.sequence);
  return true;
}
