// The benchmark's phones stand in for the app, so the app must make the requests that they make.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AFTER_AN_OUTAGE, HIDDEN_TABS, requestsFor } from '../bench/support/phone.js';
import { openStream } from '../server/test/support/stream.js';
import { eventually, until } from '../server/test/support/waiting.js';
import { describeInBrowser, shown } from './support/browser.js';
import { offlineBanner } from './support/dealer.js';

const STREAM_PATHS = /^\/(app\/|me\/notifications\?|me\/push-token|health)/;

describeInBrowser("the app's requests", ({ start, open }) => {
  test("are the benchmark's, for each kind of event", async () => {
    const market = await start();
    const [dealer, rival] = [await market.addDealer(), await market.addDealer()];
    const colleague = await market.addManager(dealer);
    const page = await open(market, { as: dealer });
    const requests = [];
    page.on('request', (request) => {
      const path = request.url().replace(market.url, '');
      if (path.startsWith('/') && !STREAM_PATHS.test(path)) requests.push(path);
    });
    await until(() => requests.includes('/listings?tab=done'), 'a catch-up');
    const stream = await openStream(market, dealer);

    /** A request too many for one event would still be there at the next. */
    async function assertAnswered(match) {
      const expected = requestsFor(await stream.next(match)).toSorted();
      await eventually(() => assert.deepEqual(requests.toSorted(), expected));
      requests.length = 0;
    }
    requests.length = 0;

    const listing = await market.publish();
    await shown(page, '2019 Toyota Camry').waitFor();
    await assertAnswered('new_listing');
    await market.quote(rival, listing, 18_000);
    await assertAnswered({ topic: 'quoteCount' });
    await dealer.post(`/listings/${listing.id}/read`);
    await assertAnswered({ isRead: true });
    await colleague.put(`/listings/${listing.id}/star`);
    await assertAnswered({ topic: 'listing', isRead: undefined });
    await market.accept(listing, 1);
    await shown(page, 'No new cars in your buying area').waitFor();
    await assertAnswered({ hasEnded: true });

    await market.pause();
    await offlineBanner(page).waitFor();
    await market.resume();
    const expected = [...requestsFor({ topic: 'connected' }), ...AFTER_AN_OUTAGE].sort();
    const shownFirst = () => requests.filter((path) => !HIDDEN_TABS.includes(path)).sort();
    await eventually(() => assert.deepEqual(shownFirst(), expected));
  });
});
