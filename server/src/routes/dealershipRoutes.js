// Dealerships, for staff, and the buying profile, for owners.
import {
  DEALERSHIP_FIELDS,
  DISPLAY_NAME_FIELD,
  EMAIL_FIELD,
} from '@dealer-car-buying/rules/accounts';
import { DEALERSHIP_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { z } from 'zod';
import * as dealerships from '../controllers/dealershipController.js';
import {
  cursorOf,
  fromField,
  idParams,
  searchText,
  shapeOf,
  storableText,
} from '../utils/schemas.js';

const MAX_CHOICES = 200;

const choices = z.array(z.string()).max(MAX_CHOICES);
const profileShape = shapeOf(PROFILE_FIELDS, (field) =>
  fromField({ ...field, required: true }, choices),
);
const profileBody = z.object({ ...profileShape, makes: profileShape.makes.prefault([]) });
const detailsBody = z.object(shapeOf(DEALERSHIP_FIELDS, fromField)).partial({ phone: true });
const status = z.enum(DEALERSHIP_STATUSES);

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
    body: profileBody,
    handler: dealerships.replaceProfile,
  },
  {
    method: 'get',
    path: '/staff/dealerships',
    summary: 'A page of dealerships, by name',
    access: 'runIntake',
    query: z.object({ q: searchText, status: status.optional(), cursor: cursorOf(storableText) }),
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
    body: detailsBody.partial(),
    handler: dealerships.edit,
  },
  {
    method: 'put',
    path: '/staff/dealerships/:id/status',
    summary: 'Close, suspend or reinstate a dealership',
    access: 'runIntake',
    params: idParams,
    body: z.object({ status }),
    handler: dealerships.changeStatus,
  },
];
