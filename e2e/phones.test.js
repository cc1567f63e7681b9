// Getting onto a phone and being reached there: installing, texts, deletion and an outdated tab.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeInText, createRecordingGateway } from '../server/test/support/recordingGateway.js';
import { until } from '../server/test/support/waiting.js';
import {
  SMALL_PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
  signIn,
} from './support/browser.js';

const MOBILE = '+61491578957';
const OFFER = 'Get alerts while the app is closed';

describeInBrowser('phones', ({ start, open }) => {
  test('Chromium finds the web app fit to install, with icons that load', async () => {
    const page = await open(await start(), { path: 'settings/password' });
    const devtools = await page.context().newCDPSession(page);
    const { url, errors, data } = await devtools.send('Page.getAppManifest');
    const { display, icons } = JSON.parse(data);
    assert.deepEqual([errors, display], [[], 'standalone']);

    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    // A test's browser context is always a private one.
    assert.deepEqual(
      installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
      [],
    );
    for (const { src } of icons) {
      assert.equal((await fetch(new URL(src, url))).headers.get('content-type'), 'image/png');
    }
  });

  test("where a page may not show notifications, as in a phone's browser, its worker does", async () => {
    const server = await start();
    const page = await open(server, {
      as: await server.addDealer(),
      permissions: ['notifications'],
    });
    await page.evaluate(`
      window.Notification = class extends Notification {
        constructor() { throw new TypeError('Illegal constructor'); }
      };
      ServiceWorkerRegistration.prototype.showNotification = async (title, { data }) => {
        window.shownByWorker = { title, data };
      };
      navigator.serviceWorker.ready`);
    await shown(page, 'No new cars').waitFor();
    const listing = await server.publish();
    await page.waitForFunction(() => window.shownByWorker?.title === 'New: 2019 Toyota Camry');

    const [worker] = page.context().serviceWorkers();
    const tapped = JSON.stringify(await page.evaluate('shownByWorker'));
    // Only a real tap may focus a window.
    await worker.evaluate(`passTapOn(${tapped}).catch(() => {})`);
    await shown(page, listing.vin).waitFor();
  });

  test('a new dealer is offered texts once, confirms a mobile, and later turns them off', async () => {
    const sms = createRecordingGateway();
    const server = await start({ sms, env: { SMS_QUIET_HOURS: '21-8' } });
    const dealer = await server.addDealer();
    const page = await open(server, {
      as: dealer,
      viewport: SMALL_PHONE,
      permissions: ['notifications'],
    });
    await shown(page, OFFER).waitFor();
    await press(page, 'Set up');
    await press(page, /^Texts Off/);
    await page.getByLabel('Your mobile').fill('03 5550 1234');
    await press(page, 'Text me a code');
    await shown(page, 'Enter an Australian mobile').waitFor();
    await page.getByLabel('Your mobile').fill('0491 578 957');
    await press(page, 'Text me a code');
    const code = codeInText(await until(() => sms.takeFor(MOBILE)[0], 'the code'));

    await press(page, 'Send again');
    const refusal = await shown(page, 'No more codes').boundingBox();
    const submit = await page.getByRole('button', { name: 'Turn on texts' }).boundingBox();
    assert.ok(
      refusal.y + refusal.height <= submit.y,
      'the refusal is not hidden behind the footer',
    );

    // A phone may reload the page while its owner reads the text.
    await page.reload();
    await press(page, /^Texts Off/);
    await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '000001' : '000000');
    await press(page, 'Turn on texts');
    await shown(page, 'not the code').waitFor();
    await assertAccessible(page);
    await page.getByLabel('Code', { exact: true }).fill(code);
    await press(page, 'Turn on texts');
    await shown(page, 'On: outcomes and new cars, to 0491 578 957').waitFor();

    await press(page, /^Texts On/);
    await press(page, 'Outcomes only', 'radio');
    await press(page, 'Save');
    await press(page, /^Texts On: outcomes only/);
    await press(page, 'Turn off');
    await shown(page, 'Off. Add your mobile').waitFor();
    assert.equal((await dealer.get('/me/texts')).phone, null);

    await press(page, 'Done');
    await shown(page, 'No new cars').waitFor();
    await press(page, 'Settings');
    await press(page, 'Sign out');
    await signIn(page, dealer.email);
    await shown(page, 'No new cars').waitFor();
    await press(page, 'Settings');
    await shown(page, 'Off. Add your mobile').waitFor();
    assert.equal(await page.getByText(OFFER).count(), 0);
  });

  test('a member reads the privacy policy and asks to be deleted, and an admin does it', async () => {
    const server = await start({ env: { PRIVACY_URL: 'https://example.com/privacy' } });
    const dealer = await server.addDealer();
    const page = await open(server, { as: dealer, path: 'settings' });
    await shown(page, 'not set up to send texts').waitFor();
    await page.evaluate('window.open = (url) => void (window.opened = url)');
    await press(page, 'Privacy policy');
    assert.equal(await page.evaluate('opened'), 'https://example.com/privacy');
    await press(page, 'Delete my account');
    await press(page, 'Ask to delete');
    await shown(page, 'Deletion requested').waitFor();
    await assertAccessible(page);

    const desk = await open(server, { as: server.staff });
    await press(desk, 'Staff', 'tab');
    await press(desk, new RegExp(dealer.email));
    await shown(desk, 'will have no owner').waitFor();
    await press(desk, 'Delete account');
    await shown(desk, 'Asked to be deleted').waitFor({ state: 'hidden' });
    await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  });

  test('a tab whose app is too old is told to reload, and stays signed in', async () => {
    const server = await start();
    const page = await open(server, { as: await server.addDealer() });
    await shown(page, 'No new cars').waitFor();
    await page.route('**/me/texts', (route) =>
      route.continue({ headers: { ...route.request().headers(), 'app-version': '0.9.0' } }),
    );
    await press(page, 'Settings');
    await shown(page, 'Update the app').waitFor();
    await page.unrouteAll();
    await press(page, 'Reload');
    await shown(page, 'While the app is closed').waitFor();
  });
});
