// What a seller is sent when nobody writes, and never at night.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { kindsOf, menuSent, sellerOf } from './support/conversation.js';

describeOnBothDatabases('timers', ({ start }) => {
  /** A market at 11 pm in Melbourne, and a way to wait in it. */
  async function atNight() {
    const market = await start({ env: { SMS_QUIET_HOURS: '21-8' } });
    market.clock.set(Date.parse('2027-03-01T23:00+11:00'));
    async function heardAfter(seller, wait) {
      market.clock.advance(wait);
      await market.runJobs();
      return (await seller.heard()).join('\n');
    }
    return { market, heardAfter };
  }

  it('nudge once in the morning, lapse after a week, and let any text revive the car', async () => {
    const { market, heardAfter } = await atNight();
    const [seller, other] = [sellerOf(market), sellerOf(market)];
    for (const each of [seller, other]) await each.answerUntil('odometerKm');
    assert.equal(await heardAfter(seller, DAY + 9 * HOUR - 1), '');
    assert.match(
      await heardAfter(seller, 1),
      /^Still selling your 2019 Toyota Camry[^]*kilometres/,
    );
    assert.equal(await heardAfter(seller, 5 * DAY), '');
    assert.equal((await seller.thread()).queue, 'waiting');
    assert.equal(await heardAfter(seller, DAY), '');
    const { cars, queue, question } = await seller.thread();
    assert.deepEqual([cars[0].stage, queue, question], ['over', null, null]);

    assert.match(await seller.say('85000'), /asking price/);
    assert.equal(await heardAfter(seller, 2 * DAY), '');
    await other.say('XYZ789');
    assert.deepEqual((await other.thread()).facts, { registration: 'XYZ789' });
  });

  it('tell of Verify only when Publish has not followed', async () => {
    const { market, heardAfter } = await atNight();
    const draft = await market.addDraft();
    const seller = sellerOf(market, draft.seller.phone);
    assert.match((await seller.heard()).join(), /^Hi, this is/);
    await market.staff.post(staffPath(draft, 'verify'));
    assert.equal(await heardAfter(seller, 9 * MINUTE), '');
    assert.match(await heardAfter(seller, MINUTE), /^We've confirmed the details/);
  });

  it('ask once whether the dealer has called, and make a task of a no', async () => {
    const { market, heardAfter } = await atNight();
    const scenes = [await menuSent(market), await menuSent(market), await menuSent(market)];
    const deals = [];
    for (const { listing, seller } of scenes) {
      deals.push((await market.accept(listing, 1)).deal);
      assert.match(
        (await seller.heard()).at(-1),
        /inspect.*payment before.*finance.*notice of disposal/,
      );
    }
    const [silent, called, completed] = scenes.map(({ seller }) => seller);
    await scenes[2].dealers[0].post(`/deals/${deals[2].id}/complete`);

    assert.equal(await heardAfter(silent, DAY), '');
    assert.match(await heardAfter(silent, 9 * HOUR), /^Has Sample Motors 1 called you/);
    assert.match(await silent.say('not yet'), /follow it up/);
    assert.match(await called.say('Yes'), /Good to hear/);
    const threads = await Promise.all([silent, called].map(({ thread }) => thread()));
    assert.deepEqual(threads.map(kindsOf), [['dealerSilent'], []]);
    assert.equal(threads[0].tasks[0].listingId, scenes[0].listing.id);
    assert.deepEqual([await heardAfter(silent, 3 * DAY), await completed.heard()], ['', []]);
  });
});
