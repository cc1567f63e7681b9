// Sign-ins that end when unused, lockouts that a reset ends, and links that say at once if dead.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { createClient } from '../support/client.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { openStream } from '../support/stream.js';
import { NEW_PASSWORD, times, tryCode, tryLogin } from './support.js';

const sessionsOf = ({ context }) =>
  context.db.selectFrom('sessions').selectAll().orderBy('tokenHash').execute();

describeOnBothDatabases('sign-ins', ({ start }) => {
  it('answers calls that arrive together each as its own member', async () => {
    const server = await start();
    const members = [server.staff, await server.addDealer(), await server.addDealer()];
    const callers = Array.from({ length: 60 }, (_, index) => members[index % 4]);
    const emails = await Promise.all(
      callers.map(async (member) => {
        const headers = { authorization: `Bearer ${member?.token ?? 'unknown'}` };
        const { email, code } = await (await fetch(`${server.url}/me`, { headers })).json();
        return email ?? code;
      }),
    );
    assert.deepEqual(
      emails,
      callers.map((member) => member?.email ?? 'signed_out'),
    );
  });

  it("ends staff's after 14 days unused and a dealer's after 90, but not one in use", async () => {
    const market = await start();
    const [idle, busy] = [await market.addDealer(), await market.addDealer()];
    const busyAdmin = await market.signIn(market.staff.email);
    market.clock.advance(14 * DAY - 1);
    await busyAdmin.get('/me');
    market.clock.advance(1);
    await market.staff.refused('signed_out', 'get', '/staff/dealerships');
    await busyAdmin.get('/me');

    market.clock.advance(76 * DAY - 1);
    await busy.get('/me');
    market.clock.advance(1);
    await idle.refused('signed_out', 'get', '/me');
    market.clock.advance(89 * DAY);
    await busy.get('/me');
  });

  it('forgets an ended one, with its stream', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const stream = await openStream(market, market.staff);
    market.clock.advance(14 * DAY);
    await market.runJobs();
    assert.deepEqual(
      (await sessionsOf(market)).map(({ memberId }) => memberId),
      [dealer.me.id],
    );
    market.context.signals.emit({ topic: 'access' });
    await stream.ended;
  });

  it('notes their use at most once an hour', async () => {
    const market = await start();
    const before = await sessionsOf(market);
    market.clock.advance(HOUR - MINUTE);
    await market.staff.get('/me');
    assert.deepEqual(await sessionsOf(market), before);
    market.clock.advance(MINUTE);
    await market.staff.get('/me');
    assert.equal((await sessionsOf(market))[0].usedAt, market.clock.now());
  });

  it('ends one by its sign-out key, which opens nothing', async () => {
    const market = await start();
    const [leaving, staying] = [market.staff, await market.signIn(market.staff.email)];
    const { signOutKey } = leaving.me;
    await createClient(market, signOutKey).refused('signed_out', 'get', '/me');
    await market.nobody.post('/auth/revoke', { signOutKey });
    await leaving.refused('signed_out', 'get', '/me');
    await staying.get('/me');
  });

  it('lets in someone who was locked out once they have reset their password', async () => {
    const market = await start();
    const { email, me } = await market.addDealer();
    await times(10, () => tryLogin(market, email, 'wrong password'));
    const { inviteCode } = await market.staff.post(`/staff/members/${me.id}/reset-link`);
    assert.equal((await tryLogin(market, email)).status, 429);
    await tryCode(market, inviteCode, NEW_PASSWORD);
    assert.equal((await tryLogin(market, email, NEW_PASSWORD)).status, 200);
    await times(10, () => tryLogin(market, email, 'wrong password'));
    assert.equal((await tryLogin(market, email, NEW_PASSWORD)).status, 429);
  });

  it('says whom a link is for without using it, and counts dead ones as guesses', async () => {
    const market = await start();
    const owner = await market.addDealer({ name: 'Sample Cars' });
    const email = 'kim@example.com';
    const { inviteCode: code } = await owner.post('/dealership/members', { email });
    assert.deepEqual(await market.nobody.post('/auth/link', { code }), {
      purpose: 'invitation',
      email,
      dealershipName: 'Sample Cars',
    });
    await market.activate(code);
    for (let count = 0; count < 30; count++) {
      await market.nobody.refused('bad_code', 'post', '/auth/link', { code });
    }
    await market.nobody.refused('too_many_requests', 'post', '/auth/link', { code });
  });
});
