// A car goes from a seller's first text to a won deal, with every step taken on a screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DESK,
  PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
} from './support/browser.js';
import { submitAmount } from './support/dealer.js';
import { EVERY_FACT, SELLER, inChat, textPictures } from './support/intake.js';
import { field } from './support/listings.js';

const CAR = /2019 Toyota Camry/;

const TYPED_BY_STAFF = { VIN: '6T1BF3FK00X000001', Year: '2019', Make: 'Toyota', Model: 'Camry' };

/** What the seller says, and a word of the question that follows. */
const ANSWERS = [
  ['Hi, selling my car. Rego abc123', /state/i],
  ['vic', /kilometres|odometer|km/i],
  ['85000', /price|asking/i],
  ['21k', /name/i],
  ['Priya Sample', /suburb/i],
  ['Geelong', /photos/i],
];

async function completeAndPublish(page) {
  for (const [label, typed] of Object.entries(TYPED_BY_STAFF)) await field(page, label).fill(typed);
  await field(page, 'Body type').selectOption('Sedan');
  await press(page, 'Verify');
  await shown(page, /^Verified by /).waitFor();
  await press(page, 'Publish');
  await shown(page, 'Published', { exact: true }).waitFor();
}

async function submitQuote(page, action, amount) {
  await press(page, action);
  await submitAmount(page, amount);
  await page.getByRole('button', { name: /^Submit/ }).waitFor({ state: 'hidden' });
}

describeInBrowser('From a text to a deal', ({ start, open }) => {
  test('at a desk, staff publish typing only year, make, model, body type and VIN', async () => {
    const server = await start();
    await server.addDealer();
    const page = await open(server, { as: server.staff, viewport: DESK });

    for (const [answer, question] of ANSWERS) {
      await server.text(SELLER, answer);
      await press(page, /0491 570 156/);
      await inChat(page, answer);
      await inChat(page, question);
    }
    await textPictures(server, SELLER, 3);
    await shown(page, 'Ready for a draft').waitFor();
    await assertAccessible(page);

    await press(page, 'Make draft');
    await press(page, 'Add pictures');
    await shown(page, '3 added').waitFor();
    await assertAccessible(page);
    await completeAndPublish(page);

    const { currentListingId } = await server.thread(SELLER);
    const { status, registration, state, odometerKm, askingPrice, seller, photos } =
      await server.staff.get(`/staff/listings/${currentListingId}`);
    assert.deepEqual(
      [status, registration, state, odometerKm, askingPrice, photos.length],
      ['open', 'ABC123', 'VIC', 85_000, 21_000, 3],
    );
    assert.deepEqual(seller, { name: 'Priya Sample', phone: SELLER, suburb: 'Geelong' });
  });

  test('on phones, two dealers bid, the seller chooses, and only the winner gets their number', async () => {
    const server = await start();
    const winner = await open(server, { as: await server.addDealer({ name: 'Bay Sample Cars' }) });
    const rival = await open(server, { as: await server.addDealer({ name: 'Hill Sample Autos' }) });
    const staff = await open(server, { as: server.staff, viewport: PHONE });

    await server.text(SELLER, EVERY_FACT);
    await textPictures(server, SELLER, 3);
    await press(staff, /Priya Sample/);
    await press(staff, 'Make draft');
    await field(staff, 'VIN').waitFor();
    await press(staff, 'Back');
    await press(staff, 'Add pictures');
    await shown(staff, 'Pictures added').waitFor();
    await press(staff, 'Open listing');
    await completeAndPublish(staff);
    await press(staff, 'Back');

    for (const [dealer, amount] of [
      [winner, '18000'],
      [rival, '18,500'],
    ]) {
      await dealer.reload();
      await press(dealer, CAR);
      await submitQuote(dealer, 'Quote', amount);
    }
    await submitQuote(winner, 'Raise quote', '19250');
    await inChat(staff, /1\D+\$19,250 Bay Sample Cars\s+2\D+\$18,500 Hill Sample Autos/);

    await server.text(SELLER, '1');
    await shown(staff, 'The seller chose offer 1').waitFor();
    await assertAccessible(staff);
    await press(staff, 'Record acceptance');
    assert.equal(await field(staff, 'Offer number').inputValue(), '1');
    await press(staff, 'Record acceptance');
    await shown(staff, 'Accept $19,250 from Bay Sample Cars?').waitFor();
    await press(staff, 'Confirm');
    await inChat(staff, /LMCT/);
    await shown(staff, 'The seller chose offer 1').waitFor({ state: 'hidden' });

    await press(winner, 'Back');
    await press(winner, 'Deal Done', 'tab');
    await shown(winner, 'Priya Sample').waitFor();
    await shown(winner, '0491 570 156').waitFor();
    await assertAccessible(winner);

    await shown(rival, 'Accepted elsewhere').waitFor();
    assert.doesNotMatch(await rival.content(), /Priya|570 ?156|19,250/);
  });
});
