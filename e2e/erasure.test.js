// An erased seller leaves every screen and device, whether it is open, offline or closed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { DESK, describeInBrowser, shown } from './support/browser.js';
import { SELLER, inChat, replyBox, textPictures, threadPath } from './support/intake.js';

const TRACES = /Zebedee|491 ?570 ?156/;

const storageOf = (page) => page.evaluate('JSON.stringify([localStorage, sessionStorage])');
const assertStores = (page, words) =>
  eventually(async () => assert.match(await storageOf(page), words));

const assertForgotten = (page) =>
  eventually(async () => {
    assert.doesNotMatch(await page.locator('body').textContent(), TRACES);
    assert.doesNotMatch(await storageOf(page), TRACES);
  });

const erase = (server) => server.staff.post('/staff/sellers/erase', { phone: SELLER });

describeInBrowser('erasing a seller', ({ start, open }) => {
  test("clears a colleague's open thread and unsent reply, and an offline one's edit", async () => {
    const server = await start();
    await server.text(SELLER, 'Rego ZEB123. My name is Zebedee');
    await textPictures(server, SELLER, 1);
    const draft = await server.addDraft({ seller: { name: 'Zebedee', phone: SELLER } });
    const desk = await open(server, { as: server.staff, path: threadPath(SELLER), viewport: DESK });
    await inChat(desk, 'My name is Zebedee');
    await replyBox(desk).fill('Thanks Zebedee');
    await assertStores(desk, /Thanks Zebedee/);
    const away = await open(server, { as: server.staff, path: `staff/listing/${draft.id}` });
    await away.getByRole('textbox', { name: 'Seller name' }).fill('Zebedee Quillfeather');
    await assertStores(away, /Quillfeather/);
    await away.goto('about:blank');

    await erase(server);
    await assertForgotten(desk);
    assert.equal(await desk.locator('img[src^="blob:"]').count(), 0);
    await away.goto(`${server.url}/app/staff/listing/${draft.id}`);
    await shown(away, 'Withdrawn').waitFor();
    await assertForgotten(away);
  });

  test("clears a listing that was never saved, keeps another seller's reply, and reaches the winner", async () => {
    const server = await start();
    const dealer = await server.addDealer();
    const sold = await server.publish({ seller: { name: 'Zebedee', phone: SELLER } });
    await server.quote(dealer, sold, 18_000);
    const { deal } = await server.accept(sold, 1);
    await dealer.post(`/deals/${deal.id}/complete`);
    const winner = await open(server, { as: dealer, path: `listings/${sold.id}` });
    await assertStores(winner, /Zebedee/);

    const other = '+61491570157';
    await server.text(other, 'Rego YAK456');
    const desk = await open(server, { as: server.staff, path: threadPath(other), viewport: DESK });
    await replyBox(desk).fill('Still wanted');
    await assertStores(desk, /Still wanted/);
    await desk.goto(`${server.url}/app/staff/listing`);
    await desk.getByRole('textbox', { name: 'Seller name' }).fill('Zebedee');
    await desk.getByRole('textbox', { name: 'Seller phone' }).fill('0491 570 156');
    await assertStores(desk, /0491 570 156/);

    for (const page of [desk, winner]) await page.context().setOffline(true);
    await erase(server);
    for (const page of [desk, winner]) {
      await page.context().setOffline(false);
      await assertForgotten(page);
    }
    await assertStores(desk, /Still wanted/);
    await shown(winner, '2019 Toyota Camry').waitFor();
  });
});
