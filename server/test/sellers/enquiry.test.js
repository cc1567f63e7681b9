// From a seller's first text to a complete enquiry, through the local gateway.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { MAX_REPLIES_A_DAY } from '@dealer-car-buying/rules/conversation';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { QUESTIONS, QUESTIONS_AGAIN } from '@dealer-car-buying/rules/sellerWording';
import { describeOnBothDatabases } from '../support/databases.js';
import { iso, outboundOf, sellerOf } from './support/conversation.js';

const NOTICE = /this is Sample Cars.*go to licensed dealers.*only to the dealer you choose.*STOP/;

describeOnBothDatabases('an enquiry', ({ start }) => {
  let market;
  before(async () => void (market = await start({ env: { OPERATOR_NAME: 'Sample Cars' } })));

  it('opens with the notice and asks one question at a time', async () => {
    const seller = sellerOf(market);
    const first = await seller.say('hi there');
    assert.match(first, NOTICE);
    assert.ok(first.endsWith(QUESTIONS.registration));
    assert.equal(await seller.say('abc 123'), QUESTIONS.state);
    assert.equal(await seller.say('vic'), QUESTIONS.odometerKm);
    assert.equal(await seller.say('85,000'), QUESTIONS.askingPrice);
    assert.equal(await seller.say('21k'), QUESTIONS.name);
    assert.equal(await seller.say('Sam Sample'), QUESTIONS.suburb);
    const waiting = await seller.thread();
    assert.deepEqual([waiting.needsStaff, waiting.queue], [false, 'waiting']);

    assert.equal(await seller.say('Geelong'), QUESTIONS.photos);
    const { facts, needsStaff, queue } = await seller.thread();
    assert.deepEqual([needsStaff, queue], [true, 'reply']);
    assert.deepEqual(facts, {
      registration: 'ABC123',
      state: 'VIC',
      odometerKm: 85_000,
      askingPrice: 21_000,
      name: 'Sam Sample',
      suburb: 'Geelong',
    });
  });

  it('takes every clear fact, asked for or not', async () => {
    const said = await sellerOf(market).say('Rego ABC123 NSW, 85000km, asking $21,000');
    assert.ok(said.endsWith(QUESTIONS.name));
  });

  it('asks again twice, then hands over and stays quiet', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123');
    assert.equal(await seller.say('dunno'), QUESTIONS_AGAIN.state);
    assert.equal(await seller.say('dunno'), QUESTIONS_AGAIN.state);
    assert.equal((await seller.thread()).needsStaff, false);
    assert.equal(await seller.say('dunno'), '');
    assert.equal((await seller.thread()).needsStaff, true);
    assert.equal(await seller.say('It has done 85000km'), '');
    assert.equal((await seller.thread()).facts.odometerKm, 85_000);
  });

  it("stops asking after staff's reply or a draft", async () => {
    for (const [action, body] of [['messages', { body: 'Hello' }], ['draft']]) {
      const seller = sellerOf(market);
      await seller.say('ABC123');
      await seller.act(action, body);
      await seller.heard();
      assert.equal(await seller.say('VIC'), '');
      assert.equal((await seller.thread()).needsStaff, true);
    }
  });

  it('reads a text that is delivered twice at once only once', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123', 'VIC');
    await Promise.all([1, 2].map(() => market.text(seller.phone, '85000', { id: 'same' })));
    assert.deepEqual(await seller.heard(), [QUESTIONS.askingPrice]);
    const { facts, messages } = await seller.thread();
    assert.equal(messages.filter(({ body }) => body === '85000').length, 1);
    assert.deepEqual([facts.odometerKm, facts.askingPrice], [85_000, undefined]);
  });

  it("does not take a carrier's repeat, under a new id, for the next answer", async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123', 'VIC', '85000', '85000');
    assert.equal((await seller.thread()).facts.askingPrice, undefined);
  });

  it('does not take a bare number texted before the question', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123');
    market.clock.advance(MINUTE);
    await seller.say('VIC', { body: '21000', sentAt: iso(market.clock.now() - 2 * SECOND) });
    assert.equal((await seller.thread()).facts.odometerKm, undefined);
  });

  it('keeps a correction when the earlier text arrives after it', async () => {
    const seller = sellerOf(market);
    await seller.say('rego ABC124', {
      body: 'rego ABC123',
      sentAt: iso(market.clock.now() - 5000),
    });
    assert.equal((await seller.thread()).facts.registration, 'ABC124');
  });

  it('stores a reaction, and neither answers nor counts it', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123');
    assert.equal(await seller.say('Liked “Which state is it registered in? VIC”'), '');
    const { facts, messages } = await seller.thread();
    assert.deepEqual([facts.state, messages.length], [undefined, 3]);
  });

  it('reads "stop start driving" as an odometer, not an opt-out', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123', 'VIC', '165000km, mostly stop start driving');
    const { facts, optedOut } = await seller.thread();
    assert.deepEqual([facts.odometerKm, optedOut], [165_000, false]);
  });

  it('answers HELP and OFFERS without losing its place', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123', 'VIC');
    assert.match(await seller.say('help'), /OFFERS.*WITHDRAW.*STOP[^]*kilometres/);
    assert.match(await seller.say('offers'), /no car open/);
    assert.equal(await seller.say('85000'), QUESTIONS.askingPrice);
  });

  it('confirms STOP once, and takes up the questions after START', async () => {
    const seller = sellerOf(market);
    assert.match(await seller.say('ABC123', 'STOP'), /opted out.*START/);
    for (const text of ['stop', 'help', 'hello?']) assert.equal(await seller.say(text), '');
    assert.ok((await seller.say('start')).endsWith(QUESTIONS.state));
    await seller.say({ body: 'STOP', sentAt: iso(market.clock.now() - MINUTE) });
    assert.equal((await seller.thread()).optedOut, false, 'a STOP written before the START');
  });

  it('starts afresh with a new rego once the listing has ended', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123 VIC 85000km');
    const { id } = await seller.act('draft');
    assert.equal(await seller.say('I also have rego XYZ789'), '');
    assert.equal((await seller.thread()).facts.registration, 'ABC123');

    await market.staff.post(`/staff/listings/${id}/withdraw`);
    assert.match((await seller.heard())[0], /car ABC123 has been withdrawn/);
    for (const text of ['ok', 'BUGGER', 'why was that']) assert.equal(await seller.say(text), '');
    assert.match(await seller.say('XYZ789'), NOTICE);
    const { facts, currentListingId } = await seller.thread();
    assert.deepEqual([facts, currentListingId], [{ registration: 'XYZ789' }, null]);
  });

  it('gives the notice to a seller whose listing staff created', async () => {
    const { seller } = await market.publish();
    const [notice, verified, live] = await sellerOf(market, seller.phone).heard();
    assert.match(notice, NOTICE);
    assert.match(verified, /confirmed the details of your 2019 Toyota Camry/);
    assert.match(live, /live with dealers until Wed 3 Mar/);
  });

  it('gives landlines, foreign numbers and named senders no reply', async () => {
    const senders = {
      '03 5550 1234': '+61355501234',
      '+12025550123': '+12025550123',
      Bank: 'Bank',
    };
    for (const [from, phone] of Object.entries(senders)) {
      await market.text(from, 'rego ABC123');
      const { messages, canText, needsStaff } = await market.thread(phone);
      assert.deepEqual([messages.length, canText, needsStaff], [1, false, true]);
    }
  });

  it("caps a day's automatic replies, but not news of a listing", async () => {
    const seller = sellerOf(market);
    await seller.say(...Array(MAX_REPLIES_A_DAY + 3).fill('help'));
    const thread = await seller.thread();
    assert.deepEqual([outboundOf(thread).length, thread.needsStaff], [MAX_REPLIES_A_DAY, true]);
    await market.publish({ seller: { phone: seller.phone } });
    assert.equal((await seller.heard()).length, 2);
    market.clock.advance(DAY);
    assert.match(await seller.say('help'), /OFFERS/);
  });

  it("starts afresh after 30 days' silence", async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123 VIC 85000km');
    market.clock.advance(30 * DAY);
    assert.match(await seller.say('XYZ789'), NOTICE);
    assert.deepEqual((await seller.thread()).facts, { registration: 'XYZ789' });
  });
});
