// Opens a verified listing for quotes.
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import { publishChecklist } from '@dealer-car-buying/rules/publishing';
import * as Listing from '../../models/Listing.js';
import * as SellerContact from '../../models/SellerContact.js';
import { announceToDealerships } from '../notifications/announce.js';
import { recordEvent } from '../recordEvent.js';
import { tellSeller } from '../sellers/sellerNews.js';
import { lockListingFor } from './lockListing.js';
import { requireComplete } from './requireComplete.js';
import { routeListing } from './routing.js';

/** How long after closing a dealership can still open a listing that it did not quote on. */
const ROUTING_KEPT = 14 * DAY;

export const publishListing = (context, member, id, { editVersion }) =>
  context.transact(async (tx) => {
    const verified = await lockListingFor(tx, id, 'publish', editVersion);
    const seller = await SellerContact.find(tx.db, id);
    requireComplete(publishChecklist(verified, seller, verified.photoCount), 'Publish');

    const publishedAt = tx.clock.now();
    const closesAt = publishedAt + tx.settings.QUOTE_WINDOW_SECONDS * SECOND;
    const listing = await Listing.update(tx.db, id, {
      status: 'open',
      publishedAt,
      closesAt,
      expiresAt: closesAt,
      forgetRoutingAt: closesAt + ROUTING_KEPT,
    });
    await tellSeller(tx, listing);

    const dealershipIds = await routeListing(tx, listing);
    const routedCount = dealershipIds.length;
    await Listing.update(tx.db, id, { routedCount });
    await recordEvent(tx, member, 'published', { listingId: id, routedCount });
    await announceToDealerships(tx, 'new_listing', listing, dealershipIds);
  });
