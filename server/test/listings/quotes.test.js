// First quotes, raises, retries and mistyped quotes.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { AMOUNT_MESSAGE } from '@dealer-car-buying/rules/quotes';
import { describeOnBothDatabases } from '../support/databases.js';
import {
  amountsOf,
  chooseOffer,
  dealerPath,
  listed,
  noticeKindsOf,
  staffPath,
  textsTo,
  twoOffers,
} from './support.js';

const offersOf = ({ quotes }) =>
  quotes.map(({ offerNumber, amount, status }) => [offerNumber, amount, status]);

describeOnBothDatabases('quotes', ({ start }) => {
  it('takes only a strictly higher raise, which keeps its offer number', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    for (const amount of [17_500, 18_000]) {
      assert.deepEqual(
        await first.refused('quote_not_higher', 'put', dealerPath(listing, 'quote'), { amount }),
        {
          code: 'quote_not_higher',
          message: 'You can only raise your quote',
        },
      );
    }
    await market.quote(first, listing, 19_500);
    const after = await market.staff.get(staffPath(listing));
    assert.deepEqual(offersOf(after), [
      [1, 19_500, 'active'],
      [2, 19_250, 'active'],
    ]);
    assert.deepEqual(
      after.timeline
        .slice(-3)
        .map(({ kind, amount, previousAmount }) => [kind, amount, previousAmount]),
      [
        ['quoted', 18_000, undefined],
        ['quoted', 19_250, undefined],
        ['raised', 19_500, 18_000],
      ],
    );
  });

  it('takes whole dollars from 500 to 2,000,000 and says so otherwise', async () => {
    const market = await start();
    const [dealer, listing] = [await market.addDealer(), await market.publish()];
    for (const amount of [499, 2_000_001, 18_000.5, -1, 1e21, '18000', null, undefined]) {
      const { fields } = await dealer.refused('invalid', 'put', dealerPath(listing, 'quote'), {
        amount,
      });
      assert.deepEqual(fields, { amount: AMOUNT_MESSAGE });
    }
    await market.quote(dealer, listing, 500);
    const { myQuote } = await market.quote(dealer, listing, 2_000_000);
    assert.deepEqual(amountsOf(myQuote.revisions), [500, 2_000_000]);
  });

  it('ends at the higher amount when an owner and a manager raise at once', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const manager = await market.addManager(owner);
    for (let round = 0; round < 6; round++) {
      const listing = await market.publish();
      // Without a standing quote, the same race is between two first quotes.
      if (round < 4) await market.quote(owner, listing, 18_000);
      const sends = [
        [owner, 19_000],
        [manager, 18_500],
      ];
      await Promise.all(
        (round % 2 ? sends : sends.toReversed()).map(([member, amount]) =>
          member.request('put', dealerPath(listing, 'quote'), { amount }),
        ),
      );
      const after = await market.staff.get(staffPath(listing));
      assert.deepEqual([offersOf(after), after.quoteCount], [[[1, 19_000, 'active']], 1]);
      const amounts = amountsOf(after.timeline.filter(({ amount }) => amount));
      assert.deepEqual(amounts, amounts.toSorted());
    }
  });

  it('refuses a quote exactly at closing, with the expiry job paused, and sends no text', async () => {
    const market = await start();
    const [dealer, listing] = [await market.addDealer(), await market.publish()];
    await market.runJobs();
    market.clock.set(listing.closesAt);
    const before = await market.thread(listing.seller.phone);
    const { message } = await dealer.refused(
      'quoting_closed',
      'put',
      dealerPath(listing, 'quote'),
      { amount: 500 },
    );
    assert.equal(message, 'Quoting has closed');
    assert.deepEqual((await market.staff.get(staffPath(listing))).quotes, []);
    assert.deepEqual(await market.thread(listing.seller.phone), before);
    assert.doesNotMatch((await textsTo(market, listing)).join(), /\$500/);
  });

  it('answers a retry with success, even after a later raise or the end of quoting', async () => {
    const market = await start();
    const { first, second, listing } = await twoOffers(market);
    const path = dealerPath(listing, 'quote');
    const key = { 'idempotency-key': 'sample key' };
    const retry = () => first.put(path, { amount: 19_000 }, key);
    await Promise.all([retry(), retry(), retry()]);
    await first.refused('invalid', 'put', path, { amount: 19_100 }, key);
    assert.equal((await second.put(path, { amount: 19_300 }, key)).myQuote.amount, 19_300);

    await market.quote(first, listing, 20_000);
    await market.accept(listing, 1);
    assert.deepEqual(amountsOf((await retry()).myQuote.revisions), [18_000, 19_000, 20_000]);
  });

  it('lets staff withdraw a mistyped quote, and the dealership quote afresh under a new number', async () => {
    const market = await start();
    const { staff } = market;
    const { first, second, listing } = await twoOffers(market);
    await market.quote(first, listing, 190_000);
    await chooseOffer(market, listing, 1);
    const [mistyped] = (await staff.get(staffPath(listing))).quotes;
    const path = staffPath(listing, `quotes/${mistyped.id}/withdraw`);
    await staff.refused('invalid', 'post', path, { reason: ' ' });
    const after = await staff.post(path, { reason: 'An extra zero' });
    assert.deepEqual([after.choice, after.timeline.at(-1).reason], [null, 'An extra zero']);
    await staff.refused('wrong_status', 'post', path, { reason: 'Again' });

    assert.deepEqual(await listed(first, 'tab=quoted&status=withdrawn'), [listing.id]);
    assert.deepEqual(await listed(first, 'tab=new'), []);
    assert.deepEqual(await noticeKindsOf(market, first), ['new_listing', 'quote_withdrawn']);
    const otherCounts = () =>
      Promise.all(
        [first, second].map(
          async (dealer) => (await dealer.get(dealerPath(listing))).otherQuoteCount,
        ),
      );
    assert.deepEqual(await otherCounts(), [1, 0]);

    await market.quote(first, listing, 19_000);
    assert.deepEqual(await otherCounts(), [1, 1]);
    await staff.refused('offer_unavailable', 'post', staffPath(listing, 'accept'), {
      offerNumber: 1,
    });
    const accepted = await market.accept(listing, 3);
    assert.deepEqual(offersOf(accepted), [
      [2, 19_250, 'lost'],
      [3, 19_000, 'accepted'],
    ]);
    assert.equal(accepted.quotes[1].id, mistyped.id);
    assert.deepEqual(amountsOf(accepted.quotes[1].revisions), [18_000, 190_000, 19_000]);
  });

  it("keeps a removed member's name on their quote", async () => {
    const market = await start();
    const owner = await market.addDealer();
    const manager = await market.addManager(owner, 'Morgan Sample');
    const listing = await market.publish();
    await market.quote(manager, listing, 18_000);
    await owner.delete(`/dealership/members/${manager.me.id}`);
    await manager.refused('signed_out', 'put', dealerPath(listing, 'quote'), { amount: 19_000 });

    const { myQuote } = await owner.get(dealerPath(listing));
    const { quotes, timeline } = await market.staff.get(staffPath(listing));
    assert.equal(myQuote.status, 'active');
    assert.deepEqual(
      [
        myQuote.revisions[0].memberName,
        quotes[0].revisions[0].memberName,
        timeline.at(-1).actorName,
      ],
      Array(3).fill('Morgan Sample'),
    );
  });

  it('gives each of many quotes that arrive together its own outcome', async () => {
    const market = await start();
    const { first, second, listing } = await twoOffers(market);
    const [third, fourth] = [await market.addDealer(), await market.addDealer()];
    const send = (dealer, amount, key = crypto.randomUUID()) =>
      dealer.request('put', dealerPath(listing, 'quote'), { amount }, { 'idempotency-key': key });
    const replies = await Promise.all([
      send(first, 17_000),
      send(second, 20_000, 'sent twice'),
      send(second, 20_000, 'sent twice'),
      send(third, 15_000),
      send(fourth, 16_000),
    ]);
    assert.deepEqual(
      replies.map(({ body }) => body.code ?? body.myQuote.amount),
      ['quote_not_higher', 20_000, 20_000, 15_000, 16_000],
    );
    const { quotes, quoteCount } = await market.staff.get(staffPath(listing));
    assert.deepEqual(quotes.map(({ offerNumber }) => offerNumber).sort(), [1, 2, 3, 4]);
    assert.deepEqual([quoteCount, quotes[0].revisions.length], [4, 2]);
  });

  it('takes an empty idempotency key for none', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    for (const amount of [18_500, 19_000]) {
      const { myQuote } = await first.put(
        dealerPath(listing, 'quote'),
        { amount },
        { 'idempotency-key': '' },
      );
      assert.equal(myQuote.amount, amount);
    }
  });
});
