// The SMS Gateway for Android app in local mode: a phone with a SIM, which also receives pictures.
import { hash } from 'node:crypto';
import { z } from 'zod';
import { wholeNumber } from '../config/settingTypes.js';
import { limitRate } from '../middleware/limitRate.js';
import { readLargeBody } from '../middleware/uploads.js';
import { guard } from '../middleware/authenticate.js';
import {
  expectPictureMessage,
  noteEmptyDownload,
  receiveTextForLater,
  recordOutcome,
} from '../services/sellers/index.js';
import { noteSentReport } from '../services/sms/index.js';
import { Refusal } from '../utils/errors.js';
import { id, sender } from '../utils/schemas.js';
import { isSameSecret, sign } from '../utils/signatures.js';
import { HTTP_GATEWAY_NEEDS, callGateway } from './callGateway.js';
import { gatewayId, picturesAmong, timeIfReadable, wordsOf } from './fields.js';

const OUTCOMES = {
  'sms:sent': 'sent',
  'sms:delivered': 'delivered',
  'sms:failed': 'failed',
  'sms:cancelled': 'failed',
};
const LOWEST_PRIORITY = -128;

function connect(settings) {
  const credentials = `${settings.SMS_GATEWAY_USER}:${settings.SMS_GATEWAY_PASSWORD}`;
  const headers = {
    authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
    'content-type': 'application/json',
  };

  async function send({ id, phone, body, placeInLine = 0 }, { signal }) {
    const message = {
      // The phone answers 409 to an id that it has, so a retry is not sent twice. A menu that
      // changed between tries is a different text, and must not pass for the earlier one.
      id: `${id}.${hash('sha256', body).slice(0, 8)}`,
      textMessage: { text: body },
      phoneNumbers: [phone],
      withDeliveryReport: true,
      // Among texts of one priority the app sends the newest first.
      priority: Math.max(LOWEST_PRIORITY, -placeInLine),
    };
    const outcome = await callGateway(
      new URL('/message', settings.SMS_GATEWAY_URL),
      { method: 'POST', headers, body: JSON.stringify(message), signal },
      { 202: 'handed', 409: 'handed', 400: 'failed' },
    );
    if (outcome === 'unknown') throw new Error('The phone did not answer');
    return outcome;
  }

  return {
    send,
    receivesPictures: true,
    partsAMinute: settings.SMS_ANDROID_PARTS_PER_MINUTE,
    // The app doubles its wait at each retry, so it can be as late again as our outage was long.
    retriesFor: (outage) => outage,
  };
}

const arrival = z.object({
  event: z.enum(['sms:received', 'mms:received', 'mms:downloaded']),
  payload: z.object({
    messageId: gatewayId,
    sender,
    message: z.string().nullish(),
    subject: z.string().nullish(),
    body: z.string().nullish(),
    receivedAt: timeIfReadable,
    attachments: z
      .array(z.object({ contentType: z.string(), data: z.string().nullish() }))
      .nullish(),
  }),
});

// The phone also reports on texts that others sent through it. Their ids are not ours.
const ourId = z.string().transform((theirs) => id.safeParse(theirs.split('.')[0]).data);
const report = z.object({
  event: z.enum(Object.keys(OUTCOMES)),
  payload: z.object({ messageId: ourId }),
});

const USED_EVENTS = [arrival, report].flatMap(({ shape }) => shape.event.options);
const otherEvent = z.object({
  event: z.string().refine((event) => !USED_EVENTS.includes(event), 'The payload is not valid'),
});

async function takeReport(context, event, { messageId }) {
  if (!messageId) return;
  await recordOutcome(context, messageId, OUTCOMES[event]);
  if (event === 'sms:sent') await noteSentReport(context);
}

function takeArrival(context, event, payload) {
  const text = {
    source: 'android',
    phone: payload.sender,
    gatewayId: `${event}:${payload.messageId}`,
    body: payload.message ?? wordsOf(payload.subject, payload.body),
    sentAt: payload.receivedAt,
  };
  if (event === 'sms:received') return receiveTextForLater(context, text);
  if (event === 'mms:received') return expectPictureMessage(context, text);

  // An attachment that came without its bytes is kept as empty, which staff are told of.
  const pictures = picturesAmong(payload.attachments ?? []).map(({ data }) =>
    Buffer.from(data ?? '', 'base64'),
  );
  // Version 1.68.0 can report a download before the phone has its sender and its content.
  const isEmpty = !pictures.length && !payload.body;
  if (isEmpty && text.phone === 'unknown') return noteEmptyDownload(context);
  const problem = isEmpty && !text.body && 'mmsLost';
  return receiveTextForLater(context, { ...text, pictures, problem, isPictureMessage: true });
}

async function takeWebhook(context, { body: { event, payload } }) {
  if (payload) await (OUTCOMES[event] ? takeReport : takeArrival)(context, event, payload);
}

function parseJson(request, _response, next) {
  try {
    request.body = JSON.parse(request.body);
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON');
  }
  next();
}

/** Reports share this route with texts, and must not use up their limit. */
function limitTexts(context) {
  const limit = limitRate(context, 'texts');
  return (request, response, next) =>
    arrival.shape.event.options.includes(request.body?.event)
      ? limit(request, response, next)
      : next();
}

export const android = {
  name: 'android',
  needs: HTTP_GATEWAY_NEEDS,
  settings: { SMS_ANDROID_PARTS_PER_MINUTE: wholeNumber(1, 1e6).default(30) },
  connect,
  routes: [
    {
      path: '/sms/android',
      summary: 'A signed webhook from SMS Gateway for Android',
      // The signature covers the body's bytes, so those are read between the two checks.
      guards: [
        guard((request) => request.get('x-signature') && request.get('x-timestamp')),
        readLargeBody,
        guard((request, secret) =>
          isSameSecret(
            request.get('x-signature'),
            sign(secret, request.body ?? '', request.get('x-timestamp')),
          ),
        ),
        () => parseJson,
        limitTexts,
      ],
      readBody: false,
      body: z.union([arrival, report, otherEvent]),
      handler: takeWebhook,
    },
  ],
};
