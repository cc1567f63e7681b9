// Who gets a listing, and exactly what they see of it.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import {
  chooseOffer,
  dealerPath,
  listed,
  notificationsOf,
  staffPath,
  twoOffers,
} from './support.js';

describeOnBothDatabases('routing', ({ start }) => {
  it('reaches and tells the members of matching dealerships, and nobody else', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const matching = [
      owner,
      await market.addManager(owner),
      await market.addDealer({ makes: ['toyota', 'vw'] }),
    ];
    const others = [];
    for (const profile of [{ states: ['NSW'] }, { bodyTypes: ['Ute'] }, { makes: ['Kia'] }])
      others.push(await market.addDealer(profile));

    const preview = '/staff/routing-preview?state=vic&bodyType=sedan&make=TOYOTA';
    assert.deepEqual(await market.staff.get(preview), { count: 2, canSee: 2 });
    const listing = await market.publish();
    assert.equal(listing.routedCount, 2);
    for (const member of matching) {
      assert.deepEqual(await listed(member, 'tab=new'), [listing.id]);
      assert.deepEqual(await notificationsOf(market, member), [
        {
          kind: 'new_listing',
          listingId: listing.id,
          title: 'New: 2019 Toyota Camry',
          body: 'VIC · 85,000 km · asking $21,000',
        },
      ]);
    }
    for (const member of others)
      assert.deepEqual(
        [await listed(member, 'tab=new'), await notificationsOf(market, member)],
        [[], []],
      );
  });

  it('answers for an unrouted or unpublished listing as for one that does not exist', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const hidden = [await market.publish({ state: 'QLD' }), await market.addDraft()];
    for (const listing of [...hidden, { ...hidden[0], id: crypto.randomUUID() }]) {
      const calls = [
        ['get', ''],
        ['post', 'read'],
        ['put', 'pass'],
        ['put', 'quote', { amount: 900 }],
        ['get', `photos/${listing.photos[0].id}/card`],
      ];
      for (const [method, action, body] of calls) {
        assert.deepEqual(
          await dealer.refused('not_found', method, dealerPath(listing, action), body),
          {
            code: 'not_found',
            message: 'Listing not found',
          },
        );
      }
    }
    await dealer.refused('forbidden', 'get', staffPath(hidden[0]));
    await market.staff.refused('forbidden', 'put', dealerPath(hidden[0], 'quote'), { amount: 900 });
  });

  it('answers each dealership for itself when many ask for photos at once', async () => {
    const market = await start();
    const [routed, other] = [await market.addDealer(), await market.addDealer({ states: ['NSW'] })];
    const [listing, hidden] = [await market.publish(), await market.publish({ state: 'QLD' })];
    const photoPath = ({ photos }) => dealerPath(listing, `photos/${photos[0].id}/card`);
    const cases = [
      { as: routed, path: photoPath(listing), status: 200 },
      { as: other, path: photoPath(listing), status: 404 },
      { as: routed, path: photoPath(hidden), status: 404 },
    ];
    const calls = Array.from({ length: 25 }, () => cases).flat();
    // The first round opens the connections, so that the second arrives together.
    for (let round = 0; round < 2; round++) {
      const replies = await Promise.all(calls.map(({ as, path }) => as.request('get', path)));
      const statusesOf = (all) => all.map(({ status }) => status);
      assert.deepEqual(statusesOf(replies), statusesOf(calls));
    }
  });

  it('is fixed at publish: a new profile affects later listings only', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const kept = await market.publish();
    await market.publish({ state: 'NSW' });
    await dealer.put('/dealership/profile', { states: ['nsw'], bodyTypes: ['sedan'], makes: [] });
    await market.publish();
    const later = await market.publish({ state: 'NSW' });
    assert.deepEqual(await listed(dealer, 'tab=new'), [later.id, kept.id]);
    await market.quote(dealer, kept, 18_000);
  });

  it('gives a new dealership the matching listings that are open, even one published as it joins', async () => {
    const market = await start();
    market.clock.set((await market.publish()).closesAt);
    await market.staff.post(staffPath(await market.publish(), 'withdraw'));
    await market.publish({ bodyType: 'Ute' });
    const open = await market.publish();
    const draft = await market.addDraft();
    await market.staff.post(staffPath(draft, 'verify'));
    const [dealer] = await Promise.all([
      market.addDealer(),
      market.staff.post(staffPath(draft, 'publish')),
    ]);
    assert.deepEqual(await listed(dealer, 'tab=new'), [draft.id, open.id]);
  });

  it('forgets an unquoted listing 14 days after it closed, but never a quoted one', async () => {
    const market = await start();
    const watcher = await market.addDealer();
    const { first, listing } = await twoOffers(market);
    await watcher.post(dealerPath(listing, 'read'));
    market.clock.set(Date.parse(listing.closesAt) + 14 * DAY - 1);
    await market.runJobs();
    assert.equal((await watcher.get(dealerPath(listing))).status, 'expired');
    market.clock.advance(1);
    await market.runJobs();
    await watcher.refused('not_found', 'get', dealerPath(listing));
    await first.get((await first.get(dealerPath(listing))).photos[0].url);
  });

  it('sends a dealer these fields and no others', async () => {
    const market = await start();
    const [dealer, rival] = [await market.addDealer(), await market.addDealer()];
    const basics = { variant: 'Ascent', transmission: 'Automatic', fuel: 'Hybrid' };
    const details = {
      colour: 'Silver',
      keyCount: 2,
      serviceHistory: 'Full',
      regoExpiry: '2027-08-01',
      conditionNotes: 'Scuffed rear bumper',
      ppsrResult: 'Nothing recorded',
      ppsrDate: '2027-02-28',
    };
    const listing = await market.publish({ ...basics, ...details });
    await market.quote(rival, listing, 19_250);

    const now = '2027-03-01T01:00:00.000Z';
    const card = {
      ...basics,
      ...details,
      financeOwing: null,
      writtenOff: null,
      sellerConditionWords: null,
      id: listing.id,
      status: 'open',
      registration: listing.registration,
      state: 'VIC',
      vin: listing.vin,
      year: 2019,
      make: 'Toyota',
      model: 'Camry',
      bodyType: 'Sedan',
      odometerKm: 85_000,
      askingPrice: 21_000,
      suburb: 'Geelong',
      publishedAt: now,
      closesAt: '2027-03-03T01:00:00.000Z',
      awaitingOutcome: false,
      unread: true,
      passed: false,
      starred: false,
      note: null,
      noteCount: 0,
      distanceKm: null,
      otherQuoteCount: 1,
      photoCount: 3,
      photos: [{ ...listing.photos[0], url: listing.photos[0].cardUrl }],
      myQuote: null,
      deal: null,
      seller: null,
    };
    assert.deepEqual(await dealer.get('/listings?tab=new'), {
      items: [card],
      nextCursor: null,
      hiddenCount: 0,
      badge: 1,
      now,
    });

    const entered = { amount: 18_000, memberName: dealer.me.displayName };
    const myQuote = { ...entered, status: 'active', updatedAt: now, withdrawalRequest: null };
    assert.deepEqual(await market.quote(dealer, listing, 18_000), {
      ...card,
      unread: false,
      photos: listing.photos,
      myQuote: {
        ...myQuote,
        revisions: [{ ...entered, at: now, kind: 'quoted', withdrawn: false }],
      },
      notes: [],
      requests: [],
      badge: 0,
      now,
    });

    await market.accept(listing, 1);
    assert.deepEqual(await dealer.get('/listings?tab=quoted'), {
      items: [
        { ...card, status: 'accepted', unread: false, myQuote: { ...myQuote, status: 'lost' } },
      ],
      nextCursor: null,
      summary: { openCount: 0, openTotal: 0 },
      badge: 0,
      now,
    });
  });

  it('changes nothing that a dealer can see when a rival raises or the seller chooses', async () => {
    const market = await start();
    const { first, second, listing } = await twoOffers(market);
    const paths = [dealerPath(listing), '/listings?tab=new', '/listings?tab=quoted', '/me'];
    const everything = () =>
      Promise.all([...paths.map((path) => first.get(path)), notificationsOf(market, first)]);
    const before = await everything();
    await market.quote(second, listing, 25_000);
    await chooseOffer(market, listing, 2);
    assert.deepEqual(await everything(), before);
  });
});
