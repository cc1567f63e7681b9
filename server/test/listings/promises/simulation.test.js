// Random actions keep the three promises. SIMULATION_SEED and SIMULATION_STEPS explore further.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as fc from 'fast-check';
import { describeOnBothDatabases } from '../../support/databases.js';
import { ACTIONS } from './actions.js';
import { createSimulation } from './simulation.js';

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const STEP_COUNT = Number(process.env.SIMULATION_STEPS ?? 120);
const STEPS_PER_RESTART = 60;

const roll = fc.nat(9999);
const name = fc.oneof(
  ...Object.entries(ACTIONS).map(([key, [weight]]) => ({ arbitrary: fc.constant(key), weight })),
);
const actions = fc.array(fc.record({ name, dealer: roll, roll }), { minLength: 1, maxLength: 4 });
const RANDOM_STEPS = fc.sample(fc.record({ roll, actions }), {
  seed: SEED,
  numRuns: STEP_COUNT,
  unbiased: true,
});

// Races decide whether a random step brings a reminder, so every run ends with one on a fresh car.
const stepOf = (...names) => ({
  roll: 1,
  actions: names.map((each) => ({ name: each, dealer: 0, roll: 29 })),
});
const STEPS = [
  ...RANDOM_STEPS,
  stepOf('wait', 'wait', 'wait'),
  stepOf('quote', 'star'),
  stepOf('nearClosing'),
];

describeOnBothDatabases('a simulated market', ({ start }) => {
  it(`stays sealed, loses nothing and ends each listing once (seed ${SEED})`, async (test) => {
    const simulation = await createSimulation(await start());
    for (const [index, step] of STEPS.entries()) {
      await simulation.step(step).catch((error) => {
        test.diagnostic(
          `step ${index + 1} failed: ${step.actions.map((action) => action.name).join(', ')}`,
        );
        throw error;
      });
      if ((index + 1) % STEPS_PER_RESTART === 0) await simulation.restart();
    }

    const kinds = simulation.cars.flatMap(({ listing }) =>
      listing.timeline.map(({ kind }) => kind),
    );
    test.diagnostic(`${simulation.cars.length} listings, ${kinds.length} timeline entries`);
    for (const kind of ['raised', 'accepted', 'expired', 'withdrawn', 'quote_withdrawn'])
      assert.ok(kinds.includes(kind), `the run never reached "${kind}"`);
    test.diagnostic(`attention was needed for: ${[...simulation.reasonsSeen].join(', ')}`);
    for (const reason of ['no_quotes', 'seller_silent', 'unsold', 'handover_late'])
      assert.ok(simulation.reasonsSeen.has(reason), `no listing ever needed "${reason}"`);
    for (const kind of ['new_listing', 'closing_soon', 'lost'])
      assert.ok(simulation.kindsChecked.has(kind), `no "${kind}" was checked for leaks`);
  });
});
