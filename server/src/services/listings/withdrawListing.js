// Takes a listing off the market because its seller has cancelled.
import { recordEvent } from '../recordEvent.js';
import { endListing } from './endListing.js';
import { lockListingFor } from './lockListing.js';

export const withdrawListing = (context, member, id, { reason }) =>
  context.transact(async (tx) => {
    const listing = await lockListingFor(tx, id, 'withdraw');
    await recordEvent(tx, member, 'withdrawn', { listingId: id, reason });
    await endListing(tx, listing, { status: 'withdrawn' });
  });
