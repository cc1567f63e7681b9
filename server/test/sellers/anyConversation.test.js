// Seeded runs of odd texts among quotes and withdrawals, with what must hold after every step.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as fc from 'fast-check';
import { staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { menuSent } from './support/conversation.js';

const TEXTS = ['1', '2', '3', 'offer 4', 'not 2', 'STOP', 'START', 'start', 'offers', 'XYZ789', ''];

const anyStep = fc.oneof(
  { weight: 6, arbitrary: fc.record({ text: fc.constantFrom(...TEXTS) }) },
  { weight: 2, arbitrary: fc.record({ text: fc.string({ unit: 'binary' }) }) },
  { weight: 2, arbitrary: fc.record({ quoter: fc.nat(1) }) },
  { weight: 1, arbitrary: fc.record({ withdrawn: fc.nat(1) }) },
);

describeOnBothDatabases('any conversation', ({ start }) => {
  it('holds only a choice that was shown and stands, and is silent after STOP', async () => {
    const errors = [];
    const log = { info() {}, warn() {}, error: (entry) => errors.push(entry) };
    const market = await start({ log });
    const { dealers, listing, seller, menu, view } = await menuSent(market);
    let shown = menu;
    let amount = 20_000;
    let wasOptedOut = false;
    let choiceCount = 0;

    for (const { text, quoter, withdrawn } of fc.sample(anyStep, { seed: 2027, numRuns: 80 })) {
      market.clock.advance(20 * MINUTE);
      if (text !== undefined) await market.text(seller.phone, text);
      if (quoter !== undefined) await market.quote(dealers[quoter], listing, (amount += 100));
      const target = (await view()).quotes[withdrawn];
      if (target?.status === 'active') {
        const path = staffPath(listing, `quotes/${target.id}/withdraw`);
        await market.staff.post(path, { reason: 'Mistyped' });
      }
      await market.runJobs();

      const { status, choice, quotes, sellerOptedOut } = await view();
      const heard = await seller.heard();
      assert.equal(status, 'open');
      if (wasOptedOut && sellerOptedOut) assert.deepEqual(heard, []);
      if (choice) {
        choiceCount += 1;
        assert.ok(shown.includes(`\n${choice.offerNumber}) $`));
        assert.ok([`${choice.offerNumber}`, `offer ${choice.offerNumber}`].includes(choice.text));
        const quote = quotes.find(({ offerNumber }) => offerNumber === choice.offerNumber);
        assert.equal(quote.status, 'active');
      }
      shown += heard.join('\n');
      wasOptedOut = sellerOptedOut;
    }
    assert.ok(choiceCount > 0);
    assert.deepEqual(errors, []);
  });
});
