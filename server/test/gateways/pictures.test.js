// No picture, and no upload, can take the server down.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import sharp from 'sharp';
import { createImages } from '../../src/adapters/images.js';
import * as SmsMessage from '../../src/models/SmsMessage.js';
import { storeText } from '../../src/services/sellers/inbox.js';
import { createClient } from '../support/client.js';
import { WEBHOOK_SECRET, photoForm, sampleJpeg, samplePhone } from '../support/market.js';
import { startTestServer } from '../support/testServer.js';
import { until } from '../support/waiting.js';
import { QUIET_LOG, watching } from './support/scene.js';

// Flat colours, made with heif-enc. The first is sRGB 200, 40, 30 under a Display P3 profile, and
// the second holds a red image and then a blue one.
const [P3, TWO_IMAGES, PHONE_PHOTO, GIANT] = await Promise.all(
  ['displayP3', 'twoImages', '48megapixels', '120megapixels'].map((name) =>
    readFile(new URL(`fixtures/${name}.heic`, import.meta.url)),
  ),
);

/** A copy with `hex` written `offset` bytes after a marker. */
function patched(bytes, marker, offset, hex) {
  const copy = Buffer.from(bytes);
  copy.write(hex, copy.indexOf(marker) + offset, 'hex');
  return copy;
}

describe('the decoder', () => {
  const images = createImages();
  after(images.close);

  async function assertColour(bytes, expected) {
    const pixel = (
      await sharp((await images.makeSizes(bytes)).large)
        .raw()
        .toBuffer()
    ).subarray(0, 3);
    assert.ok(
      expected.every((value, index) => Math.abs(value - pixel[index]) < 5),
      pixel.join(),
    );
  }

  it('converts a Display P3 HEIC, whether it holds a profile or only names its colours', async () => {
    await assertColour(P3, [200, 40, 30]);
    const nclx = `${Buffer.from('nclx').toString('hex')}000c000d000680`;
    await assertColour(patched(P3, 'colrprof', 4, nclx), [200, 40, 30]);
  });

  it("uses a HEIC's primary image", async () => {
    await assertColour(TWO_IMAGES, [255, 0, 0]);
    await assertColour(patched(TWO_IMAGES, 'pitm', 8, '0002'), [0, 0, 255]);
  });

  it('takes a GIF', async () =>
    assertColour(
      await sharp(await sampleJpeg({ background: 'blue' }))
        .gif()
        .toBuffer(),
      [0, 0, 255],
    ));

  it('takes a 48-megapixel HEIC, and refuses from its header what would not fit', async () => {
    assert.equal((await images.makeSizes(PHONE_PHOTO)).width, 1600);
    const progressive = await sharp(await sampleJpeg())
      .jpeg({ progressive: true })
      .toBuffer();
    for (const bytes of [GIANT, patched(progressive, Buffer.from('ffc2', 'hex'), 5, '27102710')]) {
      await assert.rejects(images.makeSizes(bytes), {
        code: 'too_large',
        message: /65 megapixels/,
      });
    }
  });

  for (const [what, limits] of [
    ['memory', { memory: 200 * 1024 ** 2, time: MINUTE }],
    ['time', { memory: Infinity, time: 100 }],
  ]) {
    it(`is ended when it passes its limit of ${what}`, async (t) => {
      const limited = createImages(limits);
      t.after(limited.close);
      await assert.rejects(limited.makeSizes(PHONE_PHOTO), { code: 'too_large' });
      if (what === 'memory') assert.equal((await limited.makeSizes(P3)).width, 64);
    });
  }
});

describe('the server', () => {
  let market;
  let serial = 700;
  before(async () => (market = await startTestServer({ log: QUIET_LOG })));
  after(() => market.stop());

  const spooled = () => readdir(path.join(market.dataDir, 'spool')).catch(() => []);

  async function textPictures(pictures, body = 'ABC123') {
    const [from, form] = [samplePhone(++serial), new FormData()];
    for (const bytes of pictures) form.append('photo', new Blob([bytes]), 'IMG_0001');
    for (const [name, value] of Object.entries({ id: '1', from, body, sentAt: '' }))
      form.append(name, value);
    await createClient(market, WEBHOOK_SECRET).post('/sms/inbound', form);
    return market.thread(from);
  }

  it('tells staff that a giant picture could not be opened, and reads its words', async () => {
    const { facts, staffReason } = await textPictures([GIANT]);
    assert.equal(facts.registration, 'ABC123');
    assert.match(staffReason, /could not be opened/);
  });

  it('keeps the words and ten of eleven uploaded pictures, one of megabytes', async () => {
    const jpeg = await sampleJpeg();
    const { phone, messages } = await textPictures([
      Buffer.concat([jpeg], 3e6),
      ...Array(10).fill(jpeg),
    ]);
    assert.deepEqual([messages[0].body, messages[0].pictures.length], ['ABC123', 10]);
    assert.ok((await watching(market).tasksOf(phone)).includes('tooManyPictures'));
    await until(async () => !(await spooled()).length, 'an empty spool');
  });

  it('counts an attempt before the work, and in the end reads the words alone', async (t) => {
    const phone = samplePhone(++serial);
    const counted = [];
    t.mock.method(market.context.images, 'makeSizes', async () => {
      counted.push((await SmsMessage.findNextUnread(market.context.db, phone)).attempts);
      throw new Error('As if the process had ended here');
    });
    await storeText(market.context, { phone, body: 'STOP', pictures: [P3] });
    for (let tries = 0; tries < 10; tries++) await watching(market).wait(2 * MINUTE);
    assert.deepEqual(counted, [1, 2, 3, 4, 5, 6, 7]);
    assert.equal((await market.thread(phone)).optedOut, true);
  });

  it('spools an upload to disk, and drops it once it has stalled', async (t) => {
    const { spool } = market.context;
    const { stalledAfterMs } = spool;
    t.after(() => Object.assign(spool, { stalledAfterMs }));
    const { id } = await market.addDraft({ photoCount: 0 });
    spool.stalledAfterMs = 2000;
    const form = new Response(photoForm(Buffer.alloc(500_000)));
    const start = Buffer.from(await form.arrayBuffer()).subarray(0, 400_000);
    const headers = {
      authorization: `Bearer ${market.staff.token}`,
      'content-type': form.headers.get('content-type'),
      'x-signature': 'unchecked until the end',
      'x-timestamp': '1',
    };
    const drops = [`/listings/${id}/photos`, '/sms/android'].map((route) => {
      const upload = request(market.url + route, { method: 'POST', headers });
      upload.write(start);
      return once(upload, 'error');
    });
    await until(async () => (await spooled()).length === 2, 'two spooled uploads');
    await Promise.all(drops);
    await until(async () => !(await spooled()).length, 'an empty spool');
  });

  it('removes the uploads that a crash left', async () => {
    const [old, fresh] = await Promise.all([1, 2].map(market.context.spool.newPath));
    await Promise.all([old, fresh].map((file) => writeFile(file, P3)));
    await utimes(old, 0, 0);
    await market.runJobs();
    assert.deepEqual(await spooled(), [path.basename(fresh)]);
  });
});
