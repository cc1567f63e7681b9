// Sends through Kannel's sendsms interface.
import { SegmentedMessage } from 'sms-segments-calculator';
import { sign } from '../../utils/signatures.js';
import { callGateway } from './callGateway.js';

const EVERY_RECEIPT = 31;
const CODINGS = { 'GSM-7': 0, 'UCS-2': 2 };

// The calculator is slow over a whole menu, and each character need be tried only once.
const codingOf = (body) => CODINGS[new SegmentedMessage([...new Set(body)].join('')).encodingName];

export function createKannelGateway(settings) {
  async function send({ id, phone, body }, publicUrl) {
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
    return callGateway(url, {}, { 202: 'sent', 400: 'failed' });
  }
  return { receivesPictures: false, send };
}
