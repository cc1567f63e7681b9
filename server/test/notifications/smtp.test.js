// The mailer against real SMTP servers that want TLS and a login.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { createMailer, withDefaultOptions } from '../../src/adapters/mail.js';
import { readSettings } from '../../src/config/settings.js';
import { startMailServer } from '../support/mailServer.js';
import { startTestServer } from '../support/testServer.js';

const USER = 'desk@example.com';
const PASSWORD = 'p@ss/w#rd%';
const LOGIN = `${encodeURIComponent(USER)}:${encodeURIComponent(PASSWORD)}`;
const MAIL = { to: 'kim@example.com', subject: 'Hello', text: 'Hello' };
const AS_ELSEWHERE = withDefaultOptions(`smtp://${LOGIN}@mail.example.com`).search;

/** `send(start, options)` mails through it by the URL that begins and ends so. */
async function startGuarded(test, options) {
  const logins = [];
  const mailbox = await startMailServer(test, {
    disabledCommands: [],
    onAuth({ username, password }, _session, done) {
      logins.push(username);
      if (password === PASSWORD) done(null, { user: username });
      else done(new Error(`Wrong password for ${username}`));
    },
    ...options,
  });
  const send = (start, query = '') =>
    createMailer(readSettings({ SMTP_URL: mailbox.url.replace('smtp://', start) + query })).send(
      MAIL,
    );
  return { mailbox, logins, send };
}

for (const [protocol, secure] of Object.entries({ smtp: false, smtps: true })) {
  it(`signs in over TLS with ${protocol}://, to a self-signed relay on this machine`, async (test) => {
    const { mailbox, send } = await startGuarded(test, { secure });
    await send(`${protocol}://${LOGIN}@`);
    const [mail] = mailbox.take();
    assert.deepEqual([mail.to, mail.secure, mail.user], [MAIL.to, true, USER]);
    assert.match(mail.header('From'), /<desk@example.com>/);
  });
}

it('gives no password to a server elsewhere without TLS or a good certificate', async (test) => {
  const plain = await startGuarded(test, {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });
  await assert.rejects(plain.send(`smtp://${LOGIN}@`, AS_ELSEWHERE), /STARTTLS/);
  assert.doesNotMatch(AS_ELSEWHERE, /rejectUnauthorized/);
  const selfSigned = await startGuarded(test);
  const checked = `${AS_ELSEWHERE}&tls.rejectUnauthorized=true`;
  await assert.rejects(selfSigned.send(`smtp://${LOGIN}@`, checked), /certificate/);
  assert.deepEqual([plain.logins, selfSigned.logins], [[], []]);
});

it("says why a login failed without the server's words, and will try again", async (test) => {
  const { send } = await startGuarded(test);
  await assert.rejects(send('smtp://desk:wrong@'), {
    message: 'The mail server answered 535 to AUTH PLAIN',
    isFinal: false,
  });
});

it('mails one car to many members through TLS, signing in once for each pooled connection', async (test) => {
  const { mailbox, logins } = await startGuarded(test);
  const SMTP_URL = mailbox.url.replace('smtp://', `smtp://${LOGIN}@`);
  const market = await startTestServer({ env: { SMTP_URL } });
  test.after(market.stop);
  for (let count = 0; count < 30; count++) await market.addDealer();
  await market.publish();
  market.clock.advance(MINUTE);
  await market.runJobs();

  const mails = mailbox.take().filter(({ subject }) => subject.includes('Camry'));
  assert.equal(new Set(mails.map(({ to }) => to)).size, 30);
  assert.ok(mails.every(({ secure, user }) => secure && user === USER));
  assert.ok(mailbox.connections <= 5 && logins.length <= 5);
});
