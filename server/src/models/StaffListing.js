// Listings as staff browse and search them.
import { readSearch } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';
import { toMobile } from '../utils/phones.js';
import * as Attention from './Attention.js';
import { flaggedListingIds } from './Deal.js';
import { withFirstPhoto } from './Photo.js';
import { fetchPage, pageQuery } from './paging.js';
import {
  anyOf,
  carSearches,
  conditionsOn,
  containing,
  fitsAny,
  lookUp,
  phoneDigitsOf,
} from './searching.js';

// Any shorter code would be found in most VINs.
const PART_OF_VIN = /^[A-HJ-NPR-Z\d]{5,}$/;
const WHOLE_VIN = /^[A-HJ-NPR-Z\d]{16}\d$/;
const WILDCARD = /[%_\\]/;
const NEWEST_FIRST = { by: 'l.createdAt', key: 'l.id' };

// No index has this order, so the few rows are found first instead of being met among all others.
const FEW_NEWEST_FIRST = { by: sql`(l."createdAt" + 0)`, key: 'l.id' };

const many = (condition) => ({ condition, order: NEWEST_FIRST });
const few = (condition) => ({ condition, order: FEW_NEWEST_FIRST });

/** A listing with this status meets one of these conditions, each of which has its own index. */
function waysToHave(db, status, now) {
  if (!status) return [many(sql`true`)];
  if (status === 'flagged') return [few(sql`l.id in ${flaggedListingIds(db)}`)];
  if (status === 'open') return [many(sql`l.status = 'open' and l."expiresAt" > ${now}`)];
  const isStored = many(sql`l.status = ${status}`);
  if (status !== 'expired') return [isStored];
  return [isStored, few(sql`l.status = 'open' and l."expiresAt" <= ${now}`)];
}

const sellersWhere = (db, condition) =>
  db.selectFrom('sellerContacts as contact').select('contact.listingId').where(condition);

function sellerSearches(typed) {
  const digits = phoneDigitsOf(typed);
  if (digits) return [containing('phone', digits)];
  return WILDCARD.test(typed) ? [] : [{ ...containing('name', typed), inAnyCase: true }];
}

/** Resolves to the conditions of which a matching listing meets one. */
async function waysToMatch(db, typed) {
  const mobile = toMobile(typed);
  if (mobile) return [sql`l.id in ${sellersWhere(db, sql`phone = ${mobile}`)}`];
  const { code } = readSearch(typed);
  if (WHOLE_VIN.test(typed.toUpperCase())) return [sql`l.vin = ${code}`];

  const vinSearches = PART_OF_VIN.test(code) ? [containing('vin', code)] : [];
  const [cars, sellers] = await Promise.all([
    lookUp(db, { table: 'listings', key: 'id' }, [...carSearches(typed), ...vinSearches]),
    lookUp(db, { table: 'sellerContacts', key: 'listingId' }, sellerSearches(typed)),
  ]);
  const conditions = conditionsOn(db, 'l', 'id', {
    ...cars,
    keys: [...cars.keys, ...sellers.keys],
  });
  if (!sellers.common.length) return conditions;
  const seller = sellersWhere(db, fitsAny(db, 'contact', sellers.common)).whereRef(
    'contact.listingId',
    '=',
    'l.id',
  );
  return [...conditions, sql`${seller} is not null`];
}

/** A subquery of the ids that can be on the page, so that only those rows are joined. */
async function pageIds(db, { status, q, cursor }, now) {
  const all = db.selectFrom('listings as l');
  const matching = q ? all.where(anyOf(await waysToMatch(db, q))) : all;
  return waysToHave(db, status, now)
    .map(({ condition, order }) => pageQuery(matching.where(condition), order, cursor))
    .map((page) => db.selectFrom(page.as('page')).select('sortKey'))
    .reduce((ids, more) => ids.unionAll(more));
}

/** Adds to a query of listings all that a row of staff's list shows. */
function withRowDetails(db, listings) {
  const ofQuotes = (value) =>
    db.selectFrom('quotes as q').select(value.as('value')).whereRef('q.listingId', '=', 'l.id');
  return withFirstPhoto(listings)
    .leftJoin('sellerContacts as seller', 'seller.listingId', 'l.id')
    .leftJoin('deals as won', 'won.listingId', 'l.id')
    .leftJoin('dealerships as winner', 'winner.id', 'won.dealershipId')
    .selectAll('l')
    .select([
      'seller.listingId as sellerOf',
      'seller.name',
      'seller.phone',
      'seller.suburb',
      ofQuotes(sql`max(q.amount)`)
        .where('q.status', '<>', 'withdrawn')
        .as('topAmount'),
      ofQuotes(sql`count(*)`).as('offerCount'),
    ])
    .select([
      'won.amount as dealAmount',
      'won.acceptedAt',
      'won.completedAt',
      'won.fellThroughAt',
      'winner.name as dealershipName',
      'winner.status as dealershipStatus',
      'winner.phone as dealershipPhone',
    ]);
}

async function listNeedingAttention(db, { q, cursor }, now) {
  const queue = db.selectFrom(Attention.queue(db, now).as('queue'));
  const matching = q
    ? queue
        .innerJoin('listings as l', 'l.id', 'queue.listingId')
        .where(anyOf(await waysToMatch(db, q)))
    : queue;
  const order = { by: 'queue.position', key: 'queue.listingId', direction: 'asc' };
  const page = db
    .selectFrom(pageQuery(matching, order, cursor).as('page'))
    .innerJoin('listings as l', 'l.id', 'page.sortKey');
  return fetchPage(withRowDetails(db, page), { ...order, by: 'page.sortValue', key: 'l.id' });
}

export async function listPage(db, filter, now) {
  if (filter.status === 'attention') return listNeedingAttention(db, filter, now);
  const page = db.selectFrom('listings as l').where('l.id', 'in', await pageIds(db, filter, now));
  return fetchPage(withRowDetails(db, page), NEWEST_FIRST);
}

/** How many listings have each of `statuses`. */
export function countByStatus(db, statuses, now) {
  const counts = statuses.map((status) =>
    db
      .selectFrom('listings as l')
      .select(sql`count(*)`.as('count'))
      .where(anyOf(waysToHave(db, status, now).map(({ condition }) => condition)))
      .as(status),
  );
  return db.selectNoFrom(counts).executeTakeFirst();
}
