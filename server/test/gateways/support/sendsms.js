// A stand-in for Kannel's sendsms interface, for faults that the real one cannot be made to show.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { WEBHOOK_SECRET } from '../../support/market.js';

/** `texts` is what it has taken. Replace `answer(text, response)` to make it misbehave. */
export async function startSendsms(test) {
  const kannel = { texts: [] };
  kannel.take = (text, response) => {
    kannel.texts.push(text);
    response.status(202).end();
  };
  kannel.answer = kannel.take;
  const app = express().get('/cgi-bin/sendsms', ({ query }, response) =>
    kannel.answer({ to: query.to, body: query.text, receiptUrl: query['dlr-url'] }, response),
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  test.after(() => server.close().closeAllConnections());

  kannel.env = {
    SMS_GATEWAY: 'kannel',
    SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
    SMS_GATEWAY_USER: 'sample',
    SMS_GATEWAY_PASSWORD: 'sample',
  };
  kannel.bodiesTo = (phone) =>
    kannel.texts.filter(({ to }) => to === phone).map(({ body }) => body);
  kannel.report = async ({ receiptUrl }, status) =>
    assert.equal((await fetch(receiptUrl.replace('%d', status))).status, 200);

  /** An inbound text, stamped in whole seconds as Kannel does. */
  kannel.deliver = async ({ url, clock }, from, body, at = clock.now()) => {
    const query = { secret: WEBHOOK_SECRET, id: randomUUID(), from, at: Math.floor(at / 1000) };
    const reply = await fetch(`${url}/sms/kannel?${new URLSearchParams(query)}`, {
      method: 'POST',
      body,
    });
    assert.equal(reply.status, 200);
  };
  return kannel;
}
