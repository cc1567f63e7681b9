// A reply that was overtaken on a weak signal must not undo what the dealer has done since.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeInBrowser, press, shown } from './support/browser.js';
import { badgeReads, button, cards, openTab, submitAmount } from './support/dealer.js';

/** Holds back the replies to `pattern`, as they were when asked for. `deliver` lets the first go. */
async function holdReplies(page, pattern) {
  let hold;
  const first = new Promise((resolve) => (hold = resolve));
  await page.route(pattern, async (route) => {
    const response = await route.fetch().catch(() => null);
    hold(() => route.fulfill({ response }));
  });
  async function deliver() {
    const arrived = page.waitForEvent('requestfinished', (call) => pattern.test(call.url()));
    await (
      await first
    )();
    await arrived;
    await page.evaluate(
      'new Promise((done) => requestIdleCallback(() => requestIdleCallback(done)))',
    );
  }
  return { first, deliver };
}

describeInBrowser('Replies out of order', ({ start, open }) => {
  async function scene() {
    const server = await start();
    const dealer = await server.addDealer();
    const listing = await server.publish();
    await server.publish({ model: 'Aurion' });
    const page = await open(server, { as: dealer });
    await badgeReads(page, 2);
    await cards(page, 'Camry').waitFor();
    return { server, dealer, listing, page };
  }

  async function refreshSlowly(page, tab) {
    const { first, deliver } = await holdReplies(page, new RegExp(`/listings\\?tab=${tab}$`));
    await press(page, 'Refresh');
    await first;
    return deliver;
  }

  test('a late list does not undo a colleague’s raise', async () => {
    const { server, dealer, listing, page } = await scene();
    await server.quote(dealer, listing, 18_000);
    await openTab(page, 'My Quotes');
    await cards(page, '$18,000').waitFor();
    const deliver = await refreshSlowly(page, 'quoted');
    await server.quote(dealer, listing, 19_000);
    await cards(page, '$19,000').waitFor();

    await deliver();
    assert.match(await cards(page).innerText(), /\$19,000/);
  });

  test('a late list brings back neither a passed car nor the old badge', async () => {
    const { page } = await scene();
    const deliver = await refreshSlowly(page, 'new');
    await Promise.all([page.waitForResponse('**/pass'), press(page, 'Pass on 2019 Toyota Camry')]);
    await badgeReads(page, 1);

    await deliver();
    assert.equal(await cards(page, 'Camry').count(), 0);
    assert.match(await page.title(), /^\(1\)/);
  });

  test('a late detail does not take a quote away', async () => {
    const { listing, page } = await scene();
    const { first, deliver } = await holdReplies(page, new RegExp(`\\d/listings/${listing.id}$`));
    await cards(page, 'Camry').click();
    await first;
    await press(page, 'Quote');
    await submitAmount(page, '18000');
    await button(page, 'Raise quote').waitFor();

    await deliver();
    assert.ok(await button(page, 'Raise quote').isVisible());
    assert.ok(await shown(page, '$18,000').isVisible());
  });
});
