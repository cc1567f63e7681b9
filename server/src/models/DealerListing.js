// Listings as one member sees them. No query here reads a rival's quote or an unreleased seller.
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce.js';
import { isUnfinished } from './Deal.js';
import { leavingNewIds } from './Listing.js';
import { withFirstPhoto } from './Photo.js';
import { linkBetween } from './Routing.js';
import { fetchPage, pageQuery, toPage } from './paging.js';
import { carSearches, fitsAny } from './searching.js';

/** What can change after publish. The rest is frozen, and comes from `listCards`. */
const STANDING = ['l.id', 'l.status', 'l.expiresAt', 'l.quoteCount', 'l.photoCount'];

const withRead = (query, { memberId }) =>
  query
    .leftJoin('listingReads as seen', (join) =>
      join.onRef('seen.listingId', '=', 'l.id').on('seen.memberId', '=', memberId),
    )
    .select(['seen.readAt', 'seen.passedAt']);

const OWN_QUOTE = [
  'q.id as quoteId',
  'q.amount as quoteAmount',
  'q.status as quoteStatus',
  'q.updatedAt as quoteUpdatedAt',
];

/** The seller's name and phone hang off the dealership's own deal, while that deal stands. */
const withOwnDeal = (query) =>
  query
    .leftJoin('sellerContacts as seller', (join) =>
      join.onRef('seller.listingId', '=', 'deal.listingId').on('deal.fellThroughAt', 'is', null),
    )
    .select([
      'deal.id as dealId',
      'deal.amount as dealAmount',
      'deal.acceptedAt',
      'deal.completedAt',
      'deal.fellThroughAt',
    ])
    .select(['seller.name as sellerName', 'seller.phone as sellerPhone']);

const waitingFor = (db, { dealershipId, now }) =>
  db
    .selectFrom('routings as r')
    .where('r.dealershipId', '=', dealershipId)
    .where('r.waiting', '=', sql.lit(1))
    // As a subquery, so that PostgreSQL keeps one plan instead of planning for each new time.
    .where('r.closesAt', '>', sql`(select cast(${now} as bigint))`)
    .where('r.listingId', 'not in', leavingNewIds(db));

const NEW_ORDERS = {
  newest: { by: 'r.publishedAt', key: 'r.listingId' },
  ending: { by: 'r.closesAt', key: 'r.listingId', direction: 'asc' },
  price: { by: 'l.askingPrice', key: 'l.id', direction: 'asc' },
  km: { by: 'l.odometerKm', key: 'l.id', direction: 'asc' },
};

function newPageQuery(db, viewer, { q, sort = 'newest', passed, cursor }) {
  const query = withRead(
    waitingFor(db, viewer).innerJoin('listings as l', 'l.id', 'r.listingId'),
    viewer,
  )
    .select(STANDING)
    .where('seen.passedAt', passed ? 'is not' : 'is', null)
    .$if(Boolean(q), (all) => all.where(fitsAny(db, 'l', carSearches(q))));
  return pageQuery(query, NEW_ORDERS[sort], cursor);
}

const selectTopOfNew = compileOnce((db, viewer) => newPageQuery(db, viewer, {}));

/** A viewer is `{ memberId, dealershipId, now }`. */
export async function listNew(db, viewer, filter) {
  const isTop = filter.sort === 'newest' && !filter.q && !filter.passed && !filter.cursor;
  return toPage(
    await (isTop ? selectTopOfNew(db, viewer) : newPageQuery(db, viewer, filter).execute()),
  );
}

const unreadBy = (db, viewer) =>
  waitingFor(db, viewer).where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('listingReads as seen')
          .select('seen.listingId')
          .whereRef('seen.listingId', '=', 'r.listingId')
          .where('seen.memberId', '=', viewer.memberId),
      ),
    ),
  );

const badgeOf = (db, viewer) => unreadBy(db, viewer).select((eb) => eb.fn.countAll().as('badge'));

const selectBadge = compileOnce((db, viewer) =>
  badgeOf(db, viewer).select((eb) => eb.fn.min('r.closesAt').as('dropsAt')),
);

/** Resolves to `{ badge, dropsAt }`: the count, and when the first of its listings closes. */
export const countBadge = async (db, viewer) => (await selectBadge(db, viewer))[0];

