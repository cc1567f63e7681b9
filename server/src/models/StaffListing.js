// Listings as staff browse and search them.
import { readSearch } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';
import { isAnyOf } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';
import { toMobile } from '../utils/phones.js';
import * as Attention from './Attention.js';
import { flaggedListingIds } from './Deal.js';
import { withFirstPhoto } from './Photo.js';
import { mergePages, pageQuery, toPage } from './paging.js';
import { anyOf, containing, lookUp, phoneDigitsOf, unindexed } from './searching.js';

// Any shorter code would be found in most VINs.
const PART_OF_VIN = /^[A-HJ-NPR-Z\d]{5,}$/;
const WHOLE_VIN = /^[A-HJ-NPR-Z\d]{16}\d$/;
const WILDCARD = /[%_\\]/;
const NEWEST_FIRST = { by: 'l.createdAt', key: 'l.id' };

// No index has this order, so the few rows are found first instead of being met among all others.
const FEW_NEWEST_FIRST = { by: sql`(l."createdAt" + 0)`, key: 'l.id' };

const NEWEST_SELLERS_FIRST = { by: 'contact.draftedAt', key: 'contact.listingId' };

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

// Each name stands for many listings, so fewer of them make a term common.
const CAR_NAMES = { table: 'carNames', key: 'searchText', alias: 'l', most: 100 };
const CODES = { table: 'listings', key: 'id', alias: 'l' };
const SELLERS = { table: 'sellerContacts', key: 'listingId', alias: 'contact' };

/** Each word begins a word of the make, model, variant or year, or all of them together do. */
function carNameSearches({ words, code }) {
  const beginning = (starts) => containing('searchText', ...starts.map((start) => ` ${start}`));
  if (!code) return [];
  return [beginning(words), ...(words.length > 1 ? [beginning([code.toLowerCase()])] : [])];
}

const codeSearches = ({ code }) => [
  ...(code ? [containing('registration', code)] : []),
  ...(PART_OF_VIN.test(code) ? [containing('vin', code)] : []),
];

function sellerSearches(typed) {
  const digits = phoneDigitsOf(typed);
  if (digits) return [containing('phone', digits)];
  return WILDCARD.test(typed) ? [] : [{ ...containing('name', typed), inAnyCase: true }];
}

/**
 * Resolves to the ways of which a matching listing has one, each as `{ rows, order }`: a query of
 * listings, and the order in which to read them when no status narrows them.
 */
async function waysToMatch(db, typed) {
  const cars = db.selectFrom('listings as l');
  const sellers = cars.innerJoin('sellerContacts as contact', 'contact.listingId', 'l.id');
  const way = (rows, condition, order) =>
    condition ? [{ rows: rows.where(condition), order }] : [];

  const mobile = toMobile(typed);
  if (mobile) return way(sellers, sql`contact.phone = ${mobile}`, FEW_NEWEST_FIRST);
  const search = readSearch(typed);
  if (WHOLE_VIN.test(typed.toUpperCase())) {
    return way(cars, sql`l.vin = ${search.code}`, FEW_NEWEST_FIRST);
  }
  const [byName, byCode, bySeller] = await Promise.all([
    lookUp(db, CAR_NAMES, carNameSearches(search)),
    lookUp(db, CODES, codeSearches(search)),
    lookUp(db, SELLERS, sellerSearches(typed)),
  ]);
  if (byName.common || byCode.common) {
    // Every listing is being read anyway, and the page fills soonest if any match counts.
    const all = cars.leftJoin('sellerContacts as contact', 'contact.listingId', 'l.id');
    return way(all, anyOf([byName, byCode, bySeller].flatMap(Object.values)), NEWEST_FIRST);
  }
  return [
    ...way(cars, byName.rare, FEW_NEWEST_FIRST),
    ...way(cars, byCode.rare, FEW_NEWEST_FIRST),
    ...way(sellers, bySeller.rare, FEW_NEWEST_FIRST),
    ...way(sellers, bySeller.common, NEWEST_SELLERS_FIRST),
  ];
}

const isFew = ({ order }) => order === FEW_NEWEST_FIRST;

async function pageNewestFirst(db, { status, cursor }, ways, now) {
  const pages = ways.flatMap((way) =>
    waysToHave(db, status, now).map(({ condition, order }) =>
      // A search's few rows are read first. Failing that, the index of the status leads.
      isFew(way)
        ? pageQuery(way.rows.where(unindexed(condition)), way.order, cursor)
        : pageQuery(way.rows.where(condition), status ? order : way.order, cursor),
    ),
  );
  return toPage(await mergePages(db, pages, 'desc').execute());
}

function pageNeedingAttention(db, { q, cursor }, ways, now) {
  const isFound = (way, listingId) =>
    isFew(way)
      ? unindexed(sql`${listingId} in ${way.rows.select('l.id')}`)
      : sql`exists (select 1 from ${way.rows.select('l.id')} found where found.id = ${listingId})`;
  const matches = (listingId) => anyOf(ways.map((way) => isFound(way, listingId)));
  return Attention.listPage(db, now, cursor, q && matches);
}

/** All that a row of staff's list shows, for the listings with these `ids`. */
const selectRows = compileOnce((db, { ids }) => {
  const ofQuotes = (value) =>
    db.selectFrom('quotes as q').select(value.as('value')).whereRef('q.listingId', '=', 'l.id');
  return withFirstPhoto(db.selectFrom('listings as l').where(isAnyOf(db, 'l.id', ids)))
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
});

/** The page's ids are found first, so that only its own rows are joined. */
export async function listPage(db, filter, now) {
  const everyListing = { rows: db.selectFrom('listings as l'), order: NEWEST_FIRST };
  const ways = filter.q ? await waysToMatch(db, filter.q) : [everyListing];
  if (!ways.length) return toPage([]);
  const findPage = filter.status === 'attention' ? pageNeedingAttention : pageNewestFirst;
  const page = await findPage(db, filter, ways, now);
  const ids = page.rows.map(({ sortKey }) => sortKey);
  const rows = await selectRows(db, { ids });
  return { ...page, rows: rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)) };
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
