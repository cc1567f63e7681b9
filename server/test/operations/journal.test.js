// SQLite's journal is copied to the database on another thread, while requests go on.
import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { sqliteFileIn } from '../../src/db/connect.js';
import { measureJournal } from '../../src/models/Storage.js';
import { copyJournal, emptyJournal } from '../../src/services/operations/journal.js';
import { startTestServer } from '../support/testServer.js';

const LARGE_WRITE_BYTES = 8_000_000;

async function afterALargeWrite(t) {
  const server = await startTestServer();
  t.after(server.stop);
  const write = sql`create table padding as select randomblob(${LARGE_WRITE_BYTES}) as bytes`;
  await write.execute(server.context.db);
  const sizeOf = async (ending) => (await stat(sqliteFileIn(server.dataDir) + ending)).size;
  return { server, sizeOf };
}

test('a commit leaves the copying to the job, and what is written meanwhile is kept', async (t) => {
  const { server, sizeOf } = await afterALargeWrite(t);
  assert.ok((await sizeOf('')) < LARGE_WRITE_BYTES);

  const [dealer] = await Promise.all([server.addDealer(), server.runJobs()]);
  assert.ok((await sizeOf('')) > LARGE_WRITE_BYTES);
  await server.pause();
  await server.resume();
  assert.equal((await dealer.get('/me')).email, dealer.email);
});

test('the job also copies what was committed during its copy', async (t) => {
  const { db, workers, journalInTurn } = (await afterALargeWrite(t)).server.context;
  const commits = [sql`insert into padding values ('late')`];
  async function copyWithACommit(file) {
    await workers.copyJournal(file);
    await commits.pop()?.execute(db);
  }
  await copyJournal({ db, journalInTurn, workers: { copyJournal: copyWithACommit } });
  assert.equal((await measureJournal(db)).uncopiedPages, 0);
});

test('an erasure during a copy still empties the journal', async (t) => {
  const { server, sizeOf } = await afterALargeWrite(t);
  const [, isEmpty] = await Promise.all([
    copyJournal(server.context),
    emptyJournal(server.context),
  ]);
  assert.equal(isEmpty, true);
  assert.equal(await sizeOf('-wal'), 0);
});
