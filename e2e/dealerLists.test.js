// New, its badge and a listing's detail, as a dealer uses them in a browser.
import { HOUR, SECOND } from '@dealer-car-buying/rules/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  describeInBrowser,
  press,
  shown,
  SMALL_PHONE,
} from './support/browser.js';
import { badgeReads, button, cards, choose, openTab } from './support/dealer.js';

const NOTHING_NEW = 'No new cars in your buying area';

const weightOf = (page, title) =>
  cards(page, title)
    .getByText(title)
    .evaluate((node) => getComputedStyle(node).fontWeight);

describeInBrowser('The dealer’s lists', ({ start, open }) => {
  async function scene(cars = [], options = {}) {
    const server = await start();
    const dealer = await server.addDealer();
    const listings = [];
    for (const car of cars) listings.push(await server.publish(car));
    return { server, dealer, listings, page: await open(server, { as: dealer, ...options }) };
  }

  test('acceptance check 1: a matching car appears in New by itself', async () => {
    const { server, page } = await scene();
    await shown(page, NOTHING_NEW).waitFor();
    await server.publish();

    const card = await cards(page, '2019 Toyota Camry').innerText();
    for (const fact of [/85,000 km/, /VIC/, /\$21,000/, /(2d 0h|1d 23h) left/]) {
      assert.match(card, fact);
    }
    await cards(page).locator('img').first().waitFor();
    await assertAccessible(page);
  });

  test('acceptance check 2: a car from another state is absent from New', async () => {
    const server = await start();
    const dealer = await server.addDealer({ states: ['NSW'] });
    const elsewhere = await server.publish({ state: 'QLD', model: 'Aurion' });
    await server.publish({ state: 'NSW' });
    const page = await open(server, { as: dealer });

    await cards(page, 'Camry').waitFor();
    assert.equal(await cards(page).count(), 1);
    await page.goto(`${server.url}/app/listings/${elsewhere.id}`);
    await shown(page, 'This car is not available').waitFor();
  });

  test('acceptance check 8: the badge counts down to nothing as three cars are read', async () => {
    const models = ['Camry', 'Corolla', 'Aurion'];
    const { dealer, page } = await scene(models.map((model) => ({ model })));

    for (const [read, model] of models.entries()) {
      await badgeReads(page, 3 - read);
      assert.match(await page.title(), new RegExp(`^\\(${3 - read}\\)`));
      assert.equal(await weightOf(page, model), '700');
      const told = page.waitForResponse('**/read');
      await cards(page, model).click();
      await told;
      await press(page, 'Back');
      assert.equal(await weightOf(page, model), '400');
    }
    await badgeReads(page, 0);
    assert.equal((await dealer.get('/me')).badge, 0);
  });

  test('acceptance check 11: a fresh dealership sees three empty states', async () => {
    const { page } = await scene();
    const texts = {
      New: NOTHING_NEW,
      'My Quotes': 'You have not quoted yet',
      'Deal Done': 'No won deals yet',
    };
    for (const [tab, text] of Object.entries(texts)) {
      await openTab(page, tab);
      await shown(page, text).waitFor();
      await assertAccessible(page);
    }
  });

  test('search and sort reach past the first page, and arrivals move nothing', async () => {
    const oldest = { make: 'Mazda', model: 'Luce', registration: 'OLD001', askingPrice: 900 };
    const others = Array.from({ length: 32 }, (_, number) => ({ model: `Model${number}` }));
    const { server, page } = await scene([oldest, ...others]);

    await page.getByRole('searchbox').fill('old 001');
    await cards(page, 'Luce').waitFor();
    assert.equal(await cards(page).count(), 1);
    await page.getByRole('searchbox').fill('zeppelin');
    await press(page, 'Show all cars');
    await choose(page, 'Sort', 'Lowest price');
    await cards(page).first().getByText('Luce').waitFor();
    await choose(page, 'Sort', 'Newest');
    await cards(page).first().getByText('Model31').waitFor();

    await page.mouse.move(200, 400);
    while ((await cards(page, 'Luce').count()) === 0) await page.mouse.wheel(0, 600);
    const reading = cards(page, 'Luce');
    await reading.click();
    await press(page, 'Back');
    const place = await reading.boundingBox();
    assert.ok(place.y > 0 && place.y < 844, 'going back keeps the scroll position');

    await server.publish({ model: 'Arrival' });
    await button(page, '1 new car').waitFor();
    assert.deepEqual(await reading.boundingBox(), place);
    await press(page, '1 new car');
    await cards(page).first().getByText('Arrival').waitFor();

    const searchBox = await page.getByRole('searchbox').elementHandle();
    const waitForTop = (atTop) =>
      page.waitForFunction(
        ([box, wanted]) => box.getBoundingClientRect().top > 0 === wanted,
        [searchBox, atTop],
      );
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await waitForTop(false);
    await openTab(page, 'New');
    await waitForTop(true);
  });

  test('large text never breaks the total on offer over two lines', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    await server.quote(dealer, await server.publish(), 1_250_000);
    const page = await open(server, { as: dealer, path: 'quotes', viewport: SMALL_PHONE });
    const total = shown(page, '$1,250,000');
    await shown(page, 'Total on offer').waitFor();
    await total.evaluate(({ style }) => style.setProperty('font-size', '40px'));

    const { x, width, height } = await total.boundingBox();
    assert.ok(height < 60 && x + width < SMALL_PHONE.width);
  });

  test('a pass marks a car read, can be undone, and is this member’s alone', async () => {
    const { server, dealer, page } = await scene([{}]);
    const colleague = await server.addManager(dealer);

    await press(page, 'Pass on 2019 Toyota Camry');
    await shown(page, NOTHING_NEW).waitFor();
    await press(page, 'Undo');
    await badgeReads(page, 0);
    await press(page, 'Pass on 2019 Toyota Camry');
    await press(page, 'Passed cars');
    await cards(page, 'Camry').waitFor();
    await assertAccessible(page);
    assert.equal((await colleague.get('/listings?tab=new')).items[0].unread, true);

    await press(page, 'Restore 2019 Toyota Camry');
    await shown(page, 'No passed cars').waitFor();
    await press(page, 'Back');
    await cards(page, 'Camry').waitFor();
  });

  test('a car leaves New and the badge when it is withdrawn, quoted on, or closes', async () => {
    const cars = [{}, { model: 'Aurion' }, { model: 'Corolla' }];
    const { server, dealer, listings, page } = await scene(cars);
    await badgeReads(page, 3);

    await server.staff.post(`/staff/listings/${listings[1].id}/withdraw`);
    await cards(page, 'Aurion').waitFor({ state: 'hidden' });
    await server.quote(await server.addManager(dealer), listings[2], 18_000);
    await cards(page, 'Corolla').waitFor({ state: 'hidden' });
    await badgeReads(page, 1);

    server.clock.set(Date.parse(listings[0].publishedAt) + 48 * HOUR - 8 * SECOND);
    await press(page, 'Refresh');
    await cards(page, /\ds left/).waitFor();
    await page.context().setOffline(true);
    await shown(page, NOTHING_NEW).waitFor();
    await badgeReads(page, 0);
  });

  test('detail dates its PPSR result, copies the VIN, and pages and zooms photos', async () => {
    const car = { ppsrResult: 'Finance recorded', ppsrDate: '2024-05-02' };
    const permissions = ['clipboard-read', 'clipboard-write'];
    const { listings, page } = await scene([car], { permissions });
    await cards(page).click();
    await shown(page, 'PPSR: Finance recorded').waitFor();
    await shown(page, 'Searched on 02/05/2024').waitFor();

    await press(page, /^VIN/);
    await shown(page, 'VIN copied').waitFor();
    assert.equal(await page.evaluate('navigator.clipboard.readText()'), listings[0].vin);

    await page.getByRole('group', { name: 'Photos' }).hover();
    await page.mouse.wheel(390, 0);
    await shown(page, '2 of 3').waitFor();
    await press(page, 'Enlarge photos');
    const viewer = page.getByRole('dialog');
    await page.keyboard.press('ArrowRight');
    await viewer.getByText('3 of 3').waitFor();
    await viewer.getByRole('group', { name: 'Photos' }).dblclick();
    await button(page, 'Zoom out').waitFor();
    await assertAccessible(page);
    await page.keyboard.press('Escape');
    await viewer.waitFor({ state: 'hidden' });
  });
});
