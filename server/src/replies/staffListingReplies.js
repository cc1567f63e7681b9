// The replies that staff get about listings.
import { z } from 'zod';
import {
  CHANGE,
  DEAL_TIMES,
  DETAILS,
  PHOTO,
  REQUEST,
  REVISION,
  VEHICLE,
  all,
  flag,
  id,
  ifAny,
  listingStatus,
  named,
  orNull,
  pageOf,
  quoteStatus,
  text,
  time,
  whole,
} from './parts.js';

const DEALERSHIP = all(text, 'dealershipName dealershipStatus');
const DEAL = { amount: whole, ...DEALERSHIP, dealershipPhone: text.nullable(), ...DEAL_TIMES };

const BASICS = {
  id,
  status: listingStatus,
  createdAt: time,
  quoteCount: whole,
  flagged: flag,
  photos: z.array(PHOTO),
  requests: z.array(REQUEST.extend({ dealershipId: id, ...DEALERSHIP })),
  attentionReasons: z.array(z.object({ reason: text, since: time })),
  ...orNull({
    ...VEHICLE,
    ...all(time, 'publishedAt closesAt'),
    attention: text,
    seller: z.object(orNull(all(text, 'name phone suburb'))),
  }),
};

const ROW = named('StaffListingRow', {
  ...BASICS,
  hasChoice: flag,
  ...orNull({
    ...all(whole, 'topAmount offerCount'),
    ...DEALERSHIP,
    deal: z.object(DEAL),
    fellThroughAt: time,
  }),
});

const QUOTE = named('Quote', {
  ...all(id, 'id dealershipId'),
  ...all(whole, 'offerNumber amount'),
  ...DEALERSHIP,
  status: quoteStatus,
  revisions: z.array(z.object(REVISION)),
});

const TIMELINE_ENTRY = named('TimelineEntry', {
  id,
  kind: text,
  at: time,
  ...ifAny(
    orNull({
      ...DEALERSHIP,
      ...all(text, 'actorName reason attention note'),
      ...all(whole, 'amount previousAmount offerNumber routedCount canSeeCount'),
      ...all(flag, 'byText toCorrect'),
      changes: z.array(CHANGE),
    }),
  ),
});

const LISTING = named('StaffListing', {
  ...BASICS,
  ...DETAILS,
  ...all(whole, 'editVersion routedCount'),
  ...all(flag, 'sellerOptedOut sellerWantsToWithdraw'),
  decisionVersion: text,
  quotes: z.array(QUOTE),
  timeline: z.array(TIMELINE_ENTRY),
  earlierListings: z.array(
    z.object({ id, status: listingStatus, createdAt: time, askingPrice: whole.nullable() }),
  ),
  now: time,
  ...orNull({
    ...all(id, 'relistedFromId relistedAsId'),
    ...all(text, 'postcode verifiedByName'),
    verifiedAt: time,
    reach: z.object(all(whole, 'routed canSee opened passed quoted')),
    choice: z.object({ offerNumber: whole, at: time, ...orNull(all(text, 'text laterText')) }),
    deal: z.object({
      ...DEAL,
      ...all(id, 'id dealershipId'),
      ...orNull({ fellThroughReason: text, pricePaid: whole }),
    }),
  }),
});

const PLACE = named('Place', {
  ...all(text, 'name state postcode'),
  ...all(z.number(), 'latitude longitude'),
  population: whole,
});

const ACTIONS =
  'verify publish withdraw accept dismiss-choice fall-through complete relist correct notes set-aside pictures';

export const STAFF_LISTING_REPLIES = [
  [pageOf(ROW, { now: time }), 'GET /staff/listings'],
  [
    LISTING,
    'POST /staff/listings',
    'GET /staff/listings/:id',
    'PATCH /staff/listings/:id',
    ...ACTIONS.split(' ').map((action) => `POST /staff/listings/:id/${action}`),
    'POST /staff/listings/:id/quotes/:quoteId/withdraw',
    'POST /staff/listings/:id/requests/:requestId/answer',
    'PUT /staff/listings/:id/photos/order',
    'DELETE /staff/listings/:id/photos/:photoId',
    'POST /staff/threads/:phone/draft',
  ],
  [PHOTO.extend({ storageKey: text }), 'POST /listings/:id/photos'],
  [z.object(all(whole, 'draft verified open flagged attention')), 'GET /staff/listings/counts'],
  [z.object(all(whole, 'count canSee')), 'GET /staff/routing-preview'],
  [
    pageOf(
      z.object({
        id,
        ...all(text, 'phone direction status body'),
        authorName: text.nullable(),
        at: time,
      }),
    ),
    'GET /staff/listings/:id/texts',
  ],
  [pageOf(PLACE, { match: PLACE.nullable() }), 'GET /staff/places'],
];
