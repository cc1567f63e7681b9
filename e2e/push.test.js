// Notifications and the shared event stream, in Chromium.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { assertAccessible, describeInBrowser, press, shown, signIn } from './support/browser.js';

// A headless browser has no tray to read and never hides a tab, so the page gets handles on both.
const WATCH_TRAY_AND_VISIBILITY = `
  window.tray = [];
  window.Notification = class extends Notification {
    constructor(...given) { super(...given); tray.push(this); }
  };
  window.setVisibility = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };`;

const LONGER_THAN_A_BURST_MS = 1500;

// Only a server that could mail or text a notification asks for its receipt.
const WITH_MAIL = { mailer: { send: async () => {}, close() {} } };

const streamOpened = (page) => page.waitForResponse(/\/me\/notifications\?/);
const acknowledged = (page) => page.waitForResponse(/\/me\/notifications\/seen/);
const trayTitles = async (page, count) => {
  await page.waitForFunction((least) => window.tray.length >= least, count);
  return page.evaluate('tray.map(({ title }) => title)');
};

describeInBrowser('push', ({ start, open }) => {
  async function listenAs(server, person, options = { permissions: ['notifications'] }) {
    const page = await open(server, options);
    await page.context().addInitScript(WATCH_TRAY_AND_VISIBILITY);
    await page.reload();
    await Promise.all([streamOpened(page), signIn(page, person.email)]);
    return page;
  }

  test('acceptance check 1: a matching car appears in New with a push, whose tap opens it', async () => {
    const server = await start(WITH_MAIL);
    const page = await listenAs(server, await server.addDealer());

    const [listing] = await Promise.all([server.publish(), acknowledged(page)]);
    assert.deepEqual(await trayTitles(page, 1), ['New: 2019 Toyota Camry']);
    await shown(page, '2019 Toyota Camry', { exact: true }).waitFor();
    assert.match(await page.title(), /^\(1\) New/);

    await page.evaluate(`tray[0].dispatchEvent(new Event('click'))`);
    await shown(page, listing.vin).waitFor();
  });

  test('without permission New offers it, and a toast stands in', async () => {
    const server = await start();
    const page = await listenAs(server, await server.addDealer(), {});
    await page.getByRole('button', { name: 'Turn on' }).waitFor();

    const listing = await server.publish();
    await shown(page, 'New: 2019 Toyota Camry').waitFor();
    await assertAccessible(page);
    await press(page, 'Open');
    await shown(page, listing.vin).waitFor();

    await press(page, 'Back');
    await press(page, 'Dismiss');
    await page.reload();
    await shown(page, '2019 Toyota Camry').waitFor();
    assert.equal(await page.getByText('Notifications are off').count(), 0);
  });

  test('a hidden tab shows a notification but acknowledges it only once it is in front', async () => {
    const server = await start(WITH_MAIL);
    const page = await listenAs(server, await server.addDealer());
    const calls = [];
    page.on('request', (request) => calls.push(request.url()));

    await page.evaluate(`setVisibility('hidden')`);
    await server.publish();
    await trayTitles(page, 1);
    await delay(LONGER_THAN_A_BURST_MS);
    assert.deepEqual(
      calls.filter((url) => url.endsWith('/seen')),
      [],
    );
    await Promise.all([acknowledged(page), page.evaluate(`setVisibility('visible')`)]);
  });

  test('eight tabs share one stream, which passes on when its tab closes', async () => {
    const server = await start();
    const tabs = [await listenAs(server, await server.addDealer())];
    while (tabs.length < 8) {
      const tab = await tabs[0].context().newPage();
      await Promise.all([streamOpened(tab), tab.goto(`${server.url}/app/new`)]);
      tabs.push(tab);
    }

    await server.publish();
    for (const tab of tabs) await shown(tab, '2019 Toyota Camry').waitFor();
    await trayTitles(tabs.at(-1), 1);
    const counts = await Promise.all(tabs.map((tab) => tab.evaluate('tray.length')));
    assert.deepEqual(counts, [0, 0, 0, 0, 0, 0, 0, 1]);

    await tabs.pop().close({ runBeforeUnload: true });
    await server.publish({ model: 'Corolla' });
    for (const tab of tabs) await tab.waitForFunction(() => document.title.startsWith('(2)'));
  });

  test('a restarted server is found again, and staff are taken to a waiting choice', async () => {
    const server = await start();
    const listing = await server.publish();
    await server.quote(await server.addDealer(), listing, 18_000);
    const page = await listenAs(server, server.staff);

    await server.pause();
    await Promise.all([streamOpened(page), server.resume()]);
    await server.runJobs();
    await server.text(listing.seller.phone, '1');
    assert.deepEqual(await trayTitles(page, 1), ['A seller has chosen']);
    await page.evaluate(`tray[0].dispatchEvent(new Event('click'))`);
    await page.waitForURL(`**/staff/listing/${listing.id}`);
  });
});
