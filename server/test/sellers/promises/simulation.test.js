// Untidy sellers, among staff and restarts, never break the conversation's four promises.
// SIMULATION_SEED and SIMULATION_STEPS explore further.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { createRandom, weighted } from '../../../../bench/data/random.js';
import { describeOnBothDatabases } from '../../support/databases.js';
import { ACTIONS, reflexOf } from './actions.js';
import { PROMISES } from './promises.js';
import { newSeller } from './sellers.js';

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const STEP_COUNT = Number(process.env.SIMULATION_STEPS ?? 500);
const STEPS_PER_RESTART = 200;
const SELLERS_AT_ONCE = 3;

const NO_THREAD = { messages: [], cars: [], tasks: [] };
const ACTION_NAMES = weighted(
  Object.fromEntries(Object.entries(ACTIONS).map(([name, [weight]]) => [name, weight * 10])),
);

const transcriptOf = ({ messages }) =>
  messages.map(({ direction, body }) => `${direction === 'in' ? '>' : '<'} ${body}`).join('\n');

const isDone = ({ cars, seen }) =>
  seen?.cars.filter(({ listingId }) => listingId).length === cars.length;

async function check(seller, act) {
  if (!seller.seen && act.text === undefined) return;
  const [before, after] = [seller.seen ?? NO_THREAD, await seller.thread()];
  Object.assign(seller, { seenBefore: seller.seen, seen: after });
  for (const promise of PROMISES) {
    try {
      promise({ seller, before, after, act });
    } catch (error) {
      throw new Error(`${promise.name}: ${error.message}\n${transcriptOf(after)}`);
    }
  }
}

describeOnBothDatabases('simulated sellers', ({ start }) => {
  it(`are heard, keep their facts, always have a next move and alone silence us (seed ${SEED})`, async (test) => {
    const market = await start();
    const random = createRandom(SEED);
    const sellers = Array.from({ length: SELLERS_AT_ONCE }, () => newSeller(market, random));
    const finished = [];

    for (let step = 1; step <= STEP_COUNT; step += 1) {
      market.clock.advance(MINUTE);
      const place = random.below(SELLERS_AT_ONCE);
      const seller = sellers[place];
      let [, action] = ACTIONS[random.oneOf(ACTION_NAMES)];
      while (action) {
        const act = await action({ market, random, seller });
        // Time passes for everybody.
        for (const each of act.waited ? sellers : [seller]) await check(each, act);
        action = reflexOf(seller, random, act);
      }
      if (isDone(seller)) finished.push(...sellers.splice(place, 1, newSeller(market, random)));
      if (step % STEPS_PER_RESTART === 0) {
        await market.pause();
        await market.resume();
      }
    }

    // Whatever the seed, those who are left fall silent for good.
    const [, disappear] = ACTIONS.disappear;
    const silence = await disappear({ market });
    for (const seller of sellers) await check(seller, silence);

    const cars = finished.flatMap((seller) => seller.cars);
    test.diagnostic(`${finished.length} sellers finished, with ${cars.length} cars`);
    assert.ok(cars.length > finished.length, 'no seller finished two cars');
    assert.ok(
      cars.some(({ slips }) => slips.length),
      'no finished car had a slip',
    );
  });
});
