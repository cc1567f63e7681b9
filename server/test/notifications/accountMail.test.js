// Invitations and resets by mail, and the outbox, against a real SMTP server.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { sendDueMail } from '../../src/services/mail/outbox.js';
import { NEW_PASSWORD, statusesOf, times, tryCode } from '../accounts/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { codeIn, startWithMail } from '../support/mailServer.js';
import { ADMIN_EMAIL } from '../support/market.js';

const email = 'kim@example.com';
const unsent = ({ context }) => context.db.selectFrom('mails').selectAll().execute();
const forgot = ({ nobody }, address) => nobody.request('post', '/auth/forgot', { email: address });

describeOnBothDatabases('mail about accounts', ({ start }) => {
  it('mails an invitation as plain text, and keeps no copy of its code', async (test) => {
    const market = await startWithMail(test, start, { PUBLIC_URL: 'https://cars.example.com' });
    const owner = await market.addDealer({ name: 'Škoda & <b>Sons</b>' });
    const invited = await owner.post('/dealership/members', { email });
    assert.equal(invited.mailed, true);
    const [mail, ...others] = await market.mailAfter();
    assert.deepEqual([mail.to, others], [email, []]);
    assert.equal(mail.header('From'), 'Dealer Car Buying <no-reply@cars.example.com>');
    assert.match(mail.header('Content-Type'), /^text\/plain/);
    assert.ok(mail.text.includes('Škoda & <b>Sons</b>') && mail.text.includes(invited.inviteLink));
    assert.deepEqual(await unsent(market), []);
  });

  it('mails a reset to accounts only, and replies the same for any email', async (test) => {
    const market = await startWithMail(test, start, { MAIL_FROM: 'Desk@Example.com' });
    await market.staff.post('/staff/members', { email });
    await market.mailAfter();
    for (const address of [' Admin@Example.com', email, 'nobody@example.com']) {
      const { status, body } = await forgot(market, address);
      assert.deepEqual([status, body], [200, {}]);
    }
    const [mail, ...others] = await market.mailAfter();
    assert.deepEqual([mail.to, others], [ADMIN_EMAIL, []]);
    assert.match(mail.header('From'), /<desk@example.com>/);
    assert.equal((await tryCode(market, codeIn(mail.text), NEW_PASSWORD)).status, 200);
    await market.staff.refused('signed_out', 'get', '/me');

    for (const address of [ADMIN_EMAIL, 'nobody@example.com']) {
      const replies = await times(6, () => forgot(market, address));
      assert.deepEqual(statusesOf(replies), [200, 200, 200, 200, 429, 429]);
    }
  });

  it('queues nothing without a mail server, and leaves an issued link working', async () => {
    const market = await start();
    const { staff } = market;
    const { inviteCode } = await staff.post(`/staff/members/${staff.me.id}/reset-link`);
    await forgot(market, ADMIN_EMAIL);
    await market.runJobs();
    assert.deepEqual(await unsent(market), []);
    assert.equal((await tryCode(market, inviteCode)).status, 200);
  });

  it('limits the invitations that an owner can have mailed', async (test) => {
    const market = await startWithMail(test, start);
    const owner = await market.addDealer();
    for (let count = 0; count < 100; count++) await owner.post('/dealership/members', { email });
    await owner.refused('too_many_requests', 'post', '/dealership/members', { email });
    assert.equal((await market.mailAfter()).length, 1);
  });

  it('retries with back-off, warns staff meanwhile, and sends only the latest code', async (test) => {
    const market = await startWithMail(test, start);
    market.mailbox.refusal = 451;
    const { id } = await market.staff.post('/staff/members', { email });
    const tries = [];
    for (const seconds of [0, 4, 1, 9, 1]) {
      await market.mailAfter(seconds * SECOND);
      tries.push(market.mailbox.tries);
    }
    assert.deepEqual(tries, [1, 1, 2, 2, 3]);
    assert.equal((await market.staff.get('/staff/status')).mailFailing, true);
    const { inviteCode } = await market.staff.post(`/staff/members/${id}/resend`);
    await market.mailAfter();
    market.mailbox.refusal = null;
    const mails = await market.mailAfter(MINUTE);
    assert.deepEqual(
      mails.map(({ text }) => codeIn(text)),
      [inviteCode],
    );
    assert.equal((await market.staff.get('/staff/status')).mailFailing, false);
  });

  it('stores a waiting mail without its code, and after a restart mails a twin', async (test) => {
    const market = await startWithMail(test, start);
    const invite = (address) => market.staff.post('/staff/members', { email: address });
    const [kim, lee] = [await invite(email), await invite('lee@example.com')];
    assert.equal((await unsent(market)).length, 2);
    assert.ok(!JSON.stringify(await unsent(market)).includes(kim.inviteCode));
    await market.pause();
    await market.resume();
    const mails = await market.mailAfter();
    const mailedTo = (member) => codeIn(mails.find(({ to }) => to === member.email).text);
    const statusOf = async (code) => (await tryCode(market, code)).status;

    assert.deepEqual([await statusOf(mailedTo(kim)), await statusOf(kim.inviteCode)], [200, 400]);
    assert.deepEqual([await statusOf(lee.inviteCode), await statusOf(mailedTo(lee))], [200, 400]);
  });

  it('gives up on an address that is refused for good, and on a code that expired', async (test) => {
    const market = await startWithMail(test, start);
    market.mailbox.refusal = 550;
    await market.staff.post('/staff/members', { email });
    await market.mailAfter();
    assert.deepEqual(await unsent(market), []);
    market.mailbox.refusal = 451;
    await forgot(market, ADMIN_EMAIL);
    await market.mailAfter();
    market.mailbox.refusal = null;
    assert.deepEqual([await market.mailAfter(HOUR), await unsent(market)], [[], []]);
  });

  it('sends each mail once when several senders run', async (test) => {
    const market = await startWithMail(test, start);
    await times(12, (_, index) => market.staff.post('/staff/members', { email: index + email }));
    await times(4, () => sendDueMail(market.context));
    const recipients = (await market.mailAfter()).map(({ to }) => to);
    assert.deepEqual([recipients.length, new Set(recipients).size], [12, 12]);
  });
});
