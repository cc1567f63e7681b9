// A restore brings back a state that may be out of date, so it acts on nothing until it is released.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MINUTE } from '@dealer-car-buying/rules/durations';
import { startMailServer } from '../support/mailServer.js';
import { createClient } from '../support/client.js';
import { runCommand } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import {
  atEnd,
  scratchFolder,
  scratchInstall,
  scratchPostgres,
  withPostgres,
} from './support/scratch.js';

async function succeed(parameters, env) {
  const { exitCode, output } = await runCommand(parameters, env);
  assert.equal(exitCode, 0, output);
  return output;
}

/** A gateway that takes every text, and keeps them in `sent`. */
async function startSending(t, env) {
  const market = await startTestServer({ env });
  atEnd(t, market.stop);
  const sent = [];
  Object.assign(market.context.sms, {
    isLocal: false,
    send: async (text) => (sent.push(text), 'sent'),
  });
  return { market, sent };
}

async function holdsUntilReleased(t, postgres) {
  const mailbox = await startMailServer(t);
  const original = { ...(await scratchInstall(t)), SMTP_URL: mailbox.url };
  const { market: before } = await startSending(t, original);
  const dealer = await before.addDealer();
  const [sold, unsold] = [await before.publish(), await before.publish()];
  await before.quote(dealer, sold, 18_000);
  await before.runJobs();
  await before.quote(dealer, unsold, 17_000);
  await before.staff.post(`/staff/threads/${encodeURIComponent(unsold.seller.phone)}/messages`, {
    body: 'Still in the outbox',
  });
  const { inviteCode } = await dealer.post('/dealership/members', { email: 'new@example.com' });
  const folder = await scratchFolder(t);
  await succeed(['backup', folder], original);

  const env = { ...(await scratchInstall(t, postgres)), SMTP_URL: mailbox.url };
  assert.match(await succeed(['restore', folder], env), /until an\nadmin signs in and releases/);
  const { market, sent } = await startSending(t, env);
  const statusOf = async ({ id }) => (await market.staff.get(`/staff/listings/${id}`)).status;
  await createClient(market, dealer.token).refused('signed_out', 'get', '/me');
  await assert.rejects(market.activate(inviteCode), /bad_code/);

  // Neither a choice that comes and goes, nor being published after the restore, escapes the hold.
  await market.text(sold.seller.phone, 'offer 1');
  assert.equal((await market.thread(sold.seller.phone)).choice.offerNumber, 1);
  await market.staff.post(`/staff/listings/${sold.id}/dismiss-choice`);
  const later = await market.publish({ vin: '6T1BF3FK00X999999', registration: 'NEW123' });

  market.clock.advance(3 * DAY);
  await market.runJobs();
  assert.deepEqual([sent, mailbox.take()], [[], []]);
  const statuses = () => Promise.all([sold, unsold, later].map(statusOf));
  assert.deepEqual(await statuses(), ['open', 'open', 'open']);
  const { hold } = await market.staff.get('/staff/server');
  assert.deepEqual([hold.openListings, hold.closedListings], [3, 3]);
  assert.ok(hold.waitingTexts > 0);
  assert.equal(hold.lastActivityAt, new Date(before.clock.now()).toISOString());

  await market.text(unsold.seller.phone, 'STOP');
  await market.accept(sold, 1);
  assert.equal((await market.staff.post('/staff/server/release')).hold, null);
  market.clock.advance(MINUTE);
  await market.runJobs();
  assert.deepEqual(await statuses(), ['accepted', 'expired', 'expired']);
  assert.ok(sent.some(({ phone }) => phone === sold.seller.phone));
  assert.equal(sent.filter(({ phone }) => phone === unsold.seller.phone).length, 1);
}

it('a restore into SQLite sends and expires nothing until released', (t) => holdsUntilReleased(t));

it('a restore into PostgreSQL does the same', withPostgres, async (t) =>
  holdsUntilReleased(t, await scratchPostgres(t)),
);
