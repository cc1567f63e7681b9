// Staff work through Needs attention, and their screens follow the seller and the dealers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import {
  DESK,
  SMALL_PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
} from './support/browser.js';
import {
  editorPath,
  field,
  inDialog,
  menuGone,
  quotedListing,
  reread,
  textChoice,
  withClosedPill,
} from './support/listings.js';

// The app gathers news of accounts for half a second before it acts on it.
const PAST_ANY_BURST = 1000;

const openListings = (open, server, viewport) =>
  open(server, { as: server.staff, path: 'staff/listings', viewport });

describeInBrowser('Following listings through', ({ start, open }) => {
  test('each row leaves Needs attention by its remedy, and the count follows', async () => {
    const server = await start();
    const { bayside, listing: late } = await quotedListing(server);
    await server.accept(late, 1);
    const unsold = await server.publish({ model: 'Aurion' });
    await server.addDraft({ model: 'Corolla' });
    server.clock.advance(3 * DAY);
    const mistyped = await server.publish({ model: 'Yaris' });
    await server.quote(bayside, mistyped, 95_000);
    await bayside.post(`/listings/${mistyped.id}/withdrawal-request`, { note: 'Meant 9,500' });

    const page = await open(server, { as: server.staff, viewport: SMALL_PHONE });
    const countIs = (count) =>
      page.getByRole('tab', { name: `Listings, ${count} needing attention` }).waitFor();
    await press(page, 'Listings, 4 needing attention', 'tab');
    await shown(page, '“Meant 9,500”').waitFor();
    await assertAccessible(page);
    await press(page, 'Set aside');
    await press(page, 'Set it aside');
    await countIs(3);
    await press(page, 'All', 'radio');
    await press(page, /Yaris/);
    await press(page, 'Withdraw quote');
    await field(page, 'Reason').fill('They asked');
    await press(inDialog(page), 'Withdraw');
    await inDialog(page).waitFor({ state: 'hidden' });
    await press(page, 'Back');
    await press(page, /^Needs attention/, 'radio');

    await press(page, 'Relist');
    await field(page, 'Asking price').fill('19k');
    await assertAccessible(page);
    await press(inDialog(page), 'Relist');
    await countIs(2);
    const again = await reread(server, { id: (await reread(server, unsold)).relistedAsId });
    assert.deepEqual([again.status, again.askingPrice], ['open', 19_000]);

    await press(page, 'Handed over');
    await press(page, 'Mark Completed');
    await countIs(1);
    await press(page, 'Set aside');
    await press(page, 'Set it aside');
    await shown(page, 'Nothing needs attention').waitFor();
    await page.getByRole('tab', { name: 'Listings', exact: true }).waitFor();
  });

  test('the list tells deals apart, at their own price, and counts withdrawn offers', async () => {
    const server = await start();
    const [stalled, completed, withdrawn] = [
      await quotedListing(server),
      await quotedListing(server),
      await quotedListing(server),
    ];
    await server.accept(stalled.listing, 2);
    const { deal } = await server.accept(completed.listing, 1);
    await completed.bayside.post(`/deals/${deal.id}/complete`);
    await server.staff.post(`/staff/listings/${withdrawn.listing.id}/withdraw`);
    server.clock.advance(3 * DAY);

    const page = await openListings(open, server, DESK);
    await press(page, 'All', 'radio');
    for (const name of [
      /Deal at \$17,500.*Stalled/,
      /Deal at \$18,000.*Completed/,
      /2 offers, withdrawn/,
    ])
      await page.getByRole('button', { name }).waitFor();
  });

  test('a closed dealership is named in Needs attention, the printed record and the export', async () => {
    const server = await start();
    const { bayside, listing } = await quotedListing(server);
    await textChoice(server, listing, '$17,500', 'offer 1 <b>please</b>');
    const { deal } = await server.accept(listing, 1);
    await bayside.post(`/deals/${deal.id}/problems`, { reason: 'seller_unreachable' });
    await server.staff.post(`/staff/listings/${listing.id}/notes`, { note: 'Hard to deal with' });
    await server.staff.put(`/staff/dealerships/${bayside.dealership.id}/status`, {
      status: 'closed',
    });

    const page = await openListings(open, server, DESK);
    await shown(page, 'The seller cannot be reached').waitFor();
    assert.equal(await withClosedPill(page, 'Bayside Sample Cars').count(), 2);

    await press(page, 'Export deals');
    const download = page.waitForEvent('download');
    await press(page, 'Save CSV');
    const csv = (await (await (await download).createReadStream()).toArray()).join('');
    assert.match(csv, /Bayside Sample Cars/);

    await press(page, /2019 Toyota Camry/);
    await shown(page, 'Hard to deal with').waitFor();
    await press(page, 'Print with texts');
    const record = await page.frameLocator('iframe').locator('body').textContent();
    assert.match(record, /Bayside Sample Cars \(closed\)/);
    assert.match(record, /Quoted.*Text to .*“offer 1 <b>please<\/b>”.*Accepted.*Problem reported/s);
    assert.doesNotMatch(record, /Hard to deal with/);
  });

  test('the acceptance follows a raise, a new choice, WITHDRAW and a withdrawn offer', async () => {
    const server = await start();
    const { bayside, listing } = await quotedListing(server);
    await textChoice(server, listing, '$17,500', 'offer 1');
    const page = await open(server, {
      as: server.staff,
      path: editorPath(listing),
      viewport: DESK,
    });
    const says = (words) => shown(inDialog(page), words).waitFor();
    await press(page, 'Record acceptance');
    await says('Accept $18,000 from Bayside Sample Cars?');

    await server.quote(bayside, listing, 180_000);
    await says('Offer 1 now stands at $180,000');
    await page.getByRole('button', { name: 'I’ve read it' }).dblclick();
    await page.getByRole('button', { name: 'Confirm', disabled: false }).waitFor();
    assert.equal((await reread(server, listing)).deal, null);

    await server.text(listing.seller.phone, 'offer 2');
    await says('Accept $17,500 from Westgate Sample Cars?');
    await server.text(listing.seller.phone, 'WITHDRAW');
    await says(/asked to withdraw|no longer stands/);
    const { id } = (await reread(server, listing)).quotes.at(-1);
    await server.staff.post(`/staff/listings/${listing.id}/quotes/${id}/withdraw`, {
      reason: 'Asked',
    });
    await says('That choice no longer stands');
    assert.equal(await page.getByRole('button', { name: 'Confirm' }).count(), 0);
  });

  test('a raise that staff are not looking at costs no call, and shows on their return', async () => {
    const server = await start({ env: { SMS_MENU_GAP_SECONDS: '3600' } });
    const { bayside, listing } = await quotedListing(server);
    const other = await server.publish({ model: 'Aurion' });
    await server.quote(bayside, other, 9000);
    // Once both first menus have gone, the gap holds back any other text.
    await menuGone(server, listing, '$18,000');
    await menuGone(server, other, '$9,000');
    const page = await open(server, { as: server.staff, viewport: DESK });
    await page.getByRole('heading', { name: 'Intake' }).waitFor();
    await press(page, 'Listings', 'tab');
    await shown(page, 'top $18,000').waitFor();
    await press(page, /Aurion/);
    await shown(page, '$9,000').waitFor();
    // Once this shows, every earlier event has been heard and acted on.
    await server.quote(bayside, other, 9100);
    await shown(page, '$9,100').waitFor();

    const paths = [];
    page.on('request', (sent) => paths.push(new URL(sent.url()).pathname));
    await server.quote(bayside, listing, 18_500);
    await server.quote(bayside, other, 9200);
    await shown(page, '$9,200').waitFor();
    assert.deepEqual(
      paths.filter((path) => path.startsWith('/staff/')),
      [`/staff/listings/${other.id}`],
    );

    await press(page, 'Back');
    await shown(page, 'top $18,500').waitFor();
  });

  test('a renamed dealership reloads the listing in front once, and not the list behind it', async () => {
    const server = await start({ env: { SMS_MENU_GAP_SECONDS: '3600' } });
    const { bayside, listing } = await quotedListing(server);
    await menuGone(server, listing, '$18,000');
    const page = await openListings(open, server, DESK);
    await press(page, new RegExp(listing.model));
    await server.quote(bayside, listing, 18_500);
    await shown(page, '$18,500').waitFor();
    await page.waitForTimeout(PAST_ANY_BURST);

    const paths = [];
    page.on('request', (sent) => paths.push(new URL(sent.url()).pathname));
    await server.staff.patch(`/staff/dealerships/${bayside.dealership.id}`, { name: 'Pier Cars' });
    await shown(page, 'Pier Cars').waitFor();
    await page.waitForTimeout(PAST_ANY_BURST);
    assert.deepEqual(
      paths.filter((path) => path.startsWith('/staff/listings') && !path.endsWith('/counts')),
      [`/staff/listings/${listing.id}`],
    );
  });
});
