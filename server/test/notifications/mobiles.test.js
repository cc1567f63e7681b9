// Confirming a dealer's mobile, and what becomes of a text from it.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { times } from '../accounts/support.js';
import { menuSent } from '../sellers/support/conversation.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { codeInText } from '../support/recordingGateway.js';
import { MOBILE, WAIT, startWithTexts } from './textScene.js';

const askCode = (dealer, phone = MOBILE) => dealer.request('post', '/me/texts/code', { phone });
const confirm = (dealer, code) => dealer.request('post', '/me/texts/confirm', { code });
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const threadCount = async ({ staff }) => (await staff.get('/staff/threads')).items.length;

describeOnBothDatabases("dealers' mobiles", ({ start }) => {
  it('takes a number and a code as people type them, and sends nothing before', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addDealer();
    assert.match((await askCode(dealer, '03 5550 1234')).body.fields.phone, /Australian mobile/);
    assert.equal((await askCode(dealer, ' (0491) 578-957 ')).body.pendingPhone, MOBILE);
    const code = codeInText((await market.textsAfter())[0]);
    await market.win(dealer);
    assert.deepEqual(await market.textsAfter(WAIT), []);

    assert.deepEqual((await confirm(dealer, code.replace(/\d{3}/, ' $& '))).body, {
      available: true,
      phone: MOBILE,
      choice: 'outcomes',
      stopped: false,
      state: 'VIC',
      pendingPhone: null,
      quietHours: null,
      dailyCap: 12,
    });
    assert.equal((await confirm(dealer, code)).status, 400);
  });

  it('allows five guesses at a code, which lasts ten minutes and is for one member', async () => {
    const market = await startWithTexts(start);
    const [dealer, other] = await times(2, () => market.addDealer());
    await askCode(dealer);
    const code = codeInText((await market.textsAfter())[0]);
    assert.equal((await confirm(other, code)).status, 400);

    const wrong = code === '000000' ? '000001' : '000000';
    const guesses = await Promise.all(Array.from({ length: 7 }, () => confirm(dealer, wrong)));
    assert.deepEqual(statusesOf(guesses), [400, 400, 400, 400, 400, 429, 429]);
    assert.equal((await confirm(dealer, code)).status, 429);
    market.clock.advance(10 * MINUTE);
    assert.match((await confirm(dealer, code)).body.fields.code, /expired/);
  });

  it('limits the codes that a member sends, and that a phone gets', async () => {
    const market = await startWithTexts(start);
    const [dealer, other] = await times(2, () => market.addDealer());
    assert.deepEqual(statusesOf(await Promise.all([askCode(dealer), askCode(dealer)])), [200, 429]);
    for (let more = 0; more < 4; more += 1) {
      market.clock.advance(MINUTE);
      assert.equal((await askCode(dealer)).status, 200);
    }
    market.clock.advance(MINUTE);
    assert.match((await askCode(dealer, '0491578888')).body.message, /Try again in 23h 55m/);
    assert.equal((await askCode(other)).status, 429);
    assert.equal((await askCode(other, '0491578888')).status, 200);
  });

  it('ends texts at STOP, even across a new code, until START', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer();
    await times(2, () => market.text(MOBILE, 'Please stop texting me.'));
    await market.win(dealer);
    assert.match((await market.textsAfter(WAIT)).join('|'), /^[^|]*no more alerts[^|]*$/);
    assert.equal((await dealer.get('/me/texts')).stopped, true);
    assert.match((await askCode(dealer)).body.fields.phone, /START/);

    await market.text(MOBILE, 'start');
    await market.win(dealer);
    const texts = await market.textsAfter(WAIT);
    assert.deepEqual(texts.map((body) => /reach you again|You won/.exec(body)?.[0]).sort(), [
      'You won',
      'reach you again',
    ]);
  });

  it('lets a stranger who was sent a code stop any more, and still sell a car', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addDealer();
    await askCode(dealer);
    await market.text(MOBILE, 'STOP');
    await market.textsAfter(HOUR / 2);
    assert.equal((await askCode(dealer)).status, 400);
    assert.equal(await threadCount(market), 0);

    await market.text(MOBILE, 'Rego ABC123');
    assert.equal((await market.thread(MOBILE)).facts.registration, 'ABC123');
  });

  it("starts no enquiry from a dealer's reply, and says once a day that it is not read", async () => {
    const market = await startWithTexts(start, { OPERATOR_CONTACT: 'help@example.com' });
    await market.addTextedDealer();
    for (const reply of ['Thanks', '18500', 'is ABC123 still there?']) {
      await market.text(MOBILE, reply);
    }
    const [answer, ...others] = await market.textsAfter();
    assert.match(answer, /not read.*help@example\.com.*SELL/);
    assert.deepEqual([others, await threadCount(market)], [[], 0]);
  });

  it('lets a dealer sell a car of their own', async () => {
    const market = await startWithTexts(start);
    await market.addTextedDealer();
    await market.text(MOBILE, 'SELL ABC123');
    await market.runJobs();
    await market.text(MOBILE, 'VIC');
    const { facts } = await market.thread(MOBILE);
    assert.deepEqual([facts.registration, facts.state], ['ABC123', 'VIC']);

    market.clock.advance(8 * DAY);
    const { messages } = await market.thread(MOBILE);
    await market.text(MOBILE, 'Thanks');
    assert.equal((await market.thread(MOBILE)).messages.length, messages.length);
  });

  it('starts an enquiry from "sell my", but not from a question about a seller', async () => {
    const market = await startWithTexts(start);
    await market.addTextedDealer();
    await market.text(MOBILE, 'Will he sell for less?');
    assert.equal(await threadCount(market), 0);
    await market.text(MOBILE, 'Hi, I want to sell my ute, rego ABC123');
    assert.equal((await market.thread(MOBILE)).facts.registration, 'ABC123');
  });

  it('lets START undo a STOP for a dealer who once sold, however much later', async () => {
    const market = await startWithTexts(start);
    const dealer = await market.addTextedDealer();
    await market.text(MOBILE, 'SELL ABC123');
    await market.text(MOBILE, 'STOP');
    await market.textsAfter(8 * DAY);
    await market.text(MOBILE, 'START');
    assert.equal((await market.thread(MOBILE)).optedOut, false);
    assert.equal((await askCode(dealer)).body.stopped, false);
  });

  it('texts a mobile that two members share once, and still when one turns texts off', async () => {
    const market = await startWithTexts(start);
    const owner = await market.addTextedDealer();
    await market.confirmMobile(await market.addManager(owner));
    await market.win(owner);
    assert.equal((await market.textsAfter(WAIT)).length, 1);

    await market.win(owner);
    await owner.delete('/me/texts');
    assert.equal((await market.textsAfter(WAIT)).length, 1);
  });

  it("never swallows a seller's choice because a dealer entered their number", async () => {
    const market = await startWithTexts(start);
    const { dealers, seller } = await menuSent(market);
    await askCode(dealers[0], seller.phone);
    await market.text(seller.phone, '2');
    assert.equal((await seller.thread()).choice.offerNumber, 2);
  });
});
