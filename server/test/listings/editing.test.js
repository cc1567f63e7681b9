// Drafts, edits, Verify and Publish, and the same car listed twice.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { pick } from '../../src/utils/pick.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { samplePhone } from '../support/market.js';
import { chooseOffer, dealerPath, idsOf, staffPath, twoOffers } from './support.js';

describeOnBothDatabases('editing listings', ({ start }) => {
  it('makes one draft for each Idempotency-Key, and texts its seller once', async () => {
    const market = await start();
    const seller = { phone: '+61491570006' };
    const create = (key) =>
      market.staff.post('/staff/listings', { seller }, { 'idempotency-key': key });
    const [first, again] = await Promise.all([create('one'), create('one')]);
    assert.equal(again.id, first.id);
    assert.equal((await market.thread(seller.phone)).messages.length, 1);
    await Promise.all(['two', '', ''].map(create));
    assert.equal((await market.staff.get('/staff/listings')).items.length, 4);
  });

  it('says so when a step has already been taken', async () => {
    const market = await start();
    const listing = await market.publish();
    const repeat = async (action) =>
      (await market.staff.refused('wrong_status', 'post', staffPath(listing, action))).message;
    assert.equal(await repeat('publish'), 'This listing is already published');
    await market.staff.post(staffPath(listing, 'withdraw'));
    assert.equal(await repeat('withdraw'), 'This listing is already withdrawn');
  });

  it('reads fields as people type them', async () => {
    const { staff } = await start();
    const fields = {
      registration: ['abc 123', 'ABC123'],
      state: ['victoria', 'VIC'],
      vin: ['wvw zzz auz kw123456', 'WVWZZZAUZKW123456'],
      year: [' 2019 ', 2019],
      make: ['vw', 'Volkswagen'],
      bodyType: ['hatchback', 'Hatch'],
      odometerKm: ['85,000 km', 85_000],
      askingPrice: ['$18,500', 18_500],
      transmission: ['auto', 'Automatic'],
      regoExpiry: ['14 March 2027', '2027-03-14'],
      conditionNotes: ['Small dent \r\nServiced 04/03/2026', 'Small dent\nServiced 04/03/2026'],
    };
    const column = (at) =>
      Object.fromEntries(Object.entries(fields).map(([name, pair]) => [name, pair[at]]));
    for (const phone of ['0491 570 006', '+61 491 570 006', '\u202a(04) 9157-0006\u202c']) {
      const seller = { name: ' Sam  Sample ', phone, suburb: 'Geelong' };
      const draft = await staff.post('/staff/listings', { ...column(0), seller });
      assert.deepEqual(pick(draft, Object.keys(fields)), column(1));
      assert.deepEqual(draft.seller, { ...seller, name: 'Sam Sample', phone: '+61491570006' });
    }
  });

  it('names every bad field and saves none of the good ones', async () => {
    const market = await start();
    const draft = await market.addDraft();
    const bad = {
      vin: 'SHORT',
      year: 2029,
      askingPrice: '18,50',
      conditionNotes: 'ph 0491 570 006',
    };
    const body = { ...bad, model: 'Aurion', seller: { phone: '03 5550 1234' } };
    const { fields } = await market.staff.refused('invalid', 'patch', staffPath(draft), body);
    assert.deepEqual(Object.keys(fields), [...Object.keys(bad), 'seller.phone']);
    assert.deepEqual(await market.staff.get(staffPath(draft)), draft);
  });

  it('keeps an incomplete draft, and says what Verify and Publish still need', async () => {
    const { staff } = await start();
    const draft = await staff.post('/staff/listings', { registration: 'ABC123' });
    const needs = async (action) =>
      Object.keys(
        (await staff.refused('not_publishable', 'post', staffPath(draft, action))).fields,
      );
    assert.deepEqual(await needs('verify'), ['state', 'vin']);
    await staff.refused('wrong_status', 'post', staffPath(draft, 'publish'));

    const facts = { state: 'VIC', vin: 'WVWZZZAUZKW123456', year: 2019, make: 'vw', model: 'Golf' };
    await staff.patch(staffPath(draft), { ...facts, odometerKm: 0, seller: { name: 'Sam' } });
    const verified = await staff.post(staffPath(draft, 'verify'));
    assert.deepEqual(
      [verified.verifiedByName, verified.verifiedAt],
      [staff.me.displayName, verified.now],
    );
    assert.deepEqual(await needs('publish'), [
      'bodyType',
      'askingPrice',
      'seller.phone',
      'seller.suburb',
      'photos',
    ]);
  });

  it('closes 48 hours after Publish, across the end of daylight saving', async () => {
    const market = await start();
    const draft = await market.addDraft();
    market.clock.set('2027-04-03T00:00:00Z');
    const staff = await market.signIn(market.staff.email);
    await staff.post(staffPath(draft, 'verify'));
    const { closesAt } = await staff.post(staffPath(draft, 'publish'));
    assert.equal(closesAt, '2027-04-05T00:00:00.000Z');
  });

  it('makes a verified listing a draft again only when its rego, state or VIN changes', async () => {
    const { staff, addDraft } = await start();
    const draft = await addDraft();
    const edit = async (body) =>
      pick(await staff.patch(staffPath(draft), body), ['status', 'verifiedAt']);
    for (const change of [{ registration: 'XYZ789' }, { state: 'NSW' }, { vin: 'A'.repeat(17) }]) {
      const { vin, verifiedAt } = await staff.post(staffPath(draft, 'verify'));
      assert.deepEqual(await edit({ vin: vin.toLowerCase(), colour: 'Red' }), {
        status: 'verified',
        verifiedAt,
      });
      assert.deepEqual(await edit(change), { status: 'draft', verifiedAt: null });
    }
  });

  it('lets only one of two staff save over the same version', async () => {
    const { staff, addDraft } = await start();
    const draft = await addDraft();
    const { editVersion } = draft;
    const replies = await Promise.all(
      [19_000, 20_000].map((askingPrice) =>
        staff.request('patch', staffPath(draft), { askingPrice, editVersion }),
      ),
    );
    const [saved, refused] = replies.toSorted((a, b) => a.status - b.status);
    assert.equal(refused.body.code, 'edit_conflict');
    const { askingPrice, timeline } = await staff.get(staffPath(draft));
    assert.equal(askingPrice, saved.body.askingPrice);
    assert.deepEqual(timeline.at(-1).changes, [
      { field: 'askingPrice', from: 21_000, to: askingPrice },
    ]);

    await staff.refused('edit_conflict', 'post', staffPath(draft, 'verify'), { editVersion });
    await staff.post(staffPath(draft, 'verify'), { editVersion: saved.body.editVersion });
    await staff.refused('edit_conflict', 'post', staffPath(draft, 'publish'), { editVersion });
  });

  it("freezes what dealers priced, but not the seller's name and phone", async () => {
    const market = await start();
    const { staff } = market;
    const { first, listing } = await twoOffers(market);
    const before = await first.get(dealerPath(listing));
    for (const change of [
      { odometerKm: 185_000 },
      { conditionNotes: 'Hail' },
      { seller: { suburb: 'Lara' } },
    ])
      await staff.refused('wrong_status', 'patch', staffPath(listing), change);
    await staff.refused('invalid', 'patch', staffPath(listing), { seller: { phone: '' } });

    await chooseOffer(market, listing, 1);
    const renamed = await staff.patch(staffPath(listing), {
      odometerKm: '85,000',
      seller: { name: 'Sam Example' },
    });
    assert.equal(renamed.choice.offerNumber, 1);
    const moved = await staff.patch(staffPath(listing), { seller: { phone: samplePhone(99) } });
    assert.equal(moved.choice, null);
    assert.deepEqual(await first.get(dealerPath(listing)), before);

    await market.accept(listing, 1);
    assert.deepEqual((await first.get(dealerPath(listing))).seller, {
      name: 'Sam Example',
      phone: samplePhone(99),
    });
  });

  it('keeps a VIN to one verified or open listing, and shows the others', async () => {
    const { staff, addDraft, publish, clock } = await start();
    const open = await publish();
    const again = await addDraft({ vin: open.vin.toLowerCase() });
    assert.deepEqual(idsOf(again.earlierListings), [open.id]);
    await staff.refused('vin_in_use', 'post', staffPath(again, 'verify'));
    assert.deepEqual(await staff.get(staffPath(again)), again);

    clock.set(open.closesAt);
    const verified = await staff.post(staffPath(again, 'verify'));
    assert.equal(verified.earlierListings[0].status, 'expired');
  });

  it('verifies just one of several drafts that race for a VIN', async () => {
    const { staff, addDraft } = await start();
    for (const vin of ['A', 'B', 'C'].map((letter) => letter.repeat(17))) {
      const drafts = await Promise.all([1, 2, 3].map(() => addDraft({ vin, photoCount: 0 })));
      const replies = await Promise.all(
        drafts.map((draft) => staff.request('post', staffPath(draft, 'verify'))),
      );
      assert.deepEqual(replies.map(({ body }) => body.code ?? body.status).sort(), [
        'verified',
        'vin_in_use',
        'vin_in_use',
      ]);
    }
  });

  it("searches staff's list by car and seller, and filters it by true status", async () => {
    const { staff, addDraft, publish, clock } = await start();
    const camry = await publish();
    const seller = { name: "Jo O'Sample", phone: '0491 570 313' };
    const golf = await addDraft({
      make: 'vw',
      model: 'Golf',
      registration: '1XY2ZZ',
      vin: 'WVWZZZAUZKW123456',
      seller,
    });
    const found = async (query) =>
      idsOf((await staff.get(`/staff/listings?${new URLSearchParams(query)}`)).items);
    for (const q of [
      'VW golf',
      '1xy 2zz',
      'kw123456',
      'wvwzzzauzkw123456',
      '570 313',
      "o'sample",
      '0491 570 313',
      '+61491570313',
    ])
      assert.deepEqual(await found({ q }), [golf.id], q);
    for (const q of ['%', '_', '\0x']) assert.ok(!(await found({ q })).includes(camry.id), q);

    assert.deepEqual(await found({}), [golf.id, camry.id]);
    assert.deepEqual(await found({ status: 'open' }), [camry.id]);
    clock.set(camry.closesAt);
    assert.deepEqual(
      [await found({ status: 'open' }), await found({ status: 'expired' })],
      [[], [camry.id]],
    );
    assert.deepEqual(await staff.get('/staff/listings/counts'), {
      draft: 1,
      verified: 0,
      open: 0,
      flagged: 0,
      attention: 2,
    });
  });
});
