// Translates each gateway's webhooks into the same two use cases: a text came in, or one went out.
import { MIMEType } from 'node:util';
import { receiveText, receiveTextForLater } from '../services/sellers/inbox.js';
import { recordOutcome } from '../services/sellers/outbox.js';

const KANNEL_OUTCOMES = { 1: 'delivered', 2: 'failed', 8: 'sent', 16: 'failed' };
export const ANDROID_OUTCOMES = {
  'sms:sent': 'sent',
  'sms:delivered': 'delivered',
  'sms:failed': 'failed',
  'sms:cancelled': 'failed',
};
// Every picture message also carries its layout, and its words once more, as attachments.
const NOT_A_PICTURE = /^(?:application\/smil|text\/plain)/i;

export async function inbound(context, { body: { id, from, body, sentAt }, request }) {
  const pictures = (request.files ?? []).map(({ buffer }) => buffer);
  await receiveText(context, { phone: from, gatewayId: `inbound:${id}`, body, sentAt, pictures });
}

function decodeKannelText(request) {
  const type = new MIMEType(request.get('content-type') ?? 'text/plain');
  const isUtf16 = /^utf-16/i.test(type.params.get('charset'));
  return new TextDecoder(isUtf16 ? 'utf-16be' : 'utf-8').decode(request.body);
}

export async function kannelInbound(context, { query, request, response }) {
  await receiveText(context, {
    phone: query.from,
    gatewayId: `kannel:${query.id}`,
    body: decodeKannelText(request),
    sentAt: query.at * 1000,
    // Kannel leaves this header on a long text only when a part of it never came.
    isFragment: Boolean(request.get('x-kannel-udh')),
  });
  // Kannel would text a reply's body to the seller, and takes a 204 for a failure.
  response.type('text').end();
}

export async function kannelReceipt(context, { query }) {
  const outcome = KANNEL_OUTCOMES[query.status];
  if (outcome) await recordOutcome(context, query.id, outcome);
}

export async function androidWebhook(context, { body: { event, payload } }) {
  if (!payload) return;
  if (ANDROID_OUTCOMES[event]) {
    if (payload.messageId) await recordOutcome(context, payload.messageId, ANDROID_OUTCOMES[event]);
    return;
  }
  await receiveTextForLater(context, {
    phone: payload.sender,
    gatewayId: `${event}:${payload.messageId}`,
    body: payload.message ?? payload.body ?? '',
    sentAt: payload.receivedAt,
    // An attachment that came without its bytes is kept as empty, which staff are told of.
    pictures: (payload.attachments ?? [])
      .filter(({ contentType }) => !NOT_A_PICTURE.test(contentType))
      .map(({ data }) => Buffer.from(data ?? '', 'base64')),
  });
}
