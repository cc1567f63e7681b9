// Staff type a listing, add its photos and publish it, alone and beside a colleague.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DESK,
  SMALL_PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
  signIn,
} from './support/browser.js';
import { addColleague } from './support/intake.js';
import { chooseFiles, editorPath, field, jpegFile, reread } from './support/listings.js';
import { deafen, loseNextRequest, stallNextRequest } from './support/network.js';

const AS_TYPED = {
  Registration: 'abc 123',
  VIN: 'wvw zzz 1k z aw 000001',
  Year: '2019',
  Make: 'vw',
  Model: 'Jetta',
  Odometer: '85,000 km',
  'Asking price': '$18,500',
  'Seller name': 'Sam Sample',
  'Seller phone': '0491 570 006',
  Suburb: 'Geelong',
  'Rego expiry': '14/3/28',
};

const widthsOf = ({ photos }) => photos.map(({ width }) => width);

const nextPatch = (page) =>
  page.waitForRequest((sent) => sent.method() === 'PATCH').then((sent) => sent.postDataJSON());

describeInBrowser('Listing editor', ({ start, open }) => {
  test('a car typed as people type it reaches its dealership, with photos', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const page = await open(server, {
      as: server.staff,
      path: 'staff/listings',
      viewport: SMALL_PHONE,
    });
    await shown(page, 'No listings yet').waitFor();
    await assertAccessible(page);
    await press(page, 'New listing');

    for (const [label, typed] of Object.entries(AS_TYPED)) await field(page, label).fill(typed);
    await field(page, 'Body type').selectOption('Sedan');
    await field(page, 'State').selectOption('NT');
    await shown(page, 'Reaches 0 dealerships').waitFor();
    await field(page, 'State').selectOption('VIC');
    await shown(page, 'Reaches 1 dealership').waitFor();
    await page.getByRole('link', { name: 'VIC rego check' }).waitFor();
    assert.equal(await field(page, 'Make').inputValue(), 'Volkswagen');

    await loseNextRequest(page, '**/photos');
    await chooseFiles(page, [
      await jpegFile('dropped.jpg', 60),
      await jpegFile('front.jpg', 61),
      { name: 'broken.heic', mimeType: '', buffer: Buffer.from('not a picture') },
      await jpegFile('side.jpg', 62),
    ]);
    await shown(page, '2 added').waitFor();
    await shown(page, 'Not added. That file is not a whole JPEG').waitFor();
    await assertAccessible(page);

    await press(page, 'Verify');
    await shown(page, /^Verified by /).waitFor();
    await press(page, 'Publish');
    await shown(page, 'Publish still needs: At least 3 photos').waitFor();
    await press(page, 'Retry dropped.jpg');
    await shown(page, '3 added').waitFor();
    await press(page, 'Publish');
    await shown(page, 'Not added yet: broken.heic').waitFor();
    await press(page, 'Publish anyway');
    await shown(page, 'To change one, press Correct or reprice.').waitFor();
    assert.equal(await field(page, 'Odometer').count(), 0);
    await assertAccessible(page);

    const { items } = await dealer.get('/listings?tab=new');
    const listing = await reread(server, items[0]);
    const { registration, vin, make, odometerKm, askingPrice, regoExpiry, seller } = listing;
    assert.deepEqual(
      [registration, vin, make, odometerKm, askingPrice, regoExpiry, seller.phone],
      ['ABC123', 'WVWZZZ1KZAW000001', 'Volkswagen', 85_000, 18_500, '2028-03-14', '+61491570006'],
    );
    assert.deepEqual(widthsOf(listing), [61, 62, 60]);
    assert.equal((await server.staff.get('/staff/listings')).items.length, 1);
  });

  test('bad input is named beside its field, and nothing typed is lost', async () => {
    const server = await start();
    const draft = await server.addDraft();
    const page = await open(server, { as: server.staff, path: editorPath(draft), viewport: DESK });

    await field(page, 'Asking price').fill('18,50');
    await field(page, 'Condition notes').fill('Ring Sam on 0491 570 006');
    await field(page, 'Make').fill('mer');
    await shown(page, 'Asking price must be a whole number').waitFor();
    await shown(page, 'Condition notes cannot hold a phone number').waitFor();
    await press(page, 'Mercedes-Benz');
    await press(page, 'Verify');
    await shown(page, 'Not saved').waitFor();
    await assertAccessible(page);

    await field(page, 'Asking price').fill('18.5k');
    await field(page, 'Condition notes').fill('');
    await field(page, 'Make').fill('Bolwell');
    await field(page, 'Seller phone').fill('03 5550 1234');
    await press(page, 'Save');
    await shown(page, 'Seller phone: Enter an Australian mobile').waitFor();
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await page.reload();
    assert.equal(await field(page, 'Make').inputValue(), 'Bolwell');
    assert.equal((await reread(server, draft)).editVersion, draft.editVersion);

    await field(page, 'PPSR result').selectOption('Nothing recorded');
    await press(page, 'Searched today');
    await shown(page, '14 of 15').waitFor();
    await field(page, 'PPSR search date').fill('');
    await field(page, 'PPSR result').selectOption('');
    await field(page, 'Seller phone').fill(draft.seller.phone.replace('+61', '0'));
    const patch = nextPatch(page);
    await loseNextRequest(page, `**/staff/listings/${draft.id}`);
    await press(page, 'Save');
    assert.deepEqual(await patch, {
      editVersion: draft.editVersion,
      make: 'Bolwell',
      askingPrice: 18_500,
    });
    await press(page, 'Retry');
    await shown(page, 'Asking price: $21,000 → $18,500').waitFor();
  });

  test('photos are reordered and deleted, and a slow one can be sent again', async () => {
    const server = await start();
    const draft = await server.addDraft({ photoCount: 0 });
    const page = await open(server, { as: server.staff, path: editorPath(draft), viewport: DESK });

    await stallNextRequest(page, '**/photos');
    const files = [60, 61, 62].map((width) => jpegFile(`${width}.jpg`, width));
    await chooseFiles(page, await Promise.all(files));
    await page.getByRole('progressbar', { name: 'Uploading 60.jpg' }).waitFor();
    await press(page, 'Retry 60.jpg');
    await shown(page, '3 added').waitFor();

    const ordered = page.waitForResponse('**/photos/order');
    await press(page, 'Move photo 3 earlier');
    await ordered;
    await press(page, 'Delete photo 1');
    await press(page, 'Delete');
    await shown(page, '2 added').waitFor();
    assert.deepEqual(widthsOf(await reread(server, draft)), [60, 62]);
  });

  test('two staff editing at once see each other, and choose where they clash', async () => {
    const server = await start();
    const draft = await server.addDraft();
    const colleague = await addColleague(server, 'Dana Sample');
    const mine = await open(server, { as: server.staff, path: editorPath(draft), viewport: DESK });
    const hers = await open(server, { as: colleague, path: editorPath(draft) });

    await field(mine, 'Model').fill('Corolla');
    await field(mine, 'Odometer').fill('90000');
    await field(mine, 'Colour').fill('Red');
    await field(hers, 'Model').fill('Aurion');
    await field(hers, 'Odometer').fill('91000');
    await field(hers, 'Year').fill('2018');
    await press(hers, 'Save');

    await shown(mine, 'Dana Sample changed this while you were editing').waitFor();
    assert.equal(await field(mine, 'Model').inputValue(), 'Corolla');
    assert.equal(await field(mine, 'Year').inputValue(), '2018');
    await assertAccessible(mine);
    await press(mine, 'Save');
    assert.equal((await reread(server, draft)).model, 'Aurion');

    await press(mine, 'Keep mine');
    await shown(mine, 'Yours: 90,000 km').waitFor();
    await press(mine, 'Use theirs');
    await press(mine, 'Save');
    await shown(hers, 'Model: Aurion → Corolla').waitFor();
    const { model, odometerKm, year, colour } = await reread(server, draft);
    assert.deepEqual([model, odometerKm, year, colour], ['Corolla', 91_000, 2018, 'Red']);
  });

  test('a change that the page has not heard of stops Verify and is shown', async () => {
    const server = await start();
    const draft = await server.addDraft({ registration: 'ABC123' });
    const page = await open(server, { path: editorPath(draft) });
    await deafen(page);
    await signIn(page, server.staff.email);
    await field(page, 'Colour').fill('Red');

    await server.staff.patch(`/staff/listings/${draft.id}`, { registration: 'XYZ789' });
    await press(page, 'Verify');
    await shown(page, 'changed this listing. Check it before you go on').waitFor();
    assert.equal(await field(page, 'Registration').inputValue(), 'XYZ789');
    assert.equal((await reread(server, draft)).status, 'draft');

    await press(page, 'I’ve read it');
    await press(page, 'Verify');
    await shown(page, /^Verified by /).waitFor();
    assert.equal((await reread(server, draft)).colour, 'Red');
  });

  test('a car that nobody buys asks first, and a colleague’s late edit is not hidden', async () => {
    const server = await start();
    const draft = await server.addDraft();
    const colleague = await addColleague(server, 'Dana Sample');
    const mine = await open(server, { as: server.staff, path: editorPath(draft) });
    const hers = await open(server, { as: colleague, path: editorPath(draft) });
    await field(hers, 'Colour').fill('Red');

    await press(mine, 'Verify');
    await shown(mine, 'Ready · Reaches 0 dealerships').waitFor();
    await press(mine, 'Publish');
    await press(mine, 'Publish anyway');
    await shown(hers, 'This listing was locked before your changes were saved').waitFor();
    await shown(hers, 'Colour: Red').waitFor();
  });
});
