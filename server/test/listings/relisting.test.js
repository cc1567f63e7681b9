// Staff list a car again: an unsold one at a new price, or an open one to correct it.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { listed, staffPath, textsTo, twoOffers } from './support.js';

describeOnBothDatabases('relisting', ({ start }) => {
  it('relists an unsold car at a new price in one step, or changes nothing', async () => {
    const market = await start();
    const { staff } = market;
    const { first, listing } = await twoOffers(market);
    market.clock.advance(2 * DAY);
    const relist = staffPath(listing, 'relist');
    await staff.refused('invalid', 'post', relist, { askingPrice: '18,50', publish: true });

    const again = await staff.post(relist, { askingPrice: '$18.5k', publish: true });
    const { status, askingPrice, relistedFromId, photos, quotes, verifiedAt } = again;
    assert.deepEqual(
      [status, askingPrice, relistedFromId, photos.length, quotes, verifiedAt],
      ['open', 18_500, listing.id, 3, [], listing.verifiedAt],
    );
    assert.deepEqual(await listed(first, 'tab=new'), [again.id]);
    await staff.refused('wrong_status', 'post', relist, { publish: true });

    const never = await staff.post(staffPath(await market.addDraft(), 'withdraw'));
    await staff.refused('not_publishable', 'post', staffPath(never, 'relist'), { publish: true });
    assert.equal((await staff.get(staffPath(never))).relistedAsId, null);
  });

  it('withdraws a listing to correct it, and tells nobody that the car is off the market', async () => {
    const market = await start();
    const { listing } = await twoOffers(market);
    const draft = await market.staff.post(staffPath(listing, 'correct'));
    const old = await market.staff.get(staffPath(listing));
    assert.deepEqual(
      [old.status, old.relistedAsId, draft.status],
      ['withdrawn', draft.id, 'draft'],
    );
    assert.match((await textsTo(market, listing)).join('\n'), /correct/);

    const [row] = (await market.staff.get('/staff/listings?status=withdrawn')).items;
    assert.deepEqual([row.offerCount, row.quoteCount], [2, 0]);
  });
});
