// Sends through the local server of the SMS Gateway for Android app.
import { hash } from 'node:crypto';
import { callGateway } from './callGateway.js';

export function createAndroidGateway({ SMS_GATEWAY_URL, SMS_GATEWAY_USER, SMS_GATEWAY_PASSWORD }) {
  const credentials = Buffer.from(`${SMS_GATEWAY_USER}:${SMS_GATEWAY_PASSWORD}`).toString('base64');
  const send = ({ id, phone, body }) =>
    callGateway(
      new URL('/message', SMS_GATEWAY_URL),
      {
        method: 'POST',
        headers: { authorization: `Basic ${credentials}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          // The phone answers 409 to an id that it has, so a retry is not sent twice. A menu that
          // changed between tries is a different text, and must not pass for the earlier one.
          id: `${id}.${hash('sha256', body).slice(0, 8)}`,
          textMessage: { text: body },
          phoneNumbers: [phone],
          withDeliveryReport: true,
        }),
      },
      { 202: 'sent', 409: 'sent', 400: 'failed' },
    );
  return { receivesPictures: true, send };
}
