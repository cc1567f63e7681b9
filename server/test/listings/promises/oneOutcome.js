// The promise of one outcome: a listing ends once, with at most one winner, at the standing amount.
import assert from 'node:assert/strict';

const QUOTE_STATUSES_UNDER = {
  open: ['active', 'withdrawn'],
  accepted: ['accepted', 'lost', 'withdrawn'],
  expired: ['expired', 'withdrawn'],
  withdrawn: ['withdrawn'],
};
const isEnding = ({ kind }) => ['accepted', 'expired', 'withdrawn'].includes(kind);
const isBid = ({ kind }) => kind === 'quoted' || kind === 'raised';

function assertQuotesRose({ timeline, quotes, closesAt }) {
  const standing = new Map();
  for (const { offerNumber, amount, at } of timeline.filter(isBid)) {
    assert.ok(at < closesAt, 'a quote landed after closing');
    assert.ok(amount > (standing.get(offerNumber) ?? 0), 'a quote was lowered');
    standing.set(offerNumber, amount);
  }
  [...standing.keys()].forEach((number, at) => assert.equal(number, at + 1, 'offer numbers skip'));
  for (const { offerNumber, amount } of quotes)
    assert.equal(amount, standing.get(offerNumber), 'a quote is not at its last revision');
}

/** Checks a published listing, as staff see it while nothing is changing it. */
export function assertOneOutcome(listing) {
  const { status, quotes, deal, timeline } = listing;
  const [ending, secondEnding] = timeline.filter(isEnding);
  assert.equal(secondEnding, undefined, 'the listing ended twice');
  if (ending) {
    assert.equal(status, ending.kind, 'the status is not the ending');
    assert.ok(
      timeline.findLastIndex(isBid) < timeline.indexOf(ending),
      'a quote landed after the end',
    );
  }
  assertQuotesRose(listing);

  for (const quote of quotes) {
    assert.ok(
      QUOTE_STATUSES_UNDER[status].includes(quote.status),
      `a quote is ${quote.status} on a listing that is ${status}`,
    );
    if (quote.status === 'active')
      assert.equal(quote.dealershipStatus, 'active', 'an inactive dealership is on the menu');
  }
  assert.equal(
    listing.quoteCount,
    quotes.filter((quote) => quote.status !== 'withdrawn').length,
    'the count of quotes is wrong',
  );

  const termsOf = ({ dealershipId, amount }) => ({ dealershipId, amount });
  assert.equal(Boolean(deal), status === 'accepted', 'the deal and the status disagree');
  assert.deepEqual(
    quotes.filter((quote) => quote.status === 'accepted').map(termsOf),
    deal ? [termsOf(deal)] : [],
    'the deal is not the one accepted quote',
  );
}
