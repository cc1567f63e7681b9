// The outbox behind a gateway that is slow, silent, down or picky.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { queueText } from '../../src/services/sellers/queueTexts.js';
import { changeThread } from '../../src/services/sellers/threads.js';
import { sendWhenIdle } from '../../src/services/sms/handOver.js';
import { menuSent, outboundOf } from '../sellers/support/conversation.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { samplePhone } from '../support/market.js';
import { scratchServer } from '../operations/support/scratch.js';
import { startTestServer } from '../support/testServer.js';
import { until } from '../support/waiting.js';
import { QUIET_LOG, watching } from './support/scene.js';
import { startSendsms } from './support/sendsms.js';

const SELLER = samplePhone(700);
const phonesFrom = (first, length) =>
  Array.from({ length }, (_each, index) => samplePhone(first + index));

const queueNews = ({ context }, phones, body = 'Sample news') =>
  context.transact(async (tx) => {
    for (const phone of phones) {
      await changeThread(tx, phone, (thread) => queueText(tx, thread, { kind: 'news', body }));
    }
  });

describeOnBothDatabases('the outbox', ({ start }) => {
  async function connect(t, env) {
    const kannel = await startSendsms(t);
    const market = await start({ env: { ...kannel.env, ...env }, log: QUIET_LOG });
    function loseAnswers() {
      kannel.answer = (text, response) => {
        kannel.texts.push(text);
        response.socket.destroy();
      };
    }
    const settle = async (action) => {
      const [{ id }] = outboundOf(await market.thread(SELLER));
      return market.staff.request('post', `/staff/texts/${id}/${action}`);
    };
    return { kannel, market, loseAnswers, settle, ...watching(market) };
  }

  it('lets a receipt settle a text whose answer was lost', async (t) => {
    const { kannel, market, loseAnswers, wait, statusesOf } = await connect(t);
    loseAnswers();
    await queueNews(market, [SELLER]).then(wait);
    await wait(30 * SECOND);
    await kannel.report(kannel.texts[0], 8);
    await wait(HOUR);
    assert.deepEqual([kannel.texts.length, await statusesOf(SELLER)], [1, ['sent']]);
  });

  for (const [action, statuses, copies] of [
    ['confirm', ['sent'], 2],
    ['send-again', ['cancelled', 'sent'], 3],
  ]) {
    it(`sends two copies at most, and then staff ${action}`, async (t) => {
      const { kannel, market, loseAnswers, settle, wait, statusesOf, tasksOf } = await connect(t);
      loseAnswers();
      await queueNews(market, [SELLER]);
      for (let minutes = 0; minutes < 10; minutes++) await wait(MINUTE);
      assert.deepEqual([kannel.texts.length, await statusesOf(SELLER)], [2, ['unknown']]);
      assert.deepEqual(await tasksOf(SELLER), ['sendUnknown']);

      kannel.answer = kannel.take;
      const replies = await Promise.all([settle(action), settle(action)]);
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
      await wait();
      assert.deepEqual([kannel.texts.length, await statusesOf(SELLER)], [copies, statuses]);
      assert.deepEqual(await tasksOf(SELLER), []);
    });
  }

  it('takes a choice from a menu that the gateway has yet to answer for', async (t) => {
    const { kannel, market, wait } = await connect(t);
    kannel.answer = (text, response) =>
      text.body.includes('1) ') ? response.socket.destroy() : kannel.take(text, response);
    const { seller } = await menuSent(market);
    await wait(10 * SECOND);
    await kannel.deliver(market, seller.phone, '2');
    assert.equal((await seller.thread()).choice.offerNumber, 2);
  });

  it('takes a bare answer to a question that the gateway has yet to answer for', async (t) => {
    const { kannel, market, loseAnswers, wait } = await connect(t);
    await kannel.deliver(market, SELLER, 'ABC123 VIC').then(wait);
    loseAnswers();
    await kannel.deliver(market, SELLER, '2019 Toyota Camry sedan').then(wait);
    await kannel.deliver(market, SELLER, '85000');
    assert.equal((await market.thread(SELLER)).facts.odometerKm, 85_000);
  });

  it("sends a choice's confirmation first after an outage, and keeps each phone's order", async (t) => {
    const { kannel, market, wait } = await connect(t);
    const { seller } = await menuSent(market);
    kannel.answer = (_text, response) => response.sendStatus(503);
    await queueNews(market, [...phonesFrom(1000, 150), seller.phone]).then(wait);
    await kannel.deliver(market, seller.phone, '2');
    for (let ticks = 0; ticks < 8; ticks++) await wait(5 * SECOND);

    kannel.texts.length = 0;
    kannel.answer = kannel.take;
    await wait(SECOND);
    assert.equal(kannel.texts.length, 152);
    assert.match(kannel.bodiesTo(seller.phone).join('|'), /^Sample news\|.*offer 2/s);
    const place = kannel.texts.findLastIndex(({ to }) => to === seller.phone);
    assert.ok(place < 40, `It went at place ${place}`);
  });

  it('sends the others when eight texts always throw, here or at the gateway', async (t) => {
    const { kannel, market, wait } = await connect(t);
    const [refused, broken] = [phonesFrom(1000, 8), phonesFrom(1100, 8)];
    kannel.answer = (text, response) =>
      refused.includes(text.to) ? response.sendStatus(500) : kannel.take(text, response);
    await queueNews(market, [...broken, ...refused, ...phonesFrom(1200, 200)]);
    const { transact } = market.context;
    const failing = (tx) => ({
      ...tx,
      signal: (signal) => assert.ok(!broken.includes(signal.phone)),
    });
    market.context.transact = (work) => transact((tx) => work(failing(tx)));
    await wait();
    assert.equal(kannel.texts.length, 200);
  });

  it('sends the others while the gateway sits on one', async (t) => {
    const { kannel, market, wait } = await connect(t);
    let release;
    kannel.answer = (text, response) =>
      text.to === SELLER
        ? (release = () => kannel.take(text, response))
        : kannel.take(text, response);
    await queueNews(market, [SELLER, ...phonesFrom(1000, 30)]);
    const jobs = wait();
    await until(() => kannel.texts.length === 30, 'the other texts');
    release();
    await jobs;
    assert.equal(kannel.texts.length, 31);
  });

  it('counts no receipt against the limits that inbound texts need', async (t) => {
    const { kannel, market, wait } = await connect(t, { REQUESTS_PER_MINUTE: '20' });
    await queueNews(market, [SELLER]).then(wait);
    for (let count = 0; count < 30; count++) await kannel.report(kannel.texts[0], 8);
    await kannel.deliver(market, SELLER, 'HELP');
  });

  it("sends another's text only when no seller's is waiting", async (t) => {
    const { kannel, market, wait } = await connect(t);
    const text = { id: randomUUID(), phone: samplePhone(900), body: 'Sample alert' };
    await queueNews(market, [SELLER]);
    assert.equal(await sendWhenIdle(market.context, text), 'later');
    await wait();
    assert.equal(await sendWhenIdle(market.context, text), 'sent');
    assert.deepEqual(
      kannel.texts.map(({ to }) => to),
      [SELLER, text.phone],
    );
  });
});

