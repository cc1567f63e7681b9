// The demo's sample day, and its promise to touch nothing real.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { LISTING_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import sharp from 'sharp';
import { startDemo } from '../src/commands/demo.js';
import { createClient } from './support/client.js';

describe('the demo', () => {
  let demo;
  let dataDir;

  async function signIn(label) {
    const nobody = createClient(demo);
    const { demoSignIns } = await nobody.get('/operator');
    const { email, password } = demoSignIns.find((each) => each.label === label);
    return createClient(demo, (await nobody.post('/auth/login', { email, password })).token);
  }

  before(async () => {
    dataDir = await mkdtemp(path.join(tmpdir(), 'demo-'));
    demo = await startDemo({
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: 'not an address',
      SMTP_URL: 'not an address',
      S3_URL: 'not an address',
      SMS_GATEWAY: 'kannel',
    });
  });
  after(async () => {
    await demo.stop();
    await rm(dataDir, { recursive: true });
  });

  it('ignores the database, gateway, mail and photo store, and writes no file', async () => {
    const status = await (await signIn('Staff')).get('/staff/status');
    assert.deepEqual([status.smsGateway, status.mailConfigured], ['local', false]);
    assert.deepEqual(await readdir(dataDir), []);
  });

  it('has cars in every status and threads in every queue', async () => {
    const staff = await signIn('Staff');
    for (const status of [...LISTING_STATUSES, 'flagged']) {
      assert.notDeepEqual((await staff.get(`/staff/listings?status=${status}`)).items, [], status);
    }
    const { counts } = await staff.get('/staff/threads');
    assert.ok(counts.choice && counts.reply && counts.waiting, JSON.stringify(counts));
  });

  it('fills all three tabs of one dealership and none of another', async () => {
    const [busy, fresh] = [await signIn('Dealer (owner)'), await signIn('New dealership')];
    for (const tab of ['new', 'quoted', 'done']) {
      assert.notDeepEqual((await busy.get(`/listings?tab=${tab}`)).items, [], tab);
      assert.deepEqual((await fresh.get(`/listings?tab=${tab}`)).items, [], tab);
    }
  });

  it('draws a picture when it is asked for, at the size that it was listed with', async () => {
    const dealer = await signIn('Dealer (owner)');
    const { items } = await dealer.get('/listings?tab=new');
    const photo = (await dealer.get(`/listings/${items[0].id}`)).photos.at(-1);
    const { format, width, height } = await sharp(await dealer.get(photo.url)).metadata();
    assert.deepEqual([format, width, height], ['jpeg', photo.width, photo.height]);
  });

  it('has a closed dealership', () =>
    assert.rejects(signIn('Closed dealership'), /dealership_inactive/));
});
