// Every amount that a quote has stood at, and who entered it. Rows are only ever added.
import { v7 as newId } from 'uuid';
import { compileOnce } from '../db/compileOnce.js';

const insertOne = compileOnce(
  (db, { id, quoteId, offerNumber, amount, memberId, at, idempotencyKey }) =>
    db
      .insertInto('quoteRevisions')
      .values({ id, quoteId, offerNumber, amount, memberId, at, idempotencyKey }),
);

export const insert = (db, values) => insertOne(db, { id: newId(), ...values });

// Offer numbers only grow, and under one number amounts only rise: this order needs no clock.
const oldestFirst = (db) =>
  db
    .selectFrom('quoteRevisions as r')
    .innerJoin('members as m', 'm.id', 'r.memberId')
    .select([
      'r.id',
      'r.quoteId',
      'r.offerNumber',
      'r.amount',
      'r.at',
      'm.displayName as memberName',
    ])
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
