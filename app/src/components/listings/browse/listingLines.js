// The words that a listing's card and its table row share.
import { formatCount, formatDollars, formatPhone } from '@dealer-car-buying/rules/formats';

export const sellerPhoneOf = ({ seller }) => seller?.phone && formatPhone(seller.phone);

export const askingPriceOf = ({ askingPrice }) => askingPrice && formatDollars(askingPrice);

export function offersOf({ publishedAt, quoteCount, offerCount, topAmount, deal }) {
  if (!publishedAt) return null;
  if (deal) return `Deal at ${formatDollars(deal.amount)}, of ${formatCount(quoteCount, 'offer')}`;
  if (topAmount) return `${formatCount(quoteCount, 'offer')}, top ${formatDollars(topAmount)}`;
  return offerCount ? `${formatCount(offerCount, 'offer')}, withdrawn` : 'No offers';
}
