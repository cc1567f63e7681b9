// From a seller's first text to a car that is ready, and on to a listing with nothing typed.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { MAX_REPLIES_A_DAY } from '@dealer-car-buying/rules/conversation';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import {
  PLAIN_ANSWERS,
  SAMPLE_VIN,
  iso,
  kindsOf,
  outboundOf,
  sellerOf,
} from './support/conversation.js';

const NOTICE =
  /^Hi, this is Sample Cars\. No obligation\. We charge \$0\..*go to licensed dealers.*only to the dealer you choose.*5550 1234.*STOP/;
const env = {
  OPERATOR_NAME: 'Sample Cars',
  OPERATOR_CONTACT: '03 5550 1234',
  SELLER_COST: 'We charge $0',
};

describeOnBothDatabases('the questions', ({ start }) => {
  let market;
  before(async () => void (market = await start({ env })));

  async function asked(question, answers) {
    const seller = sellerOf(market);
    await seller.answerUntil(question, answers);
    return seller;
  }

  it("give the operator's own words on cost, once in a text", async () => {
    const seller = sellerOf(market);
    assert.equal((await seller.say('do you charge a fee?')).split('We charge $0').length, 2);
    assert.match(await seller.say('so is it free?'), /^We charge \$0\.\nWhat's the rego/);
    assert.equal((await seller.thread()).needsStaff, false);
  });

  it('take ten plain texts, which staff publish with nothing typed', async () => {
    const seller = sellerOf(market);
    assert.match(await seller.say('ABC123'), NOTICE);
    const readBack = await seller.answerUntil('confirm');
    for (const fact of [
      '2019 Toyota Camry sedan',
      'ABC123',
      'VIC',
      '85,000 km',
      '$21,000',
      SAMPLE_VIN,
      'Sam Sample',
      'Geelong',
      'No money owing',
      '3 photos',
    ]) {
      assert.ok(readBack.includes(fact), fact);
    }
    assert.deepEqual(
      [(await seller.thread()).needsStaff, (await seller.thread()).queue],
      [false, 'waiting'],
    );
    assert.match(await seller.say('YES'), /all we need/);

    const ready = await seller.thread();
    assert.equal(ready.messages.filter(({ direction }) => direction === 'in').length, 10);
    assert.deepEqual(
      [ready.cars[0].stage, ready.question, kindsOf(ready)],
      ['ready', null, ['readyForDraft']],
    );
    assert.equal(ready.cars[0].sources.odometerKm.text, PLAIN_ANSWERS.odometerKm);

    const draft = await seller.act('draft');
    await market.staff.post(staffPath(draft, 'verify'));
    const { status, photos, postcode, financeOwing } = await market.staff.post(
      staffPath(draft, 'publish'),
    );
    assert.deepEqual([status, photos.length, postcode, financeOwing], ['open', 3, '3220', false]);
    market.clock.advance(DAY);
    await market.runJobs();
    assert.match(
      (await seller.heard()).join(),
      /^Your 2019 Toyota Camry \(ABC123\) is now live[^]*pull out\.$/,
    );
    assert.equal((await seller.thread()).queue, null);
  });

  it('skip whatever a text has already said', async () => {
    const seller = sellerOf(market);
    await seller.say('Selling my 2019 Toyota Camry, rego ABC123 NSW, 85000km, asking $21,000');
    assert.equal((await seller.thread()).question, 'condition');
  });

  it('read a correction back again, and take no YES that crossed with it', async () => {
    const seller = await asked('confirm');
    market.clock.advance(MINUTE);
    assert.match(await seller.say('yes but the kms are 95000'), /Please check[^]*95,000 km/);
    await seller.say({ body: 'yes', sentAt: iso(market.clock.now() - 5 * SECOND) });
    assert.equal((await seller.thread()).cars[0].stage, 'confirming');
    assert.match(await seller.say('no, the price is wrong'), /asking price/);
    assert.match(await seller.say('19500'), /Please check[^]*\$19,500/);
    await seller.say('yes');
    assert.match(await seller.say('actually make it $19,000'), /Please check[^]*\$19,000/);
    const thread = await seller.thread();
    assert.deepEqual([thread.cars[0].stage, thread.needsStaff], ['confirming', false]);
  });

  it("put the seller's words on condition in the draft, without a way to reach them", async () => {
    const seller = await asked(null, { condition: 'Dent in the door where Sam Sample hit a post' });
    const { sellerConditionWords } = await seller.act('draft');
    assert.match(sellerConditionWords, /^Dent in the door where \.\.\. hit a post/);
  });

  it('keep a photo of the VIN off the listing, and ask staff to type it', async () => {
    const seller = await asked('vin');
    assert.match(await seller.show(1), /your name/);
    await seller.answerUntil();
    const draft = await seller.act('draft');
    const thread = await seller.thread();
    assert.deepEqual([draft.photos.length, kindsOf(thread)], [3, ['vinPhoto']]);
    assert.deepEqual(
      thread.cars[0].pictures.map(({ isVin }) => isVin),
      [true, false, false, false],
    );
    await market.staff.patch(staffPath(draft), { vin: SAMPLE_VIN });
    assert.deepEqual(kindsOf(await seller.thread()), []);
  });

  it('take a suburb that is in no list after asking once', async () => {
    const seller = await asked('name');
    await seller.say('Sam');
    assert.match(await seller.say('Zorbington'), /Zorbington\. Is that right\?/);
    assert.match(await seller.say('yes'), /photos/);
  });

  it('say where photos go, and leave them to staff where none can arrive', async () => {
    const elsewhere = sellerOf(await start({ env: { SMS_PICTURE_NUMBER: '0491 570 156' } }));
    assert.match(await elsewhere.answerUntil('photos'), /photos to 0491 570 156/);

    const wordsOnly = await start();
    wordsOnly.context.sms.receivesPictures = false;
    const seller = sellerOf(wordsOnly);
    assert.match(await seller.answerUntil(), /in touch to arrange the photos/);
    assert.deepEqual(kindsOf(await seller.thread()), ['needsPhotos', 'readyForDraft']);
  });

  it('show staff an answer that cannot be read, until a clear one follows', async () => {
    const seller = await asked('odometerKm');
    assert.match(await seller.say('blorp'), /didn't get that/);
    assert.deepEqual(kindsOf(await seller.thread()), ['unclear']);
    await seller.say('85000');
    assert.deepEqual(kindsOf(await seller.thread()), []);
  });

  it('are asked again twice, then left to staff until the seller or staff take them up', async () => {
    const seller = await asked('state');
    assert.match(await seller.say('dunno', 'no idea'), /NSW, VIC/);
    assert.equal((await seller.thread()).needsStaff, false);
    assert.match(await seller.say('not sure'), /Someone on our team/);
    assert.equal(await seller.say('dunno'), '');
    assert.equal((await seller.thread()).questionsHeld, true);
    await seller.act('questions', { action: 'resume' });
    assert.deepEqual(await seller.heard(), ['Which state is it registered in?']);
    const { cars, queue } = await seller.act('questions', { action: 'end' });
    assert.deepEqual([cars[0].stage, queue], ['ready', 'reply']);
  });

  it("wait only until staff's question is answered", async () => {
    const seller = await asked('odometerKm');
    await seller.act('messages', { body: 'How many keys does it have?' });
    await seller.heard();
    assert.match(await seller.say('2'), /kilometres/);
    const { facts, tasks } = await seller.thread();
    assert.deepEqual([facts.odometerKm, tasks[0].text], [undefined, '2']);
  });

  it('read a text that is delivered twice only once, under one id or two', async () => {
    const seller = await asked('odometerKm');
    await Promise.all([1, 2].map(() => market.text(seller.phone, '85000', { id: 'same' })));
    assert.deepEqual(await seller.heard(), ["What's your asking price?"]);
    await seller.say('85000');
    const { facts, needsStaff } = await seller.thread();
    assert.deepEqual([facts.odometerKm, facts.askingPrice, needsStaff], [85_000, undefined, false]);
  });

  it('take no bare number that was texted before its question', async () => {
    // A server of its own, since a run of late texts is taken for a slow clock.
    const own = await start();
    const seller = sellerOf(own);
    await seller.answerUntil('odometerKm');
    own.clock.advance(MINUTE);
    await seller.say('85000', { body: '21000', sentAt: iso(own.clock.now() - 2 * SECOND) });
    assert.equal((await seller.thread()).facts.askingPrice, undefined);
  });

  it('keep a correction when the earlier text arrives after it', async () => {
    const seller = sellerOf(market);
    await seller.say('rego ABC124', {
      body: 'rego ABC123',
      sentAt: iso(market.clock.now() - 5000),
    });
    assert.equal((await seller.thread()).facts.registration, 'ABC124');
  });

  it('keep their place through HELP, OFFERS, STOP and START', async () => {
    const seller = await asked('odometerKm');
    assert.match(await seller.say('help'), /OFFERS.*WITHDRAW.*STOP[^]*kilometres/);
    assert.match(await seller.say('offers'), /no car open/);
    assert.match(await seller.say('STOP'), /opted out.*START/);
    for (const text of ['stop', 'help', 'hello?']) assert.equal(await seller.say(text), '');
    assert.match(await seller.say('start'), /kilometres/);
    await seller.say({ body: 'STOP', sentAt: iso(market.clock.now() - MINUTE) });
    assert.match(await seller.say('85000'), /asking price/, 'a STOP written before the START');
  });

  it("begin afresh with a new rego once the car's listing has ended", async () => {
    const seller = await asked('odometerKm');
    await market.staff.post(staffPath(await seller.act('draft'), 'withdraw'));
    await seller.heard();
    for (const text of ['ok', 'BUGGER', 'sounds about right'])
      assert.equal(await seller.say(text), '');
    assert.match(await seller.say('XYZ789'), NOTICE);
    const { facts, currentListingId } = await seller.thread();
    assert.deepEqual([facts, currentListingId], [{ registration: 'XYZ789' }, null]);
  });

  it('are not put to landlines, foreign numbers or named senders', async () => {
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

  it("stop at the day's limit of replies, which a listing's news passes", async () => {
    const seller = sellerOf(market);
    await seller.say(...Array(MAX_REPLIES_A_DAY + 3).fill('help'));
    const thread = await seller.thread();
    assert.deepEqual(
      [outboundOf(thread).length, kindsOf(thread)],
      [MAX_REPLIES_A_DAY, ['tooManyReplies']],
    );
    await market.publish({ seller: { phone: seller.phone } });
    assert.equal((await seller.heard()).length, 1);
    market.clock.advance(DAY);
    assert.match(await seller.say('help'), /OFFERS/);
  });
});
