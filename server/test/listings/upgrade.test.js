// What had stalled under release 1.0.0 is followed up once its database is migrated.
import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { DAY } from '@dealer-car-buying/rules/durations';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '../../src/db/connect.js';
import { scratchInstall, scratchServer } from '../operations/support/scratch.js';
import { noticeKindsOf } from './support.js';

const STORED = new URL('../operations/releases/1.0.0.sqlite.gz', import.meta.url);

it('lists a car that had lately expired, and reminds of a deal that was unfinished', async (t) => {
  const env = await scratchInstall(t);
  const file = sqliteFileIn(env.DATA_DIR);
  await writeFile(file, gunzipSync(await readFile(STORED)));
  const old = new Database(file);
  const expired = old
    .prepare(
      `update listings set status = 'expired', endedAt = closesAt where status = 'open' returning id`,
    )
    .get();
  old.exec('update deals set completedAt = null; delete from menus').close();

  const market = await scratchServer(t, env);
  assert.equal((await market.staff.get(`/staff/listings/${expired.id}`)).attention, 'unsold');
  market.clock.advance(2 * DAY);
  await market.runJobs();
  const dealer = await market.signIn('stored@example.com');
  assert.ok((await noticeKindsOf(market, dealer)).includes('deal_reminder'));
});
