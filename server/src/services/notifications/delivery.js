// Writes notifications and hints to streams. Access and badges are read just before each write.
import { isNewCar } from '@dealer-car-buying/rules/notifications';
import * as Announcement from '../../models/Announcement.js';
import * as Notification from '../../models/Notification.js';
import * as Waiting from '../../models/Waiting.js';
import { recallBadges } from '../../tuning/caches/badges.js';
import { recallCards } from '../../tuning/caches/cards.js';
import { distanceFrom, savedFilterOf } from './filters.js';
import { inSlices } from '../../utils/inSlices.js';
import { keepAllowed, STREAMS_PER_SLICE } from './listeners.js';
import { notePickedUp } from './fallback.js';

const MAX_CATCH_UP = 100;

/** Calls `write(streams, badges)` for each slice of the streams that still have access. */
export const writeToStreams = (context, streams, write) =>
  inSlices(streams, STREAMS_PER_SLICE, async (slice) => {
    const allowed = await keepAllowed(context, slice);
    const members = allowed.map(({ member }) => member);
    if (allowed.length) await write(allowed, await recallBadges(context, members));
  });

/** Makes the function that gives a new car as a member's New would, or null if it is not there. */
async function lookUpNewCars(context, streams, announcements) {
  const listingIds = announcements.filter(isNewCar).map(({ listingId }) => listingId);
  const memberIds = streams.map(({ member }) => member.id);
  const now = context.clock.now();
  const rows = listingIds.length
    ? await Waiting.listAmongForMembers(context.db, { memberIds, listingIds, now })
    : [];
  const cards = await recallCards(context, rows);
  const indexes = new Map(rows.map(({ memberId, id }, index) => [memberId + id, index]));
  return (member, listingId) => {
    const index = indexes.get(member.id + listingId);
    if (index === undefined) return null;
    const card = cards[index];
    return { card, own: rows[index], distanceKm: distanceFrom(savedFilterOf(member))(card), now };
  };
}

/** Sends what the stream has not had yet, and tells whether that counts as picking it up. */
function notify(stream, notifications, badge, newCarOf) {
  const { channel, member } = stream;
  for (const notification of notifications) {
    const { sequence: id, listingId, isSilent } = notification;
    if (id <= stream.lastId) continue;
    const newCar = isNewCar(notification) ? newCarOf(member, listingId) : undefined;
    if (member.notificationsEnabled && !isSilent) channel.notify(notification, badge, newCar);
    else channel.hint({ id, topic: 'listing', listingId }, badge, newCar);
    stream.lastId = id;
  }
  return !stream.acknowledges && channel.isOpen();
}

/** Delivers the announcements in the range `{ after, through }` to those of `streams` they are for. */
export async function deliverAnnouncements(context, streams, range) {
  const [announcements, notifications] = await Promise.all([
    Announcement.listBetween(context.db, range.after, range.through),
    Notification.listBetween(context.db, range.after, range.through),
  ]);
  const bySequence = new Map(announcements.map((each) => [each.sequence, each]));
  const byMember = new Map(streams.map(({ member }) => [member.id, []]));
  for (const { memberId, sequence, isSilent, needsReceipt } of notifications) {
    byMember.get(memberId)?.push({ isSilent, needsReceipt, ...bySequence.get(sequence) });
  }

  const pickedUpBy = [];
  const audience = streams.filter(({ member }) => byMember.get(member.id).length);
  await writeToStreams(context, audience, async (slice, badges) => {
    const newCarOf = await lookUpNewCars(context, slice, announcements);
    for (const stream of slice) {
      const { id } = stream.member;
      if (notify(stream, byMember.get(id), badges.get(id), newCarOf)) pickedUpBy.push(id);
    }
  });
  await notePickedUp(context, pickedUpBy, range);
}

async function welcomeOne(context, stream, badge, through) {
  const memberId = stream.member.id;
  // An id from the future was given out before the database was restored from a backup.
  const after = Math.min(stream.lastId ?? through, through);
  const range = { memberId, after, through, limit: MAX_CATCH_UP };
  const missed =
    after < through ? (await Notification.listLatest(context.db, range)).reverse() : [];
  const newCarOf = await lookUpNewCars(context, [stream], missed);
  stream.lastId = after;
  stream.channel.hint({ id: after, topic: 'connected' }, badge);
  if (missed.length && notify(stream, missed, badge, newCarOf)) {
    await notePickedUp(context, [memberId], { after: missed[0].sequence - 1, through });
  }
}

/** Greets new streams, and sends each what it missed up to `through`, where live delivery goes on. */
export const welcome = (context, streams, through) =>
  writeToStreams(context, streams, async (slice, badges) => {
    for (const stream of slice) {
      await welcomeOne(context, stream, badges.get(stream.member.id), through);
    }
  });
