// What staff have typed or picked survives a lost reply, a second tab and an ended sign-in.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DESK, describeInBrowser, press, shown, signIn } from './support/browser.js';
import { addColleague } from './support/intake.js';
import { chooseFiles, editorPath, field, jpegFile, reread } from './support/listings.js';
import { loseNextReply } from './support/network.js';

const threadPath = ({ seller }) => `intake/${encodeURIComponent(seller.phone)}`;
const replyBox = (page) => page.getByRole('textbox', { name: /reply/i });

async function holds(box, text) {
  await box.and(box.page().locator('input, textarea')).waitFor();
  await box
    .page()
    .waitForFunction(
      ([element, value]) => element.value === value,
      [await box.elementHandle(), text],
    );
}

const storedText = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

describeInBrowser('Staff’s unsent work', ({ start, open }) => {
  async function secondTab(server, page, path) {
    const tab = await page.context().newPage();
    await tab.goto(`${server.url}/app/${path}`);
    return tab;
  }

  test('a first Save whose reply was lost merges with what a colleague did since', async () => {
    const server = await start();
    const colleague = await addColleague(server, 'Dana Sample');
    const page = await open(server, { as: server.staff, path: 'staff/listing', viewport: DESK });
    await field(page, 'Registration').fill('ABC123');
    await field(page, 'Model').fill('Camry');
    await field(page, 'Variant').fill('Ascent');
    await page.route('**/settle', (route) => route.abort());
    await loseNextReply(page, '**/staff/listings');
    await press(page, 'Save');
    await shown(page, "We can't tell yet whether the new listing was saved").waitFor();

    const [draft] = (await server.staff.get('/staff/listings')).items;
    const hers = { state: 'VIC', vin: '6T1BF3FK00X999999', model: 'Aurion', colour: 'Red' };
    await colleague.patch(`/staff/listings/${draft.id}`, hers);
    await colleague.post(`/staff/listings/${draft.id}/verify`);
    await field(page, 'Variant').fill('');
    await field(page, 'Colour').fill('Blue');
    await field(page, 'Year').fill('2019');
    await page.unroute('**/settle');

    await shown(page, 'Dana Sample changed this while you were editing').waitFor();
    await press(page, 'Use theirs');
    await shown(page, 'Dana Sample changed this listing').waitFor();
    await press(page, 'Save');
    await shown(page, 'Saved', { exact: true }).waitFor();
    const { status, vin, model, colour, variant, year } = await reread(server, draft);
    assert.deepEqual(
      [status, vin, model, colour, variant, year],
      ['verified', hers.vin, 'Aurion', 'Red', null, 2019],
    );
    assert.equal((await server.staff.get('/staff/listings')).items.length, 1);
  });

  test('a change that arrives live must be read before Verify', async () => {
    const server = await start();
    const draft = await server.addDraft();
    const page = await open(server, { as: server.staff, path: editorPath(draft) });
    await field(page, 'VIN').waitFor();
    await server.staff.patch(`/staff/listings/${draft.id}`, { vin: '6T1BF3FK00X999999' });
    await shown(page.getByRole('alert'), `VIN: ${draft.vin} → 6T1BF3FK00X999999`).waitFor();
    await page.getByRole('button', { name: 'I’ve read it', disabled: false }).waitFor();
    assert.ok(await page.getByRole('button', { name: 'Verify' }).isDisabled());
  });

  test('two tabs each keep their own listing and reply through a reload', async () => {
    const server = await start();
    const [first, second] = [await server.addDraft(), await server.addDraft()];
    const one = await open(server, { as: server.staff, path: threadPath(first), viewport: DESK });
    const two = await secondTab(server, one, threadPath(second));
    const three = await secondTab(server, one, threadPath(second));
    const tabs = [one, two, three];
    for (const tab of tabs) await field(tab, 'Colour').waitFor();
    for (const [index, tab] of tabs.entries()) {
      await replyBox(tab).fill(`Reply ${index}`);
      await field(tab, 'Colour').fill(`Colour ${index}`);
    }

    for (const [index, tab] of tabs.entries()) {
      await tab.reload();
      await holds(replyBox(tab), `Reply ${index}`);
      await holds(field(tab, 'Colour'), `Colour ${index}`);
    }
    await one.close();
    await holds(replyBox(await secondTab(server, two, threadPath(first))), 'Reply 0');
  });

  test('a reply outlives an ended sign-in, but not signing out or another member', async () => {
    const server = await start();
    const draft = await server.addDraft();
    const dana = await addColleague(server, 'Dana Sample');
    const page = await open(server, { as: dana, path: threadPath(draft), viewport: DESK });
    const reopen = async (member) => {
      await signIn(page, member.email);
      await page.getByRole('tab', { name: /Intake/ }).waitFor();
      await page.goto(`${server.url}/app/${threadPath(draft)}`);
    };
    async function endSignIn() {
      await server.context.db.deleteFrom('sessions').where('memberId', '=', dana.me.id).execute();
      await page.reload();
      await field(page, 'Email').waitFor();
      await page.reload();
    }

    await replyBox(page).fill('Is it a manual?');
    await endSignIn();
    await reopen(dana);
    await holds(replyBox(page), 'Is it a manual?');

    await endSignIn();
    await reopen(server.staff);
    await replyBox(page).waitFor();
    assert.doesNotMatch(await storedText(page), /manual/);

    await replyBox(page).fill('Any rust?');
    const other = await secondTab(server, page, 'settings');
    await press(other, 'Sign out');
    await field(page, 'Email').waitFor();
    await page.waitForFunction(
      () => !JSON.stringify([localStorage, sessionStorage]).includes('491570'),
    );
  });

  test('a photo stuck at 100% lets the rest go on, and nothing drops it without a question', async () => {
    const server = await start();
    await server.addDealer();
    const draft = await server.staff.post(`/staff/listings/${(await server.addDraft()).id}/verify`);
    const page = await open(server, { as: server.staff, path: editorPath(draft) });
    await page.evaluate(() => {
      const { send } = window.XMLHttpRequest.prototype;
      window.XMLHttpRequest.prototype.send = function sendAndHang(body) {
        if (!(body instanceof FormData)) return send.call(this, body);
        window.XMLHttpRequest.prototype.send = send;
        const sentWhole = { lengthComputable: true, loaded: 1, total: 1 };
        return this.upload.dispatchEvent(new ProgressEvent('progress', sentWhole));
      };
    });
    await chooseFiles(page, [await jpegFile('stuck.jpg', 60), await jpegFile('next.jpg', 61)]);
    await shown(page, '100%').waitFor();
    await shown(page, '4 added').waitFor();

    await press(page, 'Publish');
    await shown(page, 'Publish without 1 photo?').waitFor();
    await press(page, 'Cancel');
    await press(page, 'Back');
    await shown(page, 'Leave without 1 photo?').waitFor();
    await press(page, 'Keep editing');
    const question = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    await (await question).dismiss();

    const settled = page.waitForResponse('**/settle');
    await press(page, 'Retry stuck.jpg');
    assert.deepEqual(await (await settled).json(), { saved: false });
    await shown(page, '5 added').waitFor();
    assert.equal(await page.getByText('was not saved').count(), 0);
  });

  test('a figure is regrouped as it is edited, and notes that name the seller say so', async () => {
    const server = await start();
    const draft = await server.addDraft({ odometerKm: 8500, seller: { name: 'Zelda Sample' } });
    const page = await open(server, { as: server.staff, path: editorPath(draft), viewport: DESK });
    const odometer = field(page, 'Odometer');
    await odometer.focus();
    await odometer.evaluate((input) => input.setSelectionRange(5, 5));
    await page.keyboard.type('0');
    await holds(odometer, '85,000 km');
    await page.keyboard.type('1');
    await holds(odometer, '850,001 km');
    await page.keyboard.press('Backspace');

    await field(page, 'Condition notes').fill('Call Zelda Sample after 5');
    await press(page, 'Save');
    await shown(page, '“Zelda Sample”').waitFor();
    await field(page, 'Condition notes').fill('Quoted 2500-3000 for repair');
    await press(page, 'Save');
    await shown(page, 'Odometer: 8,500 km → 85,000 km').waitFor();
  });
});
