// What each kind of event costs the server in requests from one dealer's app.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { describeInBrowser, shown, signIn } from './support/browser.js';
import {
  badgeReads,
  button,
  cards,
  offlineBanner,
  openTab,
  publishMany,
  scrollTo,
} from './support/dealer.js';

// Only waiting can show that nothing more is asked for. A catch-up has the longest delay.
const QUIET_MS = 500;
const PAST_ANY_CATCH_UP_MS = 7500;

/** `during(work)` resolves to the calls about listings that `work` led to. */
function watchCalls(page) {
  const calls = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    const call = `${request.method()} ${pathname.replace(/[\da-f-]{36}/, ':id')}${search}`;
    if (/^\/listings(?!.*\/photos)/.test(pathname)) calls.push(call);
  });
  return async (work, quietMs = QUIET_MS) => {
    calls.length = 0;
    await work();
    await delay(quietMs);
    return calls.toSorted();
  };
}

describeInBrowser('A dealer’s requests', ({ start, open }) => {
  async function scene(count) {
    const server = await start();
    const dealer = await server.addDealer();
    const listings = await publishMany(server, count);
    const page = await open(server);
    const caughtUp = page.waitForResponse('**/listings?tab=done');
    await signIn(page, dealer.email);
    await caughtUp;
    await badgeReads(page, count);
    return { server, dealer, listings, page, during: watchCalls(page) };
  }

  test('news of the market costs no call, and news of an own quote costs two', async () => {
    const { server, dealer, listings, page, during } = await scene(3);
    const rival = await server.addDealer();
    const colleague = await server.addManager(dealer);
    const costs = async (expected, work) => assert.deepEqual(await during(work), expected);
    const ownQuote = ['GET /listings/:id', 'GET /listings?tab=quoted'];

    await costs([], async () => {
      await server.publish({ model: 'Aurion' });
      await cards(page, 'Aurion').waitFor();
    });
    await costs([], async () => {
      await server.quote(rival, listings[0], 15_000);
      await server.accept(listings[0], 1);
      await cards(page, 'Model0').waitFor({ state: 'hidden' });
    });
    await costs([], async () => {
      await dealer.post(`/listings/${listings[1].id}/read`);
      await badgeReads(page, 2);
    });
    await costs(ownQuote, async () => {
      const totals = page.waitForResponse('**/listings?tab=quoted');
      await server.quote(colleague, listings[2], 18_000);
      await totals;
    });

    const read = page.waitForResponse(/\d\/listings\/[^/]+$/);
    await cards(page, 'Model1').click();
    await read;
    await shown(page, '0 other quotes').waitFor();
    await costs([], async () => {
      await server.quote(rival, listings[1], 15_000);
      await shown(page, '1 other quote').waitFor();
    });
  });

  test('a scrolled list stays still: a new car costs no call, and reconnecting one page', async () => {
    const { server, page, during } = await scene(70);
    await scrollTo(page, /Model0/);
    const place = await cards(page, /Model0/).boundingBox();

    const forNewCar = await during(async () => {
      await server.publish({ model: 'Aurion' });
      await button(page, '1 new car').waitFor();
    });
    assert.deepEqual(forNewCar, []);

    const calls = await during(async () => {
      await page.context().setOffline(true);
      await offlineBanner(page).waitFor();
      await server.pause();
      await server.resume();
      await server.publish({ model: 'Arrival' });
      const reloaded = page.waitForResponse('**/listings?tab=new');
      await page.context().setOffline(false);
      await reloaded;
      await button(page, '2 new cars').waitFor();
    }, PAST_ANY_CATCH_UP_MS);
    assert.deepEqual(calls, [...new Set(calls)]);
    // The hidden tabs follow at a random time, or when they are opened.
    const ofNew = calls.filter((call) => !/tab=(quoted|done)$/.test(call));
    assert.deepEqual(ofNew, ['GET /listings?tab=new']);
    assert.deepEqual(await cards(page, /Model0/).boundingBox(), place);
  });

  test('a hidden tab has caught up by the time it is opened', async () => {
    const { server, dealer, listings, page } = await scene(1);
    await page.context().setOffline(true);
    await server.pause();
    await server.resume();
    await server.quote(dealer, listings[0], 18_000);
    await page.context().setOffline(false);
    await cards(page).waitFor({ state: 'hidden' });
    await openTab(page, 'My Quotes');
    await cards(page, '$18,000').waitFor();
  });
});
