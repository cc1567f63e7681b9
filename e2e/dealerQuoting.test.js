// Quoting, raising and winning, as a dealer does them in a browser.
import { HOUR } from '@dealer-car-buying/rules/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  describeInBrowser,
  DESK,
  press,
  shown,
  SMALL_PHONE,
} from './support/browser.js';
import {
  amountField,
  badgeReads,
  button,
  cards,
  offlineBanner,
  openTab,
  startQuote,
  submitAmount,
} from './support/dealer.js';
import { catchNextChange, stallNextRequest } from './support/network.js';

const AMOUNT_ERROR = 'Enter a whole-dollar amount from $500 to $2,000,000';

describeInBrowser('Quoting', ({ start, open }) => {
  async function scene(options) {
    const server = await start();
    const dealer = await server.addDealer({ ownerName: 'Olive Sample' });
    const listing = await server.publish();
    const page = await open(server, { as: dealer, ...options });
    const savedAmounts = async () =>
      (await dealer.get(`/listings/${listing.id}`)).myQuote?.revisions.map(({ amount }) => amount);
    return { server, dealer, listing, page, savedAmounts };
  }

  test('acceptance check 3: three taps and the digits move a car to My Quotes as Open', async () => {
    const { server, page, savedAmounts } = await scene();
    await server.publish({ model: 'Corolla' });
    await cards(page, 'Corolla').waitFor();

    await cards(page, 'Camry').click();
    await shown(page, '0 other quotes').waitFor();
    await assertAccessible(page);
    await press(page, 'Quote');
    await page.keyboard.type('18000');
    assert.equal(await amountField(page).inputValue(), '18,000');
    await shown(page, '$3,000 under asking').waitFor();
    await assertAccessible(page);
    await press(page, 'Submit quote');
    await button(page, 'Raise quote').waitFor();
    assert.deepEqual(await savedAmounts(), [18_000]);

    await press(page, 'Next car');
    await page.getByRole('heading', { level: 1, name: '2019 Toyota Corolla' }).waitFor();
    await page.goBack();
    await cards(page, 'Corolla').waitFor();
    assert.equal(await cards(page, 'Camry').count(), 0);

    await openTab(page, 'My Quotes');
    assert.match(await cards(page, 'Camry').innerText(), /\$18,000\s+Open/);
    await shown(page, /^\$18,000Total on offer/).waitFor();
    await assertAccessible(page);
  });

  test('acceptance check 4: a quote can only be raised, and each raise is recorded', async () => {
    const { server, dealer, listing, page, savedAmounts } = await scene({ path: 'quotes' });
    await server.quote(await server.addManager(dealer, 'Max Sample'), listing, 18_000);
    await startQuote(page, 'Camry');

    await submitAmount(page, '17500');
    await shown(page, 'You can only raise your quote').waitFor();
    assert.equal(await amountField(page).inputValue(), '17,500');

    await press(page, '+$500');
    await press(page, '+$500');
    assert.equal(await amountField(page).inputValue(), '19,000');
    await press(page, 'Submit raise');
    await shown(page, 'Raised by Olive Sample').waitFor();
    await shown(page, 'Quoted by Max Sample').waitFor();
    assert.deepEqual(await savedAmounts(), [18_000, 19_000]);
  });

  test('acceptance check 5: past its close, Quote is disabled and says why', async () => {
    const { server, listing, page } = await scene();
    await cards(page).waitFor();
    server.clock.advance(48 * HOUR);
    await page.goto(`${server.url}/app/listings/${listing.id}`);

    await shown(page, 'Quoting has closed').waitFor();
    assert.ok(await button(page, 'Quote').isDisabled());
    await assertAccessible(page);
  });

  test('a car opened from My Quotes leads with Raise quote, also once it has expired', async () => {
    const { server, dealer, listing, page } = await scene({ path: 'quotes' });
    await server.publish({ model: 'Corolla' });
    await server.quote(dealer, listing, 18_000);
    await badgeReads(page, 1);
    await cards(page, 'Camry').click();
    await button(page, 'Raise quote').waitFor();
    assert.equal(await button(page, 'Next car').count(), 0);

    server.clock.advance(48 * HOUR);
    await page.reload();
    await shown(page, 'Time ran out with no offer accepted.').waitFor();
    assert.ok(await button(page, 'Raise quote').isDisabled());
  });

  test('acceptance check 6: the winner gets the seller, and the loser nothing', async () => {
    const { server, dealer, listing, page } = await scene({ path: 'deals', viewport: DESK });
    const rival = await server.addDealer();
    await server.quote(dealer, listing, 18_000);
    await server.quote(rival, listing, 17_250);
    const rivalPage = await open(server, { as: rival, path: 'quotes' });
    await cards(rivalPage, '1 other quote').waitFor();
    await server.accept(listing, 1);

    await shown(page, 'Sam Sample').waitFor();
    const call = page.getByRole('link', { name: /^Call 0491/ });
    assert.equal(await call.getAttribute('href'), `tel:${listing.seller.phone}`);
    await assertAccessible(page);

    await cards(rivalPage, 'Accepted elsewhere').click();
    await shown(rivalPage, 'The seller accepted another offer.').waitFor();
    assert.doesNotMatch(await rivalPage.content(), /Sam Sample|0491|\+61491|18,000/);

    await press(page, 'Mark Completed');
    await press(page, 'Completed');
    await cards(page, 'Completed').waitFor();
    assert.ok((await dealer.get(`/listings/${listing.id}`)).deal.completedAt);
  });

  test('an amount means the same pasted or typed, and an unclear one is refused', async () => {
    const { page, savedAmounts } = await scene();
    await startQuote(page, 'Camry');
    const field = amountField(page);
    const paste = (text) => field.fill(text);
    const type = (text) => field.clear().then(() => field.pressSequentially(text));

    for (const enter of [paste, type]) {
      for (const text of ['18,500', '$18 500', '18500.00', '18500']) {
        await enter(text);
        await shown(page, '$2,500 under asking').waitFor();
      }
      await enter('18,50');
      await press(page, 'Submit quote');
      await shown(page, 'This is not a clear amount in whole dollars').waitFor();
      assert.equal(await field.inputValue(), '18,50');
    }

    await submitAmount(page, '499');
    await shown(page, AMOUNT_ERROR).waitFor();

    await type('18500');
    await field.press('Backspace');
    assert.equal(await field.inputValue(), '1,850');
    for (const key of ['Home', 'ArrowRight', '7', '2']) await field.press(key);
    assert.equal(await field.inputValue(), '172,850');
    assert.equal(await savedAmounts(), undefined);
  });

  test('a toast lies clear of Quote, and of the controls in the header', async () => {
    const { server, page } = await scene({ viewport: SMALL_PHONE });
    await cards(page, 'Camry').click();
    const quote = await page.getByRole('button', { name: 'Quote', exact: true }).boundingBox();
    await server.publish({ model: 'Corolla' });
    const open = page.getByRole('button', { name: 'Open', exact: true });
    await open.waitFor();
    const toast = await page.getByRole('status').filter({ has: open }).boundingBox();
    assert.ok(toast.y + toast.height < quote.y);
    await press(page, 'Quote');
    await page.waitForURL(/quote$/);

    await press(page, 'Back');
    await press(page, 'Back');
    await press(page, 'Pass on 2019 Toyota Corolla');
    const passed = await page.getByRole('status').filter({ hasText: 'Passed on' }).boundingBox();
    const shortlist = await page.getByRole('button', { name: 'Shortlist' }).boundingBox();
    assert.ok(passed.x + passed.width <= shortlist.x);
  });

  test('a typed amount waits for its own car, until it has been quoted', async () => {
    const { server, page } = await scene();
    await server.publish({ model: 'Corolla' });
    async function leave() {
      await press(page, 'Back');
      await page.waitForURL(/listings\/[^/]+$/);
      await press(page, 'Back');
      await page.waitForURL(/new$/);
    }
    await startQuote(page, 'Camry');
    await page.keyboard.type('185');
    await leave();
    await startQuote(page, 'Corolla');
    assert.equal(await amountField(page).inputValue(), '');
    await leave();

    await startQuote(page, 'Camry');
    await page.keyboard.type('00');
    assert.equal(await amountField(page).inputValue(), '18,500');
    await press(page, 'Submit quote');
    await press(page, 'Raise quote');
    assert.equal(await amountField(page).inputValue(), '');
  });

  test('an outlying amount is asked about twice', async () => {
    const { page, savedAmounts } = await scene();
    await startQuote(page, 'Camry');
    await submitAmount(page, '180000');
    await shown(page, 'Quote $180,000?').waitFor();
    await assertAccessible(page);
    await press(page, 'Change it');
    assert.equal(await savedAmounts(), undefined);

    await submitAmount(page, '32000');
    await press(page, 'Yes, quote it');
    await button(page, 'Raise quote').waitFor();
    assert.deepEqual(await savedAmounts(), [32_000]);
  });

  test('a refusal by the server is shown, and keeps the amount', async () => {
    const { server, dealer, listing, page } = await scene();
    await startQuote(page, 'Camry');
    await page.route('**/listings/*/quote', async (route) => {
      await server.quote(dealer, listing, 19_000);
      await route.continue();
    });
    await submitAmount(page, '18500');

    await shown(page, 'You can only raise your quote').waitFor();
    await shown(page, '$19,000').waitFor();
    assert.equal(await amountField(page).inputValue(), '18,500');
  });

  test('a quote that was saved but never answered ends as a success', async () => {
    const { page, savedAmounts } = await scene();
    await startQuote(page, 'Camry');
    await page.route('**/listings/*/quote', (route) => route.fetch());
    await submitAmount(page, '18000');

    await shown(page, 'Quote of $18,000 saved').waitFor();
    await button(page, 'Raise quote').waitFor();
    assert.deepEqual(await savedAmounts(), [18_000]);
  });

  test('a quote that timed out offers Retry, and is saved once', async () => {
    const { page, savedAmounts } = await scene();
    await startQuote(page, 'Camry');
    await stallNextRequest(page, '**/listings/*/quote');
    await submitAmount(page, '18000');

    await shown(page, 'Your $18,000 quote was not saved').waitFor();
    await press(page, 'Retry');
    await button(page, 'Raise quote').waitFor();
    assert.deepEqual(await savedAmounts(), [18_000]);
  });

  test('a quote that found no server is not queued, and can be retried', async () => {
    const { server, page, savedAmounts } = await scene();
    await startQuote(page, 'Camry');
    await catchNextChange(page, '**/listings/*/quote', (route) =>
      server.pause().then(() => route.abort()),
    );
    await submitAmount(page, '18000');
    await shown(page, 'You can submit once you are back online.').waitFor();
    assert.ok(await button(page, 'Retry').isEnabled());

    await server.resume();
    await shown(page, 'You can submit once you are back online.').waitFor({ state: 'hidden' });
    await shown(page, 'Your $18,000 quote was not saved').waitFor();
    assert.equal(await savedAmounts(), undefined);
    await press(page, 'Retry');
    await button(page, 'Raise quote').waitFor();
    assert.equal(await offlineBanner(page).count(), 0);
    assert.deepEqual(await savedAmounts(), [18_000]);
  });
});
