// Uploads are judged by their real bytes, turned upright, stripped and stored in two sizes.
import assert from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { before, it } from 'node:test';
import { MAX_PHOTO_BYTES } from '@dealer-car-buying/rules/limits';
import sharp from 'sharp';
import { describeOnBothDatabases } from '../support/databases.js';
import { photoForm, sampleJpeg } from '../support/market.js';
import { dealerPath, idsOf, staffPath } from './support.js';

// 128 by 96, red on the left and blue on the right, with camera and GPS tags. Made with heif-enc.
const HEIC = await readFile(new URL('fixtures/redAndBlue.heic', import.meta.url));
const TAGS = {
  IFD0: { Make: 'Sample Camera' },
  IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '38/1 8/1 0/1' },
};

const redAndBlue = async () =>
  sharp(await sampleJpeg({ width: 128, height: 96, background: 'blue' })).composite([
    { input: await sampleJpeg({ width: 64, height: 96, background: 'red' }), left: 0, top: 0 },
  ]);

/** The colours of a picture's top left and bottom right corners. */
async function cornersOf(jpeg) {
  const pixels = await sharp(jpeg).raw().toBuffer();
  return [pixels[0], pixels.at(-3)].map((red) => (red > 128 ? 'red' : 'blue'));
}

/** A 12-megapixel picture with grain all over, which compresses as badly as gravel does. */
function detailedJpeg() {
  const [width, height] = [240, 180];
  let state = 1;
  const grain = Uint8Array.from(
    { length: width * height },
    () => (state = (state * 16_807) % 2_147_483_647),
  );
  return sharp(grain, { raw: { width, height, channels: 1 } })
    .resize(4000)
    .jpeg()
    .toBuffer();
}

