// How a listing ends: accepted, expired or withdrawn, and what may follow.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { openStream } from '../support/stream.js';
import {
  chooseOffer,
  dealerPath,
  listed,
  noticeKindsOf,
  notificationsOf,
  staffPath,
  twoOffers,
} from './support.js';

const statusesOf = ({ status, quotes }) => [status, ...quotes.map((quote) => quote.status)];

describeOnBothDatabases('outcomes', ({ start }) => {
  it('releases the seller to the winning dealership alone, and tells both sides', async () => {
    const market = await start();
    const watcher = await market.addDealer();
    const { first, second, listing } = await twoOffers(market);
    const colleague = await market.addManager(first);
    const accepted = await market.accept(listing, 1);
    assert.deepEqual(statusesOf(accepted), ['accepted', 'lost', 'accepted']);
    assert.equal(accepted.timeline.at(-1).byText, false);

    const { name, phone } = listing.seller;
    for (const member of [first, colleague]) {
      const { items } = await member.get('/listings?tab=done');
      assert.deepEqual(
        items.map(({ seller, deal }) => [seller, deal.amount]),
        [[{ name, phone }, 18_000]],
      );
      assert.deepEqual(await listed(member, 'tab=quoted'), []);
      assert.deepEqual((await notificationsOf(market, member)).at(-1), {
        kind: 'won',
        listingId: listing.id,
        title: 'You won the 2019 Toyota Camry',
        body: 'Open Deal Done to call the seller.',
      });
    }
    for (const member of [second, watcher]) {
      const { seller, deal } = await member.get(dealerPath(listing));
      assert.deepEqual([seller, deal, await listed(member, 'tab=new')], [null, null, []]);
      await member.refused('not_found', 'post', `/deals/${accepted.deal.id}/complete`);
      await member.refused('quoting_closed', 'put', dealerPath(listing, 'quote'), {
        amount: 30_000,
      });
    }
    assert.deepEqual(await noticeKindsOf(market, second), ['new_listing', 'lost']);
    assert.deepEqual(await noticeKindsOf(market, watcher), ['new_listing']);

    const { deal } = await colleague.post(`/deals/${accepted.deal.id}/complete`);
    market.clock.advance(DAY);
    assert.deepEqual((await first.post(`/deals/${deal.id}/complete`)).deal, deal);
  });

  it('makes the deal at the current amount, once staff have confirmed that amount', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    await chooseOffer(market, listing, 1);
    await market.quote(first, listing, 18_400);
    const path = staffPath(listing, 'accept');
    await market.staff.refused('offer_unavailable', 'post', path, { offerNumber: 3 });
    const { message } = await market.staff.refused('edit_conflict', 'post', path, {
      offerNumber: 1,
      amount: 18_000,
    });
    assert.match(message, /\$18,400/);
    const { deal, choice, timeline } = await market.staff.post(path, {
      offerNumber: 1,
      amount: 18_400,
    });
    assert.deepEqual([deal.amount, choice, timeline.at(-1).byText], [18_400, null, true]);
  });

  it('expires at closing without the job, which only records it and tells people once', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    market.clock.set(Date.parse(listing.closesAt) - 1);
    await market.quote(first, listing, 18_100);
    market.clock.advance(1);
    const views = () =>
      Promise.all(
        [
          dealerPath(listing),
          '/listings?tab=quoted&status=expired',
          '/listings?tab=quoted&status=open',
        ].map((path) => first.get(path)),
      );
    const unrecorded = await views();
    const [detail, expired, open] = unrecorded;
    assert.deepEqual(
      [detail.status, detail.myQuote.status, expired.items.length, open.items.length],
      ['expired', 'expired', 1, 0],
    );
    assert.deepEqual(
      statusesOf(await market.staff.get(staffPath(listing))),
      Array(3).fill('expired'),
    );
    await market.staff.refused('wrong_status', 'post', staffPath(listing, 'accept'), {
      offerNumber: 1,
    });
    await market.staff.refused('wrong_status', 'post', staffPath(listing, 'withdraw'));

    await Promise.all([market.runJobs(), market.runJobs()]);
    assert.deepEqual(await views(), unrecorded);
    assert.deepEqual(await noticeKindsOf(market, first), ['new_listing', 'expired']);
  });

  it('lets staff record late only the offer that the seller chose in time', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    await chooseOffer(market, listing, 1);
    market.clock.set(Date.parse(listing.closesAt) + DAY - 1);
    await market.runJobs();
    assert.equal((await first.get(dealerPath(listing))).awaitingOutcome, true);
    await first.refused('quoting_closed', 'put', dealerPath(listing, 'quote'), { amount: 30_000 });
    await market.staff.refused('quoting_closed', 'post', staffPath(listing, 'accept'), {
      offerNumber: 2,
    });
    assert.equal((await market.accept(listing, 1)).deal.amount, 18_000);
  });

  it('neither expires nor relists a listing while a text sent in time may be on its way', async () => {
    const market = await start();
    const { listing } = await twoOffers(market);
    await market.runJobs();
    // Only a real gateway can be holding a text.
    market.context.sms = { ...market.context.sms, isLocal: false };
    market.clock.set(listing.closesAt);
    const { message } = await market.staff.refused(
      'wrong_status',
      'post',
      staffPath(listing, 'relist'),
    );
    assert.match(message, /only just closed/);
    const sentAt = new Date(Date.parse(listing.closesAt) - 1000).toISOString();
    await market.text(listing.seller.phone, '2', { sentAt });
    assert.equal((await market.accept(listing, 2)).timeline.at(-1).byText, true);
  });

  it("streams a win with the badge, and refreshes the winner when the seller's details change", async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    const stream = await openStream(market, first);
    await market.publish();
    assert.equal((await stream.next('new_listing')).badge, 1);
    await market.accept(listing, 1);
    assert.equal((await stream.next('won')).badge, 1);
    const refresh = { topic: 'listing', listingId: listing.id };
    await stream.next(refresh);
    await market.staff.patch(staffPath(listing), { seller: { name: 'Sam Example' } });
    await stream.next(refresh);
    assert.doesNotMatch(JSON.stringify(stream.events), /Sam /);
  });

  it('expires a chosen listing when staff dismiss the choice, or after a day', async () => {
    const market = await start();
    const listings = [(await twoOffers(market)).listing, (await twoOffers(market)).listing];
    for (const listing of listings) await chooseOffer(market, listing, 1);
    market.clock.set(listings[0].closesAt);
    assert.equal(
      (await market.staff.post(staffPath(listings[0], 'dismiss-choice'))).status,
      'expired',
    );
    await market.staff.refused('wrong_status', 'post', staffPath(listings[0], 'dismiss-choice'));
    market.clock.advance(DAY);
    await market.staff.refused('wrong_status', 'post', staffPath(listings[1], 'accept'), {
      offerNumber: 1,
    });
  });

  it('withdraws a draft, verified or open listing, and tells those who quoted', async () => {
    const market = await start();
    const { staff } = market;
    const watcher = await market.addDealer();
    const { first, listing } = await twoOffers(market);
    const verified = await staff.post(staffPath(await market.addDraft(), 'verify'));
    for (const each of [await market.addDraft(), verified, listing]) {
      assert.equal((await staff.post(staffPath(each, 'withdraw'))).status, 'withdrawn');
      for (const action of ['verify', 'publish', 'withdraw'])
        await staff.refused('wrong_status', 'post', staffPath(each, action));
    }
    assert.deepEqual(statusesOf(await staff.get(staffPath(listing))), Array(3).fill('withdrawn'));
    assert.deepEqual(await listed(first, 'tab=quoted&status=withdrawn'), [listing.id]);
    assert.deepEqual(await noticeKindsOf(market, first), ['new_listing', 'withdrawn']);
    const { items, badge } = await watcher.get('/listings?tab=new');
    assert.deepEqual([items, badge], [[], 0]);
  });

  it('hides the seller again when a deal falls through, and relists without old quotes', async () => {
    const market = await start();
    const { staff } = market;
    const { first, second, listing } = await twoOffers(market);
    const fallThrough = [staffPath(listing, 'fall-through'), { reason: 'Undisclosed hail damage' }];
    await staff.refused('wrong_status', 'post', ...fallThrough);
    const { deal } = await market.accept(listing, 1);
    await staff.refused('wrong_status', 'post', staffPath(listing, 'relist'));
    await staff.refused('invalid', 'post', staffPath(listing, 'fall-through'));
    assert.equal(
      (await staff.post(...fallThrough)).deal.fellThroughReason,
      'Undisclosed hail damage',
    );

    const [card] = (await first.get('/listings?tab=done')).items;
    for (const shown of [card, await first.get(dealerPath(listing))]) {
      assert.ok(shown.deal.fellThroughAt);
      assert.doesNotMatch(JSON.stringify(shown), /Sam Sample|\+61|hail/);
    }
    await first.refused('wrong_status', 'post', `/deals/${deal.id}/complete`);
    assert.deepEqual(await noticeKindsOf(market, first), [
      'new_listing',
      'won',
      'deal_fell_through',
    ]);

    const replies = await Promise.all(
      [1, 2].map(() => staff.request('post', staffPath(listing, 'relist'))),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const draft = replies.find(({ status }) => status === 200).body;
    assert.deepEqual(
      [
        draft.status,
        draft.relistedFromId,
        draft.vin,
        draft.seller,
        draft.photos.length,
        draft.quotes,
      ],
      ['draft', listing.id, listing.vin, listing.seller, 3, []],
    );
    await staff.post(staffPath(draft, 'verify'));
    await staff.post(staffPath(draft, 'publish'));
    assert.deepEqual(await listed(second, 'tab=new'), [draft.id]);
    assert.equal((await market.quote(second, draft, 15_000)).otherQuoteCount, 0);
    assert.equal((await first.get(dealerPath(draft))).seller, null);
    const old = await staff.get(staffPath(listing));
    assert.deepEqual(
      [old.relistedAsId, ...statusesOf(old)],
      [draft.id, 'accepted', 'lost', 'accepted'],
    );
  });

  it('relists an expired listing before the job has reached it', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    market.clock.set(listing.closesAt);
    const draft = await market.staff.post(staffPath(listing, 'relist'));
    await market.staff.post(staffPath(draft, 'verify'));
    assert.deepEqual(await noticeKindsOf(market, first), ['new_listing', 'expired']);
  });
});
