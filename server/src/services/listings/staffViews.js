// Gathers what staff see of listings.
import { isThanks } from '@dealer-car-buying/rules/conversation';
import * as Deal from '../../models/Deal.js';
import * as Event from '../../models/Event.js';
import * as Listing from '../../models/Listing.js';
import * as Member from '../../models/Member.js';
import * as Photo from '../../models/Photo.js';
import * as Quote from '../../models/Quote.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as StaffListing from '../../models/StaffListing.js';
import * as Thread from '../../models/Thread.js';
import { found } from '../../utils/errors.js';

const LATER_TEXTS_SHOWN = 5;

/** What staff's listing shows of the conversation. `laterText` may take the choice back. */
async function viewConversation({ db }, { choiceMessageId }, phone) {
  const thread = phone && (await Thread.find(db, phone));
  const choice = choiceMessageId && (await SmsMessage.find(db, choiceMessageId));
  const later = (choice ? await SmsMessage.listReceivedSince(db, choice) : [])
    .map(({ body }) => body)
    .filter((body) => body && !isThanks(body));
  return {
    optedOut: Boolean(thread?.optedOut),
    wantsToWithdraw: Boolean(thread?.wantsToWithdraw),
    choiceText: choice?.body ?? null,
    laterText: later.slice(0, LATER_TEXTS_SHOWN).reverse().join('\n') || null,
  };
}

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
  const conversation = await viewConversation(context, listing, seller?.phone);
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
