// When a listing takes quotes, what may be quoted, and where a listing and its quote stand.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { DAY } from '../src/durations.js';
import {
  LISTING_STATUSES,
  allows,
  canRelist,
  expiryOf,
  hasEnded,
  isFlagged,
  statusAt,
} from '../src/lifecycle.js';
import { AMOUNT } from '../src/limits.js';
import { findQuoteRefusal, isOutlying, shownQuoteStatus, tabOf } from '../src/quotes.js';
import { forAll } from './property.js';

const closesAt = Date.parse('2027-03-03T01:00:00Z');
const listing = { status: 'open', closesAt, askingPrice: 20_000 };
const now = closesAt - 1;
const amounts = fc.integer(AMOUNT);
const statuses = fc.constantFrom(...LISTING_STATUSES);
const aroundClosing = fc
  .oneof(fc.integer({ min: -2, max: 2 }), fc.integer())
  .map((offset) => closesAt + offset);

describe('quotes', () => {
  it('takes a raise only if it is strictly higher', () => {
    forAll(amounts, fc.integer({ min: -2, max: 2 }), (amount, lead) => {
      const quote = { status: 'active', amount: amount - lead };
      assert.deepEqual(
        findQuoteRefusal({ listing, quote, amount, now }),
        lead > 0 ? null : { code: 'quote_not_higher', message: 'You can only raise your quote' },
      );
    });
  });

  it('lets a dealership start afresh once its quote is withdrawn', () => {
    const quote = { status: 'withdrawn', amount: AMOUNT.max };
    forAll(amounts, (amount) =>
      assert.equal(findQuoteRefusal({ listing, quote, amount, now }), null),
    );
  });

  it('takes quotes only while the listing is open and before it closes', () => {
    forAll(statuses, aroundClosing, fc.boolean(), (status, time, asText) => {
      const timed = { status, closesAt: asText ? new Date(closesAt).toISOString() : closesAt };
      assert.deepEqual(
        findQuoteRefusal({ listing: timed, amount: 500, now: time }),
        status === 'open' && time < closesAt
          ? null
          : { code: 'quoting_closed', message: 'Quoting has closed' },
      );
    });
  });

  it('takes only whole dollars from 500 to 2,000,000', () => {
    for (const amount of [499, 2_000_001, 18_000.5, NaN, null, '18000'])
      assert.equal(findQuoteRefusal({ listing, amount, now }).code, 'invalid');
  });

  it('asks twice from 1.5 times the asking price or the standing quote', () => {
    const outlying = (quote) => (amount) => isOutlying({ listing, quote, amount });
    assert.deepEqual([29_999, 30_000].map(outlying(null)), [false, true]);
    assert.deepEqual([14_999, 15_000].map(outlying({ status: 'active', amount: 10_000 })), [
      false,
      true,
    ]);
    assert.equal(outlying({ status: 'withdrawn', amount: 1000 })(15_000), false);
  });

  it('shows a quote as expired from closing, unless a choice is waiting', () => {
    const quoted = { ...listing, myQuote: { status: 'active' } };
    assert.equal(shownQuoteStatus(quoted, now), 'open');
    assert.equal(shownQuoteStatus(quoted, closesAt), 'expired');
    assert.equal(shownQuoteStatus({ ...quoted, awaitingOutcome: true }, closesAt), 'open');
    assert.equal(shownQuoteStatus({ ...listing, myQuote: { status: 'lost' } }, now), 'lost');
  });

  it('puts a listing in one tab: won, else quoted, else new while open', () => {
    forAll(statuses, aroundClosing, (status, time) => {
      const unquoted = { status, closesAt };
      assert.equal(tabOf({ ...unquoted, myQuote: {}, deal: {} }, time), 'done');
      assert.equal(tabOf({ ...unquoted, myQuote: {} }, time), 'quoted');
      assert.equal(tabOf(unquoted, time), status === 'open' && time < closesAt ? 'new' : null);
    });
  });
});

describe('lifecycle', () => {
  const statusesWhere = (test) => LISTING_STATUSES.filter((status) => test(status));

  it('moves a listing only along the allowed steps', () => {
    const from = (action) => statusesWhere((status) => allows(status, action));
    assert.deepEqual(['verify', 'publish', 'accept', 'withdraw', 'editFacts'].map(from), [
      ['draft'],
      ['verified'],
      ['open'],
      ['draft', 'verified', 'open'],
      ['draft', 'verified'],
    ]);
    assert.deepEqual(statusesWhere(hasEnded), ['accepted', 'expired', 'withdrawn']);
    assert.deepEqual(statusesWhere(canRelist), ['expired', 'withdrawn']);
    assert.ok(canRelist('accepted', { fellThroughAt: now }));
  });

  it('expires an open listing at closing, or a day later if a choice is waiting', () => {
    forAll(statuses, aroundClosing, fc.boolean(), (status, time, hasChoice) => {
      const expiresAt = expiryOf({ closesAt, choiceAt: hasChoice ? now : null });
      const isOver = status === 'open' && time - closesAt >= (hasChoice ? DAY : 0);
      assert.equal(statusAt({ status, expiresAt }, time), isOver ? 'expired' : status);
    });
  });

  it('flags only an unfinished deal of an inactive dealership', () => {
    const deals = [
      { dealershipStatus: 'closed' },
      { dealershipStatus: 'suspended' },
      { dealershipStatus: 'active' },
      { dealershipStatus: 'closed', completedAt: now },
      { dealershipStatus: 'closed', fellThroughAt: now },
      null,
    ];
    assert.deepEqual(deals.map(isFlagged), [true, true, false, false, false, false]);
  });
});
