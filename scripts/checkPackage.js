// Packs the product, installs it outside the checkout, and checks that it serves without Expo.
// Given a git URL, it installs from there instead: node scripts/checkPackage.js git+file:///path
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnServer } from '../server/test/support/serverProcess.js';
import { runProgram } from './programs.js';

const folder = mkdtempSync(path.join(tmpdir(), 'package-check-'));

async function pack() {
  assert.ok(await runProgram('npm', ['pack', '--loglevel=warn', '--pack-destination', folder]));
  return path.join(folder, readdirSync(folder)[0]);
}

async function checkServing(url) {
  assert.equal((await fetch(`${url}/health`)).status, 200);
  assert.ok((await (await fetch(`${url}/openapi.json`)).json()).paths['/listings']);
  const page = await (await fetch(url)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  assert.match((await fetch(url + script)).headers.get('content-type'), /javascript/);
}

try {
  const source = process.argv[2] ?? (await pack());
  const install = ['install', '--no-audit', '--no-fund', '--prefix', folder, source];
  // Where SQLite has to be compiled, most of the time would go on optimising it.
  const env = { CFLAGS: '-O0', CXXFLAGS: '-O0' };
  assert.ok(await runProgram('npm', install, { cwd: folder, env }));
  const installed = readdirSync(path.join(folder, 'node_modules'), { recursive: true });
  assert.ok(!installed.some((name) => /(^|node_modules\/)expo$/.test(name)), 'Expo was installed');

  const command = path.join(folder, 'node_modules/.bin/dealer-car-buying');
  const server = await spawnServer({}, { command, cwd: folder });
  await checkServing(server.url).finally(server.stop);
  assert.ok(existsSync(path.join(folder, 'data/database.sqlite')));
  console.log('The installed package serves the API and the web app.');
} finally {
  rmSync(folder, { recursive: true });
}
