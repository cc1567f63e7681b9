// What a dealer's browser keeps, shows and forgets when the server is out of reach.
import assert from 'node:assert/strict';
import { test } from 'node:test';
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

describeInBrowser('A dealer offline', ({ start, open }) => {
  async function scene() {
    const server = await start();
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

    const reloaded = page.waitForResponse('**/listings?tab=quoted');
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

  test('a suspended dealership’s cache is wiped', async () => {
    const { server, dealer, page } = await scene();
    const status = 'suspended';
    await server.staff.put(`/staff/dealerships/${dealer.dealership.id}/status`, { status });
    await page.reload();

    await button(page, 'Sign in').waitFor();
    await storageHolds(page, 'Camry', false);
  });
});
