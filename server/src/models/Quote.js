// Quotes: one row per dealership per listing, holding its current amount.
import { v7 as newId } from 'uuid';
import { compileOnce } from '../tuning/compileOnce.js';

const colleaguesWhoQuoted = (db, memberId) =>
  db
    .selectFrom('quoteRevisions as earlier')
    .select('earlier.memberId')
    .whereRef('earlier.quoteId', '=', 'q.id')
    .whereRef('earlier.offerNumber', '=', 'q.offerNumber')
    .where('earlier.memberId', '<>', memberId);

const selectOwn = compileOnce((db, { listingId, dealershipId, memberId, idempotencyKey }) =>
  db
    .selectFrom('quotes as q')
    .leftJoin('quoteRevisions as r', (join) =>
      join.onRef('r.quoteId', '=', 'q.id').on('r.idempotencyKey', '=', idempotencyKey),
    )
    .selectAll('q')
    .select('r.amount as amountUnderKey')
    .select(colleaguesWhoQuoted(db, memberId).limit(1).as('colleagueId'))
    .where('q.listingId', '=', listingId)
    .where('q.dealershipId', '=', dealershipId),
);

/**
 * The dealership's quote, with the `amountUnderKey` that any `idempotencyKey` has already saved,
 * and a `colleagueId` if someone other than `memberId` has entered an amount for it.
 */
export const findOwn = async (db, { memberId = null, idempotencyKey = null, ...quote }) =>
  (await selectOwn(db, { ...quote, memberId, idempotencyKey }))[0];

export async function listColleagueIds(db, quoteId, memberId) {
  const rows = await colleaguesWhoQuoted(db, memberId)
    .innerJoin('quotes as q', 'q.id', 'earlier.quoteId')
    .where('q.id', '=', quoteId)
    .distinct()
    .execute();
  return rows.map((row) => row.memberId);
}

const upsert = compileOnce(
  (db, { id, listingId, dealershipId, memberId, amount, offerNumber, now }) => {
    const standing = { memberId, amount, offerNumber, status: 'active', updatedAt: now };
    return db
      .insertInto('quotes')
      .values({ id, listingId, dealershipId, createdAt: now, ...standing })
      .onConflict((conflict) =>
        conflict.columns(['listingId', 'dealershipId']).doUpdateSet(standing),
      )
      .returning('id');
  },
);

/** Makes the dealership's quote stand at `amount`, and gives its id. */
export const save = async (db, values) => (await upsert(db, { id: newId(), ...values }))[0].id;

/** A listing's quotes with their dealerships, highest first; the earlier of equal ones leads. */
export const listOfListing = (db, listingId) =>
  db
    .selectFrom('quotes as q')
    .innerJoin('dealerships as d', 'd.id', 'q.dealershipId')
    .selectAll('q')
    .select(['d.name as dealershipName', 'd.status as dealershipStatus'])
    .where('q.listingId', '=', listingId)
    .orderBy('q.amount', 'desc')
    .orderBy('q.updatedAt')
    .orderBy('q.offerNumber')
    .execute();

/** The offers that a seller can choose from, in the same order. */
export const listActive = async (db, listingId) =>
  (await listOfListing(db, listingId)).filter(({ status }) => status === 'active');

export const listActiveOfDealership = (db, dealershipId) =>
  db
    .selectFrom('quotes')
    .select(['id', 'listingId'])
    .where('dealershipId', '=', dealershipId)
    .where('status', '=', 'active')
    .orderBy('listingId')
    .execute();

export const setStatus = (db, id, status) =>
  db.updateTable('quotes').set({ status }).where('id', '=', id).execute();

/** Gives a listing's active quotes their final status, and returns their dealerships' ids. */
export async function settleActive(db, listingId, status) {
  const settled = await db
    .updateTable('quotes')
    .set({ status })
    .where('listingId', '=', listingId)
    .where('status', '=', 'active')
    .returning('dealershipId')
    .execute();
  return settled.map(({ dealershipId }) => dealershipId);
}
