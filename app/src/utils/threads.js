// What the screens work out from a seller's thread.
import { formatDollars, formatKilometres, formatPhone } from '@dealer-car-buying/rules/formats';
import { allows } from '@dealer-car-buying/rules/lifecycle';

const FACTS = [
  { key: 'registration', label: 'Registration' },
  { key: 'state', label: 'State' },
  { key: 'odometerKm', label: 'Odometer', format: formatKilometres },
  { key: 'askingPrice', label: 'Asking price', format: formatDollars },
  { key: 'name', label: 'Name' },
  { key: 'suburb', label: 'Suburb' },
];

/** Each fact that the seller is asked for, as `{ key, label, text }`; `text` is null until it is read. */
export const factRows = (facts) =>
  FACTS.map(({ key, label, format = String }) => ({
    key,
    label,
    text: facts[key] === undefined ? null : format(facts[key]),
  }));

export const sellerTitle = ({ sellerName, phone }) => sellerName ?? formatPhone(phone);

/** The phone, unless the title is the phone already. */
export const sellerSubtitle = ({ sellerName, phone }) => sellerName && formatPhone(phone);

export const canBeTexted = ({ canText, optedOut }) => canText && !optedOut;

export const currentListing = ({ listings, currentListingId }) =>
  listings.find(({ id }) => id === currentListingId);

/** How many of the seller's pictures one tap would add to the current listing. */
export function picturesToAdd(thread) {
  const listing = currentListing(thread);
  if (!listing || !allows(listing.status, 'addPhoto')) return 0;
  return thread.pictures.filter(({ listingId }) => listingId !== listing.id).length;
}

const isByAPerson = ({ direction, authorName }) => direction === 'in' || Boolean(authorName);

/** What a reply that is begun now answers. A delayed text can land among earlier ones, hence the ids. */
export const readingOf = ({ lastMessageId, messages }) => ({
  lastMessageId,
  textIds: messages.filter(isByAPerson).map(({ id }) => id),
});

/** The latest text that a person, not the server, has added since a reading. */
export const textSince = ({ messages }, { textIds }) =>
  messages.findLast((message) => isByAPerson(message) && !textIds.includes(message.id));
