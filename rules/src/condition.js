// What is known of a car's write-off, finance and theft, and on whose word. Nothing that is unknown
// reads as clear, and a warning from either the PPSR or the seller is never outweighed by the other.

const CONCERNS = [
  { key: 'writeOff', label: 'Write-off', recordedAs: /write-off/i, sellerFact: 'writtenOff' },
  { key: 'finance', label: 'Finance', recordedAs: /finance/i, sellerFact: 'financeOwing' },
  { key: 'stolen', label: 'Stolen', recordedAs: /theft/i },
];

const NOT_SEARCHED = 'PPSR not searched';

function readConcern(listing, { key, label, recordedAs, sellerFact }) {
  const said = (sellerFact && listing[sellerFact]) ?? null;
  // A search that found a theft is stored as that alone, so it clears the car of nothing else.
  const isSearched =
    Boolean(listing.ppsrResult) && (key === 'stolen' || !/theft/i.test(listing.ppsrResult));
  const isRecorded = isSearched && recordedAs.test(listing.ppsrResult);
  const sources = [
    isSearched && (isRecorded ? 'PPSR: recorded' : 'PPSR: none recorded'),
    said !== null && `Seller says ${said ? 'yes' : 'no'}`,
  ].filter(Boolean);
  // The source that warns comes first.
  if (said && !isRecorded) sources.reverse();
  const text = sources.join(' · ') || (sellerFact ? 'Not stated' : NOT_SEARCHED);
  const level = isRecorded || said ? 'warning' : isSearched ? 'clear' : 'unknown';
  return { key, label, text, level, isRecorded };
}

/** One `{ key, label, text, level }` each. Only the PPSR makes the level `clear`. */
export const conditionOf = (listing) =>
  CONCERNS.map((concern) => readConcern(listing, concern)).map(({ isRecorded, ...shown }) => shown);

/** For a card: a `{ text, level }` for each warning, or else one for how much is known. */
export function conditionFlags(listing) {
  const warnings = CONCERNS.map((concern) => readConcern(listing, concern))
    .filter(({ level }) => level === 'warning')
    .map(({ label, level, isRecorded }) => ({
      text: `${label} (${isRecorded ? 'PPSR' : 'seller says'})`,
      level,
    }));
  if (warnings.length) return warnings;
  return listing.ppsrResult
    ? [{ text: 'PPSR: nothing recorded', level: 'clear' }]
    : [{ text: NOT_SEARCHED, level: 'unknown' }];
}
