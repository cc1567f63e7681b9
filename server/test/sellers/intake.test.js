// The inbound route's limits, and what staff see and do in Intake.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { MAX_INBOUND_LENGTH } from '@dealer-car-buying/rules/conversation';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { staffPath } from '../listings/support.js';
import { createClient } from '../support/client.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { WEBHOOK_SECRET, sampleJpeg, samplePhone } from '../support/market.js';
import { kindsOf, menuSent, sellerOf, threadPath } from './support/conversation.js';

describeOnBothDatabases('Intake', ({ start }) => {
  let market;
  let gateway;
  before(async () => {
    market = await start();
    gateway = createClient(market, WEBHOOK_SECRET);
  });

  const phonesIn = async ({ staff }, query) =>
    (await staff.get(`/staff/threads?${query}`)).items.map(({ phone }) => phone);

  it('takes texts only with the secret, and none if there is no secret', async () => {
    const text = { id: '1', from: samplePhone(900), body: 'ABC123' };
    const unset = await start({ env: { SMS_WEBHOOK_SECRET: '' } });
    const strangers = [market.nobody, market.staff, createClient(unset, 'undefined'), unset.nobody];
    for (const stranger of strangers) {
      await stranger.refused('wrong_credentials', 'post', '/sms/inbound', text);
    }
    await market.staff.refused('not_found', 'get', threadPath(text.from));
  });

  it('refuses what is past its limits, and stores odd characters', async () => {
    const text = { id: '1', from: samplePhone(901) };
    const refused = (code, body) => gateway.refused(code, 'post', '/sms/inbound', body);
    await refused('too_large', { ...text, body: 'x'.repeat(MAX_INBOUND_LENGTH + 1) });
    await refused('invalid', { ...text, sentAt: 'yesterday' });
    await refused('invalid', { ...text, from: ' ' });
    await market.staff.refused('not_found', 'get', threadPath(text.from));

    await gateway.post('/sms/inbound', { ...text, body: 'a\0b\ud83d' });
    assert.equal((await market.thread(text.from)).messages[0].body, 'ab\ufffd');
  });

  it('queues threads, longest waiting first, with counts and pages', async () => {
    const desk = await start();
    const { seller: chooser } = await menuSent(desk);
    await chooser.say('1', 'hmm');
    const waiting = [];
    for (let count = 0; count < 32; count++) {
      desk.clock.advance(MINUTE);
      waiting.push(sellerOf(desk));
      await waiting.at(-1).say('hi');
    }
    await desk.text('Bank', 'Your code is 1234');

    const first = await desk.staff.get('/staff/threads?queue=waiting');
    assert.deepEqual(first.counts, { choice: 1, reply: 1, waiting: 32, all: 34 });
    const rest = await phonesIn(desk, `queue=waiting&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items.map(({ phone }) => phone), ...rest],
      waiting.map(({ phone }) => phone),
    );
    assert.deepEqual(await phonesIn(desk, 'queue=choice'), [chooser.phone]);
    assert.deepEqual(await phonesIn(desk, 'queue=reply'), ['Bank']);
    assert.deepEqual(await phonesIn(desk, 'queue=reply&q=nobody'), []);
    const { phone } = waiting[3];
    assert.deepEqual(await phonesIn(desk, `queue=waiting&q=${phone.slice(3)}`), [phone]);
    assert.equal((await phonesIn(desk, ''))[0], 'Bank');
    // Two letters are too few for the text index, and are looked for thread by thread.
    await waiting[5].say('Rego ZQ123');
    assert.deepEqual(await phonesIn(desk, 'queue=waiting&q=zq'), [waiting[5].phone]);
  });

  it('finds a thread by phone, rego, VIN or name, however typed', async () => {
    const seller = sellerOf(market, '+61491570313');
    await seller.say('rego QRS456. My name is Zoë Sample');
    const draft = await seller.act('draft');
    await market.staff.patch(staffPath(draft), { vin: 'WVWZZZAUZKW123456' });
    for (const q of ['0491 570 313', '570313', 'qrs 456', 'kw123456', 'zoe', 'SAMPLE Zoë']) {
      assert.deepEqual(await phonesIn(market, new URLSearchParams({ q })), [seller.phone], q);
    }
    for (const q of ['%25', '_', 'nobody']) assert.deepEqual(await phonesIn(market, `q=${q}`), []);
  });

  it('names a thread by its listing, or else by its facts', async () => {
    const seller = sellerOf(market);
    const names = async () => {
      const { sellerName, registration } = await seller.thread();
      return [sellerName, registration];
    };
    await seller.say('ABC123');
    assert.deepEqual(await names(), [null, 'ABC123']);
    const draft = await market.addDraft({
      registration: 'ABC123',
      seller: { phone: seller.phone },
    });
    await market.staff.patch(staffPath(draft), { registration: 'ABC124' });
    assert.deepEqual(await names(), ['Sam Sample', 'ABC124']);
  });

  it('makes one draft from the facts, and adds the pictures once', async () => {
    const seller = sellerOf(market);
    await seller.answerUntil('photos');
    assert.equal(await seller.show(2), '');
    assert.match(await seller.show(1), /Please check/);

    const [draft, same] = await Promise.all([seller.act('draft'), seller.act('draft')]);
    assert.equal(same.id, draft.id);
    assert.deepEqual(
      [draft.registration, draft.state, draft.odometerKm, draft.askingPrice, draft.seller],
      [
        'ABC123',
        'VIC',
        85_000,
        21_000,
        { name: 'Sam Sample', phone: seller.phone, suburb: 'Geelong' },
      ],
    );
    const addPictures = () => market.staff.post(staffPath(draft, 'pictures'));
    await Promise.all([addPictures(), addPictures()]);
    const { photos } = await addPictures();
    assert.equal(photos.length, 3);

    await market.staff.delete(staffPath(draft, `photos/${photos[0].id}`));
    const { pictures, needsStaff, currentListingId } = await seller.thread();
    assert.deepEqual([needsStaff, currentListingId], [false, draft.id]);
    assert.deepEqual(
      pictures.map(({ listingId }) => listingId),
      [null, draft.id, draft.id],
    );
    assert.ok((await market.staff.get(pictures[0].url)).length > 0);
  });

  it('gives a picture in a small size for thumbnails', async () => {
    const seller = sellerOf(market);
    const files = [await sampleJpeg({ width: 1600, height: 1200 })];
    await seller.show(files);
    const [{ url, cardUrl }] = (await seller.thread()).pictures;

    assert.ok((await market.staff.get(cardUrl)).length < (await market.staff.get(url)).length);
  });

  it('keeps a text whose attachment is no picture, and tells staff', async () => {
    const seller = sellerOf(market);
    await seller.show(['not a picture']);
    const { pictures, staffReason } = await seller.thread();
    assert.deepEqual(pictures, []);
    assert.match(staffReason, /could not be opened/);
  });

  it('warns of a text that came while a reply was being typed', async () => {
    const seller = sellerOf(market);
    await seller.say('Can I keep my plates?');
    const path = threadPath(seller.phone, 'messages');
    const stale = { body: 'Hello', afterMessageId: (await seller.thread()).lastMessageId };
    await seller.say('one more thing');
    await market.staff.refused('edit_conflict', 'post', path, stale);

    const fresh = { body: ' Hello ', afterMessageId: (await seller.thread()).lastMessageId };
    const replies = await Promise.all([1, 2].map(() => market.staff.request('post', path, fresh)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const { messages, needsStaff, queue } = await seller.thread();
    const { body, authorName, status } = messages.at(-1);
    assert.deepEqual(
      [body, authorName, status],
      ['Hello', market.staff.me.displayName, 'not_sent'],
    );
    assert.deepEqual([needsStaff, queue], [false, 'waiting']);
    for (const text of [' ', 'x'.repeat(1531), '🚗'.repeat(400)]) {
      await market.staff.refused('invalid', 'post', path, { body: text });
    }
  });

  it('is claimed, released and resolved', async () => {
    const seller = sellerOf(market);
    await seller.say('withdraw');
    const claim = threadPath(seller.phone, 'claim');
    assert.equal((await market.staff.put(claim)).claimedBy.id, market.staff.me.id);
    assert.equal((await market.staff.delete(claim)).claimedBy, null);
    const { needsStaff, wantsToWithdraw, queue } = await seller.act('resolve');
    assert.deepEqual([needsStaff, wantsToWithdraw, queue], [false, false, null]);
  });

  it('keeps closed spam out of the queues until it holds a rego', async () => {
    const seller = sellerOf(market);
    await seller.say('You have won a prize');
    await seller.act('close');
    assert.equal(await seller.say('Claim it now'), '');
    assert.equal((await seller.thread()).queue, null);
    await seller.say('Sorry, my rego is ABC123');
    const { closed, queue } = await seller.thread();
    assert.deepEqual([closed, queue], [false, 'waiting']);

    await seller.act('draft');
    await market.staff.refused('wrong_status', 'post', threadPath(seller.phone, 'close'));
  });

  it('asks about a second car while the first takes offers', async () => {
    const { listing, seller } = await menuSent(market);
    await seller.act('enquiries');
    await seller.say('XYZ789', 'NSW', '60000km');
    assert.match(await seller.say('1'), /Which car/);
    await seller.say(listing.registration);
    const { facts, choice } = await seller.thread();
    assert.deepEqual(facts, {
      registration: 'XYZ789',
      state: 'NSW',
      odometerKm: 60_000,
      name: 'Sam Sample',
    });
    assert.equal(choice.listingId, listing.id);
    assert.notEqual((await seller.act('draft')).id, listing.id);
  });

  it('pages back through older texts, and still quotes the one behind a fact', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123', 'STOP');
    for (let count = 0; count < 100; count++) await market.text(seller.phone, '');
    const { messages, olderCursor, cars } = await seller.thread();
    const older = await market.staff.get(
      threadPath(seller.phone, `messages?cursor=${olderCursor}`),
    );
    assert.deepEqual([messages.length, older.items.length, older.nextCursor], [100, 4, null]);
    assert.deepEqual(
      [older.items[0].body, cars[0].sources.registration.text],
      ['ABC123', 'ABC123'],
    );
  });

  it('asks staff whose a picture is when it could be of either car', async () => {
    const { listing, seller } = await menuSent(market);
    await market.publish({ seller: { phone: seller.phone } });
    await seller.show(1);
    const { cars, tasks, messages } = await seller.thread();
    assert.deepEqual([tasks[0].kind, tasks[0].carId], ['pictures', null]);

    const [{ id }] = messages.find(({ pictures }) => pictures.length).pictures;
    await market.staff.post(`/staff/pictures/${id}/file`, { carId: cars[0].id });
    assert.equal((await market.staff.post(staffPath(listing, 'pictures'))).photos.length, 4);
    assert.deepEqual(kindsOf(await seller.thread()), []);
  });

  it('gives up a car that has no listing, and takes it up again', async () => {
    const seller = sellerOf(market);
    await seller.say('ABC123');
    const [{ id }] = (await seller.thread()).cars;
    const { cars, queue } = await seller.act(`cars/${id}/drop`);
    assert.deepEqual([cars[0].stage, queue], ['over', null]);
    assert.equal((await seller.act('questions', { action: 'resume' })).question, 'state');
  });

  it("marks a practice text with its author's name", async () => {
    const text = { from: '0491 570 159', body: 'ABC123' };
    const { phone, messages } = await market.staff.post('/staff/practice-texts', text);
    assert.equal(phone, '+61491570159');
    assert.deepEqual(
      messages.map(({ practice, authorName }) => [practice, authorName]),
      [
        [true, market.staff.me.displayName],
        [false, null],
      ],
    );
  });
});
