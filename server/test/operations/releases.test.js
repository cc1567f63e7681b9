// The stored database of each release still opens, in place and through a restore.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { CHECKSUMS_FILE, DATABASE_FILE, checksumOfFile } from '../../src/backup/backupFolder.js';
import { sqliteFileIn } from '../../src/db/connect.js';
import { listTables } from '../../src/db/copyDatabase.js';
import { runCommand } from '../support/serverProcess.js';
import { scratchInstall, scratchPostgres, withPostgres, scratchServer } from './support/scratch.js';

const FOLDER = path.join(import.meta.dirname, 'releases');

async function unpack(t, name) {
  const env = await scratchInstall(t);
  await writeFile(sqliteFileIn(env.DATA_DIR), gunzipSync(await readFile(path.join(FOLDER, name))));
  return env;
}

async function assertCarriesOn(market) {
  const dealer = await market.signIn('stored@example.com');
  const [won] = (await dealer.get('/listings?tab=done')).items;
  assert.deepEqual([won.deal.amount, won.seller.name], [19_000, 'Sam Sample']);
  const { messages } = await market.thread(won.seller.phone);
  assert.ok(messages.some(({ body }) => body === 'Is it listed yet?'));
  // Two letters are too few for a text index, and so are looked for in another way.
  for (const q of [won.model, won.registration, 'Sample', 'sa']) {
    const { items } = await market.staff.get(`/staff/listings?q=${q}`);
    assert.ok(
      items.some(({ id }) => id === won.id),
      q,
    );
  }
  assert.notEqual(
    (await market.staff.get('/staff/report?from=2020-01-01')).medianMsToPublish,
    null,
  );

  const [open] = (await dealer.get('/listings?tab=quoted')).items;
  await market.quote(dealer, open, 16_000);
  assert.equal((await market.accept(open, 1)).deal.amount, 16_000);
  await market.runJobs();
}

async function assertRestores(t, name, env) {
  const { DATA_DIR: folder } = await unpack(t, name);
  const file = path.join(folder, DATABASE_FILE);
  await rename(sqliteFileIn(folder), file);
  const checksums = `${await checksumOfFile(file)}  ${DATABASE_FILE}\n`;
  await writeFile(path.join(folder, CHECKSUMS_FILE), checksums);
  const { exitCode, output } = await runCommand(['restore', folder], env);
  assert.equal(exitCode, 0, output);

  const market = await scratchServer(t, env);
  assert.equal((await market.staff.get('/staff/server')).hold.openListings, 1);
  await market.staff.post('/staff/server/release');
  await assertCarriesOn(market);
}

async function columnsOf({ context }) {
  const tables = [...(await listTables(context.db))];
  return tables.flatMap(([table, columns]) => columns.map((name) => `${table}.${name}`)).sort();
}

for (const name of readdirSync(FOLDER)) {
  describe(`the stored database ${name}`, () => {
    it('migrates to the schema of a new database, and carries on', async (t) => {
      const market = await scratchServer(t, await unpack(t, name));
      assert.deepEqual(await columnsOf(market), await columnsOf(await scratchServer(t)));
      await assertCarriesOn(market);
    });

    it('is restored from a backup into SQLite', async (t) =>
      assertRestores(t, name, await scratchInstall(t)));

    it('is restored from a backup into PostgreSQL', withPostgres, async (t) =>
      assertRestores(t, name, await scratchInstall(t, await scratchPostgres(t))),
    );
  });
}
