// Following a quote and seeing a deal through: withdrawals, problems, totals and paperwork.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { assertAccessible, describeInBrowser, DESK, press, shown } from './support/browser.js';
import { amountField, button, cards, choose, startQuote, submitAmount } from './support/dealer.js';

describeInBrowser('After the quote', ({ start, open }) => {
  async function scene() {
    const server = await start();
    const dealer = await server.addDealer({ ownerName: 'Olive Sample' });
    const listing = await server.publish({ seller: { name: 'Zoë <Sample>' } });
    const staffListing = `/staff/listings/${listing.id}`;
    return { server, dealer, listing, staffListing };
  }

  test('a mistyped quote is withdrawn on request, and the next one starts afresh', async () => {
    const { server, dealer, staffListing } = await scene();
    const page = await open(server, { as: dealer });
    await startQuote(page, 'Camry');
    await submitAmount(page, '28000');
    await press(page, 'Mistyped? Ask to withdraw');
    await press(page, 'Send request');
    await shown(page, 'The quote stands until the operator withdraws it.').waitFor();

    const { quotes } = await server.staff.get(staffListing);
    await server.staff.post(`${staffListing}/quotes/${quotes[0].id}/withdraw`, { reason: 'Typo' });
    await shown(page, 'The quote was withdrawn').waitFor();
    await press(page, 'Quote');
    assert.equal(await amountField(page).inputValue(), '');
    await submitAmount(page, '29000');
    await button(page, 'Raise quote').waitFor();
    await shown(page, /· Withdrawn\$28,000/).waitFor();
    assert.equal(await page.getByText('Raised by').count(), 0);
    await assertAccessible(page);
  });

  test('a manager is told their limit before anything is sent', async () => {
    const { server, dealer } = await scene();
    const manager = await server.addManager(dealer);
    const page = await open(server, { as: manager });
    await startQuote(page, 'Camry');
    await dealer.patch(`/dealership/members/${manager.me.id}`, { quoteLimit: 15_000 });
    await shown(page, 'Your limit is $15,000 a car.').waitFor();
    await submitAmount(page, '18000');
    await shown(page, 'Ask an owner to quote more').waitFor();
  });

  test('My Quotes searches, sorts and names who quoted, and a lost car is named', async () => {
    const { server, dealer, listing } = await scene();
    await server.quote(dealer, listing, 18_000);
    const later = await server.publish({ model: 'Aurion', seller: { suburb: 'Ballarat' } });
    await server.quote(await server.addManager(dealer, 'Max Sample'), later, 9000);
    const page = await open(server, { as: dealer, path: 'quotes', viewport: DESK });

    await cards(page).first().getByText('Max Sample').waitFor();
    await shown(page, 'Quoted by', { exact: true }).waitFor();
    await assertAccessible(page);
    await choose(page, 'Sort', 'Ending soonest');
    await cards(page).first().getByText('Olive Sample').waitFor();
    await page.getByRole('searchbox').fill('ballarat');
    await cards(page, 'Camry').waitFor({ state: 'hidden' });

    await server.quote(await server.addDealer(), later, 9500);
    await server.accept(later, 2);
    await shown(page, 'Accepted elsewhere: 2019 Toyota Aurion').waitFor();
    await shown(page, /^\$18,000Total on offer/).waitFor();
  });

  test('Completed keeps the price that a colleague recorded meanwhile', async () => {
    const { server, dealer, listing } = await scene();
    await server.quote(dealer, listing, 18_000);
    const { deal } = await server.accept(listing, 1);
    const page = await open(server, { as: dealer, path: 'deals' });
    await press(page, 'Mark Completed');
    await page.getByLabel('Stock number').fill('U42');
    await dealer.post(`/deals/${deal.id}/complete`, { pricePaid: 17_500 });
    await press(page, 'Completed');
    await shown(page, 'Deal completed', { exact: true }).waitFor();

    const { pricePaid, stockNumber } = (await dealer.get(`/listings/${listing.id}`)).deal;
    assert.deepEqual([pricePaid, stockNumber], [17_500, 'U42']);
  });

  test('a problem goes to staff and back, and a completed deal is totalled, printed and saved', async () => {
    const { server, dealer, listing, staffListing } = await scene();
    await server.quote(dealer, listing, 18_000);
    await server.accept(listing, 1);
    const page = await open(server, { as: dealer, path: 'deals' });
    await shown(page, '$18,000Total').waitFor();

    await cards(page, 'Camry').click();
    await press(page, 'Report a problem');
    await press(page, 'Send report');
    await shown(page, 'Reason is required').waitFor();
    await page.getByLabel('Reason').selectOption('not_as_described');
    await page.getByLabel('What happened').fill('Hail damage');
    await press(page, 'Send report');
    await shown(page, 'The operator is looking into it.').waitFor();
    const [{ id: requestId }] = (await dealer.get(`/listings/${listing.id}`)).requests;
    await server.staff.post(`${staffListing}/requests/${requestId}/answer`, { answer: '$500 off' });
    await shown(page, 'Resolved: $500 off').waitFor();

    await press(page, 'Mark Completed');
    await page.getByLabel('Price paid').fill('$17 500');
    await page.getByLabel('Stock number').fill('=U1042');
    await assertAccessible(page);
    await press(page, 'Completed');
    await button(page, 'Edit price and stock number').waitFor();
    await press(page, 'Purchase record');
    const record = page.frameLocator('#printed').locator('body');
    await record.getByText('Purchase record').waitFor({ state: 'attached' });
    for (const fact of ['Zoë <Sample>', listing.vin, '$17,500', '=U1042', dealer.dealership.name]) {
      assert.ok((await record.textContent()).includes(fact), fact);
    }

    await press(page, 'Back');
    await shown(page, '$17,500Total').waitFor();
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'CSV')]);
    assert.match(await readFile(await download.path(), 'utf8'), /^\uFEFF[^\uFEFF].*'=U1042/s);
    await press(page, /^Month/);
    await page.getByRole('radio').nth(2).click();
    await shown(page, /^No deals in/).waitFor();
    await shown(page, '$0Total').waitFor();
  });
});
