// The child process behind server.js: runs the real test server, and does what its parent asks.
import { createClient } from '../../../server/test/support/client.js';
import { startTestServer } from '../../../server/test/support/testServer.js';

const server = await startTestServer({ live: true, ...JSON.parse(process.argv[2]) });

const extras = {
  url: () => server.url,
  staffToken: () => server.staff.token,
  advanceClock: server.clock.advance,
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
process.on('disconnect', () => server.stop().finally(() => process.exit()));
process.send({ ready: true });
