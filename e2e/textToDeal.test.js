// A car goes from a seller's first text to a won deal, with every step taken on a screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHONE, assertAccessible, describeInBrowser, press, shown } from './support/browser.js';
import { submitAmount } from './support/dealer.js';
import { SELLER, answerEveryQuestion, inChat } from './support/intake.js';

const CAR = /2019 Toyota Camry/;

async function submitQuote(page, action, amount) {
  await press(page, action);
  await submitAmount(page, amount);
  await page.getByRole('button', { name: /^Submit/ }).waitFor({ state: 'hidden' });
}

describeInBrowser('From a text to a deal', ({ start, open }) => {
  test('on phones, two dealers bid, the seller chooses, and only the winner gets their number', async () => {
    const server = await start({ env: { SMS_MM7: 'on' } });
    const winner = await open(server, { as: await server.addDealer({ name: 'Bay Sample Cars' }) });
    const rival = await open(server, { as: await server.addDealer({ name: 'Hill Sample Autos' }) });
    const staff = await open(server, { as: server.staff, viewport: PHONE });

    await answerEveryQuestion(server, SELLER);
    for (const name of [/Priya Sample/, 'Make draft', 'Verify', 'Publish'])
      await press(staff, name);
    await shown(staff, 'Published', { exact: true }).waitFor();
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
    await inChat(staff, /1\D+\$19,250 Bay Sample Cars\D+2\D+\$18,500 Hill Sample Autos/);

    await server.text(SELLER, '1');
    await shown(staff, 'The seller chose offer 1').waitFor();
    await assertAccessible(staff);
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
