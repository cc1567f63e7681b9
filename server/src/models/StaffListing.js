// Listings as staff browse and search them.
import { readSearch } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';
import { toMobile } from '../utils/phones.js';
import { flaggedListingIds } from './Deal.js';
import { withFirstPhoto } from './Photo.js';
import { fetchPage } from './paging.js';
import { holdsText, matchesCar, phoneDigitsOf } from './searching.js';

// Any shorter code would be found in most VINs.
const MIN_VIN_SEARCH = 5;
const WHOLE_VIN = /^[A-HJ-NPR-Z\d]{16}\d$/;

function hasStatus(db, status, now) {
  if (status === 'flagged') return sql`l.id in ${flaggedListingIds(db)}`;
  if (status === 'open') return sql`l.status = 'open' and l."expiresAt" > ${now}`;
  if (status === 'expired')
    return sql`(l.status = 'expired' or (l.status = 'open' and l."expiresAt" <= ${now}))`;
  return sql`l.status = ${status}`;
}

/** Sellers are searched in one pass of their own table, far quicker than a look-up per listing. */
const hasSeller = (eb, condition) =>
  eb('l.id', 'in', eb.selectFrom('sellerContacts').select('listingId').where(condition));

function matchesSearch(eb, typed) {
  const mobile = toMobile(typed);
  if (mobile) return hasSeller(eb, eb('phone', '=', mobile));
  const { code } = readSearch(typed);
  if (WHOLE_VIN.test(typed.toUpperCase())) return eb('l.vin', '=', code);

  const digits = phoneDigitsOf(typed);
  const conditions = [
    matchesCar(eb, typed),
    code.length >= MIN_VIN_SEARCH && eb('l.vin', 'like', `%${code}%`),
    hasSeller(eb, digits ? eb('phone', 'like', `%${digits}%`) : holdsText('name', typed)),
  ];
  return eb.or(conditions.filter(Boolean));
}

export function listPage(db, { status, q, cursor }, now) {
  const topAmount = db
    .selectFrom('quotes as q')
    .select(sql`max(q.amount)`.as('amount'))
    .whereRef('q.listingId', '=', 'l.id')
    .where('q.status', '<>', 'withdrawn');
  const query = withFirstPhoto(db.selectFrom('listings as l'))
    .leftJoin('sellerContacts as seller', 'seller.listingId', 'l.id')
    .leftJoin('deals as won', 'won.listingId', 'l.id')
    .leftJoin('dealerships as winner', 'winner.id', 'won.dealershipId')
    .selectAll('l')
    .select([
      'seller.listingId as sellerOf',
      'seller.name',
      'seller.phone',
      'seller.suburb',
      topAmount.as('topAmount'),
    ])
    .select([
      'won.completedAt',
      'won.fellThroughAt',
      'winner.name as dealershipName',
      'winner.status as dealershipStatus',
    ])
    .$if(Boolean(status), (all) => all.where(hasStatus(db, status, now)))
    .$if(Boolean(q), (all) => all.where((eb) => matchesSearch(eb, q)));
  return fetchPage(query, { by: 'l.createdAt', key: 'l.id' }, cursor);
}

/** How many listings have each of `statuses`. */
export function countByStatus(db, statuses, now) {
  const counts = statuses.map((status) =>
    db
      .selectFrom('listings as l')
      .select(sql`count(*)`.as('count'))
      .where(hasStatus(db, status, now))
      .as(status),
  );
  return db.selectNoFrom(counts).executeTakeFirst();
}
