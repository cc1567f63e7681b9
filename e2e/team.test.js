// An owner limits a manager's quotes, and sees what that manager leaves behind.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, describeInBrowser, press, shown } from './support/browser.js';

describeInBrowser('the Team screen', ({ start, open }) => {
  test("sets and lifts a limit, and shows a leaver's open quotes", async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const manager = await market.addManager(dealer, 'Kim Sample');
    await market.quote(manager, await market.publish(), 18_000);
    await market.quote(dealer, await market.publish({ model: 'Aurion' }), 9000);
    const page = await open(market, { as: dealer, path: 'settings/team' });

    async function setLimit(typed) {
      await page.getByLabel('Quote limit', { exact: true }).fill(typed);
      await press(page, 'Save');
    }
    await press(page, 'Limit: Kim Sample');
    await setLimit('20,00');
    await shown(page, 'Quote limit must be a whole number').waitFor();
    await assertAccessible(page);
    await setLimit('$20,000');
    await shown(page, 'Up to $20,000 a car').waitFor();
    assert.equal((await manager.get('/me')).quoteLimit, 20_000);
    await press(page, 'Limit: Kim Sample');
    await setLimit('');
    await shown(page, 'Up to $20,000 a car').waitFor({ state: 'hidden' });

    await press(page, 'Remove: Kim Sample');
    await shown(page, '1 open quote by Kim Sample').waitFor();
    await press(page, 'Remove');
    await press(page, 'Open quotes: Kim Sample');
    await shown(page, '$18,000 · 2019 Toyota Camry').waitFor();
    assert.equal(await page.getByRole('dialog').getByText('Aurion').count(), 0);
    await assertAccessible(page);
  });
});
