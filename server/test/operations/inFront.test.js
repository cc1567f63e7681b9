// The programs that the docs put beside the server: PgBouncer before PostgreSQL, and nginx before us.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { get } from 'node:https';
import { connect } from 'node:net';
import path from 'node:path';
import { Readable } from 'node:stream';
import { it } from 'node:test';
import { sql } from 'kysely';
import { freePort } from '../support/postgres.js';
import { findProgram, skipWithout } from '../support/programs.js';
import { eventually } from '../support/waiting.js';
import { atEnd, scratchFolder, scratchPostgres, scratchServer } from './support/scratch.js';

const DEPLOY = path.join(import.meta.dirname, '../../../deploy');
const IS_ROOT = process.getuid?.() === 0;

async function startListener(t, program, parameters, port) {
  const child = spawn(findProgram(program), parameters, { stdio: 'ignore' });
  atEnd(t, () => child.kill() && once(child, 'exit'));
  await eventually(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect').finally(() => socket.destroy());
  });
}

it('works through PgBouncer in session mode', { skip: skipWithout('pgbouncer') }, async (t) => {
  const direct = new URL(await (await scratchPostgres(t)).createDatabase());
  const [folder, port] = [await scratchFolder(t), await freePort()];
  const settings = path.join(folder, 'pgbouncer.ini');
  await writeFile(
    settings,
    `[databases]\n* = host=127.0.0.1 port=${direct.port} user=postgres\n[pgbouncer]\n` +
      `listen_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =\n` +
      `auth_type = any\npool_mode = session\n`,
  );
  await startListener(t, 'pgbouncer', [...(IS_ROOT ? ['-u', 'nobody'] : []), settings], port);

  const market = await scratchServer(t, { DATABASE_URL: Object.assign(direct, { port }).href });
  const [dealer, listing] = [await market.addDealer(), await market.publish()];
  await market.quote(dealer, listing, 18_000);
  assert.equal((await market.accept(listing, 1)).deal.amount, 18_000);
  const { rows } = await sql`select current_setting('statement_timeout') as "timeLimit",
    current_setting('jit') as jit`.execute(market.context.db);
  assert.deepEqual(rows, [{ timeLimit: '8s', jit: 'off' }]);
});

/** Starts one worker on the sample files, with only their paths and ports changed. */
async function startNginx(t, upstreamPort) {
  const [folder, port] = [await scratchFolder(t), await freePort()];
  await chmod(folder, 0o755);
  const certificate =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=sample';
  execFileSync('openssl', `${certificate} -keyout privkey.pem -out fullchain.pem`.split(' '), {
    cwd: folder,
    stdio: 'ignore',
  });
  const changes = {
    'worker_processes auto': 'worker_processes 1',
    '/run/': `${folder}/`,
    '/etc/nginx/conf.d/*.conf': `${folder}/nginx.conf`,
    '/etc/letsencrypt/live/cars.example.com': folder,
    '/var/log/nginx': folder,
    '127.0.0.1:4000': `127.0.0.1:${upstreamPort}`,
    'listen 443': `listen 127.0.0.1:${port}`,
    'listen 80;': `listen 127.0.0.1:${await freePort()};`,
  };
  for (const name of ['nginx-main.conf', 'nginx.conf']) {
    let text = await readFile(path.join(DEPLOY, name), 'utf8');
    for (const [from, to] of Object.entries(changes)) text = text.replaceAll(from, to);
    await writeFile(path.join(folder, name), text);
  }
  const main = path.join(folder, 'nginx-main.conf');
  await startListener(t, 'nginx', ['-c', main, '-e', 'stderr', '-g', 'daemon off;'], port);
  return port;
}

it('holds 1,000 streams on one nginx worker', { skip: skipWithout('nginx') }, async (t) => {
  const streams = new Set();
  const upstream = createServer((_request, response) => {
    streams.add(response.on('close', () => streams.delete(response)));
    response.write(': open\n\n');
  });
  await once(upstream.listen(0, '127.0.0.1'), 'listening');
  atEnd(t, () => upstream.close().closeAllConnections());
  const port = await startNginx(t, upstream.address().port);

  async function listen() {
    const url = `https://127.0.0.1:${port}/me/notifications`;
    const request = get(url, { rejectUnauthorized: false, agent: false }).on('error', () => {});
    atEnd(t, () => request.destroy());
    const [response] = await once(request, 'response');
    await once(response, 'data');
  }
  await Readable.from(Array.from({ length: 1000 }, String)).forEach(listen, { concurrency: 20 });
  assert.equal(streams.size, 1000);
});
