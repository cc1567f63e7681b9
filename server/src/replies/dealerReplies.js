// The replies that a dealer gets about listings and deals.
import { z } from 'zod';
import {
  DEAL_TIMES,
  DETAILS,
  FILTER,
  PHOTO,
  REQUEST,
  REVISION,
  VEHICLE,
  all,
  file,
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

const OWN_QUOTE = {
  amount: whole,
  status: quoteStatus,
  updatedAt: time,
  memberName: text,
  withdrawalRequest: REQUEST.nullable(),
};

const CARD = named('Card', {
  id,
  status: listingStatus,
  ...VEHICLE,
  ...DETAILS,
  ...all(time, 'publishedAt closesAt'),
  ...all(flag, 'awaitingOutcome unread passed starred'),
  ...all(whole, 'photoCount noteCount otherQuoteCount'),
  photos: z.array(PHOTO),
  distanceKm: z.number().nullable().optional(),
  ...orNull({
    ...all(text, 'suburb note'),
    myQuote: z.object(OWN_QUOTE),
    deal: z.object({
      id,
      amount: whole,
      ...DEAL_TIMES,
      ...orNull({ pricePaid: whole, stockNumber: text, problem: REQUEST }),
    }),
    seller: z.object({ name: text.nullable(), phone: text }),
  }),
});

const revisions = z.array(
  z.object({ ...REVISION, kind: z.enum(['quoted', 'raised']), withdrawn: flag }),
);

const LISTING = named('Listing', {
  ...CARD.shape,
  myQuote: z.object({ ...OWN_QUOTE, revisions }).nullable(),
  notes: z.array(z.object({ id, body: text, memberName: text, at: time })),
  requests: z.array(REQUEST),
  badge: whole,
  now: time,
});

const TAB = pageOf(CARD, {
  badge: whole,
  now: time,
  ...ifAny({
    hiddenCount: whole.describe('On New, how many cars the filter hides'),
    summary: z
      .record(text, z.union([whole, text]))
      .describe('The totals of My Quotes or Deal Done'),
  }),
});

export const DEALER_REPLIES = [
  [TAB, 'GET /listings', 'GET /dealership/members/:id/quotes'],
  [
    LISTING,
    'GET /listings/:id',
    'PUT /listings/:id/quote',
    'PUT /listings/:id/star',
    'DELETE /listings/:id/star',
    'POST /listings/:id/notes',
    'DELETE /listings/:id/notes/:noteId',
    'POST /listings/:id/withdrawal-request',
    'POST /deals/:id/complete',
    'POST /deals/:id/problems',
  ],
  [
    z.object({ badge: whole }),
    'POST /listings/:id/read',
    'PUT /listings/:id/pass',
    'DELETE /listings/:id/pass',
  ],
  [z.object({ filter: FILTER.nullable() }), 'PUT /me/filter'],
  [z.object({ passId: id, ...all(whole, 'count badge') }), 'POST /listings/pass-rest'],
  [z.object(all(whole, 'count badge')), 'DELETE /listings/pass-rest/:id'],
  [file('text/csv'), 'GET /deals.csv', 'GET /staff/deals.csv'],
  [file('image/jpeg'), 'GET /listings/:id/photos/:photoId/:size'],
];
