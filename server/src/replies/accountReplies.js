// The replies about accounts, teams and dealerships.
import { DEALERSHIP_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import { z } from 'zod';
import {
  FILTER,
  NOTHING,
  all,
  file,
  flag,
  id,
  ifAny,
  named,
  orNull,
  pageOf,
  text,
  time,
  whole,
} from './parts.js';

const role = z.enum(['owner', 'manager', 'staff']);
const dealershipStatus = z.enum(DEALERSHIP_STATUSES);

const MEMBER = named('Member', {
  id,
  ...all(text, 'email displayName'),
  status: z.enum(['pending', 'active', 'removed']),
  role,
  isAdmin: flag,
  quoteLimit: whole.nullable().optional(),
});
const LISTED_MEMBER = MEMBER.extend({ invitation: text.optional() });
const INVITATION = { ...all(text, 'inviteCode inviteLink'), mailed: flag };
const links = z.array(z.object(all(text, 'dealershipName email inviteLink')));

const REMOVAL = named('Removal', {
  leavesNoOwner: flag,
  remainingMemberCount: whole,
  version: text,
  voidedLinks: z.array(
    z.object({ ...all(text, 'purpose email'), dealershipName: text.nullable() }),
  ),
});

const OPERATOR = { name: text, ...orNull(all(text, 'contact privacyUrl iosAppUrl androidAppUrl')) };
const IDENTITY = { id, ...all(text, 'name licenceNumber'), status: dealershipStatus };

const ME = named('Me', {
  ...MEMBER.shape,
  notificationsEnabled: flag,
  ...all(whole, 'badge erasureCount'),
  signOutKey: text,
  operator: z.object(OPERATOR),
  now: time,
  ...orNull({ dealership: z.object(IDENTITY), filter: FILTER, deletionAskedAt: time }),
});

const MOBILE = named('Mobile', {
  ...all(flag, 'available stopped'),
  state: text,
  dailyCap: whole,
  ...orNull({ ...all(text, 'phone choice pendingPhone'), quietHours: z.array(whole) }),
});

const PROFILE = named('BuyingProfile', all(z.array(text), 'states bodyTypes makes'));
const DEALERSHIP = z.object({
  ...IDENTITY,
  ...PROFILE.shape,
  ...orNull({ phone: text, closedAt: time }),
});

const DEALERSHIP_DETAIL = named('Dealership', {
  ...DEALERSHIP.shape,
  members: z.array(LISTED_MEMBER),
  openQuoteCount: whole,
  unfinishedDeals: z.array(z.object({ listingId: id, title: text, amount: whole })),
});

const inBothTeams = (method, rest = '') =>
  ['dealership', 'staff'].map((team) => `${method} /${team}/members${rest}`);

export const ACCOUNT_REPLIES = [
  [
    z.object({
      ...OPERATOR,
      ...all(flag, 'needsFirstAdmin mailConfigured'),
      demoSignIns: z.array(z.record(text, text)),
    }),
    'GET /operator',
  ],
  [
    named('SignIn', { token: text, role, dealershipStatus: dealershipStatus.nullable(), me: ME }),
    'POST /auth/login',
    'POST /auth/activate',
    'POST /auth/setup',
  ],
  [z.object({ purpose: text, ...orNull(all(text, 'email dealershipName')) }), 'POST /auth/link'],
  [ME, 'GET /me', 'PATCH /me', 'PUT /me/deletion-request', 'DELETE /me/deletion-request'],
  [
    NOTHING,
    'POST /auth/revoke',
    'POST /auth/forgot',
    'POST /auth/logout',
    'POST /me/password',
    'PUT /me/push-token',
    'POST /me/notifications/seen',
    'POST /staff/deletion-requests/:id/complete',
  ],
  [z.object({ saved: flag }), 'POST /me/actions/:id/settle'],
  [file('text/event-stream'), 'GET /me/notifications'],
  [
    MOBILE,
    'GET /me/texts',
    'PATCH /me/texts',
    'DELETE /me/texts',
    'POST /me/texts/code',
    'POST /me/texts/confirm',
  ],
  [
    pageOf(MEMBER.extend({ dealershipName: text.nullable(), askedAt: time, leavesNoOwner: flag })),
    'GET /staff/deletion-requests',
  ],

  [pageOf(LISTED_MEMBER), ...inBothTeams('GET')],
  [
    named('InvitedMember', { ...MEMBER.shape, ...INVITATION }),
    ...inBothTeams('POST'),
    ...inBothTeams('POST', '/:id/resend'),
    'POST /staff/members/:id/reset-link',
    'POST /staff/dealerships/:id/owners',
  ],
  [MEMBER, 'PATCH /dealership/members/:id'],
  [REMOVAL, ...inBothTeams('GET', '/:id/removal')],
  [MEMBER.extend(ifAny(orNull({ removal: REMOVAL }))), ...inBothTeams('DELETE', '/:id')],

  [PROFILE, 'GET /dealership/profile', 'PUT /dealership/profile'],
  [pageOf(DEALERSHIP.extend({ neverSignedIn: flag })), 'GET /staff/dealerships'],
  [DEALERSHIP.extend(INVITATION), 'POST /staff/dealerships'],
  [
    DEALERSHIP_DETAIL,
    'GET /staff/dealerships/:id',
    'PATCH /staff/dealerships/:id',
    'PUT /staff/dealerships/:id/status',
  ],
  [
    z.object({
      rows: z.array(
        z.object({
          line: whole,
          name: text,
          problem: text.nullable(),
          isDuplicate: flag.optional(),
        }),
      ),
      created: whole,
      links,
    }),
    'POST /staff/dealerships/import',
  ],
  [z.object({ count: whole }), 'GET /staff/dealerships/invitations'],
  [z.object({ count: whole, links }), 'POST /staff/dealerships/invitations'],
];
