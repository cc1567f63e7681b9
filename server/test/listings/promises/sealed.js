// The sealed promise: a dealer learns nothing of a rival but a count, nor of a seller unless it won.
import assert from 'node:assert/strict';

// An offer number is too small to spot by its value, so every field must also be a known one.
const KNOWN_FIELDS = new Set(
  `items nextCursor summary openCount openTotal badge now code message
   id status registration state vin year make model variant bodyType transmission fuel odometerKm
   askingPrice suburb publishedAt closesAt awaitingOutcome unread passed otherQuoteCount photoCount
   colour keyCount serviceHistory regoExpiry conditionNotes ppsrResult ppsrDate
   photos width height url cardUrl myQuote amount updatedAt revisions memberName at
   deal acceptedAt completedAt fellThroughAt seller name phone
   financeOwing writtenOff sellerConditionWords distanceKm hiddenCount month count total
   starred note noteCount notes withdrawn pricePaid stockNumber fields passId
   requests withdrawalRequest problem reason resolvedAt outcome answer
   kind topic listingId title body listing isRead hasEnded needsReceipt`.split(/\s+/),
);

/** What a dealership writes in a note or a request, so that it can be traced. */
export const wordsOf = ({ dealership }) => `written by ${dealership.id}`;

function textOf(message) {
  return JSON.stringify(message, function check(field, value) {
    assert.ok(
      !field || Array.isArray(this) || KNOWN_FIELDS.has(field),
      `a dealer was sent "${field}"`,
    );
    // A sum of a dealership's own quotes may equal a rival's amount by chance.
    return ['openTotal', 'total'].includes(field) ? undefined : value;
  });
}

function secretsOf(listing, dealershipId, mayKnowSeller) {
  const rivals = listing.quotes.filter((quote) => quote.dealershipId !== dealershipId);
  return [
    ...rivals.flatMap((quote) => [quote.id, quote.dealershipId, quote.dealershipName]),
    ...rivals.flatMap(({ revisions }) => revisions.map(({ memberName }) => memberName)),
    ...(mayKnowSeller ? [] : [listing.seller.name, listing.seller.phone.slice(3)]),
  ];
}

/**
 * Checks replies or notifications that a dealership got, against staff's `listings`. No two
 * dealerships may have used the same amount. `isReleased(listing)` says whose seller it may know.
 */
export function assertSealed(messages, { dealershipId, listings, isReleased }) {
  // Joined up, 19,250 and 0491 570 006 are found however they were written.
  const text = textOf(messages).replace(/(?<=\d)[, ](?=\d{3})/g, '');
  const figures = new Set(text.match(/\b\d{5}\b/g)?.map(Number));
  for (const [, author] of text.matchAll(/written by ([\w-]+)/g))
    assert.equal(author, dealershipId, "a dealer was sent a rival's note");
  assert.doesNotMatch(text, /offer \d/i, 'a dealer was sent an offer number');
  for (const listing of listings) {
    for (const secret of secretsOf(listing, dealershipId, isReleased(listing)))
      assert.ok(!text.includes(secret), `a dealer was sent "${secret}"`);
    for (const quote of listing.quotes.filter((each) => each.dealershipId !== dealershipId)) {
      for (const { amount } of quote.revisions)
        assert.ok(!figures.has(amount), `a dealer was sent a rival's amount, ${amount}`);
    }
  }
}

/** Checks that every card among the messages is starred only if the dealership ever starred it. */
export function assertOwnStars(messages, starredIds) {
  const cards = messages.flatMap((message) => message.items ?? message.listing ?? message);
  for (const { id } of cards.filter(({ starred }) => starred))
    assert.ok(starredIds.has(id), "a dealer was sent a rival's star");
}
