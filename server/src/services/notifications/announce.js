// Writes members' notifications in the transaction of their cause.
import { NOTIFICATION_KINDS } from '@dealer-car-buying/rules/notifications';
import * as Announcement from '../../models/Announcement.js';
import * as MemberFilter from '../../models/MemberFilter.js';
import * as Notification from '../../models/Notification.js';
import { idsOf } from '../../utils/idsOf.js';
import { planFallback } from './fallback.js';
import { isHiddenBy, savedFilterOf } from './filters.js';
import { DAY } from '@dealer-car-buying/rules/durations';

/** A filter that limits a member's alerts keeps quiet about the cars that it hides. */
async function silenceFiltered({ db }, sequence, listing) {
  const members = await MemberFilter.listLimitingAlerts(db, sequence);
  const filtering = members.filter((member) => isHiddenBy(savedFilterOf(member), listing));
  if (filtering.length) await Notification.silence(db, sequence, idsOf(filtering));
}

async function announce(tx, kind, listing, audience, details) {
  const { word, isNewCar } = NOTIFICATION_KINDS[kind];
  const sequence = await Announcement.insert(tx.db, {
    kind,
    listingId: listing.id,
    createdAt: tx.clock.now(),
    ...word(listing, details),
  });
  await Notification.insertForAudience(tx.db, { sequence, ...planFallback(tx, kind) }, audience);
  if (isNewCar) await silenceFiltered(tx, sequence, listing);
  tx.signal({ topic: 'announcement' });
}

export async function announceToDealerships(tx, kind, listing, dealershipIds, details) {
  if (dealershipIds.length) await announce(tx, kind, listing, { dealershipIds }, details);
}

export async function announceToMembers(tx, kind, listing, memberIds, details) {
  if (memberIds.length) await announce(tx, kind, listing, { memberIds }, details);
}

export const announceToStaff = (tx, kind, listing, details) =>
  announce(tx, kind, listing, {}, details);

const KEPT_FOR = 3 * DAY;

/** Drops announcements, with their notifications, once no device would catch up on them. */
export async function forgetOldAnnouncements({ db, clock }) {
  const oldest = await Announcement.findOldest(db);
  if (!oldest || oldest.createdAt + KEPT_FOR > clock.now()) return false;
  await Announcement.remove(db, oldest.sequence);
  return true;
}
