// Nothing that a seller texts goes unheard, and only the seller silences us.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { kindsOf, menuSent, sellerOf, threadPath } from './support/conversation.js';

describeOnBothDatabases('tasks and consent', ({ start }) => {
  let market;
  before(async () => void (market = await start()));

  async function asked(question) {
    const seller = sellerOf(market);
    await seller.answerUntil(question);
    return seller;
  }

  async function twoCars() {
    const first = await menuSent(market, { registration: 'ONE555' });
    const seller = { phone: first.seller.phone };
    const second = await menuSent(market, { registration: 'TWO555', model: 'Aurion', seller });
    return { seller: second.seller, scenes: [first, second] };
  }

  const wishesOf = async (scenes) =>
    (await Promise.all(scenes.map(({ view }) => view()))).map((each) => each.sellerWantsToWithdraw);

  it('answers a known question, and repeats ours', async () => {
    const seller = await asked('odometerKm');
    assert.match(await seller.say('how does this work?'), /one or none\.\nHow many kilometres/);
    assert.equal((await seller.thread()).needsStaff, false);
  });

  it('leaves a question about fees to staff while the operator has named none', async () => {
    const seller = sellerOf(market);
    const reply = await seller.say('do you charge a fee?');
    assert.match(reply, /asked our team to text you about any fees\.\nWhat's the rego/);
    assert.doesNotMatch(reply, /free/i);
    assert.deepEqual(kindsOf(await seller.thread()), ['question']);
  });

  it('takes an answer and the wish for a call that came with it', async () => {
    const seller = await asked('odometerKm');
    assert.match(
      await seller.say('95000kms. Can someone call me?'),
      /to call you\.\n.*asking price/,
    );
    const thread = await seller.thread();
    assert.deepEqual([thread.facts.odometerKm, kindsOf(thread)], [95_000, ['wantsCall']]);
  });

  it('stops asking a seller who has changed their mind, and tells staff', async () => {
    const seller = await asked('odometerKm');
    assert.doesNotMatch(
      await seller.say('Changed my mind, not interested'),
      /^$|kilometres|didn't get/,
    );
    const { tasks, optedOut } = await seller.thread();
    assert.deepEqual([tasks[0].text, optedOut], ['Changed my mind, not interested', false]);
  });

  it('puts a wish to withdraw on the car that it names', async () => {
    const { seller, scenes } = await twoCars();
    assert.match(
      await seller.say("I've sold the Camry privately. WITHDRAW ONE555"),
      /Camry \(ONE555\)/,
    );
    assert.deepEqual(await wishesOf(scenes), [true, false]);
  });

  it('asks which car a bare WITHDRAW means, and takes the rego alone', async () => {
    const { seller, scenes } = await twoCars();
    assert.match(await seller.say('WITHDRAW'), /^Which car.*ONE555 or TWO555/);
    await seller.say('one555');
    assert.deepEqual(await wishesOf(scenes), [true, false]);
  });

  it('takes the rego alone for the car that a choice is on', async () => {
    const { seller, scenes } = await twoCars();
    assert.match(await seller.say('2'), /^Which car/);
    assert.match(await seller.say('ONE555'), /You chose offer 2 .*ONE555/);
    assert.equal((await seller.thread()).choice.listingId, scenes[0].listing.id);
  });

  it('keeps a question through a choice and its acceptance', async () => {
    const { listing, seller } = await menuSent(market);
    const question = 'There is still finance owing, is that a problem?';
    await seller.say(question, '2');
    await market.accept(listing, 2);
    const { tasks, queue } = await seller.thread();
    assert.deepEqual([tasks[0].text, queue], [question, 'reply']);
  });

  it('keeps a ready car in a queue through an answer, Dealt with and an unfinished draft', async () => {
    const seller = await asked();
    await seller.say('Can I keep my plates?');
    assert.deepEqual(kindsOf(await seller.act('messages', { body: 'Yes, you can.' })), [
      'readyForDraft',
    ]);
    assert.equal((await seller.act('resolve')).queue, 'reply');
    await seller.act('draft');
    const { items } = await market.staff.get('/staff/threads?queue=reply');
    assert.equal(
      items.find(({ phone }) => phone === seller.phone).staffReason,
      'Draft not yet published',
    );
  });

  it('closes only the tasks that staff were shown', async () => {
    const { seller } = await menuSent(market);
    await seller.say('Can I keep my plates?');
    const taskIds = (await seller.thread()).tasks.map(({ id }) => id);
    await seller.say('WITHDRAW');
    assert.deepEqual(kindsOf(await seller.act('resolve', { taskIds })), ['wantsToWithdraw']);
  });

  it('passes the answer to "shall we withdraw it?" to staff', async () => {
    const { seller } = await menuSent(market);
    await seller.say('WITHDRAW');
    await seller.act('messages', { body: 'Just to be sure: do you want us to withdraw your car?' });
    await seller.heard();
    assert.equal(await seller.say('No, keep it'), '');
    const { tasks } = await seller.thread();
    assert.equal(tasks.find(({ kind }) => kind === 'withdrawalAnswer').text, 'No, keep it');
  });

  for (const text of [
    'can you take my name off the listing?',
    'Does the engine just stop',
    'Stop, wrong one',
  ]) {
    it(`is not opted out by "${text}"`, async () => {
      const { seller } = await menuSent(market);
      await seller.say(text);
      const { optedOut, tasks } = await seller.thread();
      assert.deepEqual([optedOut, tasks[0].text], [false, text]);
      await seller.act('messages', { body: 'We will look into it.' });
      assert.equal((await seller.heard()).at(-1), 'We will look into it.');
    });
  }

  it('reads past our own words, pasted or reacted to', async () => {
    const { seller, menu } = await menuSent(market);
    assert.equal(await seller.say(`Aimé “${menu}”`), '');
    assert.equal((await seller.thread()).needsStaff, false);
    await seller.say(`${menu}\n2`);
    const { optedOut, choice } = await seller.thread();
    assert.deepEqual([optedOut, choice.offerNumber], [false, 2]);
  });

  it('leaves no flag after STOP and START', async () => {
    const { seller } = await menuSent(market);
    await seller.say('STOP', 'START');
    const { optedOut, needsStaff, staffReason } = await seller.thread();
    assert.deepEqual([optedOut, needsStaff, staffReason], [false, false, null]);
  });

  async function paused() {
    const scene = await menuSent(market);
    assert.equal(await scene.seller.say('no more texts tonight'), '');
    await market.quote(scene.dealers[0], scene.listing, 20_000);
    await market.runJobs();
    assert.deepEqual(
      [await scene.seller.heard(), (await scene.seller.thread()).paused],
      [[], true],
    );
    return scene;
  }

  it('holds automatic texts in a pause, which stays before staff until they resume', async () => {
    const { seller } = await paused();
    assert.equal((await seller.act('resolve')).queue, 'reply');
    await seller.act('consent', { action: 'resume' });
    assert.match((await seller.heard()).join(), /\$20,000/);
    await market.staff.refused('edit_conflict', 'post', threadPath(seller.phone, 'consent'), {
      action: 'resume',
    });
  });

  it("ends a pause at the seller's choice or clear answer", async () => {
    const { seller } = await paused();
    assert.match(await seller.say('2'), /You chose offer 2/);
    const asking = await asked('odometerKm');
    assert.match(await asking.say('no more texts tonight', '85000'), /asking price/);
    const { paused: isPaused, needsStaff } = await asking.thread();
    assert.deepEqual([isPaused, needsStaff], [false, false]);
  });

  it('lets staff turn a pause into a STOP, which only the seller undoes', async () => {
    const { seller, listing } = await paused();
    assert.deepEqual(kindsOf(await seller.act('consent', { action: 'stop' })), ['optedOut']);
    assert.match((await seller.heard()).join(), /^[^,]*opted out[^,]*$/);
    await market.staff.post(staffPath(listing, 'withdraw'));
    assert.deepEqual(await seller.heard(), []);
    assert.match(await seller.say('START'), /has been withdrawn/);
  });
});
