// What a seller is sent while their car is open, and when.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { SegmentedMessage } from 'sms-segments-calculator';
import { setStatus, staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { menuSent, sellerOf, threadPath } from './support/conversation.js';

describeOnBothDatabases('menus', ({ start }) => {
  let market;
  let day = 0;
  before(async () => {
    market = await start({ env: { SMS_MENU_GAP_SECONDS: '300', SMS_QUIET_HOURS: '21-8' } });
  });

  /** A menu sent at noon in Melbourne, on a day of its own. */
  function scene(values) {
    market.clock.set(Date.parse('2027-03-01T12:00+11:00') + (day += 3) * 24 * HOUR);
    return menuSent(market, values);
  }

  async function heardAfter(seller, wait = 0) {
    market.clock.advance(wait);
    await market.runJobs();
    return seller.heard();
  }

  it('lists offers highest first, and merges changes within the gap into one menu', async () => {
    const { menu, dealers, listing, seller } = await scene({ make: 'Škoda', model: 'Octavia™' });
    assert.match(
      menu,
      /Skoda Octavia .*\n2\) \$19,250 Sample Motors 2 \(highest\)\n1\) \$18,000 Sample Motors 1\nMore offers may come/,
    );

    await market.quote(dealers[0], listing, 19_500);
    assert.deepEqual(await heardAfter(seller), []);
    await market.quote(dealers[0], listing, 20_000);
    assert.deepEqual(await heardAfter(seller, 5 * MINUTE - 1), []);
    const [merged, another] = await heardAfter(seller, 1);
    assert.match(merged, /\n1\) \$20,000 .*\n2\) \$19,250 /);
    assert.doesNotMatch(merged, /More offers may come/);
    assert.equal(another, undefined);
  });

  it('holds a change that does not better the top offer for six gaps, but not near closing', async () => {
    const { dealers, listing, seller, closesAt } = await scene();
    await market.quote(dealers[0], listing, 18_100);
    assert.deepEqual(await heardAfter(seller, 30 * MINUTE - 1), []);
    assert.match((await heardAfter(seller, 1)).join(), /\$18,100/);

    await market.quote(dealers[0], listing, 18_200);
    assert.deepEqual(await heardAfter(seller, 10 * MINUTE), []);
    await market.quote(dealers[1], listing, 19_300);
    assert.match((await heardAfter(seller)).join(), /\$19,300[^]*\$18,200/);

    market.clock.set(closesAt - 3 * HOUR);
    await seller.say('OFFERS');
    await market.quote(dealers[0], listing, 18_300);
    assert.match((await heardAfter(seller, 5 * MINUTE)).join(), /\$18,300/);
  });

  it('waits for morning, unless the seller texts', async () => {
    const { dealers, listing, seller } = await scene();
    market.clock.advance(10 * HOUR);
    await market.quote(dealers[0], listing, 19_500);
    assert.deepEqual(await heardAfter(seller, HOUR), []);
    await seller.say('thanks');
    assert.match((await heardAfter(seller))[0], /\$19,500/);

    market.clock.advance(HOUR);
    await market.quote(dealers[0], listing, 20_000);
    await setStatus(market, dealers[1], 'closed');
    assert.deepEqual(await heardAfter(seller, 8 * HOUR - 1), []);
    assert.match((await heardAfter(seller, 1))[0], /\$20,000/);
  });

  it('reminds once, hurries in the last minutes, and tells of expiry', async () => {
    const { dealers, listing, seller, closesAt } = await scene();
    market.clock.set(closesAt - 3 * HOUR);
    assert.match((await heardAfter(seller)).join(), /^Reminder: offers .* 12:00 pm VIC time/);

    market.clock.set(closesAt - 5 * MINUTE);
    await market.quote(dealers[0], listing, 19_500);
    assert.equal((await heardAfter(seller)).length, 1);
    await market.quote(dealers[0], listing, 20_000);
    assert.match((await heardAfter(seller, 30 * SECOND))[0], /\$20,000/);
    assert.match((await heardAfter(seller, 5 * MINUTE)).join(), /^Your .* has expired/);
  });

  it("drops a closed dealership's offer at once, and says when none is left", async () => {
    const { dealers, seller } = await scene();
    await setStatus(market, dealers[1], 'closed');
    assert.match((await heardAfter(seller)).join(), /^Offer 2 .* is no longer available\.$/);
    const answer = await seller.say('2');
    assert.match(answer, /Offer 2 isn't available[^]*\n1\) \$18,000/);
    assert.doesNotMatch(answer, /19,250/);
    assert.equal((await seller.thread()).choice, null);

    await setStatus(market, dealers[0], 'suspended');
    assert.match((await heardAfter(seller, 5 * MINUTE)).at(-1), /no offers standing/);
  });

  it('sends nothing after a polite STOP, and the menu again after START', async () => {
    const { dealers, listing, seller, view } = await scene();
    assert.match(await seller.say('stop pls, ta'), /opted out/);
    await market.quote(dealers[0], listing, 20_000);
    assert.deepEqual(await heardAfter(seller, HOUR), []);
    await market.staff.refused('wrong_status', 'post', threadPath(seller.phone, 'messages'), {
      body: 'Hello',
    });
    assert.equal((await seller.thread()).needsStaff, true);
    assert.equal((await view()).sellerOptedOut, true);
    assert.match(await seller.say('START'), /texts again[^]*\$20,000/);
  });

  it('flags a wish to withdraw, and leaves the listing to staff', async () => {
    const { listing, seller, view } = await scene();
    assert.match(await seller.say('WITHDRAW'), /confirm by text/);
    const { status, sellerWantsToWithdraw } = await view();
    assert.deepEqual([status, sellerWantsToWithdraw], ['open', true]);

    await market.staff.post(staffPath(listing, 'withdraw'));
    assert.match((await seller.heard())[0], /has been withdrawn/);
    const { wantsToWithdraw, needsStaff } = await seller.thread();
    assert.deepEqual([wantsToWithdraw, needsStaff], [false, false]);
  });

  it('moves to a new phone, which must choose for itself', async () => {
    const { listing, seller: old, view } = await scene();
    await old.say('1');
    const seller = sellerOf(market);
    await market.staff.patch(staffPath(listing), { seller: { phone: seller.phone } });
    const [notice, live, menu] = await seller.heard();
    assert.match(`${notice}\n${live}\n${menu}`, /STOP[^]*is now live[^]*\$19,250/);

    assert.equal(await old.say('2'), '');
    assert.equal((await view()).choice, null);
    await seller.say('2');
    assert.equal((await view()).choice.offerNumber, 2);
  });

  it('fits 40 offers in a few parts, and takes only an offer that it has shown', async () => {
    const { listing, seller } = await scene();
    const dealers = await Promise.all(Array.from({ length: 38 }, () => market.addDealer()));
    for (const [index, dealer] of dealers.entries()) {
      await market.quote(dealer, listing, 20_000 + index);
    }
    const [menu] = await heardAfter(seller, 5 * MINUTE);
    assert.ok(new SegmentedMessage(menu).segmentsCount <= 4);
    assert.match(menu, /\n40\) \$20,037 [^]*Reply OFFERS to see \d+ more/);

    assert.match(await seller.say('3'), /hadn't sent you offer 3/);
    assert.equal((await seller.say('OFFERS')).match(/^\d+\) \$/gm).length, 40);
    assert.match(await seller.say('3'), /You chose offer 3 .*\$20,000/);
  });
});
