// The first admin, `reset-admin` and what holds across processes, through the real command.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createClient } from '../support/client.js';
import { codeIn } from '../support/mailServer.js';
import { ADMIN_EMAIL, PASSWORD, createMarket } from '../support/market.js';
import { startPostgres } from '../support/postgres.js';
import { skipWithout } from '../support/programs.js';
import { runCommand, spawnServer } from '../support/serverProcess.js';
import { openStream } from '../support/stream.js';
import { NEW_PASSWORD, statusesOf, times, tryCode, tryLogin } from './support.js';

async function startProcess(test, env) {
  const server = await spawnServer(env);
  test.after(server.stop);
  return { ...server, nobody: createClient(server) };
}

async function scratchFolder(test) {
  const folder = await mkdtemp(path.join(tmpdir(), 'first-admin-'));
  test.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

const trySetup = ({ nobody }, code, email) =>
  nobody.request('post', '/auth/setup', { code, email, displayName: 'Ada', password: PASSWORD });

it('prints a link for the first admin, whom reset-admin lets back in', async (test) => {
  const env = { DATA_DIR: await scratchFolder(test) };
  const printedLink = async () => codeIn((await (await spawnServer(env)).stop()).output);
  const codes = [await printedLink(), await printedLink()];
  assert.match((await runCommand(['reset-admin'], env)).output, /no admin/);

  const server = await startProcess(test, env);
  assert.equal((await server.nobody.get('/operator')).needsFirstAdmin, true);
  assert.equal((await tryCode(server, codes[0])).body.code, 'bad_code');
  const replies = await times(2, (_, index) => trySetup(server, codes[index], index + ADMIN_EMAIL));
  assert.deepEqual(statusesOf(replies), [200, 400]);
  const { me } = replies.find(({ status }) => status === 200).body;
  assert.deepEqual([me.role, me.isAdmin, me.displayName], ['staff', true, 'Ada']);
  assert.deepEqual(await server.nobody.get('/operator'), {
    name: 'Dealer Car Buying',
    contact: null,
    privacyUrl: null,
    iosAppUrl: null,
    androidAppUrl: null,
    needsFirstAdmin: false,
    mailConfigured: false,
    demoSignIns: [],
  });

  const unknown = await runCommand(['reset-admin', 'nobody@example.com'], env);
  assert.equal(unknown.exitCode, 1);
  assert.ok(unknown.output.includes(me.email));
  const { output } = await runCommand(['reset-admin', me.email.toUpperCase()], env);
  assert.ok(output.includes('http://127.0.0.1:4000/app/activate?code='));
  assert.equal((await trySetup(server, codeIn(output), 'other@example.com')).status, 400);
  assert.equal((await tryCode(server, codeIn(output), NEW_PASSWORD)).body.me.id, me.id);
  await server.stop();
  assert.doesNotMatch((await (await spawnServer(env)).stop()).output, /code=/);
});

describe('several processes', { skip: skipWithout('initdb', 'PostgreSQL') }, () => {
  let postgres;
  before(async () => void (postgres = await startPostgres({ fsync: 'off' })));
  after(() => postgres.stop());

  it('start at once with one admin, and share limits and events', async (test) => {
    const env = {
      DATA_DIR: await scratchFolder(test),
      DATABASE_URL: await postgres.createDatabase(),
      ADMIN_EMAIL,
      ADMIN_PASSWORD: PASSWORD,
    };
    const servers = await times(3, () => startProcess(test, env));
    const market = await createMarket(servers[0]);
    assert.equal((await market.staff.get('/staff/members')).items.length, 1);

    const guesses = await times(18, (_, index) => tryLogin(servers[index % 3], ADMIN_EMAIL, 'no'));
    assert.deepEqual(statusesOf(guesses), [...Array(10).fill(401), ...Array(8).fill(429)]);

    const owner = await market.addDealer();
    const stream = await openStream(servers[1], owner);
    const listing = await market.publish();
    assert.equal((await stream.next('new_listing')).listingId, listing.id);
    await owner.post('/auth/logout');
    await stream.ended;
  });
});
