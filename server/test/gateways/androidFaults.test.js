// The Android app's own habits: empty downloads, reused ids, and a queue that runs backwards.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { SegmentedMessage } from 'sms-segments-calculator';
import { menuSent, threadPath } from '../sellers/support/conversation.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { sampleJpeg, samplePhone } from '../support/market.js';
import { connectAndroidPhone } from './support/androidPhone.js';

const SELLER = samplePhone(700);
const attachment = async (background) => ({
  contentType: 'image/jpeg',
  data: (await sampleJpeg({ background })).toString('base64'),
});

describeOnBothDatabases('the Android app', ({ start }) => {
  async function connect(t) {
    const scene = await connectAndroidPhone(t, start);
    const { phone, market, raise } = scene;
    const mms = (event, from, fields) =>
      raise(`mms:${event}`, phone.incoming(market, from, fields));
    const inbound = async () =>
      (await market.thread(SELLER)).messages.filter(({ direction }) => direction === 'in');
    return { ...scene, mms, inbound };
  }

  it('may send eleven pictures, a subject, and an id that it has used', async (t) => {
    const { market, mms, inbound, wait, tasksOf } = await connect(t);
    const many = {
      messageId: '7',
      body: 'ABC123',
      attachments: Array(11).fill(await attachment('red')),
    };
    const other = { messageId: '7', subject: 'STOP', attachments: [await attachment('blue')] };
    for (const fields of [many, many, other]) await mms('downloaded', SELLER, fields).then(wait);
    const stored = (await inbound()).map(({ body, pictures }) => [body, pictures.length]);
    assert.deepEqual(stored, [
      ['ABC123', 10],
      ['STOP', 1],
    ]);
    assert.equal((await market.thread(SELLER)).optedOut, true);
    assert.ok((await tasksOf(SELLER)).includes('tooManyPictures'));
  });

  for (const order of ['after', 'before']) {
    it(`may report an empty download from "unknown", ${order} its announcement`, async (t) => {
      const { market, mms, wait, tasksOf, warnings } = await connect(t);
      const steps = [
        () => mms('received', SELLER, { messageId: 'Ab1' }),
        () => mms('downloaded', 'unknown', { attachments: [] }),
      ];
      for (const step of order === 'after' ? steps : steps.toReversed()) await step();
      await wait();
      assert.deepEqual(await tasksOf(SELLER), ['mmsLost']);
      await steps[0]();
      await wait(5 * MINUTE);
      const { items } = await market.staff.get('/staff/threads');
      assert.deepEqual(
        [items.map(({ phone }) => phone), await tasksOf(SELLER)],
        [[SELLER], ['mmsLost']],
      );
      assert.deepEqual(await warnings(), []);
    });
  }

  it('may report an empty download with no announcement, of which staff are warned', async (t) => {
    const { mms, warnings } = await connect(t);
    await mms('downloaded', 'unknown', { attachments: [] });
    assert.deepEqual(await warnings(), ['pictures_lost']);
  });

  it('may announce three picture messages and hand over two', async (t) => {
    const { mms, wait, tasksOf } = await connect(t);
    for (const background of ['red', null, 'blue']) {
      await mms('received', SELLER);
      if (background)
        await mms('downloaded', SELLER, { attachments: [await attachment(background)] });
    }
    await wait(2 * MINUTE);
    assert.equal((await tasksOf(SELLER)).filter((kind) => kind === 'mmsLost').length, 1);
  });

  it("sends a phone's texts in order from a backlog, and staff are warned of it", async (t) => {
    const { phone, market, raise, wait, statusesOf, warnings } = await connect(t);
    const { listing, seller } = await menuSent(market);
    await market.accept(listing, 2).then(() => wait());
    assert.ok(phone.texts.length > 2);
    assert.deepEqual(phone.inSendingOrder(), phone.texts);

    assert.deepEqual(await warnings(), []);
    await wait(3 * MINUTE);
    assert.deepEqual(await warnings(), ['no_sent_reports']);
    assert.deepEqual(new Set(await statusesOf(seller.phone)), new Set(['on_phone']));
    for (const { id } of phone.texts) await raise('sms:sent', { messageId: id });
    assert.deepEqual(await warnings(), []);
    assert.deepEqual(new Set(await statusesOf(seller.phone)), new Set(['sent']));
  });

  it("is given a phone's next text once it has reported the last, so STOP can still cancel it", async (t) => {
    const { phone, market, raise, text, wait } = await connect(t);
    const report = () => raise('sms:sent', { messageId: phone.texts.at(-1).id }).then(wait);
    await text(SELLER, 'ABC123').then(wait).then(report);
    for (const body of ['One', 'Two', 'Three']) {
      await market.staff.post(threadPath(SELLER, 'messages'), { body }).then(() => wait());
    }
    assert.deepEqual(phone.bodiesTo(SELLER).slice(1), ['One']);
    await report();
    await text(SELLER, 'STOP').then(wait).then(report);
    assert.match(phone.bodiesTo(SELLER).slice(1).join('|'), /^One\|Two\|[^|]*opted out[^|]*$/);
  });

  it('is given 30 parts a minute', async (t) => {
    const { phone, text, wait } = await connect(t);
    const partsSent = () =>
      phone.texts.reduce((sum, { body }) => sum + new SegmentedMessage(body).segmentsCount, 0);
    for (let index = 0; index < 20; index++) await text(samplePhone(800 + index), 'ABC123');
    await wait();
    await wait(59 * SECOND);
    assert.ok(partsSent() > 25 && partsSent() <= 30, `${partsSent()} parts`);
    for (let minutes = 0; minutes < 3; minutes++) await wait(MINUTE);
    assert.equal(phone.texts.length, 20);
  });
});
