// Sends plain-text mail through the operator's own SMTP server.
import nodemailer from 'nodemailer';

// nodemailer's own timeouts run to minutes, which would outlast a mail's lease.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** Most servers only relay for the address that signs in, so that is the first choice. */
function defaultSender(server, publicUrl) {
  const user = server.username.replace('%40', '@');
  if (user.includes('@')) return user;
  return `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;
}

/** Null when no mail server is set. An error from `send` has `isFinal` when a retry cannot help. */
export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL, OPERATOR_NAME }) {
  if (!SMTP_URL) return null;
  const server = new URL(SMTP_URL);
  for (const [name, milliseconds] of Object.entries(TIMEOUTS)) {
    if (!server.searchParams.has(name)) server.searchParams.set(name, milliseconds);
  }
  const transport = nodemailer.createTransport(server.href, {
    from: { name: OPERATOR_NAME, address: MAIL_FROM ?? defaultSender(server, PUBLIC_URL) },
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ to: { address: to }, subject, text });
      } catch (error) {
        error.isFinal = error.command === 'RCPT TO' && error.responseCode >= 500;
        throw error;
      }
    },
  };
}
