// The one way in which a listing ends, whether it is accepted, expires or is withdrawn.
import { QUOTE_STATUS_ON_ENDING } from '@dealer-car-buying/rules/quotes';
import * as DealerRequest from '../../models/DealerRequest.js';
import * as Listing from '../../models/Listing.js';
import * as Quote from '../../models/Quote.js';
import { announceToDealerships } from '../notifications/index.js';
import { withoutChoice } from './choice.js';
import { endRouting } from './routing.js';

/** Ends a listing that the caller has locked, and tells the seller and those with active quotes. */
export async function endListing(tx, listing, { status, acceptedQuoteId }) {
  const ended = await Listing.update(tx.db, listing.id, {
    ...withoutChoice(listing),
    ...(status === 'withdrawn' && { quoteCount: 0 }),
    status,
    acceptedQuoteId,
    endedAt: tx.clock.now(),
    unsoldAt: status === 'expired' ? listing.expiresAt : null,
  });
  const quoteStatus = QUOTE_STATUS_ON_ENDING[status];
  const dealershipIds = await Quote.settleActive(tx.db, listing.id, quoteStatus);
  await settleRequests(tx, { listingId: listing.id, kind: 'withdrawal' }, 'too_late');
  await tx.sellerNews.tellSeller(tx, ended);
  await endRouting(tx, ended);
  await announceToDealerships(tx, quoteStatus, ended, dealershipIds);
}

/** Closes dealers' open requests that fit `{ listingId, kind, dealershipId? }`, with no answer. */
export const settleRequests = (tx, match, outcome) =>
  DealerRequest.resolve(tx.db, match, { outcome, resolvedAt: tx.clock.now() });
