// Untidy answers put no wrong fact on a car, and one car's facts never reach another.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { DAY, MINUTE } from '@dealer-car-buying/rules/durations';
import { staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { kindsOf, menuSent, sellerOf } from './support/conversation.js';

/** The question that is being asked, the texts that follow, and the facts that they must leave. */
const ANSWERS = [
  ['vehicle', ['85000', 'sorry, 185000'], { odometerKm: 185_000, askingPrice: undefined }],
  ['vehicle', ['85000', '18k', 'oops I meant 19k'], { odometerKm: 85_000, askingPrice: 19_000 }],
  ['vehicle', ['18000', '2019 Camry'], { odometerKm: undefined, askingPrice: undefined }],
  ['odometerKm', ['142xxx'], { registration: 'ABC123', odometerKm: 142_000 }],
  ['odometerKm', ['85000 km, 2016 Amarok TDI420'], { registration: 'ABC123', odometerKm: 85_000 }],
  ['odometerKm', ['just over 120000'], { odometerKm: 120_000 }],
  ['odometerKm', ['85000', 'sorry, 185000'], { odometerKm: 185_000, askingPrice: undefined }],
  ['odometerKm', ['165000km, mostly stop start driving'], { odometerKm: 165_000 }],
  ['askingPrice', ['18k', 'oops I meant 19k'], { odometerKm: 85_000, askingPrice: 19_000 }],
  ['name', ['Erm, one sec', 'Sam'], { name: 'Sam', suburb: undefined }],
  ...['Guy', 'Hope', 'Van'].map((name) => ['name', [name], { name, bodyType: 'Sedan' }]),
  ...['Broken Hill', 'Carrum Downs', 'Mount Victoria'].map((suburb) => [
    'name',
    ['Sam', suburb],
    { suburb, state: 'VIC' },
  ]),
  ['name', ['Sam', 'St. Kilda'], { suburb: 'St Kilda' }],
  ['name', ['liam elizabeth', 'Elizabeth'], { name: 'Liam', suburb: 'Elizabeth' }],
  ['vehicle', ['Kluger', '2018 GX'], { year: 2018, make: 'Toyota', variant: 'GX' }],
  ['askingPrice', ['7k', 'actually 7500', 'no leave it at 7000'], { askingPrice: 7000 }],
];

const summaryOf = ({ cars }, ...names) =>
  cars.map(({ facts }) => [facts.registration, ...names.map((name) => facts[name])]);

describeOnBothDatabases('untidy answers', ({ start }) => {
  let market;
  before(async () => void (market = await start()));

  async function asked(question, answers) {
    const seller = sellerOf(market);
    await seller.answerUntil(question, answers);
    return seller;
  }

  for (const [question, texts, expected] of ANSWERS) {
    it(`to ${question}: ${texts.join(' → ')}`, async () => {
      const seller = await asked(question);
      await seller.say(...texts);
      const { facts, cars, needsStaff } = await seller.thread();
      assert.deepEqual([cars.length, needsStaff], [1, false]);
      for (const [name, value] of Object.entries(expected)) assert.equal(facts[name], value, name);
    });
  }

  it('have each change repeated back', async () => {
    const seller = await asked('askingPrice');
    assert.equal(
      await seller.say('sorry, 185000'),
      "Noted: 185,000 km.\nWhat's your asking price?",
    );
  });

  it('do not confirm a car with a yes that disputes the read-back', async () => {
    for (const text of ['Yes apart from the colour', 'yes, kms are a bit more now']) {
      const seller = await asked('confirm');
      await seller.say(text);
      const { cars, needsStaff } = await seller.thread();
      assert.deepEqual([cars[0].stage, needsStaff], ['confirming', true], text);
    }
  });

  it('are asked for again after filler', async () => {
    assert.match(await (await asked('name')).say('Erm, one sec'), /What's your name/);
  });

  it('do not rename the seller after a staff member', async () => {
    const seller = await asked('photos', { name: 'Dave, Geelong' });
    await seller.act('messages', { body: 'Amy here. Please send the photos in daylight.' });
    await seller.say('Will do, thanks Amy');
    assert.equal((await seller.thread()).sellerName, 'Dave');
  });

  it('take no suburb from thanks to staff, under whatever name', async () => {
    const seller = await asked('suburb', { name: 'Dave' });
    await seller.act('messages', { body: 'Please send the photos in daylight.' });
    await seller.say('Will do, thanks Amy');
    const { facts, question } = await seller.thread();
    assert.deepEqual([facts.name, facts.suburb, question], ['Dave', undefined, 'suburb']);
  });

  it('count when staff have put our question in their own words, and not another', async () => {
    const seller = await asked('odometerKm');
    await seller.act('messages', { body: 'How many kms since its last service?' });
    await seller.say('5000');
    assert.equal((await seller.thread()).facts.odometerKm, undefined);
    await seller.act('messages', { body: 'Thanks. How many kms has it done?' });
    assert.match(await seller.say('85000'), /What's your asking price/);
    assert.deepEqual(kindsOf(await seller.thread()), []);
  });

  it('show staff a figure that nobody asked for', async () => {
    const seller = await asked('name');
    await seller.say('95000');
    assert.deepEqual(kindsOf(await seller.thread()), ['unclear']);
  });

  it('are a choice on the first car only if its menu came after our question about the second', async () => {
    const { seller, listing, dealers } = await menuSent(market);
    assert.match(await seller.say('TWO222 VIC', '2'), /Which car/);
    await seller.say('2018 Ford Ranger ute', '50000', '30000');
    await market.quote(dealers[0], listing, 20_000);
    market.clock.advance(5 * MINUTE);
    await market.runJobs();
    assert.match(await seller.say('1'), /You chose offer 1/);
  });

  it('begin a second car when the seller says that they have one', async () => {
    const seller = sellerOf(market);
    const reply = await seller.say(
      'MID111 VIC',
      '2019 Camry',
      '85000',
      '18k',
      'I also have a ute to sell, rego UTE222',
    );
    assert.match(reply, /separate car[^]*UTE222/);
    assert.deepEqual(summaryOf(await seller.thread(), 'odometerKm', 'askingPrice'), [
      ['MID111', 85_000, 18_000],
      ['UTE222', undefined, undefined],
    ]);
    const back = await seller
      .answerUntil('confirm', { vehicle: '2015 Toyota Hilux ute', odometerKm: '140000' })
      .then(() => seller.say('yes'));
    assert.match(back, /About your 2019 Toyota Camry \(MID111\): Is there money owing/);
  });

  it('change nothing for a different plate until the seller says which car it is', async () => {
    for (const [answer, expected] of Object.entries({
      correction: [['XYZ789', 60_000]],
      'second car': [
        ['ABC123', 85_000],
        ['XYZ789', 60_000],
      ],
    })) {
      const seller = await asked('askingPrice');
      await seller.show(3, 'rego XYZ789, 60000km');
      const waiting = await seller.thread();
      assert.deepEqual(
        [waiting.question, summaryOf(waiting, 'odometerKm'), waiting.pictures],
        ['whichCar', [['ABC123', 85_000]], []],
      );
      await seller.say(answer);
      const thread = await seller.thread();
      assert.deepEqual(
        [summaryOf(thread, 'odometerKm'), thread.cars.at(-1).pictures.length],
        [expected, 3],
      );
    }
  });

  it('ask the same of a different model, and follow "the first one"', async () => {
    const seller = await asked('askingPrice');
    assert.match(await seller.say('2012 Toyota Hilux'), /Camry\. Is the Toyota HiLux a correction/);
    await seller.say('second car', 'HIL123', 'the first one has done 80000km');
    assert.deepEqual(summaryOf(await seller.thread(), 'model', 'odometerKm'), [
      ['ABC123', 'Camry', 80_000],
      ['HIL123', 'HiLux', undefined],
    ]);
  });

  it("keep a second car's photos off the one that is live", async () => {
    const { listing, seller } = await menuSent(market, { registration: 'ONE111' });
    await seller.show(3, 'Rego TWO222 VIC, 60000km');
    const thread = await seller.thread();
    assert.deepEqual(summaryOf(thread, 'odometerKm'), [
      ['ONE111', 85_000],
      ['TWO222', 60_000],
    ]);
    assert.deepEqual(
      thread.cars.map(({ pictures }) => pictures.length),
      [0, 3],
    );
    assert.equal((await market.staff.post(staffPath(listing, 'pictures'))).photos.length, 3);
  });

  it('leave it to staff whose photos came just before the rego of a second car', async () => {
    const { seller, listing } = await menuSent(market);
    await seller.show(3);
    await seller.say('TWO222 VIC');
    const { cars, tasks, messages } = await seller.thread();
    assert.deepEqual(
      cars.map(({ pictures }) => pictures.length),
      [0, 0],
    );
    assert.deepEqual(
      tasks.map(({ kind, carId }) => [kind, carId]),
      [['pictures', null]],
    );
    await market.staff.post(staffPath(listing, 'pictures'));
    assert.equal((await market.staff.get(staffPath(listing))).photos.length, listing.photos.length);

    for (const { id } of messages.flatMap(({ pictures }) => pictures)) {
      await market.staff.post(`/staff/pictures/${id}/file`, { carId: cars[1].id });
    }
    const filed = await seller.thread();
    assert.deepEqual([filed.cars[1].pictures.length, filed.tasks], [3, []]);
  });

  it('do not settle an "I accept" that came among them', async () => {
    const { seller } = await menuSent(market);
    assert.match(await seller.say('TWO222 VIC', 'I accept'), /haven't taken it as accepting/);
    await seller.say('2018 Ford Ranger ute');
    assert.deepEqual(kindsOf(await seller.thread()), ['unclearChoice']);
  });

  it("take a second car's price for a price, though it is an offer on the first", async () => {
    const { seller } = await menuSent(market);
    await seller.say('I have another car, rego TWO222');
    await seller.answerUntil('askingPrice');
    await seller.say("I'll take 19250");
    const { choice, cars } = await seller.thread();
    assert.deepEqual([choice, cars[1].facts.askingPrice], [null, 19_250]);
  });

  it('begin an empty car ten days after a WITHDRAW', async () => {
    const seller = await asked('condition');
    await seller.say('WITHDRAW');
    market.clock.advance(10 * DAY);
    await market.runJobs();
    assert.match(await seller.say('NEW999'), /Which state/);
    assert.deepEqual((await seller.thread()).facts, { registration: 'NEW999' });
  });

  it('are kept when staff start a second car before drafting the first', async () => {
    const seller = await asked();
    await seller.act('enquiries');
    await seller.say('XYZ789');
    const thread = await seller.thread();
    assert.deepEqual(summaryOf(thread, 'odometerKm'), [
      ['ABC123', 85_000],
      ['XYZ789', undefined],
    ]);
    const draft = await seller.act('draft', { carId: thread.cars[0].id });
    assert.deepEqual([draft.registration, draft.photos.length], ['ABC123', 3]);
    assert.equal((await seller.thread()).question, 'state');
  });

  it('become a task with old and new once there is a draft', async () => {
    const seller = await asked();
    const draft = await seller.act('draft');
    await seller.say('sorry it has done 95000km');
    const { tasks, facts } = await seller.thread();
    assert.deepEqual(
      [facts.odometerKm, tasks.map(({ change }) => change)],
      [85_000, [{ field: 'odometerKm', from: 85_000, to: 95_000 }]],
    );
    await market.staff.patch(staffPath(draft), { odometerKm: 95_000 });
    assert.deepEqual(kindsOf(await seller.thread()), []);
  });
});
