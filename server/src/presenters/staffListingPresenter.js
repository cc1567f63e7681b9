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
  presentRequest,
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

/** `attention` is the most pressing reason, and `attentionReasons` all that hold. */
const presentAttention = (reasons) => ({
  attention: reasons[0]?.reason ?? null,
  attentionReasons: reasons.map(({ reason, since }) => ({ reason, since: toIso(since) })),
});

const presentStaffRequest = (request) => ({
  ...presentRequest(request),
  ...pick(request, DEALERSHIP),
});

const presentDealInRow = (row) => ({
  amount: row.dealAmount,
  ...pick(row, ['dealershipName', 'dealershipStatus', 'dealershipPhone']),
  acceptedAt: toIso(row.acceptedAt),
  completedAt: toIso(row.completedAt),
  fellThroughAt: toIso(row.fellThroughAt),
});

export const presentStaffListings = ({ now, ...page }) => ({
  ...presentPage(page, (row) => ({
    ...presentBasics(row, now),
    ...pick(row, ['topAmount', 'offerCount', 'dealershipName', 'dealershipStatus']),
    ...presentAttention(row.attention),
    requests: row.requests.map(presentStaffRequest),
    deal: row.acceptedAt ? presentDealInRow(row) : null,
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
  ...pick(deal, [
    'id',
    'amount',
    ...DEALERSHIP,
    'dealershipPhone',
    'fellThroughReason',
    'pricePaid',
  ]),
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
    ...presentAttention(view.attention),
    decisionVersion: view.decisionVersion,
    reach: view.reach,
    requests: view.requests.map(presentStaffRequest),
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

export const presentListingTexts = (texts) => ({
  items: texts.map((text) => ({
    ...pick(text, ['id', 'phone', 'direction', 'status', 'body', 'authorName']),
    at: toIso(text.at),
  })),
  nextCursor: null,
});

export const presentUpload = (photo) => ({ ...presentPhoto(photo), storageKey: photo.storageKey });
