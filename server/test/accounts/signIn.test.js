// Signing in and out, limits on guessing, and the member's own account.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { ADMIN_EMAIL, PASSWORD } from '../support/market.js';
import { NEW_PASSWORD, statusesOf, times, tryCode, tryLogin, watchedWorkers } from './support.js';

const countOf = (replies, status) => statusesOf(replies).filter((each) => each === status).length;

describeOnBothDatabases('signing in', ({ start }) => {
  it('takes the email in any case, and signs out one device at a time', async () => {
    const market = await start();
    const other = await market.signIn(`  ${ADMIN_EMAIL.toUpperCase()} `);
    await other.post('/auth/logout');
    await other.refused('signed_out', 'get', '/me');
    assert.equal((await market.staff.get('/me')).isAdmin, true);
  });

  it('answers an unknown email as it does a wrong password, for the same work', async () => {
    const workers = watchedWorkers();
    const market = await start({ workers });
    const outcomes = [];
    for (const email of [ADMIN_EMAIL, 'nobody@example.com', 'not an email\0']) {
      workers.runs = 0;
      const { status, body } = await tryLogin(market, email, 'wrong password');
      outcomes.push([status, body, workers.runs]);
    }
    const refusal = { code: 'wrong_credentials', message: 'Wrong email or password' };
    assert.deepEqual(outcomes, Array(3).fill([401, refusal, 1]));
  });

  it('says that a dealership is inactive only after the right password', async () => {
    const market = await start();
    const { email, dealership } = await market.addDealer();
    await market.staff.put(`/staff/dealerships/${dealership.id}/status`, { status: 'suspended' });
    assert.equal((await tryLogin(market, email, 'wrong password')).status, 401);
    assert.equal((await tryLogin(market, email)).body.message, 'Dealership account inactive');
  });

  it('never signs in by the first 72 bytes of a longer password', async () => {
    const market = await start();
    const password = 'é'.repeat(36);
    const change = { currentPassword: PASSWORD, password: `${password}x` };
    await market.staff.refused('invalid', 'post', '/me/password', change);
    await market.staff.post('/me/password', { ...change, password });
    assert.equal((await tryLogin(market, ADMIN_EMAIL, `${password}x`)).status, 401);
    assert.equal((await tryLogin(market, ADMIN_EMAIL, password)).status, 200);
  });

  it('checks 10 wrong passwords in 15 minutes, also in parallel and over a restart', async () => {
    const market = await start();
    const owner = await market.addDealer();
    for (const email of [ADMIN_EMAIL, 'nobody@example.com']) {
      const replies = await times(25, () => tryLogin(market, email, 'wrong password'));
      assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [10, 15]);
    }
    await market.pause();
    await market.resume();
    await market.signIn(owner.email);
    market.clock.advance(15 * MINUTE - 1);
    assert.equal((await tryLogin(market, ADMIN_EMAIL)).status, 429);
    market.clock.advance(1);
    await market.signIn(ADMIN_EMAIL);
  });

  it('counts an IPv6 network as one address, and IPv4 addresses apart', async () => {
    const { nobody } = await start({ env: { TRUST_PROXY: '1' } });
    const guess = { email: ADMIN_EMAIL, password: 'wrong password' };
    const from = (address) =>
      nobody.request('post', '/auth/login', guess, { 'x-forwarded-for': address });
    assert.equal(countOf(await times(12, (_, index) => from(`2001:db8::${index}:1`)), 429), 2);
    assert.equal((await from('2001:db8:0:1::1')).status, 401);
    assert.equal(countOf(await times(12, (_, index) => from(`::ffff:192.0.2.${index}`)), 429), 0);
  });

  it('does not count sign-ins that succeed', async () => {
    const market = await start();
    await times(9, () => tryLogin(market, ADMIN_EMAIL, 'wrong password'));
    assert.equal(countOf(await times(20, () => tryLogin(market, ADMIN_EMAIL)), 200), 20);
  });

  it('limits dead codes, and hashes no password for them', async () => {
    const workers = watchedWorkers();
    const market = await start({ workers });
    workers.runs = 0;
    const replies = await times(40, (_, index) => tryCode(market, `dead-${index}`));
    assert.deepEqual([countOf(replies, 400), countOf(replies, 429), workers.runs], [30, 10, 0]);
  });

  it('leaves no token to a sign-in that a password change or removal overtakes', async () => {
    const workers = watchedWorkers();
    const market = await start({ workers });
    const owner = await market.addDealer();
    const manager = await market.addManager(owner);
    const { inviteCode } = await market.staff.post(`/staff/members/${owner.me.id}/reset-link`);

    workers.afterCheck = () => owner.delete(`/dealership/members/${manager.me.id}`);
    assert.equal((await tryLogin(market, manager.email)).status, 401);
    workers.afterCheck = () => tryCode(market, inviteCode, NEW_PASSWORD);
    assert.equal((await tryLogin(market, owner.email)).status, 401);
    await market.signIn(owner.email, NEW_PASSWORD);
  });

  it('changes a password, which signs out other devices and voids reset links', async () => {
    const market = await start();
    const { staff } = market;
    const other = await market.signIn(ADMIN_EMAIL);
    const { inviteCode } = await staff.post(`/staff/members/${staff.me.id}/reset-link`);
    const wrong = { currentPassword: 'wrong password', password: NEW_PASSWORD };
    const { fields } = await staff.refused('invalid', 'post', '/me/password', wrong);
    assert.deepEqual(Object.keys(fields), ['currentPassword']);
    await other.get('/me');

    await staff.post('/me/password', { ...wrong, currentPassword: PASSWORD });
    await staff.get('/me');
    await other.refused('signed_out', 'get', '/me');
    assert.equal((await tryCode(market, inviteCode)).body.code, 'bad_code');
    assert.equal((await tryLogin(market, ADMIN_EMAIL)).status, 401);
    await market.signIn(ADMIN_EMAIL, NEW_PASSWORD);
  });

  it('lets a member change their name and toggle, and nothing else', async () => {
    const market = await start();
    const manager = await market.addManager(await market.addDealer());
    const changes = { displayName: '  Kim  Sample ', notificationsEnabled: false, role: 'owner' };
    assert.deepEqual(await manager.patch('/me', changes), {
      ...manager.me,
      displayName: 'Kim Sample',
      notificationsEnabled: false,
    });
    await manager.refused('invalid', 'patch', '/me', { displayName: ' ' });
    await manager.refused('invalid', 'patch', '/me', { notificationsEnabled: 'no' });
  });
});
