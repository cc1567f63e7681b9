// With no app open, a dealer's mobile is reached through the real Kannel. The wait for a device is real.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SECOND } from '@dealer-car-buying/rules/durations';
import { codeInText } from '../support/recordingGateway.js';
import { until } from '../support/waiting.js';
import { startKannel, withKannel } from './support/kannel.js';

const MOBILE = '61491578957';

it('confirms a mobile, texts a car and a win, and obeys STOP', withKannel, async (test) => {
  const { kannel, market, stop } = await startKannel();
  test.after(stop);
  // The wait ends after a minute.
  const received = (words) =>
    until(
      () =>
        kannel.carrier.texts.find(({ to, body }) => to.endsWith(MOBILE) && body.includes(words)),
      words,
    );

  const dealer = await market.addDealer();
  await dealer.post('/me/texts/code', { phone: MOBILE });
  const code = codeInText((await received('your code')).body);
  await dealer.post('/me/texts/confirm', { code, choice: 'cars' });
  const wanted = await market.publish({ model: 'Prius' });
  await market.quote(dealer, wanted, 19_000);

  const startedAt = Date.now();
  const listing = await market.publish();
  await market.accept(wanted, 1);
  const [car] = await Promise.all([
    received('New: 2019'),
    received('You won the 2019 Toyota Prius'),
  ]);
  test.diagnostic(`Both arrived after ${(Date.now() - startedAt) / SECOND} s`);
  assert.ok(car.body.includes(`/app/listings/${listing.id} `));

  await kannel.carrier.deliver(MOBILE, { short_message: 'Stop' });
  await received('no more alerts');
  assert.equal((await dealer.get('/me/texts')).stopped, true);
  const { items } = await market.staff.get('/staff/threads');
  assert.ok(items.every(({ phone }) => !phone.endsWith(MOBILE)));
});