it('sends one copy to a gateway that answers after 11 s', async (t) => {
  const kannel = await startSendsms(t);
  const market = await startTestServer({ env: kannel.env, live: true });
  t.after(market.stop);
  kannel.answer = (text, response) => {
    kannel.texts.push(text);
    setTimeout(() => response.status(202).end(), 11 * SECOND);
  };
  await queueNews(market, [SELLER]);
  await until(async () => (await watching(market).statusesOf(SELLER))[0] === 'sent', 'the answer');
  assert.equal(kannel.texts.length, 1);
});

it('says under local that nothing was sent, and under Kannel alone that no picture can come', async (t) => {
  const market = await scratchServer(t);
  const { statusesOf, warnings } = watching(market);
  await market.text(SELLER, 'ABC123');
  assert.deepEqual([await statusesOf(SELLER), await warnings()], [['not_sent'], ['local']]);

  const { env } = await startSendsms(t);
  const ways = [{}, { SMS_MM7: 'on' }, { SMS_PICTURE_NUMBER: '0491 570 159' }];
  const seen = [];
  for (const way of ways) {
    await market.pause();
    await market.resume({ ...env, ...way });
    const { receivesPictures, pictureNumber } = await market.staff.get('/staff/status');
    seen.push([receivesPictures, pictureNumber, ...(await warnings())]);
  }
  assert.deepEqual(seen, [
    [false, null, 'no_pictures'],
    [true, null],
    [true, '+61491570159'],
  ]);
});
