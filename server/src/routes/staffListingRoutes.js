// What staff call to take a listing from draft to deal.
import { LISTING_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import {
  LISTING_FIELDS,
  REASON_FIELD,
  SELLER_FIELDS,
} from '@dealer-car-buying/rules/listingFields';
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

// The service reads these with the rules, some of which depend on today's date.
const typedFields = (fields) => z.object(shapeOf(fields, () => typedValue.optional()));
const listingBody = typedFields(LISTING_FIELDS).extend({
  financeOwing: typedFlag.optional(),
  writtenOff: typedFlag.optional(),
  seller: typedFields(SELLER_FIELDS).nullish(),
});
const versionBody = z.object({ editVersion: z.int().optional() });
const reasonBody = z.object({ reason: fromField(REASON_FIELD) });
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
    summary: 'A page of listings, newest first',
    query: z.object({
      status: z.enum([...LISTING_STATUSES, 'flagged']).optional(),
      q: searchText,
      cursor: cursorOf(),
    }),
    handler: listings.list,
  },
  {
    method: 'get',
    path: '/staff/listings/counts',
    summary: 'How many listings are under way',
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
  action('publish', 'Open the listing for quotes', listings.publish, versionBody),
  action(
    'withdraw',
    'Withdraw the listing',
    listings.withdraw,
    z.object({ reason: fromField({ ...REASON_FIELD, required: false }).optional() }),
  ),
  action(
    'accept',
    'Record the offer that the seller chose',
    listings.accept,
    z.object({ offerNumber: z.int().min(1), amount: z.int().optional() }),
  ),
  action('dismiss-choice', 'Dismiss the waiting choice', listings.dismiss),
  action('fall-through', 'Record that the deal fell through', listings.fallThrough, reasonBody),
  action('relist', 'Start a new, linked draft of the same car', listings.relist),
  {
    ...action(
      'quotes/:quoteId/withdraw',
      'Withdraw a mistyped quote',
      listings.withdrawOneQuote,
      reasonBody,
    ),
    params: z.object({ id, quoteId: id }),
  },
]);
