// Two server processes on one PostgreSQL behave as one server.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createClient } from '../support/client.js';
import { createMarket } from '../support/market.js';
import { openStream } from '../support/stream.js';
import { eventually } from '../support/waiting.js';
import {
  scratchInstall,
  scratchPostgres,
  scratchProcess,
  withPostgres,
  scratchServer,
} from './support/scratch.js';
import { assertWhole, times } from './support/trading.js';

async function runMainFlow(market, processes) {
  const [winner, loser] = await times(2, market.addDealer);
  const streams = await Promise.all(processes.map((server) => openStream(server, winner)));
  const listing = await market.publish();
  await market.quote(winner, listing, 18_000);
  await market.quote(loser, listing, 18_500);
  await market.quote(winner, listing, 19_000);

  const { phone } = listing.seller;
  const sentTexts = async () =>
    (await market.thread(phone)).messages.filter(({ direction }) => direction === 'out');
  await eventually(async () => {
    const menu = (await sentTexts()).findLast(({ body }) => body.includes('$19,000'));
    assert.notEqual(menu.status, 'queued');
  });
  await market.text(phone, '1');
  await eventually(async () => assert.equal((await market.thread(phone)).choice.offerNumber, 1));
  assertWhole(await market.accept(listing, 1));

  for (let turn = 0; turn < processes.length; turn++) {
    const [won] = (await winner.get('/listings?tab=done')).items;
    assert.deepEqual([won.deal.amount, won.seller.phone], [19_000, phone]);
    assert.ok((await winner.get(won.photos[0].url)).length);
    assert.equal((await loser.get(`/listings/${listing.id}`)).seller, null);
  }
  for (const kind of ['new_listing', 'won'])
    await Promise.all(streams.map(({ next }) => next(kind)));
  const confirmations = async () =>
    (await sentTexts()).filter(({ body }) => body.includes(winner.dealership.licenceNumber));
  await eventually(async () => assert.equal((await confirmations()).length, 1));

  await winner.post('/auth/logout');
  for (const server of processes)
    await createClient(server, winner.token).refused('signed_out', 'get', '/me');
  await Promise.all(streams.map(({ ended }) => ended));
}

it(
  'the main flow alternates between two processes, also after PostgreSQL restarts',
  withPostgres,
  async (t) => {
    const postgres = await scratchPostgres(t);
    const env = await scratchInstall(t, postgres);
    // Started together, they race to create the schema and the first admin.
    const processes = await times(2, () => scratchProcess(t, env));
    let turn = 0;
    const market = await createMarket({
      get url() {
        return processes[turn++ % processes.length].url;
      },
    });
    await runMainFlow(market, processes);

    await postgres.pause();
    await postgres.resume();
    for (const server of processes) await eventually(() => createClient(server).get('/health'));
    await runMainFlow(market, processes);
  },
);

it('a rate limit counts the requests to every process', withPostgres, async (t) => {
  const DATABASE_URL = await (await scratchPostgres(t)).createDatabase();
  const env = { DATABASE_URL, REQUESTS_PER_MINUTE: '10' };
  const servers = [await scratchServer(t, env), await scratchServer(t, env)];

  for (const server of servers) {
    await times(5, () => server.staff.get('/me'));
    await server.runJobs();
  }
  await servers[1].staff.refused('too_many_requests', 'get', '/me');
});
