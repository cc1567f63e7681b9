// Gathers what staff see of listings.
import * as Attention from '../../models/Attention.js';
import * as Deal from '../../models/Deal.js';
import * as DealerRequest from '../../models/DealerRequest.js';
import * as Event from '../../models/Event.js';
import * as Listing from '../../models/Listing.js';
import * as ListingText from '../../models/ListingText.js';
import * as Member from '../../models/Member.js';
import * as Photo from '../../models/Photo.js';
import * as Quote from '../../models/Quote.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import * as Reach from '../../models/Reach.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as StaffListing from '../../models/StaffListing.js';
import { found } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';
import { decisionVersionOf, viewConversation } from './decision.js';
import { matchingDealershipIds } from './routing.js';

/** Null before Publish, and for a listing whose routings were forgotten with no figures kept. */
function reachOf(db, { id, forgetRoutingAt, finalReach }) {
  return forgetRoutingAt && !finalReach ? Reach.measure(db, id) : JSON.parse(finalReach);
}

/** Like `Promise.all`, for an object. */
async function gather(promises) {
  const values = await Promise.all(Object.values(promises));
  return Object.fromEntries(Object.keys(promises).map((name, at) => [name, values[at]]));
}

export async function viewStaffListing(context, id) {
  const { db } = context;
  const listing = found(await Listing.find(db, id), 'Listing');
  const now = context.clock.now();
  const parts = await gather({
    seller: SellerContact.find(db, id),
    photos: Photo.listOfListing(db, id),
    quotes: Quote.listOfListing(db, id),
    revisions: QuoteRevision.listOfListing(db, id),
    deal: Deal.findOfListing(db, id),
    events: Event.listOfListing(db, id),
    requests: DealerRequest.listOfListing(db, id),
    attention: Attention.listOfListings(db, [id], now),
    reach: reachOf(db, listing),
    sameVin: listing.vin ? Listing.listByVin(db, listing.vin) : [],
    relisting: Listing.findRelisting(db, id),
    verifier: listing.verifiedByStaffId && Member.find(db, listing.verifiedByStaffId),
  });
  const conversation = await viewConversation(context, listing, parts.seller?.phone);
  const decisionVersion = decisionVersionOf(listing, conversation);
  return { listing, ...parts, conversation, decisionVersion, now };
}

/** The texts with the listing's seller, under each phone that the listing has had. */
export async function listListingTexts({ db }, id) {
  found(await Listing.find(db, id), 'Listing');
  const seller = await SellerContact.find(db, id);
  const formerPhones = (await Event.listOfListing(db, id))
    .flatMap(({ changes }) => changes ?? [])
    .filter(({ field }) => field === 'phone')
    .map(({ from }) => from);
  return ListingText.listOfListing(db, id, { phone: seller?.phone, formerPhones });
}

export async function listStaffListings({ db, clock }, filter) {
  const now = clock.now();
  const { rows, next } = await StaffListing.listPage(db, filter, now);
  const { reasons, requests } = await gather({
    reasons: Attention.listOfListings(db, idsOf(rows), now),
    requests: Attention.listOpenRequests(db, idsOf(rows)),
  });
  const withAttention = (row) => {
    const isOwn = ({ listingId }) => listingId === row.id;
    return { ...row, attention: reasons.filter(isOwn), requests: requests.filter(isOwn) };
  };
  return { rows: rows.map(withAttention), next, now };
}

export async function countStaffListings({ db, clock }) {
  const now = clock.now();
  const { byStatus, attention } = await gather({
    byStatus: StaffListing.countByStatus(db, ['draft', 'verified', 'open', 'flagged'], now),
    attention: Attention.count(db, now),
  });
  return { ...byStatus, attention };
}

/** How many dealerships buy such a car, and at how many of them somebody has ever signed in. */
export async function previewReach(context, car) {
  const dealershipIds = await matchingDealershipIds(context, car);
  const canSee = await Reach.countAbleToSee(context.db, dealershipIds);
  return { count: dealershipIds.length, canSee };
}
