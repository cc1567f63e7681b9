// A database that stops, hangs or fills up gives 503, and the server recovers by itself.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { sql } from 'kysely';
import { photoForm, sampleJpeg } from '../support/market.js';
import { eventually } from '../support/waiting.js';
import { atEnd, scratchPostgres, withPostgres, scratchServer } from './support/scratch.js';

async function startTrade(t, env) {
  const market = await scratchServer(t, { LOG_LEVEL: 'silent', ...env });
  const dealer = await market.addDealer();
  const listing = await market.publish();
  await market.quote(dealer, listing, 18_000);

  const assertUnavailable = () =>
    Promise.all([
      dealer.refused('unavailable', 'put', `/listings/${listing.id}/quote`, { amount: 19_000 }),
      market.nobody.refused('unavailable', 'get', '/health'),
    ]);
  async function assertRecovers() {
    await eventually(() => market.nobody.get('/health'));
    const { myQuote } = await market.quote(dealer, listing, 20_000);
    assert.deepEqual(
      myQuote.revisions.map(({ amount }) => amount),
      [18_000, 20_000],
    );
  }
  return { market, listing, assertUnavailable, assertRecovers };
}

/** Stands between the server and PostgreSQL, and can stop passing on what either says. */
async function startRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const port = url.port;
  const relay = { isHung: false, hangAt: null };
  const server = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => {
        if (relay.hangAt && bytes.includes(relay.hangAt)) relay.isHung = true;
        if (!relay.isHung) to.write(bytes);
      });
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  atEnd(t, () => server.close());
  url.port = server.address().port;
  return Object.assign(relay, { url: url.href });
}

it('outlasts PostgreSQL stopping', withPostgres, async (t) => {
  const postgres = await scratchPostgres(t);
  const trade = await startTrade(t, { DATABASE_URL: await postgres.createDatabase() });
  await postgres.pause();
  await trade.assertUnavailable().finally(postgres.resume);
  await trade.assertRecovers();
});

it('outlasts PostgreSQL hanging in the middle of a transaction', withPostgres, async (t) => {
  const relay = await startRelay(t, await (await scratchPostgres(t)).createDatabase());
  const { market, listing, ...trade } = await startTrade(t, {
    DATABASE_URL: relay.url,
    DATABASE_TIMEOUT_SECONDS: '3',
  });
  relay.hangAt = 'commit';
  try {
    await market.staff.refused('unavailable', 'post', `/staff/listings/${listing.id}/accept`, {
      offerNumber: 1,
    });
    await trade.assertUnavailable();
  } finally {
    Object.assign(relay, { isHung: false, hangAt: null });
  }
  await trade.assertRecovers();
});

it('refuses what a full SQLite database cannot hold, and keeps the rest', async (t) => {
  const { market, assertRecovers } = await startTrade(t);
  const limitPages = (count) =>
    sql`pragma max_page_count = ${sql.lit(count)}`.execute(market.context.db);
  await limitPages(1);
  const draft = { conditionNotes: 'Sample. '.repeat(100) };
  const statuses = [];
  while (statuses.length < 25 && statuses.at(-1) !== 503) {
    statuses.push((await market.staff.request('post', '/staff/listings', draft)).status);
  }
  assert.equal(statuses.pop(), 503);
  assert.equal((await market.staff.get('/staff/listings/counts')).draft, statuses.length);
  await limitPages(1_000_000);
  await assertRecovers();
});

it('refuses a photo while its disk is full, which /health shows', async (t) => {
  const { market, listing, assertRecovers } = await startTrade(t);
  await market.nobody.get('/health');
  const put = t.mock.method(market.context.photoStore, 'put', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  const upload = photoForm(await sampleJpeg());
  await market.staff.refused('unavailable', 'post', `/listings/${listing.id}/photos`, upload);
  assert.equal((await market.staff.get(`/staff/listings/${listing.id}`)).photos.length, 3);
  market.clock.advance(MINUTE);
  await market.nobody.refused('unavailable', 'get', '/health');
  put.mock.restore();
  await assertRecovers();
});
