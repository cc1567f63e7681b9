// Which of the notifications that no device picks up are texted, and when.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, SECOND } from '@dealer-car-buying/rules/durations';
import { textMissedNotifications } from '../../src/services/notifications/fallback.js';
import { times } from '../accounts/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { openStream } from '../support/stream.js';
import { MOBILE, WAIT, startWithTexts } from './textScene.js';

const CARS = { choice: 'cars' };

/** Each text's first sentence, without the sender's name. */
const gist = (texts) => texts.map((body) => /: ([^.]*)/.exec(body)[1]);

describeOnBothDatabases('texts to dealers', ({ start }) => {
  it('texts the first new car after 30 s, then a digest of those still unread', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer(CARS);
    const first = await market.publish({ make: 'Škoda', model: 'Octavia' });
    assert.deepEqual(await market.textsAfter(WAIT - 1), []);
    assert.deepEqual(await market.textsAfter(1), [
      `Dealer Car Buying: New: 2019 Skoda Octavia. VIC - 85,000 km - asking $21,000. ${market.url}/app/listings/${first.id} Reply STOP to opt out.`,
    ]);

    const [read] = await times(5, () => market.publish());
    assert.deepEqual(await market.textsAfter(HOUR - 1), []);
    await dealer.post(`/listings/${read.id}/read`);
    const [digest, ...others] = await market.textsAfter(1);
    assert.match(digest, /: 4 new cars\. (2019 Toyota Camry, ){3}and 1 more\. http/);
    assert.deepEqual([others, await market.textsAfter(HOUR)], [[], []]);
  });

  it('texts outcomes but no cars by default, and never a seller or an amount', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer();
    const rival = await market.addDealer();
    await market.win(dealer);
    const lost = await market.publish();
    await market.quote(rival, lost, 19_000);
    await market.quote(dealer, lost, 18_000);
    await market.accept(lost, 1);
    await market.publish();

    const texts = await market.textsAfter(WAIT);
    assert.deepEqual(gist(texts).sort(), [
      'Accepted elsewhere: 2019 Toyota Camry',
      'You won the 2019 Toyota Prius',
    ]);
    assert.doesNotMatch(texts.join(), /Sam Sample|491 ?570|1[89],000/);
  });

  it('texts only cars that fit the filter, though the filter does not limit alerts', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer(CARS);
    await dealer.put('/me/filter', { yearFrom: 2019, near: '3000', withinKm: 100 });
    const seller = (suburb) => ({ name: 'Sam Sample', phone: '0491570156', suburb });
    await market.publish({ year: 2018 });
    await market.publish({ model: 'Hilux', seller: seller('Mildura') });
    await market.publish({ model: 'Yaris', seller: seller('Geelong') });
    assert.deepEqual(gist(await market.textsAfter(WAIT)), ['New: 2019 Toyota Yaris']);
  });

  it('texts only what no device showed', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer(CARS);
    const stream = await openStream(market, dealer, { acknowledge: true });
    await market.publish();
    await market.win(dealer);
    const { id } = await stream.next(({ kind }) => kind === 'won');
    await dealer.post('/me/notifications/seen', { eventIds: [id] });
    assert.deepEqual(gist(await market.textsAfter(WAIT)), ['New: 2019 Toyota Camry']);
  });

  it("holds all but a win through the quiet hours of the member's own state", async () => {
    const market = await startWithTexts(start, { SMS_QUIET_HOURS: '21-8' });
    const dealer = await market.addTextedDealer({ ...CARS, state: 'western australia' });
    market.clock.set('2027-03-01T21:30:00+08:00');
    await times(2, () => market.publish());
    await market.win(dealer);
    assert.deepEqual(gist(await market.textsAfter(WAIT)), ['You won the 2019 Toyota Prius']);

    market.clock.set('2027-03-02T07:59:59+08:00');
    assert.deepEqual(await market.textsAfter(), []);
    assert.deepEqual(gist(await market.textsAfter(SECOND)), ['2 new cars']);
  });

  it('stops at the daily cap, which holds back no win', async () => {
    const market = await startWithTexts(start, { DEALER_TEXTS_PER_DAY: '2' });
    const dealer = await market.addTextedDealer(CARS);
    const counts = [];
    for (let round = 0; round < 4; round += 1) {
      await market.publish();
      counts.push((await market.textsAfter(HOUR)).length);
    }
    assert.deepEqual(counts, [1, 1, 0, 0]);
    await market.win(dealer);
    assert.deepEqual(gist(await market.textsAfter(WAIT)), ['You won the 2019 Toyota Prius']);
    assert.deepEqual(gist(await market.textsAfter(DAY - 3 * HOUR)), ['2 new cars']);
  });

  it("waits behind sellers' texts and for a gateway that is down, and goes once", async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer();
    await market.win(dealer);
    market.sms.isDown = true;
    market.clock.advance(WAIT);
    await Promise.all([1, 2].map(() => textMissedNotifications(market.context)));
    assert.deepEqual(await market.textsAfter(), []);

    market.sms.isDown = false;
    market.clock.advance(HOUR);
    await market.runJobs();
    const phones = market.sms.sent.map(({ phone }) => phone);
    assert.ok(phones.length > 1);
    assert.equal(phones.indexOf(MOBILE), phones.length - 1);
  });

  for (const [what, end] of Object.entries({
    'notifications are turned off': (dealer) =>
      dealer.patch('/me', { notificationsEnabled: false }),
    'the mobile is removed': (dealer) => dealer.delete('/me/texts'),
    'the dealership is suspended': (dealer, { staff }) =>
      staff.put(`/staff/dealerships/${dealer.dealership.id}/status`, { status: 'suspended' }),
    'the mobile says STOP': (_, market) => market.text(MOBILE, 'STOP'),
  })) {
    it(`drops a text that is waiting when ${what}`, async () => {
      const market = await startWithTexts(start);
      const dealer = await market.addTextedDealer();
      await market.win(dealer);
      market.sms.isDown = true;
      await market.textsAfter(WAIT);
      await end(dealer, market);
      market.sms.isDown = false;
      assert.doesNotMatch((await market.textsAfter(HOUR / 2)).join(), /You won/);
    });
  }

  it("drops a removed member's waiting text, and takes their mobile for a seller's", async () => {
    const market = await startWithTexts(start);
    const owner = await market.addDealer();
    const manager = await market.addManager(owner);
    await market.confirmMobile(manager);
    await market.win(owner);
    market.sms.isDown = true;
    await market.textsAfter(WAIT);
    await owner.delete(`/dealership/members/${manager.me.id}`);
    market.sms.isDown = false;
    assert.deepEqual(await market.textsAfter(HOUR / 2), []);
    await market.text(MOBILE, 'Rego ABC123');
    assert.equal((await market.thread(MOBILE)).facts.registration, 'ABC123');
  });
});
