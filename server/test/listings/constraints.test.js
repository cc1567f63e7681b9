// The database backs the rules, whatever a use case or a hand-written statement tries.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import { twoOffers } from './support.js';

const [UNIQUE, CHECK, KEPT] = [/unique/i, /check constraint/i, /kept for the record/];

describeOnBothDatabases('constraints', ({ start }) => {
  let db;
  let rows;

  before(async () => {
    const market = await start();
    const { listing } = await twoOffers(market);
    await market.accept(listing, 1);
    const others = [await market.publish(), await market.publish()];
    db = market.context.db;
    const find = (table, column, value) =>
      db.selectFrom(table).selectAll().where(column, '=', value).executeTakeFirstOrThrow();
    rows = {
      won: await find('quotes', 'status', 'accepted'),
      lost: await find('quotes', 'status', 'lost'),
      deal: await find('deals', 'listingId', listing.id),
      revision: await find('quoteRevisions', 'offerNumber', 1),
      others,
      unused: await market.addDealer({ states: ['NT'] }),
    };
  });

  const refusesChange = (table, { id }, values, message) =>
    assert.rejects(db.updateTable(table).set(values).where('id', '=', id).execute(), message);
  const refusesCopy = (table, row, values = {}) =>
    assert.rejects(
      db
        .insertInto(table)
        .values({ ...row, id: crypto.randomUUID(), ...values })
        .execute(),
      UNIQUE,
    );

  it('allows one quote per dealership per listing', () =>
    refusesCopy('quotes', rows.lost, { offerNumber: 9 }));

  it('allows each offer number and each revision once', async () => {
    await refusesChange('quotes', rows.lost, { offerNumber: 1 }, UNIQUE);
    await refusesCopy('quoteRevisions', rows.revision);
  });

  it('allows one winner and one deal per listing', async () => {
    await refusesChange('quotes', rows.lost, { status: 'accepted' }, UNIQUE);
    await refusesCopy('deals', rows.deal, {
      quoteId: rows.lost.id,
      dealershipId: rows.lost.dealershipId,
    });
    await refusesChange('listings', rows.others[0], { status: 'accepted' }, CHECK);
    await refusesChange('listings', { id: rows.won.listingId }, { status: 'open' }, CHECK);
  });

  it('holds amounts and facts to their ranges', async () => {
    for (const amount of [499, 2_000_001]) {
      await refusesChange('quotes', rows.won, { amount }, CHECK);
      await refusesChange('quoteRevisions', rows.revision, { amount }, CHECK);
      await refusesChange('deals', rows.deal, { amount }, CHECK);
      await refusesChange('listings', rows.others[0], { askingPrice: amount }, CHECK);
    }
    const bad = [
      { vin: 'SHORT' },
      { year: 1949 },
      { odometerKm: 1_000_000 },
      { status: 'sold' },
      { closesAt: null },
      { quoteCount: -1 },
    ];
    for (const values of bad) await refusesChange('listings', rows.others[0], values, CHECK);
  });

  it('allows one live listing per VIN', () =>
    refusesChange('listings', rows.others[0], { vin: rows.others[1].vin }, UNIQUE));

  it('keeps a quote tied to a dealership that has a name', async () => {
    await refusesChange('quotes', rows.lost, { dealershipId: crypto.randomUUID() }, /foreign key/i);
    await refusesChange('dealerships', rows.unused.dealership, { name: '' }, CHECK);
    await refusesChange('members', rows.unused.me, { displayName: '' }, CHECK);
  });

  it('refuses to delete a dealership or a member, even one that never quoted', async () => {
    const remove = (table, { id }) => db.deleteFrom(table).where('id', '=', id).execute();
    await assert.rejects(remove('members', rows.unused.me), KEPT);
    await assert.rejects(remove('dealerships', rows.unused.dealership), KEPT);
  });
});
