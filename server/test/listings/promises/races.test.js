// A raise and the acceptance of the same offer, sent at once, never make a wrong deal.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { describeOnBothDatabases } from '../../support/databases.js';
import { dealerPath, staffPath } from '../support.js';
import { assertOneOutcome } from './oneOutcome.js';
import { createPublisher } from './publisher.js';

const RACE_COUNT = 300;

describeOnBothDatabases('raise against accept', ({ start }) => {
  it(`makes the right deal in each of ${RACE_COUNT} races`, async (test) => {
    const market = await start();
    const dealer = await market.addDealer();
    const publish = await createPublisher(market);
    let raisedCount = 0;
    // The acceptance's head start in milliseconds. It moves towards whichever side lost last, so
    // that on any machine the two keep meeting.
    let lead = 0;
    for (let race = 0; race < RACE_COUNT; race++) {
      const listing = await publish();
      await market.quote(dealer, listing, 18_000);
      const [raise] = await Promise.all([
        sleep(Math.max(0, lead)).then(() =>
          dealer.request('put', dealerPath(listing, 'quote'), { amount: 19_000 }),
        ),
        sleep(Math.max(0, -lead)).then(() => market.accept(listing, 1)),
      ]);

      const after = await market.staff.get(staffPath(listing));
      assertOneOutcome(after);
      const isRaised = raise.status === 200;
      assert.deepEqual(
        [after.deal.amount, raise.body.code],
        isRaised ? [19_000, undefined] : [18_000, 'quoting_closed'],
      );
      if (isRaised) raisedCount++;
      lead += isRaised ? 1 : -1;
    }
    test.diagnostic(`the raise came first in ${raisedCount} of ${RACE_COUNT} races`);
    const fewerWins = Math.min(raisedCount, RACE_COUNT - raisedCount);
    assert.ok(fewerWins >= RACE_COUNT / 4, 'one side nearly always won, so little was tested');
  });
});
