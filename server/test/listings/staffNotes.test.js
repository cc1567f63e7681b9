// Staff's notes on a listing, and the texts that go into its record.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import { dealerPath, staffPath, won } from './support.js';

describeOnBothDatabases('staff notes', ({ start }) => {
  it('keeps notes from dealers, gives the texts for a record, and erases both', async () => {
    const market = await start();
    const { staff } = market;
    const { first, listing } = await won(market);
    const { phone } = listing.seller;
    await staff.refused('invalid', 'post', staffPath(listing, 'notes'), { note: '  ' });
    await staff.post(staffPath(listing, 'notes'), { note: 'Works nights' });
    await market.text(phone, 'The spare key is lost');
    const other = await market.publish({ seller: { phone } });
    await market.runJobs();

    const everything = async () =>
      JSON.stringify([
        await staff.get(staffPath(listing)),
        await staff.get(staffPath(listing, 'texts')),
      ]);
    const { items } = await staff.get(staffPath(listing, 'texts'));
    assert.ok(!items.some(({ body }) => body.includes(other.registration)));
    assert.match(await everything(), /Works nights.*The spare key is lost/);
    assert.doesNotMatch(JSON.stringify(await first.get(dealerPath(listing))), /Works nights/);

    await staff.post(staffPath(other, 'withdraw'));
    await staff.post(staffPath(listing, 'complete'));
    await staff.post('/staff/sellers/erase', { phone });
    assert.doesNotMatch(await everything(), /Works nights|spare key/);
  });
});
