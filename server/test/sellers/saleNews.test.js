// A seller always knows where their sale stands, and no thread is left for nobody to act on.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { staffPath } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { iso, kindsOf, menuSent, sellerOf } from './support/conversation.js';

const NOT_TAKEN = /haven't taken it as accepting an offer.*the word OFFER/;

describeOnBothDatabases('how far a sale has got', ({ start }) => {
  let market;
  before(async () => void (market = await start()));

  async function raise({ dealers, listing, seller }, amount) {
    await market.quote(dealers[0], listing, amount);
    await market.runJobs();
    return (await seller.heard()).join();
  }

  it('is the answer to OFFERS at every step', async () => {
    const draft = await market.addDraft();
    const early = sellerOf(market, draft.seller.phone);
    assert.match(await early.say('OFFERS'), /checking the details of your 2019 Toyota Camry/);

    const { listing, seller, closesAt } = await menuSent(market);
    assert.match(await seller.say('1', 'OFFERS'), /confirming your choice of offer 1\. To take/);
    market.clock.set(closesAt);
    assert.match(await seller.say('OFFERS'), /^You chose offer 1 .* before offers closed/);
    for (const late of ['2', '7']) {
      assert.match(await seller.say(late), /offers have closed.*\nYou chose offer 1/);
    }
    await market.accept(listing, 1);
    await seller.heard();
    assert.match(await seller.say('OFFERS'), /^Confirmed: you accepted \$18,000/);
  });

  it('is told after START, when the car sold in the silence', async () => {
    const { listing, seller } = await menuSent(market);
    await seller.say('2', 'STOP');
    await market.accept(listing, 2);
    await market.addDraft({ seller: { phone: seller.phone } });
    assert.match(await seller.say('START'), /you accepted \$19,250/);
  });

  it('says that nothing was accepted once, and again for a mistyped rego', async () => {
    const scene = await menuSent(market);
    assert.match(await scene.seller.say('can they pick it up?'), NOT_TAKEN);
    assert.equal(await scene.seller.say('I work weekdays'), '');
    assert.match(await scene.seller.say('offer 2 for rego XYZ789'), NOT_TAKEN);
  });

  it('answers each text after a choice, and shows staff all of them', async () => {
    const { seller, view } = await menuSent(market);
    assert.match(await seller.say('1', 'ok', 'actually no'), /before confirming your choice/);
    await seller.say('sorry');
    assert.equal((await view()).choice.laterText, 'ok\nactually no\nsorry');
  });

  it('keeps a repeated choice over a different one that was written between', async () => {
    const { seller } = await menuSent(market);
    await seller.say('1');
    market.clock.advance(MINUTE);
    await seller.say('1', { body: '2', sentAt: iso(market.clock.now() - 30 * SECOND) });
    assert.equal((await seller.thread()).choice.offerNumber, 1);
  });

  it('obeys a STOP that is dated to the whole second', async () => {
    const seller = sellerOf(market);
    const sentAt = iso(market.clock.now());
    market.clock.advance(SECOND / 2);
    await seller.say('START', { body: 'STOP', sentAt });
    market.clock.advance(SECOND / 2);
    assert.equal((await seller.thread()).optedOut, true);
  });

  it('takes a bare number when staff ask which offer', async () => {
    const { seller } = await menuSent(market);
    await seller.act('messages', { body: 'Which offer would you like?' });
    assert.match(await seller.say('2'), /You chose offer 2/);
  });

  it('takes no count for a choice, though a menu followed the question', async () => {
    const scene = await menuSent(market);
    await scene.seller.act('messages', { body: 'Please tell us how many keys it has.' });
    await scene.seller.act('messages', { body: 'No rush.' });
    await raise(scene, 18_100);
    assert.match(await scene.seller.say('2'), NOT_TAKEN);
    assert.equal((await scene.seller.thread()).choice, null);
    assert.match(await scene.seller.say('OFFER 2'), /You chose offer 2/);
  });

  it('shows staff an "ok thanks" that answers their question', async () => {
    const { seller } = await menuSent(market);
    await seller.say('WITHDRAW');
    await seller.act('messages', { body: 'Do you want us to withdraw your car?' });
    await seller.heard();
    assert.equal(await seller.say('ok thanks'), '');
    const { queue, staffReason } = await seller.thread();
    assert.deepEqual([queue, staffReason], ['reply', 'Wants to withdraw']);
  });

  for (const [text, reason] of Object.entries({ WITHDRAW: /withdraw/, STOP: /Opted out/ })) {
    it(`keeps ${text} before staff once they dismiss the choice`, async () => {
      const { listing, seller } = await menuSent(market);
      await seller.say('1', text);
      await market.staff.post(staffPath(listing, 'dismiss-choice'));
      assert.match((await seller.thread()).staffReason, reason);
    });
  }

  it("keeps a second car's details before staff once the first is sold", async () => {
    const { listing, seller } = await menuSent(market);
    await seller.act('enquiries');
    await seller.answerUntil();
    await seller.say(`1 ${listing.registration}`, 'when do they call?');
    await market.accept(listing, 1);
    assert.ok(kindsOf(await seller.thread()).includes('readyForDraft'));
  });

  it('starts no enquiry about a car that is already on offer', async () => {
    const { seller } = await menuSent(market, { registration: 'AAA111' });
    const values = { registration: 'BBB222', seller: { phone: seller.phone } };
    await market.accept((await menuSent(market, values)).listing, 1);
    await seller.heard();
    assert.match(await seller.say('any news on AAA111'), /OFFER, its number and its amount/);
    assert.equal((await seller.thread()).cars.length, 2);
    assert.match(await seller.say('OFFER 2 $19,250'), /You chose offer 2 .*AAA111/);
  });

  it('is told, with the loss of the old offers, when a listing is taken down to correct it', async () => {
    const { listing, seller } = await menuSent(market);
    await market.staff.post(staffPath(listing, 'correct'), {});
    assert.match((await seller.heard()).join(), /down to correct it\. Any offers on it are gone/);
    assert.deepEqual(
      (await seller.thread()).cars.map(({ stage }) => stage),
      ['drafted'],
    );
  });

  it('stops asking about a car once staff relist it', async () => {
    const { listing, seller } = await menuSent(market);
    await market.staff.post(staffPath(listing, 'withdraw'));
    await seller.say(`please relist rego ${listing.registration}`);
    const relisted = await market.staff.post(staffPath(listing, 'relist'));
    assert.match(await seller.say('when does it go up?'), /^Our team will read that[^?]*$/);
    assert.equal((await seller.thread()).currentListingId, relisted.id);
  });

  it('hears START on a thread that was closed as spam', async () => {
    const seller = sellerOf(market);
    await seller.say('hello', 'STOP');
    await seller.act('close');
    assert.match(await seller.say('START'), /texts again/);
  });
});
