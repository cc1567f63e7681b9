// The promise that nothing acknowledged is lost, nor the texts and notifications that it causes.
import assert from 'node:assert/strict';
import { DAY } from '@dealer-car-buying/rules/durations';
import { formatDollars } from '@dealer-car-buying/rules/formats';

const keyOf = ({ dealershipId, amount }) => `${dealershipId} ${amount}`;

/** `ledger` holds the `quotes`, `deal` and `texts` that got a 200. Nothing refused may be kept. */
export function assertLedgerKept(ledger, listing, thread) {
  const revisions = listing.quotes.flatMap(({ dealershipId, revisions: own }) =>
    own.map(({ amount }) => keyOf({ dealershipId, amount })),
  );
  assert.deepEqual(
    revisions.sort(),
    ledger.quotes.map(keyOf).sort(),
    'the quotes kept are not those acknowledged',
  );
  assert.equal(
    listing.deal && keyOf(listing.deal),
    ledger.deal && keyOf(ledger.deal),
    'the deal is not the one acknowledged',
  );
  const texts = thread.messages
    .filter(({ direction }) => direction === 'in')
    .map(({ body }) => body);
  assert.deepEqual(
    texts.sort(),
    ledger.texts.toSorted(),
    'the texts kept are not those acknowledged',
  );
}

/** A deal is never on record without the text that gives its seller the licence and amount. */
export function assertSellerTold({ deal }, { messages }) {
  const texts = messages.filter(({ body }) => body.includes('LMCT'));
  assert.equal(texts.length, deal ? 1 : 0, 'the seller was not told of the deal exactly once');
  if (deal)
    assert.ok(
      texts[0].body.includes(formatDollars(deal.amount)),
      'the seller was told another amount',
    );
}

const NOTICE_FOR = { accepted: 'won', lost: 'lost', expired: 'expired' };

/** A dealership that was active throughout is told once how its standing quote ended. */
export function assertOutcomeTold(listing, dealershipId, notifications) {
  const quote = listing.quotes.find((each) => each.dealershipId === dealershipId);
  const ending = listing.timeline.find(({ kind }) => kind === listing.status);
  // Notifications are dropped after a few days.
  if (ending && Date.parse(listing.now) - Date.parse(ending.at) > 2 * DAY) return;
  const told = notifications
    .filter(
      ({ listingId, kind }) => listingId === listing.id && Object.values(NOTICE_FOR).includes(kind),
    )
    .map(({ kind }) => kind);
  const due = ending && NOTICE_FOR[quote?.status];
  assert.deepEqual(told, due ? [due] : [], 'a dealer was not told the outcome exactly once');
}
