// The Android gateway's webhooks, and the outbox behind any real gateway, against a stand-in phone.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { QUESTIONS } from '@dealer-car-buying/rules/questionWording';
import { sendQueuedTexts } from '../../src/services/sellers/outbox.js';
import { staffPath } from '../listings/support.js';
import { iso, menuSent, outboundOf, threadPath } from '../sellers/support/conversation.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { sampleJpeg, samplePhone } from '../support/market.js';
import { startTestServer } from '../support/testServer.js';
import { connectAndroidPhone, startAndroidPhone } from './support/androidPhone.js';

const SELLER = samplePhone(700);

describeOnBothDatabases('the Android gateway', ({ start }) => {
  const connect = (t) => connectAndroidPhone(t, start);

  it('reads a signed text once, however many webhooks it raises', async (t) => {
    const { phone, market, raise, wait } = await connect(t);
    const payload = phone.incoming(market, '0491570706', { message: 'ABC123' });
    assert.equal(await phone.raise(market, 'sms:received', payload, 'another key'), 401);
    assert.equal(await phone.raise(market, 'sms:received', { message: 'no sender' }), 400);
    await Promise.all([raise('sms:received', payload), raise('sms:received', payload)]);
    await raise('system:ping', {});
    await raise('mms:received', { ...payload, transactionId: 'sample', size: 1 });
    await raise('sms:failed', { messageId: 'sent by someone else' });
    await wait();

    const [reply, another] = phone.bodiesTo(SELLER);
    assert.ok(reply.endsWith(QUESTIONS.state()));
    assert.equal(another, undefined);
    const { messages } = await market.thread(SELLER);
    assert.deepEqual([messages.length, messages[0].at], [2, iso(market.clock.now())]);
  });

  it('answers a picture message before converting it, and keeps it over a restart', async (t) => {
    const { phone, market, raise, wait } = await connect(t);
    const attachments = [
      { partId: 1, contentType: 'image/jpeg', data: (await sampleJpeg()).toString('base64') },
      { partId: 2, contentType: 'image/jpeg' },
    ];
    await raise('mms:downloaded', phone.incoming(market, SELLER, { body: 'ABC123', attachments }));
    assert.equal((await market.thread(SELLER)).pictures.length, 0);
    await market.pause();
    await market.resume();
    await wait();

    const { pictures, facts, staffReason } = await market.thread(SELLER);
    assert.deepEqual([pictures.length, facts.registration], [1, 'ABC123']);
    assert.match(staffReason, /could not be opened/);
  });

  it('shows receipts whatever their order, and puts a failure before staff', async (t) => {
    const { phone, market, raise, text, wait, statusesOf } = await connect(t);
    for (const body of ['ABC123', 'VIC']) await text(SELLER, body).then(wait);
    const [first, second] = phone.texts.map(({ id }) => ({ messageId: id, recipient: SELLER }));
    await raise('sms:delivered', first);
    await raise('sms:failed', { ...second, reason: 'RESULT_ERROR_NO_SERVICE' });
    await Promise.all([raise('sms:sent', first), raise('sms:sent', second)]);
    assert.deepEqual(await statusesOf(SELLER), ['delivered', 'failed']);
    assert.equal((await market.thread(SELLER)).needsStaff, true);
  });

  it('keeps texts in order through an outage and a restart, and sends each once', async (t) => {
    const { phone, market, wait, statusesOf } = await connect(t);
    phone.fault = 'down';
    await market.publish({ seller: { phone: SELLER } });
    await wait();
    await wait(3 * MINUTE);
    assert.deepEqual(await statusesOf(SELLER), ['queued', 'queued']);
    assert.ok((await market.staff.get('/staff/status')).textsWaitingSince);

    phone.fault = 'losesReply';
    await wait(MINUTE);
    await market.pause();
    await market.resume();
    phone.fault = null;
    market.clock.advance(MINUTE);
    await Promise.all([market.runJobs(), market.runJobs(), market.runJobs()]);
    const shown = outboundOf(await market.thread(SELLER)).map(({ body }) => body);
    assert.deepEqual(phone.bodiesTo(SELLER), shown);
    assert.equal((await market.staff.get('/staff/status')).textsWaitingSince, null);
  });

  it('fails a text that is refused or has waited a day, and asks a lost question again', async (t) => {
    const { phone, text, wait, statusesOf } = await connect(t);
    phone.fault = 'refuses';
    await text(SELLER, 'ABC123').then(wait);
    phone.fault = 'down';
    await text(SELLER, 'help').then(wait);
    assert.deepEqual(await statusesOf(SELLER), ['failed', 'queued']);
    await wait(DAY);
    assert.deepEqual((await statusesOf(SELLER)).slice(0, 2), ['failed', 'failed']);

    phone.fault = null;
    await text(SELLER, 'anyone there').then(() => wait(MINUTE));
    assert.match(phone.bodiesTo(SELLER).join(), /STOP.*which state/is);
  });

  it('builds a menu when it is sent, and takes no choice from one that was not', async (t) => {
    const { phone, market, text, wait } = await connect(t);
    phone.fault = 'down';
    const { dealers, listing, seller } = await menuSent(market);
    for (const amount of [19_500, 20_000])
      await market.quote(dealers[0], listing, amount).then(() => wait());
    await text(seller.phone, '2').then(wait);
    assert.equal((await seller.thread()).choice, null);

    phone.fault = null;
    await wait(MINUTE);
    const menus = phone.bodiesTo(seller.phone).filter((body) => body.includes('1) '));
    assert.ok(menus.length > 0 && menus.every((body) => body.includes('1) $20,000')));
    await text(seller.phone, '2').then(wait);
    assert.equal((await seller.thread()).choice.offerNumber, 2);
  });

  it("checks STOP when it sends, staff's replies included", async (t) => {
    const { phone, market, text, wait, statusesOf } = await connect(t);
    await text(SELLER, 'ABC123').then(wait);
    await market.staff.post(threadPath(SELLER, 'messages'), { body: 'Hello' });
    await text(SELLER, 'STOP');
    await sendQueuedTexts(market.context);
    await wait();
    assert.deepEqual(await statusesOf(SELLER), ['sent', 'cancelled', 'sent']);
    assert.match(phone.bodiesTo(SELLER).slice(1).join(), /^[^,]*opted out/);
  });

  it('sends nothing that waited for a phone once the number is corrected', async (t) => {
    const { phone, market, wait } = await connect(t);
    const listing = await market.publish();
    await market.staff.patch(staffPath(listing), { seller: { phone: SELLER } });
    await wait();
    assert.deepEqual(new Set(phone.texts.map(({ to }) => to)), new Set([SELLER]));
  });

  it('holds expiry after a 12-minute outage until the phone has retried', async (t) => {
    const { market, text, wait } = await connect(t);
    const [chosen, ignored] = [await menuSent(market), await menuSent(market)];
    const writtenAt = chosen.closesAt - MINUTE;
    await wait(writtenAt - market.clock.now());
    await market.pause();
    market.clock.advance(12 * MINUTE);
    await market.resume();
    // Waits of 5 s, 10 s, 20 s and so on: the seventh retry just misses the server's return.
    await wait(writtenAt + 5 * SECOND * (2 ** 8 - 1) - market.clock.now());
    await text(chosen.seller.phone, '1', { receivedAt: iso(writtenAt) });
    await wait(10 * MINUTE);
    assert.equal((await market.accept(chosen.listing, 1)).status, 'accepted');
    assert.match((await ignored.seller.heard()).at(-1), /expired/);
  });
});

it('never sends what was recorded under local, or anything to a practice seller', async (t) => {
  const phone = await startAndroidPhone(t);
  const env = {};
  const market = await startTestServer({ env });
  t.after(market.stop);
  const practice = { from: samplePhone(701), body: 'ABC123' };
  await market.text(SELLER, 'ABC123');
  await market.staff.post('/staff/practice-texts', practice);

  await market.pause();
  Object.assign(env, phone.env);
  await market.resume();
  await market.publish({ seller: { phone: practice.from } });
  await market.staff.refused('wrong_status', 'post', '/staff/practice-texts', practice);
  await market.staff.post(threadPath(SELLER, 'messages'), { body: 'Hello' });
  await market.runJobs();
  assert.deepEqual(
    phone.texts.map(({ to, body }) => [to, body]),
    [[SELLER, 'Hello']],
  );
});
