// New under a filter, a search and an order, and the filter that a member keeps.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { filterParams } from '@dealer-car-buying/rules/filter';
import { matchesSearch } from '@dealer-car-buying/rules/search';
import { describeOnBothDatabases } from '../support/databases.js';
import { openStream } from '../support/stream.js';
import { dealerPath, idsOf, listed } from './support.js';

const ANY_BODY = { bodyTypes: ['Sedan', 'SUV', 'Hatch', 'People Mover'] };

async function fourCars(market) {
  const dealer = await market.addDealer(ANY_BODY);
  const publish = (facts, suburb) => {
    market.clock.advance(1000);
    return market.publish({ ...facts, seller: { suburb } });
  };
  return {
    dealer,
    near: await publish({ year: 2012, askingPrice: 9000 }, 'St Kilda'),
    far: await publish({ odometerKm: 200_000, bodyType: 'SUV' }, 'Mildura'),
    middling: await publish({ bodyType: 'Hatch', askingPrice: 30_000 }, 'Geelong'),
    nowhere: await publish({}, 'Sampleton'),
  };
}

describeOnBothDatabases("New's filter", ({ start }) => {
  it('narrows by each parameter, counts what it hides and leaves the badge alone', async () => {
    const { dealer, near, far, middling, nowhere } = await fourCars(await start());
    const cases = {
      'yearFrom=2019': [nowhere, middling, far],
      'kmTo=85%2C000': [nowhere, middling, near],
      'priceTo=21000': [nowhere, far, near],
      'bodyType=hatchback,SUV': [middling, far],
      'bodyType=Hatch&bodyType=suv&priceTo=25k': [far],
      'near=3000&withinKm=100': [nowhere, middling, near],
      'near=3000&sort=distance': [near, middling, far, nowhere],
      'yearFrom=&near=': [nowhere, middling, far, near],
    };
    for (const [query, cars] of Object.entries(cases)) {
      const { items, hiddenCount, badge } = await dealer.get(`/listings?tab=new&${query}`);
      assert.deepEqual(
        [idsOf(items), hiddenCount, badge],
        [idsOf(cars), 4 - cars.length, 4],
        query,
      );
    }

    const { items } = await dealer.get('/listings?near=3000&sort=distance');
    const [toStKilda, toGeelong, toMildura, unknown] = items.map(({ distanceKm }) => distanceKm);
    assert.ok(toStKilda < 10 && Math.abs(toGeelong - 65) < 5 && Math.abs(toMildura - 475) < 10);
    assert.equal(unknown, null);
  });

  it('names the parameter that it cannot use', async () => {
    const dealer = await (await start()).addDealer();
    const cases = {
      'near=0001': 'near',
      'near=Geelong': 'near',
      'withinKm=50': 'near',
      'sort=distance': 'near',
      'yearFrom=old': 'yearFrom',
      'bodyType=boat': 'bodyType',
    };
    for (const [query, field] of Object.entries(cases)) {
      const { fields } = await dealer.refused('invalid', 'get', `/listings?${query}`);
      assert.deepEqual(Object.keys(fields), [field], query);
    }
  });

  it('pages a filtered list in every order, with no car missed or repeated', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const fitting = [];
    for (let count = 0; count < 36; count++) {
      const facts = { year: count % 9 ? 2020 : 2010, askingPrice: 9000 + (count % 3) * 1000 };
      const { id } = await market.publish(facts);
      if (facts.year === 2020) fitting.push(id);
    }
    for (const sort of ['newest', 'ending', 'price', 'km', 'distance']) {
      const path = `/listings?yearFrom=2015&near=3000&sort=${sort}`;
      const first = await dealer.get(path);
      const second = await dealer.get(`${path}&cursor=${first.nextCursor}`);
      assert.deepEqual([first.items.length, second.nextCursor, second.hiddenCount], [30, null, 4]);
      assert.deepEqual(idsOf([...first.items, ...second.items]).sort(), fitting.toSorted(), sort);
    }
    assert.deepEqual(await listed(dealer, 'yearFrom=1990'), await listed(dealer, 'tab=new'));
  });

  it("keeps each member's own filter, and shows distances from its postcode", async () => {
    const market = await start();
    const { dealer, near, middling, nowhere } = await fourCars(market);
    const manager = await market.addManager(dealer);
    assert.equal((await dealer.get('/me')).filter, null);

    const { filter } = await dealer.put('/me/filter', { near: ' 3000', withinKm: '100 km' });
    assert.deepEqual((await market.signIn(dealer.email)).me.filter, filter);
    assert.equal((await manager.get('/me')).filter, null);
    const query = new URLSearchParams(filterParams(filter));
    assert.deepEqual(await listed(dealer, query), idsOf([nowhere, middling, near]));
    assert.ok((await dealer.get(dealerPath(near))).distanceKm < 10);
    assert.equal((await manager.get(dealerPath(near))).distanceKm, null);

    await dealer.refused('invalid', 'put', '/me/filter', { near: '0001' });
    assert.deepEqual((await dealer.get('/me')).filter, filter);
    assert.deepEqual(await dealer.put('/me/filter', {}), { filter: null });
  });

  it('passes the rest that were seen, spares a star, and takes it all back', async () => {
    const market = await start();
    const { dealer, near, far, middling, nowhere } = await fourCars(market);
    await dealer.put('/me/filter', { priceTo: 10_000 });
    await dealer.put(dealerPath(far, 'star'));
    await dealer.post(dealerPath(middling, 'read'));
    const { now } = await dealer.get('/listings');
    market.clock.advance(1000);
    const later = await market.publish();

    const pass = await dealer.post('/listings/pass-rest', { publishedBy: now });
    assert.deepEqual([pass.count, pass.badge], [2, 3]);
    assert.deepEqual(await listed(dealer, 'tab=new'), idsOf([later, far, near]));
    assert.deepEqual(await listed(dealer, 'passed=true'), idsOf([nowhere, middling]));

    const undo = () => dealer.delete(`/listings/pass-rest/${pass.passId}`);
    assert.deepEqual(await undo(), { count: 2, badge: 4 });
    const { items } = await dealer.get('/listings');
    assert.deepEqual(idsOf(items.filter(({ unread }) => !unread)), [middling.id]);
    assert.equal(items.length, 5);
    assert.equal((await undo()).count, 0);

    const passId = crypto.randomUUID();
    await dealer.post('/listings/pass-rest', { publishedBy: now, passId });
    assert.deepEqual(
      await listed(dealer, 'passed=+TRUE&sort=&starred=&month=2027/3'),
      idsOf([nowhere, middling]),
    );
    assert.equal((await dealer.delete(`/listings/pass-rest/${passId}`)).count, 2);
  });

  it('limits alerts only when asked to, and still brings the card and the badge', async () => {
    const market = await start();
    const quiet = await market.addDealer();
    const told = await market.addManager(quiet);
    await quiet.put('/me/filter', { near: '3000', withinKm: 100, limitsAlerts: true });
    await told.put('/me/filter', { near: '3000', withinKm: 100 });
    const [quietly, loudly] = [await openStream(market, quiet), await openStream(market, told)];

    const far = await market.publish({ seller: { suburb: 'Mildura' } });
    const near = await market.publish();
    assert.equal((await loudly.next('new_listing')).listingId, far.id);
    assert.equal((await quietly.next('new_listing')).listingId, near.id);
    const hint = await quietly.next({ kind: 'refresh', listingId: far.id });
    assert.ok(hint.listing.distanceKm > 400 && hint.badge >= 1);

    const returning = await openStream(market, quiet, { lastEventId: quietly.connected.id });
    assert.equal((await returning.next('new_listing')).listingId, near.id);
    assert.equal(returning.connected.badge, 2);
  });

  it('searches all three tabs as the device does', async () => {
    const market = await start();
    const [watcher, buyer] = [await market.addDealer(ANY_BODY), await market.addDealer(ANY_BODY)];
    const cars = [
      [{ model: 'Landcruiser', bodyType: 'SUV', transmission: 'Manual' }, 'St. Kilda'],
      [{ model: 'Land Cruiser', bodyType: 'SUV', fuel: 'Diesel' }, "O'Connor"],
      [{ make: 'Mazda', model: 'CX-5', bodyType: 'Hatch', transmission: 'Automatic' }, 'Kin-Kin'],
      [{ make: 'Kia', model: 'Carnival', bodyType: 'People Mover' }, 'Geelong'],
    ];
    const ids = [];
    for (const [facts, suburb] of cars) {
      const listing = await market.publish({ ...facts, seller: { suburb } });
      await market.quote(buyer, listing, 18_000);
      ids.push(listing.id);
    }
    const { items: cards } = await watcher.get('/listings');
    const searches = {
      'land cruiser': [0, 1],
      'Toyota LAND cruiser': [0, 1],
      landcruiser: [0, 1],
      'st kilda manual': [0],
      'o’connor diesel': [1],
      'kin-kin': [2],
      'cx5 auto hatchback': [2],
      mpv: [3],
      'people mover geel': [3],
      [cards[0].registration.toLowerCase()]: [3],
      'mazda suv': [],
      '%': [],
    };
    async function assertFound(dealer, tab) {
      for (const [q, indexes] of Object.entries(searches)) {
        const expected = indexes.map((index) => ids[index]);
        assert.deepEqual(
          (await listed(dealer, new URLSearchParams({ tab, q }))).sort(),
          expected,
          q,
        );
        assert.deepEqual(idsOf(cards.filter((card) => matchesSearch(card, q))).sort(), expected, q);
      }
    }
    await assertFound(watcher, 'new');
    await assertFound(buyer, 'quoted');
    for (const id of ids) await market.accept({ id }, 1);
    await assertFound(buyer, 'done');
  });
});
