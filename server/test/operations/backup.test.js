// Backup and restore, through the commands that an operator runs.
import assert from 'node:assert/strict';
import { appendFile, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { takeBackup } from '../../src/backup/takeBackup.js';
import { connectDatabase } from '../../src/db/connect.js';
import { listTables } from '../../src/db/copyDatabase.js';
import { samplePhone } from '../support/market.js';
import { runCommand } from '../support/serverProcess.js';
import { eventually } from '../support/waiting.js';
import { readEverything } from './support/replies.js';
import {
  atEnd,
  scratchFolder,
  scratchInstall,
  scratchPostgres,
  withPostgres,
  scratchServer,
} from './support/scratch.js';
import { sendPicture } from './support/sellers.js';
import { assertKept, startTrading, times } from './support/trading.js';

const MOVE = 'restore --nothing-since';

async function run(command, folder, env, expectedExitCode = 0) {
  const { exitCode, output } = await runCommand([...command.split(' '), folder], env);
  assert.equal(exitCode, expectedExitCode, output);
  return output;
}

async function backUp(t, env) {
  const folder = await scratchFolder(t);
  await run('backup', folder, env);
  return folder;
}

async function restore(t, folder, postgres) {
  const env = await scratchInstall(t, postgres);
  await run(MOVE, folder, env);
  return { env, server: await scratchServer(t, env) };
}

async function allRowsOf(env) {
  const db = connectDatabase(env);
  const rows = {};
  for (const table of (await listTables(db)).keys()) {
    const stored = await db.selectFrom(table).selectAll().execute();
    rows[table] = stored.map((row) => JSON.stringify(row)).sort();
  }
  await db.destroy();
  return rows;
}

describe('a backup', () => {
  it('taken under load from SQLite holds one instant, in PostgreSQL', withPostgres, async (t) => {
    const env = await scratchInstall(t);
    const market = await scratchServer(t, env);
    const dealers = await times(3, market.addDealer);
    const listings = await times(12, market.publish);
    const trading = startTrading(market, dealers, listings);
    await eventually(() => assert.ok(trading.acknowledged.deals.length));
    const beforeBackup = structuredClone(trading.acknowledged);
    const folder = await backUp(t, env).finally(trading.stop);
    assert.ok(trading.acknowledged.quotes.length > beforeBackup.quotes.length);

    const { server: onPostgres } = await restore(t, folder, await scratchPostgres(t));
    await assertKept(onPostgres, listings, beforeBackup);
    const { server: onSqlite } = await restore(t, folder);
    const people = [market.staff, ...dealers];
    assert.deepEqual(
      await readEverything(onPostgres, people),
      await readEverything(onSqlite, people),
    );
  });

  it(
    'keeps every row, reply and photo from SQLite to PostgreSQL and back',
    withPostgres,
    async (t) => {
      const env = await scratchInstall(t);
      const market = await scratchServer(t, env);
      const dealer = await market.addDealer({ name: 'Zoë’s "Sample" Cars 🚗' });
      const [won, withdrawn] = [await market.publish(), await market.publish()];
      await market.quote(dealer, won, 18_000);
      await market.accept(won, 1);
      await market.staff.post(`/staff/listings/${withdrawn.id}/withdraw`);
      await market.staff.post(`/staff/listings/${withdrawn.id}/relist`);
      await sendPicture(market, samplePhone(90), 'ABC123');
      await market.runJobs();
      const people = [market.staff, dealer];
      const replies = await readEverything(market, people);

      const moved = await scratchInstall(t, await scratchPostgres(t));
      await run(MOVE, await backUp(t, env), moved);
      assert.deepEqual(await allRowsOf(moved), await allRowsOf(env));
      const onPostgres = await scratchServer(t, moved);
      assert.deepEqual(await readEverything(onPostgres, people), replies);
      const { server: back } = await restore(t, await backUp(t, moved));
      assert.deepEqual(await readEverything(back, people), replies);
      assert.equal((await onPostgres.publish({ vin: '6T1BF3FK00X999999' })).routedCount, 1);
    },
  );

  it('is taken again if a photo is removed while it runs', async (t) => {
    const market = await scratchServer(t);
    const { id, photos } = await market.addDraft();
    const db = connectDatabase({ DATA_DIR: market.dataDir });
    atEnd(t, () => db.destroy());
    let removal;
    async function get(key) {
      await (removal ??= market.staff.delete(`/staff/listings/${id}/photos/${photos[0].id}`));
      return market.context.photoStore.get(key);
    }
    const { fileCount, missing } = await takeBackup(
      { db, photoStore: { get } },
      await scratchFolder(t),
    );
    assert.deepEqual([fileCount, missing], [4, []]);
  });

  it('fails aloud on a table that it cannot carry, and is then not restorable', async (t) => {
    const market = await scratchServer(t);
    await market.context.db.schema.createTable('strangers').addColumn('name', 'text').execute();
    const folder = await scratchFolder(t);
    assert.match(await run('backup', folder, { DATA_DIR: market.dataDir }, 1), /strangers/);
    assert.match(await run('restore', folder, await scratchInstall(t), 1), /not a finished backup/);
  });

  it('is refused where there is no data, or over another backup', async (t) => {
    const folder = await scratchFolder(t);
    assert.match(await run('backup', folder, await scratchInstall(t), 1), /nothing to back up/);
    const env = { DATA_DIR: (await scratchServer(t)).dataDir };
    await run('backup', folder, env);
    assert.match(await run('backup', folder, env, 1), /is not empty/);
    for (const name of await readdir(folder))
      assert.equal((await stat(path.join(folder, name))).mode & 0o077, 0, name);
  });
});

it('a restore refuses a database in use or a damaged backup, and can be run again', async (t) => {
  const market = await scratchServer(t);
  await market.publish();
  const inUse = { DATA_DIR: market.dataDir };
  const [whole, damaged] = [await backUp(t, inUse), await backUp(t, inUse)];
  assert.match(await run('restore', whole, inUse, 1), /not empty/);

  const env = await scratchInstall(t);
  const photo = (await readdir(damaged, { recursive: true })).find((name) => name.endsWith('.jpg'));
  await rm(path.join(damaged, photo));
  assert.match(await run('restore', damaged, env, 1), /damaged: photos/);
  await appendFile(path.join(damaged, 'backup.sqlite'), 'x');
  assert.match(await run('restore', damaged, env, 1), /damaged: backup.sqlite/);
  assert.deepEqual(await allRowsOf(env), {});
  await run('restore', whole, env);
});
