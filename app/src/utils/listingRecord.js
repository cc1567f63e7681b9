// A listing's record for a dispute: the car, the offers, and every event and text in order of time.
import { REQUEST_OUTCOMES } from '@dealer-car-buying/rules/dealerRequests';
import {
  carTitle,
  formatDate,
  formatDollars,
  formatMoment,
  formatPhone,
} from '@dealer-car-buying/rules/formats';
import { describeRequest } from './attentionWording';
import { joinFacts } from './joinFacts';
import { FORM_FIELDS, formKeyOf, storedValue, writeChangedValue, writeValue } from './listingForm';
import { notesOfEntry, pillOfEntry } from './timelineWording';

const lines = (...parts) => parts.filter(Boolean).join('\n');

const nameOf = ({ dealershipName: name, dealershipStatus: status }) =>
  name && (status === 'active' ? name : `${name} (${status})`);

function describeChange({ field, from, to }) {
  const key = formKeyOf(field);

  return `${FORM_FIELDS[key]?.label ?? field}: ${writeChangedValue(key, from)} → ${writeChangedValue(key, to)}`;
}

function describeEntry(entry) {
  const { offerNumber, amount, actorName, changes } = entry;
  const offer = offerNumber && joinFacts(`Offer ${offerNumber}`, amount && formatDollars(amount));
  return lines(
    joinFacts(pillOfEntry(entry).label, nameOf(entry), offer, actorName && `by ${actorName}`),
    ...(changes ?? []).map(describeChange),
    ...notesOfEntry(entry),
  );
}

function describeText({ direction, phone, status, authorName, body }) {
  const heading =
    direction === 'in'
      ? `Text from ${formatPhone(phone)}`
      : joinFacts(`Text to ${formatPhone(phone)}`, authorName && `by ${authorName}`, status);
  return lines(heading, body ? `“${body}”` : 'Pictures only');
}

// These are for colleagues, and this page may be handed to a seller or a dealer.
const INTERNAL_KINDS = ['note_added', 'set_aside'];

const historyOf = ({ timeline }, texts) =>
  [
    ...texts
      .filter(({ direction }) => direction === 'in')
      .map((text) => [text.at, describeText(text)]),
    ...timeline
      .filter(({ kind }) => !INTERNAL_KINDS.includes(kind))
      .map((entry) => [entry.at, describeEntry(entry)]),
    ...texts
      .filter(({ direction }) => direction === 'out')
      .map((text) => [text.at, describeText(text)]),
  ]
    .sort(([a], [b]) => new Date(a) - new Date(b))
    .map(([at, words]) => [formatMoment(at), words]);

const offerRow = (quote) => [
  `Offer ${quote.offerNumber}`,
  joinFacts(nameOf(quote), formatDollars(quote.amount), quote.status),
];

const requestRow = (request) => [
  nameOf(request),
  lines(
    describeRequest(request),
    REQUEST_OUTCOMES[request.outcome] ?? 'Not answered yet',
    request.answer,
  ),
];

const factRow = (listing, key) => [
  FORM_FIELDS[key].label,
  writeValue(key, storedValue(listing, key)),
];

/** What `print` takes. */
export const listingRecord = (listing, texts) => ({
  title: `Listing record: ${carTitle(listing)}`,
  subtitle: joinFacts(
    listing.registration,
    `Created ${formatDate(listing.createdAt)}`,
    listing.status,
  ),
  sections: [
    { title: 'Car and seller', rows: Object.keys(FORM_FIELDS).map((key) => factRow(listing, key)) },
    { title: 'Offers', rows: listing.quotes.map(offerRow) },
    { title: 'Dealers’ requests', rows: listing.requests.map(requestRow) },
    { title: 'Timeline and texts', rows: historyOf(listing, texts) },
  ],
  footer: `Printed ${formatDate(listing.now)}. Times are this device’s. Internal notes are left out. Listing ${listing.id}`,
});
