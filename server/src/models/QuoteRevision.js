// Every amount that a quote has stood at, and who entered it, by their name at the time.
import { v7 as newId } from 'uuid';
import { compileOnce } from '../tuning/compileOnce.js';

const insertOne = compileOnce(
  (db, { id, quoteId, offerNumber, amount, memberId, memberName, at, idempotencyKey }) =>
    db
      .insertInto('quoteRevisions')
      .values({ id, quoteId, offerNumber, amount, memberId, memberName, at, idempotencyKey }),
);

export const insert = (db, values) => insertOne(db, { id: newId(), ...values });

// Offer numbers only grow, and under one number amounts only rise: this order needs no clock.
const oldestFirst = (db) =>
  db
    .selectFrom('quoteRevisions as r')
    .select(['r.id', 'r.quoteId', 'r.offerNumber', 'r.amount', 'r.at', 'r.memberName'])
    .orderBy('r.offerNumber')
    .orderBy('r.amount');

const selectOfQuote = compileOnce((db, { quoteId }) =>
  oldestFirst(db).where('r.quoteId', '=', quoteId),
);

export const listOfQuote = (db, quoteId) => selectOfQuote(db, { quoteId });

export const listOfListing = (db, listingId) =>
  oldestFirst(db)
    .innerJoin('quotes as q', 'q.id', 'r.quoteId')
    .where('q.listingId', '=', listingId)
    .execute();

/** Joins the latest revision, as `latest`, to the quote aliased `q`. */
export const withLatestRevision = (query) =>
  query.leftJoin('quoteRevisions as latest', (join) =>
    join
      .onRef('latest.quoteId', '=', 'q.id')
      .onRef('latest.offerNumber', '=', 'q.offerNumber')
      .onRef('latest.amount', '=', 'q.amount'),
  );
