// Writes notifications and hints to streams. Access and badges are read just before each write.
import * as Announcement from '../../models/Announcement.js';
import * as DealerListing from '../../models/DealerListing.js';
import * as Notification from '../../models/Notification.js';
import { inSlices, keepAllowed } from './listeners.js';
import { notePickedUp } from './mailFallback.js';

const MAX_CATCH_UP = 100;

/** Calls `write(stream, badge)` for each of the streams that still has access. */
export const writeToStreams = (context, streams, write) =>
  inSlices(streams, async (slice) => {
    const allowed = await keepAllowed(context, slice);
    const memberIds = allowed.map(({ member }) => member.id);
    const badges = await DealerListing.countBadges(context.db, memberIds, context.clock.now());
    for (const stream of allowed) await write(stream, badges.get(stream.member.id));
  });

/** Sends what the stream has not had yet, and tells whether that counts as picking it up. */
function notify(stream, announcements, badge) {
  const { channel, member } = stream;
  for (const announcement of announcements) {
    const { sequence: id, listingId } = announcement;
    if (id <= stream.lastId) continue;
    if (member.notificationsEnabled) channel.notify(announcement, badge);
    else channel.hint({ id, topic: 'listing', listingId }, badge);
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
  for (const { memberId, sequence } of notifications) {
    byMember.get(memberId)?.push(bySequence.get(sequence));
  }

  const pickedUpBy = [];
  const audience = streams.filter(({ member }) => byMember.get(member.id).length);
  await writeToStreams(context, audience, (stream, badge) => {
    if (notify(stream, byMember.get(stream.member.id), badge)) pickedUpBy.push(stream.member.id);
  });
  await notePickedUp(context, pickedUpBy, range);
}

/** Greets new streams, and sends each what it missed up to `through`, where live delivery goes on. */
export const welcome = (context, streams, through) =>
  writeToStreams(context, streams, async (stream, badge) => {
    const memberId = stream.member.id;
    // An id from the future was given out before the database was restored from a backup.
    const after = Math.min(stream.lastId ?? through, through);
    const range = { after, through, limit: MAX_CATCH_UP };
    const missed =
      after < through ? await Notification.listLatest(context.db, memberId, range) : [];
    stream.lastId = after;
    stream.channel.hint({ id: after, topic: 'connected' }, badge);
    if (missed.length && notify(stream, missed, badge)) {
      await notePickedUp(context, [memberId], { after: missed[0].sequence - 1, through });
    }
  });
