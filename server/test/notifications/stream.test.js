// The event stream: who hears what, catching up, and when it ends.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { it } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import { openEventChannel } from '../../src/controllers/eventChannel.js';
import { announceToDealerships } from '../../src/services/notifications/announce.js';
import { MAX_STREAMS_PER_MEMBER } from '../../src/services/notifications/streamHub.js';
import { NEW_PASSWORD, times } from '../accounts/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { PASSWORD } from '../support/market.js';
import { openStream } from '../support/stream.js';

const STREAM = '/me/notifications';
const kindsIn = (stream) => stream.notifications().map(({ kind }) => kind);

/** Announces to a dealer `count` times, each titled with its own number, starting at `first`. */
async function announceMany({ context }, { dealership }, listing, count, first = 0) {
  for (let number = first; number < first + count; number++) {
    const car = { ...listing, model: `#${number}` };
    await context.transact((tx) => announceToDealerships(tx, 'won', car, [dealership.id]));
  }
}
const numbersIn = (stream) => stream.notifications().map(({ title }) => +title.split('#')[1]);
const range = (first, count) => Array.from({ length: count }, (_, index) => first + index);
const hasNumber = (number) => (event) => event.title?.endsWith(`#${number}`);

describeOnBothDatabases('the event stream', ({ start }) => {
  it("tells each member their own news, with their own badge and no seller's details", async () => {
    const market = await start();
    const [winner, loser] = [await market.addDealer(), await market.addDealer()];
    const manager = await market.addManager(winner);
    const outsider = await market.addDealer({ states: ['NSW'] });
    const earlier = await market.publish();
    await manager.post(`/listings/${earlier.id}/read`);
    const streams = await Promise.all(
      [winner, manager, loser, outsider].map((dealer) => openStream(market, dealer)),
    );
    assert.equal(streams[0].headers['content-encoding'], undefined);
    assert.equal(streams[0].headers['x-accel-buffering'], 'no');

    const listing = await market.publish();
    const { id: _id, listing: card, ...event } = await streams[0].next('new_listing');
    assert.deepEqual(event, {
      kind: 'new_listing',
      listingId: listing.id,
      title: 'New: 2019 Toyota Camry',
      body: 'VIC · 85,000 km · asking $21,000',
      needsReceipt: false,
      badge: 2,
    });
    assert.equal(card.id, listing.id);
    assert.equal((await streams[1].next('new_listing')).badge, 1);

    await market.quote(winner, listing, 19_000);
    await market.quote(loser, listing, 18_000);
    await market.accept(listing, 1);
    await Promise.all(['won', 'won', 'lost'].map((kind, index) => streams[index].next(kind)));
    assert.deepEqual(streams.map(kindsIn), [
      ['new_listing', 'won'],
      ['new_listing', 'won'],
      ['new_listing', 'lost'],
      [],
    ]);
    assert.doesNotMatch(JSON.stringify(streams.map(({ events }) => events)), /Sam Sample|49157/);
  });

  it("hints at a colleague's quote, a read and an ending, and only counts a rival's quote", async () => {
    const market = await start();
    const [owner, rival] = [await market.addDealer(), await market.addDealer()];
    const manager = await market.addManager(owner);
    const [rivalled, quoted, read, ended] = await times(4, () => market.publish());
    const [stream, staffStream] = [
      await openStream(market, owner),
      await openStream(market, market.staff),
    ];

    await market.quote(rival, rivalled, 18_000);
    await staffStream.next({ topic: 'listing', listingId: rivalled.id });
    await market.quote(manager, quoted, 18_000);
    assert.equal((await stream.next({ topic: 'listing', listingId: quoted.id })).badge, 3);
    await owner.post(`/listings/${read.id}/read`);
    assert.equal((await stream.next({ listingId: read.id })).badge, 2);
    await market.staff.post(`/staff/listings/${ended.id}/withdraw`);
    assert.equal((await stream.next({ listingId: ended.id })).badge, 1);
    const reloads = () => stream.hints().filter(({ topic }) => topic !== 'quoteCount');
    assert.equal(reloads().length, 3);

    for (const number of range(0, 50)) {
      market.context.signals.emit({ topic: 'thread', phone: `burst ${number}` });
    }
    await staffStream.next({ topic: 'thread', phone: undefined });
    assert.doesNotMatch(JSON.stringify(staffStream.events), /burst/);
    assert.equal(reloads().length, 3);
  });

  it('sends only hints to a member who turned notifications off', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const stream = await openStream(market, owner);
    await owner.patch('/me', { notificationsEnabled: false });
    const listing = await market.publish();
    assert.equal((await stream.next({ kind: 'refresh', listingId: listing.id })).badge, 1);
    assert.deepEqual(kindsIn(stream), []);
  });

  it('resumes with no gap or repeat while announcements keep coming', async () => {
    const market = await start();
    const listing = await market.publish();
    const owner = await market.addDealer();
    let lastEventId = (await openStream(market, owner)).connected.id;
    const announcing = announceMany(market, owner, listing, 90);
    const heard = [];
    while (heard.at(-1) !== 89) {
      const stream = await openStream(market, owner, { lastEventId });
      await stream.next('won');
      await stream.close();
      heard.push(...numbersIn(stream));
      lastEventId = stream.events.at(-1).id;
    }
    await announcing;
    assert.deepEqual(heard, range(0, 90));
  });

  it('catches up on the latest 100, of the last 3 days, and survives an id from the future', async () => {
    const market = await start();
    const listing = await market.publish();
    const owner = await market.addDealer();
    await announceMany(market, owner, listing, 120);
    const behind = await openStream(market, owner, { lastEventId: 0 });
    const ahead = await openStream(market, owner, { lastEventId: 9999 });
    market.clock.advance(3 * DAY);
    await announceMany(market, owner, listing, 1, 120);
    await Promise.all([behind, ahead].map((stream) => stream.next(hasNumber(120))));
    assert.deepEqual([behind, ahead].map(numbersIn), [range(20, 101), [120]]);

    await market.runJobs();
    const later = await openStream(market, owner, { lastEventId: 0 });
    await later.next('won');
    assert.deepEqual(numbersIn(later), [120]);
    await owner.refused('invalid', 'get', STREAM, undefined, { 'last-event-id': 'x' });
  });

  it('delivers, and checks access, when every signal is lost', async () => {
    const market = await start();
    const owner = await market.addDealer();
    const device = await market.signIn(owner.email);
    const [kept, signedOut] = [await openStream(market, owner), await openStream(market, device)];
    market.context.signals.emit = () => {};
    await device.post('/auth/logout');
    await market.publish();
    await Promise.all([kept.next('new_listing'), signedOut.ended]);
    assert.deepEqual(kindsIn(signedOut), []);
  });

  it('ends when access is lost, and when the server stops', { timeout: 60_000 }, async () => {
    const market = await start();
    const setStatus = (status) => (owner) =>
      market.staff.put(`/staff/dealerships/${owner.dealership.id}/status`, { status });
    const change = { currentPassword: PASSWORD, password: NEW_PASSWORD };
    const bystander = await openStream(market, await market.addDealer());
    for (const loseAccess of [
      (owner) => owner.post('/auth/logout'),
      async (owner) => (await market.signIn(owner.email)).post('/me/password', change),
      (owner) => market.staff.delete(`/staff/members/${owner.me.id}`),
      setStatus('suspended'),
      setStatus('closed'),
    ]) {
      const owner = await market.addDealer();
      const stream = await openStream(market, owner);
      await loseAccess(owner);
      await stream.ended;
    }
    await market.publish();
    await bystander.next('new_listing');
    await market.pause();
    await bystander.ended;
  });

  it('gives a push token to whoever sent it last', { timeout: 60_000 }, async () => {
    const market = await start();
    const [first, second] = [await market.addDealer(), await market.addDealer()];
    const pushToken = 'shared-phone';
    await first.put('/me/push-token', { token: pushToken });
    const previous = await openStream(market, first, { pushToken });
    await second.put('/me/push-token', { token: pushToken });
    const current = await openStream(market, second, { pushToken });
    await market.publish();
    await Promise.all([current.next('new_listing'), previous.ended]);
    assert.deepEqual(kindsIn(previous), []);
    await first.refused('forbidden', 'get', `${STREAM}?pushToken=${pushToken}`);
  });

  it("limits a member's streams", async () => {
    const market = await start();
    const owner = await market.addDealer();
    const [stream] = await times(MAX_STREAMS_PER_MEMBER, () => openStream(market, owner));
    await owner.refused('too_many_requests', 'get', STREAM);
    await stream.close();
    await owner.get('/me');
    await openStream(market, owner);
  });
});

it('drops a reader that has stopped reading', async (test) => {
  const server = createServer().listen(0, '127.0.0.1');
  test.after(() => server.close());
  await once(server, 'listening');
  const request = get({ host: '127.0.0.1', port: server.address().port }, () => {});
  request.on('error', () => {});
  test.after(() => request.destroy());
  const [, response] = await once(server, 'request');
  const channel = openEventChannel(response);
  for (let sequence = 0; sequence < 10_000 && channel.isOpen(); sequence++) {
    channel.notify({ sequence, body: 'x'.repeat(10_000) }, 0);
    await new Promise(setImmediate);
  }
  assert.equal(channel.isOpen(), false);
  await channel.ended;
});
