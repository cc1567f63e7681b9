// Everything that a dealer is sent about a listing. A field that is not named here is not sent.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { PRICING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { quoteStatusUnder } from '@dealer-car-buying/rules/quotes';
import { pick } from '../utils/pick.js';
import { presentFirstPhoto, presentPage, presentPhoto, presentRevision, toIso } from './common.js';

const presentOwnQuote = (standing, status) => ({
  amount: standing.quoteAmount,
  status: quoteStatusUnder(status, standing.quoteStatus),
  updatedAt: toIso(standing.quoteUpdatedAt),
});

const presentOwnDeal = (standing) => ({
  id: standing.dealId,
  amount: standing.dealAmount,
  acceptedAt: toIso(standing.acceptedAt),
  completedAt: toIso(standing.completedAt),
  fellThroughAt: toIso(standing.fellThroughAt),
});

// An open listing's card is one cached object, so these are worked out once for all its viewers.
const formatsByCard = new WeakMap();

function formatsOf(card) {
  if (!formatsByCard.has(card)) {
    formatsByCard.set(card, {
      publishedAt: toIso(card.publishedAt),
      closesAt: toIso(card.closesAt),
      photos: presentFirstPhoto(card),
    });
  }
  return formatsByCard.get(card);
}

function presentCard({ card, standing }, now) {
  const { publishedAt, closesAt, photos } = formatsOf(card);
  const status = statusAt(standing, now);
  const ownQuoteCount = standing.quoteId && standing.quoteStatus !== 'withdrawn' ? 1 : 0;
  return {
    id: card.id,
    status,
    registration: card.registration,
    state: card.state,
    vin: card.vin,
    year: card.year,
    make: card.make,
    model: card.model,
    variant: card.variant,
    bodyType: card.bodyType,
    transmission: card.transmission,
    fuel: card.fuel,
    odometerKm: card.odometerKm,
    askingPrice: card.askingPrice,
    suburb: card.suburb,
    publishedAt,
    closesAt,
    awaitingOutcome: status === 'open' && now >= card.closesAt,
    unread: !standing.readAt && !standing.quoteId,
    passed: Boolean(standing.passedAt),
    otherQuoteCount: standing.quoteCount - ownQuoteCount,
    photoCount: standing.photoCount,
    photos,
    myQuote: standing.quoteId ? presentOwnQuote(standing, status) : null,
    deal: standing.dealId ? presentOwnDeal(standing) : null,
    seller: standing.sellerPhone
      ? { name: standing.sellerName, phone: standing.sellerPhone }
      : null,
  };
}

export const presentTab = ({ badge, summary, now, ...page }) => ({
  ...presentPage(page, (row) => presentCard(row, now)),
  summary: summary && pick(summary, ['openCount', 'openTotal']),
  badge,
  now: toIso(now),
});

export function presentDealerListing({ listing, photos, revisions, badge, now }) {
  const card = presentCard({ card: listing, standing: listing }, now);
  return {
    ...card,
    ...pick(listing, Object.keys(PRICING_FIELDS)),
    photos: photos.map((photo) => presentPhoto(photo)),
    myQuote: card.myQuote && { ...card.myQuote, revisions: revisions.map(presentRevision) },
    badge,
    now: toIso(now),
  };
}
