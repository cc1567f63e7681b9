// Plays a sample of fixtures/sellers.txt, or every seller with ALL_SELLERS=true.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { playSeller, readSellers, wrongFactsOf } from './support/writtenSellers.js';

const SELLERS = readSellers(new URL('fixtures/sellers.txt', import.meta.url)).filter(
  (cars, at) => process.env.ALL_SELLERS || at % 10 === 0 || cars.length > 1,
);

it('gets each written seller to a right, ready car', async (t) => {
  const market = await startTestServer();
  t.after(market.stop);
  for (const cars of SELLERS) {
    for (const { truth, car, wasSilenced } of await playSeller(market, cars)) {
      assert.deepEqual(
        { stage: car.stage, wrong: wrongFactsOf(car.facts, truth), wasSilenced },
        { stage: 'ready', wrong: [], wasSilenced: false },
        `The seller of ${truth.registration}`,
      );
    }
  }
});
