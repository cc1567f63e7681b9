// Members' badges. Counting one reads all of a dealership's waiting cars, so a count is remembered,
// and moved on by the cars that have opened or ended since.
import * as Badge from '../../models/Badge.js';

export const viewerOf = ({ clock }, member) => ({
  memberId: member.id,
  dealershipId: member.dealershipId,
  now: clock.now(),
});

/** Counts afresh, as after a write. Staff have no badge. */
export async function countBadge(context, member) {
  if (!member.dealershipId) return 0;
  const viewer = viewerOf(context, member);
  const { dropsAt, ...counted } = await Badge.count(context.db, viewer);
  const known = { countedAt: viewer.now, dropsAt: dropsAt ?? Infinity, ...counted };
  context.caches.badges.set(member.id, known);
  return counted.badge;
}

const canBuildOn = (known, member, now) =>
  known?.badgeVersion === member.badgeVersion &&
  // A clock that has been set back opens cars again.
  now >= known.countedAt &&
  now < known.dropsAt &&
  member.marketVersion - known.marketVersion < Badge.CHANGES_KEPT / 2;

/** Moves on remembered badges that all hold for one version of the market. */
async function catchUp({ db, caches }, behind, through, now) {
  const after = behind[0].known.marketVersion;
  const memberIds = behind.map(({ id }) => id);
  const rows = await Badge.sumChanges(db, { memberIds, after, through, now });
  const changes = new Map(rows.map((row) => [row.memberId, row]));
  return behind.map(({ id, known }) => {
    const { change = 0, dropsAt = Infinity } = changes.get(id) ?? {};
    const badge = known.badge + change;
    const caughtUp = { badge, marketVersion: through, dropsAt: Math.min(known.dropsAt, dropsAt) };
    // A read or a quote that landed meanwhile has advanced `badgeVersion`, which voids this entry.
    caches.badges.set(id, { ...known, ...caughtUp, countedAt: now });
    return [id, badge];
  });
}

/** A map from id to badge, for members who were read with their sessions in one query. */
export async function recallBadges(context, members) {
  const now = context.clock.now();
  const badges = new Map();
  const behindByVersion = new Map();
  for (const member of members) {
    const { id, marketVersion } = member;
    const known = context.caches.badges.get(id);
    if (!known || !canBuildOn(known, member, now)) {
      badges.set(id, await countBadge(context, member));
    } else if (known.marketVersion >= marketVersion) {
      badges.set(id, known.badge);
    } else {
      if (!behindByVersion.has(known.marketVersion)) behindByVersion.set(known.marketVersion, []);
      behindByVersion.get(known.marketVersion).push({ id, known });
    }
  }
  for (const behind of behindByVersion.values()) {
    const caughtUp = await catchUp(context, behind, members[0].marketVersion, now);
    for (const [id, badge] of caughtUp) badges.set(id, badge);
  }
  return badges;
}

export const recallBadge = async (context, member) =>
  (await recallBadges(context, [member])).get(member.id);
