// The audit trail, and names in history, also in a database from before they were kept.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { applyMigrations, migrate } from '../../src/db/migrate.js';
import { reachDatabase } from '../../src/db/openDatabase.js';
import { editDealership } from '../../src/services/dealerships/dealerships.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { times } from './support.js';

describeOnBothDatabases('the audit trail', ({ start }) => {
  it('lists who did what to whom, newest first, by area and by dealership', async () => {
    const market = await start();
    const { staff } = market;
    const owner = await market.addDealer({ name: 'Sample Cars', ownerName: 'Olive' });
    const manager = await market.addManager(owner, 'Max');
    await owner.delete(`/dealership/members/${manager.me.id}`);
    await staff.put(`/staff/dealerships/${owner.dealership.id}/status`, { status: 'closed' });
    const { seller } = await market.addDraft({ photoCount: 0 });
    await staff.post('/staff/sellers/erase', { phone: seller.phone });

    const trail = async (query) => (await staff.get(`/staff/audit?${query}`)).items;
    const entries = await trail(`dealershipId=${owner.dealership.id}`);
    assert.deepEqual(
      entries.map(({ actorName, kind, member }) => [actorName, kind, member?.name]).reverse(),
      [
        ['admin', 'dealership_created', undefined],
        ['admin', 'member_invited', 'Olive'],
        ['Olive', 'member_joined', 'Olive'],
        ['Olive', 'member_invited', 'Max'],
        ['Max', 'member_joined', 'Max'],
        ['Olive', 'member_removed', 'Max'],
        ['admin', 'dealership_edited', undefined],
      ],
    );
    const { dealershipName, dealershipStatus, changes } = entries[0];
    assert.deepEqual(
      [dealershipName, dealershipStatus, changes],
      ['Sample Cars', 'closed', [{ field: 'status', from: 'active', to: 'closed' }]],
    );
    const [erasure, ...others] = await trail('area=erasures');
    assert.deepEqual([erasure.listingCount, others], [1, []]);
    assert.doesNotMatch(JSON.stringify(await trail('')), /Sam Sample|491570/);

    await times(30, (_, index) => staff.post('/staff/members', { email: `${index}@example.com` }));
    const { nextCursor } = await staff.get('/staff/audit');
    assert.equal((await trail(`cursor=${nextCursor}`)).length, 9);
  });

  it('keeps the name of the time, there and in a timeline', async () => {
    const { staff, addDraft } = await start();
    const { id } = await addDraft();
    await staff.patch('/me', { displayName: 'Someone Else' });
    await staff.post(`/staff/listings/${id}/verify`);
    const { timeline } = await staff.get(`/staff/listings/${id}`);
    assert.deepEqual([timeline[0].actorName, timeline.at(-1).actorName], ['admin', 'Someone Else']);
    const { items } = await staff.get('/staff/audit');
    assert.deepEqual(
      items.map(({ actorName, member }) => [actorName, member.name]),
      [
        ['admin', 'admin'],
        ['admin', 'admin'],
      ],
    );
  });
});

it('upgrades a database with a licence held twice, makes stored as one and a rewritten name', async (t) => {
  const db = await reachDatabase({ DATA_DIR: null });
  t.after(() => db.destroy());
  await applyMigrations(db, ['001-accounts', '002-listings']);
  const insert = (table, rows) => db.insertInto(table).values(rows).execute();
  const dealership = (id, licenceNumber) => ({
    ...{ id, name: id, sortName: id, licenceNumber, status: 'active', createdAt: 1 },
    ...{ states: '["VIC"]', bodyTypes: '["Ute"]', makes: '["VW, Merc"]' },
  });
  await insert('dealerships', [dealership('a', 'LMCT 1'), dealership('b', 'lmct1')]);
  const member = { id: 'm', email: 'm@example.com', role: 'staff', status: 'removed' };
  await insert('members', { ...member, displayName: 'Later', createdAt: 1 });
  const renaming = JSON.stringify({
    changes: [{ field: 'displayName', from: 'Max', to: 'Later' }],
  });
  const events = [
    ['member_joined', '{}'],
    ['member_edited', renaming],
    ['password_changed', '{}'],
  ];
  await insert(
    'events',
    events.map(([kind, details], at) => ({ id: `${at}`, kind, details, at, actorId: 'm' })),
  );

  await migrate(db);
  const upgraded = await db.selectFrom('events').select('actorName').orderBy('at').execute();
  assert.deepEqual(
    upgraded.map(({ actorName }) => actorName),
    ['Max', 'Max', 'Later'],
  );
  const context = { transact: (work) => work({ db, clock: Date, signal() {} }) };
  const edited = await editDealership(context, null, 'b', { name: 'B', licenceNumber: 'LMCT-1' });
  assert.deepEqual([edited.name, edited.makes], ['B', ['Volkswagen', 'Mercedes-Benz']]);
});
