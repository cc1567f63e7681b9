// The device places cars in lists by itself, so it must agree with the server on every list.
import { HOUR } from '@dealer-car-buying/rules/durations';
import { monthOf } from '@dealer-car-buying/rules/months';
import { belongsIn, orderOf, paramsOf, TABS } from '../src/store/listings/views';
import { startServer } from './support/server';

const MODELS = ['LandCruiser', 'Camry', 'C-HR'];
const SUBURBS = ['Geelong', 'St Kilda', 'Mildura', 'Nowhere Much'];
const SEARCHES = [undefined, 'land cruiser', 'chr', 'st. kilda', 'manual toyota', 'abc1', '%'];

test('the device finds and orders the same cars as the server', async () => {
  const server = await startServer();
  const [dealer, rival] = [await server.addDealer(), await server.addDealer()];
  const { filter } = await dealer.put('/me/filter', {
    near: '3000',
    withinKm: 100,
    yearFrom: 2016,
  });
  for (let number = 0; number < 20; number++) {
    const listing = await server.publish({
      model: MODELS[number % 3],
      year: 2014 + (number % 7),
      askingPrice: 20_000 + 1000 * (number % 2),
      transmission: number % 5 ? 'Automatic' : 'Manual',
      seller: { suburb: SUBURBS[number % 4] },
    });
    if (number % 3 === 0) await dealer.put(`/listings/${listing.id}/star`);
    if (number % 7 === 6) await dealer.put(`/listings/${listing.id}/pass`);
    if (number < 9) await server.quote(dealer, listing, 18_000);
    if (number === 3) await server.quote(rival, listing, 19_000);
    if (number === 4) await server.advanceClock(30 * HOUR);
    if (number > 3) continue;
    const { deal } = await server.accept(listing, number === 3 ? 2 : 1);
    if (number === 2) await dealer.post(`/deals/${deal.id}/complete`);
  }
  await server.advanceClock(20 * HOUR);

  function ask(view) {
    const params = Object.entries(paramsOf(view)).filter(([, value]) => value !== undefined);
    return dealer.get(`/listings?${new URLSearchParams(params)}`);
  }
  const pages = await Promise.all(
    [...TABS.map((tab) => ({ tab })), { tab: 'new', passed: true }].map(ask),
  );
  const cars = pages.flatMap(({ items }) => items);
  const now = Date.parse(pages[0].now);
  const views = [
    ...[undefined, 'ending', 'price', 'km', 'distance'].map((sort) => ({
      tab: 'new',
      sort,
      filter,
    })),
    ...[{}, { passed: true }, { starred: true }].map((part) => ({ tab: 'new', ...part })),
    ...[undefined, 'open', 'lost', 'expired'].map((status) => ({ tab: 'quoted', status })),
    { tab: 'quoted', sort: 'ending' },
    { tab: 'quoted', starred: true, status: 'open' },
    { tab: 'done' },
    { tab: 'done', month: monthOf(pages[2].items[0].deal.acceptedAt) },
  ];

  try {
    for (const view of views.flatMap((each) => SEARCHES.map((q) => ({ ...each, q })))) {
      const onDevice = cars.filter((car) => belongsIn(view, car, now)).sort(orderOf(view, now));
      const idsOf = (items) => ({ view, ids: items.map(({ id }) => id) });
      expect(idsOf(onDevice)).toEqual(idsOf((await ask(view)).items));
      if (!view.q) expect(onDevice).not.toHaveLength(0);
    }
  } finally {
    await server.stop();
  }
});
