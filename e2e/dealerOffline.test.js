// What a dealer's browser keeps, shows and forgets when the server is out of reach.
import assert from 'node:assert/strict';
import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../server/src/config/settings.js';
import { assertAccessible, describeInBrowser, press, shown } from './support/browser.js';
import {
  amountField,
  badgeReads,
  button,
  cards,
  offlineBanner,
  openTab,
  storageHolds,
  stored,
} from './support/dealer.js';

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => url.replace(window.location.origin, ''));
  });

describeInBrowser('A dealer offline', ({ start, open }) => {
  async function scene(options) {
    const server = await start(options);
    const dealer = await server.addDealer();
    const listing = await server.publish({ conditionNotes: 'Hail on the bonnet' });
    const page = await open(server, { as: dealer });
    await storageHolds(page, 'Hail on the bonnet');
    return { server, dealer, listing, page };
  }

  test('acceptance check 10: cached cars show under the banner, and quoting is disabled', async () => {
    const { dealer, listing, page } = await scene();
    await page.context().setOffline(true);
    await offlineBanner(page).waitFor();
    await assertAccessible(page);
    await page.getByRole('searchbox').fill('toyota');
    await cards(page, 'Camry').click();
    await shown(page, 'Hail on the bonnet').waitFor();
    assert.ok(await button(page, 'Quote').isDisabled());

    const readCaughtUp = page.waitForResponse('**/read');
    await page.context().setOffline(false);
    await readCaughtUp;
    assert.equal((await dealer.get('/me')).badge, 0);

    await press(page, 'Quote');
    await amountField(page).fill('18000');
    await page.context().setOffline(true);
    await shown(page, 'You can submit once you are back online.').waitFor();
    assert.ok(await button(page, 'Submit quote').isDisabled());
    await amountField(page).press('Enter');

    const reloaded = page.waitForResponse('**/listings?tab=new');
    await page.context().setOffline(false);
    await reloaded;
    assert.equal(await amountField(page).inputValue(), '18,000');
    assert.equal((await dealer.get(`/listings/${listing.id}`)).myQuote, null);
  });

  test('a reload with the server down still opens the cars, their photos and detail', async () => {
    const { server, page } = await scene();
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await server.pause();
    await page.reload();

    await offlineBanner(page).waitFor();
    await badgeReads(page, 1);
    await cards(page, 'Camry').locator('img').first().waitFor();
    await cards(page, 'Camry').click();
    await shown(page, 'Hail on the bonnet').waitFor();

    await server.resume();
    await offlineBanner(page).waitFor({ state: 'hidden' });
    assert.ok(await button(page, 'Quote').isEnabled());
  });

  test('a seller whom the server took back is dropped, even beyond the first page', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    async function win(car) {
      const listing = await server.publish(car);
      await server.quote(dealer, listing, 18_000);
      return server.accept(listing, 1);
    }
    const oldest = await win({ model: 'Aurion', seller: { name: 'Olga Oldest' } });
    for (let count = 0; count < 31; count++) await win();
    const page = await open(server, { as: dealer });
    await openTab(page, 'Deal Done');
    await cards(page).first().hover();
    while ((await cards(page, 'Aurion').count()) === 0) await page.mouse.wheel(0, 900);
    await storageHolds(page, 'Olga Oldest');

    await page.goto('about:blank');
    await server.staff.post(`/staff/listings/${oldest.id}/fall-through`, { reason: 'No show' });
    await page.goto(`${server.url}/app/new`);
    await storageHolds(page, 'Olga Oldest', false);
    assert.ok(!(await stored(page)).includes(oldest.seller.phone));
  });

  test('signing out leaves no photo in the browser', async () => {
    const { dealer, listing, page } = await scene();
    await cards(page, 'Camry').click();
    await page.getByAltText('Photo 2').first().waitFor({ state: 'attached' });
    const [{ url, cardUrl }] = (await dealer.get(`/listings/${listing.id}`)).photos;
    const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
    assert.ok((await cachedPaths(page)).includes(cardUrl));
    await press(page, 'Back');
    await press(page, 'Settings');
    await press(page, 'Sign out');
    await button(page, 'Sign in').waitFor();
    while (await page.evaluate("caches.has('photos')"));

    // The token is dead, so only the browser's own cache could still answer for it.
    const statusOf = (path) =>
      page.evaluate(
        async ([target, headers]) => (await fetch(target, { headers })).status,
        [path, { Authorization: `Bearer ${token}` }],
      );
    assert.deepEqual([await statusOf(url), await statusOf(cardUrl)], [401, 401]);
  });

  test('the kept page gives way to a new release, and no reply of the API is kept', async (t) => {
    const WEB_DIR = await mkdtemp(join(tmpdir(), 'release-'));
    t.after(() => rm(WEB_DIR, { recursive: true }));
    const filter = (file) => !/\.(br|gz)$/.test(file);
    await cp(readSettings({ WEB_DIR: process.env.WEB_DIR }).WEB_DIR, WEB_DIR, {
      recursive: true,
      filter,
    });
    const { server, page } = await scene({ env: { WEB_DIR } });
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');

    await appendFile(join(WEB_DIR, 'index.html'), '<meta name="next-release">');
    await page.reload();
    await cards(page).waitFor();
    await server.pause();
    await page.reload();
    await offlineBanner(page).waitFor();
    assert.equal(await page.locator('meta[name="next-release"]').count(), 1);
    const notPhotos = (await cachedPaths(page)).filter((path) => !path.includes('/photos/'));
    assert.deepEqual(notPhotos, ['/app/']);
    await server.resume();
  });

  test('a suspended dealership’s cache is wiped', async () => {
    const { server, dealer, page } = await scene();
    const status = 'suspended';
    await server.staff.put(`/staff/dealerships/${dealer.dealership.id}/status`, { status });
    await page.reload();

    await button(page, 'Sign in').waitFor();
    await storageHolds(page, 'Camry', false);
  });
});
