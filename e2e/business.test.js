// An admin imports dealerships, chases their owners and reads the records, beside colleagues.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createClient } from '../server/test/support/client.js';
import { codeIn } from '../server/test/support/mailServer.js';
import { eventually } from '../server/test/support/waiting.js';
import { DESK, assertAccessible, describeInBrowser, press, shown } from './support/browser.js';
import { loseNextReply } from './support/network.js';

const SAMPLE_FILE = `name,licence,phone,owner name,owner email,states,body types,makes
Bayside Sample Cars,LMCT 1,03 5550 1234,Zoë,zoe@example.com,"VIC, NSW",All,"VW, Merc"
Country Sample Utes,MD 2,,,utes@example.com,QLD,Ute,
Bayside Again,lmct1,,,again@example.com,VIC,Ute,
Harbour Sample Cars,MD 3,call reception,,harbour@example.com,WA,Van,
`;

async function chooseFile(page, button, text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'dealers.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function download(page, button) {
  const [saved] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await saved.path(), 'utf8');
}

describeInBrowser('running the business', ({ start, open }) => {
  test('an import is previewed, adds nothing twice, and its owners are invited again together', async () => {
    const server = await start();
    const page = await open(server, {
      as: server.staff,
      path: 'staff/dealerships',
      viewport: DESK,
    });
    await press(page, 'Import');
    await chooseFile(page, 'Choose a file', 'just some words');
    await shown(page, 'No row has the headings').waitFor();
    await chooseFile(page, 'Choose another file', SAMPLE_FILE);
    await shown(page, 'Duplicate: line 2 has the same licence').waitFor();
    await shown(page, 'Enter one phone number').waitFor();
    await assertAccessible(page);
    assert.deepEqual((await server.staff.get('/staff/dealerships')).items, []);
    await press(page, 'Import 2 dealerships');
    assert.match(
      await download(page, 'Save the links'),
      /Bayside Sample Cars,zoe@example.com,http/,
    );
    await chooseFile(page, 'Choose another file', SAMPLE_FILE);
    await shown(page, 'This file has nothing new to import').waitFor();

    await press(page, 'Back');
    await press(page, 'Never signed in', 'radio');
    await press(page, 'Resend all');
    await shown(page, 'Resend 2 invitations?').waitFor();
    await press(page, 'Resend');
    const links = await download(page, 'Save the links');
    await press(page, 'Done');
    await server.activate(codeIn(links));
    await shown(page, 'Bayside Sample Cars').waitFor({ state: 'hidden' });
    await shown(page, '1 invited owner has never signed in').waitFor();
    await assertAccessible(page);
  });

  test('a lost reply to Create dealership makes one dealership, and says so', async () => {
    const server = await start();
    const page = await open(server, { as: server.staff, path: 'staff/dealership' });
    await page.getByLabel('Dealership name').fill('Sample Motors');
    await page.getByLabel('Licence number').fill('LMCT 1001');
    await page.getByLabel('Owner’s email').fill('owner@example.com');
    for (const choice of ['VIC', 'Ute']) await press(page, choice, 'checkbox');
    await loseNextReply(page, '**/staff/dealerships');
    await press(page, 'Create dealership');
    await shown(page, 'Saved, but the link for owner@example.com did not reach').waitFor();
    await press(page, 'Done');
    await shown(page, 'LMCT 1001').waitFor();
    assert.equal((await server.staff.get('/staff/dealerships')).items.length, 1);
  });

  test("lists follow a colleague's suspension and an invitee's joining", async () => {
    const server = await start();
    const [dealer, other] = [await server.addDealer(), await server.addDealer()];
    const { inviteCode } = await dealer.post('/dealership/members', { email: 'kim@example.com' });
    const admin = await open(server, { as: server.staff, path: 'staff/dealerships' });
    const owner = await open(server, { as: dealer, path: 'settings/team' });
    await shown(admin, other.dealership.name).waitFor();
    await shown(owner, 'Pending').waitFor();

    await server.activate(inviteCode);
    await shown(owner, 'Pending').waitFor({ state: 'hidden' });
    await server.staff.put(`/staff/dealerships/${other.dealership.id}/status`, {
      status: 'suspended',
    });
    await admin.getByRole('button', { name: /Sample Motors 2\s*Suspended/ }).waitFor();
  });

  test('two owners edit the buying profile at once, and neither change is lost', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const page = await open(server, { as: dealer });
    // Without the stream, only the refusal tells this owner of the other's change.
    await page.route('**/me/notifications?*', (route) => route.abort());
    await page.goto(`${server.url}/app/settings/buying-profile`);
    const all = page
      .getByRole('group', { name: 'Body types' })
      .getByRole('checkbox', { name: 'All' });
    await all.click();
    await press(page, 'Bus', 'checkbox');
    await dealer.put('/dealership/profile', { states: ['NSW'], bodyTypes: ['Sedan'] });
    await press(page, 'Save');
    await shown(page, 'another owner added NSW and removed VIC').waitFor();
    await assertAccessible(page);
    await press(page, 'Save');
    await shown(page, 'Buying profile saved').waitFor();
    const { states, bodyTypes } = await dealer.get('/dealership/profile');
    assert.deepEqual([states, bodyTypes.length, bodyTypes.includes('Bus')], [['NSW'], 11, false]);
  });

  test('signing out offline drops the token and the toast at once, and ends the session later', async () => {
    const server = await start();
    const page = await open(server, { as: await server.addDealer(), path: 'settings' });
    await press(page, /^Buying profile/);
    const signedIn = createClient(server, await page.evaluate('localStorage.sessionToken'));
    await press(page, 'Save');
    await shown(page, 'Buying profile saved').waitFor();
    await page.route('**/auth/*', (route) => route.abort());
    await press(page, 'Back');
    await press(page, 'Sign out');
    await page.getByLabel('Password', { exact: true }).waitFor();
    assert.equal(await page.getByText('Buying profile saved').count(), 0);
    assert.ok(!(await page.evaluate('JSON.stringify(localStorage)')).includes(signedIn.token));
    await page.reload();
    await signedIn.get('/me');

    await page.unroute('**/auth/*');
    await eventually(() => signedIn.refused('signed_out', 'get', '/me'));
  });

  test("the report counts a range's cars, and saves the month's deals", async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const sold = await server.publish();
    await server.publish({ state: 'WA' });
    await server.quote(dealer, sold, 18_000);
    await server.accept(sold, 1);
    const page = await open(server, { as: server.staff });
    const bar = (words) => page.getByRole('listitem').filter({ hasText: words }).waitFor();
    await press(page, 'Report', 'tab');
    await bar('Published2');
    await page.getByRole('row', { name: 'WA 1 0 None' }).waitFor();
    await assertAccessible(page);
    assert.match(await download(page, 'Save deals as CSV'), /Sample Motors 1.*18000/);

    await press(page, 'Other days', 'radio');
    await page.getByLabel('Last day').fill('31/1/2020');
    await press(page, 'Show');
    await shown(page, 'The last day comes before the first').waitFor();
    await page.getByLabel('First day').fill('1 Jan 2020');
    await press(page, 'Show');
    await bar('Published0');
  });

  test("removing a dealership's only owner says what it leaves, and is in the audit trail", async () => {
    const server = await start();
    const dealer = await server.addDealer({ ownerName: 'Olive Sample' });
    await dealer.post('/dealership/members', { email: 'kim@example.com' });
    const path = `staff/dealership/${dealer.dealership.id}`;
    const page = await open(server, { as: server.staff, path });
    await press(page, 'Remove: Olive Sample');
    await shown(page, 'This leaves the dealership with no owner').waitFor();
    await shown(page, /For kim@example.com/).waitFor();
    await assertAccessible(page);
    await press(page, 'Remove');
    await shown(page, 'Invitation cancelled').waitFor();
    await press(page, 'Audit trail');
    await shown(page, 'admin removed Olive Sample').waitFor();
    await shown(page, 'Olive Sample invited kim as manager').waitFor();
    await assertAccessible(page);
  });
});
