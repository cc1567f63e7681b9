// What staff are sent about listings.
import { isFlagged, statusAt } from '@dealer-car-buying/rules/lifecycle';
import {
  PRICING_FIELDS,
  SELLER_FIELDS,
  VEHICLE_FIELDS,
} from '@dealer-car-buying/rules/listingFields';
import { quoteStatusUnder } from '@dealer-car-buying/rules/quotes';
import { pick } from '../utils/pick.js';
import {
  presentCondition,
  presentFirstPhoto,
  presentPage,
  presentPhoto,
  presentRevision,
  toIso,
} from './common.js';
import { presentTimeline } from './timelinePresenter.js';

const DEALERSHIP = ['dealershipId', 'dealershipName', 'dealershipStatus'];

const presentSeller = (seller) => pick(seller, Object.keys(SELLER_FIELDS));

const presentBasics = (listing, now) => ({
  ...pick(listing, ['id', ...Object.keys(VEHICLE_FIELDS), 'quoteCount']),
  status: statusAt(listing, now),
  createdAt: toIso(listing.createdAt),
  publishedAt: toIso(listing.publishedAt),
  closesAt: toIso(listing.closesAt),
});

export const presentStaffListings = ({ now, ...page }) => ({
  ...presentPage(page, (row) => ({
    ...presentBasics(row, now),
    ...pick(row, ['topAmount', 'dealershipName', 'dealershipStatus']),
    seller: row.sellerOf ? presentSeller(row) : null,
    photos: presentFirstPhoto(row),
    hasChoice: Boolean(row.choiceAt),
    fellThroughAt: toIso(row.fellThroughAt),
    flagged: isFlagged(row),
  })),
  now: toIso(now),
});

const presentQuote = (quote, listingStatus, revisions) => ({
  ...pick(quote, ['id', 'offerNumber', 'amount', ...DEALERSHIP]),
  status: quoteStatusUnder(listingStatus, quote.status),
  revisions: revisions.filter(({ quoteId }) => quoteId === quote.id).map(presentRevision),
});

const presentDeal = (deal) => ({
  ...pick(deal, ['id', 'amount', ...DEALERSHIP, 'fellThroughReason']),
  acceptedAt: toIso(deal.acceptedAt),
  completedAt: toIso(deal.completedAt),
  fellThroughAt: toIso(deal.fellThroughAt),
});

const presentChoice = ({ choiceOfferNumber, choiceAt }, { choiceText, laterText }) => ({
  offerNumber: choiceOfferNumber,
  at: toIso(choiceAt),
  text: choiceText,
  laterText,
});

const presentEarlier = (listing, now) => ({
  ...pick(listing, ['id', 'askingPrice']),
  status: statusAt(listing, now),
  createdAt: toIso(listing.createdAt),
});

export function presentStaffListing(view) {
  const { listing, seller, deal, conversation, now } = view;
  const basics = presentBasics(listing, now);
  return {
    ...basics,
    ...pick(listing, [
      ...Object.keys(PRICING_FIELDS),
      'postcode',
      'editVersion',
      'routedCount',
      'relistedFromId',
    ]),
    ...presentCondition(listing),
    relistedAsId: view.relisting?.id ?? null,
    verifiedAt: toIso(listing.verifiedAt),
    verifiedByName: view.verifier?.displayName ?? null,
    photos: view.photos.map((photo) => presentPhoto(photo)),
    seller: seller ? presentSeller(seller) : null,
    sellerOptedOut: conversation.optedOut,
    sellerWantsToWithdraw: conversation.wantsToWithdraw,
    choice: listing.choiceAt ? presentChoice(listing, conversation) : null,
    quotes: view.quotes.map((quote) => presentQuote(quote, basics.status, view.revisions)),
    deal: deal ? presentDeal(deal) : null,
    flagged: isFlagged(deal),
    earlierListings: view.sameVin
      .filter(({ id }) => id !== listing.id)
      .map((other) => presentEarlier(other, now)),
    timeline: presentTimeline(view),
    now: toIso(now),
  };
}

export const presentUpload = (photo) => ({ ...presentPhoto(photo), storageKey: photo.storageKey });
