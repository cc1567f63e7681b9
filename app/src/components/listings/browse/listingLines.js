// The words that a listing's card and its table row share.
import { formatCount, formatDollars, formatPhone } from '@dealer-car-buying/rules/formats';

export const sellerPhoneOf = ({ seller }) => seller?.phone && formatPhone(seller.phone);

export const askingPriceOf = ({ askingPrice }) => askingPrice && formatDollars(askingPrice);

export function offersOf({ publishedAt, quoteCount, topAmount }) {
  if (!publishedAt) return null;
  return topAmount
    ? `${formatCount(quoteCount, 'offer')}, top ${formatDollars(topAmount)}`
    : 'No offers';
}
