// When a quote or a raise is allowed, and where a quote stands. Times may be ISO text or numbers.
import { formatDollars } from './formats.js';
import { AMOUNT, isWithin } from './limits.js';
import { REFUSALS } from './refusals.js';

export const QUICK_RAISES = [100, 250, 500];

const OUTLYING_RATIO = 1.5;

export const AMOUNT_MESSAGE = `Enter a whole-dollar amount from ${formatDollars(AMOUNT.min)} to ${formatDollars(AMOUNT.max)}`;

export const isQuotingOpen = ({ status, closesAt }, now) =>
  status === 'open' && now < new Date(closesAt).getTime();

/** The amount that a raise must beat. A withdrawn quote binds nobody, so it gives null. */
export const standingAmount = (quote) => (quote?.status === 'active' ? quote.amount : null);

const refusal = (code) => ({ code, message: REFUSALS[code].message });

/** Why `amount` cannot be quoted, as `{ code, message }`, or null if it can. */
export function findQuoteRefusal({ listing, quote, amount, now, quoteLimit }) {
  if (!isWithin(amount, AMOUNT)) return { code: 'invalid', message: AMOUNT_MESSAGE };
  if (!isQuotingOpen(listing, now)) return refusal('quoting_closed');
  if (amount <= (standingAmount(quote) ?? 0)) return refusal('quote_not_higher');
  if (amount > (quoteLimit ?? Infinity)) {
    const message = `Your limit is ${formatDollars(quoteLimit)} a car. Ask an owner to quote more`;
    return { code: 'over_limit', message };
  }
  return null;
}

/** Whether an amount looks mistyped. A quote can never be lowered, so the app asks twice. */
export const isOutlying = ({ listing, quote, amount }) =>
  amount >= OUTLYING_RATIO * Math.min(listing.askingPrice, standingAmount(quote) ?? Infinity);

/** What a standing quote becomes when its listing ends without it winning. */
export const QUOTE_STATUS_ON_ENDING = {
  accepted: 'lost',
  expired: 'expired',
  withdrawn: 'withdrawn',
};

/** A stored quote's true status, given its listing's true status. */
export const quoteStatusUnder = (listingStatus, status) =>
  status === 'active' && listingStatus === 'expired' ? 'expired' : status;

/** The words for each status in My Quotes. */
export const QUOTE_STATUS_LABELS = {
  open: 'Open',
  lost: 'Accepted elsewhere',
  expired: 'Expired',
  withdrawn: 'Withdrawn',
};

/** A key of QUOTE_STATUS_LABELS, or `accepted`, for a dealer's listing that has a quote. */
export function shownQuoteStatus(listing, now) {
  const { status } = listing.myQuote;
  if (status !== 'active') return status;
  return isQuotingOpen(listing, now) || listing.awaitingOutcome ? 'open' : 'expired';
}

/** Whether a won car has still to be handed over. */
export const isDealToDo = (deal) => !deal.completedAt && !deal.fellThroughAt;

/** The one tab that holds a dealer's listing, or null if it has closed unquoted. */
export function tabOf(listing, now) {
  if (listing.deal) return 'done';
  if (listing.myQuote) return 'quoted';
  return isQuotingOpen(listing, now) ? 'new' : null;
}
