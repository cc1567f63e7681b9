// Rate and size limits, and the headers for browsers.
import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { WEBHOOK_SECRET, photoForm, sampleJpeg, samplePhone } from '../support/market.js';
import { createClient } from '../support/client.js';
import { scratchServer } from './support/scratch.js';

describe('rate limits', () => {
  it("refuse one account's excess until the next minute, and nobody else", async (t) => {
    const market = await scratchServer(t, { REQUESTS_PER_MINUTE: '5' });
    const dealer = await market.addDealer();
    for (let count = 0; count < 5; count++) await dealer.get('/me');
    const { status, body, headers } = await dealer.request('get', '/listings');
    assert.deepEqual(
      [status, body.code, headers.get('retry-after')],
      [429, 'too_many_requests', '60'],
    );
    await market.staff.get('/me');
    market.clock.advance(MINUTE);
    await dealer.get('/listings');
  });

  it('count quotes and uploads apart from other requests', async (t) => {
    const market = await scratchServer(t, { QUOTES_PER_MINUTE: '1', UPLOADS_PER_MINUTE: '3' });
    const dealer = await market.addDealer();
    const listing = await market.publish();
    const upload = photoForm(await sampleJpeg());
    await market.staff.refused(
      'too_many_requests',
      'post',
      `/listings/${listing.id}/photos`,
      upload,
    );
    await market.quote(dealer, listing, 18_000);
    await dealer.refused('too_many_requests', 'put', `/listings/${listing.id}/quote`, {
      amount: 19_000,
    });
    assert.equal((await dealer.get(`/listings/${listing.id}`)).myQuote.amount, 18_000);
  });

  it("do not let a caller without the secret use up the gateway's texts", async (t) => {
    const market = await scratchServer(t, { INBOUND_TEXTS_PER_MINUTE: '1' });
    const inbound = ['post', '/sms/inbound', { id: 'one', from: samplePhone(0), body: 'Hello' }];
    assert.equal((await createClient(market, 'wrong').request(...inbound)).status, 401);
    await market.text(samplePhone(0), 'Hello');
    await createClient(market, WEBHOOK_SECRET).refused('too_many_requests', ...inbound);
  });

  for (const [TRUST_PROXY, status] of [
    ['', 429],
    ['1', 200],
    ['loopback', 200],
  ]) {
    it(`${TRUST_PROXY ? 'follow' : 'ignore'} X-Forwarded-For with TRUST_PROXY=${TRUST_PROXY}`, async (t) => {
      const market = await scratchServer(t, { REQUESTS_PER_MINUTE: '1', TRUST_PROXY });
      const headers = { 'x-forwarded-for': '192.0.2.1' };
      assert.equal(
        (await market.nobody.request('get', '/health', undefined, headers)).status,
        status,
      );
    });
  }
});

describe('a body', () => {
  it('is refused when too large or too deep', async (t) => {
    const { staff } = await scratchServer(t);
    await staff.refused('too_large', 'post', '/staff/listings', { model: 'x'.repeat(70_000) });
    const unknown = JSON.parse('['.repeat(11) + ']'.repeat(11));
    const { message } = await staff.refused('invalid', 'post', '/staff/listings', { unknown });
    assert.match(message, /nested/);
    assert.deepEqual((await staff.get('/staff/listings')).items, []);
  });
});

describe('headers for browsers', () => {
  const headersOf = async ({ nobody }, origin) =>
    (await nobody.request('get', '/health', undefined, origin && { origin })).headers;

  it('allow only our own scripts, and ask for no https over plain http', async (t) => {
    const headers = await headersOf(await scratchServer(t), 'https://app.example.com');
    assert.match(headers.get('content-security-policy'), /default-src 'none';script-src 'self';/);
    assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure-requests/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('strict-transport-security'), null);
    assert.equal(headers.get('access-control-allow-origin'), null);
  });

  it('insist on https when PUBLIC_URL has it, and allow only the listed origins', async (t) => {
    const market = await scratchServer(t, {
      PUBLIC_URL: 'https://cars.example.com',
      CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081',
    });
    assert.match((await headersOf(market)).get('strict-transport-security'), /max-age/);
    const allowedFor = async (origin) =>
      (await headersOf(market, origin)).get('access-control-allow-origin');
    assert.equal(await allowedFor('https://app.example.com'), 'https://app.example.com');
    assert.equal(await allowedFor('https://other.example.com'), null);
  });
});

it('data files are readable by their owner only', async (t) => {
  const market = await scratchServer(t);
  await market.publish();
  const names = await readdir(market.dataDir, { recursive: true });
  assert.ok(names.some((name) => name.endsWith('.jpg')));
  for (const name of names)
    assert.equal((await stat(path.join(market.dataDir, name))).mode & 0o077, 0, name);
});
