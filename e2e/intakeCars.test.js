// Staff turn a seller's cars into listings, and settle each task that the texts opened.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DESK,
  PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
  signIn,
} from './support/browser.js';
import { SELLER, answerEveryQuestion, inChat, textPictures, threadPath } from './support/intake.js';
import { deafen } from './support/network.js';

const WITH_PICTURES = { env: { SMS_MM7: 'on' } };

const notice = (page, words) => page.getByRole('status').filter({ hasText: words });
const carPane = (page) => page.getByRole('region', { name: 'Listing' });
const openTaskKinds = async (server) => (await server.thread(SELLER)).tasks.map(({ kind }) => kind);

describeInBrowser("Intake's cars and tasks", ({ start, open }) => {
  for (const [size, viewport] of Object.entries({ desk: DESK, phone: PHONE })) {
    test(`on a ${size}, ten texts and four clicks make a published listing`, async () => {
      const server = await start(WITH_PICTURES);
      const dealer = await server.addDealer();
      assert.ok((await answerEveryQuestion(server, SELLER)) <= 10);
      const page = await open(server, { as: server.staff, viewport });

      await press(page, /Priya Sample/);
      await press(page, 'Make draft');
      await press(page, 'Verify');
      await press(page, 'Publish');
      await shown(page, /left/).waitFor();

      const [{ id }] = (await dealer.get('/listings?tab=new')).items;
      const car = await dealer.get(`/listings/${id}`);
      assert.deepEqual(
        [
          car.registration,
          car.model,
          car.odometerKm,
          car.askingPrice,
          car.suburb,
          car.photos.length,
        ],
        ['ABC123', 'Camry', 85_000, 21_000, 'Geelong', 3],
      );
    });
  }

  test('each car keeps its own facts, beside the texts that they came from', async () => {
    const server = await start(WITH_PICTURES);
    for (const body of ['MID111 VIC', '2016 Amarok', 'just over 120000'])
      await server.text(SELLER, body);
    await textPictures(server, SELLER, 1);
    const page = await open(server, { as: server.staff, path: threadPath(SELLER), viewport: DESK });
    await carPane(page).getByText('“just over 120000”').waitFor();

    await server.text(SELLER, 'I also have a ute to sell, rego UTE222');
    await page.getByRole('radio', { name: /UTE222/ }).waitFor();
    await carPane(page).getByText('120,000 km').waitFor();
    await assertAccessible(page);
    await carPane(page).getByRole('button', { name: 'Enlarge picture' }).click();
    await press(page, 'This is the UTE222');
    await shown(page, 'Picture filed').waitFor();

    await press(page, /UTE222/, 'radio');
    await carPane(page).getByText('120,000 km').waitFor({ state: 'hidden' });
    await press(page, 'Make draft');
    await page.getByRole('button', { name: 'Verify' }).waitFor();
    const [first, second] = (await server.thread(SELLER)).cars;
    const draft = await server.staff.get(`/staff/listings/${second.listingId}`);
    assert.deepEqual(
      [draft.registration, draft.odometerKm, draft.photos.length],
      ['UTE222', null, 1],
    );
    assert.deepEqual([first.listingId, first.facts.odometerKm], [null, 120_000]);
  });

  test('Dealt with closes the task that was read, and not one that arrived meanwhile', async () => {
    const server = await start();
    await server.publish({ seller: { phone: SELLER } });
    await server.text(SELLER, 'Can someone call me?');
    const page = await open(server, { path: threadPath(SELLER) });
    await deafen(page);
    await signIn(page, server.staff.email);
    await notice(page, '“Can someone call me?”').waitFor();
    await assertAccessible(page);

    await server.text(SELLER, 'WITHDRAW');
    await page.getByRole('button', { name: 'Dealt with' }).dblclick({ delay: 60 });
    await notice(page, '“WITHDRAW”').waitFor();
    assert.deepEqual(await openTaskKinds(server), ['wantsToWithdraw']);
  });

  test('staff resume or stop a paused thread', async () => {
    const server = await start();
    for (const body of ['ABC123 VIC', 'Stop, wrong one']) await server.text(SELLER, body);
    const page = await open(server, { as: server.staff, path: threadPath(SELLER) });
    await press(page, 'Resume texts');
    await notice(page, 'paused').waitFor({ state: 'hidden' });
    assert.equal((await server.thread(SELLER)).paused, false);

    await server.text(SELLER, 'no more texts tonight');
    await press(page, 'Stop texts');
    await page.getByRole('dialog').getByRole('button', { name: 'Stop texts' }).click();
    await shown(page, 'The seller has opted out').waitFor();
  });

  test('on a phone, a choice is dismissed, and a second car started and dropped', async () => {
    const server = await start();
    const listing = await server.publish({ seller: { phone: SELLER } });
    await server.quote(await server.addDealer(), listing, 18_000);
    const page = await open(server, { as: server.staff, path: threadPath(SELLER) });
    await inChat(page, '$18,000');

    await server.text(SELLER, '1 please');
    await shown(page, '“1 please”').waitFor();
    await assertAccessible(page);
    await press(page, 'Dismiss choice');
    await press(page, 'Dismiss it');
    await shown(page, 'The seller chose offer 1').waitFor({ state: 'hidden' });

    await press(page, 'More');
    await press(page, 'Start a second car');
    await press(page, 'Start');
    await press(page, /Being asked about/);
    await press(page, 'Drop this car');
    await press(page, 'Drop car');
    await shown(page, 'Car dropped').waitFor();
    const { choice, cars } = await server.thread(SELLER);
    assert.deepEqual([choice, ...cars.map(({ stage }) => stage)], [null, 'drafted', 'over']);
  });

  test('on a desk, a second car can be drafted while a choice waits on the first', async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const first = await server.publish({ seller: { name: 'Priya Sample', phone: SELLER } });
    await server.quote(dealer, first, 18_000);
    const page = await open(server, { as: server.staff, path: threadPath(SELLER), viewport: DESK });
    await inChat(page, '$18,000');
    await server.staff.post(`/staff/threads/${encodeURIComponent(SELLER)}/enquiries`);
    await server.text(SELLER, 'XYZ789 VIC');
    await server.text(SELLER, 'accept offer 1 for the Camry');

    await press(page, /XYZ789/, 'radio');
    await notice(page, 'The seller chose offer 1').waitFor();
    await press(page, 'Make draft');
    await page.getByRole('button', { name: 'Verify' }).waitFor();
    const { listings, choice } = await server.thread(SELLER);
    assert.deepEqual(
      listings.map(({ registration }) => registration),
      ['XYZ789', first.registration],
    );
    assert.equal(choice.offerNumber, 1);
  });
});
