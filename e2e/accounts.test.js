// Members, invitations, settings and the loss of access, in Chromium.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../server/test/support/market.js';
import { acceptLink, takeLink } from './support/accounts.js';
import { assertAccessible, describeInBrowser, press, shown, signIn } from './support/browser.js';

const atSignIn = (page) => page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();

describeInBrowser('accounts', ({ start, open }) => {
  test('acceptance check 7: an invited manager can quote, without Buying profile or Team', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const listing = await server.publish();

    const owner = await open(server, {
      as: dealer,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await press(owner, 'Settings');
    await shown(owner, dealer.dealership.licenceNumber).waitFor();
    await assertAccessible(owner);
    await press(owner, /^Team/);
    await press(owner, 'Invite a manager');
    await owner.getByLabel('Email').fill(' Kim@Example.com ');
    await owner.getByLabel('Name (optional)').fill('Kim Sample');
    await press(owner, 'Send invitation');
    await press(owner, 'Copy link');
    await shown(owner, 'Copied', { exact: true }).waitFor();
    await assertAccessible(owner);
    const link = await takeLink(owner);
    assert.equal(await owner.evaluate('navigator.clipboard.readText()'), link);
    await shown(owner, 'Pending').waitFor();
    await assertAccessible(owner);

    const manager = await open(server);
    await press(manager, 'Use an invitation');
    await manager.getByLabel('Link or code').fill(` <${link}>.`);
    await manager.getByLabel('New password').fill(PASSWORD);
    await assertAccessible(manager);
    await press(manager, 'Set password');
    await shown(manager, '2019 Toyota Camry').click();
    await press(manager, 'Quote');
    await manager.getByLabel('Your quote').fill('18000');
    await press(manager, 'Submit quote');
    await manager.getByRole('button', { name: 'Raise quote' }).waitFor();
    const { myQuote } = await dealer.get(`/listings/${listing.id}`);
    assert.deepEqual([myQuote.amount, myQuote.revisions[0].memberName], [18_000, 'Kim Sample']);

    await manager.goto(`${server.url}/app/settings`);
    await shown(manager, 'Dealer licence number').waitFor();
    assert.equal(
      await manager
        .getByText(/Buying profile|Team/)
        .filter({ visible: true })
        .count(),
      0,
    );
    for (const path of ['team', 'buying-profile']) {
      await manager.goto(`${server.url}/app/settings/${path}`);
      await manager.getByRole('heading', { name: 'New', exact: true }).waitFor();
    }
  });

  test('removal signs the member out at once, and an owner cannot remove themselves', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const manager = await open(server, { as: await server.addManager(dealer, 'Kim Sample') });
    const owner = await open(server, { as: dealer, path: 'settings/team' });

    await shown(owner, 'Kim Sample').waitFor();
    assert.equal(await owner.getByRole('button', { name: /^Remove/ }).count(), 1);
    await press(owner, 'Remove: Kim Sample');
    await press(owner, 'Remove');
    await shown(owner, 'Removed', { exact: true }).waitFor();

    await atSignIn(manager);
    assert.doesNotMatch(await manager.evaluate('JSON.stringify(localStorage)'), /Kim|sessionToken/);
  });

  test('a suspended dealership is told that it is inactive, and whom to ask', async () => {
    const server = await start({ env: { OPERATOR_CONTACT: 'help@example.com' } });
    const dealer = await server.addDealer();
    const page = await open(server, { as: dealer });

    await server.staff.put(`/staff/dealerships/${dealer.dealership.id}/status`, {
      status: 'suspended',
    });
    await shown(page, 'Dealership account inactive').waitFor();
    await page.reload();
    await signIn(page, dealer.email);
    await shown(page, 'Dealership account inactive').waitFor();
    await shown(page, 'help@example.com').waitFor();
    await assertAccessible(page);
  });

  test('Settings saves the toggle, the name and a password that signs other devices out', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const otherDevice = await open(server, { as: dealer });
    const page = await open(server, { as: dealer, path: 'settings' });

    await Promise.all([
      page.waitForResponse((reply) => reply.request().method() === 'PATCH'),
      press(page, 'Notify me', 'switch'),
    ]);
    await press(page, 'Change name');
    await page.getByLabel('Name', { exact: true }).fill('Robin Sample');
    await press(page, 'Save');
    await shown(page, 'Robin Sample').waitFor();
    const { displayName, notificationsEnabled } = await dealer.get('/me');
    assert.deepEqual([displayName, notificationsEnabled], ['Robin Sample', false]);

    await press(page, 'Change password');
    await page.getByLabel('Current password').fill('not my password');
    await page.getByLabel('New password').fill('another password');
    await press(page, 'Save password');
    await page
      .getByLabel('Current password')
      .and(page.locator('[aria-invalid=true]'))
      .fill(PASSWORD);
    await assertAccessible(page);
    await press(page, 'Save password');
    await shown(page, 'Password changed').waitFor();
    await atSignIn(otherDevice);

    await press(page, 'Sign out');
    await signIn(page, dealer.email, 'another password');
    await shown(page, 'No new cars in your buying area').waitFor();
  });

  test('Forgot password gives a known and an unknown email the same answer', async () => {
    const server = await start({ mailer: { send: async () => {}, close() {} } });
    const dealer = await server.addDealer();

    for (const email of [dealer.email, 'nobody@example.com']) {
      const page = await open(server, { path: 'forgot' });
      await page.getByLabel('Email').filter({ visible: true }).fill(email);
      await press(page, 'Send reset link');
      await shown(page, `If ${email} has an account, a link is on its way`).waitFor();
      await assertAccessible(page);
    }
  });

  test('an invitation opened beside its inviter’s tab leaves both tabs with the new member', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const invited = { email: 'kim@example.com', displayName: 'Kim Sample' };
    const { inviteLink } = await dealer.post('/dealership/members', invited);
    const first = await open(server, { as: dealer, path: 'settings' });

    const second = await first.context().newPage();
    await second.goto(inviteLink);
    await shown(second, `This will sign ${dealer.email} out`).waitFor();
    await acceptLink(second);
    await shown(first, 'Kim Sample').waitFor();
    await second.goto(`${server.url}/app/settings`);
    await shown(second, 'Kim Sample').waitFor();
  });
});
