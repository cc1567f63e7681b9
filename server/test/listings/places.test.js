// A listing's postcode and position follow the seller's suburb, and staff settle an ambiguous one.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { locateStoredListings } from '../../src/db/migrations/008-places.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { staffPath } from './support.js';

describeOnBothDatabases("a listing's place", ({ start }) => {
  it('is found from a suburb and state, and follows their edits', async () => {
    const { staff } = await start();
    const draft = await staff.post('/staff/listings', { seller: { suburb: 'richmond' } });
    const postcodeAfter = async (edit) => (await staff.patch(staffPath(draft), edit)).postcode;
    assert.equal(draft.postcode, null);
    assert.equal(await postcodeAfter({ state: 'VIC' }), '3121');
    assert.equal(await postcodeAfter({ postcode: '2753' }), '2753');
    assert.equal(await postcodeAfter({ odometerKm: 5 }), '2753');
    assert.equal(await postcodeAfter({ seller: { suburb: 'St. Kilda' } }), '3182');
    assert.equal(await postcodeAfter({ seller: { suburb: 'Nowhere At All' } }), null);
  });

  it('is filled in for stored listings by the upgrade, where there is no doubt', async () => {
    const { staff, context } = await start();
    const drafts = [];
    for (const state of ['VIC', 'ACT']) {
      drafts.push(await staff.post('/staff/listings', { state, seller: { suburb: 'Richmond' } }));
    }
    await context.db.updateTable('listings').set({ postcode: null }).execute();
    await locateStoredListings(context.db);
    const stored = await Promise.all(drafts.map((draft) => staff.get(staffPath(draft))));
    assert.deepEqual(
      stored.map(({ postcode }) => postcode),
      ['3121', null],
    );
  });

  it('is offered to staff as they type', async () => {
    const { staff } = await start();
    const { items, match } = await staff.get('/staff/places?q=richmond&state=ACT');
    assert.equal(match, null);
    assert.ok(items.filter(({ name }) => name === 'Richmond').length > 3);
  });
});
