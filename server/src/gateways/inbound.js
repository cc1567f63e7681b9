// A plain webhook for texts from any other source. It works beside every gateway.
import { MAX_PICTURES_A_TEXT } from '@dealer-car-buying/rules/conversation';
import { z } from 'zod';
import { readJson } from '../middleware/bodies.js';
import { readPhotos } from '../middleware/uploads.js';
import { guard } from '../middleware/authenticate.js';
import { receiveText, requireReadableLength } from '../services/sellers/index.js';
import { sender } from '../utils/schemas.js';
import { isSameSecret } from '../utils/signatures.js';
import { gatewayId, time } from './fields.js';

// The secret is whatever the operator chose, so unlike a session token it may hold spaces.
const requireBearerSecret = guard((request, secret) =>
  isSameSecret(/^Bearer +(\S.*)$/i.exec(request.headers.authorization ?? '')?.[1], secret),
);

const readPictures = readPhotos(MAX_PICTURES_A_TEXT, { skipsExtra: true });

async function receive(context, { body: { id, from, body, sentAt }, request }) {
  requireReadableLength(body);
  await receiveText(context, {
    source: 'inbound',
    phone: from,
    gatewayId: `inbound:${id}`,
    body,
    sentAt,
    uploads: request.files,
    problem: request.hasExtraFiles && 'tooManyPictures',
  });
}

export const inbound = {
  routes: [
    {
      path: '/sms/inbound',
      summary: 'A text from a seller, as JSON or as multipart with "photo" files',
      guards: [requireBearerSecret],
      limit: 'texts',
      readBody: (request, response, next) =>
        (request.is('multipart') ? readPictures : readJson)(request, response, next),
      takesPhotos: true,
      body: z.object({
        id: gatewayId,
        from: sender,
        body: z.string().default(''),
        // A form has no null, and leaves the field blank.
        sentAt: z.preprocess((typed) => (typed === '' ? null : typed), time.nullish()).optional(),
      }),
      handler: receive,
    },
  ],
};
