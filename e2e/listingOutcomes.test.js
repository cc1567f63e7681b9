// Staff follow a published listing to its end: offers, acceptance, closed dealerships and relisting.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DESK, assertAccessible, describeInBrowser, press, shown } from './support/browser.js';
import {
  editorPath,
  field,
  inDialog,
  quotedListing,
  reread,
  textChoice,
  withClosedPill,
} from './support/listings.js';

const close = (server, { dealership }) =>
  server.staff.put(`/staff/dealerships/${dealership.id}/status`, { status: 'closed' });

describeInBrowser('A listing’s outcome', ({ start, open }) => {
  test('acceptance check 9: a closed dealership keeps its name in offers, deal, timeline and list', async () => {
    const server = await start();
    const { bayside, listing } = await quotedListing(server);
    const won = await server.publish({ model: 'Aurion' });
    await server.quote(bayside, won, 9000);
    await server.accept(won, 1);
    const page = await open(server, {
      as: server.staff,
      path: editorPath(listing),
      viewport: DESK,
    });
    await shown(page, 'Bayside Sample Cars').waitFor();

    await close(server, bayside);
    await shown(page, 'Reason: Dealership closed').waitFor();
    const timeline = page.getByRole('list', { name: 'Timeline' });
    assert.equal(await withClosedPill(timeline, 'Bayside Sample Cars').count(), 2);
    assert.equal(await withClosedPill(page, 'Bayside Sample Cars').count(), 3);
    assert.equal(await withClosedPill(page, 'Westgate Sample Cars').count(), 0);
    await shown(page, '$18,000 · Bo Sample').waitFor();

    await press(page, 'Record acceptance');
    await field(page, 'Offer number').fill('1');
    await press(page, 'Record acceptance');
    await shown(page, 'Offer 1 is no longer standing').waitFor();

    await press(page, 'Listings, 1 needing attention', 'tab');
    await page.getByRole('button', { name: /Aurion/ }).waitFor();
    assert.equal(await page.getByRole('button', { name: /Camry/ }).count(), 0);
    await withClosedPill(page, 'Bayside Sample Cars').waitFor();
    await assertAccessible(page);
    await press(page, /Aurion/);
    await shown(page, 'This deal is unfinished and Bayside Sample Cars is closed').waitFor();
    const named = withClosedPill(page, 'Bayside Sample Cars').filter({ visible: true });
    assert.equal(await named.count(), 5);
    await assertAccessible(page);
  });

  test('a texted choice is recorded at the amount that staff confirm', async () => {
    const server = await start();
    const { westgate, listing } = await quotedListing(server);
    const page = await open(server, { as: server.staff, path: editorPath(listing) });

    await textChoice(server, listing, '$17,500', 'I will take offer 2 thanks');
    await shown(page, '“I will take offer 2 thanks”').waitFor();
    await assertAccessible(page);
    await press(page, 'Record acceptance');
    await shown(page, 'Accept $17,500 from Westgate Sample Cars?').waitFor();
    assert.equal(await page.getByText('No text from the seller').count(), 0);

    await server.text(listing.seller.phone, 'can they pick it up on Friday?');
    await inDialog(page).getByText('“can they pick it up on Friday?”', { exact: true }).waitFor();
    await server.quote(westgate, listing, 17_900);
    await shown(page, 'Offer 2 now stands at $17,900').waitFor();
    await shown(page, 'Accept $17,900 from Westgate Sample Cars?').waitFor();
    assert.equal((await reread(server, listing)).deal, null);
    await assertAccessible(page);

    await press(page, 'I’ve read it');
    await press(page, 'Confirm');
    await shown(page, 'Chosen by the seller’s text').waitFor();
    const { deal, seller } = await westgate.get(`/listings/${listing.id}`);
    assert.deepEqual([deal.amount, seller.phone], [17_900, listing.seller.phone]);
  });

  test('a choice is dismissed, and the seller’s wishes show as warnings', async () => {
    const server = await start();
    const { listing } = await quotedListing(server);
    await textChoice(server, listing, '$17,500', '2');
    const page = await open(server, { as: server.staff, path: editorPath(listing) });

    await press(page, 'Dismiss choice');
    await press(page, 'Dismiss it');
    await shown(page, 'The seller chose offer 2').waitFor({ state: 'hidden' });
    await server.text(listing.seller.phone, 'WITHDRAW');
    await shown(page, 'The seller asked to withdraw').waitFor();
    await server.text(listing.seller.phone, 'STOP');
    await shown(page, 'The seller has opted out of texts').waitFor();

    await press(page, 'Withdraw listing');
    await press(page, 'Withdraw');
    await page.getByRole('button', { name: 'Relist', exact: true }).waitFor();
    assert.equal((await reread(server, listing)).status, 'withdrawn');
  });

  test('a typed offer is accepted after a warning, falls through and is relisted', async () => {
    const server = await start();
    const { bayside, listing } = await quotedListing(server);
    const page = await open(server, { as: server.staff, path: editorPath(listing) });

    await press(page, 'Withdraw offer 2');
    await press(page, 'Withdraw');
    await shown(page, 'Reason is required').waitFor();
    await field(page, 'Reason').fill('Mistyped');
    await press(page, 'Withdraw');
    await shown(page, 'Reason: Mistyped').waitFor();

    await press(page, 'Record acceptance');
    await field(page, 'Offer number').fill('7');
    await press(page, 'Record acceptance');
    await shown(page, 'No standing offer has the number 7').waitFor();
    await field(page, 'Offer number').fill(' #1');
    await press(page, 'Record acceptance');
    await inDialog(page).getByText('No text from the seller chose this offer').waitFor();
    await press(page, 'Confirm');
    await shown(page, 'No text chose this offer').waitFor();

    await press(page, 'Deal fell through');
    await field(page, 'Reason').fill('Finance owing');
    await press(page, 'Record it');
    await press(page, 'Relist');
    assert.equal((await bayside.get(`/listings/${listing.id}`)).seller, null);
    await press(page, 'Edit a draft first', 'radio');
    await press(inDialog(page), 'Relist');
    await shown(page, 'Relisted from').waitFor();
    assert.equal(await field(page, 'VIN').inputValue(), listing.vin);
    assert.ok(page.url().endsWith((await reread(server, listing)).relistedAsId));

    await page.goto(`${server.url}/app/staff/listings`);
    await shown(page, 'Fell through').waitFor();
    await shown(page, /^Was won by/).waitFor();
  });

  test('the list filters, searches and follows the server live', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const listing = await server.publish({ registration: 'XYZ789' });
    const page = await open(server, { as: server.staff, path: 'staff/listings' });
    await shown(page, 'No offers').waitFor();

    await server.quote(dealer, listing, 18_000);
    await server.addDraft({ model: 'Aurion', photoCount: 0 });
    await shown(page, '1 offer, top $18,000').waitFor();
    await shown(page, '2019 Toyota Aurion').waitFor();
    await page.getByRole('radio', { name: 'Draft (1)' }).waitFor();
    await assertAccessible(page);

    await field(page, 'Search listings').fill('xyz 789');
    await shown(page, '2019 Toyota Aurion').waitFor({ state: 'hidden' });
    await press(page, 'Draft (1)', 'radio');
    await shown(page, 'No listings match').waitFor();
    await press(page, 'Show all listings');
    await shown(page, '2019 Toyota Aurion').waitFor();
  });
});
