// An invitation may be the first that its reader hears of the service.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startWithMail } from '../support/mailServer.js';
import { startTestServer } from '../support/testServer.js';

it('says what the service is, and names only the apps that the operator has', async (test) => {
  const ANDROID_APP_URL = 'https://example.com/android';
  const market = await startWithMail(test, startTestServer, { ANDROID_APP_URL });
  test.after(market.stop);
  const owner = await market.addDealer();
  await owner.post('/dealership/members', { email: 'kim@example.com' });

  const { text } = (await market.mailAfter()).find(({ to }) => to === 'kim@example.com');
  assert.match(text, /cars from private sellers/);
  assert.ok(text.includes(`Android: ${ANDROID_APP_URL}`));
  assert.ok(text.includes(`${market.url}/app/ (on a phone, choose Add to Home Screen`));
  assert.doesNotMatch(text, /iPhone/);
});
