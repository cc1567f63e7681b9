// New, My Quotes, Deal Done and the badge.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { dealerPath, idsOf, listed, staffPath } from './support.js';

async function publishInTurn(market, cars) {
  const listings = [];
  for (const car of cars) {
    listings.push(await market.publish(car));
    market.clock.advance(MINUTE);
  }
  return listings;
}

/** The ids on a list's two pages, with `between` run after the first. */
async function bothPages(dealer, query, between) {
  const top = await dealer.get(`/listings?${query}`);
  await between?.();
  const rest = await dealer.get(`/listings?${query}&cursor=${top.nextCursor}`);
  assert.deepEqual([top.items.length, rest.nextCursor], [30, null]);
  return idsOf([...top.items, ...rest.items]);
}

describeOnBothDatabases('the three tabs', ({ start }) => {
  it('sorts and pages each tab without a gap or a repeat, ties and arrivals included', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const cars = Array.from({ length: 32 }, (_, at) => ({
      askingPrice: 9000 + ((at * 7) % 4) * 500,
      odometerKm: ((at * 11) % 32) * 5000,
    }));
    const listings = await publishInTurn(market, cars);
    const by = (field) => idsOf(listings.toSorted((a, b) => a[field] - b[field]));
    const newest = idsOf(listings).toReversed();
    assert.deepEqual(await bothPages(dealer, 'tab=new&sort=price&q=camry'), by('askingPrice'));
    assert.deepEqual(await bothPages(dealer, 'tab=new&sort=km'), by('odometerKm'));
    assert.deepEqual(await bothPages(dealer, 'tab=new&sort=ending'), idsOf(listings));
    assert.deepEqual(await bothPages(dealer, 'tab=new', market.publish), newest);
    await dealer.refused('invalid', 'get', '/listings?cursor=nonsense');

    for (const listing of listings) await market.quote(dealer, listing, 8000);
    assert.deepEqual(await bothPages(dealer, 'tab=quoted'), newest);
    for (const listing of listings) await market.accept(listing, 1);
    assert.deepEqual(await bothPages(dealer, 'tab=done'), newest);
  });

  it('searches New by make, model or rego as people type them', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const [golf, cruiser, mazda] = await publishInTurn(market, [
      { make: 'Volkswagen', model: 'Golf', registration: '1XY2ZZ' },
      { model: 'Landcruiser' },
      { make: 'Mazda', model: 'CX-5' },
    ]);
    const searches = [
      [[golf], 'VW', 'volks', 'golf vw', ' 1xy-2zz ', 'xy2'],
      [[cruiser], 'land cruiser', 'Toyota landc'],
      [[mazda], 'cx5', 'mazda cx 5', 'CX-5'],
      [[mazda, cruiser, golf], '', '2019'],
      [[], 'mazda golf', '%', 'sam sample', golf.seller.phone],
    ];
    for (const [expected, ...spellings] of searches) {
      for (const q of spellings)
        assert.deepEqual(await listed(dealer, new URLSearchParams({ q })), idsOf(expected), q);
    }
  });

  it('passes on a car for one member, marks it read, and takes that back', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const manager = await market.addManager(owner);
    const listing = await market.publish();
    assert.deepEqual(await owner.put(dealerPath(listing, 'pass')), { badge: 0 });
    await owner.post(dealerPath(listing, 'read'));
    assert.deepEqual(
      [await listed(owner, 'tab=new'), await listed(owner, 'passed=true')],
      [[], [listing.id]],
    );
    assert.deepEqual(
      [await listed(manager, 'tab=new'), await listed(manager, 'passed=true')],
      [[listing.id], []],
    );

    assert.deepEqual(await owner.delete(dealerPath(listing, 'pass')), { badge: 0 });
    const [card] = (await owner.get('/listings?tab=new')).items;
    assert.deepEqual([card.unread, card.passed], [false, false]);
  });

  it('counts in the badge what is open, routed, unquoted and unread by this member', async () => {
    const market = await start();
    const [owner, rival] = [await market.addDealer(), await market.addDealer()];
    const manager = await market.addManager(owner);
    const [expiring, read, quoted, withdrawn, sold] = await publishInTurn(market, [
      {},
      {},
      {},
      {},
      {},
      { state: 'WA' },
    ]);
    const steps = [
      [[5, 5], () => market.quote(rival, sold, 18_000)],
      [[4, 5], () => Promise.all([1, 2].map(() => owner.post(dealerPath(read, 'read'))))],
      [[3, 4], () => market.quote(manager, quoted, 18_000)],
      [[2, 3], () => market.staff.post(staffPath(withdrawn, 'withdraw'))],
      [[1, 2], () => market.accept(sold, 1)],
      [[0, 1], () => market.clock.set(expiring.closesAt)],
    ];
    for (const [expected, step] of steps) {
      await step();
      const replies = [await owner.get('/me'), await manager.get('/listings?tab=done')];
      assert.deepEqual(
        replies.map(({ badge }) => badge),
        expected,
      );
    }
  });

  it('filters My Quotes by status, latest quote first, and totals the open ones', async () => {
    const market = await start();
    const [dealer, rival] = [await market.addDealer(), await market.addDealer()];
    const expired = await market.publish();
    market.clock.advance(HOUR);
    const [raised, open, lost, withdrawn, won] = await publishInTurn(market, Array(5).fill({}));
    for (const listing of [expired, raised, open, lost, withdrawn, won])
      await market.quote(dealer, listing, 10_000);
    await market.quote(rival, lost, 11_000);
    await market.accept(lost, 2);
    await market.accept(won, 1);
    await market.staff.post(staffPath(withdrawn, 'withdraw'));
    market.clock.set(expired.closesAt);
    await market.quote(dealer, raised, 12_500);

    const statuses = {
      open: [raised, open],
      lost: [lost],
      withdrawn: [withdrawn],
      expired: [expired],
    };
    for (const [status, expected] of Object.entries(statuses)) {
      const { items, summary } = await dealer.get(`/listings?tab=quoted&status=${status}`);
      assert.deepEqual(
        [idsOf(items), summary],
        [idsOf(expected), { openCount: 2, openTotal: 22_500 }],
      );
    }
    assert.deepEqual(
      await listed(dealer, 'tab=quoted'),
      idsOf([raised, withdrawn, lost, open, expired]),
    );
  });

  it('puts deals still to do first in Deal Done, latest first', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const listings = await publishInTurn(market, Array(4).fill({}));
    const deals = [];
    for (const listing of listings) {
      await market.quote(dealer, listing, 18_000);
      deals.push((await market.accept(listing, 1)).deal);
      market.clock.advance(MINUTE);
    }
    await dealer.post(`/deals/${deals[3].id}/complete`);
    await market.staff.post(staffPath(listings[1], 'fall-through'), { reason: 'No show' });
    assert.deepEqual(
      await listed(dealer, 'tab=done'),
      [2, 0, 3, 1].map((at) => listings[at].id),
    );
  });
});
