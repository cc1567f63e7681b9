// Starts the real server in a child process, since jest's phone environment cannot load it.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { pointAppAt } from './serverAddress';

export const PASSWORD = 'sample password';
export const ADMIN_EMAIL = 'admin@example.com';

const SIGN_INS = ['addDealer', 'addManager', 'signIn', 'activate'];
const SCENES = ['addDraft', 'publish', 'quote', 'accept', 'text', 'thread'];
const CONTROLS = ['advanceClock', 'runJobs', 'pause', 'resume', 'stop', 'awaitingMail'];
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const methods = (names, build) => Object.fromEntries(names.map((name) => [name, build(name)]));

// One process serves a whole test file, since loading the server takes longer than starting it.
let child;
let ready;
let lastId = 0;
const waiting = new Map();

async function startProcess() {
  child = fork(require.resolve('./serverProcess.mjs'), { execArgv: [] });
  child.on('message', ({ id, result, error }) => waiting.get(id)?.(result, error));
  await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!child.connected) throw Error('The server did not start; see the messages above.');
}

afterAll(async () => {
  if (!child?.connected) return;
  child.disconnect();
  await once(child, 'exit');
});

const ask = (name, ...parameters) =>
  new Promise((resolve, reject) => {
    waiting.set(++lastId, (result, error) => (error ? reject(Error(error)) : resolve(result)));
    child.send({ id: lastId, name, parameters });
  });
const asking = (name) => ask.bind(null, name);
const withClient = (person) => ({
  ...person,
  ...methods(HTTP_METHODS, (method) => ask.bind(null, 'call', person.token, method)),
});

/**
 * Starts a live server and points the app at it. The result has the calls listed above, as the
 * server's own test support defines them, plus `url`, `staff` and `nobody`. Await each one. It runs
 * until `stop` or the end of the test file.
 */
export async function startServer(options = {}) {
  await (ready ??= startProcess());
  const { url, staffToken } = await ask('start', options);
  pointAppAt(url);
  // A live server answers when it likes, so updates outside act() are no mistake here.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  return {
    url,
    nobody: withClient({}),
    staff: withClient({ email: ADMIN_EMAIL, token: staffToken }),
    ...methods([...SCENES, ...CONTROLS], asking),
    ...methods(
      SIGN_INS,
      (name) =>
        async (...given) =>
          withClient(await ask(name, ...given)),
    ),
  };
}
