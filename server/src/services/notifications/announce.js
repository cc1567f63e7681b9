// Writes members' notifications in the transaction of their cause.
import { NOTIFICATION_KINDS } from '@dealer-car-buying/rules/notifications';
import * as Announcement from '../../models/Announcement.js';
import * as Notification from '../../models/Notification.js';
import { mailDueAtFor } from './mailFallback.js';

async function announce(tx, kind, listing, audience, details) {
  const sequence = await Announcement.insert(tx.db, {
    kind,
    listingId: listing.id,
    createdAt: tx.clock.now(),
    ...NOTIFICATION_KINDS[kind].word(listing, details),
  });
  await Notification.insertForAudience(tx.db, { sequence, mailDueAt: mailDueAtFor(tx) }, audience);
  tx.signal({ topic: 'announcement' });
  return sequence;
}

/** Resolves to the announcement's sequence number, if there was anyone to tell. */
export async function announceToDealerships(tx, kind, listing, dealershipIds, details) {
  if (dealershipIds.length) return announce(tx, kind, listing, { dealershipIds }, details);
}

export async function announceToMembers(tx, kind, listing, memberIds, details) {
  if (memberIds.length) await announce(tx, kind, listing, { memberIds }, details);
}

export const announceToStaff = (tx, kind, listing, details) =>
  announce(tx, kind, listing, {}, details);
