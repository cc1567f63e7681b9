// Staff vouch for a listing's registration and VIN.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { verifyChecklist } from '@dealer-car-buying/rules/publishing';
import * as Listing from '../../models/Listing.js';
import { Refusal } from '../../utils/errors.js';
import { recordEvent } from '../recordEvent.js';
import { tellSeller } from '../sellers/sellerNews.js';
import { expireIfDue } from './expireListings.js';
import { lockListingFor } from './lockListing.js';
import { requireComplete } from './requireComplete.js';

// An earlier listing frees its VIN at closing, even if the expiry job has not reached it yet.
async function expireEarlierListings(tx, vin) {
  for (const earlier of await Listing.listByVin(tx.db, vin)) {
    if (statusAt(earlier, tx.clock.now()) !== earlier.status) await expireIfDue(tx, earlier.id);
  }
}

export const verifyListing = (context, member, id, { editVersion }) =>
  context.transact(async (tx) => {
    const draft = await lockListingFor(tx, id, 'verify', editVersion);
    requireComplete(verifyChecklist(draft), 'Verify');
    await expireEarlierListings(tx, draft.vin);
    const listing = await Listing.claimVin(tx.db, id, {
      status: 'verified',
      verifiedAt: tx.clock.now(),
      verifiedByStaffId: member.id,
    });
    if (!listing) throw new Refusal('vin_in_use');
    await recordEvent(tx, member, 'verified', { listingId: id });
    await tellSeller(tx, listing);
  });
