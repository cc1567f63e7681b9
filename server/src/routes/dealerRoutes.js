// What a dealership's owners and managers call.
import { AMOUNT } from '@dealer-car-buying/rules/limits';
import { AMOUNT_MESSAGE, STANDING_LABELS } from '@dealer-car-buying/rules/quotes';
import { z } from 'zod';
import * as dealer from '../controllers/dealerController.js';
import { cursorOf, idParams, retryHeaders, searchText } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const tabQuery = z.object({
  tab: z.enum(['new', 'quoted', 'done']).default('new'),
  q: searchText,
  sort: z.enum(['newest', 'ending', 'price', 'km']).default('newest'),
  passed: z.stringbool().optional(),
  status: z.enum(Object.keys(STANDING_LABELS)).optional(),
  cursor: cursorOf(),
});

export const dealerRoutes = [
  {
    method: 'get',
    path: '/listings',
    summary: 'A page of New, My Quotes or Deal Done',
    access: 'quote',
    query: tabQuery,
    handler: dealer.listTab,
  },
  ...routesWith({ access: 'quote', params: idParams }, [
    { method: 'get', path: '/listings/:id', summary: 'A listing', handler: dealer.show },
    {
      method: 'post',
      path: '/listings/:id/read',
      summary: 'Mark a listing read',
      handler: dealer.markRead,
    },
    {
      method: 'put',
      path: '/listings/:id/pass',
      summary: 'Pass on a listing',
      handler: dealer.pass,
    },
    {
      method: 'delete',
      path: '/listings/:id/pass',
      summary: 'Undo a pass',
      handler: dealer.undoPass,
    },
    {
      method: 'put',
      path: '/listings/:id/quote',
      summary: 'Make a first quote or raise it',
      limit: 'quotes',
      recordsItsAction: true,
      headers: retryHeaders,
      body: z.object({ amount: z.int(AMOUNT_MESSAGE).min(AMOUNT.min).max(AMOUNT.max) }),
      handler: dealer.quote,
    },
    {
      method: 'post',
      path: '/deals/:id/complete',
      summary: 'Mark a deal completed',
      handler: dealer.complete,
    },
  ]),
];
