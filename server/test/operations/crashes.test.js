// kill -9 under load loses nothing that was acknowledged. `npm run test:crashes` runs 50 rounds.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createMarket } from '../support/market.js';
import {
  scratchInstall,
  scratchPostgres,
  scratchProcess,
  withPostgres,
} from './support/scratch.js';
import { QUOTES_PER_DEAL, assertKept, startTrading, times } from './support/trading.js';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);

// Each kill comes within 40 ms of an acceptance being sent.
const quotesBeforeKill = (round) => (2 + (round % 3)) * QUOTES_PER_DEAL;
const killDelay = (round) => (round * 17) % 40;

async function crashRepeatedly(t, env) {
  const server = { ...(await scratchProcess(t, env)) };
  const market = await createMarket(server);
  const dealers = await times(4, market.addDealer);
  const totals = { quotes: 0, texts: 0, deals: 0 };

  for (let round = 1; round <= ROUNDS; round++) {
    const listings = await times(5, market.publish);
    const { acknowledged, untilQuoted, stop } = startTrading(market, dealers, listings);
    await untilQuoted(quotesBeforeKill(round));
    await sleep(killDelay(round));
    await server.kill();
    await stop();

    Object.assign(server, await scratchProcess(t, env));
    await assertKept(market, listings, acknowledged);
    for (const kind of Object.keys(totals)) totals[kind] += acknowledged[kind].length;
  }
  assert.ok(Object.values(totals).every(Boolean));
  t.diagnostic(`kept ${totals.quotes} quotes, ${totals.texts} texts and ${totals.deals} deals`);
}

describe(`${ROUNDS} rounds of kill -9 under quoting, texting and accepting`, () => {
  it('lose nothing on SQLite', async (t) => crashRepeatedly(t, await scratchInstall(t)));

  it('lose nothing on PostgreSQL', withPostgres, async (t) =>
    crashRepeatedly(t, await scratchInstall(t, await scratchPostgres(t))),
  );
});
