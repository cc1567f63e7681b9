// What SMS gateways call. They sign in with the webhook secret, not as a member.
import { z } from 'zod';
import * as sms from '../controllers/smsController.js';
import {
  ANDROID_GUARDS,
  parseSignedJson,
  readJsonOrPictures,
  readKannelText,
  requireBearerSecret,
  requireQuerySecret,
  requireSignedId,
} from '../middleware/webhooks.js';
import { id, sender, storableText } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const gatewayId = z.union([storableText.min(1).max(200), z.int()], 'Must be text or a number');
const time = z.iso
  .datetime({ offset: true, error: 'Must be a time such as 2027-03-01T01:00:00Z' })
  .transform((typed) => Math.max(1, Date.parse(typed)));

const androidText = z.object({
  event: z.enum(['sms:received', 'mms:downloaded']),
  payload: z.object({
    messageId: gatewayId,
    sender,
    message: z.string().nullish(),
    body: z.string().nullish(),
    // A time that we cannot read must not cost us the text.
    receivedAt: time.optional().catch(undefined),
    attachments: z
      .array(z.object({ contentType: z.string(), data: z.string().nullish() }))
      .nullish(),
  }),
});

// The phone also reports on texts that others sent through it. Their ids are not ours.
const ourId = z.string().transform((theirs) => id.safeParse(theirs.split('.')[0]).data);
const androidReceipt = z.object({
  event: z.enum(Object.keys(sms.ANDROID_OUTCOMES)),
  payload: z.object({ messageId: ourId }),
});

const USED_EVENTS = [androidText, androidReceipt].flatMap(({ shape }) => shape.event.options);
const otherAndroidEvent = z.object({
  event: z.string().refine((event) => !USED_EVENTS.includes(event), 'The payload is not valid'),
});

export const smsRoutes = routesWith({ method: 'post', access: 'public' }, [
  {
    path: '/sms/inbound',
    summary: 'A text from a seller, as JSON or as multipart with "photo" files',
    guards: [requireBearerSecret],
    limit: 'texts',
    readBody: readJsonOrPictures,
    takesPhotos: true,
    body: z.object({
      id: gatewayId,
      from: sender,
      body: z.string().default(''),
      sentAt: time.nullish(),
    }),
    handler: sms.inbound,
  },
  {
    path: '/sms/kannel',
    summary: 'A text from Kannel, as the raw body',
    guards: [requireQuerySecret],
    limit: 'texts',
    readBody: readKannelText,
    query: z.object({ id: gatewayId, from: sender, at: z.coerce.number().int().positive() }),
    handler: sms.kannelInbound,
  },
  {
    method: 'get',
    path: '/sms/kannel/receipt',
    summary: 'A delivery receipt from Kannel',
    guards: [requireSignedId],
    query: z.object({ id, status: z.coerce.number().int() }),
    handler: sms.kannelReceipt,
  },
  {
    path: '/sms/android',
    summary: 'A signed webhook from SMS Gateway for Android',
    guards: ANDROID_GUARDS,
    limit: 'texts',
    readBody: parseSignedJson,
    body: z.union([androidText, androidReceipt, otherAndroidEvent]),
    handler: sms.androidWebhook,
  },
]);
