// The child process behind server.js: runs the real test server, and does what its parent asks.
import * as Missed from '../../../server/src/models/MissedNotification.js';
import { createClient } from '../../../server/test/support/client.js';
import { startMailServer } from '../../../server/test/support/mailServer.js';
import { startTestServer } from '../../../server/test/support/testServer.js';

let server;

async function start({ withMail, ...options }) {
  // The mail server ends with this process.
  const env = withMail && { SMTP_URL: (await startMailServer({ after() {} })).url };
  server = await startTestServer({ live: true, env, ...options });
  return { url: server.url, staffToken: server.staff.token };
}

/** The kinds of a member's notifications that no device has picked up and no mail has yet carried. */
async function awaitingMail(memberId) {
  const due = await Missed.listDue(
    server.context.db,
    'mailDueAt',
    memberId,
    Number.MAX_SAFE_INTEGER,
  );
  return due.map(({ kind }) => kind);
}

const extras = {
  awaitingMail,
  start,
  advanceClock: (milliseconds) => server.clock.advance(milliseconds),
  call: (token, method, ...rest) => createClient(server, token)[method](...rest),
};

// A signed-in person arrives as plain data, and needs a client again.
const revive = (value) =>
  value?.token && value.me ? { ...value, ...createClient(server, value.token) } : value;

process.on('message', async ({ id, name, parameters }) => {
  try {
    process.send({ id, result: await (extras[name] ?? server[name])(...parameters.map(revive)) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => Promise.resolve(server?.stop()).finally(() => process.exit()));
process.send({ ready: true });
