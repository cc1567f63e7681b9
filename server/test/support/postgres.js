// A private PostgreSQL server in a temporary folder.
import { execFile, execFileSync } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram } from './programs.js';

const givenPorts = new Set();

/** Below the system's own range, so that no connection takes the port before its program does. */
export async function freePort() {
  const port = randomInt(20_000, 32_000);
  if (givenPorts.has(port)) return freePort();
  givenPorts.add(port);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** `options` are PostgreSQL settings, such as `{ fsync: 'off' }`. `folder` may hold earlier data. */
export async function startPostgres(options = {}, folder = undefined) {
  const user = unprivilegedUser();
  folder ??= await mkdtemp(path.join(tmpdir(), 'postgres-'));
  if (user.uid) await chown(folder, user.uid, user.gid);
  const run = (program, parameters) =>
    promisify(execFile)(findProgram(program), ['-D', folder, ...parameters], {
      ...user,
      cwd: folder,
    });

  const port = await freePort();
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...options,
  };
  const flags = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  const resume = () =>
    run('pg_ctl', ['start', '-l', path.join(folder, 'log'), '-o', flags.join(' ')]);
  const pause = () => run('pg_ctl', ['stop', '-m', 'fast']);

  if (!(await readdir(folder)).length) {
    await run('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync']);
  }
  await resume();
  const urlOf = (database) => `postgres://postgres@127.0.0.1:${port}/${database}`;

  return {
    urlOf,
    pause,
    resume,
    /** Resolves to the address of a new, empty database. */
    async createDatabase() {
      const name = `test_${randomUUID().replaceAll('-', '')}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    async stop() {
      await pause();
      await rm(folder, { recursive: true });
    },
  };
}
