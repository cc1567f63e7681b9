// A seller is never taken to have accepted what they did not.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { expireDueListings } from '../../src/services/listings/expireListings.js';
import { storeText } from '../../src/services/sellers/inbox.js';
import { noticeKindsOf, setStatus, staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { iso, menuSent, outboundOf } from './support/conversation.js';

describeOnBothDatabases('a choice', ({ start }) => {
  let market;
  before(async () => void (market = await start()));

  it('is acknowledged and waits for staff, at the amount that stands', async () => {
    const { dealers, listing, seller, view } = await menuSent(market);
    await market.quote(dealers[0], listing, 18_500);
    assert.match(await seller.say('offer 1 for $18,000 pls'), /You chose offer 1 .*\$18,500/);
    const { choice, queue } = await seller.thread();
    assert.deepEqual([choice.listingId, choice.offerNumber, queue], [listing.id, 1, 'choice']);
    assert.deepEqual(await noticeKindsOf(market, market.staff), ['choice_waiting']);
    const waiting = await view();
    assert.deepEqual([waiting.status, waiting.choice.text], ['open', 'offer 1 for $18,000 pls']);

    await market.accept(listing, 1);
    await market.runJobs();
    assert.match((await seller.heard()).join(), /^Confirmed.*\$18,500.*Motors 1.*LMCT 1001.*5550/);
    const done = await seller.thread();
    assert.deepEqual([done.choice, done.needsStaff, done.queue], [null, false, null]);
    assert.equal(await seller.say('2'), '');
  });

  it('is not read from a reaction or from words that are not all understood', async () => {
    const { seller } = await menuSent(market);
    assert.equal(await seller.say('Liked “Offer 2 is now $19,250. Reply STOP to opt out”'), '');
    assert.equal((await seller.thread()).needsStaff, false);
    assert.match(await seller.say('2 if they can do 20k'), /haven't taken it as accepting/);
    const { choice, optedOut, needsStaff } = await seller.thread();
    assert.deepEqual([choice, optedOut, needsStaff], [null, false, true]);
  });

  it("is not read from the answer to staff's question", async () => {
    const { seller } = await menuSent(market);
    await seller.act('messages', { body: 'How many keys does it have?' });
    await seller.say('2');
    assert.equal((await seller.thread()).choice, null);
    assert.match(await seller.say('offer 2'), /You chose offer 2/);
  });

  it('is not read from a number texted before the menu', async () => {
    const { seller } = await menuSent(market);
    await seller.say({ body: '1', sentAt: iso(market.clock.now() - 2 * SECOND) });
    assert.equal((await seller.thread()).choice, null);
  });

  it('follows the text written last, whichever arrives last', async () => {
    const { seller } = await menuSent(market);
    market.clock.advance(MINUTE);
    await seller.say('1', '2', { body: '1', sentAt: iso(market.clock.now() - 9 * SECOND) });
    assert.equal((await seller.thread()).choice.offerNumber, 2);
  });

  for (const text of ['actually no', 'STOP', 'withdraw', '7']) {
    it(`is put in doubt by "${text}"`, async () => {
      const { seller, view } = await menuSent(market);
      await seller.say('1', 'Thanks!');
      assert.equal((await seller.thread()).staffReason, null);
      assert.equal((await view()).choice.laterText, null);
      await seller.say(text);
      assert.match((await seller.thread()).staffReason, /after choosing/);
      assert.equal((await view()).choice.laterText, text);
    });
  }

  it('can be dismissed, and the seller is told', async () => {
    const { listing, seller } = await menuSent(market);
    await seller.say('1', 'actually no');
    await market.staff.post(staffPath(listing, 'dismiss-choice'));
    assert.match((await seller.heard())[0], /offer 1 .*Nothing has been accepted/);
    const { choice, needsStaff } = await seller.thread();
    assert.deepEqual([choice, needsStaff], [null, false]);
  });

  it('falls with its offer, and nothing is substituted', async () => {
    const { dealers, seller } = await menuSent(market);
    await seller.say('2');
    await setStatus(market, dealers[1], 'closed');
    const [news, menu] = await seller.heard();
    assert.match(news, /offer 2 .* was withdrawn/);
    assert.deepEqual(menu.match(/^\d+\)/gm), ['1)']);
    assert.equal((await seller.thread()).choice, null);
  });

  it('must name the car or the amount when the phone has two', async () => {
    const { seller } = await menuSent(market, { registration: 'AAA111' });
    const second = await menuSent(market, {
      registration: 'BBB222',
      seller: { phone: seller.phone },
    });
    await seller.heard();
    assert.match(await seller.say('1'), /^Which car.*BBB222 or AAA111/);
    assert.equal((await seller.thread()).choice, null);
    await seller.say('1 BBB222');
    assert.equal((await seller.thread()).choice.listingId, second.listing.id);
  });

  it('must name the amount for a week after a relisting', async () => {
    const { dealers, listing, seller } = await menuSent(market);
    await market.staff.post(staffPath(listing, 'withdraw'));
    const relisted = await market.staff.post(staffPath(listing, 'relist'));
    for (const step of ['verify', 'publish']) await market.staff.post(staffPath(relisted, step));
    await market.quote(dealers[1], relisted, 16_000);
    await market.runJobs();
    assert.match((await seller.heard()).at(-1), /number and amount/);
    assert.match(await seller.say('1'), /number and its amount/);
    assert.doesNotMatch(await seller.say('1 $18,000'), /You chose/);
    assert.match(await seller.say('1 $16,000'), /You chose offer 1/);
  });

  it('texted in time can be recorded for a day after closing', async () => {
    const [first, second] = [await menuSent(market), await menuSent(market)];
    market.clock.set(first.closesAt - 1);
    await Promise.all([first.seller.say('1'), second.seller.say('1')]);
    market.clock.advance(DAY - HOUR);
    await market.runJobs();
    assert.match(await first.seller.say('2'), /offers have closed/);
    assert.equal((await market.accept(first.listing, 1)).status, 'accepted');

    market.clock.advance(2 * HOUR);
    await market.runJobs();
    assert.match((await second.seller.heard()).at(-1), /has expired/);
    assert.equal((await second.seller.thread()).choice, null);
  });

  it('is refused from closing time on, even if dated in the future', async () => {
    const { seller, closesAt, view } = await menuSent(market);
    market.clock.set(closesAt);
    const said = await seller.say({ body: '1', sentAt: iso(closesAt + DAY) });
    assert.match(said, /offers have closed/);
    assert.equal((await seller.thread()).messages.at(-1).at, iso(closesAt));
    assert.equal((await view()).status, 'expired');
  });

  it('that was stored in time outlives a crash, and expiry waits for it', async () => {
    const { listing, seller, closesAt } = await menuSent(market);
    market.clock.set(closesAt - 1);
    await storeText(market.context, { phone: seller.phone, body: '2' });
    await market.pause();
    market.clock.advance(HOUR);
    await market.resume();
    while (await expireDueListings(market.context));
    await market.runJobs();
    assert.equal((await market.accept(listing, 2)).deal.amount, 19_250);
  });

  it('that races with expiry is either held or refused, and the seller is told which', async () => {
    const scenes = [];
    for (let count = 0; count < 6; count++) scenes.push(await menuSent(market));
    const { closesAt } = scenes[0];
    market.clock.set(closesAt);
    await Promise.all([
      ...scenes.map(({ seller }) => seller.say({ body: '1', sentAt: iso(closesAt - 1) })),
      scenes[0].view().then(() => expireDueListings(market.context)),
    ]);
    await market.runJobs();
    for (const { seller, view } of scenes) {
      const told = outboundOf(await seller.thread())
        .map(({ body }) => body)
        .join();
      const outcome = [/You chose/.test(told), /has expired/.test(told), /closed/.test(told)];
      const { status } = await view();
      assert.deepEqual(outcome, status === 'open' ? [true, false, false] : [false, true, true]);
    }
  });
});
