// A dealership's team, for its owners, and every account, for admins.
import { DISPLAY_NAME_FIELD, EMAIL_FIELD } from '@dealer-car-buying/rules/accounts';
import { AUDIT_AREAS } from '@dealer-car-buying/rules/auditTrail';
import { QUOTE_LIMIT_FIELD } from '@dealer-car-buying/rules/dealerRequests';
import { z } from 'zod';
import * as team from '../controllers/teamController.js';
import { cursorOf, fromField, id, idParams, typedValue } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const page = z.object({ cursor: cursorOf() });
const invitee = z.object({
  email: fromField(EMAIL_FIELD),
  displayName: fromField(DISPLAY_NAME_FIELD).optional(),
});

const memberRoutes = (path) => [
  {
    method: 'post',
    path: `${path}/:id/resend`,
    summary: 'Send a new invitation, which voids the earlier one',
    params: idParams,
    handler: team.resend,
  },
  {
    method: 'get',
    path: `${path}/:id/removal`,
    summary: 'What removing a member would void or leave',
    params: idParams,
    handler: team.showRemoval,
  },
  {
    method: 'delete',
    path: `${path}/:id`,
    summary: 'Remove a member, which ends their access at once',
    params: idParams,
    query: z.object({ version: z.string().optional() }),
    handler: team.remove,
  },
];

export const teamRoutes = [
  ...routesWith({ access: 'manageTeam' }, [
    {
      method: 'get',
      path: '/dealership/members',
      summary: "A page of the dealership's members",
      query: page,
      handler: team.list,
    },
    {
      method: 'post',
      path: '/dealership/members',
      summary: 'Invite a manager',
      body: invitee,
      handler: team.addManager,
    },
    {
      method: 'patch',
      path: '/dealership/members/:id',
      summary: 'Limit what a manager may quote on one car, or lift the limit with null',
      params: idParams,
      body: z.object({ quoteLimit: fromField(QUOTE_LIMIT_FIELD, typedValue) }),
      handler: team.limit,
    },
    ...memberRoutes('/dealership/members'),
  ]),
  ...routesWith({ access: 'administer' }, [
    {
      method: 'get',
      path: '/staff/members',
      summary: 'A page of staff accounts',
      query: page,
      handler: team.list,
    },
    {
      method: 'post',
      path: '/staff/members',
      summary: 'Invite a staff member or an admin',
      body: invitee.extend({ isAdmin: z.boolean().optional() }),
      handler: team.addStaff,
    },
    {
      method: 'post',
      path: '/staff/dealerships/:id/owners',
      summary: 'Invite another owner of a dealership',
      params: idParams,
      body: invitee,
      handler: team.addOwner,
    },
    {
      method: 'post',
      path: '/staff/members/:id/reset-link',
      summary: 'Issue a password reset link for any account',
      params: idParams,
      handler: team.resetLink,
    },
    ...memberRoutes('/staff/members'),
    {
      method: 'get',
      path: '/staff/audit',
      summary: 'A page of what was done to accounts and dealerships, and of erasures, newest first',
      query: page.extend({
        area: z.enum(Object.keys(AUDIT_AREAS)).optional(),
        dealershipId: id.optional(),
      }),
      handler: team.listAudit,
    },
  ]),
];
