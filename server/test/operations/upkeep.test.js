// A job that keeps failing, a clock that jumps and a proxy that nobody mentioned.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { sql } from 'kysely';
import { createClock } from '../../src/adapters/clock.js';
import { createClient } from '../support/client.js';
import { startWithMail } from '../support/mailServer.js';
import { samplePhone } from '../support/market.js';
import { startTestServer } from '../support/testServer.js';
import { atEnd, scratchServer } from './support/scratch.js';

const warningsOf = async ({ staff }) => (await staff.get('/staff/server')).warnings;

const storedStatusOf = async ({ context }, { id }) =>
  (await context.db.selectFrom('listings').select('status').where('id', '=', id).executeTakeFirst())
    .status;

it('expires the other listings when one cannot be, and warns staff until it can', async (t) => {
  const market = await scratchServer(t);
  const [broken, other] = [await market.publish(), await market.publish()];
  await sql`create trigger broken before update of status on listings
    when old.id = ${sql.lit(broken.id)} begin select raise(abort, 'Sample fault'); end`.execute(
    market.context.db,
  );
  market.clock.advance(3 * DAY);

  await assert.rejects(market.runJobs(), /Sample fault/);
  assert.equal(await storedStatusOf(market, other), 'expired');
  assert.deepEqual(await warningsOf(market), []);
  await assert.rejects(market.runJobs());
  await assert.rejects(market.runJobs());
  assert.match((await warningsOf(market))[0].message, /keeps failing to expire listings/);
  assert.deepEqual((await market.nobody.get('/health')).failingJobs, ['expire listings']);

  const { dealership } = await market.addDealer();
  const suspension = { status: 'suspended' };
  const path = `/staff/dealerships/${dealership.id}/status`;
  assert.equal((await market.staff.put(path, suspension)).status, 'suspended');

  await sql`drop trigger broken`.execute(market.context.db);
  await market.runJobs();
  assert.deepEqual(await warningsOf(market), []);
  assert.deepEqual(await market.nobody.get('/health'), { status: 'ok' });
});

it('does not call a failed suspension saved for the expiry that went before it', async (t) => {
  const market = await scratchServer(t);
  const { dealership } = await market.addDealer();
  const listing = await market.publish();
  market.clock.advance(3 * DAY);
  await sql`create trigger broken before update of status on dealerships
    begin select raise(abort, 'Sample fault'); end`.execute(market.context.db);

  const path = `/staff/dealerships/${dealership.id}/status`;
  const headers = { 'action-id': 'sample-action' };
  const { status } = await market.staff.request('put', path, { status: 'suspended' }, headers);
  assert.equal(status, 500);
  assert.equal(await storedStatusOf(market, listing), 'expired');
  assert.deepEqual(await market.staff.post('/me/actions/sample-action/settle'), { saved: false });
});

it("mails the other members when one's mail cannot be written", async (t) => {
  const market = await startWithMail(t, ({ env }) => scratchServer(t, env));
  const [broken, other] = [await market.addDealer(), await market.addDealer()];
  await market.publish();
  await sql`create trigger broken before insert on mails when new."memberId" = ${sql.lit(broken.me.id)}
    begin select raise(abort, 'Sample fault'); end`.execute(market.context.db);
  const recipientsAfter = async (wait) => (await market.mailAfter(wait)).map(({ to }) => to);

  await assert.rejects(market.mailAfter(MINUTE), /Sample fault/);
  assert.deepEqual(await recipientsAfter(0), [other.email]);
  await sql`drop trigger broken`.execute(market.context.db);
  assert.deepEqual(await recipientsAfter(MINUTE), [broken.email]);
});

it('waits out a jump of the clock, and follows one that stays', async (t) => {
  const machine = { elapsed: 0, step: 0 };
  const wall = () => Date.UTC(2027, 2, 1) + machine.elapsed + machine.step;
  const clock = createClock({ warn() {} }, wall, () => machine.elapsed);
  const market = await startTestServer({ clock });
  atEnd(t, market.stop);
  const [dealer, listing] = [await market.addDealer(), await market.publish()];
  async function after(elapsed, step) {
    Object.assign(machine, { elapsed: machine.elapsed + elapsed, step });
    await market.runJobs();
    return storedStatusOf(market, listing);
  }

  assert.equal(await after(SECOND, 3 * DAY), 'open');
  await market.quote(dealer, listing, 18_000);
  assert.equal(await after(2 * SECOND, 0), 'open');
  await after(10 * MINUTE, 5 * SECOND);
  assert.equal(clock.now(), wall());

  assert.equal(await after(SECOND, 3 * DAY), 'open');
  assert.equal(await after(2 * MINUTE, 3 * DAY), 'expired');
});

it('tells staff and the log of a proxy that TRUST_PROXY does not name', async (t) => {
  const market = await scratchServer(t);
  const warn = t.mock.method(market.context.log, 'warn');
  const throughProxy = (server) =>
    server.nobody.get('/operator', undefined, { 'x-forwarded-for': '203.0.113.9' });
  assert.deepEqual(await warningsOf(market), []);
  await throughProxy(market);
  await throughProxy(market);
  assert.match((await warningsOf(market))[0].message, /TRUST_PROXY is not set/);
  assert.equal(warn.mock.callCount(), 1);

  const told = await scratchServer(t, { TRUST_PROXY: '1' });
  await throughProxy(told);
  assert.deepEqual(await warningsOf(told), []);
});

it('takes a STOP from an address whose other callers have used up its limit', async (t) => {
  const market = await scratchServer(t, { REQUESTS_PER_MINUTE: '5' });
  const guess = () => createClient(market, 'wrong').request('post', '/sms/inbound', {});
  for (let count = 0; count < 5; count++) await guess();
  assert.equal((await guess()).status, 429);
  await market.nobody.refused('too_many_requests', 'get', '/operator');

  await market.text(samplePhone(1), 'STOP');
  assert.equal((await market.thread(samplePhone(1))).optedOut, true);
});
