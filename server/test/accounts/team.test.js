// Invitations and removals, by owners and by admins.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { NEW_PASSWORD, statusesOf, times, tryCode, tryLogin } from './support.js';

const TEAM = '/dealership/members';
const email = 'kim@example.com';

const assertDead = async (market, { inviteCode }) =>
  assert.equal((await tryCode(market, inviteCode)).body.code, 'bad_code');

describeOnBothDatabases('teams', ({ start }) => {
  it('invites a manager by a link that is stored hashed and works once', async () => {
    const market = await start({ env: { PUBLIC_URL: 'https://cars.example.com/' } });
    const owner = await market.addDealer();
    const headers = { 'x-forwarded-host': 'elsewhere.example.com' };
    const invited = await owner.post(TEAM, { email: ' Kim@Example.com ', role: 'owner' }, headers);
    const { id, inviteCode } = invited;
    assert.deepEqual(invited, {
      ...{ id, email, displayName: 'kim', role: 'manager', status: 'pending', isAdmin: false },
      quoteLimit: null,
      inviteCode,
      inviteLink: `https://cars.example.com/app/activate?code=${inviteCode}`,
      mailed: false,
    });
    for (const table of ['accessCodes', 'mails', 'events']) {
      const rows = await market.context.db.selectFrom(table).selectAll().execute();
      assert.ok(!JSON.stringify(rows).includes(inviteCode), table);
    }
    assert.equal((await tryLogin(market, email)).status, 401);
    assert.equal((await tryCode(market, inviteCode, 'short')).body.code, 'invalid');
    assert.deepEqual(
      statusesOf(await times(3, () => tryCode(market, inviteCode))),
      [200, 400, 400],
    );
    assert.equal((await market.signIn(email)).me.dealership.id, owner.dealership.id);
  });

  it('voids a code after 7 days, on a resend, a second invitation or removal', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const first = await owner.post(TEAM, { email });
    const resent = await owner.post(`${TEAM}/${first.id}/resend`);
    await assertDead(market, first);
    const repeated = await owner.post(TEAM, { email, displayName: 'Kim' });
    assert.deepEqual([repeated.id, repeated.displayName], [first.id, 'Kim']);
    await assertDead(market, resent);
    await owner.delete(`${TEAM}/${first.id}`);
    await assertDead(market, repeated);
    await owner.refused('wrong_status', 'post', `${TEAM}/${first.id}/resend`);

    const [early, late] = await times(2, (_, index) => owner.post(TEAM, { email: index + email }));
    market.clock.advance(7 * DAY - 1);
    await market.activate(early.inviteCode);
    market.clock.advance(1);
    await assertDead(market, late);
  });

  it('never changes an existing account, also when activations race', async () => {
    const market = await start();
    const owners = await times(4, () => market.addDealer());
    await owners[0].refused('email_in_use', 'post', TEAM, { email: owners[1].email });
    const invitations = await Promise.all(owners.map((owner) => owner.post(TEAM, { email })));
    const replies = await Promise.all(
      invitations.map(({ inviteCode }, index) => tryCode(market, inviteCode, `password ${index}`)),
    );
    assert.deepEqual(statusesOf(replies), [200, 409, 409, 409]);
    for (const [index, { status }] of replies.entries()) {
      const { body } = await tryLogin(market, email, `password ${index}`);
      assert.equal(body.me?.id, status === 200 ? invitations[index].id : undefined);
    }
  });

  it('ends access on removal, and makes a new member of someone invited again', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const manager = await market.addManager(owner);
    await owner.delete(`${TEAM}/${manager.me.id}`);
    await manager.refused('signed_out', 'get', '/listings?tab=new');
    assert.equal((await tryLogin(market, manager.email)).status, 401);

    const again = await owner.post(TEAM, { email: manager.email });
    await market.activate(again.inviteCode);
    await manager.refused('signed_out', 'get', '/me');
    assert.deepEqual(
      (await owner.get(TEAM)).items.map(({ id, status }) => [id, status]),
      [
        [owner.me.id, 'active'],
        [again.id, 'active'],
        [manager.me.id, 'removed'],
      ],
    );
    const events = await market.context.db
      .selectFrom('events')
      .selectAll()
      .where('actorId', '=', owner.me.id)
      .orderBy('id')
      .execute();
    assert.deepEqual(
      events.map(({ kind }) => kind),
      ['member_joined', 'member_invited', 'member_removed', 'member_invited'],
    );
  });

  it('voids the links that a removed owner was shown', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const invitation = await owner.post(TEAM, { email });
    await market.staff.delete(`/staff/members/${owner.me.id}`);
    await assertDead(market, invitation);
  });

  it('keeps an owner from removing themselves or reaching outside their dealership', async () => {
    const market = await start();
    const [owner, rival] = [await market.addDealer(), await market.addDealer()];
    await owner.refused('forbidden', 'delete', `${TEAM}/${owner.me.id}`);
    const pending = await rival.post(TEAM, { email });
    for (const id of [pending.id, rival.me.id, market.staff.me.id, crypto.randomUUID(), 'x']) {
      await owner.refused('not_found', 'delete', `${TEAM}/${id}`);
      await owner.refused('not_found', 'post', `${TEAM}/${id}/resend`);
    }
  });

  it('pages a large team', async () => {
    const market = await start();
    const owner = await market.addDealer();
    await times(34, (_, index) => owner.post(TEAM, { email: index + email }));
    const first = await owner.get(TEAM);
    const second = await owner.get(`${TEAM}?cursor=${first.nextCursor}`);
    assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 35);
    assert.deepEqual([first.items.length, second.nextCursor], [30, null]);
  });

  it('invites another owner, who cannot join while the dealership is inactive', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const path = `/staff/dealerships/${owner.dealership.id}`;
    const { inviteCode } = await market.staff.post(`${path}/owners`, { email });
    await owner.refused('email_in_use', 'post', TEAM, { email });
    await market.staff.put(`${path}/status`, { status: 'suspended' });
    assert.equal((await tryCode(market, inviteCode)).body.code, 'dealership_inactive');
    await market.staff.put(`${path}/status`, { status: 'active' });
    assert.equal((await market.activate(inviteCode)).me.role, 'owner');
    await market.staff.put(`${path}/status`, { status: 'closed' });
    await market.staff.refused('wrong_status', 'post', `${path}/owners`, { email: `x${email}` });
  });

  it('keeps the last admin, also when two remove each other at once', async () => {
    const market = await start();
    let admin = market.staff;
    await admin.post('/staff/members', { email, isAdmin: true });
    await admin.refused('wrong_status', 'delete', `/staff/members/${admin.me.id}`);
    for (let round = 0; round < 10; round++) {
      const invited = await admin.post('/staff/members', { email: round + email, isAdmin: true });
      const pair = [admin, await market.activate(invited.inviteCode)];
      const replies = await Promise.all(
        pair.map((one, index) => one.request('delete', `/staff/members/${pair[1 - index].me.id}`)),
      );
      assert.deepEqual(statusesOf(replies), [200, 401]);
      admin = pair[replies.findIndex(({ status }) => status === 200)];
    }
    const { items } = await admin.get('/staff/members');
    assert.equal(items.filter(({ status }) => status === 'active').length, 1);
  });

  it('issues a reset link that lasts an hour and ends every session', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const issue = () => market.staff.post(`/staff/members/${owner.me.id}/reset-link`);
    const expired = await issue();
    market.clock.advance(HOUR);
    await assertDead(market, expired);
    const reset = await issue();
    await owner.get('/me');
    assert.equal((await tryCode(market, reset.inviteCode, NEW_PASSWORD)).body.me.id, owner.me.id);
    await owner.refused('signed_out', 'get', '/me');
    await assertDead(market, reset);
    await market.signIn(owner.email, NEW_PASSWORD);
  });
});
