// Sends plain-text mail through the operator's own SMTP server.
import nodemailer from 'nodemailer';

// nodemailer's own timeouts run to minutes, which would outlast a mail's lease.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

// A mail whose connection closes is tried once more, and after that by the outbox.
const POOL = { pool: true, maxConnections: 5, maxMessages: 1000, maxRequeues: 1 };

const THIS_MACHINE = /^(localhost|127\.[\d.]+|\[::1\])$/i;

/** Most servers only relay for the address that signs in, so that is the first choice. */
function defaultSender(server, publicUrl) {
  const user = server.username.replace('%40', '@');
  if (user.includes('@')) return user;
  return `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;
}

/**
 * SMTP_URL with our defaults for the options that it leaves out. A relay on this machine usually has
 * a self-signed certificate. Elsewhere, a password must never cross the network in the clear.
 */
export function withDefaultOptions(smtpUrl) {
  const server = new URL(smtpUrl);
  const tls = THIS_MACHINE.test(server.hostname)
    ? { 'tls.rejectUnauthorized': false }
    : { requireTLS: Boolean(server.password) };
  for (const [name, value] of Object.entries({ ...TIMEOUTS, ...POOL, ...tls })) {
    if (!server.searchParams.has(name)) server.searchParams.set(name, value);
  }
  return server;
}

/** A mail server's own words can quote the recipient, so only their code is passed on. */
function failureOf({ message, response, responseCode, command }) {
  const reason = response ? `The mail server answered ${responseCode} to ${command}` : message;
  return Object.assign(new Error(reason), {
    isFinal: command === 'RCPT TO' && responseCode >= 500,
  });
}

/** Null when no mail server is set. An error from `send` has `isFinal` when a retry cannot help. */
export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL, OPERATOR_NAME }) {
  if (!SMTP_URL) return null;
  const server = withDefaultOptions(SMTP_URL);
  const transport = nodemailer.createTransport(server.href, {
    from: { name: OPERATOR_NAME, address: MAIL_FROM ?? defaultSender(server, PUBLIC_URL) },
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ to: { address: to }, subject, text }).catch((error) => {
        throw failureOf(error);
      }),
    close: () => transport.close(),
  };
}
