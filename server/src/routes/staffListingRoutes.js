// What staff call to take a listing from draft to deal.
import { ATTENTION_REASONS } from '@dealer-car-buying/rules/attention';
import { REQUEST_NOTE_FIELD } from '@dealer-car-buying/rules/dealerRequests';
import { LISTING_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import {
  LISTING_FIELDS,
  REASON_FIELD,
  SELLER_FIELDS,
  STAFF_NOTE_FIELD,
} from '@dealer-car-buying/rules/listingFields';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { z } from 'zod';
import * as listings from '../controllers/staffListingController.js';
import {
  cursorOf,
  fromField,
  id,
  idParams,
  retryHeaders,
  searchText,
  shapeOf,
  typedFlag,
  typedValue,
} from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';
import { photoIds } from './photoRoutes.js';

// The service reads these with the rules, some of which depend on today's date.
const typedFields = (fields) => z.object(shapeOf(fields, () => typedValue.optional()));
const listingBody = typedFields(LISTING_FIELDS).extend({
  financeOwing: typedFlag.optional(),
  writtenOff: typedFlag.optional(),
  seller: typedFields(SELLER_FIELDS).nullish(),
});
const versionBody = z.object({ editVersion: z.int().optional() });
const reasonBody = z.object({ reason: fromField(REASON_FIELD) });
const optionalReason = fromField({ ...REASON_FIELD, required: false }).optional();
const relistBody = z.object({
  askingPrice: fromField(LISTING_FIELDS.askingPrice, typedValue).optional(),
  publish: z.boolean().optional(),
});

// What staff saw. An action is refused with `edit_conflict` if one of these has since moved.
const decisionVersion = z.string().max(64).optional();
const seenNumber = z.int().optional();
const withdrawBody = z.object({ reason: optionalReason, decisionVersion, quoteCount: seenNumber });

const requiredFact = (name) => fromField({ ...LISTING_FIELDS[name], required: true });

const action = (name, summary, handler, body) => ({
  method: 'post',
  path: `/staff/listings/:id/${name}`,
  summary,
  params: idParams,
  body,
  handler,
});

export const staffListingRoutes = routesWith({ access: 'runIntake' }, [
  {
    method: 'get',
    path: '/staff/listings',
    summary: 'A page of listings: newest first, or with status=attention the most pressing first',
    query: z.object({
      status: z.enum([...LISTING_STATUSES, 'flagged', 'attention']).optional(),
      q: searchText,
      cursor: cursorOf(),
    }),
    handler: listings.list,
  },
  {
    method: 'get',
    path: '/staff/listings/counts',
    summary: 'How many listings are under way, and how many need attention',
    handler: listings.count,
  },
  {
    method: 'get',
    path: '/staff/routing-preview',
    summary: 'How many dealerships would get such a car',
    query: z.object({
      state: requiredFact('state'),
      bodyType: requiredFact('bodyType'),
      make: requiredFact('make'),
    }),
    handler: listings.previewRouting,
  },
  {
    method: 'post',
    path: '/staff/listings',
    summary: 'Create a draft',
    headers: retryHeaders,
    body: listingBody,
    handler: listings.create,
  },
  {
    method: 'get',
    path: '/staff/listings/:id',
    summary: 'A listing with its offers and timeline',
    params: idParams,
    handler: listings.show,
  },
  {
    method: 'patch',
    path: '/staff/listings/:id',
    summary: 'Edit a listing',
    params: idParams,
    body: listingBody.extend(versionBody.shape),
    handler: listings.edit,
  },
  action('verify', 'Confirm the registration and VIN', listings.verify, versionBody),
  action(
    'publish',
    'Open the listing for quotes',
    listings.publish,
    versionBody.extend({ seenPhotoIds: photoIds.optional() }),
  ),
  action('withdraw', 'Withdraw the listing', listings.withdraw, withdrawBody),
  action(
    'accept',
    'Record the offer that the seller chose',
    listings.accept,
    z.object({ offerNumber: z.int().min(1), amount: seenNumber, decisionVersion }),
  ),
  action(
    'dismiss-choice',
    'Dismiss the waiting choice',
    listings.dismiss,
    z.object({ offerNumber: seenNumber, decisionVersion }),
  ),
  action(
    'fall-through',
    'Record that the deal fell through',
    listings.fallThrough,
    reasonBody.extend({ isCompleted: z.boolean().optional() }),
  ),
  action('complete', 'Record that the car was handed over', listings.complete),
  action('relist', 'List the same car again, as a draft or published', listings.relist, relistBody),
  action(
    'correct',
    'Withdraw an open listing and relist it',
    listings.correct,
    withdrawBody.extend(relistBody.shape),
  ),
  action(
    'notes',
    'Add a note that only staff see',
    listings.note,
    z.object({ note: fromField(STAFF_NOTE_FIELD) }),
  ),
  action(
    'set-aside',
    'Take the listing off Needs attention',
    listings.putAside,
    z.object({
      attention: z.enum(ATTENTION_REASONS).optional(),
      lastRequestId: id.optional(),
      reason: optionalReason,
    }),
  ),
  {
    ...action(
      'quotes/:quoteId/withdraw',
      'Withdraw a mistyped quote',
      listings.withdrawOneQuote,
      reasonBody.extend({ amount: seenNumber, offerNumber: seenNumber, decisionVersion }),
    ),
    params: z.object({ id, quoteId: id }),
  },
  {
    ...action(
      'requests/:requestId/answer',
      "Close a dealer's problem, or decline their request to withdraw a quote",
      listings.answer,
      z.object({ answer: fromField({ ...REQUEST_NOTE_FIELD, label: 'Answer' }).optional() }),
    ),
    params: z.object({ id, requestId: id }),
  },
  {
    method: 'get',
    path: '/staff/listings/:id/texts',
    summary: "The texts with a listing's seller, for its printed record",
    params: idParams,
    handler: listings.texts,
  },
  {
    method: 'get',
    path: '/staff/places',
    summary: 'Suburbs and towns that fit what has been typed',
    query: z.object({ q: searchText, state: z.enum(STATE_CODES).optional() }),
    handler: listings.listPlaces,
  },
]);
