// A listing or deal that stalls enters Needs attention, and leaves by its remedy or when set aside.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MOST_COUNTED } from '@dealer-car-buying/rules/attention';
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import {
  chooseOffer,
  dealerPath,
  fileRequest,
  idsOf,
  noticeKindsOf,
  setStatus,
  staffPath,
  twoOffers,
  won,
} from './support.js';

/** The list as `{ id: reason }`, which the count and each listing must agree with. */
async function needing({ staff }) {
  const { items } = await staff.get('/staff/listings?status=attention');
  assert.equal((await staff.get('/staff/listings/counts')).attention, items.length);
  for (const item of items)
    assert.equal((await staff.get(staffPath(item))).attention, item.attention);
  return Object.fromEntries(items.map(({ id, attention }) => [id, attention]));
}

describeOnBothDatabases('needs attention', ({ start }) => {
  it('follows a car from a left draft, through no quotes and a silent seller, to unsold', async () => {
    const market = await start();
    const { staff, clock } = market;
    const dealer = await market.addDealer();
    const draft = await market.addDraft();
    const expect = async (reason) =>
      assert.deepEqual(await needing(market), reason ? { [draft.id]: reason } : {});

    clock.advance(DAY - 1);
    await expect(null);
    clock.advance(1);
    await expect('unfinished_draft');
    await staff.post(staffPath(draft, 'verify'));
    await expect('unfinished_draft');
    await staff.post(staffPath(draft, 'publish'));
    clock.advance(DAY - 1);
    await expect(null);
    clock.advance(1);
    await expect('no_quotes');
    await market.quote(dealer, draft, 15_000);
    await expect(null);
    clock.advance(12 * HOUR);
    await expect('seller_silent');
    await chooseOffer(market, draft, 1);
    await expect(null);
    await staff.post(staffPath(draft, 'dismiss-choice'));
    clock.advance(12 * HOUR);
    await expect('unsold');
    await market.runJobs();
    await expect('unsold');
    await staff.post(staffPath(draft, 'relist'));
    await expect(null);
  });

  it('reminds the dealer once after a day, and calls staff in after three', async () => {
    const market = await start();
    const { first, listing } = await won(market);
    const finished = await won(market);
    await finished.first.post(`/deals/${finished.listing.deal.id}/complete`);
    const reminders = async (dealer) => {
      await market.runJobs();
      return (await noticeKindsOf(market, dealer)).filter((kind) => kind === 'deal_reminder')
        .length;
    };

    market.clock.advance(DAY - 1);
    assert.equal(await reminders(first), 0);
    market.clock.advance(1);
    assert.deepEqual([await reminders(first), await needing(market)], [1, {}]);
    market.clock.advance(2 * DAY);
    assert.deepEqual([await reminders(first), await reminders(finished.first)], [1, 0]);
    assert.deepEqual(await needing(market), { [listing.id]: 'handover_late' });

    const [row] = (await market.staff.get('/staff/listings?status=attention')).items;
    assert.deepEqual([row.deal.amount, row.topAmount], [18_000, 19_250]);
    await market.staff.post(staffPath(listing, 'complete'));
    assert.deepEqual(await needing(market), {});
    assert.ok((await first.get(dealerPath(listing))).deal.completedAt);
  });

  it('brings back what was set aside if it still holds, but not an unsold car', async () => {
    const market = await start();
    const { staff, clock } = market;
    const { first, listing } = await won(market);
    const setAside = (attention) => staff.post(staffPath(listing, 'set-aside'), { attention });
    await staff.refused('wrong_status', 'post', staffPath(listing, 'set-aside'));

    clock.advance(3 * DAY);
    await setAside('handover_late');
    assert.deepEqual(await needing(market), {});
    await setStatus(market, first, 'closed');
    const [{ attention, deal }] = (await staff.get('/staff/listings?status=attention')).items;
    assert.deepEqual(
      [attention, deal.dealershipName, deal.dealershipStatus],
      ['dealership_inactive', first.dealership.name, 'closed'],
    );
    await setAside('dealership_inactive');
    clock.advance(3 * DAY);
    assert.deepEqual(await needing(market), { [listing.id]: 'dealership_inactive' });

    await staff.post(staffPath(listing, 'fall-through'), { reason: 'Closed down' });
    const stale = { attention: 'dealership_inactive' };
    await staff.refused('edit_conflict', 'post', staffPath(listing, 'set-aside'), stale);
    await setAside('unsold');
    clock.advance(4 * DAY);
    assert.deepEqual(await needing(market), {});
  });

  it('lists what dealers ask, and shows them how it ended', async () => {
    const market = await start();
    const { staff } = market;
    const { first, second, listing } = await twoOffers(market);
    const third = await market.addDealer();
    await market.quote(third, listing, 90_000);
    for (const dealer of [first, second, third])
      await dealer.post(dealerPath(listing, 'withdrawal-request'), { note: 'A slip' });
    const { requests, quotes } = await staff.get(staffPath(listing));
    const answer = ({ id }, words) =>
      staff.post(staffPath(listing, `requests/${id}/answer`), { answer: words });

    await answer(requests[0], 'It is within reason');
    await staff.post(staffPath(listing, `quotes/${quotes[0].id}/withdraw`), { reason: 'Asked' });
    assert.deepEqual(await needing(market), { [listing.id]: 'withdrawal_asked' });
    const { deal } = await market.accept(listing, 1);
    assert.deepEqual(await needing(market), {});

    const report = (reason) => first.post(`/deals/${deal.id}/problems`, { reason });
    await report('seller_unreachable');
    assert.deepEqual(await needing(market), { [listing.id]: 'problem' });
    await answer((await staff.get(staffPath(listing))).requests.at(-1), 'Try after five');
    await report('not_as_described');
    await staff.post(staffPath(listing, 'fall-through'), { reason: 'Hail damage' });
    assert.deepEqual(await needing(market), { [listing.id]: 'unsold' });

    const endings = async (dealer) =>
      (await dealer.get(dealerPath(listing))).requests.map((each) => [each.outcome, each.answer]);
    assert.deepEqual(await endings(first), [
      ['declined', 'It is within reason'],
      ['resolved', 'Try after five'],
      ['fell_through', null],
    ]);
    assert.deepEqual(await endings(second), [['too_late', null]]);
    assert.deepEqual(await endings(third), [['withdrawn', null]]);
  });

  it('sets aside only the requests that were seen, and keeps them open to an answer', async () => {
    const market = await start();
    const { staff, clock } = market;
    const { first, second, listing } = await twoOffers(market);
    async function ask(dealer) {
      clock.advance(1);
      await dealer.post(dealerPath(listing, 'withdrawal-request'), { note: 'A slip' });
      return (await staff.get(staffPath(listing))).requests.at(-1).id;
    }
    const path = staffPath(listing, 'set-aside');

    const seen = { lastRequestId: await ask(first) };
    await staff.post(path, seen);
    assert.deepEqual(await needing(market), {});
    const lastRequestId = await ask(second);
    await staff.refused('edit_conflict', 'post', path, seen);
    assert.deepEqual(await needing(market), { [listing.id]: 'withdrawal_asked' });
    await staff.post(path, { lastRequestId });
    assert.deepEqual(await needing(market), {});
    await staff.post(staffPath(listing, `requests/${lastRequestId}/answer`));
    assert.equal((await second.get(dealerPath(listing))).requests[0].outcome, 'declined');
  });

  it('pages and searches the list, the most pressing and longest waiting first', async () => {
    const market = await start();
    const drafts = [];
    for (let count = 0; count < 31; count++) {
      drafts.push(await market.addDraft({ photoCount: 0 }));
      market.clock.advance(1);
    }
    const open = await market.publish({ model: 'Aurion' });
    market.clock.advance(DAY);

    const path = '/staff/listings?status=attention';
    const first = await market.staff.get(path);
    const second = await market.staff.get(`${path}&cursor=${first.nextCursor}`);
    assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf([open, ...drafts]));
    assert.deepEqual(idsOf((await market.staff.get(`${path}&q=aurion`)).items), [open.id]);
  });

  it('lists a backlog whole and each listing once, though its count stops', async () => {
    const market = await start();
    const { staff, clock, context } = market;
    const { first, listing } = await won(market);
    await fileRequest(market, listing, first.dealership.id, 'problem');
    clock.advance(3 * DAY);
    const addListings = async (count, valuesOf) => {
      const rows = Array.from({ length: count }, (_, index) => ({
        id: crypto.randomUUID(),
        status: 'draft',
        createdByStaffId: staff.me.id,
        // Three at a time share a moment, so that pages end among equals.
        createdAt: 1000 + Math.floor(index / 3),
        ...valuesOf?.(index),
      }));
      await context.db.insertInto('listings').values(rows).execute();
      return rows.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
    };
    const count = async () => (await staff.get('/staff/listings/counts')).attention;

    const unsold = await addListings(40, (index) => ({
      status: 'expired',
      closesAt: 1,
      unsoldAt: 5000 + Math.floor(index / 3),
    }));
    const sellers = unsold.map(({ id }) => ({ listingId: id, name: 'Lee Sample' }));
    await context.db.insertInto('sellerContacts').values(sellers).execute();
    const drafts = await addListings(40);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await staff.get(`/staff/listings?status=attention${cursor}`);
      seen.push(...idsOf(page.items));
      cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
    }
    assert.deepEqual(seen, idsOf([listing, ...unsold, ...drafts]));
    assert.equal(await count(), seen.length);

    await addListings(MOST_COUNTED);
    assert.equal(await count(), MOST_COUNTED + 1);
  });
});
