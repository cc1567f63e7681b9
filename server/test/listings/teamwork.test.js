// What a dealership's members share and are told: stars, notes, raises, reminders and limits.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { dealerPath, idsOf, listed, notificationsOf, staffPath } from './support.js';

const bodiesOf = async (market, member, kind) =>
  (await notificationsOf(market, member))
    .filter((each) => each.kind === kind)
    .map(({ body }) => body);

async function aTeam(market) {
  const owner = await market.addDealer({ ownerName: 'Olive' });
  const manager = await market.addManager(owner, 'Max');
  return { owner, manager, rival: await market.addDealer(), listing: await market.publish() };
}

describeOnBothDatabases("a dealership's team", ({ start }) => {
  it('shares a shortlist and notes that no rival sees or can change', async () => {
    const market = await start();
    const { owner, manager, rival, listing } = await aTeam(market);
    await market.publish();
    await owner.put(dealerPath(listing, 'star'));
    await owner.put(dealerPath(listing, 'star'));
    await manager.put(dealerPath(listing, 'pass'));
    await owner.post(dealerPath(listing, 'notes'), { body: ' Check the  tyres ' });
    const { notes } = await manager.post(dealerPath(listing, 'notes'), { body: 'Up to 19' });
    assert.deepEqual(
      notes.map(({ memberName, body }) => `${memberName}: ${body}`),
      ['Olive: Check the tyres', 'Max: Up to 19'],
    );
    const { items } = await manager.get('/listings?starred=true');
    assert.deepEqual(
      items.map(({ id, starred, note, noteCount }) => [id, starred, note, noteCount]),
      [[listing.id, true, 'Up to 19', 2]],
    );

    await rival.delete(dealerPath(listing, 'star'));
    const theirs = await rival.delete(dealerPath(listing, `notes/${notes[0].id}`));
    assert.deepEqual([theirs.starred, theirs.note, theirs.notes], [false, null, []]);
    await market.quote(owner, listing, 18_000);
    assert.deepEqual(await listed(owner, 'tab=quoted&starred=true'), [listing.id]);
    assert.equal((await owner.delete(dealerPath(listing, `notes/${notes[1].id}`))).noteCount, 1);
    assert.equal((await manager.delete(dealerPath(listing, 'star'))).starred, false);
    await owner.refused('invalid', 'post', dealerPath(listing, 'notes'), { body: 'x'.repeat(281) });
  });

  it('tells a raise to the colleagues who quoted before, and to nobody else', async () => {
    const market = await start();
    const { owner, manager, rival, listing } = await aTeam(market);
    const bystander = await market.addManager(owner);
    await market.quote(rival, listing, 17_000);
    await market.quote(owner, listing, 18_000);
    await market.quote(owner, listing, 18_100);
    await market.quote(manager, listing, 18_500);
    await market.quote(manager, listing, 19_000);
    assert.deepEqual(await bodiesOf(market, owner, 'colleague_raised'), [
      "Max raised your dealership's quote to $18,500.",
      "Max raised your dealership's quote to $19,000.",
    ]);
    for (const member of [manager, bystander, rival]) {
      assert.deepEqual(await bodiesOf(market, member, 'colleague_raised'), []);
    }
  });

  it('keeps the name of the time in a history that marks a withdrawal', async () => {
    const market = await start();
    const { owner, manager, listing } = await aTeam(market);
    await market.quote(manager, listing, 28_000);
    const [{ id }] = (await market.staff.get(staffPath(listing))).quotes;
    await market.staff.post(staffPath(listing, `quotes/${id}/withdraw`), { reason: 'Mistyped' });
    await manager.patch('/me', { displayName: 'Maxine' });
    await market.quote(manager, listing, 18_000);
    const { myQuote } = await market.quote(owner, listing, 18_500);
    assert.deepEqual(
      myQuote.revisions.map(({ memberName, kind, withdrawn }) => [memberName, kind, withdrawn]),
      [
        ['Max', 'quoted', true],
        ['Maxine', 'quoted', false],
        ['Olive', 'raised', false],
      ],
    );
    await owner.patch('/me', { displayName: 'Liv' });
    assert.equal((await owner.get('/listings?tab=quoted')).items[0].myQuote.memberName, 'Olive');
  });

  it('reminds those who quoted or starred once, with the count of other quotes', async () => {
    const market = await start();
    const { owner, rival, listing } = await aTeam(market);
    const [starring, idle] = [await market.addDealer(), await market.addDealer()];
    await market.quote(owner, listing, 18_000);
    await market.quote(rival, listing, 19_000);
    for (const dealer of [owner, starring]) await dealer.put(dealerPath(listing, 'star'));
    const remindersAt = async (left) => {
      market.clock.set(Date.parse(listing.closesAt) - left);
      await market.runJobs();
      return Promise.all(
        [owner, starring, idle].map((each) => bodiesOf(market, each, 'closing_soon')),
      );
    };
    assert.deepEqual(await remindersAt(HOUR + 1), [[], [], []]);
    const once = [
      ['1h 0m left · 1 other quote · you can still raise'],
      ['1h 0m left · 2 other quotes · you have not quoted'],
      [],
    ];
    assert.deepEqual(await remindersAt(HOUR), once);
    assert.deepEqual(await remindersAt(MINUTE), once);
  });

  it('sends no reminder for a car that closed while the server was down', async () => {
    const market = await start();
    const { owner, listing } = await aTeam(market);
    await market.quote(owner, listing, 18_000);
    market.clock.set(listing.closesAt);
    await market.runJobs();
    assert.deepEqual(await bodiesOf(market, owner, 'closing_soon'), []);
  });

  it('sorts My Quotes by the open ones that end soonest, and then the rest', async () => {
    const market = await start();
    const dealer = await market.addDealer();
    const cars = [];
    while (cars.length < 3) {
      cars.push(await market.publish());
      market.clock.advance(HOUR);
      await market.quote(dealer, cars.at(-1), 18_000);
    }
    market.clock.set(cars[0].closesAt);
    assert.deepEqual(
      await listed(dealer, 'tab=quoted&sort=ending'),
      idsOf([cars[1], cars[2], cars[0]]),
    );
  });

  it("holds a manager to the owner's limit, and shows their open quotes", async () => {
    const market = await start();
    const { owner, manager, listing } = await aTeam(market);
    const path = `/dealership/members/${manager.me.id}`;
    const quote = (amount, key = crypto.randomUUID()) =>
      manager.request('put', dealerPath(listing, 'quote'), { amount }, { 'idempotency-key': key });

    assert.equal((await owner.patch(path, { quoteLimit: '$20,000' })).quoteLimit, 20_000);
    assert.equal((await manager.get('/me')).quoteLimit, 20_000);
    const { status, body } = await quote(20_001);
    assert.deepEqual([status, body.code], [403, 'over_limit']);
    assert.match(body.message, /\$20,000/);
    assert.equal((await quote(20_000, 'first')).status, 200);

    await owner.patch(path, { quoteLimit: 15_000 });
    assert.equal((await quote(20_000, 'first')).status, 200, 'a retry of a saved quote succeeds');
    await owner.patch(path, { quoteLimit: null });
    assert.equal((await quote(25_000)).status, 200);
    await owner.refused('invalid', 'patch', path, { quoteLimit: 499 });
    await owner.refused('forbidden', 'patch', `/dealership/members/${owner.me.id}`, {
      quoteLimit: 20_000,
    });

    await market.quote(owner, await market.publish(), 18_000);
    await owner.delete(path);
    assert.deepEqual(idsOf((await owner.get(`${path}/quotes`)).items), [listing.id]);
  });
});
