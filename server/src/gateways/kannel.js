// Kannel, which speaks SMPP to a carrier. It carries no pictures.
import { MIMEType } from 'node:util';
import express from 'express';
import { SegmentedMessage } from 'sms-segments-calculator';
import { z } from 'zod';
import { guard } from '../middleware/authenticate.js';
import { receiveText, recordOutcome } from '../services/sellers/index.js';
import { id, sender } from '../utils/schemas.js';
import { isSameSecret, sign } from '../utils/signatures.js';
import { HTTP_GATEWAY_NEEDS, callGateway } from './callGateway.js';
import { gatewayId } from './fields.js';

// 255 parts, the most that a long text can have.
const MAX_TEXT_BYTES = 64 * 1024;
const EVERY_RECEIPT = 31;
const OUTCOMES = { 1: 'delivered', 2: 'failed', 4: 'sent', 8: 'sent', 16: 'failed' };
const CODINGS = { 'GSM-7': 0, 'UCS-2': 2 };

// The calculator is slow over a whole menu, and each character need be tried only once.
const codingOf = (body) => CODINGS[new SegmentedMessage([...new Set(body)].join('')).encodingName];

const connect = (settings) => ({
  async send({ id, phone, body }, { publicUrl, signal }) {
    const signature = sign(settings.SMS_WEBHOOK_SECRET, id);
    const url = new URL('/cgi-bin/sendsms', settings.SMS_GATEWAY_URL);
    url.search = new URLSearchParams({
      username: settings.SMS_GATEWAY_USER,
      password: settings.SMS_GATEWAY_PASSWORD,
      to: phone,
      text: body,
      charset: 'UTF-8',
      coding: codingOf(body),
      'dlr-mask': EVERY_RECEIPT,
      'dlr-url': `${publicUrl}/sms/kannel/receipt?id=${id}&signature=${signature}&status=%d`,
    });
    return callGateway(url, { signal }, { 202: 'sent', 400: 'failed' });
  },
});

function decodeText(request) {
  const type = new MIMEType(request.get('content-type') ?? 'text/plain');
  const isUtf16 = /^utf-16/i.test(type.params.get('charset'));
  return new TextDecoder(isUtf16 ? 'utf-16be' : 'utf-8').decode(request.body);
}

async function receive(context, { query, request, response }) {
  await receiveText(context, {
    source: 'kannel',
    phone: query.from,
    gatewayId: `kannel:${query.id}`,
    body: decodeText(request),
    sentAt: query.at * 1000,
    // Kannel leaves this header on a long text only when a part of it never came.
    isFragment: Boolean(request.get('x-kannel-udh')),
  });
  // Kannel would text a reply's body to the seller, and takes a 204 for a failure.
  response.type('text').end();
}

async function takeReceipt(context, { query }) {
  const outcome = OUTCOMES[query.status];
  if (outcome) await recordOutcome(context, query.id, outcome);
}

export const kannel = {
  name: 'kannel',
  needs: HTTP_GATEWAY_NEEDS,
  connect,
  routes: [
    {
      path: '/sms/kannel',
      summary: 'A text from Kannel, as the raw body',
      guards: [guard(({ query }, secret) => isSameSecret(query.secret, secret))],
      limit: 'texts',
      readBody: express.raw({ limit: MAX_TEXT_BYTES, type: () => true }),
      query: z.object({ id: gatewayId, from: sender, at: z.coerce.number().int().positive() }),
      handler: receive,
    },
    {
      method: 'get',
      path: '/sms/kannel/receipt',
      summary: 'A delivery receipt from Kannel',
      guards: [
        guard(({ query }, secret) => isSameSecret(query.signature, sign(secret, String(query.id)))),
      ],
      query: z.object({ id, status: z.coerce.number().int() }),
      handler: takeReceipt,
    },
  ],
};
