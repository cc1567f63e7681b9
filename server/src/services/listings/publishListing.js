// Opens a verified listing for quotes.
import { DAY, SECOND } from '@dealer-car-buying/rules/durations';
import { HELD_EXPIRY } from '@dealer-car-buying/rules/lifecycle';
import { findSellerLeaks } from '@dealer-car-buying/rules/listingFields';
import { publishChecklist } from '@dealer-car-buying/rules/publishing';
import * as Listing from '../../models/Listing.js';
import * as Reach from '../../models/Reach.js';
import * as Report from '../../models/Report.js';
import * as RestoreHold from '../../models/RestoreHold.js';
import * as SellerContact from '../../models/SellerContact.js';
import { Refusal } from '../../utils/errors.js';
import { announceToDealerships } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';
import { requirePhotosSeen } from './decision.js';
import { lockListing, lockListingFor } from './lockListing.js';
import { routeListing } from './routing.js';
import { requireComplete, requireNoDealWaiting } from './verifyListing.js';

/** How long after closing a dealership can still open a listing that it did not quote on. */
const ROUTING_KEPT = 14 * DAY;

// Edits are checked too, but words copied from a seller's texts or an earlier listing are not.
function requireSealed(listing, seller) {
  const leaks = findSellerLeaks(listing, seller.name);
  const [message] = Object.values(leaks);
  if (message) throw new Refusal('not_publishable', message, leaks);
}

/** Publishes a verified listing that the caller has locked. */
export async function openForQuotes(tx, member, verified) {
  const { id } = verified;
  const seller = await SellerContact.find(tx.db, id);
  requireComplete(publishChecklist(verified, seller, verified.photoCount), 'Publish');
  requireSealed(verified, seller);

  const publishedAt = tx.clock.now();
  const closesAt = publishedAt + tx.settings.QUOTE_WINDOW_SECONDS * SECOND;
  const listing = await Listing.update(tx.db, id, {
    status: 'open',
    publishedAt,
    closesAt,
    expiresAt: (await RestoreHold.findAndKeep(tx.db)) ? HELD_EXPIRY : closesAt,
    forgetRoutingAt: closesAt + ROUTING_KEPT,
  });
  await Report.noteTimeToPublish(tx.db, listing);
  await tx.sellerNews.tellSeller(tx, listing);

  const dealershipIds = await routeListing(tx, listing);
  const routedCount = dealershipIds.length;
  const canSeeCount = await Reach.countAbleToSee(tx.db, dealershipIds);
  await Listing.update(tx.db, id, { routedCount });
  await recordEvent(tx, member, 'published', { listingId: id, routedCount, canSeeCount });
  await announceToDealerships(tx, 'new_listing', listing, dealershipIds);
}

export const publishListing = (context, member, id, { editVersion, seenPhotoIds }) =>
  context.transact(async (tx) => {
    const listing = await lockListing(tx, id);
    if (!listing.publishedAt) await requireNoDealWaiting(tx, listing);
    const verified = await lockListingFor(tx, id, 'publish', editVersion);
    await requirePhotosSeen(tx, id, seenPhotoIds);
    await openForQuotes(tx, member, verified);
  });
