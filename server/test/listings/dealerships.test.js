// Closed and suspended dealerships lose their standing quotes and keep their names.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import {
  chooseOffer,
  dealerPath,
  idsOf,
  listed,
  setStatus,
  staffPath,
  textsTo,
  twoOffers,
} from './support.js';

const nameOn = ({ dealershipName, dealershipStatus }) => [dealershipName, dealershipStatus];

describeOnBothDatabases('inactive dealerships', ({ start }) => {
  for (const status of ['closed', 'suspended']) {
    it(`takes a ${status} dealership off the menu and out of routing, and shuts it out`, async () => {
      const market = await start();
      const { first, second, listing } = await twoOffers(market);
      await market.runJobs();
      await chooseOffer(market, listing, 1);
      await setStatus(market, first, status);

      const { message } = await first.refused('dealership_inactive', 'get', dealerPath(listing));
      assert.equal(message, 'Dealership account inactive');
      assert.equal((await second.get(dealerPath(listing))).otherQuoteCount, 0);
      assert.equal((await market.staff.get(staffPath(listing))).choice, null);
      await market.staff.refused('offer_unavailable', 'post', staffPath(listing, 'accept'), {
        offerNumber: 1,
      });
      const menu = (await textsTo(market, listing)).findLast((text) => text.includes('$19,250'));
      assert.doesNotMatch(menu, /\$18,000/);
      assert.equal((await market.publish()).routedCount, 1);
    });

    it(`shows a ${status} dealership by name everywhere, and flags its unfinished deal`, async () => {
      const market = await start();
      const { staff } = market;
      const dealer = await market.addDealer({ name: "O'Sample & Søn Motors" });
      const [open, won, completed] = [
        await market.publish(),
        await market.publish(),
        await market.publish(),
      ];
      for (const listing of [open, won, completed]) await market.quote(dealer, listing, 18_000);
      await market.accept(won, 1);
      await dealer.post(`/deals/${(await market.accept(completed, 1)).deal.id}/complete`);
      const detail = await setStatus(market, dealer, status);
      assert.deepEqual(detail.unfinishedDeals, [
        { listingId: won.id, title: '2019 Toyota Camry', amount: 18_000 },
      ]);
      assert.deepEqual([detail.openQuoteCount, Boolean(detail.closedAt)], [0, status === 'closed']);

      const views = await Promise.all(
        [open, won, completed].map((each) => staff.get(staffPath(each))),
      );
      const { items: flagged } = await staff.get('/staff/listings?status=flagged');
      const mentions = views.flatMap(({ quotes, deal, timeline }) => [
        ...quotes,
        ...(deal ? [deal] : []),
        ...timeline.filter(({ kind }) => /quote|accepted|completed/.test(kind)),
      ]);
      assert.deepEqual(
        [...mentions, ...flagged].map(nameOn),
        Array(13).fill(["O'Sample & Søn Motors", status]),
      );
      assert.deepEqual(
        views.map(({ quotes }) => quotes[0].status),
        ['withdrawn', 'accepted', 'accepted'],
      );
      assert.deepEqual(
        [views.map((view) => view.flagged), idsOf(flagged)],
        [[false, true, false], [won.id]],
      );
      const { items } = await staff.get(`/staff/dealerships?status=${status}&q=o'SAMPLE`);
      assert.deepEqual(
        items.map(({ name }) => name),
        ["O'Sample & Søn Motors"],
      );

      assert.equal((await staff.get('/staff/listings/counts')).flagged, 1);
      await staff.post(staffPath(won, 'fall-through'), { reason: 'The buyer has shut' });
      assert.equal((await staff.get('/staff/listings/counts')).flagged, 0);
    });
  }

  it('lifts a suspension without reviving quotes or tokens, but never a closure', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    await setStatus(market, first, 'suspended');
    const missed = await market.publish();
    await setStatus(market, first, 'active');
    await first.refused('signed_out', 'get', dealerPath(listing));

    const again = await market.signIn(first.email);
    assert.deepEqual(await listed(again, 'tab=new'), [missed.id]);
    assert.equal((await again.get(dealerPath(listing))).myQuote.status, 'withdrawn');
    await market.quote(again, listing, 17_000);
    assert.equal((await market.accept(listing, 3)).deal.amount, 17_000);

    const closed = await setStatus(market, first, 'closed');
    market.clock.advance(1000);
    assert.deepEqual(await setStatus(market, first, 'closed'), closed);
    for (const status of ['active', 'suspended'])
      await market.staff.refused('wrong_status', 'put', `/staff/dealerships/${closed.id}/status`, {
        status,
      });
  });

  it('leaves an expired quote expired, though the job had not recorded it', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    market.clock.set(listing.closesAt);
    await setStatus(market, first, 'closed');
    const { quotes } = await market.staff.get(staffPath(listing));
    assert.deepEqual(
      quotes.map(({ status }) => status),
      ['expired', 'expired'],
    );
  });

  it('lets no quote slip in behind a closure', async () => {
    const market = await start();
    const listing = await market.publish();
    for (let round = 0; round < 10; round++) {
      const dealer = await market.addDealer();
      await Promise.all([
        dealer.request('put', dealerPath(listing, 'quote'), { amount: 18_000 }),
        setStatus(market, dealer, 'closed'),
      ]);
    }
    const { quotes, quoteCount } = await market.staff.get(staffPath(listing));
    assert.deepEqual([quotes.filter(({ status }) => status !== 'withdrawn'), quoteCount], [[], 0]);
  });

  it('lists dealerships by name over pages, whatever their case', async () => {
    const { staff } = await start();
    const names = Array.from(
      { length: 32 },
      (_, at) => `${at % 2 ? 'sample' : 'Sample'} ${at + 10}`,
    );
    for (const [at, name] of names.toReversed().entries()) {
      const profile = { states: ['VIC'], bodyTypes: ['Ute'] };
      await staff.post('/staff/dealerships', {
        ...profile,
        name,
        licenceNumber: `${at}`,
        ownerEmail: `${at}@example.com`,
      });
    }
    const top = await staff.get('/staff/dealerships');
    const rest = await staff.get(`/staff/dealerships?cursor=${top.nextCursor}`);
    assert.deepEqual(
      [...top.items, ...rest.items].map(({ name }) => name),
      names,
    );
  });

  it('finds a dealership by its name in any case, with or without accents', async () => {
    const { addDealer, staff } = await start();
    await addDealer({ name: 'Škoda Sample Centre' });
    for (const q of ['škoda', 'SKODA sample']) {
      const { items } = await staff.get(`/staff/dealerships?q=${encodeURIComponent(q)}`);
      assert.deepEqual(
        items.map(({ name }) => name),
        ['Škoda Sample Centre'],
      );
    }
  });
});
