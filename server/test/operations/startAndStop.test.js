// What the operator sees when the server starts, cannot start, and is told to stop.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { describe, it } from 'node:test';
import { connectDatabase } from '../../src/db/connect.js';
import { createMarket } from '../support/market.js';
import { freePort } from '../support/postgres.js';
import { runCommand } from '../support/serverProcess.js';
import { openStream } from '../support/stream.js';
import { eventually } from '../support/waiting.js';
import { scratchFolder, scratchInstall, scratchProcess } from './support/scratch.js';

async function assertStopsWith(message, env, parameters = ['start']) {
  const { exitCode, output } = await runCommand(parameters, env);
  assert.match(output, message);
  assert.doesNotMatch(output, /\n +at /);
  assert.equal(exitCode, 1);
  return output;
}

describe('a start that cannot work', () => {
  it('names each wrong setting', () =>
    assertStopsWith(/PORT: .*CORS_ORIGINS: .*TRUST_PROXY: /s, {
      PORT: 'eighty',
      TRUST_PROXY: 'true',
      CORS_ORIGINS: '*',
    }));

  it('names a setting that would break links, mail, limits or the web app later', () =>
    assertStopsWith(/PORT: .*65535.*PUBLIC_URL: .*WEB_DIR: .*TRUST_PROXY: .*SMTP_URL: .*%23/s, {
      PORT: '70000',
      PUBLIC_URL: 'https://cars.example.com/app',
      WEB_DIR: import.meta.dirname,
      TRUST_PROXY: '0.0.0.0/0',
      SMTP_URL: 'smtp://localhost:12#34@127.0.0.1',
    }));

  it('leaves no database behind when a command is run in the wrong place', async (t) => {
    const env = await scratchInstall(t);
    for (const command of [['reset-admin'], ['backup', await scratchFolder(t)]]) {
      await assertStopsWith(/the server's own DATA_DIR/, env, command);
    }
    assert.deepEqual(await readdir(env.DATA_DIR), []);
  });

  it('shows the usage for a flag, which it would otherwise ignore', () =>
    assertStopsWith(/Usage: .*environment variables/s, {}, ['start', '--port=5000']));

  it('names a port that is in use', async (t) => {
    const { url } = await scratchProcess(t, await scratchInstall(t));
    const env = { ...(await scratchInstall(t)), PORT: new URL(url).port };
    await assertStopsWith(/another program is using that port/, env);
  });

  it('says that the database is unreachable, without its password', async () => {
    const DATABASE_URL = `postgres://cars:sample-password@127.0.0.1:${await freePort()}/cars`;
    const output = await assertStopsWith(/Cannot open the database that DATABASE_URL/, {
      DATABASE_URL,
    });
    assert.doesNotMatch(output, /sample-password/);
  });

  it('refuses a database from a newer release, as backup does', async (t) => {
    const env = await scratchInstall(t);
    await (await scratchProcess(t, env)).stop();
    const db = connectDatabase(env);
    await db.insertInto('migrations').values({ name: '999-later' }).execute();
    await db.destroy();
    await assertStopsWith(/from a newer release/, env);
    await assertStopsWith(/from a newer release/, env, ['backup', await scratchFolder(t)]);
  });
});

it('a clean stop finishes a request in flight and ends event streams', async (t) => {
  const server = await scratchProcess(t, await scratchInstall(t));
  const { staff } = await createMarket(server);
  const stream = await openStream(server, staff);

  const headers = { authorization: `Bearer ${staff.token}`, expect: '100-continue' };
  const slow = request(`${server.url}/staff/listings`, { method: 'POST', headers });
  await once(slow, 'continue');
  const stopped = server.stop();
  await eventually(() => assert.rejects(fetch(`${server.url}/health`)));
  await stream.ended;

  const [response] = await once(slow.end(JSON.stringify({ make: 'Toyota' })), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal((await stopped).exitCode, 0);
});