/** Many members' badges from one query, as a map by member id. */
export async function countBadges(db, memberIds, now) {
  if (!memberIds.length) return new Map();
  const viewer = { memberId: sql.ref('m.id'), dealershipId: sql.ref('m.dealershipId'), now };
  const rows = await db
    .selectFrom('members as m')
    .select(['m.id', badgeOf(db, viewer).as('badge')])
    .where('m.id', 'in', memberIds)
    .execute();
  return new Map(rows.map(({ id, badge }) => [id, badge]));
}

/** Those of `listingIds` that count towards the viewer's badge. */
export async function filterUnread(db, viewer, listingIds) {
  const rows = await unreadBy(db, viewer)
    .select('r.listingId')
    .where('r.listingId', 'in', listingIds)
    .execute();
  return rows.map(({ listingId }) => listingId);
}

const quotesOf = (db, { dealershipId }) =>
  db
    .selectFrom('quotes as q')
    .innerJoin('listings as l', 'l.id', 'q.listingId')
    .where('q.dealershipId', '=', dealershipId);

const HAS_STANDING = {
  open: (now) => sql`q.status = 'active' and l."expiresAt" > ${now}`,
  expired: (now) =>
    sql`q.status in ('active', 'expired') and (q.status = 'expired' or l."expiresAt" <= ${now})`,
  lost: () => sql`q.status = 'lost'`,
  withdrawn: () => sql`q.status = 'withdrawn'`,
  any: () => sql`q.status <> 'accepted'`,
};

export function listQuoted(db, viewer, { status = 'any', cursor }) {
  const query = quotesOf(db, viewer)
    .select([...STANDING, ...OWN_QUOTE])
    .where(HAS_STANDING[status](viewer.now));
  return fetchPage(query, { by: 'q.updatedAt', key: 'q.listingId' }, cursor);
}

const selectOpenQuotes = compileOnce((db, viewer) =>
  quotesOf(db, viewer)
    .select([sql`count(*)`.as('openCount'), sql`coalesce(sum(q.amount), 0)`.as('openTotal')])
    .where(HAS_STANDING.open(viewer.now)),
);

export const sumOpenQuotes = async (db, viewer) => (await selectOpenQuotes(db, viewer))[0];

// Far past any real time, so that one number sorts to-do deals ahead of finished ones.
const TO_DO_FIRST = sql`(deal."acceptedAt" + case when ${isUnfinished} then 100000000000000 else 0 end)`;

export function listDone(db, { dealershipId }, { cursor }) {
  const query = db
    .selectFrom('deals as deal')
    .innerJoin('listings as l', 'l.id', 'deal.listingId')
    .innerJoin('quotes as q', 'q.id', 'deal.quoteId')
    .$call(withOwnDeal)
    .select([...STANDING, ...OWN_QUOTE])
    .where('deal.dealershipId', '=', dealershipId);
  return fetchPage(query, { by: TO_DO_FIRST, key: 'deal.listingId' }, cursor);
}

const selectDetail = compileOnce((db, viewer) => {
  const own = (alias) => (join) =>
    join
      .onRef(`${alias}.listingId`, '=', 'l.id')
      .on(`${alias}.dealershipId`, '=', viewer.dealershipId);
  return withRead(db.selectFrom('listings as l'), viewer)
    .leftJoin('sellerContacts as place', 'place.listingId', 'l.id')
    .leftJoin('quotes as q', own('q'))
    .leftJoin('deals as deal', own('deal'))
    .$call(withOwnDeal)
    .selectAll('l')
    .select(['place.suburb', ...OWN_QUOTE])
    .where('l.id', '=', viewer.listingId)
    .where((eb) => eb.exists(linkBetween(db, viewer)));
});

/** Undefined for a listing that was not routed to the viewer's dealership. */
export const findDetail = async (db, viewer, listingId) =>
  (await selectDetail(db, { ...viewer, listingId }))[0];

/** The facts on a card, all frozen at publish. */
export const listCards = (db, ids) =>
  withFirstPhoto(db.selectFrom('listings as l'))
    .leftJoin('sellerContacts as place', 'place.listingId', 'l.id')
    .select([
      'l.id',
      'l.registration',
      'l.state',
      'l.vin',
      'l.year',
      'l.make',
      'l.model',
      'l.bodyType',
    ])
    .select(['l.odometerKm', 'l.askingPrice', 'l.variant', 'l.transmission', 'l.fuel'])
    .select(['l.publishedAt', 'l.closesAt', 'place.suburb'])
    .where('l.id', 'in', ids)
    .execute();
