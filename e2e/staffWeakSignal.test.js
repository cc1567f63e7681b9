// Staff work on through lost replies and a lost connection, and nothing is made twice.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeInBrowser, press, shown } from './support/browser.js';
import { chooseFiles, editorPath, field, jpegFile, reread } from './support/listings.js';

/** The next POST to this path reaches the server, but its reply does not reach the page. */
async function loseNextReply(page, path) {
  await page.evaluate((ending) => {
    const { open } = window.XMLHttpRequest.prototype;
    window.XMLHttpRequest.prototype.open = function openAndLose(method, url, ...rest) {
      if (method === 'POST' && url.endsWith(ending)) {
        window.XMLHttpRequest.prototype.open = open;
        this.addEventListener('load', () => this.dispatchEvent(new Event('error')));
      }
      open.call(this, method, url, ...rest);
    };
  }, path);
}

describeInBrowser('Staff on a weak signal', ({ start, open }) => {
  test('a photo whose reply was lost is not called a failure, and is added once', async () => {
    const server = await start();
    const draft = await server.addDraft({ photoCount: 0 });
    const page = await open(server, { as: server.staff, path: editorPath(draft) });
    await page.route('**/settle', (route) => route.abort());
    await loseNextReply(page, '/photos');
    await chooseFiles(page, [await jpegFile('front.jpg', 60)]);
    await shown(page, "We can't tell yet whether the photo was saved").waitFor();

    await page.unroute('**/settle');
    await shown(page, /can't tell yet/).waitFor({ state: 'hidden' });
    await shown(page, '1 added').waitFor();
    assert.equal((await reread(server, draft)).photos.length, 1);
  });

  test('a screen that is first opened offline shows, and fills once the signal is back', async () => {
    const server = await start();
    await server.publish();
    const page = await open(server, { as: server.staff });
    await page.getByRole('heading', { name: 'Intake' }).waitFor();
    await page.context().setOffline(true);
    await press(page, 'Listings', 'tab');
    await shown(page, 'The server could not be reached').waitFor();
    await page.context().setOffline(false);
    await press(page, /Asking \$/);

    await field(page, 'Seller name').waitFor();
    await page.context().setOffline(true);
    await shown(page, /What you type is kept/).waitFor();
  });
});
