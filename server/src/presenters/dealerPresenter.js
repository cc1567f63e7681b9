// Everything that a dealer is sent about a listing. A field that is not named here is not sent.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { quoteStatusUnder } from '@dealer-car-buying/rules/quotes';
import { joinJson, writeOnce } from '../tuning/joinJson.js';
import { pick } from '../utils/pick.js';
import { encodeCursor } from '../utils/schemas.js';
import {
  presentCondition,
  presentFirstPhoto,
  presentPhoto,
  presentRequest,
  presentRevision,
  toIso,
} from './common.js';

/** What is the same for every viewer. */
const presentFacts = (card) => ({
  id: card.id,
  registration: card.registration,
  state: card.state,
  vin: card.vin,
  year: card.year,
  make: card.make,
  model: card.model,
  bodyType: card.bodyType,
  odometerKm: card.odometerKm,
  askingPrice: card.askingPrice,
  variant: card.variant,
  transmission: card.transmission,
  fuel: card.fuel,
  colour: card.colour,
  keyCount: card.keyCount,
  serviceHistory: card.serviceHistory,
  regoExpiry: card.regoExpiry,
  conditionNotes: card.conditionNotes,
  ppsrResult: card.ppsrResult,
  ppsrDate: card.ppsrDate,
  suburb: card.suburb,
  photoCount: card.photoCount,
  publishedAt: toIso(card.publishedAt),
  closesAt: toIso(card.closesAt),
  photos: presentFirstPhoto(card),
  ...presentCondition(card),
});

function presentLatest(requests, kind) {
  const request = requests.findLast((each) => each.kind === kind);
  return request ? presentRequest(request) : null;
}

const presentOwnQuote = ({ own, requests }, status) => ({
  amount: own.quoteAmount,
  status: quoteStatusUnder(status, own.quoteStatus),
  updatedAt: toIso(own.quoteUpdatedAt),
  memberName: own.quoteMemberName,
  withdrawalRequest: presentLatest(requests, 'withdrawal'),
});

const presentOwnDeal = ({ own, requests }) => ({
  id: own.dealId,
  amount: own.dealAmount,
  acceptedAt: toIso(own.acceptedAt),
  completedAt: toIso(own.completedAt),
  fellThroughAt: toIso(own.fellThroughAt),
  pricePaid: own.pricePaid,
  stockNumber: own.stockNumber,
  problem: presentLatest(requests, 'problem'),
});

/** What depends on who is looking, or when. */
function presentView(seen, now) {
  const { card, own, distanceKm } = seen;
  const status = statusAt(card, now);
  const ownQuoteCount = own.quoteId && own.quoteStatus !== 'withdrawn' ? 1 : 0;
  return {
    status,
    awaitingOutcome: status === 'open' && now >= card.closesAt,
    unread: own.readAt === null && !own.quoteId,
    passed: own.passedAt !== null,
    starred: own.starredId !== null,
    note: own.note,
    noteCount: own.noteCount,
    distanceKm,
    otherQuoteCount: card.quoteCount - ownQuoteCount,
    myQuote: own.quoteId ? presentOwnQuote(seen, status) : null,
    deal: own.dealId ? presentOwnDeal(seen) : null,
    seller: own.sellerPhone ? { name: own.sellerName, phone: own.sellerPhone } : null,
  };
}

const writeFacts = writeOnce(presentFacts);

/** A card as JSON. */
export const writeCard = (seen, now) => joinJson(presentView(seen, now), writeFacts(seen.card));

export function writeTab({ rows, next, badge, summary, hiddenCount, now }) {
  const items = rows.map((seen) => writeCard(seen, now));
  const nextCursor = next && encodeCursor(next);
  const rest = { nextCursor, summary, hiddenCount, badge, now: toIso(now) };
  return joinJson(rest, `"items":[${items}]`);
}

/** A quote that was withdrawn and made afresh has a new offer number, which is never sent. */
function presentHistory(revisions, { card, own }) {
  const wasWithdrawn = own.quoteStatus === 'withdrawn' && card.status !== 'withdrawn';
  return revisions.map((revision, index) => ({
    ...presentRevision(revision),
    kind: revisions[index - 1]?.offerNumber === revision.offerNumber ? 'raised' : 'quoted',
    withdrawn: wasWithdrawn || revision.offerNumber !== revisions.at(-1).offerNumber,
  }));
}

const presentNote = (note) => ({
  ...pick(note, ['id', 'body', 'memberName']),
  at: toIso(note.createdAt),
});

export function presentDealerListing({ photos, notes, revisions, badge, now, ...seen }) {
  const card = { ...presentFacts(seen.card), ...presentView(seen, now) };
  return {
    ...card,
    photos: photos.map((photo) => presentPhoto(photo)),
    myQuote: card.myQuote && { ...card.myQuote, revisions: presentHistory(revisions, seen) },
    notes: notes.map(presentNote),
    requests: seen.requests.map(presentRequest),
    badge,
    now: toIso(now),
  };
}
