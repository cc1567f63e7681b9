// What is remembered, put off or indexed for the sake of speed still gives the right answer.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PAGE_SIZE } from '@dealer-car-buying/rules/limits';
import { v7 as newId } from 'uuid';
import * as SellerContact from '../../src/models/SellerContact.js';
import { createClient } from '../support/client.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { samplePhone } from '../support/market.js';
import { idsOf } from './support.js';

const MORE_THAN_AN_INDEX_GIVES = 1600;

describeOnBothDatabases('shortcuts', ({ start }) => {
  it("keeps a list's badge true on another server after every kind of change", async () => {
    const market = await start();
    const { DATABASE_URL, DATA_DIR } = market.context.settings;
    const other = await start({ env: { DATABASE_URL, DATA_DIR } });
    const owner = await market.addDealer();
    const manager = await market.addManager(owner);
    const badge = async () => (await createClient(other, owner.token).get('/listings')).badge;
    assert.equal(await badge(), 0);

    const cars = [];
    while (cars.length < 5) {
      cars.push(await market.publish());
      assert.equal(await badge(), cars.length);
      market.clock.advance(1000);
    }
    const changes = [
      () => owner.post(`/listings/${cars[4].id}/read`),
      () => owner.put(`/listings/${cars[3].id}/pass`),
      () => market.quote(manager, cars[2], 18_000),
      () => market.staff.post(`/staff/listings/${cars[1].id}/withdraw`),
      () => other.clock.set(cars[0].closesAt),
    ];
    for (const [index, change] of changes.entries()) {
      await change();
      assert.equal(await badge(), 4 - index, `after change ${index}`);
    }
    other.clock.set(Date.parse(cars[0].closesAt) - 1);
    assert.equal(await badge(), 1, 'after the clock was set back');
    await other.stop();
  });

  it('leaves an ended listing out of New before and after its routings are cleared', async () => {
    const market = await start();
    const [winner, watcher] = [await market.addDealer(), await market.addDealer()];
    const [sold, unsold] = [await market.publish(), await market.publish()];
    await market.quote(winner, sold, 18_000);
    await market.accept(sold, 1);
    const seen = async () => {
      const { items, badge } = await watcher.get('/listings');
      return [idsOf(items), badge, (await watcher.get('/me')).badge];
    };
    assert.deepEqual(await seen(), [[unsold.id], 1, 1]);
    await market.runJobs();
    assert.deepEqual(await seen(), [[unsold.id], 1, 1]);
    const waiting = market.context.db.selectFrom('routings').select('listingId as id').distinct();
    assert.deepEqual(idsOf(await waiting.where('waiting', '=', 1).execute()), [unsold.id]);
  });

  it('finds a common term newest first, along with its rare matches', async () => {
    const { staff, addDraft, context } = await start();
    const drafts = Array.from({ length: MORE_THAN_AN_INDEX_GIVES }, (_, index) => ({
      id: newId(),
      status: 'draft',
      searchText: ' holden',
      createdByStaffId: staff.me.id,
      createdAt: 1000 + index,
    }));
    await context.db.insertInto('listings').values(drafts).execute();
    const sellers = drafts.map(({ id, createdAt }) => ({
      listingId: id,
      name: 'Lee Camryn',
      draftedAt: createdAt,
    }));
    await context.db.insertInto('sellerContacts').values(sellers).execute();
    const rare = await addDraft({ photoCount: 0, seller: { name: 'Kim Holden' } });
    const newest = [rare.id, ...idsOf(drafts.slice(-29)).reverse()];
    for (const q of ['holden', 'CAMRY']) {
      assert.deepEqual(idsOf((await staff.get(`/staff/listings?q=${q}`)).items), newest, q);
    }
  });

  it('pages through the same listings as a plain reading, for rare and common terms', async () => {
    const { staff, context } = await start();
    const all = Array.from({ length: MORE_THAN_AN_INDEX_GIVES }, (_, index) => ({
      id: crypto.randomUUID(),
      status: index % 7 ? 'withdrawn' : 'draft',
      // Over a hundred Holdens differ, which makes that word a common one.
      searchText: index % 9 ? ` ford ${index % 40 ? 'falcon' : 'kim'}` : ` holden v${index}`,
      registration: index % 50 ? 'AAA111' : 'KIM3',
      createdAt: 1000 + Math.floor(index / 2),
      name: index % 3 ? 'Lee Marsh' : `Kim ${index % 11 ? 'Ng' : 'Holden'}`,
    }));
    const listings = all.map(({ name, ...row }) => ({ ...row, createdByStaffId: staff.me.id }));
    await context.db.insertInto('listings').values(listings).execute();
    for (const { id, name } of all) await SellerContact.save(context.db, id, { name });
    all.sort((a, b) => b.createdAt - a.createdAt || b.id.localeCompare(a.id));

    for (const q of ['holden', 'kim', 'falcon', 'marsh', 'v18', 'ng', '3', 'nobody']) {
      const fits = ({ searchText, registration, name }) =>
        searchText.includes(` ${q}`) || `${registration} ${name}`.toLowerCase().includes(q);
      for (const status of [undefined, 'draft', 'attention']) {
        const expected = all.filter((row) => fits(row) && (!status || row.status === 'draft'));
        // Every draft here is old enough to need attention, where the oldest comes first.
        if (status === 'attention') expected.reverse();
        const path = `/staff/listings?q=${q}${status ? `&status=${status}` : ''}`;
        const first = await staff.get(path);
        const second = first.nextCursor && (await staff.get(`${path}&cursor=${first.nextCursor}`));
        const shown = idsOf([...first.items, ...(second?.items ?? [])]);
        assert.deepEqual(shown, idsOf(expected.slice(0, 2 * PAGE_SIZE)), path);
      }
    }
  });

  it('searches by an edited value, and counts threads as they come and go', async () => {
    const { staff, addDraft, text } = await start();
    const { id, seller } = await addDraft({ photoCount: 0, registration: 'OLD123' });
    await staff.patch(`/staff/listings/${id}`, { registration: 'NEW456', model: 'Aurion' });
    const found = async (q) => idsOf((await staff.get(`/staff/listings?q=${q}`)).items);
    assert.deepEqual([await found('old123'), await found('new456')], [[], [id]]);
    assert.deepEqual([await found('camry'), await found('aurion')], [[], [id]]);

    await text(samplePhone(100), 'STOP');
    await text(samplePhone(101), 'Hello');
    for (const phone of [seller.phone, samplePhone(100), samplePhone(102)]) {
      await staff.post('/staff/sellers/erase', { phone });
    }
    const { items, counts } = await staff.get('/staff/threads');
    assert.deepEqual([items.length, counts.all], [2, 2]);
  });
});
