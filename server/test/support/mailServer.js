// A real SMTP server on loopback that keeps what it is sent.
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const fromQuotedPrintable = (encoded) =>
  decodeURIComponent(encoded.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));

function parse(message) {
  const [head] = message.split('\r\n\r\n', 1);
  const body = message.slice(head.length + 4);
  const header = (name) => new RegExp(`^${name}: (.*)`, 'im').exec(head)?.[1];
  const isEncoded = header('Content-Transfer-Encoding') === 'quoted-printable';
  return { header, subject: header('Subject'), text: isEncoded ? fromQuotedPrintable(body) : body };
}

/** `take()` gives the mail that came since the last call. Set `refusal` to an SMTP code to refuse. */
export async function startMailServer(test, options) {
  const received = [];
  const mailbox = { refusal: null, tries: 0, connections: 0, take: () => received.splice(0) };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    // The mailer keeps its connections open.
    closeTimeout: 1,
    ...options,
    onConnect(_session, done) {
      mailbox.connections += 1;
      done();
    },
    onRcptTo(_address, _session, done) {
      mailbox.tries += 1;
      done(mailbox.refusal && Object.assign(new Error('No'), { responseCode: mailbox.refusal }));
    },
    async onData(stream, { envelope, secure, user }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      received.push({ to, secure, user, ...parse(await readText(stream)) });
      done();
    },
  });
  // A client that distrusts the certificate hangs up.
  server.on('error', () => {});
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  test.after(() => new Promise((resolve) => server.close(resolve)));
  return Object.assign(mailbox, { url: `smtp://127.0.0.1:${socket.address().port}` });
}

/** A test server whose mail goes to a new `mailbox`. `mailAfter(ms)` gives what is sent by then. */
export async function startWithMail(test, start, env) {
  const mailbox = await startMailServer(test);
  const market = await start({ env: { SMTP_URL: mailbox.url, ...env } });
  async function mailAfter(milliseconds = 0) {
    market.clock.advance(milliseconds);
    await market.runJobs();
    return mailbox.take();
  }
  return Object.assign(market, { mailbox, mailAfter });
}

export const codeIn = (text) => /\?code=([\w-]+)/.exec(text)[1];
