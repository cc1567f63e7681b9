// Staff vouch for a listing's registration and VIN.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { verifyChecklist } from '@dealer-car-buying/rules/publishing';
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import { Refusal } from '../../utils/errors.js';
import { recordEvent } from '../recordEvent.js';
import { expireIfDue } from './expireListings.js';
import { lockListingFor } from './lockListing.js';

/** Refuses Verify or Publish, naming whatever its checklist still lacks. */
export function requireComplete(checklist, action) {
  const missing = checklist.filter(({ done }) => !done);
  if (!missing.length) return;
  throw new Refusal(
    'not_publishable',
    `${action} still needs: ${missing.map(({ label }) => label).join(', ')}`,
    Object.fromEntries(missing.map(({ key, label }) => [key, `${label} needed`])),
  );
}

// An earlier listing frees its VIN at closing, even if the expiry job has not reached it yet.
async function expireEarlierListings(tx, vin) {
  for (const earlier of await Listing.listByVin(tx.db, vin)) {
    if (statusAt(earlier, tx.clock.now()) !== earlier.status) await expireIfDue(tx, earlier.id);
  }
}

/** A car that a dealership has won is not for sale until that deal is finished. */
export async function requireNoDealWaiting({ db }, { vin }) {
  const deal = vin && (await Deal.findUnfinishedOfVin(db, vin));
  if (!deal) return;
  throw new Refusal(
    'vin_in_use',
    `This VIN was sold to ${deal.dealershipName} and awaits handover. Finish that deal first`,
  );
}

/** Makes a locked draft verified, as of a check that `verifiedByStaffId` made at `verifiedAt`. */
export async function markVerified(tx, draft, { verifiedAt, verifiedByStaffId }) {
  requireComplete(verifyChecklist(draft), 'Verify');
  await expireEarlierListings(tx, draft.vin);
  const values = { status: 'verified', verifiedAt, verifiedByStaffId };
  const listing = await Listing.claimVin(tx.db, draft.id, values);
  if (!listing) throw new Refusal('vin_in_use');
  // `claimVin` waits for any acceptance that is freeing the VIN, so that deal is visible by now.
  await requireNoDealWaiting(tx, listing);
  return listing;
}

export const verifyListing = (context, member, id, { editVersion }) =>
  context.transact(async (tx) => {
    const draft = await lockListingFor(tx, id, 'verify', editVersion);
    const check = { verifiedAt: tx.clock.now(), verifiedByStaffId: member.id };
    const listing = await markVerified(tx, draft, check);
    await recordEvent(tx, member, 'verified', { listingId: id });
    await tx.sellerNews.tellSeller(tx, listing);
  });
