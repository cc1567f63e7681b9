// Events that say what changed, so that a screen stays current without a call.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { dealerPath, staffPath, twoOffers } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { openStream } from '../support/stream.js';

describeOnBothDatabases('events for open screens', ({ start }) => {
  it("carries a new car's card as New gives it, and none once the car has left New", async () => {
    const market = await start();
    const dealer = await market.addDealer();
    await dealer.put('/me/filter', { near: '3000' });
    const stream = await openStream(market, dealer);
    const listing = await market.publish({
      writtenOff: true,
      ppsrResult: 'Finance recorded',
      ppsrDate: '1/3/2027',
    });
    const { listing: card, badge } = await stream.next('new_listing');
    assert.deepEqual([card], (await dealer.get('/listings')).items);
    assert.deepEqual([card.writtenOff, card.financeOwing, badge], [true, null, 1]);

    const catchUp = async () => {
      const again = await openStream(market, dealer, { lastEventId: stream.connected.id });
      return (await again.next('new_listing')).listing;
    };
    await dealer.post(dealerPath(listing, 'read'));
    await dealer.put(dealerPath(listing, 'star'));
    assert.deepEqual(await catchUp(), { ...card, unread: false, starred: true });
    await market.quote(dealer, listing, 18_000);
    assert.equal(await catchUp(), null);
  });

  it('moves the count of other quotes, and says nothing to a rival of a raise', async () => {
    const market = await start();
    const { first, second, listing } = await twoOffers(market);
    const [watcher, third] = [await market.addDealer(), await market.addDealer()];
    const streams = [await openStream(market, first), await openStream(market, watcher)];
    const staffStream = await openStream(market, market.staff);
    const reach = (...counts) =>
      Promise.all(
        streams.map((stream, index) =>
          stream.next({
            topic: 'quoteCount',
            listingId: listing.id,
            otherQuoteCount: counts[index],
          }),
        ),
      );
    await market.quote(third, listing, 17_000);
    await reach(2, 3);

    const heardBefore = streams.map(({ events }) => events.length);
    await market.quote(second, listing, 20_000);
    await second.put(dealerPath(listing, 'star'));
    await second.post(dealerPath(listing, 'notes'), { body: 'Ours' });
    await staffStream.next({ listingId: listing.id, isRaise: true });
    const { quotes } = await market.staff.get(staffPath(listing));
    await market.staff.post(staffPath(listing, `quotes/${quotes[0].id}/withdraw`), { reason: 'x' });
    await reach(1, 2);
    assert.deepEqual(
      streams.map(({ events }) => events.length - 1),
      heardBefore,
    );
  });

  it('says how a car was marked and how it ended, and names a car that was lost', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    const watcher = await market.addDealer();
    const [loser, watching] = [await openStream(market, first), await openStream(market, watcher)];
    await watcher.put(dealerPath(listing, 'pass'));
    await watcher.delete(dealerPath(listing, 'pass'));
    await watcher.put(dealerPath(listing, 'pass'));
    await market.accept(listing, 2);
    await watching.next({ listingId: listing.id, hasEnded: true, status: 'accepted' });
    assert.equal(watching.events.findLast(({ isRead }) => isRead).passed, true);
    assert.equal((await loser.next('lost')).title, 'Accepted elsewhere: 2019 Toyota Camry');
  });
});