describeOnBothDatabases('photos', ({ start }) => {
  let market;
  let dealer;

  before(async () => {
    market = await start();
    dealer = await market.addDealer();
  });

  const upload = (listing, bytes, options) =>
    market.staff.post(dealerPath(listing, 'photos'), photoForm(bytes, options));
  const refuses = (code, listing, bytes) =>
    market.staff.refused(code, 'post', dealerPath(listing, 'photos'), photoForm(bytes));
  const countFiles = async () =>
    (await readdir(path.join(market.dataDir, 'photos'), { recursive: true })).filter((name) =>
      name.endsWith('.jpg'),
    ).length;

  async function assertBare(photo) {
    for (const url of [photo.url, photo.cardUrl]) {
      const bytes = await dealer.get(url);
      const { format, exif, xmp, iptc, icc, orientation } = await sharp(bytes).metadata();
      assert.deepEqual([format, exif ?? xmp ?? iptc ?? icc ?? orientation], ['jpeg', undefined]);
      assert.ok(!bytes.includes('Sample Camera'));
    }
  }

  it('adds a photo once for each Idempotency-Key, and every time without one', async () => {
    const draft = await market.addDraft({ photoCount: 0 });
    const bytes = await sampleJpeg();
    const plain = [await upload(draft, bytes), await upload(draft, bytes)];
    const filesBefore = await countFiles();
    const send = (key) =>
      market.staff.post(dealerPath(draft, 'photos'), photoForm(bytes), { 'idempotency-key': key });
    const [first, again] = await Promise.all([send('front'), send('front')]);
    assert.deepEqual(again, first);
    const other = await send('rear');

    const { photos } = await market.staff.get(staffPath(draft));
    assert.deepEqual(
      photos.map(({ id }) => id),
      [...plain, first, other].map(({ id }) => id),
    );
    assert.equal(await countFiles(), filesBefore + 4);
  });

  it('turns a JPEG upright and strips its GPS tags', async () => {
    const listing = await market.publish();
    const upright = {
      1: [128, 'red', 'blue'],
      2: [128, 'blue', 'red'],
      3: [128, 'blue', 'red'],
      6: [96, 'red', 'blue'],
      8: [96, 'blue', 'red'],
    };
    for (const [orientation, expected] of Object.entries(upright)) {
      const bytes = await (
        await redAndBlue()
      )
        .withMetadata({ orientation: Number(orientation) })
        .withExifMerge(TAGS)
        .toBuffer();
      assert.ok(bytes.includes('Sample Camera'));
      const photo = await upload(listing, bytes);
      assert.deepEqual([photo.width, ...(await cornersOf(await dealer.get(photo.url)))], expected);
      await assertBare(photo);
    }
  });

  it('converts a HEIC with no MIME type, and other pictures whatever they are called', async () => {
    const listing = await market.publish();
    const picture = await redAndBlue();
    const others = [
      picture.clone().png(),
      picture.clone().webp(),
      picture.clone().toColourspace('cmyk').jpeg(),
    ];
    for (const bytes of [HEIC, ...(await Promise.all(others.map((each) => each.toBuffer())))]) {
      const photo = await upload(listing, bytes, { name: 'IMG_0001', type: '' });
      assert.deepEqual([photo.width, photo.height], [128, 96]);
      assert.deepEqual(await cornersOf(await dealer.get(photo.url)), ['red', 'blue']);
      await assertBare(photo);
    }
  });

  it('takes a whole JPEG that its decoder only warns about', async () => {
    const bytes = await sampleJpeg();
    // Some phones write 0 as the last coefficient of a baseline scan, where 63 belongs.
    const lastCoefficient = bytes.indexOf('ffda', 0, 'hex') + 12;
    assert.equal(bytes[lastCoefficient], 63);
    bytes[lastCoefficient] = 0;
    assert.equal((await upload(await market.addDraft(), bytes)).width, 64);
  });

  it('keeps a detailed photo near 30 kB for cards', async (test) => {
    const photo = await upload(await market.publish(), await detailedJpeg());
    assert.deepEqual([photo.width, photo.height], [1600, 1200]);
    const { length } = await dealer.get(photo.cardUrl);
    test.diagnostic(`card: ${length} bytes`);
    assert.ok(length < 35_000, `${length} bytes`);
  });

  it('refuses what is not a whole picture, which then does not count towards the three', async () => {
    const draft = await market.addDraft({ photoCount: 2 });
    const [jpeg, png] = [await detailedJpeg(), await (await redAndBlue()).png().toBuffer()];
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
    const fileCount = await countFiles();
    const cutShort = [jpeg, png, HEIC].map((bytes) => bytes.subarray(0, bytes.length * 0.6));
    for (const bytes of [...cutShort, svg, 'Just some text', ''])
      assert.match((await refuses('invalid', draft, bytes)).message, /not a whole/);
    await market.staff.refused('invalid', 'post', dealerPath(draft, 'photos'), new FormData());
    await refuses('not_found', { id: crypto.randomUUID() }, png);
    assert.equal(await countFiles(), fileCount);

    await market.staff.post(staffPath(draft, 'verify'));
    const { fields } = await market.staff.refused(
      'not_publishable',
      'post',
      staffPath(draft, 'publish'),
    );
    assert.deepEqual(Object.keys(fields), ['photos']);
  });

  it('takes 25 MB, and refuses a byte more or too many pixels', async () => {
    const draft = await market.addDraft();
    const jpeg = await sampleJpeg();
    await upload(draft, Buffer.concat([jpeg], MAX_PHOTO_BYTES));
    assert.match(
      (await refuses('too_large', draft, Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1))).message,
      /25 MB/,
    );

    const heightAndWidth = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    for (const offset of [0, 2]) jpeg.writeUInt16BE(11_000, heightAndWidth + offset);
    assert.match((await refuses('too_large', draft, jpeg)).message, /120 megapixels/);
  });

  it('stops at 30 photos, even when they arrive together', async () => {
    const draft = await market.addDraft({ photoCount: 26 });
    const [jpeg, fileCount] = [await sampleJpeg(), await countFiles()];
    const replies = await Promise.all(
      Array.from({ length: 6 }, () =>
        market.staff.request('post', dealerPath(draft, 'photos'), photoForm(jpeg)),
      ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 200, 413, 413]);
    assert.equal((await market.staff.get(staffPath(draft))).photos.length, 30);
    assert.equal(await countFiles(), fileCount + 4 * 2);
  });

  it('reorders and removes photos until Publish, and only adds them after', async () => {
    const { staff } = market;
    const draft = await market.addDraft({ photoCount: 4 });
    const [a, b, c, d] = idsOf(draft.photos);
    const order = staffPath(draft, 'photos/order');
    await staff.refused('edit_conflict', 'put', order, { photoIds: [d, c, b, b] });
    await staff.put(order, { photoIds: [d, c, b, a] });
    await staff.delete(staffPath(draft, `photos/${d}`));
    await staff.post(staffPath(draft, 'verify'));
    await staff.post(staffPath(draft, 'publish'));

    await staff.refused('wrong_status', 'put', order, { photoIds: [a, b, c] });
    await staff.refused('wrong_status', 'delete', staffPath(draft, `photos/${a}`));
    const added = await upload(draft, await sampleJpeg());
    assert.deepEqual(idsOf((await dealer.get(dealerPath(draft))).photos), [c, b, a, added.id]);
    const [card] = (await dealer.get('/listings?tab=new')).items;
    assert.deepEqual([idsOf(card.photos), card.photoCount], [[c], 4]);
  });

  it("keeps the old listing's photo when its relisting drops it", async () => {
    const listing = await market.publish();
    await market.staff.post(staffPath(listing, 'withdraw'));
    await refuses('wrong_status', listing, await sampleJpeg());
    const draft = await market.staff.post(staffPath(listing, 'relist'));
    await market.staff.delete(staffPath(draft, `photos/${draft.photos[0].id}`));
    await assertBare(listing.photos[0]);
  });

  it('serves a photo only with a token, and only under its own routed listing', async () => {
    const [routed, unrouted] = [await market.publish(), await market.publish({ state: 'TAS' })];
    await market.nobody.refused('signed_out', 'get', routed.photos[0].url);
    await dealer.refused('not_found', 'get', unrouted.photos[0].url);
    await dealer.refused(
      'not_found',
      'get',
      dealerPath(routed, `photos/${unrouted.photos[0].id}/large`),
    );
    await dealer.refused(
      'forbidden',
      'post',
      dealerPath(routed, 'photos'),
      photoForm(await sampleJpeg()),
    );
  });
});
