// An operator onboards and manages dealerships and staff in Chromium, with no terminal.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFirstAdminLink } from '../server/src/services/accounts/firstAdmin.js';
import { startMailServer } from '../server/test/support/mailServer.js';
import { PASSWORD } from '../server/test/support/market.js';
import { eventually } from '../server/test/support/waiting.js';
import { acceptLink, takeLink } from './support/accounts.js';
import { DESK, assertAccessible, describeInBrowser, press, shown } from './support/browser.js';

const pathOf = (link) => link.split('/app/')[1];

describeInBrowser('administration', ({ start, open }) => {
  test('the first admin creates a dealership, whose owner joins and edits the profile', async () => {
    const server = await start({ withoutStaff: true });
    const setupPath = pathOf(await createFirstAdminLink(server.context));

    const admin = await open(server, { path: setupPath, viewport: DESK });
    await admin.getByLabel('Your name').fill('Alex Sample');
    await admin.getByLabel('Email').filter({ visible: true }).fill('alex@example.com');
    await admin.getByLabel('New password').fill(PASSWORD);
    await assertAccessible(admin);
    await press(admin, 'Create admin');
    await press(admin, 'Dealerships', 'tab');
    await press(admin, 'Add the first dealership');
    await admin.getByLabel('Dealership name').fill('Sample Motors');
    await admin.getByLabel('Licence number').fill('LMCT 1001');
    await admin.getByLabel('Owner’s email').fill('Owner@Example.com');
    await press(admin, 'VIC', 'checkbox');
    await press(admin, 'Create dealership');
    await shown(admin, 'Choose at least one body type').waitFor();
    await assertAccessible(admin);
    await press(admin, 'Sedan', 'checkbox');
    await press(admin, 'Create dealership');
    const link = await takeLink(admin);
    await shown(admin, 'Pending').waitFor();
    await assertAccessible(admin);
    await press(admin, 'Back');
    await shown(admin, 'LMCT 1001').waitFor();
    await assertAccessible(admin);

    const owner = await open(server, { path: pathOf(link) });
    await acceptLink(owner);
    await press(owner, 'Settings');
    await press(owner, /^Buying profile/);
    await press(owner, 'VIC', 'checkbox');
    await press(owner, 'Save');
    await shown(owner, 'Choose at least one state').waitFor();
    await press(owner, 'NSW', 'checkbox');
    await owner.getByLabel('A make that is not listed').fill('vw');
    await press(owner, 'Add make');
    await owner.getByLabel('A make that is not listed').fill('Bolwell');
    await assertAccessible(owner);
    await press(owner, 'Back');
    await press(owner, 'Keep editing');
    await press(owner, 'Save');
    await shown(owner, 'Buying profile saved').waitFor();

    await admin.getByRole('button', { name: /NSW.*Sedan.*Volkswagen, Bolwell/ }).waitFor();
    const latecomer = await open(server, { path: pathOf(link) });
    await shown(latecomer, 'This link has expired or was already used').waitFor();
    assert.equal(await latecomer.getByLabel('New password').count(), 0);
  });

  test('an admin corrects, suspends, reinstates and closes a dealership', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    await server.addDealer({ name: 'Other Sample Cars' });
    const [won, quoted] = [await server.publish({ model: 'Corolla' }), await server.publish()];
    await server.quote(dealer, won, 18_000);
    await server.accept(won, 1);
    await server.quote(dealer, quoted, 17_000);
    const page = await open(server, { as: server.staff, path: 'staff/dealerships' });

    await press(page, /Sample Motors/);
    await press(page, 'Edit details');
    await page.getByLabel('Dealership name').fill('Renamed Sample Motors');
    await press(page, 'Save');
    await press(page, 'Suspend dealership');
    await shown(
      page,
      /1 open quote will be withdrawn.*1 unfinished deal will be flagged/,
    ).waitFor();
    await assertAccessible(page);
    await press(page, 'Suspend');
    await shown(page, 'These sellers may still be waiting').waitFor();
    await shown(page, '2019 Toyota Corolla').waitFor();
    await press(page, 'Reinstate dealership');
    await press(page, 'Reinstate');
    await page.getByRole('button', { name: 'Suspend dealership' }).waitFor();
    await press(page, 'Close dealership');
    await press(page, 'Close for good');
    await shown(page, 'Closed for good').waitFor();
    assert.equal(await page.getByRole('button', { name: /^(Reset link|Invite)/ }).count(), 0);

    await press(page, 'Back');
    await press(page, 'Closed', 'radio');
    await shown(page, 'Other Sample Cars').waitFor({ state: 'hidden' });
    await page.getByRole('button', { name: /Renamed Sample Motors\s*Closed/ }).waitFor();
    await page.getByPlaceholder('Search name or licence').fill('other');
    await shown(page, 'No dealerships match').waitFor();
  });

  test('an admin invites an owner and staff, and issues a reset link; staff cannot', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const path = `staff/dealership/${dealer.dealership.id}`;
    const admin = await open(server, { as: server.staff, path, viewport: DESK });

    await press(admin, 'Invite another owner');
    await admin.getByLabel('Email').fill(dealer.email);
    await press(admin, 'Send invitation');
    await shown(admin, /already/).waitFor();
    await admin.getByLabel('Email').fill('partner@example.com');
    await press(admin, 'Send invitation');
    const firstLink = await takeLink(admin);
    await press(admin, /^Resend/);
    assert.notEqual(await takeLink(admin), firstLink);

    await press(admin, /^Reset link/);
    await acceptLink(await open(server, { path: pathOf(await takeLink(admin)) }), 'a new password');
    await server.signIn(dealer.email, 'a new password');

    await press(admin, 'Staff', 'tab');
    await press(admin, 'Invite staff');
    await admin.getByLabel('Email').fill('clerk@example.com');
    await assertAccessible(admin);
    await press(admin, 'Send invitation');
    const clerk = await open(server, { path: pathOf(await takeLink(admin)) });
    await acceptLink(clerk);
    await clerk.goto(`${server.url}/app/${path}`);
    await clerk.getByRole('button', { name: 'Suspend dealership' }).waitFor();
    assert.equal(await clerk.getByRole('button', { name: /Edit|Invite|Remove|Reset/ }).count(), 0);
  });

  test('staff are warned while the mail server refuses mail', async (t) => {
    const mailbox = Object.assign(await startMailServer(t), { refusal: 451 });
    const server = await start({ env: { SMTP_URL: mailbox.url } });
    await server.staff.post('/staff/members', { email: 'kim@example.com' });
    await eventually(() => assert.ok(mailbox.tries > 1));
    await shown(await open(server, { as: server.staff }), 'Mail is waiting to go out').waitFor();
  });

  test('an admin erases a seller, once their car is no longer live', async () => {
    const server = await start();
    const listing = await server.publish({ seller: { phone: '0491 570 156' } });
    const page = await open(server, { as: server.staff, path: 'staff/accounts' });

    await page.getByLabel('Seller’s phone').fill('0491 570 156');
    await assertAccessible(page);
    await press(page, 'Erase seller');
    await shown(page, 'Sam Sample cannot be erased yet').waitFor();
    await shown(page, 'The 2019 Toyota Camry is open').waitFor();
    await press(page, 'Done');
    await server.staff.post(`/staff/listings/${listing.id}/withdraw`);
    await press(page, 'Erase seller');
    await shown(page, 'Erase Sam Sample?').waitFor();
    await assertAccessible(page);
    await press(page, 'Erase');
    await shown(page, 'The seller was erased').waitFor();
    assert.equal((await server.staff.get(`/staff/listings/${listing.id}`)).seller, null);
  });
});
