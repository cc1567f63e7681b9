// What a dealership's owners and managers call.
import {
  COMPLETION_FIELDS,
  NOTE_FIELD,
  PROBLEM_REASONS,
  REQUEST_NOTE_FIELD,
} from '@dealer-car-buying/rules/dealerRequests';
import { FILTER_FIELDS, NEW_SORT_VALUES } from '@dealer-car-buying/rules/filter';
import { AMOUNT } from '@dealer-car-buying/rules/limits';
import { MONTH_PATTERN } from '@dealer-car-buying/rules/months';
import { AMOUNT_MESSAGE, QUOTE_STATUS_LABELS } from '@dealer-car-buying/rules/quotes';
import { z } from 'zod';
import * as dealer from '../controllers/dealerController.js';
import {
  cursorOf,
  fromField,
  id,
  idParams,
  retryHeaders,
  searchText,
  shapeOf,
  typedValue,
} from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

/** An optional word in any case, with any spaces round it. A blank one counts as left out. */
const loosely = (schema, tidy = (word) => word) =>
  z
    .preprocess(
      (typed) =>
        typeof typed === 'string' ? tidy(typed.trim().toLowerCase()) || undefined : typed,
      schema.optional(),
    )
    .optional();

const month = loosely(z.string().regex(MONTH_PATTERN, 'A month is written as 2027-03'), (typed) =>
  typed.replace(/[-/.](\d\d?)$/, (_, number) => `-${number.padStart(2, '0')}`),
);
const bodyTypes = z.union([z.string(), z.array(z.string()).max(50), z.null()]).optional();
const note = fromField(REQUEST_NOTE_FIELD).optional();

// The filter's own rule reads these, since some of them depend on others.
const { bodyTypes: _, ...FILTER_LIMITS } = shapeOf(FILTER_FIELDS, () => typedValue.optional());

const tabQuery = z.object({
  tab: z.enum(['new', 'quoted', 'done']).default('new'),
  q: searchText,
  sort: loosely(z.enum(Object.keys(NEW_SORT_VALUES)).meta({ default: 'newest' })).transform(
    (sort) => sort ?? 'newest',
  ),
  passed: loosely(z.stringbool()),
  starred: loosely(z.stringbool().transform((isOn) => isOn || undefined)),
  ...FILTER_LIMITS,
  bodyType: bodyTypes,
  status: loosely(z.enum(Object.keys(QUOTE_STATUS_LABELS))),
  month,
  cursor: cursorOf(),
});

const publishedBy = z.iso
  .datetime({ offset: true })
  .transform((time) => Date.parse(time))
  .optional();

const listRoutes = [
  {
    method: 'get',
    path: '/listings',
    summary: 'A page of New, My Quotes or Deal Done',
    query: tabQuery,
    handler: dealer.listTab,
  },
  {
    method: 'put',
    path: '/me/filter',
    summary: "Save the member's filter on New",
    body: z.object({ ...FILTER_LIMITS, bodyTypes, limitsAlerts: z.boolean().optional() }),
    handler: dealer.keepFilter,
  },
  {
    method: 'post',
    path: '/listings/pass-rest',
    summary: 'Pass on the cars that the saved filter hides, but for starred ones',
    body: z.object({ publishedBy, passId: id.optional() }),
    handler: dealer.passTheRest,
  },
  {
    method: 'delete',
    path: '/listings/pass-rest/:id',
    summary: 'Undo passing on the rest',
    params: idParams,
    handler: dealer.undoPassTheRest,
  },
  {
    method: 'get',
    path: '/deals.csv',
    summary: "The dealership's deals as CSV, of one month or of all time",
    query: z.object({ month }),
    handler: dealer.exportOwnDeals,
  },
  {
    method: 'get',
    path: '/staff/deals.csv',
    summary: "Every dealership's deals as CSV, of one month, by default the current one",
    access: 'runIntake',
    query: z.object({ month }),
    handler: dealer.exportAllDeals,
  },
  {
    method: 'get',
    path: '/dealership/members/:id/quotes',
    summary: 'A page of the open quotes whose latest amount a member entered',
    access: 'manageTeam',
    params: idParams,
    query: z.object({ cursor: cursorOf() }),
    handler: dealer.listOpenQuotes,
  },
];

const plain = (method, path, summary, handler) => ({ method, path, summary, handler });

const listingRoutes = [
  plain('get', '/listings/:id', 'A listing', dealer.show),
  plain('post', '/listings/:id/read', 'Mark a listing read', dealer.markRead),
  plain('put', '/listings/:id/pass', 'Pass on a listing', dealer.pass),
  plain('delete', '/listings/:id/pass', 'Undo a pass', dealer.undoPass),
  plain('put', '/listings/:id/star', 'Star a listing for the whole dealership', dealer.star),
  plain('delete', '/listings/:id/star', 'Take the star off a listing', dealer.unstar),
  {
    method: 'post',
    path: '/listings/:id/notes',
    summary: 'Add a note that the whole dealership sees',
    body: z.object({ body: fromField(NOTE_FIELD) }),
    handler: dealer.addNote,
  },
  {
    method: 'delete',
    path: '/listings/:id/notes/:noteId',
    summary: 'Delete a note',
    params: z.object({ id, noteId: id }),
    handler: dealer.removeNote,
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
    path: '/listings/:id/withdrawal-request',
    summary: 'Ask the operator to withdraw a mistyped quote',
    body: z.object({ note, amount: z.int().optional() }),
    handler: dealer.requestWithdrawal,
  },
  {
    method: 'post',
    path: '/deals/:id/complete',
    summary: 'Mark a deal completed, or correct its price paid and stock number',
    body: z.object(shapeOf(COMPLETION_FIELDS, (field) => fromField(field, typedValue).optional())),
    handler: dealer.complete,
  },
  {
    method: 'post',
    path: '/deals/:id/problems',
    summary: 'Report a problem with a deal to the operator',
    body: z.object({ reason: z.enum(Object.keys(PROBLEM_REASONS)), note }),
    handler: dealer.report,
  },
];

export const dealerRoutes = [
  ...routesWith({ access: 'quote' }, listRoutes),
  ...routesWith({ access: 'quote', params: idParams }, listingRoutes),
];
