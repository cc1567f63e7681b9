// A listing's postcode and position follow the seller's suburb, and staff settle an ambiguous one.
import assert from 'node:assert/strict';
import { it } from 'node:test';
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

  it('is offered to staff as they type', async () => {
    const { staff } = await start();
    const { items, match } = await staff.get('/staff/places?q=richmond&state=ACT');
    assert.equal(match, null);
    assert.ok(items.filter(({ name }) => name === 'Richmond').length > 3);
  });
});
