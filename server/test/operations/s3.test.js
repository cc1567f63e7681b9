// Photos in an S3-compatible store.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { it } from 'node:test';
import { photoForm, sampleJpeg } from '../support/market.js';
import { skipWithout } from '../support/programs.js';
import { runCommand } from '../support/serverProcess.js';
import { scratchFolder, scratchServer } from './support/scratch.js';
import { scratchBucket } from './support/seaweed.js';

it('photos in SeaweedFS', { skip: skipWithout('weed', 'SeaweedFS') }, async (t) => {
  const { env, stop } = await scratchBucket(t);
  const start = (settings) => scratchServer(t, { LOG_LEVEL: 'silent', ...settings });
  const market = await start(env);
  const draft = await market.addDraft();
  const upload = photoForm(await sampleJpeg());
  const bytesOf = (server, photo) => server.staff.get(photo.url);

  await t.test('are served, with none on the local disk', async () => {
    const bytes = await bytesOf(market, draft.photos[0]);
    assert.equal(bytes.toString('hex', 0, 2), 'ffd8');
    await market.nobody.get('/health');
    assert.ok(!(await readdir(market.dataDir)).includes('photos'));
  });

  await t.test('leave the bucket when they are removed', async () => {
    const { id, storageKey } = await market.staff.post(`/listings/${draft.id}/photos`, upload);
    const stored = () => market.context.photoStore.get(`${storageKey}-card.jpg`);
    assert.ok(await stored());
    await market.staff.delete(`/staff/listings/${draft.id}/photos/${id}`);
    assert.equal(await stored(), undefined);
  });

  await t.test('go through a backup to a local disk', async () => {
    const [folder, DATA_DIR] = [await scratchFolder(t), await scratchFolder(t)];
    const backup = await runCommand(['backup', folder], { ...env, DATA_DIR: market.dataDir });
    assert.match(backup.output, /and 6 photo files/);
    assert.equal((await runCommand(['restore', folder], { DATA_DIR })).exitCode, 0);
    const restored = await start({ DATA_DIR });
    assert.deepEqual(
      await bytesOf(restored, draft.photos[1]),
      await bytesOf(market, draft.photos[1]),
    );
  });

  await t.test('are not taken with a wrong secret, which /health shows', async () => {
    const { staff, addDraft } = await start({ ...env, S3_SECRET_ACCESS_KEY: 'wrong' });
    const { id } = await addDraft({ photoCount: 0 });
    await staff.refused('unavailable', 'post', `/listings/${id}/photos`, upload);
    assert.deepEqual((await staff.get(`/staff/listings/${id}`)).photos, []);
    assert.match((await staff.refused('unavailable', 'get', '/health')).message, /photo store/);
  });

  await t.test('are unavailable while the store is down', async () => {
    await stop();
    await market.staff.refused('unavailable', 'get', draft.photos[2].url);
    await market.staff.refused('unavailable', 'post', `/listings/${draft.id}/photos`, upload);
  });
});
