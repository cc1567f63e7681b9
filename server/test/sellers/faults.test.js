// A text or a thread that goes wrong costs no other, and no seller misses the notice.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { receiveText } from '../../src/services/sellers/inbox.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { sampleJpeg } from '../support/market.js';
import { menuSent, outboundOf, sellerOf, threadPath } from './support/conversation.js';

const log = { info() {}, warn() {}, error() {} };

describeOnBothDatabases('a fault', ({ start }) => {
  it("in one thread holds back nobody else's menu, and its own follows", async () => {
    const market = await start({ log });
    const scenes = [await menuSent(market), await menuSent(market)];
    const setCourse = (course) =>
      market.context.db
        .updateTable('threads')
        .set({ course })
        .where('phone', '=', scenes[0].seller.phone)
        .execute();
    await setCourse('not JSON');
    for (const { dealers, listing } of scenes) {
      market.clock.advance(MINUTE);
      await market.quote(dealers[0], listing, 20_000);
    }
    await assert.rejects(market.runJobs(), SyntaxError);
    await market.runJobs();
    assert.match((await scenes[1].seller.heard()).join(), /\$20,000/);

    // Staff are warned, although the runs between its tries go well.
    for (let count = 0; count < 2; count++) {
      market.clock.advance(MINUTE);
      await assert.rejects(market.runJobs(), SyntaxError);
      await market.runJobs();
    }
    assert.deepEqual((await market.nobody.get('/health')).failingJobs, ['send menus']);

    await setCourse('{}');
    market.clock.advance(MINUTE);
    await market.runJobs();
    assert.deepEqual(await market.nobody.get('/health'), { status: 'ok' });
    assert.match((await scenes[0].seller.heard()).join(), /\$20,000/);
  });

  it('in the photo store does not cost a picture message its words', async (t) => {
    const market = await start({ log });
    const seller = sellerOf(market);
    t.mock.method(market.context.photoStore, 'put', () => Promise.reject(new Error('Store down')));
    const pictures = [await sampleJpeg()];
    await receiveText(market.context, { phone: seller.phone, body: 'STOP', pictures });
    for (let minutes = 0; minutes < 10; minutes++) {
      market.clock.advance(MINUTE);
      await market.runJobs();
    }
    const { optedOut, staffReason } = await seller.thread();
    assert.equal(optedOut, true);
    assert.match(staffReason, /attachment that could not be opened/);
  });

  it('that stops the first reply leaves the notice for the next text', async () => {
    const market = await start({ log });
    const outcomes = ['failed'];
    Object.assign(market.context.sms, {
      isLocal: false,
      send: async () => outcomes.shift() ?? 'sent',
    });
    const [refused, overtaken] = [sellerOf(market), sellerOf(market)];
    await refused.say('ABC123');
    await market.runJobs();
    await refused.say('hello?');
    await overtaken.say('ABC124');
    await overtaken.act('draft');
    await market.runJobs();
    for (const seller of [refused, overtaken]) {
      const sent = outboundOf(await seller.thread()).filter(({ status }) => status === 'sent');
      assert.match(sent[0].body, /^Hi, this is .*STOP/);
    }
  });

  it("while a draft's pictures are copied leaves no copy where erasure cannot find it", async () => {
    const market = await start({ log });
    const seller = sellerOf(market);
    await seller.answerUntil();
    const photos = path.join(market.dataDir, 'photos');
    const listFiles = async () =>
      (await readdir(photos, { recursive: true })).filter((name) => name.endsWith('.jpg')).sort();
    const { storageKey } = await market.context.db
      .selectFrom('smsPictures')
      .select('storageKey')
      .orderBy('id', 'desc')
      .executeTakeFirst();
    await market.context.photoStore.remove(`${storageKey}-large.jpg`);
    const filesBefore = await listFiles();

    await market.staff.refused('not_found', 'post', threadPath(seller.phone, 'draft'), {});
    assert.deepEqual(await listFiles(), filesBefore);
  });
});
