// Listings as one member sees them. No query here reads a rival's quote or an unreleased seller.
import {
  CONDITION_FIELDS,
  PRICING_FIELDS,
  VEHICLE_FIELDS,
} from '@dealer-car-buying/rules/listingFields';
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { fitsSearch } from './ListingWords.js';
import { withMarks } from './Marks.js';
import { withFirstPhoto } from './Photo.js';
import { withLatestRevision } from './QuoteRevision.js';
import { linkBetween } from './Routing.js';
import { fetchPage } from './paging.js';

const CARD_COLUMNS = [
  ...['id', 'version', 'status', 'publishedAt', 'closesAt', 'expiresAt'],
  ...['quoteCount', 'photoCount', 'latitude', 'longitude', 'searchText'],
  ...Object.keys({ ...VEHICLE_FIELDS, ...PRICING_FIELDS, ...CONDITION_FIELDS }),
].map((name) => `l.${name}`);

/** A card is what every routed dealership may know of a listing. */
const cards = (db) =>
  withFirstPhoto(db.selectFrom('listings as l'))
    .leftJoin('sellerContacts as place', 'place.listingId', 'l.id')
    .select([...CARD_COLUMNS, 'place.suburb']);

export const listCards = compileOnce((db, { ids }) => cards(db).where(isAnyOf(db, 'l.id', ids)));

/** Cards with the viewer's marks, quote and deal. The seller hangs off a deal that stands. */
function seenBy(db, viewer) {
  const own = (alias) => (join) =>
    join
      .onRef(`${alias}.listingId`, '=', 'l.id')
      .on(`${alias}.dealershipId`, '=', viewer.dealershipId);
  return withMarks(cards(db), viewer)
    .leftJoin('quotes as q', own('q'))
    .$call(withLatestRevision)
    .select(['q.id as quoteId', 'q.amount as quoteAmount', 'q.status as quoteStatus'])
    .select(['q.updatedAt as quoteUpdatedAt', 'latest.memberName as quoteMemberName'])
    .leftJoin('deals as deal', own('deal'))
    .select(['deal.id as dealId', 'deal.amount as dealAmount', 'deal.acceptedAt'])
    .select(['deal.completedAt', 'deal.fellThroughAt', 'deal.pricePaid', 'deal.stockNumber'])
    .leftJoin('sellerContacts as seller', (join) =>
      join.onRef('seller.listingId', '=', 'deal.listingId').on('deal.fellThroughAt', 'is', null),
    )
    .select(['seller.name as sellerName', 'seller.phone as sellerPhone']);
}

/** For `ids` that came from the viewer's own list. */
export const listSeenBy = compileOnce((db, viewer) =>
  seenBy(db, viewer).where(isAnyOf(db, 'l.id', viewer.ids)),
);

const selectDetail = compileOnce((db, viewer) =>
  seenBy(db, viewer)
    .where('l.id', '=', viewer.listingId)
    .where((eb) => eb.exists(linkBetween(db, viewer))),
);

/** Undefined for a listing that was not routed to the viewer's dealership. */
export const findDetail = async (db, viewer, listingId) =>
  (await selectDetail(db, { ...viewer, listingId }))[0];

/** Narrows a dealership's quotes or deals, aliased `own`, by a search and by its stars. */
function narrowed(db, table, { dealershipId }, { q, starred }) {
  const stars = db.selectFrom('stars').select('listingId').where('dealershipId', '=', dealershipId);
  return db
    .selectFrom(table)
    .select('own.listingId as id')
    .where('own.dealershipId', '=', dealershipId)
    .$if(starred !== undefined, (all) =>
      all.where('own.listingId', starred ? 'in' : 'not in', stars),
    )
    .$if(Boolean(q), (all) => all.where(fitsSearch('own.listingId', q)));
}

const ofListing = (column) =>
  sql`(select ${sql.id(column)} from listings where id = own."listingId")`;

const HAS_STATUS = {
  open: (now) => sql`(own.status = 'active' and ${ofListing('expiresAt')} > ${now})`,
  expired: (now) =>
    sql`own.status in ('active', 'expired') and (own.status = 'expired' or ${ofListing('expiresAt')} <= ${now})`,
  lost: () => sql`own.status = 'lost'`,
  withdrawn: () => sql`own.status = 'withdrawn'`,
  any: () => sql`own.status <> 'accepted'`,
};

// Far past any real time, so that one number can sort one group of rows ahead of the rest.
const FAR = sql.raw('100000000000000');

/** A page of the ids in My Quotes: latest first, or the open ones by `ending` and then the rest. */
export function pageQuoted(db, viewer, { status = 'any', sort, memberId, cursor, ...narrowing }) {
  const query = narrowed(db, 'quotes as own', viewer, narrowing)
    .where(HAS_STATUS[status](viewer.now))
    .$if(Boolean(memberId), (all) => all.where('own.memberId', '=', memberId));
  const ending = sql`(case when ${HAS_STATUS.open(viewer.now)}
                      then ${ofListing('closesAt')} - ${FAR} else -own."updatedAt" end)`;
  const order = sort === 'ending' ? { by: ending, direction: 'asc' } : { by: 'own.updatedAt' };
  return fetchPage(query, { ...order, key: 'own.listingId' }, cursor);
}

const selectOpenQuotes = compileOnce((db, viewer) =>
  db
    .selectFrom('quotes as own')
    .select([sql`count(*)`.as('openCount'), sql`coalesce(sum(own.amount), 0)`.as('openTotal')])
    .where('own.dealershipId', '=', viewer.dealershipId)
    .where(HAS_STATUS.open(viewer.now)),
);

export const sumOpenQuotes = async (db, viewer) => (await selectOpenQuotes(db, viewer))[0];

// In the words of the index `dealsToDoFirst`.
const TO_DO_FIRST = sql`(own."acceptedAt" + case when (own."completedAt" is null and own."fellThroughAt" is null) then ${FAR} else 0 end)`;

const wonBetween = (query, { from, until }) =>
  query.where('own.acceptedAt', '>=', from).where('own.acceptedAt', '<', until);

/** A page of the ids in Deal Done, of any `period`, with the unfinished deals first. */
export function pageDone(db, viewer, { period, cursor, ...narrowing }) {
  const query = narrowed(db, 'deals as own', viewer, narrowing);
  const order = { by: TO_DO_FIRST, key: 'own.listingId' };
  return fetchPage(period ? wonBetween(query, period) : query, order, cursor);
}

/** The `count` and `total` of the deals won in a period, but for those that fell through. */
export const sumDeals = (db, { dealershipId }, period) =>
  wonBetween(db.selectFrom('deals as own'), period)
    .select(sql`count(*)`.as('count'))
    .select(sql`coalesce(sum(coalesce(own."pricePaid", own.amount)), 0)`.as('total'))
    .where('own.dealershipId', '=', dealershipId)
    .where('own.fellThroughAt', 'is', null)
    .executeTakeFirst();

/** For each dealership that a listing was routed to, how many other quotes it has while open. */
export const listOtherQuoteCounts = (db, listingId) =>
  db
    .selectFrom('listings as l')
    .innerJoin('routings as r', 'r.listingId', 'l.id')
    .leftJoin('quotes as q', (join) =>
      join
        .onRef('q.listingId', '=', 'l.id')
        .onRef('q.dealershipId', '=', 'r.dealershipId')
        .on('q.status', '=', 'active'),
    )
    .select('r.dealershipId')
    .select(sql`l."quoteCount" - case when q.id is null then 0 else 1 end`.as('otherQuoteCount'))
    .where('l.id', '=', listingId)
    .where('l.status', '=', 'open')
    .execute();
