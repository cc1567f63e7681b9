// Staff settle which of several places a seller's suburb is.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  SMALL_PHONE,
  assertAccessible,
  describeInBrowser,
  press,
  shown,
} from './support/browser.js';
import { editorPath, field, reread } from './support/listings.js';

describeInBrowser("A listing's place", ({ start, open }) => {
  test('is chosen with one tap when several suburbs share the name', async () => {
    const server = await start();
    const draft = await server.staff.post('/staff/listings', {
      state: 'ACT',
      seller: { suburb: 'richmond' },
    });
    const page = await open(server, {
      as: server.staff,
      path: editorPath(draft),
      viewport: SMALL_PHONE,
    });
    await shown(page, 'Richmond NSW 2753').scrollIntoViewIfNeeded();
    await assertAccessible(page);

    await press(page, 'Richmond NSW 2753');
    assert.equal(await field(page, 'Postcode').inputValue(), '2753');
    await Promise.all([
      page.waitForResponse((reply) => reply.request().method() === 'PATCH'),
      press(page, 'Save'),
    ]);
    const { postcode, seller } = await reread(server, draft);
    assert.deepEqual([seller.suburb, postcode], ['Richmond', '2753']);
  });
});
