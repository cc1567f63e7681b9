// Dealerships, for staff, and the buying profile, for owners.
import { DISPLAY_NAME_FIELD, EMAIL_FIELD } from '@dealer-car-buying/rules/accounts';
import { DEALERSHIP_FIELDS } from '@dealer-car-buying/rules/dealerships';
import { DEALERSHIP_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import { MAX_CHOICES, PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { z } from 'zod';
import * as dealerships from '../controllers/dealershipController.js';
import { readSpreadsheet } from '../middleware/bodies.js';
import {
  cursorOf,
  fromField,
  idParams,
  searchText,
  shapeOf,
  storableText,
} from '../utils/schemas.js';

const choices = z.array(z.string()).max(MAX_CHOICES);
const profileShape = shapeOf(PROFILE_FIELDS, (field) =>
  fromField({ ...field, required: true }, choices),
);
const profileBody = z.object({ ...profileShape, makes: profileShape.makes.prefault([]) });
const detailsBody = z.object(shapeOf(DEALERSHIP_FIELDS, fromField)).partial({ phone: true });
const status = z.enum(DEALERSHIP_STATUSES);
const flag = z.stringbool().optional();

/** The fields as the editor found them, so that a colleague's change is not overwritten. */
const seen = (fields, value) => z.object(shapeOf(fields, () => value.optional())).optional();

export const dealershipRoutes = [
  {
    method: 'get',
    path: '/dealership/profile',
    summary: 'The buying profile',
    access: 'editProfile',
    handler: dealerships.showProfile,
  },
  {
    method: 'put',
    path: '/dealership/profile',
    summary: 'Change the buying profile, for future listings',
    access: 'editProfile',
    body: profileBody.extend({ seen: seen(PROFILE_FIELDS, choices) }),
    handler: dealerships.replaceProfile,
  },
  {
    method: 'get',
    path: '/staff/dealerships',
    summary: 'A page of dealerships, by name',
    access: 'runIntake',
    query: z.object({
      q: searchText,
      status: status.optional(),
      neverSignedIn: flag,
      cursor: cursorOf(storableText),
    }),
    handler: dealerships.list,
  },
  {
    method: 'post',
    path: '/staff/dealerships',
    summary: 'Create a dealership and invite its owner',
    access: 'administer',
    body: detailsBody.extend({
      ...profileBody.shape,
      ownerEmail: fromField(EMAIL_FIELD),
      ownerName: fromField(DISPLAY_NAME_FIELD).optional(),
    }),
    handler: dealerships.create,
  },
  {
    method: 'post',
    path: '/staff/dealerships/import',
    summary: 'Create dealerships from the CSV in the body, or with `preview` only check its rows',
    access: 'administer',
    query: z.object({ preview: flag }),
    readBody: readSpreadsheet,
    takesCsv: true,
    handler: dealerships.importFile,
  },
  {
    method: 'get',
    path: '/staff/dealerships/invitations',
    summary: 'How many invited owners of active dealerships have never signed in',
    access: 'administer',
    handler: dealerships.countInvitations,
  },
  {
    method: 'post',
    path: '/staff/dealerships/invitations',
    summary: 'Invite all of those owners again',
    access: 'administer',
    body: z.object({ count: z.int().optional() }),
    handler: dealerships.resendAll,
  },
  {
    method: 'get',
    path: '/staff/dealerships/:id',
    summary: 'A dealership with its members and unfinished deals',
    access: 'runIntake',
    params: idParams,
    handler: dealerships.show,
  },
  {
    method: 'patch',
    path: '/staff/dealerships/:id',
    summary: "Correct a dealership's details",
    access: 'administer',
    params: idParams,
    body: detailsBody.partial().extend({ seen: seen(DEALERSHIP_FIELDS, z.string().nullable()) }),
    handler: dealerships.edit,
  },
  {
    method: 'put',
    path: '/staff/dealerships/:id/status',
    summary: 'Close, suspend or reinstate a dealership',
    access: 'runIntake',
    params: idParams,
    body: z.object({ status, seenStatus: status.optional() }),
    handler: dealerships.changeStatus,
  },
];
