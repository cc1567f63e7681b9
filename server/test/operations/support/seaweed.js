// A private SeaweedFS on loopback, as a real S3-compatible store.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../../support/postgres.js';
import { findProgram } from '../../support/programs.js';
import { eventually } from '../../support/waiting.js';
import { atEnd, scratchFolder } from './scratch.js';

const KEYS = { accessKey: 'sample-key', secretKey: 'sample-secret' };
const SERVICES = ['master', 'volume', 'filer', 's3'];

/** Resolves to `{ env, stop }`, where `env` has the settings for an empty bucket. */
export async function scratchBucket(t) {
  const folder = await scratchFolder(t);
  const config = path.join(folder, 'identities.json');
  const identity = { name: 'tests', credentials: [KEYS], actions: ['Admin', 'Read', 'Write'] };
  await writeFile(config, JSON.stringify({ identities: [identity] }));

  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 50,
    'volume.minFreeSpace': '10MiB',
    'filer.localSocket': path.join(folder, 'filer.sock'),
    s3: true,
    's3.config': config,
    's3.localSocket': path.join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const service of SERVICES) {
    flags[`${service}.port`] = await freePort();
    flags[`${service}.port.grpc`] = await freePort();
  }
  const parameters = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn(findProgram('weed'), ['server', ...parameters], {
    cwd: folder,
    stdio: 'ignore',
  });
  const ended = once(weed, 'close');
  const stop = () => (weed.kill('SIGKILL'), ended);
  atEnd(t, stop);

  const S3_URL = `http://127.0.0.1:${flags['s3.port']}/photos`;
  const client = new AwsClient({
    service: 's3',
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
    retries: 0,
  });
  const put = (url, body) =>
    eventually(async () => assert.ok((await client.fetch(url, { method: 'PUT', body })).ok));
  await put(S3_URL);
  // After its first object, a new SeaweedFS holds up writes for some 15 s.
  for (const key of ['first', 'second', 'third']) await put(`${S3_URL}/${key}`, Buffer.alloc(1000));
  return {
    stop,
    env: { S3_URL, S3_ACCESS_KEY_ID: KEYS.accessKey, S3_SECRET_ACCESS_KEY: KEYS.secretKey },
  };
}
