// Threads that release 1.0.0 stored carry on. Its own code wrote the file, from the texts named here.
import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { DAY } from '@dealer-car-buying/rules/durations';
import { sqliteFileIn } from '../../src/db/connect.js';
import { copyDatabase } from '../../src/db/copyDatabase.js';
import { reachDatabase } from '../../src/db/openDatabase.js';
import { staffPath } from '../listings/support.js';
import {
  scratchInstall,
  scratchPostgres,
  scratchServer,
  withPostgres,
} from '../operations/support/scratch.js';
import { samplePhone } from '../support/market.js';
import { kindsOf, sellerOf } from './support/conversation.js';

const STORED = new URL('fixtures/threads-1.0.0.sqlite.gz', import.meta.url);

async function unpack(t) {
  const env = await scratchInstall(t);
  await writeFile(sqliteFileIn(env.DATA_DIR), gunzipSync(await readFile(STORED)));
  return env;
}

async function inPostgres(t) {
  const env = await scratchInstall(t, await scratchPostgres(t));
  const databases = [await reachDatabase(await unpack(t)), await reachDatabase(env)];
  await copyDatabase(...databases).finally(() => Promise.all(databases.map((db) => db.destroy())));
  return env;
}

const platesOf = ({ cars }) => cars.map(({ facts, stage }) => `${facts.registration} ${stage}`);

/** By the texts that made each thread, in the order of their phones. */
const THREADS = {
  async 'MID111 VIC → 85000'(seller, { question, queue }) {
    assert.deepEqual([question, queue], ['askingPrice', 'waiting']);
    assert.match(await seller.say('21000'), /^What's the year/);
    assert.match(await seller.answerUntil('confirm'), /MID111[^]*85,000 km, asking \$21,000/);
  },
  async 'six answers and three pictures'(_seller, thread) {
    assert.deepEqual([platesOf(thread), kindsOf(thread)], [['RDY222 ready'], ['readyForDraft']]);
    assert.deepEqual([thread.facts.name, thread.cars[0].pictures.length], ['Sam', 3]);
  },
  async 'an open car, then a second: TWO333 → NSW → a picture'(seller, thread) {
    assert.deepEqual(platesOf(thread), ['ONE333 drafted', 'TWO333 asking']);
    assert.deepEqual(
      thread.cars.map(({ pictures }) => pictures.length),
      [0, 1],
    );
    await seller.say('60000');
    assert.deepEqual(
      (await seller.thread()).cars.map(({ facts }) => facts.odometerKm),
      [85_000, 60_000],
    );
  },
  async 'a menu: 2 → actually hang on'(seller, thread, market) {
    assert.deepEqual([thread.choice.offerNumber, kindsOf(thread)], [2, ['choiceInDoubt']]);
    await market.staff.post(staffPath({ id: thread.choice.listingId }, 'dismiss-choice'));
    assert.equal((await seller.thread()).needsStaff, false);
  },
  async 'a menu: WITHDRAW → STOP'(seller, thread, market) {
    assert.deepEqual([thread.optedOut, thread.wantsToWithdraw], [true, true]);
    assert.equal(
      (await market.staff.get(staffPath(thread.listings[0]))).sellerWantsToWithdraw,
      true,
    );
    assert.equal(await seller.say('hello?'), '');
  },
  async 'a menu: STOP → START'(seller, { optedOut, needsStaff }) {
    assert.deepEqual([optedOut, needsStaff], [false, false]);
    assert.match(await seller.say('1'), /You chose offer 1/);
  },
  'a draft with two pictures not yet added'(_seller, thread) {
    assert.deepEqual(
      [platesOf(thread), thread.queue, thread.pictures.length],
      [['DFT777 drafted'], 'reply', 2],
    );
  },
  async 'HLD888 VIC, then a question from staff'(seller, { questionsHeld }, market) {
    assert.equal(questionsHeld, true);
    market.clock.advance(DAY);
    await market.runJobs();
    assert.match((await seller.heard()).join(), /^Still selling your car HLD888/);
  },
};

describe('the threads of release 1.0.0', () => {
  for (const [name, install, options] of [
    ['SQLite', unpack, {}],
    ['PostgreSQL', inPostgres, withPostgres],
  ]) {
    it(`carry on in ${name}`, options, async (t) => {
      const market = await scratchServer(t, await install(t));
      await market.runJobs();
      for (const [index, [texts, check]] of Object.entries(THREADS).entries()) {
        const seller = sellerOf(market, samplePhone(101 + index));
        await seller.heard();
        await t.test(texts, async () => check(seller, await seller.thread(), market));
      }
    });
  }
});
