// The badge: how many waiting cars a member has not read. Two versions say whether a count still
// holds: the market's, which a car advances by opening or ending, and the dealership's own.
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { waitingFor } from './Waiting.js';

/** How far back, in versions, the market's changes are kept. */
export const CHANGES_KEPT = 500;

export const MARKET_VERSION = sql`(select coalesce(max(version), 0) from "marketChanges")`;

/** `change` is 1 for a car that opened and -1 for one that ended. Versions must commit in order. */
export async function noteMarketChange(db, { version, listingId, change }) {
  await db.insertInto('marketChanges').values({ version, listingId, change }).execute();
  await db
    .deleteFrom('marketChanges')
    .where('version', '<=', version - CHANGES_KEPT)
    .execute();
}

/** For any other write to a dealership's routings or its members' reads. It locks the dealership. */
export const noteDealershipChange = compileOnce((db, { dealershipId }) =>
  db
    .updateTable('dealerships')
    .set({ badgeVersion: sql`"badgeVersion" + 1` })
    .where('id', '=', dealershipId),
);

const isUnreadBy = (memberId) =>
  sql`not exists (select 1 from "listingReads" as seen
                  where seen."listingId" = r."listingId" and seen."memberId" = ${memberId})`;

const unreadBy = (db, viewer) => waitingFor(db, viewer).where(isUnreadBy(viewer.memberId));

const versionsOf = (dealershipId) => [
  MARKET_VERSION.as('marketVersion'),
  sql`(select "badgeVersion" from dealerships where id = ${dealershipId})`.as('badgeVersion'),
];

const selectCount = compileOnce((db, viewer) =>
  unreadBy(db, viewer)
    .select([sql`count(*)`.as('badge'), sql`min(r."closesAt")`.as('dropsAt')])
    .select(versionsOf(viewer.dealershipId)),
);

/** The `badge`, when the first of its cars closes (`dropsAt`), and the versions that it holds for. */
export const count = async (db, viewer) => (await selectCount(db, viewer))[0];

/**
 * What the market's changes `after` one version, `through` another, add to each member's badge, as rows
 * of `{ memberId, change, dropsAt }`. A member with no row has no change.
 */
export const sumChanges = compileOnce((db, { memberIds, after, through, now }) =>
  db
    .selectFrom('members as m')
    .crossJoin('marketChanges as c')
    .crossJoin('routings as r')
    .select(['m.id as memberId', sql`sum(c.change)`.as('change')])
    .select(sql`min(r."closesAt")`.as('dropsAt'))
    .where(isAnyOf(db, 'm.id', memberIds))
    .where('c.version', '>', after)
    .where('c.version', '<=', through)
    .whereRef('r.listingId', '=', 'c.listingId')
    .whereRef('r.dealershipId', '=', 'm.dealershipId')
    .where('r.closesAt', '>', now)
    .where(isUnreadBy(sql.ref('m.id')))
    // An ended car's routings stop waiting, so it is the quote that tells whether it was counted.
    .where(
      sql`not exists (select 1 from quotes as q
                      where q."listingId" = r."listingId" and q."dealershipId" = r."dealershipId")`,
    )
    .groupBy('m.id'),
);

/** Those of `listingIds` that count towards the viewer's badge. */
export async function filterUnread(db, viewer, listingIds) {
  const rows = await unreadBy(db, viewer)
    .select('r.listingId')
    .where('r.listingId', 'in', listingIds)
    .execute();
  return rows.map(({ listingId }) => listingId);
}
