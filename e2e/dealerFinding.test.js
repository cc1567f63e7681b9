// Finding the right cars among many: the filter, the shortlist, condition, and going car by car.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  describeInBrowser,
  press,
  shown,
  SMALL_PHONE,
} from './support/browser.js';
import {
  badgeReads,
  button,
  cards,
  choose,
  openTab,
  publishMany,
  scrollTo,
  startQuote,
  storageHolds,
  submitAmount,
} from './support/dealer.js';

const carOnScreen = (page, model) =>
  page.getByRole('heading', { level: 1, name: new RegExp(` ${model}$`) }).waitFor();

async function isInView(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  return x >= 0 && x + width <= tabs.width && y >= 56 && y + height <= tabs.y;
}

describeInBrowser('Finding a car', ({ start, open }) => {
  async function scene(count, valuesOf, { filter, ...options } = {}) {
    const server = await start();
    const dealer = await server.addDealer({ bodyTypes: ['Sedan', 'Ute'] });
    if (filter) await dealer.put('/me/filter', filter);
    const listings = await publishMany(server, count, valuesOf);
    return { server, dealer, listings, page: await open(server, { as: dealer, ...options }) };
  }

  test('of 120 cars, the 30 that fit need no tap, and each is quoted or passed in turn', async () => {
    const MISFITS = [
      { year: 2009 },
      { odometerKm: 240_000 },
      { askingPrice: 65_000 },
      { bodyType: 'Ute' },
      { seller: { suburb: 'Mildura' } },
    ];
    const filter = { yearFrom: 2015, kmTo: 150_000, priceTo: 30_000, bodyTypes: ['Sedan'] };
    const { dealer, page } = await scene(120, (number) => number % 4 && MISFITS[number % 5], {
      filter: { ...filter, near: '3000', withinKm: 150 },
      viewport: SMALL_PHONE,
      permissions: ['notifications'],
    });
    await shown(page, 'Your filter hides 90 cars').waitFor();
    assert.ok(await isInView(page, cards(page).nth(3)), 'four cars fit on a small phone');
    for (const tool of [/^Sort/, /^Filter/, /^Pass the rest/]) {
      assert.ok(await isInView(page, page.getByRole('button', { name: tool })));
    }
    assert.match(await cards(page).first().innerText(), /\d\d km away/);

    await cards(page).first().click();
    for (let number = 116; number >= 0; number -= 4) {
      await carOnScreen(page, `Model${number}`);
      if (number % 40 === 20) {
        await press(page, 'Quote');
        await submitAmount(page, '18000');
        await press(page, 'Next car');
      } else await press(page, 'Pass');
    }
    await shown(page, 'No new cars fit your filter').waitFor();
    assert.equal((await dealer.get('/listings?tab=quoted')).items.length, 3);

    await press(page, 'Pass the rest');
    await shown(page, 'Passed on 90 cars').waitFor();
    await badgeReads(page, 0);
    await page.getByText('Passed on 2019').waitFor({ state: 'hidden' });
    await press(page, 'Undo');
    await shown(page, 'Your filter hides 90 cars').waitFor();
    await badgeReads(page, 90);
  });

  test('a filter is typed, refused by name, kept, and counts hidden cars as they come and go', async () => {
    const suburbs = ['Richmond', 'Mildura', 'Geelong'];
    const { server, page } = await scene(3, (number) => ({ seller: { suburb: suburbs[number] } }));
    await choose(page, 'Sort', 'Nearest');
    await page.getByLabel('Price up to').fill('$25k');
    await page.getByLabel('Your postcode').fill('9998');
    await press(page, 'Save filter');
    await shown(page, 'Postcode 9998 is not on the map').waitFor();
    await assertAccessible(page);
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await page.getByLabel('Your postcode').fill('3000');
    await press(page, 'Save filter');
    await cards(page).last().getByText('Mildura').waitFor();
    assert.match(await cards(page).first().innerText(), /Richmond/);

    await shown(page, 'Your filter hides no cars').waitFor();
    const dear = await server.publish({ model: 'Dear', askingPrice: 40_000 });
    await shown(page, 'Your filter hides 1 car').waitFor();
    await assertAccessible(page);
    await server.publish({ askingPrice: 40_000 });
    await page.reload();
    await shown(page, 'Your filter hides 2 cars').waitFor();
    await server.staff.post(`/staff/listings/${dear.id}/withdraw`);
    await shown(page, 'Your filter hides 1 car').waitFor();
    await press(page, 'Filter');
    await press(page, 'Clear filter');
    await cards(page, 'Camry').waitFor();
  });

  test('a new postcode changes the distances in My Quotes, set here or on another device', async () => {
    const { dealer, listings, page } = await scene(2, () => ({ seller: { suburb: 'Mildura' } }), {
      filter: { near: '3000' },
    });
    await dealer.put(`/listings/${listings[0].id}/quote`, { amount: 18_000 });
    async function quotedCarShowsItsDistance() {
      const { distanceKm } = await dealer.get(`/listings/${listings[0].id}`);
      await openTab(page, 'My Quotes');
      await cards(page, 'Model0')
        .filter({ hasText: ` ${distanceKm} km away` })
        .waitFor();
      return distanceKm;
    }
    const fromMelbourne = await quotedCarShowsItsDistance();

    await openTab(page, 'New');
    await press(page, 'Filter');
    await page.getByLabel('Your postcode').fill('3550');
    await press(page, 'Save filter');
    await page.getByLabel('Your postcode').waitFor({ state: 'hidden' });
    const fromBendigo = await quotedCarShowsItsDistance();

    await dealer.put('/me/filter', { near: '2000' });
    const fromSydney = await quotedCarShowsItsDistance();
    assert.ok(fromBendigo < fromMelbourne && fromMelbourne < fromSydney);
  });

  test('a written-off car says so on its card and on Quote entry, and an unknown is not clean', async () => {
    const searched = { ppsrResult: 'Write-off recorded', ppsrDate: '2024-05-02' };
    const { page } = await scene(3, (number) => [searched, { financeOwing: true }][number]);
    await cards(page, 'Model0').getByText('Write-off (PPSR)').waitFor();
    await cards(page, 'Model1').getByText('Finance (seller says)').waitFor();
    await cards(page, 'Model2').getByText('PPSR not searched').waitFor();

    await startQuote(page, 'Model1');
    for (const tile of [
      'Write-offNot stated',
      'FinanceSeller says yes',
      'StolenPPSR not searched',
    ]) {
      await shown(page, tile).waitFor();
    }
  });

  test('a star and a note reach a colleague, whose shortlist leads from car to car', async () => {
    const { server, dealer, page } = await scene(3);
    const colleague = await open(server, {
      as: await server.addManager(dealer),
      path: 'shortlist',
    });
    await shown(colleague, 'No starred cars here').waitFor();
    await press(page, 'Star 2019 Toyota Model0');
    await cards(page, 'Model2').click();
    await press(page, 'Star');
    await press(page, 'Add a note');
    await page.getByLabel('Note', { exact: true }).fill('Up to 19k <b>');
    await press(page, 'Save note');

    await cards(colleague, 'Model0').waitFor();
    await cards(colleague, 'Up to 19k <b>').click();
    await press(colleague, 'Quote');
    await submitAmount(colleague, '18000');
    await press(colleague, 'Next car');
    await carOnScreen(colleague, 'Model0');
    await press(colleague, 'Back');
    await press(colleague, 'Quoted', 'radio');
    await cards(colleague, 'Model2').waitFor();
    await assertAccessible(colleague);
  });

  test('a double tap on Pass passes one car, in the list and on a listing', async () => {
    const { dealer, page } = await scene(5);
    await button(page, 'Pass on 2019 Toyota Model4').dblclick({ delay: 60 });
    await cards(page, 'Model3').click();
    await button(page, 'Pass').dblclick({ delay: 60 });
    await carOnScreen(page, 'Model2');
    await press(page, 'Back');
    await badgeReads(page, 2);

    const { items } = await dealer.get('/listings?tab=new&passed=true');
    assert.deepEqual(
      items.map(({ model }) => model),
      ['Model4', 'Model3'],
    );
  });

  test('sorted by price, "1 new car" leads to that car, also below the loaded rows', async () => {
    const { server, page } = await scene(34, (number) => ({ askingPrice: 10_000 + 100 * number }));
    await choose(page, 'Sort', 'Lowest price');
    await cards(page).first().getByText('Model0').waitFor();
    await page.getByRole('button', { name: 'Refresh', disabled: false }).click();
    await page.getByRole('button', { name: 'Refresh', disabled: false }).waitFor();
    await server.publish({ model: 'Arrival', askingPrice: 11_250 });
    await press(page, '1 new car');
    await cards(page, 'Arrival').waitFor();
    assert.ok(await isInView(page, cards(page, 'Arrival')));

    await server.publish({ model: 'Dearest', askingPrice: 90_000 });
    await press(page, '1 new car');
    await shown(page, '2019 Toyota Dearest', { exact: true }).waitFor();
  });

  test('offline after a restart, it says what the device does not have', async () => {
    const { server, page } = await scene(64, (number) =>
      number === 63 ? { model: 'LandCruiser' } : { transmission: 'Manual' },
    );
    await press(page, 'Pass on 2019 Toyota Model62');
    await scrollTo(page, /Model0/);
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await storageHolds(page, 'Model3\\');
    await server.pause();
    await page.reload();

    await page.getByRole('searchbox').fill('land cruiser');
    await shown(page, 'Offline: 1 car saved on this device').waitFor();
    await cards(page, 'LandCruiser').waitFor();
    await page.getByRole('searchbox').fill('model0');
    await shown(page, 'No car saved on this device matches').waitFor();
    await press(page, 'Passed cars');
    await shown(page, 'Passed cars are not available offline').waitFor();
    await server.resume();
    await cards(page, 'Model62').waitFor();
  });
});
