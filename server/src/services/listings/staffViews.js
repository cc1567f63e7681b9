// Gathers what staff see of listings.
import * as Deal from '../../models/Deal.js';
import * as Event from '../../models/Event.js';
import * as Listing from '../../models/Listing.js';
import * as Member from '../../models/Member.js';
import * as Photo from '../../models/Photo.js';
import * as Quote from '../../models/Quote.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as StaffListing from '../../models/StaffListing.js';
import { found } from '../../utils/errors.js';
import { describeSeller } from '../sellers/sellerNews.js';

export async function viewStaffListing(context, id) {
  const { db } = context;
  const listing = found(await Listing.find(db, id), 'Listing');
  const [seller, photos, quotes, revisions, deal, events, sameVin, relisting, verifier] =
    await Promise.all([
      SellerContact.find(db, id),
      Photo.listOfListing(db, id),
      Quote.listOfListing(db, id),
      QuoteRevision.listOfListing(db, id),
      Deal.findOfListing(db, id),
      Event.listOfListing(db, id),
      listing.vin ? Listing.listByVin(db, listing.vin) : [],
      Listing.findRelisting(db, id),
      listing.verifiedByStaffId && Member.find(db, listing.verifiedByStaffId),
    ]);
  const conversation = await describeSeller(context, listing, seller?.phone);
  const now = context.clock.now();
  return {
    listing,
    seller,
    photos,
    quotes,
    revisions,
    deal,
    events,
    sameVin,
    relisting,
    verifier,
    conversation,
    now,
  };
}

export async function listStaffListings({ db, clock }, filter) {
  const now = clock.now();
  return { ...(await StaffListing.listPage(db, filter, now)), now };
}

export const countStaffListings = ({ db, clock }) =>
  StaffListing.countByStatus(db, ['draft', 'verified', 'open', 'flagged'], clock.now());
