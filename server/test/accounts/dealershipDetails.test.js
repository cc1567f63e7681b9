// A dealership's licence, phone and profile as people type them, and two people editing at once.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import { statusesOf, times } from './support.js';

const ALL = '/staff/dealerships';
const PROFILE = '/dealership/profile';
const SAMPLE = {
  ...{ name: 'Sample Cars', licenceNumber: 'LMCT 1234', ownerEmail: 'kim@example.com' },
  ...{ states: ['VIC'], bodyTypes: ['Ute'] },
};

describeOnBothDatabases("a dealership's details", ({ start }) => {
  it('makes one dealership of a request that is sent again, or a licence spelt another way', async () => {
    const { staff, addDealer } = await start();
    const replies = await times(4, () => staff.request('post', ALL, SAMPLE));
    assert.deepEqual(statusesOf(replies), [200, 409, 409, 409]);
    const other = await addDealer();
    for (const licenceNumber of ['lmct1234', ' L.M.C.T. 12-34']) {
      const { fields } = await staff.refused('licence_in_use', 'post', ALL, {
        ...SAMPLE,
        licenceNumber,
      });
      assert.match(fields.licenceNumber, /^Sample Cars already has/);
      await staff.refused('licence_in_use', 'patch', `${ALL}/${other.dealership.id}`, {
        licenceNumber,
      });
      const { items } = await staff.get(`${ALL}?q=${encodeURIComponent(licenceNumber)}`);
      assert.deepEqual(
        items.map(({ name }) => name),
        ['Sample Cars'],
      );
    }
  });

  it('lets a dealer whose account was closed come back with the same licence', async () => {
    const { staff, addDealer } = await start();
    const { dealership } = await addDealer(SAMPLE);
    await staff.put(`${ALL}/${dealership.id}/status`, { status: 'closed' });
    assert.notEqual((await addDealer(SAMPLE)).dealership.id, dealership.id);
  });

  it('refuses a phone that a seller could not call, and reads several makes typed as one', async () => {
    const market = await start();
    const refusal = await market.staff.refused('invalid', 'post', ALL, {
      ...SAMPLE,
      phone: 'call reception',
    });
    assert.match(refusal.fields.phone, /area code/);
    const owner = await market.addDealer({ makes: ['VW, Merc'] });
    assert.deepEqual((await owner.get(PROFILE)).makes, ['Volkswagen', 'Mercedes-Benz']);
    await market.publish({ make: 'Mercedes' });
    assert.equal((await owner.get('/listings?tab=new')).items.length, 1);
  });

  it('gives a reinstated dealership the open cars that it missed, each once', async () => {
    const market = await start();
    const { dealership, email } = await market.addDealer();
    const setStatus = (status) => market.staff.put(`${ALL}/${dealership.id}/status`, { status });
    const before = await market.publish();
    await setStatus('suspended');
    const [missed, ended] = [await market.publish(), await market.publish()];
    await market.publish({ state: 'WA' });
    await market.staff.post(`/staff/listings/${ended.id}/withdraw`);
    await setStatus('active');
    const { items, badge } = await (await market.signIn(email)).get('/listings?tab=new');
    assert.deepEqual([items.map(({ id }) => id), badge], [[missed.id, before.id], 2]);
  });

  it('refuses a profile, details or a status that a colleague has changed since it was seen', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const seen = await owner.get(PROFILE);
    const saves = [{ states: ['WA'] }, { makes: ['Kia'] }].map((change) =>
      owner.request('put', PROFILE, { ...seen, ...change, seen }),
    );
    assert.deepEqual(statusesOf(await Promise.all(saves)), [200, 409]);

    const path = `${ALL}/${owner.dealership.id}`;
    const details = { name: owner.dealership.name, phone: null };
    await market.staff.patch(path, { ...details, phone: '03 5550 1234', seen: details });
    await market.staff.refused('edit_conflict', 'patch', path, {
      ...{ ...details, name: 'Renamed' },
      seen: details,
    });
    await market.staff.put(`${path}/status`, { status: 'suspended', seenStatus: 'active' });
    await market.staff.refused('edit_conflict', 'put', `${path}/status`, {
      status: 'closed',
      seenStatus: 'active',
    });
  });
});
