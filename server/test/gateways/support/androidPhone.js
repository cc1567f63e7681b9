// A stand-in for SMS Gateway for Android v1.68.0 in local mode, written from its source:
// MessagesRoutes, PostMessageRequest, the webhook payload classes and its payload signing plugin.
import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { QUIET_LOG, watching } from './scene.js';

const SIGNING_KEY = 'sample signing key';
const AUTHORIZATION = `Basic ${btoa('sms:sample password')}`;

/** `texts` is what it has queued. Set `fault` to 'down', 'losesReply' or 'refuses'. */
export async function startAndroidPhone(test) {
  const phone = { texts: [], fault: null };
  const app = express().post('/message', express.json(), (request, response) => {
    const { id, textMessage, phoneNumbers, priority = 0 } = request.body;
    if (phone.fault === 'down') return request.socket.destroy();
    if (request.headers.authorization !== AUTHORIZATION) return response.sendStatus(401);
    if (phone.fault === 'refuses' || !textMessage?.text || !phoneNumbers?.length) {
      return response.status(400).json({ message: 'Text message is empty' });
    }
    if (phone.texts.some((text) => text.id === id)) {
      return response.status(409).json({ message: 'Message with the same ID already exists' });
    }
    phone.texts.push({ id, to: phoneNumbers[0], body: textMessage.text, priority });
    if (phone.fault === 'losesReply') return request.socket.destroy();
    return response.status(202).json({ id, state: 'Pending' });
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  test.after(() => server.close().closeAllConnections());

  phone.env = {
    SMS_GATEWAY: 'android',
    SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
    SMS_GATEWAY_USER: 'sms',
    SMS_GATEWAY_PASSWORD: 'sample password',
    SMS_WEBHOOK_SECRET: SIGNING_KEY,
  };

  phone.bodiesTo = (number) =>
    phone.texts.filter(({ to }) => to === number).map(({ body }) => body);

  /** The order in which the app would send a backlog: by priority, and then newest first. */
  phone.inSendingOrder = () => phone.texts.toReversed().sort((a, b) => b.priority - a.priority);

  /** Raises a webhook, and resolves to the status of the answer. */
  phone.raise = async ({ url }, event, payload, key = SIGNING_KEY) => {
    const envelope = { id: randomUUID(), webhookId: 'sample', event, deviceId: 'sample', payload };
    const body = JSON.stringify(envelope);
    const timestamp = String(Math.floor(Date.now() / 1000));
    const signature = createHmac('sha256', key).update(`${body}${timestamp}`).digest('hex');
    const headers = { 'x-timestamp': timestamp, 'x-signature': signature };
    return (await fetch(`${url}/sms/android`, { method: 'POST', headers, body })).status;
  };

  /** The payload of an inbound message, with its time in the phone's own zone. */
  phone.incoming = ({ clock }, sender, fields) => ({
    messageId: randomUUID().slice(0, 8),
    sender,
    phoneNumber: sender,
    simNumber: 1,
    receivedAt: new Date(clock.now() + 8 * 3_600_000).toISOString().replace('Z', '+08:00'),
    ...fields,
  });
  return phone;
}

/** A phone, and a server from `start` that uses it. */
export async function connectAndroidPhone(test, start) {
  const phone = await startAndroidPhone(test);
  const market = await start({ env: phone.env, log: QUIET_LOG });
  const raise = async (event, payload) =>
    assert.equal(await phone.raise(market, event, payload), 200);
  const text = (from, message, fields) =>
    raise('sms:received', phone.incoming(market, from, { message, ...fields }));
  return { phone, market, raise, text, ...watching(market) };
}
