// An action whose reply was lost has one outcome, which the app can ask for.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, it } from 'node:test';
import { describeOnBothDatabases } from './support/databases.js';

describeOnBothDatabases('actions', ({ start }) => {
  let market, dealer;
  before(async () => {
    market = await start();
    dealer = await market.addDealer();
  });

  const named = (id) => ({ 'action-id': id });
  const wasSaved = async (member, id) => (await member.post(`/me/actions/${id}/settle`)).saved;
  const amountOn = async ({ id }) => (await dealer.get(`/listings/${id}`)).myQuote?.amount;

  it('says that a quote was saved, to its sender alone', async () => {
    const [listing, id] = [await market.publish(), randomUUID()];
    await dealer.put(`/listings/${listing.id}/quote`, { amount: 18_000 }, named(id));
    assert.equal(await wasSaved(market.staff, id), false);
    assert.equal(await wasSaved(dealer, id), true);
    assert.equal(await wasSaved(dealer, id), true);
  });

  it('refuses a copy that arrives after the action was settled as not saved', async () => {
    const [listing, id] = [await market.publish(), randomUUID()];
    assert.equal(await wasSaved(dealer, id), false);
    const path = `/listings/${listing.id}/quote`;
    await dealer.refused('action_settled', 'put', path, { amount: 18_000 }, named(id));
    assert.equal(await amountOn(listing), undefined);

    assert.equal(await wasSaved(market.staff, id), false);
    const withdraw = `/staff/listings/${listing.id}/withdraw`;
    await market.staff.refused('action_settled', 'post', withdraw, {}, named(id));
    assert.equal((await market.staff.get(`/staff/listings/${listing.id}`)).status, 'open');
  });

  it('takes an action once, however often the network repeats it', async () => {
    const send = () => market.staff.request('post', '/staff/listings', {}, named('repeated-draft'));
    const replies = await Promise.all([send(), send(), send()]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  });

  it('says that a refused action was not saved', async () => {
    const listing = await market.publish();
    await market.quote(dealer, listing, 18_000);
    const [lower, accept] = [randomUUID(), randomUUID()];
    const path = `/listings/${listing.id}/quote`;
    await dealer.refused('quote_not_higher', 'put', path, { amount: 17_000 }, named(lower));
    assert.equal(await wasSaved(dealer, lower), false);

    const [{ id: quoteId }] = (await market.staff.get(`/staff/listings/${listing.id}`)).quotes;
    const staffPath = `/staff/listings/${listing.id}`;
    await market.staff.post(`${staffPath}/quotes/${quoteId}/withdraw`, { reason: 'Mistyped' });
    const body = { offerNumber: 1 };
    await market.staff.refused(
      'offer_unavailable',
      'post',
      `${staffPath}/accept`,
      body,
      named(accept),
    );
    assert.equal(await wasSaved(market.staff, accept), false);
  });

  it('agrees with the listing when the question races the quote', async () => {
    const listing = await market.publish();
    for (let amount = 1000; amount < 1040; amount++) {
      const id = randomUUID();
      const quote = () =>
        dealer.request('put', `/listings/${listing.id}/quote`, { amount }, named(id));
      const [, saved] = await Promise.all([
        quote(),
        new Promise((resolve) => setTimeout(resolve, amount % 10)).then(() => wasSaved(dealer, id)),
      ]);
      assert.equal((await amountOn(listing)) === amount, saved);
    }
  });

  it('names a malformed id', async () => {
    const { fields } = await dealer.refused('invalid', 'patch', '/me', {}, named('no spaces'));
    assert.deepEqual(Object.keys(fields), ['action-id']);
  });
});
