// Problems, requests to withdraw, what a deal cost, and the month's figures and spreadsheets.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { describeOnBothDatabases } from '../support/databases.js';
import { dealerPath, noticeKindsOf, setStatus, staffPath, twoOffers } from './support.js';

async function win(market, dealer, amount, facts) {
  const listing = await market.publish(facts);
  await market.quote(dealer, listing, amount);
  const { deal } = await market.accept(listing, 1);
  return { ...listing, dealPath: `/deals/${deal.id}` };
}

const rowsOf = async (client, path) => parse(await client.get(path), { bom: true, columns: true });

describeOnBothDatabases('seeing a deal through', ({ start }) => {
  it('takes a problem to staff, and shows the dealer how it ended', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const listing = await win(market, dealer, 18_000);
    const report = ['post', `${listing.dealPath}/problems`];
    const problem = { reason: 'seller_unreachable', note: 'Sam has not picked up' };
    const { deal } = await dealer.post(report[1], problem);
    assert.deepEqual([deal.problem.note, deal.problem.outcome], [problem.note, null]);
    await dealer.refused('wrong_status', ...report, problem);
    await dealer.refused('invalid', ...report, { reason: 'bored' });
    assert.deepEqual(await noticeKindsOf(market, market.staff), ['problem_reported']);

    await market.staff.post(staffPath(listing, 'fall-through'), { reason: 'No answer' });
    const [card] = (await dealer.get('/listings?tab=done')).items;
    assert.equal(card.deal.problem.outcome, 'fell_through');
    await dealer.refused('wrong_status', ...report, { reason: 'other' });

    await dealer.post(dealerPath(listing, 'notes'), { body: 'Sam is on 0491 570 006' });
    await market.staff.post('/staff/sellers/erase', { phone: listing.seller.phone });
    assert.doesNotMatch(JSON.stringify(await dealer.get(dealerPath(listing))), /Sam/);
    const search = async (q) => (await dealer.get(`/listings?tab=done&q=${q}`)).items.length;
    assert.deepEqual([await search('camry'), await search('geelong')], [1, 0]);
  });

  it('lets a dealer ask to withdraw the quote that they saw, which binds meanwhile', async () => {
    const market = await start();
    const { first, second, listing } = await twoOffers(market);
    const path = dealerPath(listing, 'withdrawal-request');
    await first.refused('edit_conflict', 'post', path, { amount: 17_000 });
    await (await market.addDealer()).refused('not_found', 'post', path, {});
    const { myQuote } = await first.post(path, { amount: 18_000, note: 'Meant 13,000' });
    assert.deepEqual([myQuote.status, myQuote.withdrawalRequest.amount], ['active', 18_000]);
    await first.refused('wrong_status', 'post', path, {});
    assert.deepEqual((await second.get(dealerPath(listing))).requests, []);
    await second.post(path);

    const { quotes } = await market.staff.get(staffPath(listing));
    const { id } = quotes.find(({ amount }) => amount === 18_000);
    await market.staff.post(staffPath(listing, `quotes/${id}/withdraw`), { reason: 'Asked' });
    await market.staff.post(staffPath(listing, 'withdraw'));
    const outcomeFor = async (dealer) =>
      (await dealer.get(dealerPath(listing))).requests[0].outcome;
    assert.deepEqual(
      [await outcomeFor(first), await outcomeFor(second)],
      ['withdrawn', 'too_late'],
    );
  });

  it('records the price paid and a stock number, and lets them be corrected', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const path = `${(await win(market, dealer, 18_000)).dealPath}/complete`;
    await dealer.refused('invalid', 'post', path, { pricePaid: '17,50' });
    const { deal } = await dealer.post(path, { pricePaid: '$17,500', stockNumber: ' U 12 ' });
    assert.deepEqual([deal.amount, deal.pricePaid, deal.stockNumber], [18_000, 17_500, 'U 12']);
    market.clock.advance(1000);
    assert.deepEqual((await dealer.post(path)).deal, deal);
    const corrected = await dealer.post(path, { stockNumber: null });
    assert.deepEqual(corrected.deal, { ...deal, stockNumber: null });
  });

  it("sums a month on Sydney's clock, and exports it to its own dealership and staff", async () => {
    const market = await start();
    const [dealer, rival] = [await market.addDealer(), await market.addDealer({ name: '=Rival' })];
    market.clock.set('2027-02-28T12:59:59Z');
    const february = await win(market, dealer, 18_000, { model: '=1+1', variant: 'GX, "Sport"' });
    await dealer.post(`${february.dealPath}/complete`, {
      pricePaid: 17_000,
      stockNumber: '@Škoda',
    });
    await win(market, rival, 19_000);
    const fallen = await win(market, dealer, 11_000);
    await market.staff.post(staffPath(fallen, 'fall-through'), { reason: 'No show' });
    market.clock.advance(1000);
    await win(market, dealer, 20_000);

    const march = await dealer.get('/listings?tab=done');
    assert.deepEqual(march.summary, { month: '2027-03', count: 1, total: 20_000 });
    const { items, summary } = await dealer.get('/listings?tab=done&month=2027-02');
    assert.deepEqual([items.length, summary], [2, { month: '2027-02', count: 1, total: 17_000 }]);

    const rows = await rowsOf(dealer, '/deals.csv?month=2027-02');
    const row = rows.find(({ Status }) => Status === 'Completed');
    assert.deepEqual(
      [rows.length, row.Won, row.Model, row.Variant, row['Stock number'], row['Price paid']],
      [2, '2027-02-28', "'=1+1", 'GX, "Sport"', "'@Škoda", '17000'],
    );
    assert.equal((await rowsOf(dealer, '/deals.csv')).length, 3);
    await dealer.refused('invalid', 'get', '/deals.csv?month=2027-13');

    await setStatus(market, rival, 'closed');
    const everyones = await rowsOf(market.staff, '/staff/deals.csv?month=2027-02');
    assert.equal(everyones.length, 3);
    assert.ok(everyones.some(({ Dealership }) => Dealership === "'=Rival"));
    assert.doesNotMatch(JSON.stringify(everyones), /Sam Sample|491570/);
  });
});
