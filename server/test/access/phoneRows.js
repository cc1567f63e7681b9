// Who may call the routes about a dealer's mobile, and about deleting an account.
import { samplePhone } from '../support/market.js';
import { ADMINS, DEALERS, OK, SIGNED_IN, sending } from './scene.js';

/** This server sends no texts, so a dealer gets past the access check and no further. */
const dealersGet = (refusal) =>
  Object.fromEntries(
    Object.entries(DEALERS).map(([caller, outcome]) => [
      caller,
      outcome === OK ? refusal : outcome,
    ]),
  );

export const PHONE_ROWS = {
  'GET /me/texts': [DEALERS],
  'POST /me/texts/code': [dealersGet('wrong_status'), sending({ phone: samplePhone(0) })],
  'POST /me/texts/confirm': [dealersGet('invalid'), sending({ code: '123456' })],
  'PATCH /me/texts': [dealersGet('wrong_status'), sending({ choice: 'cars' })],
  'DELETE /me/texts': [DEALERS],

  'PUT /me/deletion-request': [SIGNED_IN],
  'DELETE /me/deletion-request': [SIGNED_IN],
  'GET /staff/deletion-requests': [ADMINS],
  'POST /staff/deletion-requests/:id/complete': [
    ADMINS,
    async (scene) => {
      const manager = await scene.addManager(scene.callers.owner);
      return { id: (await manager.put('/me/deletion-request')).id };
    },
  ],
};
