// The main job through the API: publish, quote, raise, accept, complete.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from './support/databases.js';

const idsIn = async (dealer, tab) =>
  (await dealer.get(`/listings?tab=${tab}`)).items.map(({ id }) => id);

describeOnBothDatabases('the main flow', ({ start }) => {
  it('takes a car from draft to a completed deal that survives a restart', async () => {
    const market = await start();
    const [winner, loser] = [await market.addDealer(), await market.addDealer()];
    const listing = await market.publish();
    assert.deepEqual(await idsIn(winner, 'new'), [listing.id]);
    assert.deepEqual(await winner.post(`/listings/${listing.id}/read`), { badge: 0 });

    await market.quote(winner, listing, 18_000);
    await market.quote(loser, listing, 18_500);
    const raised = await market.quote(winner, listing, 19_000);
    assert.deepEqual(
      raised.myQuote.revisions.map(({ amount }) => amount),
      [18_000, 19_000],
    );
    assert.equal(raised.otherQuoteCount, 1);
    assert.equal(raised.seller, null);
    assert.deepEqual(await idsIn(winner, 'new'), []);
    assert.deepEqual(await idsIn(winner, 'quoted'), [listing.id]);

    const accepted = await market.accept(listing, 1);
    assert.equal(accepted.deal.amount, 19_000);
    await market.pause();
    await market.resume();

    const [won] = (await winner.get('/listings?tab=done')).items;
    assert.deepEqual(won.seller, { name: listing.seller.name, phone: listing.seller.phone });
    assert.equal(
      (await winner.request('get', won.photos[0].url)).headers.get('content-type'),
      'image/jpeg',
    );
    const [lost] = (await loser.get('/listings?tab=quoted')).items;
    assert.deepEqual([lost.myQuote.status, lost.seller, lost.deal], ['lost', null, null]);

    const completed = await winner.post(`/deals/${won.deal.id}/complete`);
    assert.ok(completed.deal.completedAt);
    const { items } = await market.staff.get('/staff/listings?status=accepted&q=camry');
    assert.deepEqual(
      items.map(({ topAmount }) => topAmount),
      [19_000],
    );
    assert.deepEqual(await market.staff.get('/staff/listings/counts'), {
      draft: 0,
      verified: 0,
      open: 0,
      flagged: 0,
      attention: 0,
    });
  });
});
