// A gateway's clock that is behind is corrected for, and a text that is merely late is not.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { iso, menuSent } from '../sellers/support/conversation.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { samplePhone } from '../support/market.js';
import { watching } from './support/scene.js';
import { startSendsms } from './support/sendsms.js';

const SELLER = samplePhone(700);

describeOnBothDatabases("a gateway's clock", ({ start }) => {
  async function connect(t, route = 'Kannel') {
    const kannel = await startSendsms(t);
    const market = await start({ env: kannel.env });
    const { wait, warnings } = watching(market);
    async function text(from, body, lag) {
      await wait(5 * SECOND);
      const sentAt = market.clock.now() - lag;
      if (route === 'Kannel') await kannel.deliver(market, from, body, sentAt);
      else await market.text(from, body, { sentAt: iso(sentAt) });
      await wait();
    }
    const isWarned = async () => (await warnings()).includes('clock_offset');
    return { kannel, market, text, isWarned };
  }

  for (const lag of [HOUR, 20 * SECOND]) {
    it(`that is ${lag / SECOND} s behind costs no answer or choice, and staff are warned`, async (t) => {
      const { market, text, isWarned } = await connect(t);
      await text(samplePhone(701), 'Hello', 0);
      for (const body of ['Rego ABC123', 'Vic']) await text(SELLER, body, lag);
      assert.equal((await market.thread(SELLER)).facts.state, 'VIC');
      assert.ok(await isWarned());

      await market.pause();
      await market.resume();
      const { seller } = await menuSent(market);
      await text(seller.phone, '2', lag);
      const { offerNumber, at } = (await seller.thread()).choice;
      assert.deepEqual([offerNumber, at], [2, iso(market.clock.now())]);

      // Even so, a text that was really written before its menu is no choice.
      const other = (await menuSent(market)).seller;
      await text(other.phone, '2', lag + MINUTE);
      assert.equal((await other.thread()).choice, null);
      await text(SELLER, 'Hello', 0);
      assert.ok(!(await isWarned()));
    });
  }

  for (const route of ['Kannel', '/sms/inbound']) {
    for (const lag of [HOUR, 20 * SECOND]) {
      it(`that is ${lag / SECOND} s behind costs not even the first text, by ${route}`, async (t) => {
        const { market, text, isWarned } = await connect(t, route);
        const { seller } = await menuSent(market);
        await text(seller.phone, '2', lag);
        assert.equal((await seller.thread()).choice.offerNumber, 2);
        assert.ok(await isWarned());
      });
    }
  }

  it("that is behind for only one seller's carrier costs them no answer", async (t) => {
    const { market, text } = await connect(t);
    for (const body of ['Rego ABC123', 'Vic', '2019 Toyota Camry sedan', '85000', '21000']) {
      await text(samplePhone(701), 'Hello', 0);
      await text(SELLER, body, HOUR);
    }
    const { odometerKm, askingPrice } = (await market.thread(SELLER)).facts;
    assert.deepEqual([odometerKm, askingPrice], [85_000, 21_000]);
  });

  it('that falls behind later costs a choice only one repeat', async (t) => {
    const { market, text } = await connect(t);
    await text(SELLER, 'Hello', 0);
    const { seller } = await menuSent(market);
    await text(seller.phone, '2', 20 * SECOND);
    assert.match((await seller.heard()).at(-1), /19,250/);
    await text(seller.phone, '2', 20 * SECOND);
    assert.equal((await seller.thread()).choice.offerNumber, 2);
  });

  it("is not guessed at when that would reorder a seller's texts", async (t) => {
    const { market, text } = await connect(t, '/sms/inbound');
    const { seller } = await menuSent(market);
    market.clock.advance(MINUTE);
    await seller.say('1');
    await text(seller.phone, '2', 20 * SECOND);
    assert.equal((await seller.thread()).choice.offerNumber, 1);
  });

  it('is not blamed for the texts that an outage held back', async (t) => {
    const { kannel, market, text, isWarned } = await connect(t);
    await text(SELLER, 'Hello', 0);
    await market.pause();
    const downAt = market.clock.now();
    market.clock.advance(10 * MINUTE);
    await market.resume();
    for (const body of ['ABC123', 'VIC', '85000']) await text(SELLER, body, 9 * MINUTE);
    await kannel.deliver(market, samplePhone(701), 'Hello', downAt + MINUTE);
    assert.ok(!(await isWarned()));
    assert.equal((await market.thread(samplePhone(701))).messages[0].at, iso(downAt + MINUTE));
  });
});
