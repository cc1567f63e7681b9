// Who may call the routes about the server, accounts, teams and dealerships.
import { ADMIN_EMAIL, PASSWORD, samplePhone } from '../support/market.js';
import { ADMINS, ANYONE, ITS_OWNER, OWNERS, SIGNED_IN, STAFF, always, sending } from './scene.js';

const PROFILE = { states: ['WA'], bodyTypes: ['Ute'], makes: [] };

const invitee = ({ newEmail }) => ({ body: { email: newEmail() } });
const pendingMember = async (scene) => ({ id: (await scene.invited()).id });
const dealership = (body) => (scene) => ({ id: scene.callers.owner.dealership.id, body });

export const ACCOUNT_ROWS = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /operator': [ANYONE],

  'POST /auth/login': [ANYONE, sending({ email: ADMIN_EMAIL, password: PASSWORD })],
  'POST /auth/activate': [
    ANYONE,
    async (scene) => ({ body: { code: (await scene.invited()).inviteCode, password: PASSWORD } }),
  ],
  'POST /auth/link': [
    ANYONE,
    async (scene) => ({ body: { code: (await scene.invited()).inviteCode } }),
  ],
  'POST /auth/setup': [
    always('bad_code'),
    sending({ code: 'dead', email: 'second@example.com', password: PASSWORD }),
  ],
  'POST /auth/revoke': [ANYONE, sending({ signOutKey: 'unknown' })],
  'POST /auth/forgot': [ANYONE, invitee],
  'POST /auth/logout': [
    SIGNED_IN,
    async ({ nobody }, { email = '' }) => {
      const { body } = await nobody.request('post', '/auth/login', { email, password: PASSWORD });
      return body.token && { token: body.token };
    },
  ],

  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, sending({ displayName: 'Kim Sample' })],
  'POST /me/password': [SIGNED_IN, sending({ currentPassword: PASSWORD, password: PASSWORD })],
  'PUT /me/push-token': [SIGNED_IN, sending({ token: 'sample-device' })],
  'POST /me/actions/:id/settle': [SIGNED_IN, () => ({ id: 'sample-action' })],
  'GET /me/notifications': [SIGNED_IN],
  'POST /me/notifications/seen': [SIGNED_IN, sending({ lastEventId: '1' })],

  'GET /dealership/profile': [OWNERS],
  'PUT /dealership/profile': [
    OWNERS,
    (_, caller) => ({ body: { states: caller.dealership?.states, bodyTypes: ['Sedan', 'SUV'] } }),
  ],
  'GET /dealership/members': [OWNERS],
  'POST /dealership/members': [OWNERS, invitee],
  'POST /dealership/members/:id/resend': [ITS_OWNER, pendingMember],
  'GET /dealership/members/:id/removal': [ITS_OWNER, pendingMember],
  'DELETE /dealership/members/:id': [ITS_OWNER, pendingMember],

  'GET /staff/members': [ADMINS],
  'POST /staff/members': [ADMINS, invitee],
  'POST /staff/members/:id/resend': [ADMINS, pendingMember],
  'POST /staff/members/:id/reset-link': [ADMINS, ({ callers }) => ({ id: callers.owner.me.id })],
  'GET /staff/report': [ADMINS],
  'POST /staff/sellers/erasure-preview': [ADMINS, sending({ phone: samplePhone(0) })],
  'POST /me/erased': [SIGNED_IN],
  'GET /staff/audit': [ADMINS],
  'GET /staff/members/:id/removal': [ADMINS, pendingMember],
  'DELETE /staff/members/:id': [ADMINS, pendingMember],

  'GET /staff/dealerships': [STAFF],
  'POST /staff/dealerships': [
    ADMINS,
    sending({ name: 'Sample Utes', licenceNumber: '1', ownerEmail: 'ute@example.com', ...PROFILE }),
  ],
  'POST /staff/dealerships/import': [
    ADMINS,
    sending(new Blob(['name,licence,email,states,body types'])),
  ],
  'GET /staff/dealerships/invitations': [ADMINS],
  'POST /staff/dealerships/invitations': [ADMINS],
  'GET /staff/dealerships/:id': [STAFF, dealership()],
  'PATCH /staff/dealerships/:id': [ADMINS, dealership({ phone: samplePhone(0) })],
  'PUT /staff/dealerships/:id/status': [
    STAFF,
    async (scene) => ({
      id: (await scene.addDealer(PROFILE)).dealership.id,
      body: { status: 'suspended' },
    }),
  ],
  'POST /staff/dealerships/:id/owners': [ADMINS, dealership({ email: 'partner@example.com' })],
};
