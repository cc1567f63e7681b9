// Staff work through sellers' threads in Intake, alone and beside a colleague.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import * as RestoreHold from '../server/src/models/RestoreHold.js';
import {
  DESK,
  SMALL_PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
  signIn,
} from './support/browser.js';
import {
  EVERY_FACT,
  OTHER_SELLER,
  SELLER,
  addColleague,
  chat,
  inChat,
  replyBox,
  textPictures,
  threadPath,
} from './support/intake.js';
import { deafen, loseNextRequest } from './support/network.js';

const staffTexts = async (server, phone) =>
  (await server.thread(phone)).messages
    .filter(({ direction, authorName }) => direction === 'out' && authorName)
    .map(({ body }) => body);

describeInBrowser('Intake', ({ start, open }) => {
  test('two staff see each other live, and a reply that was overtaken waits', async () => {
    const server = await start();
    const colleague = await addColleague(server, 'Dana Sample');
    const mine = await open(server, { as: server.staff, viewport: DESK });
    await shown(mine, 'No texts yet').waitFor();

    await server.text(SELLER, 'ABC123');
    await press(mine, /0491 570 156/);
    const hers = await open(server, { as: colleague, path: threadPath(SELLER) });
    await replyBox(mine).fill('Which state is it in?');

    await press(hers, 'Claim');
    await shown(mine, 'Dana Sample has claimed this thread').waitFor({ timeout: 5000 });
    await replyBox(hers).fill('Dana here, I can help');
    await press(hers, 'Send');
    await shown(mine, 'This thread changed while you were typing').waitFor({ timeout: 5000 });
    await shown(mine, 'Dana Sample replied.').waitFor();
    assert.ok(await mine.getByRole('button', { name: 'Send', exact: true }).isDisabled());
    await assertAccessible(mine);
    await assertAccessible(hers);

    await press(mine, 'Send anyway');
    await inChat(hers, 'Which state is it in?');
    assert.deepEqual(await staffTexts(server, SELLER), [
      'Dana here, I can help',
      'Which state is it in?',
    ]);

    await press(mine, 'Take over');
    await shown(hers, /has claimed this thread/).waitFor();
    await press(mine, 'Release');
    await hers.getByRole('button', { name: 'Claim', exact: true }).waitFor();
  });

  test('a text that the page has not heard of yet also holds the reply back', async () => {
    const server = await start();
    await server.text(SELLER, 'ABC123');
    const page = await open(server, { path: threadPath(SELLER) });
    await deafen(page);
    await signIn(page, server.staff.email);
    await replyBox(page).fill('Is it in Victoria?');

    await server.text(SELLER, 'VIC');
    await press(page, 'Send');
    await shown(page, 'The seller texted again.').waitFor();
    assert.equal(await replyBox(page).inputValue(), 'Is it in Victoria?');
    assert.deepEqual(await staffTexts(server, SELLER), []);
  });

  test('a typed reply outlives another thread, a reload and a failed send', async () => {
    const server = await start();
    await server.text(SELLER, 'ABC123');
    await server.text(OTHER_SELLER, 'XYZ789');
    const page = await open(server, { as: server.staff, viewport: DESK });
    const typed = 'a'.repeat(161);

    await press(page, /0491 570 156/);
    await replyBox(page).fill(typed);
    await shown(page, '161 characters · 2 parts').waitFor();
    await press(page, /0491 570 157/);
    await inChat(page, 'XYZ789');
    assert.equal(await replyBox(page).inputValue(), '');
    await press(page, /Unsent: aaa/);
    await inChat(page, 'ABC123');
    await page.reload();
    assert.equal(await replyBox(page).inputValue(), typed);

    await loseNextRequest(page, '**/messages');
    await press(page, 'Send');
    await shown(page, 'Your reply was not saved').waitFor();
    assert.equal(await replyBox(page).inputValue(), typed);
    await replyBox(page).press('Control+Enter');
    await inChat(page, typed);
    await shown(page, '161 characters').waitFor({ state: 'hidden' });
    assert.deepEqual(await staffTexts(server, SELLER), [typed]);
  });

  test('a reply whose answer is lost goes once, and leaves the box', async () => {
    const server = await start();
    await server.text(SELLER, 'ABC123');
    const page = await open(server, { as: server.staff, path: threadPath(SELLER) });
    await page.route('**/settle', (route) => route.abort());
    await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
    await replyBox(page).fill('Is it in Victoria?');
    await press(page, 'Send');
    await shown(page, "We can't tell yet whether your reply was saved").waitFor();
    await press(page, 'Send');

    await page.unroute('**/settle');
    await shown(page, 'Your reply was saved').waitFor();
    await shown(page, '18 characters').waitFor({ state: 'hidden' });
    assert.deepEqual(await staffTexts(server, SELLER), ['Is it in Victoria?']);
  });

  test('older texts are paged in above the one that is being read', async () => {
    const server = await start();
    await server.text(SELLER, 'ABC123');
    for (let number = 1; number <= 105; number++)
      await server.staff.post(`/staff/threads/${encodeURIComponent(SELLER)}/messages`, {
        body: `Note ${number}.`,
      });
    const page = await open(server, { as: server.staff, path: threadPath(SELLER) });
    await inChat(page, 'Note 105.');
    assert.equal(await chat(page).getByText('Note 1.').count(), 0);

    await press(page, 'Show older texts');
    await inChat(page, 'Note 1.');
    await server.text(SELLER, 'VIC');
    await chat(page).getByText('VIC', { exact: true }).waitFor();
    assert.equal(
      await chat(page)
        .getByText(/^Note \d+\.$/)
        .count(),
      105,
    );
    const [log, read] = [
      await chat(page).boundingBox(),
      await shown(page, 'Note 6.').boundingBox(),
    ];
    assert.ok(read.y >= log.y && read.y < log.y + log.height);
  });

  test('an admin releases a restored server, having been told what may be stale', async () => {
    const server = await start();
    await server.publish();
    await RestoreHold.place(server.context.db, server.clock.now());
    const page = await open(server, { as: server.staff });
    await press(page, 'Review');
    await shown(page, /Sellers who texted STOP/).waitFor();
    await shown(page, /Of 1 open listing, 0 will expire/).waitFor();
    await assertAccessible(page);
    await press(page, 'Release');
    await shown(page, /Restored from a backup/).waitFor({ state: 'hidden' });
    assert.equal(await RestoreHold.find(server.context.db), undefined);
  });

  test('on a small phone: warnings, search, pictures, opting out and spam', async () => {
    const server = await start();
    await server.text(SELLER, EVERY_FACT);
    await textPictures(server, SELLER, 2);
    await server.text(OTHER_SELLER, 'WIN A PRIZE today');
    const page = await open(server, { as: server.staff, viewport: SMALL_PHONE });
    await shown(page, /No text leaves this server.*No mail server is set/).waitFor();
    await shown(page, 'Priya Sample').waitFor();
    await assertAccessible(page);

    await page.getByRole('searchbox').fill('abc 123');
    await shown(page, '0491 570 157').waitFor({ state: 'hidden' });
    await press(page, /Priya Sample/);
    await shown(page, 'No text leaves this server.', { exact: true }).waitFor();
    await press(page, 'Enlarge picture 2 of 2');
    await page.getByRole('dialog', { name: 'Picture 2 of 2' }).waitFor();
    await assertAccessible(page);
    await press(page, 'Dismiss');

    await server.text(SELLER, 'STOP');
    await shown(page, 'The seller has opted out').waitFor();
    assert.equal(await replyBox(page).count(), 0);
    const belowLatest = (log) => log.scrollHeight - log.scrollTop - log.clientHeight < 2;
    await page.waitForFunction(belowLatest, await chat(page).elementHandle());

    await press(page, 'Back');
    await press(page, 'Clear search');
    await press(page, /0491 570 157/);
    await press(page, 'More');
    await press(page, 'Close as spam');
    await press(page, 'Close thread');
    await shown(page, /^Closed as spam\./).waitFor();
    assert.equal((await server.thread(OTHER_SELLER)).closed, true);
  });

  test('with a real gateway: no practice, and texts that wait or fail say so', async (t) => {
    let gatewayStatus = 400;
    const gateway = createServer((_request, response) => response.writeHead(gatewayStatus).end());
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    t.after(() => gateway.close());
    const server = await start({
      env: {
        SMS_GATEWAY: 'kannel',
        SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
        SMS_GATEWAY_USER: 'sample',
        SMS_GATEWAY_PASSWORD: 'sample',
        LOG_LEVEL: 'silent',
      },
    });
    await server.text(SELLER, 'ABC123');
    const page = await open(server, { as: server.staff, path: threadPath(SELLER), viewport: DESK });
    await shown(page, 'A text could not be delivered').waitFor();
    await shown(page, 'No mail server is set.').waitFor();
    assert.equal(await page.getByRole('button', { name: /practice/i }).count(), 0);

    await replyBox(page).fill('Are you there?');
    await press(page, 'Send');
    const sendAgain = chat(page).getByText('Are you there?').locator('../..').getByRole('button');
    await sendAgain.waitFor();
    await inChat(page, 'Not delivered');
    await assertAccessible(page);
    gatewayStatus = 503;
    await sendAgain.click();
    await inChat(page, 'Waiting to send');
    assert.deepEqual(await staffTexts(server, SELLER), ['Are you there?', 'Are you there?']);

    server.clock.advance(3 * MINUTE);
    await page.reload();
    await shown(page, 'Texts are waiting to go out').waitFor();
  });

  test('staff play a new seller with practice texts, marked with their name', async () => {
    const server = await start();
    const page = await open(server, { as: server.staff });
    await press(page, 'Send a practice text');
    await page.getByLabel("The seller's text").fill('Selling my car, rego ABC123');
    await assertAccessible(page);
    await press(page, 'Send practice text');
    await inChat(page, `Practice text by ${server.staff.me.displayName}`);

    await press(page, 'Practice text');
    await page.getByLabel("The seller's text").fill('VIC');
    await page.keyboard.press('Enter');
    await shown(page, 'ABC123 · VIC').waitFor();

    await press(page, 'Practice text');
    await press(page, 'Send sample pictures');
    await chat(page).getByRole('button', { name: 'Enlarge picture 4 of 4' }).waitFor();
  });
});
